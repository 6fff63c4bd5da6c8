import type { TFunction } from "i18next";

import {
  EVERY_DAY,
  includesDay,
  type SavePreview,
  type Schedule,
  type WallTime,
} from "@relay-control/unit-protocol";

import type { TimeFormat } from "./time-format";
import { untilText } from "./until-text";
import { WEEKDAYS } from "./week";

const WORKING_DAYS = 0b001_1111;

function onOrOff(on: boolean): "on" | "off" {
  return on ? "on" : "off";
}

export function savePreviewText(
  t: TFunction,
  format: TimeFormat,
  preview: SavePreview | null,
  name: string,
  unitTime: WallTime | null,
  action: "save" | "release" | "copy" = "save",
): string {
  const subject = t(`preview.subject.${action}`);
  switch (preview?.kind) {
    case undefined:
      return t("preview.unknown", { name });
    case "stays":
      return t(`preview.stays.${onOrOff(preview.on)}`, { subject, name });
    case "switches": {
      const when = preview.inSec === 0 ? "now" : preview.atMost ? "within" : "in";
      return t(`preview.${when}.${onOrOff(preview.on)}`, { subject, name, seconds: preview.inSec });
    }
    case "outsideSchedule":
      return preview.until === null
        ? t("preview.outsideSchedule", { name })
        : t("preview.outsideScheduleUntil", {
            name,
            time: untilText(t, format, preview.until, unitTime),
          });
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
