import { POLL_INTERVAL_MS } from "@relay-control/unit-protocol";

const MISSES_TO_OFFLINE = 3;
/** Retries and read-backs can fail in a burst, which is worth one missed poll. */
const MISS_SPACING_MS = POLL_INTERVAL_MS - 500;
/** Polls can also be held up without failing. Three failures take a little less than this. */
export const LIVE_FOR_MS = 14_000;

/** Whether the last status may be shown as the present one. */
export type Liveness = {
  verdict: "checking" | "live" | "offline";
  misses: number;
  missedAt: number;
  /** When the last status that came was asked for. */
  heardAt: number;
};

export const NOT_YET_HEARD: Liveness = {
  verdict: "checking",
  misses: 0,
  missedAt: -Infinity,
  heardAt: -Infinity,
};

export function afterAnswer(liveness: Liveness, askedAt: number, now: number): Liveness {
  // A status can wait long on a pairing dialog, or for the config that goes with it.
  if (now - askedAt >= LIVE_FOR_MS) return afterExpiry(liveness);
  return { ...NOT_YET_HEARD, verdict: "live", heardAt: askedAt };
}

export function afterMiss(liveness: Liveness, now: number): Liveness {
  const isNew = now - liveness.missedAt >= MISS_SPACING_MS;
  const counted = isNew ? { ...liveness, misses: liveness.misses + 1, missedAt: now } : liveness;
  // The allowance keeps a live screen from flickering. With nothing live, one miss is the answer.
  const isOffline = counted.verdict === "checking" || counted.misses >= MISSES_TO_OFFLINE;
  return isOffline ? { ...counted, verdict: "offline" } : counted;
}

export function afterExpiry(liveness: Liveness): Liveness {
  return liveness.verdict === "live" ? { ...liveness, verdict: "checking" } : liveness;
}

/** A verdict from before a break in watching stands only if the break was short. */
export function afterWaking(liveness: Liveness, now: number): Liveness {
  const lastNewsAt = liveness.verdict === "live" ? liveness.heardAt : liveness.missedAt;
  return now - lastNewsAt > POLL_INTERVAL_MS ? { ...liveness, verdict: "checking" } : liveness;
}
