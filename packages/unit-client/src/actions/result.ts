import type { JoinFailure } from "@relay-control/unit-protocol";

import { CancelledError } from "../async/cancel-scope";
import { StorageError } from "../storage/versioned-storage";
import { ExpectedError, failureOf, type Failure } from "../errors";

export type ChannelName = { index: number; name: string };

/** What was asked of a unit. `lateWrite` and `repeatOff` are the two that nobody asks for. */
export type ActionLabel =
  | { type: "switch" | "hold"; channel: ChannelName; on: boolean }
  | { type: "save" | "release" | "lateWrite" | "repeatOff"; channel: ChannelName }
  /** The PIN is asked for the whole copy, with no channel. Each result has one. */
  | { type: "copy"; channel: ChannelName | null; sourceName: string }
  | { type: "delete"; channel?: null; keepsPin: boolean }
  /** `ssid` is the network, where its name is known. */
  | { type: "changeWifi"; channel?: null; ssid?: string }
  | { type: "reset" | "changePin" | "connect"; channel?: null };

/** With each of these, the action changed nothing. */
export const UNCHANGED_OUTCOMES = [
  "cancelled",
  /** The app was in the background for too long before anything was sent. */
  "expired",
  "unreachable",
  "busy",
  "refused",
  "notUnderstood",
  "needsSetup",
  "notManual",
  /** The change would now move the load otherwise than its preview said. */
  "previewChanged",
  /** Merged with the unit's present settings, the change is not a valid one. */
  "invalid",
  "notStored",
  "appError",
] as const;

export type Outcome =
  | (typeof UNCHANGED_OUTCOMES)[number]
  | "done"
  /** All but the name. */
  | "nameNotKept"
  /** Some of its writes landed. */
  | "partial"
  /** A write may have landed, or may yet. A later read settles it. */
  | "unconfirmed"
  /** It was unconfirmed, and the unit does not have it now that it can no longer land. */
  | "missing"
  /** A request that arrived late undid a newer change. */
  | "overwritten"
  /** Someone else has changed a held channel's mode. */
  | "holdEnded"
  /** The unit is deleted from this phone, and still has its PIN or may have. */
  | "pinKept"
  | "pinMaybeKept";

/** With `notReachable` the unit has joined, but this phone gets no answer from it there. */
export type JoinProblem = JoinFailure | "noAddress" | "notReachable";

export type Ending = { outcome: Outcome; failure?: Failure; joinProblem?: JoinProblem };

export type ActionResult = Ending & {
  id: number;
  /** Shared by the results of one action, as of a copy's channels. */
  groupId: number;
  unitId: string;
  unitName: string;
  action: ActionLabel;
  /** An earlier write got no answer, and would undo this one if it still landed. */
  mayBeUndone: boolean;
};

/** Ends an action early with this outcome. */
export class ActionEndedError extends ExpectedError {
  constructor(readonly outcome: Outcome) {
    super(`The action ended: ${outcome}`);
  }
}

/** How an action ends that met this error before any of its writes landed. */
export function endingOf(error: unknown): Ending {
  if (error instanceof ActionEndedError) return { outcome: error.outcome };
  if (error instanceof StorageError) return { outcome: "notStored" };
  if (error instanceof CancelledError) return { outcome: "expired" };
  const failure = failureOf(error);
  return { outcome: failure.kind === "noAnswer" ? "unreachable" : failure.kind, failure };
}

export function isSwitchingOff(label: ActionLabel): boolean {
  return label.type === "repeatOff" || ("on" in label && !label.on);
}

/** The unit has all of it that bears on the load. */
export function hasTaken(outcome: Outcome): boolean {
  return outcome === "done" || outcome === "nameNotKept";
}

export function changedNothing(outcome: Outcome): boolean {
  return UNCHANGED_OUTCOMES.some((unchanged) => unchanged === outcome);
}

/** Such a result stays marked until the user has seen it. */
export function needsAttention({ outcome, action, mayBeUndone }: ActionResult): boolean {
  return outcome !== "done" || mayBeUndone || action.type === "repeatOff";
}
