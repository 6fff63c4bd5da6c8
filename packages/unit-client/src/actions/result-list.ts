import { Store, type Readable } from "../async/store";
import type { UnitRecord } from "../storage/unit-records";
import { needsAttention, type ActionLabel, type ActionResult, type Ending } from "./result";

const MOST_SUCCESSES = 30;

/** The results of all units' actions, oldest first. Each stays until it is dismissed. */
export class ResultList implements Readable<ActionResult[]> {
  private readonly store = new Store<ActionResult[]>([]);
  private lastId = 0;

  get(): ActionResult[] {
    return this.store.get();
  }

  subscribe(listener: (results: ActionResult[]) => void): () => void {
    return this.store.subscribe(listener);
  }

  /** The user has seen it. */
  dismiss(id: number): void {
    this.store.set(this.get().filter((result) => result.id !== id));
  }

  /** A cancelled action gets a result too, which is not listed. */
  add(
    unit: Pick<UnitRecord, "id" | "name">,
    action: ActionLabel,
    ending: Ending & Partial<Pick<ActionResult, "groupId" | "mayBeUndone">>,
  ): ActionResult {
    const id = (this.lastId += 1);
    const { groupId = id, mayBeUndone = false } = ending;
    const names = { unitId: unit.id, unitName: unit.name, action };
    const result = { ...ending, ...names, id, groupId, mayBeUndone };
    if (result.outcome !== "cancelled") this.list(result);
    return result;
  }

  /** With `isNews`, a result that was dismissed is listed again. */
  update(result: ActionResult, fields: Partial<ActionResult>, isNews = false): void {
    const listed = this.get().find(({ id }) => id === result.id);
    const updated = { ...(listed ?? result), ...fields };
    if (listed) this.store.set(this.get().map((one) => (one === listed ? updated : one)));
    else if (isNews) this.list(updated);
  }

  private list(result: ActionResult): void {
    const all = [...this.get(), result];
    const surplus = all.filter((one) => !needsAttention(one)).slice(0, -MOST_SUCCESSES);
    this.store.set(all.filter((one) => !surplus.includes(one)));
  }
}
