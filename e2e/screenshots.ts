// Redraws docs/screenshots from the browser build. Run by `pnpm screenshots`.
import { chromium, expect } from "@playwright/test";

import { startStandIn } from "@relay-control/unit-stand-in";

import { findChromium } from "../scripts/chromium.mjs";
import { App } from "./support/app";
import { saveUnits, unitRow } from "./support/saved-units";

const NOW = "2026-03-02T19:05:00";
const UNITS = ["Barn", "Pump house", "Workshop", "Greenhouse", "Gate", "Cold store"];
const CHANNELS = {
  1: { name: "Well pump", timeoutSec: 120 },
  2: { name: "Exit lights", mode: "AC_OFF" },
  3: {
    name: "Yard lights",
    mode: "ALWAYS",
    schedule: { enabled: true, days: 0b111_1111, start: "18:00", end: "23:30" },
  },
  4: {
    name: "Irrigation",
    mode: "ALWAYS",
    schedule: { enabled: true, days: 0b001_1111, start: "22:00", end: "02:00" },
  },
  5: { name: "Workshop fan", mode: "MANUAL" },
  6: { name: "Freezer" },
} as const;

const standIn = await startStandIn({ host: "127.0.0.1", port: 0, units: 6, appPort: 0 });
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  reducedMotion: "reduce",
});
const app = new App(page, standIn);
const soon = expect.configure({ timeout: 30_000 });

async function draw(name: string) {
  await page.getByTestId("double-tap-guard").waitFor({ state: "detached" });
  await page.screenshot({
    path: new URL(`../docs/screenshots/${name}.png`, import.meta.url).pathname,
  });
}

try {
  await page.clock.install({ time: NOW });
  await saveUnits(app, UNITS);
  app.control({ time: NOW, channels: CHANNELS });
  await app.open();
  await soon(page.getByText("Online")).toHaveCount(UNITS.length);
  await unitRow(app, "Barn").click();

  await app.edit(4);
  await app.press(/^Schedule/);
  await app.button("Done").waitFor();
  await draw("schedule");
  await app.press("Done");
  await app.press("Back");

  await app.edit(1);
  await app.choose("AC OFF");
  await draw("channel");
  await app.choose("AC ON");
  await app.press("Back");

  await app.button("Stop now", app.tile(1)).click();
  await draw("stop-now");
  await app.press("Cancel");

  for (const unit of [1, 2, 4, 5]) app.control({ ac: "LOST" }, unit);
  await app.tile(1).getByTestId("countdown").waitFor();
  await draw("dashboard");

  app.control({ bluetooth: "away" }, 5);
  await app.press("Back");
  await soon(page.getByTestId("unit-row").getByText("AC lost")).toHaveCount(4);
  standIn.site.lan.set({ router: false });
  await soon(page.getByText("Nearby", { exact: true })).toHaveCount(UNITS.length - 1);
  await app.press("Check nearby units");
  await app.typePin();
  await soon(page.getByText("Bluetooth", { exact: true })).toHaveCount(UNITS.length - 1);
  await app.button("Check nearby units").waitFor({ state: "detached" });
  await draw("outage");
} finally {
  await browser.close();
  await standIn.stop();
}
