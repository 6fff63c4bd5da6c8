import { beforeEach, describe, expect, test, vi } from "vitest";

import { parseWallTime } from "@relay-control/unit-protocol";

import { timeFormat } from "@/lib/time-format";

const format = timeFormat("24h", "en");

describe.each([
  ["UTC", 0],
  ["America/New_York", 300],
  ["Asia/Kathmandu", -345],
  ["Pacific/Kiritimati", -840],
])("on a phone in %s", (zone, minutesBehindUtc) => {
  beforeEach(() => {
    vi.stubEnv("TZ", zone);
    // Otherwise all of these could pass in one and the same zone.
    expect(new Date(2026, 0, 1).getTimezoneOffset()).toBe(minutesBehindUtc);
  });

  test("the unit's time is shown as the unit gave it", () => {
    // New York's clocks skip this hour.
    const time = parseWallTime("2026-03-08T02:30:59");
    expect(format.unitTime(time, true)).toBe("Sun 02:30");
    expect(timeFormat("12h", "en").unitTime(time, false)).toBe("2:30 AM");
    expect(timeFormat("24h", "es").unitTime(time, true)).toBe("dom 02:30");
  });

  test("a schedule's time is shown as it was set", () => {
    expect(format.timeOfDay("23:59")).toBe("23:59");
    expect(timeFormat("12h", "en").timeOfDay("00:05")).toBe("12:05 AM");
  });

  test("the phone's time has its date unless it is today", () => {
    const at = (day: number, hour: number): number => new Date(2026, 2, day, hour).getTime();
    expect(format.phoneTime(at(10, 0), at(10, 23))).toBe("00:00");
    expect(format.phoneTime(at(9, 23), at(10, 0))).toBe("Mar 9, 2026, 23:00");
  });
});
