import {
  applyChanges,
  behavesAlike,
  channelAt,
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

/**
 * Once no write of the hold can land, it forgets the fields that are back on the unit already, so
 * that it never restores over a later edit. With nothing left, it is gone.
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
  wallNow: number,
): Hold[] {
  return holds.flatMap((hold) => {
    const mode = channelAt(channels, hold.index)?.mode ?? "MANUAL";
    const formerMode = channelAt(before, hold.index)?.mode ?? mode;
    if (mode !== "MANUAL" && mode !== formerMode) return [];
    const mayLand =
      hold.writtenAt !== null && Math.abs(wallNow - hold.writtenAt) < SETTLED_AFTER_MS;
    return mayLand ? [hold] : settleHold(hold, channels);
  });
}
