import { effectiveTimeoutSec, type ChannelConfig, type ChannelSettings } from "./channel-config";
import type { ChannelState } from "./fields";
import { gateAt } from "./schedule";
import type { WallTime } from "./wall-time";

/** All that a channel remembers. */
export type RelayState = {
  target: boolean;
  /** Elapsed time since the target last changed. */
  targetAgeMs: number;
  settled: boolean;
  /** The relay's contact. */
  closed: boolean;
};

export type ChannelInputs = {
  config: ChannelConfig;
  /** The last known AC, while the present one is unknown. */
  acPresent: boolean;
  time: WallTime;
};

/** A channel as the unit starts: open, with its target still to be reached through the timeout. */
export const RELAY_AT_START: RelayState = {
  target: false,
  targetAgeMs: 0,
  settled: false,
  closed: false,
};

export function targetOf(config: ChannelSettings, acPresent: boolean): boolean {
  switch (config.mode) {
    case "AC_ON":
      return acPresent;
    case "AC_OFF":
      return !acPresent;
    case "ALWAYS":
      return true;
    case "MANUAL":
      return config.manualOn;
  }
}

function timeoutLeftMs(config: ChannelConfig, targetAgeMs: number): number {
  return effectiveTimeoutSec(config) * 1000 - targetAgeMs;
}

/** The channel in the instant after its inputs became these. */
export function applyInputs(before: RelayState, inputs: ChannelInputs): RelayState {
  const target = targetOf(inputs.config, inputs.acPresent);
  const targetAgeMs = target === before.target ? before.targetAgeMs : 0;
  const timedOut = timeoutLeftMs(inputs.config, targetAgeMs) <= 0;
  const gateOpen = gateAt(inputs.config.schedule, inputs.time).open;
  // Only a load that is on, and stays on, waits to go off. So one that is off can't come on.
  const settled = target ? before.settled || timedOut : before.closed && gateOpen && !timedOut;
  return { target, targetAgeMs, settled, closed: settled && gateOpen };
}

/** How long until the timeout ends or the gate moves. Infinity if neither will. */
export function msToNextEvent(relay: RelayState, { config, time }: ChannelInputs): number {
  const toGate = gateAt(config.schedule, time).changesAt - time;
  return relay.settled === relay.target
    ? toGate
    : Math.min(toGate, timeoutLeftMs(config, relay.targetAgeMs));
}

/** The channel `ms` after `inputs.time`, with only time having passed. */
export function passTime(relay: RelayState, inputs: ChannelInputs, ms: number): RelayState {
  const end = inputs.time + ms;
  let current = relay;
  let time = inputs.time;
  while (time < end) {
    // A settled channel forgets the gate's moves, so it can jump to the end.
    const next =
      current.settled === current.target
        ? end
        : Math.min(end, time + Math.max(1, msToNextEvent(current, { ...inputs, time })));
    const aged = { ...current, targetAgeMs: current.targetAgeMs + next - time };
    time = next;
    current = applyInputs(aged, { ...inputs, time });
  }
  return current;
}

export type ChannelReport = { state: ChannelState; remainingSec: number };

export function reportChannel(relay: RelayState, inputs: ChannelInputs): ChannelReport {
  const { config, time } = inputs;
  if (relay.settled === relay.target || !gateAt(config.schedule, time).open) {
    return { state: relay.closed ? "ON" : "OFF", remainingSec: 0 };
  }
  return {
    state: "PENDING",
    remainingSec: Math.ceil(timeoutLeftMs(config, relay.targetAgeMs) / 1000),
  };
}
