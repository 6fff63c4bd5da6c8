import { effectiveTimeoutSec, type ChannelConfig } from "./channel-config";
import { targetOf, type ChannelMotion, type ChannelReport } from "./channel-rules";
import type { AcState } from "./fields";
import { gateAt } from "./schedule";
import type { WallTime } from "./wall-time";

/** One channel as a status reply showed it. */
export type ChannelSighting = ChannelReport & { ac: AcState; time: WallTime; synced: boolean };

export type OutlookCause = "powerPresent" | "powerLost" | "always" | "manual";

/** Why a channel is as it is, or what it does next if nobody and nothing interferes. */
export type ChannelOutlook =
  | { kind: "switching"; on: boolean; cause: OutlookCause }
  | { kind: "steady"; on: boolean; cause: OutlookCause }
  | { kind: "onUntil"; until: WallTime }
  /** `until` is null while the unit's clock is unsynced. */
  | { kind: "outsideSchedule"; until: WallTime | null };

export function followsAc({ mode }: ChannelConfig): boolean {
  return mode === "AC_ON" || mode === "AC_OFF";
}

/**
 * The motion behind a sighting. Null if the config can't explain it, or if it hangs on an AC state
 * that only the unit remembers. A shut gate hides any countdown, which is then taken as over.
 */
export function inferMotion(config: ChannelConfig, seen: ChannelSighting): ChannelMotion | null {
  if (seen.ac === "UNKNOWN" && followsAc(config)) return null;
  const target = targetOf(config, seen.ac === "PRESENT");
  const { open } = gateAt(config.schedule, seen.time);
  if (seen.s === "PENDING") {
    const targetAgeMs = (effectiveTimeoutSec(config) - seen.r) * 1000;
    if (!open || targetAgeMs < 0) return null;
    return { target, targetAgeMs, settled: !target, closed: !target };
  }
  const closed = seen.s === "ON";
  if (closed !== (target && open)) return null;
  return { target, targetAgeMs: Infinity, settled: target, closed };
}

function causeOf(config: ChannelConfig, ac: AcState): OutlookCause {
  if (followsAc(config)) return ac === "PRESENT" ? "powerPresent" : "powerLost";
  return config.mode === "ALWAYS" ? "always" : "manual";
}

/** Null when nothing can be said that is sure to agree with the unit. */
export function channelOutlook(
  config: ChannelConfig,
  seen: ChannelSighting,
): ChannelOutlook | null {
  const motion = inferMotion(config, seen);
  if (!motion) return null;
  const cause = causeOf(config, seen.ac);
  const gate = gateAt(config.schedule, seen.time);
  const until = seen.synced && gate.changesAt !== Infinity ? gate.changesAt : null;

  if (seen.s === "PENDING") {
    // The clock is rounded down and `r` up, so the switch falls within a second of this.
    const switchesAt = seen.time + seen.r * 1000;
    if (switchesAt + 1000 <= gate.changesAt) return { kind: "switching", on: motion.target, cause };
    const gateCutsItShort = motion.closed && gate.changesAt <= switchesAt - 1000;
    return gateCutsItShort && until !== null ? { kind: "onUntil", until } : null;
  }
  if (motion.target && !gate.open) return { kind: "outsideSchedule", until };
  if (motion.closed && until !== null) return { kind: "onUntil", until };
  return { kind: "steady", on: motion.closed, cause };
}
