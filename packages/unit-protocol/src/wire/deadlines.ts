import type { Operation } from "./requests";

export const POLL_INTERVAL_MS = 3000;
export const REPLY_DEADLINE_MS = 3000;
/** Checking a PIN is slow by design on some firmware, and a PIN is never sent twice. */
export const PIN_DEADLINE_MS = 8000;
export const WIFI_SCAN_DEADLINE_MS = 15_000;
export const WIFI_JOIN_DEADLINE_MS = 30_000;
/** A unit answers `wifiSet` within this, which leaves the app time to hear it. */
export const WIFI_JOIN_ANSWER_MS = 25_000;
export const PAIRING_DEADLINE_MS = 30_000;
export const CONFIRM_DEADLINE_MS = 8000;
export const BUSY_PAUSE_MS = 1000;
export const SCAN_DURATION_MS = 15_000;

const SLOW_OPERATIONS: Partial<Record<Operation, number>> = {
  auth: PIN_DEADLINE_MS,
  setPin: PIN_DEADLINE_MS,
  wifiScan: WIFI_SCAN_DEADLINE_MS,
  wifiSet: WIFI_JOIN_DEADLINE_MS,
};

export function replyDeadlineMs(operation: Operation): number {
  return SLOW_OPERATIONS[operation] ?? REPLY_DEADLINE_MS;
}
