import { expect, test } from "vitest";

import { openSpans, WEEKDAYS, type DaySpan } from "@/lib/week";

const MONDAY = 0b000_0001;
const SUNDAY = 0b100_0000;
const EVENING = { from: 0.75, to: 1 };
const MORNING = { from: 0, to: 0.25 };

function weekOf(days: number, start: string, end: string): DaySpan[][] {
  return WEEKDAYS.map((weekday) => openSpans({ enabled: true, days, start, end }, weekday));
}

test("a daytime window stays on its own day", () => {
  const daytime = { from: 0.25, to: 0.75 };
  expect(weekOf(MONDAY, "06:00", "18:00")).toEqual([[daytime], [], [], [], [], [], []]);
});

test("an overnight window spills into the next day, Sunday's into Monday", () => {
  const week = weekOf(SUNDAY | MONDAY, "18:00", "06:00");
  expect(week).toEqual([[MORNING, EVENING], [MORNING], [], [], [], [], [EVENING]]);
});

test("a window that ends at midnight spills nothing", () => {
  expect(weekOf(MONDAY, "18:00", "00:00")).toEqual([[EVENING], [], [], [], [], [], []]);
});
