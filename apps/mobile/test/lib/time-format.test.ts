import { beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";

import { parseWallTime } from "@relay-control/unit-protocol";

import { timeFormat } from "@/lib/time-format";
import { timePickerProps } from "@/lib/time-picker";

const format = timeFormat("24h", "en");

describe.each([
  ["UTC", 0],
  ["America/New_York", 300],
  ["Europe/Istanbul", -180],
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

  test("a picker shows the time that it is given, and gives back the time that it shows", () => {
    const onChange = vi.fn();
    const { value, timeZoneName: timeZone, onValueChange } = timePickerProps("06:00", onChange);
    expect(value.toLocaleTimeString("en-GB", { timeZone })).toBe("06:00:00");
    onValueChange({}, new Date(value.getTime() + 17.5 * 3_600_000));
    expect(onChange).toHaveBeenCalledWith("23:30");
  });

  test("the unit's times owe nothing to the local offset, which Hermes can get wrong", () => {
    const noon = parseWallTime("2026-03-02T12:00:00");
    for (const getter of ["getDay", "getHours", "getMinutes"] as const) {
      vi.spyOn(Date.prototype, getter).mockReturnValue(3);
    }
    onTestFinished(() => void vi.restoreAllMocks());
    expect(format.timeOfDay("06:00")).toBe("06:00");
    expect(timeFormat("12h", "en").unitTime(noon, true)).toBe("Mon 12:00 PM");
  });

  test("the phone's time has its date unless it is today", () => {
    const at = (day: number, hour: number): number => new Date(2026, 2, day, hour).getTime();
    expect(format.phoneTime(at(10, 0), at(10, 23))).toBe("00:00");
    expect(format.phoneTime(at(9, 23), at(10, 0))).toBe("Mar 9, 2026, 23:00");
  });
});
