import AxeBuilder from "@axe-core/playwright";

import { expect, test } from "./support/fixtures";

const EVENINGS = { enabled: true, days: 31, start: "18:00", end: "23:30" };
const NIGHTS = { enabled: true, days: 31, start: "22:00", end: "06:00" };
const CHANNELS = {
  1: { name: "Well pump", timeoutSec: 240 },
  2: { name: "Exit lights", mode: "AC_OFF" },
  3: { name: "Yard lights", mode: "ALWAYS", schedule: EVENINGS },
  4: { name: "Irrigation", mode: "ALWAYS", timeoutSec: 45, schedule: NIGHTS },
  5: { name: "Workshop fan", mode: "MANUAL" },
  6: { name: "Freezer" },
} as const;

for (const width of [390, 320]) {
  test(`no screen has a serious axe finding at ${width} px`, async ({ app, page }, testInfo) => {
    test.slow();
    await page.setViewportSize({ width, height: 844 });
    const check = async (name: string, landmark: string | RegExp) => {
      await expect(app.text(landmark)).toBeVisible();
      const { violations } = await new AxeBuilder({ page }).analyze();
      await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
      const serious = violations.filter(
        ({ impact }) => impact === "serious" || impact === "critical",
      );
      expect
        .soft(
          serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
          name,
        )
        .toEqual([]);
    };
    const visit = async (row: string | RegExp, name: string, landmark: string) => {
      await app.press(row);
      await check(name, landmark);
      await app.press("Back");
    };

    await page.clock.install({ time: "2026-03-02T19:05:00" });
    app.control({ channels: CHANNELS, time: "2026-03-02T19:05:00" });
    await app.open();
    await check("empty", "No units yet");
    await app.press("Add unit");
    await check("scan", "Relay-A002");
    await app.press(/Relay-A001/);
    await check("create-pin", "Create a PIN");
    await app.typePin();
    await app.typePin();
    await app.join("not-the-one");
    await check("wifi", "Wrong password");
    await app.join();
    await check("name", "Reachable");
    await app.nameUnit();
    app.control({ ac: "LOST" });
    await check("dashboard", "Off in");
    await app.edit(4);
    await app.field("Timeout in seconds").fill("135");
    await app.field("Timeout in seconds").blur();
    await check("channel", "keeps Irrigation off");
    await visit(/^Schedule/, "schedule", "Runs past midnight");
    await app.press("Back");
    await check("discard", "Discard your changes?");
    await app.press("Discard");
    await app.press("Device settings");
    await check("unit-settings", "Firmware");
    await visit("Rename", "rename", "kept on this phone");
    await visit("Change PIN", "change-pin", "Create a PIN");
    await visit(/^Delete unit/, "delete", "to confirm");
    await app.press("Back");
    app.control({ restart: true, wifi: "silent" });
    await check("outage", "The unit is nearby.");
    await app.press("Enter PIN to connect by Bluetooth");
    await app.typePin("0000");
    await check("pin-sheet", "4 attempts left");
    await app.typePin();
    await check("bluetooth", "can't reach it");
    app.control({ wifi: "up" });
    await app.press("Back");
    await check("devices", "Online");
    await page.getByRole("tab", { name: "App settings" }).click();
    await check("app-settings", "Language");
    await visit(/^About/, "about", "1.0.0");
    await app.open("/nowhere");
    await check("not-found", "No such screen");
  });
}
