import { expect, test } from "vitest";

import { factorySettings } from "@relay-control/unit-protocol";

import { unitRig, INVALID, OK, PIN, setChannel } from "./support/unit-rig";

const SIX = [1, 2, 3, 4, 5, 6];
const FACTORY_CHANNELS = SIX.map((i) => ({ i, knobSec: 0, ...factorySettings(i) }));

test("a factory-fresh unit has power, six closed relays, no PIN and no network", async () => {
  const { connect, look } = unitRig({ time: "2026-03-02T19:05:11" });
  const ask = connect();
  const status = await ask({ op: "status" });
  expect(status).toEqual({
    ac: "PRESENT",
    rssi: null,
    time: "2026-03-02T19:05:11",
    synced: true,
    ch: SIX.map((i) => ({ i, s: "ON", r: 0 })),
    mac: expect.stringMatching(/^([0-9A-F]{2}:){5}[0-9A-F]{2}$/),
    rev: expect.any(String),
  });
  expect(await ask({ op: "getConfig" })).toEqual({
    mac: status.mac,
    rev: status.rev,
    fw: expect.any(String),
    ip: null,
    port: 80,
    ssid: null,
    hasPin: false,
    ch: FACTORY_CHANNELS,
  });
  expect(look().relays).toEqual(Array(6).fill(true));
});

test("setChannel keeps an absent name and manualOn, and setManual only stores", async () => {
  const { wifi, signIn, look } = unitRig();
  const token = await signIn();
  expect(await wifi(setChannel({ token, name: "Bomba 💧" }))).toEqual(OK);
  expect(await wifi({ op: "setManual", token, ch: 2, on: true })).toEqual(OK);
  expect(look().relays).toEqual([true, false, true, true, true, true]);
  await wifi(setChannel({ token, mode: "MANUAL" }));
  expect(look().channels[1]).toMatchObject({ name: "Bomba 💧", manualOn: true, mode: "MANUAL" });
  expect(look().relays[1]).toBe(true);
});

test("rev follows the channels and the knobs, and nothing else", async () => {
  const { wifi, signIn, control } = unitRig();
  const rev = async () => (await wifi({ op: "status" })).rev;
  const first = await rev();
  control({ ac: "LOST", advanceSec: 60 });
  expect(await rev()).toBe(first);
  control({ knobSec: { 3: 45 } });
  const turned = await rev();
  await wifi({ op: "setManual", token: await signIn(), ch: 1, on: true });
  expect(new Set([first, turned, await rev()]).size).toBe(3);
});

test("resetChannels restores all six, and can't turn a knob", async () => {
  const changed = { name: "Pump", mode: "MANUAL", manualOn: true, timeoutSec: 9 };
  const { wifi, signIn, look } = unitRig({
    pin: PIN,
    channels: { 1: changed },
    knobSec: { 1: 45 },
  });
  expect(await wifi({ op: "resetChannels", token: await signIn() })).toEqual(OK);
  expect(look().channels).toEqual(
    FACTORY_CHANNELS.with(0, { ...FACTORY_CHANNELS[0], knobSec: 45 }),
  );
});

test("factoryForget clears the PIN and the tokens, and switches no load", async () => {
  const { wifi, signIn, look } = unitRig({ pin: PIN, channels: { 2: { mode: "AC_OFF" } } });
  const [token, { channels, relayMoves }] = [await signIn(), look()];
  expect(await wifi({ op: "factoryForget", token })).toEqual(OK);
  expect(look()).toMatchObject({ pin: null, ssid: "Workshop", channels, relayMoves });
  expect(await wifi({ op: "resetChannels", token })).toEqual({ err: "BAD_TOKEN" });
});

const NETWORKS = [
  { ssid: "Yard", rssi: -80, password: "pass word" },
  { ssid: "Yard", rssi: -48, password: "pass word" },
  { ssid: "Cellar", rssi: -60, password: "", hidden: true },
  { ssid: "Slow", rssi: -90, password: "", stalls: true },
];

test("wifiScan lists each access point, a hidden one without its name", async () => {
  const { connect, signIn } = unitRig({ pin: PIN, networks: NETWORKS });
  expect((await connect()({ op: "wifiScan", token: await signIn() })).networks).toEqual([
    { ssid: "Yard", rssi: -80, secured: true },
    { ssid: "Yard", rssi: -48, secured: true },
    { ssid: "", rssi: -60, secured: false },
    { ssid: "Slow", rssi: -90, secured: false },
  ]);
});

test.each([
  ["Yard", "pass word", { wifi: "connected", ip: "192.168.1.11", port: 80 }, "Yard"],
  ["Cellar", "", { wifi: "connected", ip: "192.168.1.11", port: 80 }, "Cellar"],
  ["Yard", "pass word ", { wifi: "failed", reason: "WRONG_PASSWORD" }, "Workshop"],
  ["Yard ", "pass word", { wifi: "failed", reason: "NOT_FOUND" }, "Workshop"],
  ["Slow", "", { wifi: "failed", reason: "TIMEOUT" }, "Workshop"],
])("wifiSet of %j with %j answers %j within 25 s", async (ssid, pass, reply, endsOn) => {
  const { connect, signIn, wifi, time } = unitRig({ pin: PIN, networks: NETWORKS });
  const startedAt = time.now();
  expect(await connect()({ op: "wifiSet", token: await signIn(), ssid, pass })).toEqual(reply);
  expect(time.now() - startedAt).toBeLessThanOrEqual(25_000);
  expect((await wifi({ op: "getConfig" })).ssid).toBe(endsOn);
});

test.each([
  ["text that is not JSON", () => "{"],
  ["no object", () => "null"],
  ["an op that is no string", () => ({ op: { toString: 1 } })],
  ["an unknown op", (token) => ({ op: "reboot", token })],
  ["a value out of range", (token) => setChannel({ token, timeoutSec: 601 })],
  ["a bad value and no token", () => setChannel({ ch: 7 })],
  ["1025 bytes", (token) => JSON.stringify(setChannel({ token })).padEnd(1025)],
  ["wifiScan over Wi-Fi", (token) => ({ op: "wifiScan", token })],
  ["wifiSet over Wi-Fi", (token) => ({ op: "wifiSet", token, ssid: "Guest", pass: "" })],
])("%s gets INVALID and changes nothing", async (_, request) => {
  const { wifi, signIn, look } = unitRig();
  expect(await wifi(request(await signIn()))).toEqual(INVALID);
  expect(look()).toMatchObject({ channels: FACTORY_CHANNELS, ssid: "Workshop" });
});

test("a request of 1024 bytes is taken", async () => {
  const { wifi, signIn } = unitRig();
  expect(await wifi(JSON.stringify(setChannel({ token: await signIn() })).padEnd(1024))).toEqual(
    OK,
  );
});
