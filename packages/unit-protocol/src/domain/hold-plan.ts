import { applyChanges } from "./channel-changes";
import type { ChannelConfig } from "./channel-config";
import { afterWrite, holdsWrite, setChannel, setManual, type ChannelWrite } from "./channel-write";
import { gateAt } from "./schedule";
import type { WallTime } from "./wall-time";

/** What lets a contact move at once. */
export const NO_TIMEOUT = { timeoutSource: "VIRTUAL", timeoutSec: 0 } as const;

/** The settings that keep a load on or off. `time` is null if the unit's clock is unknown. */
export function heldConfig(
  current: ChannelConfig,
  on: boolean,
  time: WallTime | null,
): ChannelConfig {
  const isGateOpen = time !== null && gateAt(current.schedule, time).open;
  // A Manual channel keeps a schedule that is not in the way, and so has nothing to restore.
  const keepsSchedule = current.mode === "MANUAL" && (!on || isGateOpen);
  const scheduleEnabled = current.schedule.enabled && keepsSchedule;
  return applyChanges(current, { mode: "MANUAL", manualOn: on, scheduleEnabled });
}

/**
 * The writes that take a channel to `held` and move its contact at once: the toggle, the settings
 * with no timeout, then the timeout again. None of them moves the contact the other way.
 */
export function planHold(current: ChannelConfig, held: ChannelConfig): ChannelWrite[] {
  const undelayed = applyChanges(held, NO_TIMEOUT);
  const steps = [
    setManual(current, held.manualOn),
    // Also for a knob that stands at 0, which can be turned at any moment.
    setChannel(current, undelayed),
    setChannel(current, held),
  ];
  let config = current;
  return steps.filter((write) => {
    const isNeeded = !holdsWrite(config, write);
    config = afterWrite(config, write);
    return isNeeded;
  });
}
