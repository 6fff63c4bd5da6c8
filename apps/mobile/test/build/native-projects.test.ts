import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";

import plist from "@expo/plist";
import configPlugins from "expo/config-plugins.js";
import { beforeAll, describe, expect, test } from "vitest";

import { APP, ROOT, runExpo, scratchFolder } from "./expo-cli";

const PREBUILD_INPUTS = ["app.config.ts", "package.json", "plugins", "assets"];
const USAGE_KEYS = ["NSBluetoothAlwaysUsageDescription", "NSLocalNetworkUsageDescription"];

// Prebuild writes into the project, so it gets a copy and a developer's own folders are safe.
const project = scratchFolder();
const inAndroid = (file) => path.join(project, "android", file);
const inIos = (file) => path.join(project, "ios/RelayControl", file);
const readXml = (file) => configPlugins.XML.readXMLAsync({ path: file });

const linked = {};

beforeAll(async () => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(APP, input), path.join(project, input), { recursive: true });
  }
  symlinkSync(path.join(ROOT, "node_modules"), path.join(project, "node_modules"), "junction");
  await runExpo("cli", ["prebuild", "--no-install"], { cwd: project });

  for (const platform of ["android", "ios"]) {
    const list = async (command) =>
      JSON.parse(await runExpo("autolinking", [command, "--platform", platform, "--json"]));
    linked[platform] = [
      ...Object.keys((await list("react-native-config")).dependencies),
      ...(await list("resolve")).modules.map(({ packageName }) => packageName),
    ];
  }
});

describe("Android", () => {
  const readManifest = async () =>
    (await readXml(inAndroid("app/src/main/AndroidManifest.xml"))).manifest;
  const permissionsIn = (manifest) =>
    [...(manifest?.["uses-permission"] ?? []), ...(manifest?.["uses-permission-sdk-23"] ?? [])].map(
      ({ $ }) => $,
    );

  async function libraryPermissions(name) {
    const main = path.join(ROOT, "node_modules", name, "android/src/main");
    // A library that has both builds with the new one.
    const file = ["AndroidManifestNew.xml", "AndroidManifest.xml"]
      .map((candidate) => path.join(main, candidate))
      .find(existsSync);
    return file ? permissionsIn((await readXml(file)).manifest) : [];
  }

  test("with its libraries' manifests, the app asks for these permissions and no others", async () => {
    const own = permissionsIn(await readManifest());
    const libraries = (await Promise.all(linked.android.map(libraryPermissions))).flat();
    // The app's own entry for a permission overrules a library's.
    const merged = new Map([...libraries, ...own].map((entry) => [entry["android:name"], entry]));
    const asked = [...merged]
      .filter(([, entry]) => entry["tools:node"] !== "remove")
      .map(([name, entry]) => [
        name.replace("android.permission.", ""),
        entry["android:maxSdkVersion"] ?? entry["android:usesPermissionFlags"] ?? "always",
      ]);
    expect(Object.fromEntries(asked)).toEqual({
      ACCESS_COARSE_LOCATION: "30",
      ACCESS_FINE_LOCATION: "30",
      ACCESS_NETWORK_STATE: "always",
      ACCESS_WIFI_STATE: "always",
      BLUETOOTH: "30",
      BLUETOOTH_ADMIN: "30",
      BLUETOOTH_CONNECT: "always",
      BLUETOOTH_SCAN: "neverForLocation",
      CHANGE_NETWORK_STATE: "always",
      INTERNET: "always",
      VIBRATE: "always",
    });
  });

  test("the target SDK is one that reaches the LAN without ACCESS_LOCAL_NETWORK", () => {
    const versions = path.join(ROOT, "node_modules/react-native/gradle/libs.versions.toml");
    const [, targetSdk] = /^targetSdk = "(\d+)"/m.exec(readFileSync(versions, "utf8"));
    expect(Number(targetSdk)).toBeLessThan(37);
  });

  test("allows plain HTTP, and no backup or transfer", async () => {
    expect((await readManifest()).application[0].$).toMatchObject({
      "android:usesCleartextTraffic": "true",
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
    const rules = await readXml(inAndroid("app/src/main/res/xml/data_extraction_rules.xml"));
    for (const way of ["cloud-backup", "device-transfer"]) {
      // MMKV keeps its folder in the `file` domain.
      expect(rules["data-extraction-rules"][way]).toEqual([
        { exclude: expect.arrayContaining([{ $: { domain: "file", path: "." } }]) },
      ]);
    }
  });
});

describe("iOS", () => {
  const readInfo = () => plist.parse(readFileSync(inIos("Info.plist"), "utf8"));

  test("reaches the LAN over Wi-Fi only, and has no background mode", () => {
    const info = readInfo();
    expect(info.ReactNetworkForceWifiOnly).toBe(true);
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
    expect(info.UIBackgroundModes ?? []).toEqual([]);
  });

  test("has the scene life cycle, without which the iOS 27 SDK stops it at launch", () => {
    expect(readInfo().UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
    });
    const appDelegate = readFileSync(inIos("AppDelegate.swift"), "utf8");
    expect(appDelegate).toContain("ExpoReactNativeFactoryProvider");
    expect(appDelegate).not.toContain("UIWindow(frame:");
  });

  test("asks for two things, in our words and in each language", () => {
    const info = readInfo();
    expect(Object.keys(info).filter((key) => key.endsWith("UsageDescription"))).toEqual(USAGE_KEYS);
    expect(info.CFBundleLocalizations).toEqual(["en", "es"]);
    const textsIn = (language) =>
      readFileSync(inIos(`Supporting/${language}.lproj/InfoPlist.strings`), "utf8");
    for (const key of USAGE_KEYS) {
      expect(info[key]).toContain("your relay units");
      expect(textsIn("en")).toContain(`${key} = "${info[key]}";`);
      expect(textsIn("es")).toMatch(new RegExp(`${key} = ".*tus unidades de relés`));
    }
  });
});

test("a development build records no requests, since they hold PINs", () => {
  expect(readFileSync(inAndroid("gradle.properties"), "utf8")).toContain(
    "EX_DEV_CLIENT_NETWORK_INSPECTOR=false",
  );
  expect(JSON.parse(readFileSync(inIos("../Podfile.properties.json"), "utf8"))).toMatchObject({
    EX_DEV_CLIENT_NETWORK_INSPECTOR: "false",
  });
});

test.each([
  ["react-native-ble-plx", ["android", "ios"]],
  ["expo-dev-client", ["android", "ios"]],
  ["react-native-wifi-reborn", ["android"]],
  ["react-native-blob-util", ["ios"]],
  ["expo-updates", []],
])("%s is linked on %j", (library, platforms) => {
  expect(Object.keys(linked).filter((platform) => linked[platform].includes(library))).toEqual(
    platforms,
  );
});
