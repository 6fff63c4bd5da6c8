import {
  isRefusal,
  LinkError,
  RefusedError,
  UnreadableReplyError,
} from "@relay-control/unit-protocol";

import { CancelledError } from "./async/cancel-scope";
import type { LogEntry } from "./platform";

/** `late` is a reply that is overdue but may yet come. The others are failures. */
export type WifiProblem =
  | "late"
  | "noAnswer"
  | "badReply"
  | "notUnderstood"
  | "busy"
  | "phoneOffWifi"
  | "notLocal"
  | "otherUnit";

export type BluetoothProblem =
  | "away"
  | "off"
  | "denied"
  | "unsupported"
  | "noFreeConnection"
  | "pairingRefused"
  | "pairingStale";

/** The request certainly did nothing: it was never sent, or it met another unit. */
export class NotDeliveredError extends Error {
  /** `bluetoothProblem` is what to tell a user who needed Bluetooth. */
  constructor(readonly bluetoothProblem: BluetoothProblem = "away") {
    super("The request did not reach the unit");
  }
}

/** Where a reply stopped making sense. */
export type UnreadableField = { operation: string; field: string };

/** What to tell the user about an error. `appError` is a fault in the app, which is in the log. */
export type Failure =
  | { kind: "unreachable"; bluetooth: BluetoothProblem }
  | ({ kind: "notUnderstood" } & UnreadableField)
  | { kind: "noAnswer" | "busy" | "refused" | "appError" };

/** Whether a request that ended in this error certainly changed nothing. */
export function hadNoEffect(error: unknown): boolean {
  return error instanceof RefusedError || error instanceof NotDeliveredError;
}

/** Whether only a new PIN gets past this error. */
export function needsNewPin(error: unknown): boolean {
  return isRefusal(error, "BAD_TOKEN") || isRefusal(error, "LOCKED");
}

export function isPairingError(error: unknown): boolean {
  return error instanceof LinkError && bluetoothProblemOf(error) !== "away";
}

export function bluetoothProblemOf(error: unknown): BluetoothProblem {
  if (error instanceof NotDeliveredError) return error.bluetoothProblem;
  const kind = error instanceof LinkError ? error.kind : null;
  return kind === "pairingRefused" || kind === "pairingStale" ? kind : "away";
}

export function unreadableFieldOf({ operation, findings }: UnreadableReplyError): UnreadableField {
  return { operation, field: findings[0]?.field ?? "" };
}

export function failureOf(error: unknown): Failure {
  if (error instanceof RefusedError) return { kind: isRefusal(error, "BUSY") ? "busy" : "refused" };
  if (error instanceof UnreadableReplyError) {
    return { kind: "notUnderstood", ...unreadableFieldOf(error) };
  }
  if (error instanceof NotDeliveredError) {
    return { kind: "unreachable", bluetooth: error.bluetoothProblem };
  }
  const isUnanswered = error instanceof LinkError || error instanceof CancelledError;
  return { kind: isUnanswered ? "noAnswer" : "appError" };
}

/** The base of the errors that the client raises on purpose, away from any link. */
export class ExpectedError extends Error {}

export function isUnexpected(error: unknown): boolean {
  return !(error instanceof ExpectedError) && failureOf(error).kind === "appError";
}

/** An error's class and stack frames. Its message is left out, since that can quote a value. */
export function traceOf(error: unknown): LogEntry["details"] {
  if (!(error instanceof Error)) return [typeof error];
  const frames = (error.stack ?? "").replace(error.message, "").split("\n").slice(1);
  return [error.name, ...frames.map((frame) => frame.trim())];
}
