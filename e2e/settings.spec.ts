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
  await expect(app.text("All six channels are reset.")).toBeVisible();
  await app.press("Back");
  for (const channel of [1, 2, 3, 4, 5, 6]) {
    await expect(app.tile(channel)).toContainText("AC ON");
    await expect(app.tile(channel)).not.toContainText("Schedule");
    expect(app.unit().channels[channel - 1]).toMatchObject(factorySettings(channel));
  }
});

test("acceptance 12: delete needs the name and the PIN, and clears the cache", async ({ app }) => {
  await app.addUnit();
  expect(await app.stored()).toContain("channels/");
  await app.press("Device settings");
  await app.press(/^Delete unit/);
  await expect(app.button("Delete unit")).toBeDisabled();
  await app.field(/to confirm/).fill(" bARN ");
  await app.press("Delete unit");
  await app.typePin("0000");
  await expect(app.sheet).toContainText("4 attempts left");
  expect(await app.stored()).toContain("unit/");
  await app.typePin();
  await expect(app.text("No units yet")).toBeVisible();
  expect(await app.stored()).not.toMatch(/unit\/|channels\//);
  expect(app.unit().pin).toBeNull();
});

test("a unit is renamed, moved to another network and given a new PIN", async ({ app }) => {
  await app.addUnit();
  await app.press("Device settings");
  await app.press("Rename");
  await app.field("Unit name").fill(" Café ");
  await app.press("Save");
  await app.press("Change Wi-Fi");
  await app.typePin();
  await app.join("orchard-gate-7", "Farmhouse");
  await expect(app.text("The unit is on “Farmhouse”.")).toBeVisible();
  await app.press("Change PIN");
  await app.typePin("1357");
  await app.typePin("1357");
  await expect(app.sheet).toContainText("The current PIN of Café");
  await app.typePin();
  await expect(app.text("The PIN is changed.")).toBeVisible();
  expect(app.unit()).toMatchObject({ pin: "1357", ssid: "Farmhouse" });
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

test("a unit that neither link reaches is removed with a warning", async ({ app }) => {
  await app.addUnit();
  app.control({ wifi: "silent", bluetooth: "away" });
  await app.press("Device settings");
  await app.press(/^Delete unit/);
  await app.field(/to confirm/).fill("Barn");
  await expect(app.text("it will keep its PIN")).toBeVisible();
  await app.press("Delete unit");
  await expect(app.text("but the unit keeps its PIN")).toBeVisible({ timeout: 40_000 });
  await expect(app.text("No units yet")).toBeVisible();
  expect(app.unit().pin).not.toBeNull();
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
