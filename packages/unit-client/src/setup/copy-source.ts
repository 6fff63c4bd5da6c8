import {
  CHANNEL_INDEXES,
  channelAt,
  factorySettings,
  isEmpty,
  unmetChanges,
  type ChannelSettings,
} from "@relay-control/unit-protocol";

import { copyChanges } from "../unit/previews";
import type { UnitController } from "../unit/unit-controller";

type IndexedSettings = ChannelSettings & { index: number };

const FACTORY_CHANNELS = CHANNEL_INDEXES.map((index) => ({ ...factorySettings(index), index }));

function wouldChange(source: UnitController, channels: IndexedSettings[]): boolean {
  return source.snapshot.get().channels.some((view) => {
    const [changes, target] = [copyChanges(view), channelAt(channels, view.index)];
    // Some firmware leaves other hours in a schedule that is off.
    const { days: _days, start: _start, end: _end, ...withoutHours } = changes ?? {};
    const telling = changes?.scheduleEnabled ? changes : withoutHours;
    return target !== undefined && !isEmpty(unmetChanges(target, telling));
  });
}

/** The first of these units that anyone has configured, unless a copy of it would change nothing. */
export function findCopySource(
  units: UnitController[],
  channels: IndexedSettings[],
): UnitController | null {
  const source = units.find((unit) => wouldChange(unit, FACTORY_CHANNELS));
  return source && wouldChange(source, channels) ? source : null;
}
