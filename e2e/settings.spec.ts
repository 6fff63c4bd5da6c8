import { factorySettings } from "@relay-control/unit-protocol";

import { PIN } from "./support/app";
import { expect, test } from "./support/fixtures";

test("acceptance 11: reset returns all six channels to their defaults", async ({ app }) => {
  const schedule = { enabled: true, days: 31, start: "18:00", end: "23:30" };
  await app.addUnit({
    channels: { 2: { name: "Pump", mode: "AC_OFF", timeoutSec: 45, schedule } },
  });
  await app.press("Device settings");
  await app.press(/^Reset channels/);
  await expect(app.sheet).toContainText("turns all six loads on at once");
  await app.press("Reset all six");
  await app.typePin();
  await expect(app.text("All six channels are reset · Barn")).toBeVisible();
  await app.press("Back");
  for (const channel of [1, 2, 3, 4, 5, 6]) {
    await expect(app.tile(channel)).toContainText("AC ON");
    await expect(app.tile(channel)).not.toContainText(/18:00|45 s/);
    expect(app.unit().channels[channel - 1]).toMatchObject({
      ...factorySettings(channel),
      schedule: { enabled: false },
    });
  }
});

test("a reset says that it ends a hold, and does so without calling it someone else's change", async ({
  app,
}) => {
  await app.addUnit({ channels: { 2: { name: "Pump" } } });
  await app.stopNow(2);
  await app.press("Device settings");
  await app.press(/^Reset channels/);
  await expect(app.sheet).toContainText("That includes Pump");
  await app.press("Reset all six");
  await app.typePin();
  await expect(app.text("All six channels are reset")).toBeVisible();
  await app.press("Back");
  await expect(app.state(2)).toHaveText("On");
  await expect(app.tile(2)).not.toContainText(/Held|Hold ended/);
  expect(await app.stored()).not.toContain("holds/");
});

test("a unit is renamed and moved to another network, which its settings then name", async ({
  app,
}) => {
  await app.addUnit();
  await app.press("Device settings");
  await expect(app.text("Wi-Fi networkWorkshop")).toBeVisible();
  await app.press("Rename");
  await app.field("Unit name").fill(" Café ");
  await app.press("Save");
  await expect(app.text(/^Café$/)).toBeVisible();
  await app.press("Change Wi-Fi");
  await app.typePin();
  await app.join("orchard-gate-7", "Farmhouse");
  await expect(app.text("Wi-Fi networkFarmhouse")).toBeVisible();
  expect(app.unit().ssid).toBe("Farmhouse");
});

test("Change PIN asks for the current one, then twice for a new one that differs", async ({
  app,
  page,
}) => {
  const asksFor = (name: string) => expect(page.getByRole("dialog", { name })).toBeVisible();
  await app.addUnit();
  await app.press("Device settings");
  await app.press("Change PIN");
  await asksFor("Enter PIN");
  await app.typePin();
  await asksFor("New PIN");
  await app.typePin();
  await app.typePin();
  await expect(app.sheet).toContainText("That is the current PIN");
  await app.typePin("1357");
  await asksFor("Repeat the PIN");
  expect(app.unit().received).not.toContain("setPin");
  await app.typePin("1357");
  await expect(app.text("The PIN is changed · Barn")).toBeVisible();
  expect(app.unit().pin).toBe("1357");
});

test("a unit that can't be reached says why before Change PIN asks for anything", async ({
  app,
}) => {
  await app.addUnitAndRelaunch();
  await app.press("Device settings");
  const changePin = app.button(/^Change PIN/);
  app.standIn.radio.setState("denied");
  app.control({ wifi: "down" });
  await expect(app.button("Open Settings")).toBeVisible();
  await expect(changePin).toContainText("Needs a connection");
  await expect(changePin).toBeDisabled();
  await expect(app.button(/^Reset channels/)).toBeDisabled();

  app.standIn.radio.setState("off");
  await expect(app.text("Turn on Bluetooth")).toBeVisible();
  await expect(changePin).toBeDisabled();

  app.standIn.radio.setState("ready");
  await changePin.click();
  for (const pin of [PIN, "1357", "1357"]) await app.typePin(pin);
  await expect(app.text("The PIN is changed · Barn")).toBeVisible();
  expect(app.unit().pin).toBe("1357");
});

test("language and clock apply at once and survive a relaunch", async ({ app }) => {
  await app.addUnit({ time: "2026-03-02T19:05:00" });
  await app.open("/settings");
  await app.choose("12 h");
  await app.choose("Español");
  await expect(app.text("Idioma")).toBeVisible();
  await app.open();
  await app.press(/Barn/);
  await expect(app.text(/lun 7:0\d PM/)).toBeVisible();
});

test("an unknown route or unit has a way back", async ({ app }) => {
  for (const [path, title] of [
    ["/nowhere", "No such screen"],
    ["/unit/gone", "No such unit"],
  ]) {
    await app.open(path);
    await expect(app.text(title)).toBeVisible();
    await app.press("Back to Devices");
    await expect(app.text("No units yet")).toBeVisible();
  }
});

test("a unit's screen that is opened by its address leads back up to Devices", async ({ app }) => {
  await app.addUnit();
  await app.open(`${new URL(app.page.url()).pathname}/settings/delete`);
  for (const landmark of ["to confirm", "Firmware", "Unit time"]) {
    await expect(app.text(landmark)).toBeVisible();
    await app.press("Back");
  }
  await expect(app.text("1 unit")).toBeVisible();
});

test("a setup begun on one unit's Dashboard can end on another's", async ({ app }) => {
  await app.addUnit();
  app.control({ reset: true });
  app.control({ pin: PIN }, 2);
  await app.press("Set up again");
  await app.press(/Relay-A002/);
  await app.typePin();
  await app.press("Keep current network");
  await app.nameUnit("Yard");
  await expect(app.page.getByRole("heading", { name: "Yard" })).toBeVisible();
  await app.press("Device settings");
  await expect(app.text(app.unit(2).mac)).toBeVisible();
});
