import { describe, expect, test } from "vitest";

import {
  ERROR_CODES,
  LinkError,
  parseWallTime,
  RefusedError,
  UnreadableReplyError,
} from "@relay-control/unit-protocol";

import { BENCHES } from "./support/link-benches";

const PIN = "0042";
const TIME = "2026-03-02T12:00:00";
const OK = { ok: true };
const CHANNEL = {
  name: 'Bomba ñ 💡 "norte"',
  mode: "AC_OFF",
  timeoutSource: "VIRTUAL",
  timeoutSec: 45,
  schedule: { enabled: true, days: 31, start: "18:00", end: "23:30" },
};

async function failureOf(sent, type) {
  const error = await sent.catch((thrown) => thrown);
  expect(error).toBeInstanceOf(type);
  return error;
}
const refusalOf = (sent) => failureOf(sent, RefusedError);
const faultOf = (sent) => failureOf(sent, LinkError);

const CASES = BENCHES.flatMap((bench) =>
  ["standard", "minimal"].map((firmware) => ({ ...bench, firmware })),
);

describe.each(CASES)(
  "a link over $name to $firmware firmware",
  ({ transport, start, mtu, firmware }) => {
    const isMinimal = firmware === "minimal";

    async function unlocked() {
      const bench = await start();
      bench.control({ pin: PIN, firmware });
      const unlock = () => bench.send({ op: "auth", pin: PIN });
      const { token } = await unlock();
      return { ...bench, unlock, send: (request) => bench.send({ token, ...request }) };
    }

    test("reads the status and the config", async () => {
      const { send, control, inspect } = await unlocked();
      control({ frozen: true, time: TIME, ac: "LOST", channels: { 2: CHANNEL } });
      const status = await send({ op: "status" });
      expect(status).toMatchObject({ ac: "LOST", rssi: -52, time: parseWallTime(TIME) });
      expect(status.channels.slice(0, 2)).toEqual([
        { index: 1, state: "OFF", remainingSec: 0 },
        { index: 2, state: "OFF", remainingSec: 0 },
      ]);
      const { mac, address } = inspect();
      const config = await send({ op: "getConfig" });
      expect(config).toMatchObject({ mac, address, hasPin: isMinimal ? null : true });
      expect(config.channels[1]).toMatchObject({ index: 2, ...CHANNEL });
    });

    test("carries a change there and back, whatever its characters", async () => {
      const { send } = await unlocked();
      expect(await send({ op: "setChannel", ch: 2, ...CHANNEL })).toEqual(OK);
      expect(await send({ op: "setManual", ch: 2, on: true })).toEqual(OK);
      expect((await send({ op: "getConfig" })).channels[1]).toMatchObject({
        ...CHANNEL,
        manualOn: true,
        // Such firmware takes no name.
        name: isMinimal ? "Channel 2" : CHANNEL.name,
      });
      expect(await send({ op: "resetChannels" })).toEqual(OK);
      expect((await send({ op: "getConfig" })).channels[1]).toMatchObject({ name: "Channel 2" });
    });

    test("changes the PIN, and has the unit forget it", async () => {
      const { send, inspect } = await unlocked();
      expect(await send({ op: "setPin", old: PIN, new: "987654" })).toEqual(OK);
      const { token } = await send({ op: "auth", pin: "987654" });
      expect(await send({ op: "factoryForget", token })).toEqual(OK);
      expect(inspect().pin).toBeNull();
    });

    test("counts each wrong PIN once, up to the lock", async () => {
      const { send, control } = await unlocked();
      control({ frozen: true });
      const guess = () => refusalOf(send({ op: "auth", pin: "9999" }));
      for (const triesLeft of [4, 3, 2, 1]) {
        expect(await guess()).toMatchObject({ code: "BAD_PIN", triesLeft });
      }
      expect(await guess()).toMatchObject({
        code: "LOCKED",
        retrySec: isMinimal ? undefined : 300,
      });
    });

    test("gives each error as a refusal, and stays usable", async () => {
      const { send, control, inspect } = await unlocked();
      for (const err of ERROR_CODES) {
        control({ failNext: { op: "setManual", err } });
        expect((await refusalOf(send({ op: "setManual", ch: 1, on: true }))).code).toBe(err);
      }
      expect(inspect().channels[0].manualOn).toBe(false);
      expect(await send({ op: "setManual", ch: 1, on: true })).toEqual(OK);
    });

    test("sets up Wi-Fi over Bluetooth, and only there", async () => {
      const { send, control, inspect } = await unlocked();
      const network = { ssid: "Barn ", rssi: -48, password: ' p"u\\m+p=&;7* ' };
      const join = { op: "wifiSet", ssid: network.ssid, pass: network.password };
      control({ networks: [network], joinMs: 0 });
      if (transport === "wifi") {
        expect((await refusalOf(send({ op: "wifiScan" }))).code).toBe("INVALID");
        expect((await refusalOf(send(join))).code).toBe("INVALID");
        return;
      }
      expect(await send({ op: "wifiScan" })).toEqual({
        networks: [{ ssid: "Barn ", rssi: -48, secured: true }],
      });
      expect(await send(join)).toEqual({ wifi: "connected", address: inspect().address });
      expect(inspect().lastJoin).toEqual({ ssid: join.ssid, pass: join.pass });
    });

    test.each(["cutReply", "invalidReply", "oversizedReply", "endlessReply"])(
      "%s is a fault, and the link can be used again",
      async (kind) => {
        const { send, control, unlock } = await unlocked();
        control({ mishapNext: { kind } });
        const failing = send({ op: "status" });
        // At the smallest MTU, an endless reply runs out of time before it is too long.
        const fault = kind === "endlessReply" && mtu === 23 ? "silence" : "badReply";
        if (kind === "invalidReply") await failureOf(failing, UnreadableReplyError);
        else expect((await faultOf(failing)).kind).toBe(fault);
        await unlock();
        expect(await send({ op: "status" })).toMatchObject({ ac: "PRESENT" });
      },
    );

    test("silence is a fault, and the request is not sent again", async () => {
      const { send, control, inspect, unlock } = await unlocked();
      control({ mishapNext: { kind: "lostReply" } });
      expect((await faultOf(send({ op: "auth", pin: "9999" }))).kind).toBe("silence");
      expect(inspect().triesLeft).toBe(4);
      await unlock();
      expect(await send({ op: "getConfig" })).toMatchObject({ mac: inspect().mac });
    });
  },
);
