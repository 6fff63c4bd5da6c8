import { expect, test } from "vitest";

import { inProcessLink, TYPICAL_LINK, virtualFetch } from "../src";
import { deliver } from "../src/model/delivery";
import { unitRig, OK, PIN, setChannel } from "./support/unit-rig";

async function tryChange(controls, posingAs = "wifi") {
  const { unit, time, signIn, control, look } = unitRig();
  const token = await signIn();
  control(controls);
  const sent = inProcessLink(unit, posingAs).send(setChannel({ token }));
  const outcome = await time.finish(sent).catch((error) => error.kind);
  await time.pass(10_000);
  return { outcome, applied: look().channels[1].mode === "AC_OFF" };
}

test.each([
  [{ err: "BAD_PIN" }, { err: "BAD_PIN", left: 4 }],
  [{ err: "BAD_PIN", left: 1 }],
  [{ err: "LOCKED" }, { err: "LOCKED", retrySec: 300 }],
  [{ err: "LOCKED", retrySec: 7 }],
  [{ err: "BAD_TOKEN" }],
  [{ err: "INVALID" }],
  [{ err: "BUSY" }],
])("failNext %j answers the next such request alone", async (planned, reply = planned) => {
  const { wifi, signIn, look } = unitRig({ pin: PIN, failNext: { op: "setChannel", ...planned } });
  const change = setChannel({ token: await signIn() });
  expect(await wifi(change)).toEqual(reply);
  expect(look().channels[1].mode).toBe("AC_ON");
  expect(await wifi(change)).toEqual(OK);
});

test.each([
  ["lostRequest", "silence", false],
  ["notApplied", OK, false],
  ["lostReply", "silence", true],
  ["cutReply", "badReply", true],
  ["invalidReply", OK, true],
  ["oversizedReply", "badReply", true],
  ["endlessReply", "badReply", true],
])("the mishap %s gives %j, applied: %s", async (kind, outcome, applied) => {
  expect(await tryChange({ mishapNext: { kind } })).toEqual({ outcome, applied });
});

test.each([
  ["lateRequest", "AC_ON"],
  ["lateReply", "AC_OFF"],
])("during a %s the unit holds %s", async (kind, mode) => {
  const { unit, time, signIn, control, look } = unitRig();
  const token = await signIn();
  control({ mishapNext: { kind, delayMs: 2000 } });
  const sent = inProcessLink(unit, "wifi").send(setChannel({ token }));
  await time.pass(1999);
  expect(look().channels[1].mode).toBe(mode);
  expect(await time.finish(sent, 2)).toEqual(OK);
});

test.each([
  [{ wifi: "silent" }, "wifi", "silence", false],
  [{ wifi: "down" }, "wifi", "dropped", false],
  [{ wifi: "silent" }, "bluetooth", OK, true],
  [{ bluetooth: "away" }, "bluetooth", "dropped", false],
  [{ bluetooth: "away" }, "wifi", OK, true],
])("with %j, a change over %s gives %j", async (controls, link, outcome, applied) => {
  expect(await tryChange(controls, link)).toEqual({ outcome, applied });
});

test("bare firmware leaves mac and rev out of its status", async () => {
  const status = await unitRig({ pin: PIN, firmware: "bare" }).wifi({ op: "status" });
  expect(Object.keys(status)).toEqual(["ac", "rssi", "time", "synced", "ch"]);
});

test("newer firmware adds fields, and leaves junk in r", async () => {
  const status = await unitRig({ pin: PIN, firmware: "newer" }).wifi({ op: "status" });
  expect(status).toHaveProperty("uptime");
  expect(new Set(status.ch.map(({ r }) => r))).toEqual(new Set([-1, 4_294_967_295]));
});

test("replyPatch sets and deletes fields in every such reply, until it is cleared", async () => {
  const replyPatch = [
    { op: "getConfig", path: "ch[3].name", value: null },
    { op: "getConfig", path: "ch[0].schedule.days" },
    { op: "getConfig", path: "ch[5]" },
    { op: "getConfig", path: "nowhere.at.all", value: 1 },
  ];
  const { wifi, control } = unitRig();
  const read = async () => [await wifi({ op: "getConfig" }), await wifi({ op: "status" })];
  const whole = await read();
  const patched = structuredClone(whole);
  patched[0].ch[3].name = null;
  delete patched[0].ch[0].schedule.days;
  patched[0].ch.pop();

  control({ replyPatch });
  expect([await read(), await read()]).toEqual([patched, patched]);
  control({ replyPatch: [] });
  expect(await read()).toEqual(whole);
});

test("a network can be named by raw bytes, beside one whose name only looks like an escape", async () => {
  const networks = [
    { ssid: "GBK", ssidHex: "B2E2CAD4", rssi: -60, password: "" },
    { ssid: "\\udcb2 ñ", rssi: -50, password: "" },
  ];
  const { unit, time, signIn } = unitRig({ pin: PIN, networks });
  const request = Buffer.from(JSON.stringify({ op: "wifiScan", token: await signIn() }));
  const reply = Buffer.from(await time.finish(deliver(unit, request, { drop() {} })));
  expect(reply.toString("latin1")).toContain('"ssid":"\xb2\xe2\xca\xd4"');
  expect(JSON.parse(reply.toString()).networks[1].ssid).toBe(networks[1].ssid);
});

test("with addressDelayMs a unit has no address for a moment after a join", async () => {
  const { connect, signIn, time } = unitRig({ pin: PIN, addressDelayMs: 1500 });
  const ask = connect();
  const joined = await ask({ op: "wifiSet", token: await signIn(), ssid: "Guest", pass: "" });
  expect([joined.ip, (await ask({ op: "getConfig" })).ip]).toEqual(["0.0.0.0", "0.0.0.0"]);
  await time.pass(1500);
  expect((await ask({ op: "getConfig" })).ip).toBe("192.168.1.11");
});

test("a dead router leaves a unit with no network, no HTTP and an empty scan", async () => {
  const { site, time, connect, signIn } = unitRig();
  const [ask, token] = [connect(), await signIn()];
  const options = { body: '{"op":"status"}', signal: new AbortController().signal };
  const poll = () =>
    time.finish(virtualFetch(site, TYPICAL_LINK)("http://192.168.1.11/rpc", options));
  site.lan.set({ router: false });
  await expect(poll()).rejects.toThrow(TypeError);
  expect(await ask({ op: "getConfig", token })).toMatchObject({ ip: null, ssid: null });
  expect(await ask({ op: "wifiScan", token })).toEqual({ networks: [] });
  site.lan.set({ router: true });
  expect((await poll()).status).toBe(200);
});
