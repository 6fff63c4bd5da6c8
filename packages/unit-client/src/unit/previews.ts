// What an action would do, worked out from a snapshot alone.
import {
  applyChanges,
  channelNameSchema,
  effectiveTimeoutSec,
  fieldsOf,
  hasUndecodedBytes,
  heldConfig,
  previewSave,
  type ChannelChanges,
  type SavePreview,
} from "@relay-control/unit-protocol";

import type { ChannelView, UnitSnapshot } from "./snapshot";

/**
 * What saving the changes does to the load. With none, what the load does as it is. Null unless
 * the unit's present state is known well enough to say.
 */
export function previewChanges(
  { channels, status, isConfigCurrent }: UnitSnapshot,
  index: number,
  changes: ChannelChanges,
): SavePreview | null {
  const { config, state, remainingSec, isLive } = channels[index - 1]!;
  if (!isConfigCurrent || !isLive || !config || !state || !status) return null;
  return previewSave(config, applyChanges(config, changes), { ...status, state, remainingSec });
}

/** What "Back to normal" does to the load. */
export function previewRelease(snapshot: UnitSnapshot, index: number): SavePreview | null {
  const hold = snapshot.channels[index - 1]?.hold;
  return hold ? previewChanges(snapshot, index, fieldsOf(hold.normal)) : null;
}

export type HoldPreview = {
  /** 0 if the channel has none. */
  skipsTimeoutSec: number;
  skipsSchedule: boolean;
  /** The load stays so until "Back to normal". */
  needsRelease: boolean;
  /** A stopped AC OFF channel will not come on in a power cut. */
  missesPowerCut: boolean;
};

export function previewHold(
  { channels, status }: UnitSnapshot,
  index: number,
  on: boolean,
): HoldPreview | null {
  const { config, hold, isOn } = channels[index - 1]!;
  if (!config) return null;
  const normal = hold?.normal ?? config;
  const held = heldConfig(config, on, status?.time ?? null);
  const skipsSchedule = normal.schedule.enabled && !held.schedule.enabled;
  return {
    skipsTimeoutSec: isOn === on ? 0 : effectiveTimeoutSec(config),
    skipsSchedule,
    needsRelease: skipsSchedule || normal.mode !== "MANUAL" || hold !== null,
    missesPowerCut: !on && normal.mode === "AC_OFF",
  };
}

/**
 * What makes another channel like this one: as it normally is, if it is held, and switched off, if
 * it is Manual. A name that can't be sent as it came is left out. Null if its settings are unknown.
 */
export function copyChanges({ config, hold }: ChannelView): ChannelChanges | null {
  if (!config) return null;
  const { name, manualOn: _manualOn, ...rest } = fieldsOf(hold?.normal ?? config);
  const isSendable = channelNameSchema.safeParse(name).success && !hasUndecodedBytes(name);
  return {
    ...rest,
    ...(isSendable && { name }),
    ...(rest.mode === "MANUAL" && { manualOn: false }),
  };
}
