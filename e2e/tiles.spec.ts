import { expect, test } from "./support/fixtures";
import { openSavedUnit, unitRow } from "./support/saved-units";

const SATURDAYS = { enabled: true, days: 0b010_0000, start: "08:00", end: "09:00" };

test("a tile says what its contact is, and then the pending switch", async ({ app }) => {
  const channels = { 1: { timeoutSec: 120 }, 2: { mode: "AC_OFF" } } as const;
  await openSavedUnit(app, { frozen: true, channels });
  const fillOf = (channel) =>
    app
      .tile(channel)
      .getByTestId("contact")
      .evaluate((header) => getComputedStyle(header).backgroundColor);
  app.control({ ac: "LOST" });
  await expect(app.tile(1)).toContainText(/OnPendingTurns off in \d+ s/);
  await expect(app.tile(2)).toContainText("OnPower lostModeAC OFF");
  const [onFill, offFill] = [await fillOf(1), await fillOf(3)];
  expect(onFill).not.toBe(offFill);

  app.standIn.site.lan.set({ router: false });
  await expect(app.tile(1)).toContainText("OnLast known");
  expect(await fillOf(1)).toBe(offFill);
});

test("a wait of a week says next Saturday, and the settings outlast the unit", async ({ app }) => {
  const channels = { 1: { timeoutSec: 45, schedule: SATURDAYS } };
  await openSavedUnit(app, { frozen: true, time: "2026-03-07T07:30:00", channels });
  await expect(app.tile(1)).toContainText("until Sat 08:00");
  app.control({ time: "2026-03-07T09:30:00" });
  await expect(app.tile(1)).toContainText("until next Saturday 08:00");

  app.control({ wifi: "down", bluetooth: "away" });
  await app.page.reload();
  await expect(app.link).toHaveText("Offline");
  await expect(app.state(1)).toHaveText("Unknown");
  await expect(app.tile(1)).toContainText("ModeAC ONTimeout45 sSat · 08:00–09:00");
});

test("a failure stays marked on its tile and its row until it is dismissed", async ({ app }) => {
  const failNext = { op: "setManual", err: "INVALID" } as const;
  await openSavedUnit(app, { channels: { 1: { mode: "MANUAL" } }, failNext });
  await app.tile(1).getByRole("switch").click();
  await app.typePin();
  await expect(app.tile(1)).toContainText("Not switched on");
  await expect(app.tile(2)).not.toContainText("Not switched on");
  await app.press("Back");
  await expect(unitRow(app, "Barn")).toContainText("Not switched on");
  await app.press("Dismiss");
  await expect(unitRow(app, "Barn")).not.toContainText("Not switched on");
});

test("a clock warning stands above the tiles, in view on a small phone", async ({ app, page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openSavedUnit(app, { synced: false });
  const warning = app.text("Time not synced; schedules may be wrong.");
  await expect(warning).toBeInViewport({ ratio: 1 });
  expect((await warning.boundingBox())!.y).toBeLessThan((await app.tile(1).boundingBox())!.y);
});
