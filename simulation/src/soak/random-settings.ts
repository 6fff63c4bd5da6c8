import { EVERY_DAY, type ChannelSettings } from "@relay-control/unit-protocol";

import type { Dice } from "../dice";

/** Each unit's clock starts in this hour, so a window is open or shut for a whole run. */
export const STARTING_HOUR = "2026-03-02T12";

/** Few channels, so that two phones often meet on one. */
export const BUSY_CHANNELS = [1, 1, 2];

export function randomSettings(dice: Dice): ChannelSettings {
  return {
    name: dice.pick(["Pump", "Yard light", "Насос в подвале"]),
    mode: dice.weighted({ MANUAL: 5, AC_ON: 1, AC_OFF: 2, ALWAYS: 1 }),
    manualOn: dice.chance(50),
    timeoutSource: dice.weighted({ VIRTUAL: 5, KNOB: 1 }),
    timeoutSec: dice.pick([0, 0, 0, 2, 9]),
    schedule: {
      enabled: dice.chance(40),
      days: EVERY_DAY,
      ...dice.pick([
        { start: "08:00", end: "18:00" },
        { start: "22:00", end: "02:00" },
      ]),
    },
  };
}
