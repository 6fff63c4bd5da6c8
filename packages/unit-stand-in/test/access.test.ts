import { describe, expect, test } from "vitest";

import { BAD_TOKEN, unitRig, INVALID, OK, PIN, setChannel } from "./support/unit-rig";

const RIGHT = { op: "auth", pin: PIN };
const WRONG = { op: "auth", pin: "0000" };
const STATUS = { op: "status" };
const NEW_PIN = { op: "setPin", old: PIN, new: "1357" };
const FIRST_PIN = { op: "setPin", old: null, new: "0042" };
const badPin = (left) => ({ err: "BAD_PIN", left });
const locked = (retrySec) => ({ err: "LOCKED", retrySec });

async function lockedRig() {
  const rig = unitRig();
  const token = await rig.signIn();
  for (let tries = 0; tries < 5; tries += 1) await rig.wifi(WRONG);
  return { ...rig, token };
}

describe("tries", () => {
  test("auth and setPin share five, over both transports", async () => {
    const { wifi, connect } = unitRig();
    expect(await wifi(WRONG)).toEqual(badPin(4));
    expect(await connect()(WRONG)).toEqual(badPin(3));
    expect(await wifi({ ...NEW_PIN, old: "0000" })).toEqual(badPin(2));
    expect(await wifi(WRONG)).toEqual(badPin(1));
    expect(await connect()(WRONG)).toEqual(locked(300));
  });

  test("a right PIN gives them back, and a malformed one costs none", async () => {
    const { wifi } = unitRig();
    await wifi(WRONG);
    await wifi(RIGHT);
    expect(await wifi({ op: "auth", pin: 2468 })).toEqual(INVALID);
    expect(await wifi(WRONG)).toEqual(badPin(4));
  });

  test("the lock refuses even the right PIN for 300 s, and ends with five tries", async () => {
    const { wifi, control } = await lockedRig();
    control({ time: "2030-01-01T00:00:00", advanceSec: 299 });
    expect([await wifi(RIGHT), await wifi(NEW_PIN)]).toEqual([locked(1), locked(1)]);
    control({ advanceSec: 1 });
    expect(await wifi(WRONG)).toEqual(badPin(4));
  });

  test("reads and issued tokens work through the lock", async () => {
    const { wifi, token } = await lockedRig();
    expect(await wifi(STATUS)).toHaveProperty("ac");
    expect(await wifi(setChannel({ token }))).toEqual(OK);
  });

  test("INVALID comes before the lock, and the lock before admission", async () => {
    const { wifi, connect } = await lockedRig();
    expect(await wifi({ op: "auth", pin: "12" })).toEqual(INVALID);
    expect(await connect()(NEW_PIN)).toEqual(locked(300));
  });
});

describe("tokens", () => {
  test.each([
    setChannel(),
    { op: "setManual", ch: 1, on: true },
    { op: "wifiScan" },
    { op: "wifiSet", ssid: "Guest", pass: "" },
    { op: "resetChannels" },
    { op: "factoryForget" },
  ])("$op needs one, even on an admitted connection", async (request) => {
    const ask = unitRig().connect();
    const { token } = await ask(RIGHT);
    expect(await ask(request)).toEqual(BAD_TOKEN);
    expect(await ask({ ...request, token: "guess" })).toEqual(BAD_TOKEN);
    expect(await ask({ ...request, token })).not.toHaveProperty("err");
  });

  test("each lasts 300 s from its issue, however it is used and the clock is set", async () => {
    const { wifi, signIn, control } = unitRig();
    const older = await signIn();
    control({ time: "2030-01-01T00:00:00", advanceSec: 299 });
    const newer = await signIn();
    expect(await wifi(setChannel({ token: older }))).toEqual(OK);
    control({ advanceSec: 1 });
    expect(await wifi(setChannel({ token: older }))).toEqual(BAD_TOKEN);
    expect(await wifi(setChannel({ token: newer }))).toEqual(OK);
  });

  test("setPin ends them all, and every admission", async () => {
    const { wifi, connect } = unitRig();
    const ask = connect();
    const { token } = await ask(RIGHT);
    expect(await wifi(NEW_PIN)).toEqual(OK);
    expect([await wifi(setChannel({ token })), await ask(STATUS)]).toEqual([BAD_TOKEN, BAD_TOKEN]);
    expect(await wifi(RIGHT)).toEqual(badPin(4));
    expect(await wifi({ op: "auth", pin: "1357" })).toHaveProperty("token");
  });
});

