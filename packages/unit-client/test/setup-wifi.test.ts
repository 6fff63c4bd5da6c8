import { expect, test } from "vitest";

import { validateSsid, validateWifiPassword } from "../src";
import { PIN, TOKEN_LIFE_MS } from "./support/rig";
import { HOME, setupAt, UNCONFIRMED } from "./support/setup-rig";

const point = (ssid, rssi, password = "secret") => ({ ssid, rssi, password });

test("field case 8: the list is by signal, with one row per name and security, and none blank", async () => {
  const networks = [
    ...[-80, -48, -66].map((rssi) => point("Yard", rssi)),
    point("Yard", -70, ""),
    point("", -30),
    point("Barn ", -60),
    point("Barn", 2),
  ];
  expect((await setupAt("wifi", { networks })).wifi().networks).toEqual([
    { ssid: "Yard", rssi: -48, secured: true },
    { ssid: "Barn ", rssi: -60, secured: true },
    { ssid: "Yard", rssi: -70, secured: false },
    { ssid: "Barn", rssi: null, secured: true },
  ]);
});

test("a failed scan can be run again", async () => {
  const { wifi, setup, time } = await setupAt("wifi", {
    mishapNext: { op: "wifiScan", kind: "lostReply" },
  });
  expect(wifi()).toMatchObject({ networks: [], failure: { kind: "noAnswer" } });
  await time.finish(setup.wifi.rescan());
  expect([wifi().networks.length, wifi().failure]).toEqual([3, null]);
});

test.each([
  ["Barn ", ' p"u\\m+p=&;7* '],
  ["Cafe\u0301 水", "clave\u00a0n\u0303"],
  ["Open", ""],
])("hidden %j and its password go out exactly", async (ssid, pass) => {
  const networks = [{ ...point(ssid, -50, pass), hidden: true }];
  const { join, look, step } = await setupAt("wifi", { networks, maxMtu: 23 });
  await join(ssid, pass);
  expect([look().lastJoin, step().name]).toEqual([{ ssid, pass }, "name"]);
});

test.each([
  ["Workshop", "wrong", "WRONG_PASSWORD"],
  ["Nowhere", "secret", "NOT_FOUND"],
  ["Slow", "secret", "TIMEOUT"],
])("joining %s with %s fails as %s, and leaves the list", async (ssid, pass, failure) => {
  const networks = [point(HOME[0], -50, HOME[1]), { ...point("Slow", -90), stalls: true }];
  const { join, wifi, step, setup } = await setupAt("wifi", { networks });
  const before = wifi().networks;
  await join(ssid, pass);
  expect(wifi()).toMatchObject({ phase: "choosing", failure: { kind: failure }, networks: before });
  expect(wifi().attempt.ssid).toBe(ssid);
  setup.wifi.dismissFailure();
  expect(wifi()).toMatchObject({ failure: null, attempt: null });
  await join(...HOME);
  expect(step().name).toBe("name");
});

test.each([
  ["Bluetooth drops at 2 s and the unit joins at 6", { joinDropsBluetoothMs: 2000, joinMs: 6000 }],
  ["the unit takes 28 s", { joinMs: 28_000 }],
  ["the reply is cut", { mishapNext: { op: "wifiSet", kind: "cutReply" } }],
  ["the reply is lost", { mishapNext: { op: "wifiSet", kind: "lostReply" } }],
])("if %s, the address is read from the unit", async (_, controls) => {
  const { join, step, count, look } = await setupAt("wifi", controls);
  await join(...HOME);
  expect(step()).toMatchObject({ name: "name", address: look().address });
  expect(count("wifiSet")).toBe(1);
});

test.each([
  ["a drop hides a wrong password", { joinDropsBluetoothMs: 500 }],
  ["the request is lost", { mishapNext: { op: "wifiSet", kind: "lostRequest" } }],
])("if %s, the join is unconfirmed as its 30 s end", async (_, controls) => {
  const { join, wifi, time } = await setupAt("wifi", controls);
  await join("Workshop", "wrong");
  expect(wifi()).toMatchObject({ phase: "choosing", failure: UNCONFIRMED });
  expect(wifi().attempt.endsAt - time.now()).toSatisfy((leftMs) => leftMs >= 0 && leftMs <= 1000);
});

test("a unit that is out of range is called so, and the join can be tried again", async () => {
  const { join, wifi, control, step } = await setupAt("wifi");
  control({ bluetooth: "away" });
  await join(...HOME);
  expect(wifi().failure).toEqual({ kind: "unreachable", bluetooth: "away" });
  control({ bluetooth: "up" });
  await join(...HOME);
  expect(step().name).toBe("name");
});

test.each([
  ["expires", ({ time }) => time.pass(TOKEN_LIFE_MS)],
  ["is lost to a restart", ({ control }) => control({ restart: true })],
])("a token that %s asks for the PIN, and the join carries on", async (_, happen) => {
  const rig = await setupAt("wifi");
  await happen(rig);
  const joining = rig.setup.wifi.join(...HOME);
  await rig.phone.enterPin(PIN);
  await rig.time.finish(joining);
  expect([rig.step().name, rig.look().ssid]).toEqual(["name", "Workshop"]);
});

test("a unit on Wi-Fi can keep its network, and one on none can't", async () => {
  const joined = await setupAt("wifi", { pin: PIN });
  const fresh = await setupAt("wifi");
  expect([joined.wifi().current.ssid, fresh.wifi().current]).toEqual(["Workshop", null]);
  for (const { setup } of [joined, fresh]) setup.wifi.keepCurrentNetwork();
  expect([joined.step().name, fresh.step().name]).toEqual(["name", "wifi"]);
  expect(joined.count("wifiSet")).toBe(0);
});

test("typed credentials are judged by their bytes, with spaces counted", () => {
  const ssids = ["", " ", "é".repeat(16), "é".repeat(17)];
  expect(ssids.map(validateSsid)).toEqual(["empty", null, null, "tooLong"]);
  const passwords = ["", "12345", "f".repeat(64), "f".repeat(65)];
  const errors = passwords.map((password) => validateWifiPassword(password, true));
  expect(errors).toEqual(["empty", null, null, "tooLong"]);
  expect(validateWifiPassword("", false)).toBeNull();
});
