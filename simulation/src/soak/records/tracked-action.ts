import type { Goal } from "../users/goals";
import type { Exchange } from "./exchange";
import type { TrackedPhone } from "./tracked-phone";
import type { TrackedUnit } from "./tracked-unit";

/**
 * What the user was told. `unknown` is for an action that told nothing, as when the app was killed.
 * `unreachable` and `failed` promise that nothing changed, and `missing` that the unit lacks it.
 */
export type Outcome =
  | "done"
  | "doneButName"
  | "partly"
  | "unconfirmed"
  | "missing"
  | "unknown"
  | "unreachable"
  | "failed";

/** One thing that a user asked of one unit, and what became of it. */
export type TrackedAction = {
  phone: TrackedPhone;
  unit: TrackedUnit;
  goal: Goal;
  /** Its place among all that this phone's user asked for. */
  order: number;
  askedAt: number;
  /** When the user asked for it, and then each time that they typed a PIN for it. */
  confirmedAt: number[];
  /** The PINs and changes that the phone sent, and that it could have asked for. */
  requests: Exchange[];
  /** The parts of it that the unit has not held at any time since. */
  unmet: string[];
  /** When the last of them was met, a name aside. */
  metAt: number | null;
  endedAt: number | null;
  /** When it got its latest outcome. */
  toldAt: number;
  /** The latest, since a later read may settle it. */
  outcome: Outcome | null;
};

export function describe({ phone, goal, unit }: TrackedAction): string {
  return `${phone.name}'s "${goal.name}" on ${unit.name}`;
}

export function isDone({ outcome }: TrackedAction): boolean {
  return outcome === "done" || outcome === "doneButName";
}

export function updateProgress(action: TrackedAction): void {
  const unmet = action.goal.unmet(action.unit);
  action.unmet = action.unmet.filter((part) => unmet.includes(part));
  if (action.unmet.every((part) => part === "name")) action.metAt ??= action.phone.run.now();
}

export function promisesNoChange({ outcome }: TrackedAction): boolean {
  return outcome === "unreachable" || outcome === "failed";
}
