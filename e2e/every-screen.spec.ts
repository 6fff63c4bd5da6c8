import type { App } from "./support/app";
import { expect, test as base } from "./support/fixtures";
import { checkScreen } from "./support/screen-check";
import { SpanishApp } from "./support/spanish-app";

const TIME = "2026-03-02T19:05:00";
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

const test = base.extend({
  app: async ({ app, page, locale }, provide) => {
    await page.clock.install({ time: TIME });
    app.control({ channels: CHANNELS, time: TIME });
    app.control({ time: TIME }, 2);
    await provide(locale === "es-ES" ? new SpanishApp(page, app.standIn) : app);
  },
});

/** A landmark is one whole English text, so that its Spanish can be found, or is in no language. */
async function check(app: App, name: string, landmark: string | RegExp) {
  await expect(app.text(landmark)).toBeVisible();
  await checkScreen(app.page, name);
}

async function visit(app: App, row: string, name: string, landmark: string | RegExp) {
  await app.text(row).click();
  await check(app, name, landmark);
  await app.press("Back");
}

const tileButton = (app: App, channel: number) => app.tile(channel).getByRole("button").last();

for (const [width, locale] of [
  [390, "en-GB"],
  [320, "en-GB"],
  [320, "es-ES"],
] as const) {
  test.describe(`${width} ${locale}: no overflow or serious axe finding`, () => {
    test.use({ viewport: { width, height: 844 }, locale });
    test.slow();

    test("setup", async ({ app }) => {
      await app.open();
      await check(app, "empty", "No units yet");
      await app.press("Add unit");
      await check(app, "scan", "Relay-A002");
      await app.press(/Relay-A001/);
      await check(app, "create-pin", "Create a PIN");
      await app.typePin();
      await app.typePin();
      await check(app, "networks", "Farmhouse");
      await app.press("Back");
      await check(app, "leave-setup", "Leave setup?");
      await app.press("Carry on");
      await app.join("not-the-one");
      await check(app, "wifi", "Wrong password for “Workshop”.");
      await app.join();
      await check(app, "name", "Reachable");
      await app.field("Unit name").fill("Barn");
      await app.press("Save and add another");
      await check(app, "scan-again", "Relay-A002");
      await app.press(/Relay-A002/);
      await check(app, "same-as-last", "Use the same PIN and network");
      await app.press("Create another PIN");
      await app.typePin();
      await app.typePin();
      await app.press("Use Bluetooth only");
      await app.field("Unit name").fill("Barn");
      await check(app, "name-bluetooth-only", "Bluetooth only");
      await app.field("Unit name").fill("Yard");
      await app.press("Save");
      await check(app, "setup-copy", "Copy 6 channels");
      await app.press("Skip");
      await check(app, "bluetooth-only", "Unit time");
    });

    test("channels", async ({ app }) => {
      await app.addUnit();
      app.control({ ac: "LOST" });
      await check(app, "dashboard", "AC lost");
      await tileButton(app, 3).click();
      await check(app, "stop-now", "Stop Yard lights now?");
      await app.button("Stop now", app.sheet).click();
      await check(app, "held", "Held off");
      await app.press("Back to normal");
      await check(app, "back-to-normal", "Put Yard lights back to normal?");
      await app.press("Cancel");
      await app.edit(3);
      await check(app, "channel-held", "Timeout");
      await app.press("Back");
      await app.edit(4);
      await app.field("Timeout in seconds").fill("135");
      await app.field("Timeout in seconds").blur();
      await check(app, "channel", /Irrigation.*22:00/);
      await visit(app, "Schedule", "schedule", "Use a schedule");
      await visit(app, "Copy from…", "channel-copy-from", "To Irrigation");
      await app.press("Back");
      await check(app, "discard", "Discard your changes?");
      await app.press("Discard");
      for (const channel of [1, 2, 6]) {
        app.control({ failNext: { op: "setChannel", err: "INVALID" } });
        await tileButton(app, channel).click();
        await app.button(channel === 6 ? "Run now" : "Stop now", app.sheet).click();
      }
      await check(app, "results", "+1");
      await app.press("1 more result");
      await check(app, "results-sheet", "Dismiss all");
    });

    test("device settings", async ({ app }) => {
      await app.addUnit();
      await app.addUnit({ channels: { 2: { name: "Pump" } } }, 2, "Spare");
      await app.stopNow(2);
      await app.press("Device settings");
      await check(app, "unit-settings", "Firmware");
      await visit(app, "Rename", "rename", "The name is kept on this phone only.");
      await app.press("Change Wi-Fi");
      await app.typePin();
      await check(app, "change-wifi", "Farmhouse");
      await app.press("Back");
      app.standIn.radio.setState("denied");
      await visit(app, "Change Wi-Fi", "change-wifi-denied", "Open Settings");
      await app.press("Change PIN");
      await app.typePin();
      await check(app, "new-pin", "New PIN");
      await app.press("Cancel");
      await app.text("Reset channels").click();
      await check(app, "reset", "Reset all six channels?");
      await app.press("Cancel");

      await app.text("Delete unit").click();
      await check(app, "delete", "Keep its PIN for other phones");
      await app.field("Type “Spare” to confirm").fill("Spare");
      for (const _ of [1, 2]) app.control({ failNext: { op: "factoryForget", err: "BUSY" } }, 2);
      await app.press("Delete unit");
      await app.typePin();
      await check(app, "delete-busy", "Remove it anyway");
      await app.press("Dismiss");
      await app.press("Back");

      await app.press("Copy channels from…");
      await check(app, "copy-sources", "To Spare");
      await app.press(/^Barn/);
      await check(app, "copy", "Copy 6 channels");
      app.control({ failNext: { op: "setChannel", err: "INVALID" } }, 2);
      await app.press("Copy 6 channels");
      await check(app, "copy-partial", "Not copied");
    });

    test("an outage, and the rest", async ({ app, page }) => {
      await app.addUnit();
      app.control({ replyPatch: [{ op: "status", path: "ch[0].s", value: "IDLE" }] });
      await check(app, "not-understood", "The app doesn't understand this firmware");
      app.control({ replyPatch: [], wifi: "down", ac: "LOST" });
      await app.open();
      await check(app, "devices-outage", "Check nearby units");
      await app.press("Check nearby units");
      await check(app, "check-nearby", "Enter PIN");
      await app.press("Cancel");
      await app.press(/Barn/);
      await check(app, "outage", "Enter PIN to connect by Bluetooth");
      await app.press("Device settings");
      await check(app, "unit-settings-outage", "Firmware");
      await app.press("Back");
      await app.press("Enter PIN to connect by Bluetooth");
      await app.typePin("0000");
      await check(app, "pin-sheet", "Wrong PIN. 4 attempts left.");
      await app.typePin();
      await expect(app.link).toHaveText("Bluetooth");
      await check(app, "bluetooth", "AC lost");
      app.control({ wifi: "up" });
      await app.press("Back");
      await check(app, "devices", "Online");
      await page.getByRole("tab").last().click();
      await check(app, "app-settings", "Language");
      await visit(app, "About", "about", "Version");
      await app.open("/nowhere");
      await check(app, "not-found", "No such screen");
    });
  });
}
