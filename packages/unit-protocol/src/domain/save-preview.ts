import { dequal } from "dequal/lite";

import { behavesAlike } from "./channel-changes";
import { effectiveTimeoutSec, type ChannelConfig, type ChannelSettings } from "./channel-config";
import { applyInputs, msToNextEvent, passTime } from "./channel-rules";
import { afterWrite } from "./channel-write";
import { planSave } from "./save-plan";
import { gateAt, validateSchedule } from "./schedule";
import { inferRelay, needsUnknownInput, type ChannelReading } from "./state-reason";
import type { WallTime } from "./wall-time";

/** What saving does to the load. */
export type SavePreview =
  /**
   * With `atMost`, the schedule has been hiding a countdown, so the switch may come sooner.
   * `timeoutSec` is the whole timeout that `inSec` is left of.
   */
  | { kind: "switches"; on: boolean; inSec: number; atMost: boolean; timeoutSec: number }
  | { kind: "stays"; on: boolean }
  /** The load stays off only because of the schedule. `until` is null on an unsynced clock. */
  | { kind: "outsideSchedule"; until: WallTime | null };

/** Null when the unit's present state, its AC or its clock leaves the effect unknown. */
export function previewSave(
  current: ChannelConfig,
  wanted: ChannelSettings,
  reading: ChannelReading,
): SavePreview | null {
  const before = inferRelay(current, reading);
  if (!before) return null;

  const time = reading.time ?? 0;
  let inputs = { config: current, acPresent: reading.ac === "PRESENT", time };
  let relay = before;
  for (const write of planSave(current, wanted)) {
    inputs = { ...inputs, config: afterWrite(inputs.config, write) };
    relay = applyInputs(relay, inputs);
  }
  if (needsUnknownInput(inputs.config, reading)) return null;

  const gate = gateAt(inputs.config.schedule, time);
  const timeoutSec = effectiveTimeoutSec(inputs.config);
  // A countdown can end between the writes, and the last of them then starts one the other way.
  const comesBack = gate.open && relay.target !== relay.closed;
  if (relay.closed !== before.closed && !comesBack) {
    const mayBeCounting = before.settled && !before.closed && effectiveTimeoutSec(current) > 0;
    const inSec = mayBeCounting ? timeoutSec : 0;
    // The gate may shut before that hidden countdown ends.
    if (time + inSec * 1000 >= gate.changesAt) return null;
    return { kind: "switches", on: relay.closed, inSec, atMost: inSec > 0, timeoutSec };
  }
  if (relay.target && !gate.open) {
    return { kind: "outsideSchedule", until: reading.synced ? gate.changesAt : null };
  }
  if (relay.settled === relay.target) return { kind: "stays", on: relay.closed };

  const waitMs = msToNextEvent(relay, inputs);
  // The gate may shut before a load that is waiting to come on does so.
  if (passTime(relay, inputs, waitMs).closed === relay.closed) return null;
  const inSec = Math.ceil(waitMs / 1000);
  return { kind: "switches", on: relay.target, inSec, atMost: false, timeoutSec };
}

function endsOn(preview: SavePreview): boolean {
  return preview.kind !== "outsideSchedule" && preview.on;
}

/** Whether saving now moves the load only as the preview that the user agreed to said. */
export function isAsPreviewed(
  shown: SavePreview | null,
  current: ChannelConfig,
  wanted: ChannelSettings,
  reading: ChannelReading | null,
): boolean {
  // Two phones' edits to one schedule can merge into one that no unit takes.
  if (validateSchedule(wanted.schedule)) return false;
  if (behavesAlike(current, wanted)) return true;
  const now = reading && previewSave(current, wanted, reading);
  if (!now || !reading) return shown === null;
  if (dequal(now, previewSave(current, current, reading))) {
    // The save moves nothing, which is a surprise only if it was to take the load the other way.
    return shown?.kind !== "switches" || shown.on === endsOn(now);
  }
  if (shown === null) return false;
  if (now.kind !== "switches") return endsOn(now) === endsOn(shown);
  return (
    shown.kind === "switches" &&
    shown.on === now.on &&
    (shown.inSec === 0) === (now.inSec === 0) &&
    (shown.atMost || !now.atMost) &&
    (now.inSec === 0 || shown.timeoutSec === now.timeoutSec)
  );
}
