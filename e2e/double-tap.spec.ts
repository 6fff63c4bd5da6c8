import { expect, test } from "./support/fixtures";
import { doubleTap } from "./support/touch";

test.use({ hasTouch: true });
test.beforeEach(({ page }) => page.clock.install());

for (const reducedMotion of ["no-preference", "reduce"] as const) {
  test.describe(`with motion set to ${reducedMotion}`, () => {
    test.use({ contextOptions: { reducedMotion } });

    // The upper switch ends up under the scrim, and the lower one under a key.
    for (const channel of [1, 5]) {
      test(`a double tap on switch ${channel} opens the PIN sheet, and no more`, async ({
        app,
      }) => {
        await app.addUnitAndRelaunch({ channels: { [channel]: { mode: "MANUAL" } } });
        await doubleTap(app.tile(channel).getByRole("switch"));
        await expect(app.sheet.getByLabel("0 digits entered")).toBeVisible();
        await app.typePin();
        await expect(app.state(channel)).toHaveText("On");
      });
    }
  });
}

test("a double tap on the schedule's Done does not save the channel", async ({ app, page }) => {
  await app.addUnit();
  await app.edit(1);
  await app.press(/^Schedule/);
  await page.getByRole("switch", { name: "Use a schedule" }).click();
  await doubleTap(app.button("Done"));
  await app.press("Back");
  await expect(app.sheet).toContainText("Discard your changes?");
  expect(app.unit().received).not.toContain("setChannel");
});

test("a double tap on a running load's switch stops it, and does not restart it", async ({
  app,
}) => {
  await app.addUnit({ channels: { 1: { mode: "MANUAL", manualOn: true }, 2: { mode: "MANUAL" } } });
  const before = app.unit().relayMoves.length;
  await doubleTap(app.tile(1).getByRole("switch"));
  await expect(app.tile(1).getByRole("switch")).not.toBeChecked();
  // An On would have gone out ahead of this one.
  await app.tile(2).getByRole("switch").click();
  await expect(app.state(2)).toHaveText("On");
  expect(app.unit().relayMoves.slice(before)).toEqual([
    { ch: 1, closed: false },
    { ch: 2, closed: true },
  ]);
});

test("two quick taps count twice on a key, a stepper and a switch that was off", async ({
  app,
  page,
}) => {
  await app.addUnitAndRelaunch({ channels: { 1: { mode: "MANUAL" } } });
  await app.edit(1);
  await doubleTap(page.getByRole("switch", { name: "Load on" }));
  await expect(page.getByRole("switch", { name: "Load on" })).not.toBeChecked();
  await doubleTap(app.button("One second more"));
  await expect(app.field("Timeout in seconds")).toHaveValue("2");
  await app.press("Save");
  await doubleTap(app.button("7"));
  await expect(app.sheet.getByLabel("2 digits entered")).toBeVisible();
});
