import { createInstance } from "i18next";
import { expect, test } from "vitest";

import { parseWallTime } from "@relay-control/unit-protocol";

import { timeFormat } from "@/lib/time-format";
import { untilText } from "@/lib/until-text";
import { en } from "@/locales/en";
import { es } from "@/locales/es";

const resources = { en: { translation: en }, es: { translation: es } };

test.each([
  ["en", "2026-03-14T07:59:00", "Sat 08:00"],
  ["en", "2026-03-08T00:00:00", "Sat 08:00"],
  ["en", "2026-03-07T23:59:00", "next Saturday 08:00"],
  ["es", "2026-03-07T09:30:00", "el próximo sábado 08:00"],
])("in %s at %s, the 14th at 08:00 is %s", async (lng, now, text) => {
  const t = await createInstance().init({ lng, resources });
  const until = parseWallTime("2026-03-14T08:00:00");
  expect(untilText(t, timeFormat("24h", lng), until, parseWallTime(now))).toBe(text);
});
