import { readFileSync } from "node:fs";
import path from "node:path";

import { beforeAll, describe, expect, test } from "vitest";

import { ROOT, runExpo, scratchFolder } from "./expo-cli";

const ANDROID_LIMIT_BYTES = 6_800_000;
const HERMES_MAGIC = "c61fbc03c103191f";
const STAND_IN_URL = "http://127.0.0.1:47001";

/** A string that only this file has. Bytecode keeps its strings as they are. */
const DEVELOPMENT_ONLY = {
  "apps/mobile/src/lib/platform/socket-radio.ts": "/radio/permission",
  "packages/unit-stand-in/src/virtual/virtual-radio.ts": "permissionRequests",
  "packages/unit-stand-in/src/model/wifi-adapter.ts": "relay-demo-1",
};

const output = scratchFolder();
const bundles = {};
const holds = (platform, text) => bundles[platform].includes(text);

beforeAll(async () => {
  // Set as on a developer's machine, where it must still stay out of a release.
  await runExpo("cli", ["export", "-p", "ios", "-p", "android", "--output-dir", output], {
    env: { EXPO_PUBLIC_STAND_IN_URL: STAND_IN_URL },
  });
  const { fileMetadata } = JSON.parse(readFileSync(path.join(output, "metadata.json"), "utf8"));
  for (const platform of ["android", "ios"]) {
    bundles[platform] = readFileSync(path.join(output, fileMetadata[platform].bundle));
    console.log(`${platform} bundle: ${(bundles[platform].length / 1e6).toFixed(2)} MB`);
  }
});

test("Android's bundle is within 6.8 MB", () => {
  expect(bundles.android.length).toBeLessThanOrEqual(ANDROID_LIMIT_BYTES);
});

describe.each(["android", "ios"])("the release bundle for %s", (platform) => {
  test("is Hermes bytecode, with the real radio", () => {
    expect(bundles[platform].toString("hex", 0, 8)).toBe(HERMES_MAGIC);
    expect(holds(platform, "scan throttle")).toBe(true);
  });

  test.each(Object.entries(DEVELOPMENT_ONLY))("holds nothing of %s", (file, marker) => {
    expect(readFileSync(path.join(ROOT, file), "utf8")).toContain(marker);
    expect(holds(platform, marker)).toBe(false);
  });

  test("does not know the stand-in's address", () => {
    expect(holds(platform, STAND_IN_URL)).toBe(false);
  });

  test("holds only the libraries that are linked there", () => {
    expect(holds(platform, "couldNotGetWifiManager")).toBe(platform === "android");
    expect(holds(platform, "ReactNativeBlobUtil")).toBe(platform === "ios");
  });
});
