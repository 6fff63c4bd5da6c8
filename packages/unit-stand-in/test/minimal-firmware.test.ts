import { expect, test } from "vitest";

import { OK, PIN, setChannel, unitRig } from "./support/unit-rig";

const AUTH = { op: "auth", pin: PIN };
const STATUS = { op: "status" };
const CONFIG = { op: "getConfig" };
const HUNG_UP = "nothing";

const minimal = (controls) => unitRig({ firmware: "minimal", pin: PIN, ...controls });

test("its replies hold what the spec promises, plus mac and ip, in other spellings", async () => {
  const { wifi } = minimal({ time: "2026-03-02T19:05:11" });
  const [status, config] = [await wifi(STATUS), await wifi(CONFIG)];
  expect(Object.keys(status)).toEqual(["ac", "rssi", "time", "synced", "ch"]);
  expect(status.time).toBe("2026-03-02T19:05:11+01:00");
  expect(config).toEqual({ mac: "02524c00a001", ip: "192.168.1.11", ch: expect.any(Array) });
  expect(config.ch.map(({ name }) => name)).toEqual(Array(6).fill(null));
});

test("it gives its port only where that is not 80", async () => {
  const { wifi, site, unit } = minimal();
  site.assign(unit, { ip: "192.168.1.11", port: 8091 });
  expect((await wifi(CONFIG)).port).toBe(8091);
});

test("it takes a save meant for another mac, drops the name and answers {}", async () => {
  const { wifi, signIn, look } = minimal();
  const request = setChannel({ token: await signIn(), name: "Pump", mac: "AA:BB:CC:DD:EE:FF" });
  expect(await wifi(request)).toEqual({});
  expect(look().channels[1]).toMatchObject({ name: "Channel 2", mode: "AC_OFF" });
});

test("a reset blanks the schedules", async () => {
  const { wifi, signIn } = minimal();
  await wifi({ op: "resetChannels", token: await signIn() });
  const blank = { enabled: false, days: 0, start: "00:00", end: "00:00" };
  expect((await wifi(CONFIG)).ch[0].schedule).toEqual(blank);
});

test("its lock does not say how long it lasts", async () => {
  const { wifi } = minimal();
  for (let tries = 0; tries < 5; tries += 1) await wifi({ ...AUTH, pin: "0000" });
  expect(await wifi(AUTH)).toEqual({ err: "LOCKED" });
});

test.each([STATUS, setChannel(), { op: "setPin", old: PIN, new: "1357" }, { op: "reboot" }])(
  "it hangs up on $op before auth, live token or not, and changes nothing",
  async (request) => {
    const { connect, signIn, look } = minimal();
    const [ask, token, { channels }] = [connect(), await signIn(), look()];
    expect(await ask({ ...AUTH, pin: "0000" })).toEqual({ err: "BAD_PIN", left: 4 });
    expect(await ask({ ...request, token })).toBe(HUNG_UP);
    expect(look()).toMatchObject({ pin: PIN, channels });
  },
);

test("with no PIN it reads and takes the first, and each setPin ends the admission", async () => {
  const ask = minimal({ pin: null }).connect();
  expect(await ask(CONFIG)).toHaveProperty("mac");
  expect(await ask({ op: "setPin", old: null, new: PIN })).toEqual({});
  expect(await ask(STATUS)).toBe(HUNG_UP);
  await ask(AUTH);
  expect(await ask(STATUS)).toHaveProperty("ac");
  expect(await ask({ op: "setPin", old: PIN, new: "1357" })).toEqual({});
  expect(await ask(STATUS)).toBe(HUNG_UP);
});

test("onExchange hears the true reply, and a hang-up", async () => {
  const replyPatch = [{ op: "setChannel", path: "ok" }];
  const { unit, wifi, connect, signIn, control } = unitRig({ pin: PIN, replyPatch });
  const [token, heard] = [await signIn(), []];
  unit.onExchange = ({ op }, reply) => heard.push([op, reply]);
  await wifi(setChannel({ token }));
  control({ firmware: "minimal" });
  await connect()(STATUS);
  expect(heard).toEqual([
    ["setChannel", OK],
    ["status", { err: "HANG_UP" }],
  ]);
});
