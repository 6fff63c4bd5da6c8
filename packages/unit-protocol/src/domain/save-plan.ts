import { dequal } from "dequal/lite";

import { effectiveTimeoutSec, type ChannelConfig, type ChannelSettings } from "./channel-config";
import { afterWrite, holdsWrite, setChannel, setManual, type ChannelWrite } from "./channel-write";

function doesToggleGoLast(current: ChannelConfig, saved: ChannelConfig, on: boolean): boolean {
  // Outside Manual the toggle moves nothing, so that is where it is written.
  if (saved.mode !== "MANUAL") return true;
  if (current.mode !== "MANUAL") return false;
  // Under one schedule, the longer timeout governs between the writes, so nothing switches early.
  const isUngated = !current.schedule.enabled && !saved.schedule.enabled;
  const addedDelaySec =
    isUngated || dequal(current.schedule, saved.schedule)
      ? effectiveTimeoutSec(saved) - effectiveTimeoutSec(current)
      : 0;
  // Otherwise on goes last and off goes first, so that a lifted schedule can't let the load on.
  return addedDelaySec === 0 ? on : addedDelaySec > 0;
}

/**
 * The writes that take a channel to `wanted`, ordered so that stopping after any of them leaves
 * the load in a state that the old or the new settings ask for. None if it is there already.
 */
export function planSave(current: ChannelConfig, wanted: ChannelSettings): ChannelWrite[] {
  const settings = setChannel(current, wanted);
  const toggle = setManual(current, wanted.manualOn);
  const writes = doesToggleGoLast(current, afterWrite(current, settings), wanted.manualOn)
    ? [settings, toggle]
    : [toggle, settings];
  return writes.filter((write) => !holdsWrite(current, write));
}
