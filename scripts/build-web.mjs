// Exports the app for the browser into the stand-in, which serves it.
import { execFileSync } from "node:child_process";
import { cpSync, rmSync } from "node:fs";
import { createRequire } from "node:module";

const app = new URL("../apps/mobile/", import.meta.url);
const served = new URL("../packages/unit-stand-in/browser-build/", import.meta.url);
const expo = createRequire(app).resolve("expo/bin/cli");

execFileSync(process.execPath, [expo, "export", "--platform", "web", "--output-dir", "dist"], {
  cwd: app,
  env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
  stdio: "inherit",
});
rmSync(served, { recursive: true, force: true });
cpSync(new URL("dist/", app), served, { recursive: true });
