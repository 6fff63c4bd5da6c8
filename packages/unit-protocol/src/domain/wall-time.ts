import * as z from "zod/mini";

/**
 * A reading of the unit's clock, which has no zone: milliseconds since 1970-01-01 00:00 on that
 * clock. Only UTC accessors may touch it, so that the phone's zone never shifts it.
 */
export type WallTime = number;

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const wallTimeTextSchema = z.iso
  .datetime({ local: true })
  .check(z.regex(/T\d\d:\d\d:\d\d(\.\d+)?$/));

export function parseWallTime(text: string): WallTime {
  return Date.parse(`${text}Z`);
}

export function wallTimeText(time: WallTime): string {
  return new Date(time).toISOString().slice(0, 19);
}

/** 0 is Monday, as in the schedule's bitmask. */
export function weekdayOf(time: WallTime): number {
  return (new Date(time).getUTCDay() + 6) % 7;
}

export function minutesOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

/** What a clock on the wall beside this machine shows at a given instant. */
export function localWallTime(epochMs: number): WallTime {
  return epochMs - new Date(epochMs).getTimezoneOffset() * MINUTE_MS;
}
