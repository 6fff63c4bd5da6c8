import { pauseClock, tickUntil } from "./support/clock";
import { expect, test } from "./support/fixtures";
import { openSavedUnit, saveUnits, unitRow } from "./support/saved-units";
import { countTaps } from "./support/taps";

const NAMES = ["Barn", "Gate", "Well", "Shop", "Dairy", "Silo"];

test.describe("six units", () => {
  test.use({ units: 6 });

  test("with the router dead, seven taps at most tell which have lost power", async ({
    app,
    page,
  }) => {
    const taps = await countTaps(page);
    const lost = [1, 3, 4, 6];
    await saveUnits(app, NAMES);
    for (const number of lost) app.control({ ac: "LOST" }, number);
    app.standIn.site.lan.set({ router: false });
    await app.open();
    await expect(page.getByText("Nearby", { exact: true })).toHaveCount(6);
    await expect(app.sheet).toHaveCount(0);

    await app.press("Check nearby units");
    for (const name of NAMES) await expect(app.sheet).toContainText(name);
    await app.typePin();
    await expect(page.getByTestId("unit-row")).toContainText(
      NAMES.map((_, position) => (lost.includes(position + 1) ? "AC lost" : "AC present")),
    );
    expect(await taps()).toBe(6);
    expect(app.standIn.radio.report().mostConnections).toBeLessThanOrEqual(4);
  });

  test("rows that wait for a connection are dated after two polls' time", async ({ app, page }) => {
    await page.clock.install();
    await saveUnits(app, NAMES);
    app.standIn.site.lan.set({ router: false });
    await app.open();
    await expect(page.getByText("Nearby", { exact: true })).toHaveCount(6);
    await app.press("Check nearby units");
    await app.typePin();
    await expect(page.getByText("AC present", { exact: true })).toHaveCount(6);

    await pauseClock(page);
    for (const { number } of app.standIn.site.units) app.control({ bluetooth: "away" }, number);
    await page.clock.runFor(6500);
    await expect(page.getByText(/^AC present · /)).toHaveCount(6);
  });
});

test("a row keeps what was last known, gains its date at midnight, and is Nearby only while it is", async ({
  app,
  page,
}) => {
  await page.clock.install({ time: "2026-03-02T23:00:00" });
  await saveUnits(app, ["Barn"]);
  app.control({ ac: "LOST" });
  await app.open();
  const row = unitRow(app, "Barn");
  await expect(row).toContainText("Online");
  app.standIn.site.lan.set({ router: false });
  await expect(row).toContainText("Nearby");
  await expect(row).toContainText(/AC lost · 23:0\d/);

  app.control({ bluetooth: "away" });
  await expect(row).toContainText("Offline");
  await expect(app.button("Check nearby units")).toHaveCount(0);
  await page.clock.fastForward("01:00:00");
  await expect(row).toContainText(/AC lost · Mar 2, 2026, 23:0\d/);
});

test("with a live token a row goes live over Bluetooth with no tap", async ({ app }) => {
  await app.addUnit();
  await app.press("Back");
  app.standIn.site.lan.set({ router: false });
  app.control({ ac: "LOST" });
  await expect(unitRow(app, "Barn")).toHaveText(/Bluetooth.*AC lost$/);
});

test("a unit with no Wi-Fi is no fault, in range or out of it", async ({ app, page }) => {
  await saveUnits(app, ["Barn"], { ip: null });
  app.control({ bluetooth: "away" });
  app.standIn.site.lan.set({ router: false });
  await app.open();
  await expect(unitRow(app, "Barn")).toHaveText("BarnNot connectedBluetooth only");
  await unitRow(app, "Barn").click();
  await expect(app.link).toHaveText("Not connected");
  await expect(page.getByTestId("link-banner")).not.toContainText("Wi-Fi");
  app.control({ bluetooth: "up", synced: false });
  await app.press(/Enter PIN/);
  await app.typePin();
  await expect(app.link).toHaveText("Bluetooth");
  await expect(app.text("it may never sync")).toBeVisible();
});

test("one line says what to do about the radio, and no prompt opens by itself", async ({ app }) => {
  const { radio, site } = app.standIn;
  await saveUnits(app, ["Barn"]);
  site.lan.set({ phoneWifi: false });
  radio.setState("denied");
  await app.open();
  await expect(app.text("Allow Bluetooth to find units nearby.")).toBeVisible();
  await expect(app.button("Open Settings")).toBeVisible();
  radio.setState("off");
  await expect(app.text("Turn on Bluetooth to find units nearby.")).toBeVisible();
  radio.setState("ready");
  await expect(app.button("Check nearby units")).toBeVisible();
  expect(radio.permissionRequests).toBe(0);
});

test("a missed poll dates the status card and offers the PIN, and no tile moves", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await page.clock.install();
  await openSavedUnit(app);
  const status = page.getByTestId("status");
  const place = await app.tile(1).boundingBox();
  // The unit is called offline a few seconds after this, so time moves only by hand.
  await pauseClock(page);
  app.standIn.site.lan.set({ router: false });
  await tickUntil(page, () => app.button(/Enter PIN/, status).isVisible());
  await expect(status).toContainText(/AC present\d+ s ago/);
  expect(await app.tile(1).boundingBox()).toEqual(place);

  await page.clock.resume();
  const banner = page.getByTestId("link-banner");
  await expect(banner).toContainText("This phone is not on Wi-Fi. The unit is nearby.");
  await expect(app.button(/Enter PIN/, banner)).toBeInViewport({ ratio: 1 });
  await app.press(/Enter PIN/);
  await app.typePin();
  await expect(app.link).toHaveText("Bluetooth");
  await expect(page.getByText(/guest/)).toHaveCount(0);
});

test.describe("a long list", () => {
  test.use({ units: 30 });

  test("polls the rows that are scrolled into view", async ({ app, page }) => {
    await saveUnits(
      app,
      app.standIn.site.units.map(({ number }) => `Unit ${number}`),
    );
    await app.open();
    await unitRow(app, "Unit 1").hover();
    await page.mouse.wheel(0, 10_000);
    await expect(unitRow(app, "Unit 29")).toContainText("Online");
    const polls = (number) => app.unit(number).received.filter((op) => op === "status").length;
    const [first, last] = [polls(1), polls(29)];
    await expect.poll(() => polls(29)).toBeGreaterThan(last + 3);
    expect(polls(1) - first).toBeLessThan(3);
  });
});

test("a damaged record's banner can be cleared, and the other units stay", async ({
  app,
  page,
}) => {
  await saveUnits(app, ["Barn"]);
  await app.open();
  await page.evaluate(() => localStorage.setItem("relay-control\\unit/torn", "{"));
  await app.open();
  await expect(app.text("1 saved unit can't be read")).toBeVisible();
  await app.press("Clear");
  await expect(page.getByText("can't be read")).toHaveCount(0);
  await expect(unitRow(app, "Barn")).toBeVisible();
  expect(await app.stored()).not.toContain("torn");
});
