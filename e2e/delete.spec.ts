import { PIN, type App } from "./support/app";
import { pauseClock } from "./support/clock";
import { expect, test } from "./support/fixtures";
import { holdRequest } from "./support/hold-request";

/** From the Dashboard, up to the button. */
async function openDelete(app: App, typedName = "Barn") {
  await app.press("Device settings");
  await app.press(/^Delete unit/);
  await expect(app.button("Delete unit")).toBeDisabled();
  await app.field(/to confirm/).fill(typedName);
}

async function deleteWhileBusy(app: App) {
  await app.addUnit();
  await openDelete(app);
  app.control({ failNext: { op: "factoryForget", err: "BUSY" } });
  app.control({ failNext: { op: "factoryForget", err: "BUSY" } });
  await app.press("Delete unit");
  await app.typePin();
  await expect(app.text("The unit is busy")).toBeVisible();
  expect(await app.stored()).toContain("unit/");
}

test("acceptance 12: delete needs the name and the PIN, and clears the cache", async ({ app }) => {
  await app.addUnit();
  expect(await app.stored()).toContain("channels/");
  await openDelete(app, " bARN ");
  await app.press("Delete unit");
  await app.typePin("0000");
  await expect(app.sheet).toContainText("4 attempts left");
  expect(await app.stored()).toContain("unit/");
  await app.typePin();
  await expect(app.text("has forgotten its PIN")).toBeVisible();
  await expect(app.text("No units yet")).toBeVisible();
  expect(await app.stored()).not.toMatch(/unit\/|channels\//);
  expect(app.unit().pin).toBeNull();
});

test("a unit that is handed over keeps its PIN, and its hold is warned of", async ({
  app,
  page,
}) => {
  await app.addUnit({ channels: { 2: { name: "Pump" } } });
  await app.stopNow(2);
  const { channels, relayMoves } = app.unit();
  await openDelete(app);
  await expect(app.text("Pump is held")).toBeVisible();
  await page.getByRole("switch", { name: "Keep its PIN for other phones" }).click();
  await expect(app.text("Nothing changes on the unit")).toBeVisible();
  await app.press("Delete unit");
  await app.typePin();
  await expect(app.text("The unit keeps its PIN for other phones")).toBeVisible();
  await expect(app.text("No units yet")).toBeVisible();
  expect(await app.stored()).not.toMatch(/unit\/|channels\/|holds\//);
  expect(app.unit()).toMatchObject({ pin: PIN, channels, relayMoves });
  expect(app.unit().received).not.toContain("factoryForget");
});

test("a name that differs is told, and its emoji need not be typed", async ({ app }) => {
  await app.addUnit({}, 1, "Café 🐄");
  await openDelete(app, "cafe");
  await expect(app.text("Accents count")).toBeVisible();
  await expect(app.button("Delete unit")).toBeDisabled();
  await app.field(/to confirm/).fill("café");
  await expect(app.button("Delete unit")).toBeEnabled();
});

test("a unit that neither link reaches is removed with a warning", async ({ app }) => {
  await app.addUnit();
  app.control({ wifi: "down", bluetooth: "away" });
  await openDelete(app);
  await expect(app.text("it will keep its PIN")).toBeVisible();
  await app.press("Delete unit");
  await expect(app.text("but the unit keeps its PIN")).toBeVisible({ timeout: 40_000 });
  await expect(app.text("No units yet")).toBeVisible();
  expect(app.unit().pin).toBe(PIN);
});

test("a busy unit's delete can be tried again", async ({ app }) => {
  await deleteWhileBusy(app);
  await app.press("Try again");
  await app.typePin();
  await expect(app.text("No units yet")).toBeVisible();
  await expect(app.text("The unit is busy")).toBeHidden();
  expect(app.unit().pin).toBeNull();
});

test("a busy unit can be removed anyway", async ({ app }) => {
  await deleteWhileBusy(app);
  await app.press("Remove it anyway");
  await expect(app.text("No units yet")).toBeVisible();
  await expect(app.page.getByTestId("result")).toContainText("but the unit keeps its PIN");
  expect(app.unit().pin).toBe(PIN);
});

test("Back during a delete asks first, and its end leaves another unit's editor alone", async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.addUnit({}, 2, "Yard");
  await app.addUnit();
  await openDelete(app);
  const forget = await holdRequest(page, "factoryForget");
  await app.press("Delete unit");
  for (const digit of PIN) await app.press(digit);
  // The taps that follow take less of the app's time than a request may.
  await pauseClock(page);
  const sent = page.waitForRequest((request) => request.postDataJSON()?.op === "factoryForget");
  await app.pressWhilePaused("Confirm");
  await sent;
  await page.clock.runFor(360);
  await app.pressWhilePaused("Back");
  await expect(app.sheet).toContainText("Still deleting");
  for (const name of ["Leave anyway", "Back", "Back", /Yard/]) await app.pressWhilePaused(name);
  await app.edit(1);
  await app.field("Channel name").fill("Gate");
  forget.release();

  await expect(page.getByTestId("result")).toContainText("Deleted · Barn");
  await page.clock.runFor(1000);
  await expect(app.sheet).toHaveCount(0);
  await expect(app.field("Channel name")).toHaveValue("Gate");
  expect(app.unit().pin).toBeNull();
});
