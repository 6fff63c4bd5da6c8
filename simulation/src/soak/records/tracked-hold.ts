import type { ChannelConfig } from "@relay-control/unit-protocol";

import { isDone, type TrackedAction } from "./tracked-action";
import type { TrackedUnit, UnitState } from "./tracked-unit";

function isSave({ goal }: TrackedAction): boolean {
  return goal.kind === "save" || goal.kind === "copy";
}

/** One phone's hold on one channel, from its first write on. It may be turned on and off again. */
export class TrackedHold {
  readonly actions = new Set<TrackedAction>();
  /** When the app was first seen to show it, and to show a mode that ends it. */
  shownAt: number | null = null;
  overAt: number | null = null;

  /** `origin` is what the unit held when it answered the read before the first write. */
  constructor(
    readonly unit: TrackedUnit,
    readonly index: number,
    readonly origin: UnitState,
  ) {}

  get normal(): ChannelConfig {
    return this.origin.configs[this.index - 1]!;
  }

  /** Whether nothing but this hold's actions has changed the channel since `origin`. */
  get isUndisturbed(): boolean {
    const { unit, index, origin } = this;
    // A save that finds nothing to write still says how the channel is to stay.
    const [first] = this.actions;
    const isSaved = first!.phone.actions.some(
      (one) =>
        one.unit === unit &&
        one.goal.index === index &&
        isSave(one) &&
        one.toldAt > first!.askedAt &&
        isDone(one),
    );
    if (isSaved) return false;
    const since = unit.states.slice(unit.states.indexOf(origin));
    return since.every(({ configs, cause }, at) => {
      if (at === 0 || configs[index - 1] === since[at - 1]!.configs[index - 1]) return true;
      return cause?.actions.length && cause.actions.every((action) => this.actions.has(action));
    });
  }
}
