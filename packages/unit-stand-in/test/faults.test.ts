import { expect, test } from "vitest";

import { inProcessLink } from "../src";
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
