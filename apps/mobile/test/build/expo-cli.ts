import { execFile } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import { afterAll } from "vitest";

export const APP = fileURLToPath(new URL("../..", import.meta.url));
export const ROOT = path.join(APP, "../..");

const { resolve } = createRequire(import.meta.url);

/** Runs `expo/bin/<program>` without the internet, and resolves with what it printed. */
export async function runExpo(program: "cli" | "autolinking", args, { cwd = APP, env = {} } = {}) {
  // Vitest's NODE_ENV would make Babel build for tests.
  const { NODE_ENV: _, ...inherited } = process.env;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [resolve(`expo/bin/${program}`), ...args],
    {
      cwd,
      env: { ...inherited, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
      maxBuffer: Infinity,
    },
  );
  return stdout;
}

/** Removed when the calling file's tests are over. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), "relay-control-"));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}
