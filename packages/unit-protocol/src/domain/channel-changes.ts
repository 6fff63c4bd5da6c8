import type { ChannelSettings } from "./channel-config";

/** A channel's settings one field deep, so that each of the schedule's four can change alone. */
export type ChannelFields = Omit<ChannelSettings, "schedule"> & {
  scheduleEnabled: boolean;
  days: number;
  start: string;
  end: string;
};

/** Only the fields that are to change. */
export type ChannelChanges = Partial<ChannelFields>;

export function fieldsOf(settings: ChannelSettings): ChannelFields {
  const { name, mode, manualOn, timeoutSource, timeoutSec } = settings;
  const { enabled: scheduleEnabled, days, start, end } = settings.schedule;
  return { name, mode, manualOn, timeoutSource, timeoutSec, scheduleEnabled, days, start, end };
}

export function applyChanges<Settings extends ChannelSettings>(
  settings: Settings,
  changes: ChannelChanges,
): Settings {
  const { scheduleEnabled, days, start, end, ...rest } = { ...fieldsOf(settings), ...changes };
  return { ...settings, ...rest, schedule: { enabled: scheduleEnabled, days, start, end } };
}

/** Those of the changes that the settings do not hold yet. */
export function unmetChanges(settings: ChannelSettings, changes: ChannelChanges): ChannelChanges {
  const held: Record<string, unknown> = fieldsOf(settings);
  return Object.fromEntries(Object.entries(changes).filter(([key, value]) => held[key] !== value));
}

export function changesBetween(from: ChannelSettings, to: ChannelSettings): ChannelChanges {
  return unmetChanges(from, fieldsOf(to));
}

export function isEmpty(changes: ChannelChanges): boolean {
  return Object.keys(changes).length === 0;
}

/** The fields that bear on the load: no name, no toggle outside Manual, no hours while disabled. */
export function behaviourOf(settings: ChannelSettings): ChannelChanges {
  const { name: _name, manualOn, days, start, end, ...rest } = fieldsOf(settings);
  return {
    ...rest,
    ...(rest.mode === "MANUAL" && { manualOn }),
    ...(rest.scheduleEnabled && { days, start, end }),
  };
}

export function behavesAlike(a: ChannelSettings, b: ChannelSettings): boolean {
  return isEmpty(unmetChanges(a, behaviourOf(b)));
}
