import { HOME_NETWORK } from "@relay-control/unit-stand-in";

import { PIN, type App } from "./support/app";
import { expect, test } from "./support/fixtures";
import { countTaps } from "./support/taps";

const SAME = "Use the same PIN and network";
const LAYOUT = [
  { name: "Well pump", timeoutSec: 240 },
  { name: "Exit lights", mode: "AC OFF", timeoutSec: 2 },
  { name: "Yard lights", mode: "Always", start: "22:00", end: "06:00" },
  { name: "Heater", timeoutSec: 60 },
  { name: "Fan", mode: "Manual" },
  { name: "Freezer", mode: "Always", timeoutSec: 30 },
];

/** As a finger would: a tap on the field, and then the keyboard. */
async function type(app: App, field: string, text: string) {
  await app.field(field).click();
  await app.field(field).fill(text);
}

async function typePinAndNetwork(app: App) {
  await app.typePin();
  await app.typePin();
  await app.press(/^Workshop/);
  await type(app, "Password", HOME_NETWORK.password);
  await app.press("Join");
}

async function configure(app: App, channel: number) {
  const { name, mode, timeoutSec, start, end } = LAYOUT[channel - 1];
  await app.edit(channel);
  await type(app, "Channel name", name);
  if (mode) await app.choose(mode);
  if (timeoutSec) await type(app, "Timeout in seconds", String(timeoutSec));
  if (start) {
    await app.press(/^Schedule/);
    await app.page.getByRole("switch").filter({ visible: true }).click();
    await type(app, "Start", start);
    await type(app, "End", end);
    await app.press("Done");
  }
  await app.press("Save");
  await expect(app.tile(channel)).toBeVisible();
  await expect(app.tile(channel)).toContainText(name);
}

test.describe(() => {
  test.use({ units: 8 });

  test("eight units get one layout in 110 taps or fewer", async ({ app, page }, testInfo) => {
    test.slow();
    const tapsSoFar = await countTaps(page);
    await app.open();
    await app.press("Add unit");
    await app.press(/Relay-A001/);
    await typePinAndNetwork(app);
    await type(app, "Unit name", "Shed 1");
    await app.press("Save");
    for (let channel = 1; channel <= 6; channel += 1) await configure(app, channel);
    await app.press("Back");
    await app.press("Add unit");

    for (let unit = 2; unit <= 8; unit += 1) {
      await app.press(new RegExp(`^Relay-A00${unit}`));
      if (unit === 2) await typePinAndNetwork(app);
      else await app.press(SAME);
      await type(app, "Unit name", `Shed ${unit}`);
      const copy = page.getByRole("switch", { name: `Copy channels from “Shed ${unit - 1}”` });
      await copy.check();
      await app.press(unit < 8 ? "Save and add another" : "Save");
      await expect(page.getByTestId("copy-2")).toContainText("Exit lights");
      expect(app.unit(unit).received).not.toContain("setChannel");
      await app.press(/^Copy/);
    }

    await expect(app.tile(6)).toContainText("Freezer");
    const { channels } = app.unit(1);
    expect(channels.map(({ name }) => name)).toEqual(LAYOUT.map(({ name }) => name));
    for (let unit = 2; unit <= 8; unit += 1) {
      expect(app.unit(unit)).toMatchObject({ pin: PIN, ssid: "Workshop", channels });
    }
    const taps = await tapsSoFar();
    testInfo.annotations.push({ type: "taps", description: String(taps) });
    expect(taps).toBeLessThanOrEqual(110);
  });
});

test("the next unit is listed above the saved one, named at each step, and warned of a used name", async ({
  app,
  page,
}) => {
  await app.beginSetup();
  await app.join();
  await app.field("Unit name").fill("Barn");
  await app.press("Save and add another");
  await expect(page.getByTestId("found-unit")).toHaveText([/^Relay-A002/, /^BarnAlready added/]);
  await app.press(/^Relay-A002/);
  await expect(app.text("Step 2 of 4 · Relay-A002")).toBeVisible();
  await app.press(SAME);
  await expect(app.text("Step 4 of 4 · Relay-A002")).toBeVisible();
  await app.field("Unit name").fill(" BARN");
  await expect(app.text("Another unit has this name")).toBeVisible();
  await app.nameUnit("Shed");

  await app.press("Device settings");
  await app.press("Rename");
  await expect(app.field("Unit name")).toHaveValue("Shed");
  await expect(app.text("Another unit has this name")).toBeHidden();
  await app.field("Unit name").fill("barn");
  await expect(app.text("Another unit has this name")).toBeVisible();
});

test("leaving setup forgets the PIN, and a copy can be skipped", async ({ app, page }) => {
  app.control({ channels: { 1: { name: "Pump", mode: "MANUAL" } } });
  await app.beginSetup();
  await app.join();
  await app.press("Save and add another");
  await app.press("Done");
  await app.press("Add unit");
  await app.press(/^Relay-A002/);
  await expect(app.text("Create a PIN")).toBeVisible();
  await typePinAndNetwork(app);
  await page.getByRole("switch", { name: /^Copy channels/ }).check();
  await app.press("Save");
  await expect(page.getByTestId("copy-1")).toContainText("turns Pump off now");
  await app.press("Skip");
  await expect(app.tile(1)).toContainText("Channel 1");
  expect(app.unit(2).relays).toEqual(Array(6).fill(true));
});

test.describe(() => {
  test.use({ units: 3 });

  test("a unit that has another PIN is warned of, and the series goes on with its own", async ({
    app,
  }) => {
    app.control({ pin: "1357" }, 2);
    await app.beginSetup();
    await app.join();
    await app.field("Unit name").fill("Barn");
    await app.press("Save and add another");
    await app.press(/^Relay-A002/);
    await expect(app.text("This unit has a PIN already")).toBeVisible();
    await app.press("Enter another PIN");
    await app.typePin("1357");
    await app.press("Keep current network");
    await app.press("Save and add another");

    await app.press(/^Relay-A003/);
    await expect(app.text("Set up Relay-A003 like “Barn”?")).toBeVisible();
    await expect(app.text("has a PIN already")).toBeHidden();
    await app.press(SAME);
    await expect(app.field("Unit name")).toBeVisible();
    expect(app.unit(3)).toMatchObject({ pin: PIN, ssid: "Workshop" });
  });
});

test("a series without Wi-Fi offers no network", async ({ app }) => {
  await app.beginSetup();
  await app.press("Use Bluetooth only");
  await app.press("Save and add another");
  await app.press(/^Relay-A002/);
  await expect(app.text("joins no network")).toBeVisible();
  await app.press("Use the same PIN");
  await expect(app.field("Unit name")).toBeVisible();
  expect(app.unit(2)).toMatchObject({ pin: PIN, ssid: null });
});

test("leaving the setup of a saved unit says that it stays on the phone", async ({ app }) => {
  await app.beginSetup();
  await app.join();
  await app.press("Save and add another");
  await app.press(/Already added/);
  await app.press(SAME);
  await expect(app.field("Unit name")).toBeVisible();
  await app.press("Back");
  await expect(app.sheet).toContainText("stays on this phone");
  await app.press("Leave");
  await expect(app.text("1 unit")).toBeVisible();
});
