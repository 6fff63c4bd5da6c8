import { readdirSync } from "node:fs";
import { sep } from "node:path";

import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { en } from "@/locales/en";

import { APP_DIR, openApp } from "./support/open-app";
import { SCHEDULED_CHANNEL, UNIT } from "./support/saved-unit";

/** For each route, a text from the body of its screen. */
const TEXT_ON: Record<string, string> = {
  "(tabs)/index": UNIT.name,
  "(tabs)/settings": en.appSettings.languages.es,
  "+not-found": en.errorScreen.notFound.title,
  about: en.about.local,
  setup: en.scan.off.title,
  "unit/[id]/index": SCHEDULED_CHANNEL.name,
  "unit/[id]/channel/[channel]/index": en.timeout.VIRTUAL.name,
  "unit/[id]/channel/[channel]/copy": "Channel 2",
  "unit/[id]/channel/[channel]/schedule": en.schedule.overnight,
  "unit/[id]/settings/index": UNIT.mac,
  "unit/[id]/settings/copy/index": en.copy.noSources,
  "unit/[id]/settings/copy/[source]": en.copy.notLive,
  "unit/[id]/settings/delete": en.delete.explanation,
  "unit/[id]/settings/rename": en.unitSettings.renameHint,
  "unit/[id]/settings/wifi": en.bluetooth.off,
};

const routes = readdirSync(APP_DIR, { recursive: true, encoding: "utf8" })
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => file.replaceAll(sep, "/").replace(/\.tsx?$/, ""))
  .filter((route) => !route.endsWith("_layout"));

function addressOf(route: string): string {
  return `/${route}`
    .replace(/\(\w+\)\/|index$/g, "")
    .replace("+not-found", "no/such/screen")
    .replace(/\[id]|\[source]/g, UNIT.id)
    .replace("[channel]", String(SCHEDULED_CHANNEL.i));
}

test("every route file has a text to look for", () => {
  expect(new Set(routes)).toEqual(new Set(Object.keys(TEXT_ON)));
});

test.each(Object.entries(TEXT_ON))("%s shows its content", async (route, text) => {
  await openApp(addressOf(route));

  expect(screen.queryByText(en.errorScreen.crash.title)).toBeNull();
  expect(screen.queryByText(text)).not.toBeNull();
});

test("the schedule draws this platform's time fields", async () => {
  await openApp(addressOf("unit/[id]/channel/[channel]/schedule"));

  // iOS's own picker speaks its time. Android's is a dialog behind a button.
  const labels = Platform.OS === "ios" ? ["Start", "End"] : ["Start, 22:00", "End, 06:00"];
  for (const label of labels) expect(screen.queryByLabelText(label)).not.toBeNull();
});
