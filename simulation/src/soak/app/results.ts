import { type ActionResult, type RelayClient } from "@relay-control/unit-client";

import { checkNotice } from "../checks/late-write-checker";
import { describe, type Outcome, type TrackedAction } from "../records/tracked-action";
import type { TrackedPhone } from "../records/tracked-phone";
import type { TrackedUnit } from "../records/tracked-unit";

/** What each outcome says to the user, where that is not that nothing changed. */
const MEANINGS: Partial<Record<ActionResult["outcome"], Outcome>> = {
  done: "done",
  nameNotKept: "doneButName",
  partial: "partly",
  unconfirmed: "unconfirmed",
  pinMaybeKept: "unconfirmed",
  missing: "missing",
  unreachable: "unreachable",
};

function meaningOf({ outcome }: ActionResult): Outcome {
  return MEANINGS[outcome] ?? "failed";
}

/** Follows the client's list of results, and passes on each outcome as the user reads it. */
export class ResultReader {
  private readonly actions = new Map<number, TrackedAction[]>();
  private readonly noticed = new Set<number>();

  constructor(
    private readonly phone: TrackedPhone,
    private readonly client: RelayClient,
    private readonly unitNamed: (name: string) => TrackedUnit,
  ) {
    client.results.subscribe((results) => results.forEach((result) => this.read(result)));
  }

  /** For the result that the action itself ended with. */
  take(action: TrackedAction, result: ActionResult): void {
    const { phone } = this;
    const { index } = action.goal;
    const listed = this.client.results.get().find(({ id }) => id === result.id);
    const isNamed =
      this.unitNamed(result.unitName) === action.unit && result.action.channel?.index === index;
    if (!isNamed || (!listed && result.outcome !== "cancelled" && !this.actions.has(result.id))) {
      phone.run.report("outcome", `${describe(action)} has no listed result that names it`);
    }
    this.actions.set(result.id, [...(this.actions.get(result.id) ?? []), action]);
    phone.run.trace?.(`${phone.name} gets result ${result.id}: ${result.outcome}`);
    phone.tell(action, meaningOf(listed ?? result));
  }

  private read(result: ActionResult): void {
    const { phone } = this;
    const { id, action, unitName } = result;
    for (const tracked of this.actions.get(id) ?? []) phone.tell(tracked, meaningOf(result));
    if (this.noticed.has(id) || (action.type !== "lateWrite" && action.type !== "repeatOff"))
      return;
    this.noticed.add(id);
    const unit = this.unitNamed(unitName);
    const { index } = action.channel;
    phone.run.trace?.(
      `${phone.name} tells of ${action.type} on ${unit.name}/${index}: ${result.outcome}`,
    );
    const notice = { at: phone.run.now(), unit, index };
    phone.notices.push(notice);
    checkNotice(phone, notice);
  }
}
