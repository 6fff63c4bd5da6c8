import { factorySettings } from "@relay-control/unit-protocol";

import type { App } from "./support/app";
import { pauseClock } from "./support/clock";
import { expect, test } from "./support/fixtures";
import { holdRequest } from "./support/hold-request";
import { countTaps } from "./support/taps";

const NIGHTS = { enabled: true, days: 31, start: "22:00", end: "06:00" };
const LAYOUT = {
  1: { name: "Well pump", timeoutSec: 240 },
  2: { name: "Exit lights", mode: "AC_OFF" },
  3: { name: "Yard lights", mode: "ALWAYS", schedule: NIGHTS },
  4: { name: "Heater", timeoutSource: "KNOB" },
  5: { name: "Fan", mode: "MANUAL", manualOn: true },
  6: { name: "Freezer", mode: "ALWAYS", timeoutSec: 30 },
} as const;
const NOON = { time: "2026-03-02T12:00:00", frozen: true };

const row = (app: App, channel: number) => app.page.getByTestId(`copy-${channel}`);
const names = (app: App) => app.unit(2).channels.map(({ name }) => name);

/** From the second unit's Dashboard. */
async function openPreview(app: App) {
  await app.press("Device settings");
  await app.press("Copy channels from…");
  await app.press(/^Barn/);
}

test("a dead unit's six channels reach its replacement in five taps and the PIN", async ({
  app,
  page,
}) => {
  await app.addUnit({ channels: LAYOUT, knobSec: { 4: 90 } });
  await app.addUnit({ ...NOON, knobSec: { 4: 15 } }, 2, "Spare");
  app.control({ wifi: "down", bluetooth: "away" });
  const taps = await countTaps(page);
  await app.open();

  await app.press(/Spare/);
  await app.press("Device settings");
  await app.press("Copy channels from…");
  await expect(app.button(/^Spare/)).toHaveCount(0);
  await app.press(/^Barn Settings as of .*20\d\d/);
  await expect(row(app, 1)).toContainText("AC ON · 240 s · No schedule");
  await expect(row(app, 2)).toContainText("turns Exit lights off now");
  await expect(row(app, 3)).toContainText("Mon–Fri · 22:00–06:00");
  await expect(row(app, 4)).toContainText("This unit's knob, 15 s");
  await expect(row(app, 5)).toContainText("turns Fan off now");
  await app.press(/^Copy/);
  await expect(app.sheet).toContainText("Barn");
  expect(await taps()).toBe(5);
  await app.typePin();

  await expect(app.tile(1)).toContainText("Well pump");
  const { channels, relays } = app.unit(2);
  expect(channels).toMatchObject(Object.values({ ...LAYOUT, 5: { name: "Fan", mode: "MANUAL" } }));
  expect(channels[3].knobSec).toBe(15);
  expect(channels[4].manualOn).toBe(false);
  expect(relays).toEqual([true, false, false, true, false, true]);
});

for (const firmware of ["standard", "minimal"] as const) {
  test(`a source in reach is read again for the preview, on ${firmware} firmware`, async ({
    app,
  }) => {
    await app.addUnit({ firmware, channels: { 1: LAYOUT[1] } });
    await app.addUnit({}, 2, "Spare");
    app.control({ channels: { 1: { timeoutSec: 90 } } });
    await openPreview(app);
    await expect(row(app, 1)).toContainText("90 s");
    await app.press(/^Copy/);
    await expect(app.tile(1)).toContainText("90 s");
  });
}

test("a partial copy gives each channel its result, and the retry sends only the rest", async ({
  app,
}) => {
  await app.addUnit({ channels: LAYOUT });
  await app.addUnit(NOON, 2, "Spare");
  await openPreview(app);
  await app.page.getByRole("switch", { name: "Include channel 6" }).click();
  await expect(row(app, 6)).toContainText("Left out");
  app.control({ failNext: { op: "setChannel", err: "INVALID" } }, 2);
  app.control({ failNext: { op: "setChannel", err: "INVALID" } }, 2);
  await app.press("Copy 5 channels");

  for (const channel of [1, 2]) await expect(row(app, channel)).toContainText("Not copied");
  for (const channel of [3, 4, 5]) await expect(row(app, channel)).toContainText("Copied");
  expect(names(app).slice(0, 3)).toEqual(["Channel 1", "Channel 2", "Yard lights"]);

  app.control({ channels: { 3: { name: "Porch" } } }, 2);
  await app.press("Copy the other 2");
  await expect(app.tile(1)).toContainText("Well pump");
  await expect(app.button("Dismiss")).toHaveCount(0);
  expect(names(app).slice(0, 3)).toEqual(["Well pump", "Exit lights", "Porch"]);
  expect(app.unit(2).channels[5]).toMatchObject(factorySettings(6));
});

test("a held channel is copied as it normally is", async ({ app }) => {
  await app.addUnit({ channels: LAYOUT });
  await app.stopNow(1);
  await app.addUnit(NOON, 2, "Spare");
  await openPreview(app);
  await expect(row(app, 1)).toContainText("AC ON · 240 s");
  await expect(row(app, 1)).toContainText("The original is held");
  await app.press(/^Copy/);

  await expect(app.tile(1)).toContainText("Well pump");
  expect(app.unit(2).channels[0]).toMatchObject({ mode: "AC_ON", timeoutSec: 240 });
  expect(app.unit(2).relays[0]).toBe(true);
  expect(app.unit(1).channels[0].mode).toBe("MANUAL");
});

test("a Manual channel arrives off, also over a toggle that was left on", async ({ app }) => {
  await app.addUnit({ channels: { 5: LAYOUT[5] } });
  await app.addUnit({ ...NOON, channels: { 5: { mode: "AC_OFF", manualOn: true } } }, 2, "Spare");
  const moves = app.unit(2).relayMoves;
  await openPreview(app);
  await expect(row(app, 5)).toContainText("leaves Fan off");
  await app.press(/^Copy/);

  await expect(app.tile(5)).toContainText("Fan");
  expect(app.unit(2).channels[4]).toMatchObject({ mode: "MANUAL", manualOn: false });
  expect(app.unit(2).relayMoves).toEqual(moves);
});

test("nothing is copied if the preview no longer holds after the PIN", async ({ app }) => {
  await app.addUnit({ channels: { 1: { name: "Siren", mode: "AC_OFF" } } });
  await app.addUnit({ channels: { 1: { mode: "MANUAL" } } }, 2, "Spare");
  await app.open();
  await app.press(/Spare/);
  await openPreview(app);
  await expect(row(app, 1)).toContainText("leaves Siren off");
  await app.press(/^Copy/);
  app.control({ ac: "LOST" }, 2);
  await app.typePin();

  await expect(row(app, 1)).toContainText("Not copied");
  await expect(row(app, 1)).toContainText("turns Siren on now");
  expect(app.unit(2).received).not.toContain("setChannel");
});

test("a copy that ends after the user has left shows its result, and moves nobody", async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.addUnit({ channels: { 1: LAYOUT[1] } });
  await app.addUnit({}, 2, "Spare");
  await openPreview(app);
  const write = await holdRequest(page, "setChannel");
  await pauseClock(page);
  for (const name of [/^Copy/, "Back", "Back"]) await app.pressWhilePaused(name);
  write.release();

  await expect(app.results).toHaveText("6 of 6 channels copied from Barn · Spare");
  await page.clock.runFor(1000);
  await expect(app.text(app.unit(2).mac)).toBeVisible();
});
