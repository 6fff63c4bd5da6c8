import { expect, test } from "vitest";

import { UnitRefusal } from "../src";
import { channel, MAC, outcomeOf, outcomeOfText, REPLIES, STATUS_TEXT } from "./support/samples";

const BAD_REPLY = { kind: "badReply" };
const statusWith = (fields) => outcomeOf("status", { ...REPLIES.status, ...fields });

test("reads a status that has neither mac nor rev", () => {
  expect(outcomeOfText("status", STATUS_TEXT)).toEqual(JSON.parse(STATUS_TEXT));
});

test.each(Object.entries(REPLIES))("reads the reply to %s, less unknown fields", (op, reply) => {
  expect(outcomeOf(op, { ...reply, uptime: 9 })).toEqual(reply);
});

test.each(Object.entries(REPLIES))("needs every field of the reply to %s", (op, reply) => {
  const optional = op === "status" ? ["mac", "rev"] : [];
  for (const field of Object.keys(reply).filter((key) => !optional.includes(key))) {
    expect(outcomeOf(op, { ...reply, [field]: undefined }), field).toMatchObject(BAD_REPLY);
  }
});

test("takes nulls from a unit that is on no network", () => {
  const config = { ...REPLIES.getConfig, ip: null, ssid: null };
  expect(outcomeOf("getConfig", config)).toEqual(config);
  expect(statusWith({ rssi: null }).rssi).toBeNull();
});

test("reads a mac without regard to case", () => {
  expect(statusWith({ mac: MAC.toLowerCase() }).mac).toBe(MAC);
});

test.each([-1, 4_294_967_295, 12, null, undefined])("ignores r = %s outside a countdown", (r) => {
  expect(statusWith({ ch: [{ i: 1, s: "OFF", r }] }).ch).toEqual([{ i: 1, s: "OFF", r: 0 }]);
});

test.each([
  { ac: "MAYBE" },
  { rssi: "-61" },
  { synced: 1 },
  { time: "2026-03-02T19:05:11Z" },
  { time: "2026-03-02T19:05:11+02:00" },
  { time: "2026-02-30T19:05:11" },
  { time: "2026-03-02" },
  { mac: "nope" },
  { ch: [{ i: 7, s: "ON", r: 0 }] },
  { ch: [{ i: 1, s: "DIM", r: 0 }] },
  { ch: [{ i: 1, s: "PENDING", r: -1 }] },
  { ch: [{ i: 1, s: "PENDING" }] },
  { ch: ["ON", "OFF"].map((s) => ({ i: 1, s, r: 0 })) },
])("refuses the whole of a status with %j", (fields) => {
  expect(statusWith(fields)).toMatchObject(BAD_REPLY);
});

test.each([{ mode: "PULSE" }, { timeoutSec: 601 }, { knobSec: -1 }, { name: "" }, { manualOn: 0 }])(
  "refuses the whole of a config whose channel has %j",
  (fields) => {
    const config = { ...REPLIES.getConfig, ch: [channel(fields)] };
    expect(outcomeOf("getConfig", config)).toMatchObject(BAD_REPLY);
  },
);

test.each(["WRONG_PASSWORD", "NOT_FOUND", "TIMEOUT", "NO_DHCP"])("reads a join's %s", (reason) => {
  expect(outcomeOf("wifiSet", { wifi: "failed", reason })).toEqual({ wifi: "failed", reason });
});

test.each([
  ['{"err":"BAD_PIN","left":3}', { code: "BAD_PIN", triesLeft: 3 }],
  ['{"err":"LOCKED","retrySec":300}', { code: "LOCKED", retrySec: 300 }],
  ['{"err":"LOCKED"}', { code: "LOCKED", retrySec: undefined }],
  ['{"err":"BAD_TOKEN"}', { code: "BAD_TOKEN" }],
  ['{"err":"INVALID","why":"ch"}', { code: "INVALID" }],
  ['{"err":"BUSY","ok":true}', { code: "BUSY" }],
  ['{"err":"OVERHEATED"}', { code: "UNKNOWN" }],
])("reads %s as a refusal", (text, refusal) => {
  const outcome = outcomeOfText("setManual", text);
  expect(outcome).toBeInstanceOf(UnitRefusal);
  expect(outcome).toMatchObject(refusal);
});

test.each(["", "null", "[]", "true", "<html>", '{"ok":false}', '{"ok":true', '{"err":5}'])(
  "does not take %j for an acknowledgement",
  (text) => {
    expect(outcomeOfText("setManual", text)).toMatchObject(BAD_REPLY);
  },
);
