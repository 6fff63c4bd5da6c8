// Builds what the browser tests need, then hands its arguments to Playwright.
import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";

import "./build-web.mjs";
import { ensureChromium } from "./chromium.mjs";

ensureChromium();
const playwright = createRequire(import.meta.url).resolve("@playwright/test/cli");
const args = process.argv.slice(2).filter((arg) => arg !== "--");
const { status } = spawnSync(process.execPath, [playwright, "test", ...args], { stdio: "inherit" });
process.exit(status ?? 1);
