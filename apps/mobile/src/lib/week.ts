import {
  DAY_MS,
  parseWallTime,
  scheduleWindows,
  type Schedule,
} from "@relay-control/unit-protocol";

export const WEEKDAYS: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

const A_MONDAY = parseWallTime("2001-01-01T00:00:00");

/** Fractions of one day. */
export type DaySpan = { from: number; to: number };

/** When the gate is open on a weekday, with what spills over from the night before. */
export function openSpans(schedule: Schedule, weekday: number): DaySpan[] {
  const midnight = A_MONDAY + weekday * DAY_MS;
  return scheduleWindows(schedule, midnight - DAY_MS, 2)
    .map(({ opens, shuts }) => ({
      from: Math.max(0, (opens - midnight) / DAY_MS),
      to: Math.min(1, (shuts - midnight) / DAY_MS),
    }))
    .filter(({ from, to }) => from < to);
}
