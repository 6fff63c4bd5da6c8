import { dequal } from "dequal/lite";

import { effectiveTimeoutSec, type ChannelConfig, type ChannelSettings } from "./channel-config";
import type { RequestOf } from "./requests";

export type ChannelWrite = RequestOf<"setChannel" | "setManual">;

export function afterWrite(config: ChannelConfig, write: ChannelWrite): ChannelConfig {
  if (write.op === "setManual") return { ...config, manualOn: write.on };
  const { name = config.name, mode, timeoutSource, timeoutSec, schedule } = write;
  return { ...config, name, mode, timeoutSource, timeoutSec, schedule };
}

export function holdsWrite(config: ChannelConfig, write: ChannelWrite): boolean {
  return dequal(config, afterWrite(config, write));
}

/**
 * The writes that take a channel to `wanted`, ordered so that stopping after any of them leaves
 * the load in a state that the old or the new settings ask for.
 */
export function planSave(current: ChannelConfig, wanted: ChannelSettings): ChannelWrite[] {
  const { name, mode, timeoutSource, timeoutSec, schedule, manualOn } = wanted;
  const ch = current.i;
  const setChannel: ChannelWrite = {
    op: "setChannel",
    ch,
    name,
    mode,
    timeoutSource,
    timeoutSec,
    schedule,
  };
  const setManual: ChannelWrite = { op: "setManual", ch, on: manualOn };

  if (mode !== "MANUAL") return [setChannel];
  // Sent even if it looks unchanged: another phone may have just stored the opposite.
  if (current.mode !== "MANUAL") return [setManual, setChannel];
  if (holdsWrite(current, setManual)) return [setChannel];
  if (holdsWrite(current, setChannel)) return [setManual];

  // Under one schedule, the longer timeout governs between the writes, so nothing switches early.
  const addedDelaySec = dequal(current.schedule, schedule)
    ? effectiveTimeoutSec(afterWrite(current, setChannel)) - effectiveTimeoutSec(current)
    : 0;
  // Otherwise on goes last and off goes first, so that a lifted schedule can't let the load on.
  const manualGoesLast = addedDelaySec === 0 ? manualOn : addedDelaySec > 0;
  return manualGoesLast ? [setChannel, setManual] : [setManual, setChannel];
}
