import type { App } from "./support/app";
import { expect, test } from "./support/fixtures";
import { openSavedUnit, unitRow } from "./support/saved-units";
import { countTaps } from "./support/taps";

const MORNINGS = { enabled: true, days: 0b001_1111, start: "06:00", end: "08:00" };
const PUMP = { name: "Pump", timeoutSec: 120 };
const PIN_TAPS = 5;

/** The tile's button, then the sheet's, which has the same words. */
async function choose(app: App, channel: number, action: string, sheetSays: string[]) {
  await app.button(action, app.tile(channel)).click();
  for (const text of sheetSays) await expect(app.sheet).toContainText(text);
  await app.button(action, app.sheet).click();
}

test("a stopped pump and one run outside its schedule go back exactly, after a relaunch", async ({
  app,
  page,
}) => {
  const taps = await countTaps(page);
  const irrigation = { name: "Irrigation", timeoutSource: "KNOB", knobSec: 30 } as const;
  app.control({ frozen: true, time: "2026-03-02T12:00:00" });
  await openSavedUnit(app, { channels: { 1: PUMP, 2: { ...irrigation, schedule: MORNINGS } } });
  const before = app.unit();
  const moves = () => app.unit().relayMoves.slice(before.relayMoves.length);
  await taps();

  await choose(app, 1, "Stop now", ["120 s timeout is skipped", "“Back to normal” on this phone"]);
  await app.typePin();
  await expect(app.tile(1)).toContainText("Held off");
  await expect(app.state(1)).toHaveText("Off");
  expect(await taps()).toBe(2 + PIN_TAPS);
  await choose(app, 2, "Run now", ["30 s timeout is skipped", "schedule is skipped"]);
  await expect(app.tile(2)).toContainText("Held on");
  await expect(app.state(2)).toHaveText("On");
  expect(await taps()).toBe(2);
  const held = [
    { ch: 1, closed: false },
    { ch: 2, closed: true },
  ];
  expect(moves()).toEqual(held);
  expect(app.unit().channels.slice(0, 2)).toMatchObject([
    { ...PUMP, mode: "MANUAL" },
    { ...irrigation, mode: "MANUAL", schedule: { ...MORNINGS, enabled: false } },
  ]);

  await app.open();
  await expect(unitRow(app, "Barn")).toContainText("Held off: Pump");
  await expect(unitRow(app, "Barn")).toContainText("Held on: Irrigation");
  await unitRow(app, "Barn").click();
  await taps();
  await choose(app, 1, "Back to normal", ["Pump on in 120 s"]);
  await app.typePin();
  await expect(app.tile(1).getByTestId("countdown")).toBeVisible();
  await choose(app, 2, "Back to normal", ["Irrigation off now"]);
  await expect(app.state(2)).toHaveText("Off");
  expect(await taps()).toBe(2 + PIN_TAPS + 2);
  await expect.poll(() => app.unit().channels).toEqual(before.channels);
  await expect(app.state(1)).toHaveText("Off");

  app.control({ advanceSec: 120 });
  await expect(app.state(1)).toHaveText("On");
  await expect(page.getByText(/Held o/)).toHaveCount(0);
  expect(moves()).toEqual([...held, { ch: 2, closed: false }, { ch: 1, closed: true }]);
});

test("a hold ends when another phone changes the mode, and nothing is restored over it", async ({
  app,
}) => {
  await openSavedUnit(app, { ac: "LOST", channels: { 1: { name: "Exit", mode: "AC_OFF" } } });
  await choose(app, 1, "Stop now", ["won't come on in a power cut"]);
  await app.typePin();
  await app.button("Back to normal", app.tile(1)).click();
  await expect(app.sheet).toContainText("AC OFF mode");

  app.control({ channels: { 1: { mode: "ALWAYS" } } });
  await expect(app.sheet).toHaveCount(0);
  await expect(app.page.getByTestId("result")).toContainText(/hold/i);
  await expect(app.tile(1)).not.toContainText("Held off");
  await expect(app.button("Back to normal")).toHaveCount(0);
  expect(app.unit().channels[0].mode).toBe("ALWAYS");
});

