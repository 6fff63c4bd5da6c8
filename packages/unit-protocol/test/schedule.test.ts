import { afterEach, describe, expect, test, vi } from "vitest";

import { gateAt, localWallTime, parseWallTime, validateSchedule, wallTimeText } from "../src";
import { during, NO_SCHEDULE } from "./support/samples";

const WEEKDAY_EVENINGS = during("18:00", "23:30", 31);
const MONDAY_NIGHT = during("22:00", "02:00", 1);
const SUNDAY_NIGHT = during("22:00", "02:30", 64);
const SUNDAY_EARLY = during("02:15", "02:45", 64);

// 2 March 2026 is a Monday. New York skips 02:00 to 03:00 on the 8th, and Madrid on the 29th.
const GATES = [
  [WEEKDAY_EVENINGS, "03-02T17:59:59", false, "03-02T18:00:00"],
  [WEEKDAY_EVENINGS, "03-02T18:00:00", true, "03-02T23:30:00"],
  [WEEKDAY_EVENINGS, "03-02T23:29:59", true, "03-02T23:30:00"],
  [WEEKDAY_EVENINGS, "03-02T23:30:00", false, "03-03T18:00:00"],
  [WEEKDAY_EVENINGS, "03-07T19:00:00", false, "03-09T18:00:00"],
  [MONDAY_NIGHT, "03-02T01:00:00", false, "03-02T22:00:00"],
  [MONDAY_NIGHT, "03-02T22:00:00", true, "03-03T02:00:00"],
  [MONDAY_NIGHT, "03-03T01:00:00", true, "03-03T02:00:00"],
  [MONDAY_NIGHT, "03-03T02:00:00", false, "03-09T22:00:00"],
  [MONDAY_NIGHT, "03-03T23:00:00", false, "03-09T22:00:00"],
  [SUNDAY_NIGHT, "03-02T01:00:00", true, "03-02T02:30:00"],
  [SUNDAY_EARLY, "03-08T02:30:00", true, "03-08T02:45:00"],
  [SUNDAY_EARLY, "03-29T02:45:00", false, "04-05T02:15:00"],
  [during("22:00", "00:00", 1), "03-03T00:00:00", false, "03-09T22:00:00"],
];

afterEach(() => vi.unstubAllEnvs());

describe.each([
  ["UTC", "2026-03-02T12:00:00"],
  ["America/New_York", "2026-03-02T07:00:00"],
  ["Europe/Madrid", "2026-03-02T13:00:00"],
  ["Asia/Kathmandu", "2026-03-02T17:45:00"],
  ["Pacific/Kiritimati", "2026-03-03T02:00:00"],
])("on a phone in %s", (zone, localNoonUtc) => {
  test("the gate opens and shuts by the unit's clock alone", () => {
    vi.stubEnv("TZ", zone);
    // Shows that the zone took hold.
    expect(wallTimeText(localWallTime(Date.UTC(2026, 2, 2, 12)))).toBe(localNoonUtc);
    for (const [schedule, time, open, changesAt] of GATES) {
      const gate = gateAt(schedule, parseWallTime(`2026-${time}`));
      expect([gate.open, wallTimeText(gate.changesAt)], time).toEqual([open, `2026-${changesAt}`]);
    }
  });
});

test("a disabled schedule never shuts the gate", () => {
  expect(gateAt({ ...NO_SCHEDULE, days: 0 }, 0)).toEqual({ open: true, changesAt: Infinity });
});

test("an unsynced clock at the start of 1970 still drives the gate", () => {
  const wednesdayNight = during("22:00", "02:00", 4);
  expect(gateAt(wednesdayNight, parseWallTime("1970-01-01T00:00:05")).open).toBe(true);
});

test.each([
  [during("08:00", "09:00", 0), "noDays"],
  [during("08:00", "08:00"), "startIsEnd"],
  [{ enabled: false, days: 0, start: "08:00", end: "08:00" }, null],
  [MONDAY_NIGHT, null],
])("the error in %j is %s", (schedule, error) => {
  expect(validateSchedule(schedule)).toBe(error);
});
