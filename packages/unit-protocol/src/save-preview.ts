import { effectiveTimeoutSec, type ChannelConfig, type ChannelSettings } from "./channel-config";
import { followsAc, inferMotion, type ChannelSighting } from "./channel-outlook";
import { applyInputs, msToNextEvent, passTime } from "./channel-rules";
import { afterWrite, planSave } from "./save-plan";
import { gateAt } from "./schedule";
import type { WallTime } from "./wall-time";

/** What saving does to the load. */
export type SavePreview =
  /** With `atMost`, the schedule has been hiding a countdown, so the switch may come sooner. */
  | { kind: "switches"; on: boolean; inSec: number; atMost: boolean }
  | { kind: "stays"; on: boolean }
  /** The load stays off only because of the schedule. `until` is null on an unsynced clock. */
  | { kind: "outsideSchedule"; until: WallTime | null };

/** Null when the unit's present state, or its AC, leaves the effect unknown. */
export function previewSave(
  current: ChannelConfig,
  wanted: ChannelSettings,
  seen: ChannelSighting,
): SavePreview | null {
  const before = inferMotion(current, seen);
  if (!before) return null;

  let inputs = { config: current, acPresent: seen.ac === "PRESENT", time: seen.time };
  let motion = before;
  for (const write of planSave(current, wanted)) {
    inputs = { ...inputs, config: afterWrite(inputs.config, write) };
    motion = applyInputs(motion, inputs);
  }
  if (seen.ac === "UNKNOWN" && followsAc(inputs.config)) return null;

  const gate = gateAt(inputs.config.schedule, seen.time);
  if (motion.closed !== before.closed) {
    const mayBeCounting = before.settled && !before.closed && effectiveTimeoutSec(current) > 0;
    const inSec = mayBeCounting ? effectiveTimeoutSec(inputs.config) : 0;
    // The gate may shut before that hidden countdown ends.
    if (seen.time + inSec * 1000 >= gate.changesAt) return null;
    return { kind: "switches", on: motion.closed, inSec, atMost: inSec > 0 };
  }
  if (motion.target && !gate.open) {
    return { kind: "outsideSchedule", until: seen.synced ? gate.changesAt : null };
  }
  if (motion.settled === motion.target) return { kind: "stays", on: motion.closed };

  const waitMs = msToNextEvent(motion, inputs);
  // The gate may shut before a load that is waiting to come on does so.
  if (passTime(motion, inputs, waitMs).closed === motion.closed) return null;
  return { kind: "switches", on: motion.target, inSec: Math.ceil(waitMs / 1000), atMost: false };
}
