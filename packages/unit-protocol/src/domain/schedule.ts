import { dequal } from "dequal/lite";
import * as z from "zod/mini";

import { intBetween } from "./fields";
import { DAY_MS, MINUTE_MS, minutesOfDay, weekdayOf, type WallTime } from "./wall-time";

export const EVERY_DAY = 0b111_1111;

export const daysSchema = intBetween(0, EVERY_DAY);
export const timeOfDaySchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, "HH:MM"));

const scheduleFieldsSchema = z.object({
  enabled: z.boolean(),
  days: daysSchema,
  start: timeOfDaySchema,
  end: timeOfDaySchema,
});
export type Schedule = z.infer<typeof scheduleFieldsSchema>;

export const NO_SCHEDULE: Schedule = {
  enabled: false,
  days: EVERY_DAY,
  start: "08:00",
  end: "18:00",
};

export type ScheduleError = "noDays" | "startIsEnd";

export function validateSchedule(schedule: Schedule): ScheduleError | null {
  if (!schedule.enabled) return null;
  if (schedule.days === 0) return "noDays";
  return schedule.start === schedule.end ? "startIsEnd" : null;
}

/** Whether it is disabled, with days and hours that firmware may put in place of the user's. */
export function isBlankSchedule(schedule: Schedule): boolean {
  const isUnusable = validateSchedule({ ...schedule, enabled: true }) !== null;
  return !schedule.enabled && (isUnusable || dequal(schedule, NO_SCHEDULE));
}

export const scheduleSchema = scheduleFieldsSchema.check(
  z.refine(
    (schedule) => validateSchedule(schedule) === null,
    "a day, and an end other than the start",
  ),
);

/** `weekday` 0 is Monday. */
export function includesDay(days: number, weekday: number): boolean {
  return (days & (1 << weekday)) !== 0;
}

export type ScheduleWindow = { opens: WallTime; shuts: WallTime };

/** The windows that open on `dayCount` days, the first being the day that holds `from`. */
export function scheduleWindows(
  schedule: Schedule,
  from: WallTime,
  dayCount: number,
): ScheduleWindow[] {
  const start = minutesOfDay(schedule.start) * MINUTE_MS;
  const end = minutesOfDay(schedule.end) * MINUTE_MS;
  const firstDay = Math.floor(from / DAY_MS);
  return Array.from({ length: dayCount }, (_, offset) => (firstDay + offset) * DAY_MS)
    .filter((midnight) => includesDay(schedule.days, weekdayOf(midnight)))
    .map((midnight) => ({
      opens: midnight + start,
      shuts: midnight + end + (end < start ? DAY_MS : 0),
    }));
}

/** `changesAt` is Infinity for a gate that stays as it is. */
export type Gate = { open: boolean; changesAt: WallTime };

export function gateAt(schedule: Schedule, time: WallTime): Gate {
  if (!schedule.enabled) return { open: true, changesAt: Infinity };
  // From yesterday, whose window may cross midnight, to this weekday next week.
  const next = scheduleWindows(schedule, time - DAY_MS, 9).find(({ shuts }) => shuts > time);
  if (!next) return { open: false, changesAt: Infinity };
  return next.opens <= time
    ? { open: true, changesAt: next.shuts }
    : { open: false, changesAt: next.opens };
}
