import type { TFunction } from "i18next";

import { DAY_MS, weekdayOf, type WallTime } from "@relay-control/unit-protocol";

import type { TimeFormat } from "./time-format";

/** A time within the unit's coming week. Today's weekday alone would be read as today. */
export function untilText(
  t: TFunction,
  format: TimeFormat,
  until: WallTime,
  now: WallTime | null,
): string {
  const isNextWeek = now !== null && weekdayOf(until) === weekdayOf(now) && until - now > DAY_MS;
  if (!isNextWeek) return format.unitTime(until, true);
  return t("reason.nextWeek", {
    weekday: format.weekday(weekdayOf(until), "long"),
    time: format.unitTime(until, false),
  });
}
