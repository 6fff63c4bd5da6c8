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

function twoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** The unit's times never become a local `Date`, whose offset Hermes can get wrong. */
export function timeFormat(clock: ClockStyle, language: string): TimeFormat {
  const locale = language === "es" ? es : enUS;
  const clockTime = (minutesOfTheDay: number): string => {
    const hours = Math.floor(minutesOfTheDay / 60);
    const minutes = twoDigits(minutesOfTheDay % 60);
    if (clock === "24h") return `${twoDigits(hours)}:${minutes}`;
    const period = locale.localize.dayPeriod(hours < 12 ? "am" : "pm", { width: "abbreviated" });
    return `${hours % 12 || 12}:${minutes} ${period}`;
  };
  const weekday: TimeFormat["weekday"] = (day, length) =>
    locale.localize.day(((day + 1) % 7) as Parameters<typeof locale.localize.day>[0], {
      width: length === "short" ? "abbreviated" : "wide",
    });
  return {
    is24Hour: clock === "24h",
    timeOfDay: (text) => clockTime(minutesOfDay(text)),
    weekday,
    unitTime(time, withDay) {
      const text = clockTime(Math.floor((time - Math.floor(time / DAY_MS) * DAY_MS) / MINUTE_MS));
      return withDay ? `${weekday(weekdayOf(time), "short")} ${text}` : text;
    },
    phoneTime(time, now) {
      const date = new Date(time);
      const text = clockTime(date.getHours() * 60 + date.getMinutes());
      return isSameDay(time, now) ? text : `${format(time, "PP", { locale })}, ${text}`;
    },
  };
}

export function minutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
}
