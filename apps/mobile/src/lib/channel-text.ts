import type { TFunction } from "i18next";

import type { ChannelView } from "@relay-control/unit-client";
import {
  EVERY_DAY,
  includesDay,
  type SavePreview,
  type Schedule,
} from "@relay-control/unit-protocol";

import type { TimeFormat } from "./time-format";
import { WEEKDAYS } from "./week";

const WORKING_DAYS = 0b001_1111;

function onOrOff(on: boolean): "on" | "off" {
  return on ? "on" : "off";
}

/** A tile's one line. Null when there is nothing that is sure to be true. */
export function stateReasonText(
  t: TFunction,
  format: TimeFormat,
  { reason: outlook, config }: ChannelView,
  secondsLeft: number,
): string | null {
  switch (outlook?.kind) {
    case undefined:
      return null;
    case "steady":
      return t(`outlook.steady.${onOrOff(outlook.on)}`, {
        cause: t(`outlook.cause.${outlook.cause}`),
      });
    case "switching": {
      // At zero only the unit can say that it has switched.
      if (secondsLeft === 0) return t("outlook.due");
      const cause = config?.mode === "MANUAL" ? "timeout" : outlook.cause;
      return t(`outlook.switching.${onOrOff(outlook.on)}`, {
        seconds: secondsLeft,
        cause: t(`outlook.cause.${cause}`),
      });
    }
    case "onUntil":
      // A window is shorter than a day, so its end needs no weekday.
      return t("outlook.onUntil", { time: format.unitTime(outlook.until, false) });
    case "outsideSchedule":
      return outlook.until === null
        ? t("outlook.outsideSchedule")
        : t("outlook.outsideScheduleUntil", { time: format.unitTime(outlook.until, true) });
  }
}

export function savePreviewText(
  t: TFunction,
  format: TimeFormat,
  preview: SavePreview | null,
  name: string,
): string {
  switch (preview?.kind) {
    case undefined:
      return t("preview.unknown", { name });
    case "stays":
      return t(`preview.stays.${onOrOff(preview.on)}`, { name });
    case "switches": {
      const when = preview.inSec === 0 ? "now" : preview.atMost ? "within" : "in";
      return t(`preview.${when}.${onOrOff(preview.on)}`, { name, seconds: preview.inSec });
    }
    case "outsideSchedule":
      return preview.until === null
        ? t("preview.outsideSchedule", { name })
        : t("preview.outsideScheduleUntil", { name, time: format.unitTime(preview.until, true) });
  }
}

export function scheduleSummary(t: TFunction, format: TimeFormat, schedule: Schedule): string {
  if (!schedule.enabled) return t("schedule.none");
  const day = (weekday: number): string => format.weekday(weekday, "short");
  const listed = WEEKDAYS.filter((weekday) => includesDay(schedule.days, weekday)).map(day);
  const named = { [EVERY_DAY]: t("schedule.everyDay"), [WORKING_DAYS]: `${day(0)}–${day(4)}` };
  const days = (named as Record<number, string>)[schedule.days] ?? listed.join(" ");
  return `${days} · ${format.timeOfDay(schedule.start)}–${format.timeOfDay(schedule.end)}`;
}
