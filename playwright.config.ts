import { defineConfig } from "@playwright/test";

import type { Options } from "./e2e/support/fixtures";
import { findChromium } from "./scripts/chromium.mjs";

export default defineConfig<Options>({
  testDir: "e2e",
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  projects: [
    { name: "standard" },
    { name: "minimal", grep: /acceptance \d+:/, use: { firmware: "minimal" } },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
});
