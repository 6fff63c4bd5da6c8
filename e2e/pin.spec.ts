import type { App } from "./support/app";
import { expect, test } from "./support/fixtures";
import { saveUnits, unitRow } from "./support/saved-units";

async function openPump(app: App) {
  await app.page.clock.install();
  await app.addUnitAndRelaunch({ frozen: true, channels: { 1: { name: "Pump", mode: "MANUAL" } } });
}

test("setting the phone's clock back does not lengthen a lock", async ({ app, page }) => {
  await openPump(app);
  await app.tile(1).getByRole("switch").click();
  app.control({ failNext: { op: "auth", err: "LOCKED" } });
  await app.typePin();
  await expect(app.sheet).toContainText(/Try again in [45]:/);
  await page.clock.setSystemTime(await page.evaluate(() => Date.now() - 3_600_000));
  await page.clock.runFor(1000);
  await page.clock.fastForward(61_000);
  await expect(app.sheet).toContainText(/Try again in [34]:/);
  await page.clock.fastForward(241_000);
  await expect(app.button("1")).toBeEnabled();
});

test("the sheet drops its change after a minute in the background", async ({ app, page }) => {
  await openPump(app);
  const spendAway = async (ms: number) => {
    const show = (state: string) =>
      page.evaluate((value) => {
        Object.defineProperty(document, "visibilityState", { value, configurable: true });
        document.dispatchEvent(new Event("visibilitychange"));
      }, state);
    await show("hidden");
    await page.clock.fastForward(ms);
    await show("visible");
  };
  await app.tile(1).getByRole("switch").click();
  await spendAway(30_000);
  await app.press("2");
  await expect(app.sheet).toContainText("Turn Pump on · Barn");
  await spendAway(61_000);
  await expect(app.results).toContainText(/Not switched on · Pump · Barn.*background/);
  await expect(app.sheet).toHaveCount(0);
  expect(app.unit().received).not.toContain("setManual");

  await app.tile(1).getByRole("switch").click();
  await expect(app.sheet.getByLabel("0 digits entered")).toBeVisible();
});

test("a unit that refuses the shared PIN can be skipped, and no digit carries over", async ({
  app,
}) => {
  await saveUnits(app, ["Barn", "Gate"]);
  app.control({ pin: "1111" }, 1);
  app.control({ pin: "2222" }, 2);
  app.standIn.site.lan.set({ router: false });
  await app.open();
  for (const name of ["Barn", "Gate"]) await expect(unitRow(app, name)).toContainText("Nearby");
  await app.press("Check nearby units");
  await app.typePin("2222");
  await expect(app.sheet).toContainText(/Check this unit · Barn.*Wrong PIN/);
  await app.press("1");
  await app.press("Skip");
  await expect(app.sheet).toContainText("Gate");
  await expect(app.sheet.getByLabel("0 digits entered")).toBeVisible();
  await app.typePin("2222");
  await expect(unitRow(app, "Gate")).toContainText("AC present");
  expect(app.unit(1).triesLeft).toBe(4);
});