test("a Manual load that only skips its timeout is not held", async ({ app }) => {
  app.control({ frozen: true, channels: { 1: { mode: "MANUAL" } } });
  await openSavedUnit(app, { channels: { 1: { ...PUMP, mode: "MANUAL" } } });
  await expect(app.tile(1).getByRole("button")).toHaveCount(1);
  await app.tile(1).getByRole("switch").click();
  await expect(app.sheet).toBeVisible();
  await expect(app.tile(1)).not.toContainText("Sending…");
  await app.typePin();
  await expect(app.tile(1)).toContainText("Turns on in");
  await expect(app.state(1)).toHaveText("Off");

  await choose(app, 1, "Run now", ["its settings stay as they are"]);
  await expect(app.state(1)).toHaveText("On");
  await expect(app.tile(1)).toContainText("Set by hand");
  await expect(app.tile(1).getByRole("button")).toHaveCount(1);
  expect(app.unit().channels[0]).toMatchObject({ ...PUMP, manualOn: true });
});

test("a pump that is counting down to On can be kept from starting", async ({ app }) => {
  app.control({ frozen: true, ac: "LOST" });
  await openSavedUnit(app, { channels: { 1: PUMP } });
  const before = app.unit().relayMoves.length;
  await expect(app.button("Run now", app.tile(1))).toBeVisible();
  await expect(app.button("Stop now", app.tile(1))).toHaveCount(0);
  app.control({ ac: "PRESENT" });
  await expect(app.tile(1)).toContainText("Turns on in");

  await app.button("Stop now", app.tile(1)).click();
  await expect(app.sheet).toContainText("It stays off");
  await expect(app.sheet).not.toContainText("skipped");
  await app.button("Stop now", app.sheet).click();
  await app.typePin();
  await expect(app.tile(1)).toContainText("Held offIn Manual for now");
  app.control({ advanceSec: 121 });
  expect(app.unit().relayMoves.slice(before)).not.toContainEqual({ ch: 1, closed: true });
});

test("a held channel's schedule reads as skipped, and its return covers no tile", async ({
  app,
}) => {
  app.control({ time: "2026-03-02T12:00:00" });
  await openSavedUnit(app, {
    channels: { 1: { mode: "MANUAL", manualOn: true, schedule: MORNINGS } },
  });
  await choose(app, 1, "Run now", []);
  await app.typePin();
  await expect(app.tile(1)).toContainText("Held onSchedule skipped");
  await app.edit(1);
  await expect(app.button(/^Schedule/)).toContainText("Skipped while held: Mon–Fri · 06:00–08:00");
  await app.press("Back");

  await choose(app, 1, "Back to normal", []);
  await expect(app.tile(1)).toContainText("Outside schedule");
  expect(await app.results.count()).toBe(0);
});

test("a hold that was cut short says that the unit lacks its timeout", async ({ app, page }) => {
  await openSavedUnit(app, { channels: { 1: PUMP } });
  // The write that brings the timeout back never leaves the phone.
  await page.route("**/rpc", (route) => {
    const isLastWrite = route.request().postDataJSON()?.timeoutSec === PUMP.timeoutSec;
    if (!isLastWrite) return route.fallback();
  });
  app.control({ bluetooth: "away" });
  await choose(app, 1, "Stop now", []);
  await app.typePin();
  await expect.poll(() => app.unit().channels[0].timeoutSec).toBe(0);
  await page.reload();
  await expect(app.tile(1)).toContainText("Held offNo timeout for now");
});

test("an open Stop now never becomes Run now, though the load goes off under it", async ({
  app,
}) => {
  await openSavedUnit(app);
  await app.button("Stop now", app.tile(1)).click();
  app.control({ ac: "LOST" });
  await expect(app.state(1)).toHaveText("Off");
  await app.button("Stop now", app.sheet).click();
  await app.typePin();
  await expect(app.tile(1)).toContainText("Held off");
});