describe("a Bluetooth connection", () => {
  test.each([STATUS, { op: "getConfig" }, NEW_PIN])("gets no $op before auth", async (request) => {
    const ask = unitRig().connect();
    await ask(WRONG);
    expect(await ask(request)).toEqual(BAD_TOKEN);
  });

  test.each([STATUS, setChannel(), NEW_PIN])("may bring a live token in $op", async (request) => {
    const { connect, signIn } = unitRig();
    expect(await connect()({ ...request, token: await signIn() })).not.toHaveProperty("err");
  });

  test("keeps reading after its token ends, but admits no other", async () => {
    const { connect, control } = unitRig();
    const ask = connect();
    const { token } = await ask(RIGHT);
    control({ advanceSec: 301 });
    expect(await ask(setChannel({ token }))).toEqual(BAD_TOKEN);
    expect(await ask(STATUS)).toHaveProperty("ac");
    expect(await connect()({ ...STATUS, token })).toEqual(BAD_TOKEN);
  });
});

describe("a factory-fresh unit", () => {
  test("takes its first PIN over Bluetooth alone, and only once", async () => {
    const { wifi, connect } = unitRig({ pin: null });
    const ask = connect();
    expect(await wifi(FIRST_PIN)).toEqual(INVALID);
    expect(await ask(FIRST_PIN)).toEqual(OK);
    expect(await ask({ op: "getConfig" })).toEqual(BAD_TOKEN);
    expect(await ask({ op: "auth", pin: "0042" })).toHaveProperty("token");
    expect(await ask({ ...FIRST_PIN, new: "9999" })).toEqual(INVALID);
  });

  test("refuses auth and changes", async () => {
    const ask = unitRig({}).connect();
    expect([await ask(RIGHT), await ask(setChannel())]).toEqual([INVALID, BAD_TOKEN]);
  });
});

test("a request for another mac is INVALID, and costs no try", async () => {
  const { wifi, signIn, look } = unitRig();
  const [token, mac] = [await signIn(), "AA:BB:CC:DD:EE:FF"];
  for (const request of [RIGHT, WRONG, NEW_PIN, setChannel({ token })]) {
    expect(await wifi({ ...request, mac })).toEqual(INVALID);
  }
  expect(look()).toMatchObject({ triesLeft: 5, pin: PIN, relays: Array(6).fill(true) });
  expect(await wifi({ ...RIGHT, mac: look().mac.toLowerCase() })).toHaveProperty("token");
});

describe("a restart", () => {
  test("keeps the PIN, the tries, Wi-Fi, the config and the clock, and drops tokens", async () => {
    const { wifi, signIn, control, look } = unitRig({ pin: PIN, time: "2026-03-03T01:00:00" });
    const token = await signIn();
    await wifi(setChannel({ token }));
    await wifi(WRONG);
    const { channels, status } = look();
    control({ restart: true });
    expect(look()).toMatchObject({ pin: PIN, triesLeft: 4, ssid: "Workshop", channels, status });
    expect(await wifi(setChannel({ token }))).toEqual(BAD_TOKEN);
  });

  test("keeps the lock", async () => {
    const { wifi, control } = await lockedRig();
    control({ restart: true, advanceSec: 100 });
    expect(await wifi(RIGHT)).toEqual(locked(200));
  });
});
