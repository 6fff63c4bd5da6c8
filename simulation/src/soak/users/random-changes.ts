import {
  applyChanges,
  EVERY_DAY,
  factorySettings,
  isEmpty,
  unmetChanges,
  type ChannelChanges,
  type ChannelFields,
  type ChannelSettings,
} from "@relay-control/unit-protocol";

import type { SeededRandom } from "../../seeded-random";

/** Each unit's clock starts in this hour, so a window is open or shut for a whole run. */
export const STARTING_HOUR = "2026-03-02T12";

/** Few channels, so that two phones often meet on one. */
export const BUSY_CHANNELS = [1, 1, 2];

const WEEKDAYS = 0b001_1111;
const WEEKEND = 0b110_0000;

function randomFields(random: SeededRandom): ChannelFields {
  return {
    name: random.pick(["Pump", "Yard light", "Насос в подвале"]),
    mode: random.weighted({ MANUAL: 5, AC_ON: 1, AC_OFF: 2, ALWAYS: 1 }),
    manualOn: random.chance(50),
    timeoutSource: random.weighted({ VIRTUAL: 5, KNOB: 1 }),
    timeoutSec: random.pick([0, 0, 0, 2, 9]),
    scheduleEnabled: random.chance(30),
    days: random.pick([EVERY_DAY, WEEKDAYS, WEEKEND]),
    start: random.pick(["08:00", "22:00"]),
    end: random.pick(["18:00", "02:00"]),
  };
}

export function randomSettings(random: SeededRandom): ChannelSettings {
  return applyChanges(factorySettings(1), randomFields(random));
}

/** What a user changes in the editor: mostly one field, and only those that the editor shows. */
export function randomChanges(random: SeededRandom, shown: ChannelSettings): ChannelChanges {
  for (;;) {
    const differing = Object.entries(unmetChanges(shown, randomFields(random)));
    const count = Math.min(differing.length, random.pick([1, 1, 1, 2, 3, 9]));
    const take = () => differing.splice(random.between(0, differing.length - 1), 1)[0]!;
    const changes: ChannelChanges = Object.fromEntries(Array.from({ length: count }, take));
    if ((changes.mode ?? shown.mode) !== "MANUAL") delete changes.manualOn;
    if (!isEmpty(changes)) return changes;
  }
}
