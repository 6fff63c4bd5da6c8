import { effectiveTimeoutSec, followsAc, type ChannelConfig } from "./channel-config";
import { targetOf, type ChannelReport, type RelayState } from "./channel-rules";
import type { AcState } from "./fields";
import { gateAt } from "./schedule";
import type { WallTime } from "./wall-time";

/** One channel as a status reply showed it. */
export type ChannelReading = ChannelReport & {
  ac: AcState;
  time: WallTime | null;
  synced: boolean;
};

export type StateCause = "powerPresent" | "powerLost" | "always" | "manual";

/** Why a channel is as it is, or what it does next if nobody and nothing interferes. */
export type StateReason =
  | { kind: "switching"; on: boolean; cause: StateCause }
  | { kind: "steady"; on: boolean; cause: StateCause }
  | { kind: "onUntil"; until: WallTime }
  /** `until` is null while the unit's clock is unsynced. */
  | { kind: "outsideSchedule"; until: WallTime | null };

/** Whether the config hangs on an AC state or a time that only the unit knows. */
export function needsUnknownInput(config: ChannelConfig, { ac, time }: ChannelReading): boolean {
  return (ac === "UNKNOWN" && followsAc(config)) || (time === null && config.schedule.enabled);
}

/**
 * The relay behind a reading. Null if the config can't explain it. A shut gate hides any
 * countdown, which is then taken as over.
 */
export function inferRelay(config: ChannelConfig, reading: ChannelReading): RelayState | null {
  if (needsUnknownInput(config, reading)) return null;
  const target = targetOf(config, reading.ac === "PRESENT");
  const { open } = gateAt(config.schedule, reading.time ?? 0);
  if (reading.state === "PENDING") {
    const targetAgeMs = (effectiveTimeoutSec(config) - reading.remainingSec) * 1000;
    if (!open || targetAgeMs < 0) return null;
    return { target, targetAgeMs, settled: !target, closed: !target };
  }
  const closed = reading.state === "ON";
  if (closed !== (target && open)) return null;
  return { target, targetAgeMs: Infinity, settled: target, closed };
}

/** Whether the load is live. A pending channel is at the opposite of its target, if that is known. */
export function isContactClosed(
  config: ChannelConfig | null,
  { state, ac }: ChannelReading,
): boolean | null {
  if (state !== "PENDING") return state === "ON";
  if (!config || (ac === "UNKNOWN" && followsAc(config))) return null;
  return !targetOf(config, ac === "PRESENT");
}

function causeOf(config: ChannelConfig, ac: AcState): StateCause {
  if (followsAc(config)) return ac === "PRESENT" ? "powerPresent" : "powerLost";
  return config.mode === "ALWAYS" ? "always" : "manual";
}

/** Null when nothing can be said that is sure to agree with the unit. */
export function explainState(config: ChannelConfig, reading: ChannelReading): StateReason | null {
  const relay = inferRelay(config, reading);
  if (!relay) return null;
  const time = reading.time ?? 0;
  const cause = causeOf(config, reading.ac);
  const gate = gateAt(config.schedule, time);
  const until = reading.synced && gate.changesAt !== Infinity ? gate.changesAt : null;

  if (reading.state === "PENDING") {
    // The clock is rounded down and the countdown up, so the switch falls within a second of this.
    const switchesAt = time + reading.remainingSec * 1000;
    if (switchesAt + 1000 <= gate.changesAt) return { kind: "switching", on: relay.target, cause };
    const gateCutsItShort = relay.closed && gate.changesAt <= switchesAt - 1000;
    return gateCutsItShort && until !== null ? { kind: "onUntil", until } : null;
  }
  if (relay.target && !gate.open) return { kind: "outsideSchedule", until };
  if (relay.closed && until !== null) return { kind: "onUntil", until };
  return { kind: "steady", on: relay.closed, cause };
}
