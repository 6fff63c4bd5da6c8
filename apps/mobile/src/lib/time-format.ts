import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";

import {
  DAY_MS,
  MINUTE_MS,
  minutesOfDay,
  weekdayOf,
  type WallTime,
} from "@relay-control/unit-protocol";

export type ClockStyle = "24h" | "12h";

export type TimeFormat = {
  is24Hour: boolean;
  /** For a schedule's "HH:MM". */
  timeOfDay(text: string): string;
  /** `weekday` 0 is Monday. */
  weekday(weekday: number, length: "short" | "long"): string;
  unitTime(time: WallTime, withDay: boolean): string;
  /** With the date unless it is today. */
  phoneTime(time: number, now: number): string;
};

/** A date in a week that began on a Monday and had no clock change, so any time of day exists. */
export function neutralDate(weekday: number, minutes: number): Date {
  return new Date(2001, 0, 1 + weekday, 0, minutes);
}

export function timeOfDayText(date: Date): string {
  return format(date, "HH:mm");
}

export function timeFormat(clock: ClockStyle, language: string): TimeFormat {
  const text = (date: Date | number, pattern: string): string =>
    format(date, pattern, { locale: language === "es" ? es : enUS });
  const hours = clock === "24h" ? "HH:mm" : "h:mm a";
  return {
    is24Hour: clock === "24h",
    timeOfDay: (timeOfDay) => text(neutralDate(0, minutesOfDay(timeOfDay)), hours),
    weekday: (weekday, length) =>
      text(neutralDate(weekday, 0), length === "short" ? "EEE" : "EEEE"),
    unitTime(time, withDay) {
      const minutes = Math.floor((time - Math.floor(time / DAY_MS) * DAY_MS) / MINUTE_MS);
      return text(neutralDate(weekdayOf(time), minutes), withDay ? `EEE ${hours}` : hours);
    },
    phoneTime: (time, now) => text(time, isSameDay(time, now) ? hours : `PP, ${hours}`),
  };
}

export function minutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
