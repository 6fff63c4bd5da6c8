import {
  applyChanges,
  behavesAlike,
  channelAt,
  fieldsOf,
  isBlankSchedule,
  NO_TIMEOUT,
  unmetChanges,
  type ChannelConfig,
} from "@relay-control/unit-protocol";

import type { Hold } from "../storage/unit-records";

/** A write that got no answer may land for a minute, and a read must then have shown it. */
export const LATE_WRITE_MS = 60_000;
const SETTLED_AFTER_MS = LATE_WRITE_MS + 10_000;

/** Whether the channel is in Manual, with more than its toggle left to restore. */
export function isHeld({ restore }: Hold, config: ChannelConfig): boolean {
  const normal = applyChanges(config, { ...restore, manualOn: config.manualOn });
  return config.mode === "MANUAL" && !behavesAlike(config, normal);
}

/** By the phone's clock, which is all that tells of a write from before a relaunch. */
export function isLongSinceWritten({ writtenAt }: Hold, wallNow: number): boolean {
  return writtenAt !== null && Math.abs(wallNow - writtenAt) >= SETTLED_AFTER_MS;
}

export function withoutFields(hold: Hold, fields: string[]): Hold {
  const kept = Object.entries(hold.restore).filter(([field]) => !fields.includes(field));
  return { ...hold, restore: Object.fromEntries(kept) };
}

/** Forgets each field that holds neither its own value nor the hold's: somebody has edited it. */
function withoutEdits(hold: Hold, config: ChannelConfig): Hold {
  const fields = fieldsOf(config);
  const { manualOn, days, start, end } = fields;
  const leftByHold = {
    ...NO_TIMEOUT,
    ...(hold.restore.scheduleEnabled && isBlankSchedule(config.schedule) && { days, start, end }),
    mode: "MANUAL",
    scheduleEnabled: false,
    manualOn,
  };
  // Hours that have outlasted the schedule's switch are safe on the unit.
  const { restore } = config.schedule.enabled
    ? hold
    : withoutFields(hold, ["days", "start", "end"]);
  const isEdited = (field: string): boolean =>
    [leftByHold, restore].every((one) => Reflect.get(one, field) !== Reflect.get(fields, field));
  return withoutFields(hold, Object.keys(fields).filter(isEdited));
}

/**
 * Once no write of the hold can land, it forgets the fields that are back on the unit already.
 * With nothing left, it is gone.
 */
export function settleHold(hold: Hold, channels: ChannelConfig[]): Hold[] {
  const config = channelAt(channels, hold.index);
  if (!config) return [hold];
  if (!isHeld(hold, config)) return [];
  return [{ ...hold, restore: unmetChanges(config, hold.restore), writtenAt: null }];
}

export function holdsAfterConfig(
  holds: Hold[],
  before: ChannelConfig[],
  channels: ChannelConfig[],
): Hold[] {
  return holds.flatMap((stored) => {
    const config = channelAt(channels, stored.index);
    if (!config) return [stored];
    const formerMode = channelAt(before, stored.index)?.mode ?? config.mode;
    if (config.mode !== "MANUAL" && config.mode !== formerMode) return [];
    const hold = withoutEdits(stored, config);
    return hold.writtenAt === null ? settleHold(hold, channels) : [hold];
  });
}
