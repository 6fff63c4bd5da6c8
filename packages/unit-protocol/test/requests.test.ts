import { expect, test } from "vitest";

import * as protocol from "../src";
import { during, MAC, NO_SCHEDULE, SET_CHANNEL_TEXT } from "./support/samples";

const { needsBluetooth, requestSchema } = protocol;
const setChannel = (fields) => ({ ...JSON.parse(SET_CHANNEL_TEXT), ...fields });
const wifiSet = (fields) => ({ op: "wifiSet", token: "t", ssid: "Barn", pass: "", ...fields });

test.each([
  { op: "status" },
  JSON.parse(SET_CHANNEL_TEXT),
  { op: "status", token: "t", mac: MAC },
  { op: "getConfig" },
  { op: "auth", pin: "0042" },
  { op: "auth", pin: "123456", mac: MAC },
  setChannel({ ch: 1, timeoutSec: 0, mode: "AC_ON", name: "x" }),
  setChannel({ ch: 6, timeoutSec: 600, mode: "ALWAYS", timeoutSource: "KNOB" }),
  setChannel({ mode: "MANUAL", name: "💡".repeat(20) }),
  setChannel({ schedule: during("23:59", "00:00") }),
  setChannel({ schedule: { ...NO_SCHEDULE, days: 0, end: "08:00" } }),
  { op: "setManual", token: "t", ch: 3, on: false },
  { op: "wifiScan", token: "t" },
  wifiSet({ ssid: "Barn ", pass: ' p"u\\m+p=&;7* ' }),
  wifiSet({ ssid: "é".repeat(16), pass: "a".repeat(64) }),
  { op: "setPin", old: null, new: "1234" },
  { op: "setPin", old: "1234", new: "00000" },
  { op: "resetChannels", token: "t" },
  { op: "factoryForget", token: "t" },
])("takes %j as written", (request) => {
  expect(requestSchema.parse(request)).toEqual(request);
});

test.each([
  {},
  { op: "reboot" },
  { op: "status", mac: "AABBCCDDEE" },
  { op: "auth" },
  ...[1234, "123", "1234567", "12a4", "١٢٣٤", "1234\n", " 1234"].map((pin) => ({
    op: "auth",
    pin,
  })),
  ...[0, 7, 1.5, "2", undefined].map((ch) => setChannel({ ch })),
  ...[-1, 601, 0.5, "45", undefined].map((timeoutSec) => setChannel({ timeoutSec })),
  ...["", "x".repeat(21), "💡".repeat(21), null].map((name) => setChannel({ name })),
  setChannel({ mode: "ac_on" }),
  setChannel({ timeoutSource: "RING" }),
  ...[
    undefined,
    during("08:00", "09:00", 0),
    during("08:00", "09:00", 128),
    during("08:00", "08:00"),
    during("8:00", "09:00"),
    during("08:00", "24:00"),
    during("08:60", "09:00"),
  ].map((schedule) => setChannel({ schedule })),
  { op: "setManual", token: "t", ch: 3, on: 1 },
  wifiSet({ ssid: "" }),
  wifiSet({ ssid: "é".repeat(17) }),
  wifiSet({ pass: "a".repeat(65) }),
  wifiSet({ pass: undefined }),
  { op: "setPin", new: "1234" },
  { op: "setPin", old: "1234", new: "12" },
])("refuses %j", (request) => {
  expect(requestSchema.safeParse(request).success).toBe(false);
});

test("reads a mac without regard to case", () => {
  expect(requestSchema.parse({ op: "status", mac: MAC.toLowerCase() }).mac).toBe(MAC);
});

test.each([
  [{ op: "wifiScan" }, true],
  [{ op: "wifiSet" }, true],
  [{ op: "setPin", old: null }, true],
  [{ op: "setPin", old: "1234" }, false],
  [{ op: "auth" }, false],
  [{ op: "factoryForget" }, false],
])("%j needs Bluetooth: %s", (request, needs) => {
  expect(needsBluetooth(request)).toBe(needs);
});

test.each([
  ["status", 3000],
  ["setChannel", 3000],
  ["auth", 8000],
  ["setPin", 8000],
  ["wifiScan", 15_000],
  ["wifiSet", 30_000],
])("the app waits for %s for %i ms", (op, ms) => {
  expect(protocol.replyDeadlineMs(op)).toBe(ms);
});

test("holds the limits and endpoints that firmware has to match", () => {
  expect({ ...protocol }).toMatchObject({
    RPC_PATH: "/rpc",
    DEFAULT_PORT: 80,
    SERVICE_UUID: "b7e10001-5c3a-4f6e-9d21-6a0c8e4f7d13",
    REQUEST_CHARACTERISTIC_UUID: "b7e10002-5c3a-4f6e-9d21-6a0c8e4f7d13",
    REPLY_CHARACTERISTIC_UUID: "b7e10003-5c3a-4f6e-9d21-6a0c8e4f7d13",
    MAX_REQUEST_BYTES: 1024,
    MAX_REPLY_BYTES: 16_384,
    PIN_TRIES: 5,
    LOCK_SEC: 300,
    TOKEN_LIFE_SEC: 300,
    REPLY_DEADLINE_MS: 3000,
    PIN_DEADLINE_MS: 8000,
    WIFI_SCAN_DEADLINE_MS: 15_000,
    WIFI_JOIN_ANSWER_MS: 25_000,
    WIFI_JOIN_DEADLINE_MS: 30_000,
    PAIRING_DEADLINE_MS: 30_000,
  });
});
