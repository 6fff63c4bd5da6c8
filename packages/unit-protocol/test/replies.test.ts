import { describe, expect, test } from "vitest";

import {
  decodeText,
  hasUndecodedBytes,
  parseWallTime,
  RefusedError,
  UnreadableReplyError,
} from "../src";
import {
  channel,
  during,
  MAC,
  NO_SCHEDULE,
  outcomeOf,
  outcomeOfText,
  REPLIES,
  STATUS_TEXT,
  wireChannel,
} from "./support/samples";

const ADDRESS = { ip: "192.168.1.9", port: 80 };
const TIME = parseWallTime("2026-03-02T19:05:11");
const WRITES = ["setChannel", "setManual", "setPin", "resetChannels", "factoryForget"];

const replyWith = (op) => (fields) => outcomeOf(op, { ...REPLIES[op], ...fields });
const [statusWith, configWith, joinWith] = ["status", "getConfig", "wifiSet"].map(replyWith);
const channelWith = (fields) => configWith({ ch: [wireChannel(fields)] }).channels[0];
const scanOf = (...networks) => outcomeOf("wifiScan", { networks }).networks;

test("the spec's own status is read, though it has no mac, no rev and only two channels", () => {
  expect(outcomeOfText("status", STATUS_TEXT)).toEqual({
    ac: "LOST",
    rssi: -61,
    isOnNetwork: true,
    time: TIME,
    synced: true,
    channels: [
      { index: 1, state: "ON", remainingSec: 0 },
      { index: 2, state: "PENDING", remainingSec: 32 },
    ],
    mac: null,
    rev: null,
  });
});

test("a whole config is read into the domain's names", () => {
  expect(configWith({})).toEqual({
    mac: MAC,
    firmware: "1.0",
    address: ADDRESS,
    ssid: "Barn ",
    hasPin: true,
    rev: "9f",
    channels: [channel()],
  });
});

describe("the app does without", () => {
  test.each(Object.keys(REPLIES))("unknown fields in the reply to %s", (op) => {
    expect(replyWith(op)({})).not.toBeInstanceOf(Error);
    expect(replyWith(op)({ uptime: 9 })).toEqual(replyWith(op)({}));
  });

  test.each([-1, 4_294_967_295, 12, "x", null, undefined])("r = %s outside a countdown", (r) => {
    const { channels } = statusWith({ ch: [{ i: 1, s: "OFF", r }] });
    expect(channels).toEqual([{ index: 1, state: "OFF", remainingSec: 0 }]);
  });

  test("a seventh channel", () => {
    expect(statusWith({ ch: [{ i: 7, s: "ON", r: 0 }] }).channels).toEqual([]);
  });

  test.each([undefined, null, "", "  ", 5])("the name %j", (name) => {
    expect(channelWith({ i: 4, name }).name).toBe("Channel 4");
  });

  test.each([undefined, 0, 31, "-61"])("an rssi of %j", (rssi) => {
    expect(statusWith({ rssi })).toMatchObject({ rssi: null, isOnNetwork: true });
    expect(scanOf({ ssid: "Yard", rssi, secured: true })[0].rssi).toBeNull();
  });

  test("the rssi of a unit on no network", () => {
    expect(statusWith({ rssi: null })).toMatchObject({ rssi: null, isOnNetwork: false });
  });

  test.each([undefined, null, "2026-02-30T19:05:11", "2026-03-02", 5])("the time %j", (time) => {
    expect(statusWith({ time }).time).toBeNull();
  });

  test.each([undefined, null, "", "0.0.0.0", "255.255.255.255"])("the ip %j", (ip) => {
    expect(configWith({ ip }).address).toBeNull();
    expect(joinWith({ ip })).toEqual({ wifi: "connected", address: null });
  });

  test("rev, fw, ssid, port and hasPin", () => {
    expect(outcomeOf("getConfig", { mac: MAC, ip: ADDRESS.ip, ch: [] })).toEqual({
      mac: MAC,
      firmware: null,
      address: ADDRESS,
      ssid: null,
      hasPin: null,
      rev: null,
      channels: [],
    });
    expect(joinWith({ port: undefined }).address).toEqual(ADDRESS);
  });

  test.each([{}, { days: 0, start: "00:00", end: "00:00" }, { days: 255, start: "", end: null }])(
    "the days and hours %j of a disabled schedule",
    (fields) => {
      const { schedule } = channelWith({ schedule: { enabled: false, ...fields } });
      expect(schedule).toEqual({ ...NO_SCHEDULE, ...(fields.days === 0 && fields) });
    },
  );

  test("a row of the scan that makes no sense", () => {
    const yard = { ssid: "Yard", rssi: -60, secured: false };
    expect(scanOf(null, { rssi: -50 }, yard)).toEqual([yard]);
  });
});

describe("the app takes", () => {
  test.each(["aa:bb:cc:dd:ee:ff", "AA-BB-CC-DD-EE-FF", "aabbccddeeff"])("the mac %s", (mac) => {
    expect([statusWith({ mac }).mac, configWith({ mac }).mac]).toEqual([MAC, MAC]);
  });

  test.each(["Z", "+01:00", "-0800", ".250Z"])("the wall clock before %s", (zone) => {
    expect(statusWith({ time: `2026-03-02T19:05:11${zone}` }).time).toBe(TIME);
  });

  test("a long name, and a knob past 600 s", () => {
    const fields = { name: "x".repeat(40), knobSec: 900 };
    expect(channelWith(fields)).toMatchObject(fields);
  });

  test("bytes that are not UTF-8, as a text that can't be sent back", () => {
    const json = '{"networks":[{"ssid":"\xb2\xe2\xca\xd4"},{"ssid":"Yard"}]}';
    const { networks } = outcomeOfText("wifiScan", decodeText(Buffer.from(json, "latin1")));
    expect(networks.map(({ ssid }) => hasUndecodedBytes(ssid))).toEqual([true, false]);
  });

  test.each(["{}", "", "OK", "true", "null", '{"ok":false}', '{"ok":1,"err":null}'])(
    "%j as an acknowledgement",
    (text) => {
      for (const op of WRITES) expect(outcomeOfText(op, text)).toEqual({ ok: true });
      expect(outcomeOfText("wifiSet", text)).toEqual({ wifi: "unknown" });
    },
  );

  test.each([
    ["WRONG_PASSWORD", "WRONG_PASSWORD"],
    ["NOT_FOUND", "NOT_FOUND"],
    ["TIMEOUT", "TIMEOUT"],
    ["NO_DHCP", null],
    [undefined, null],
  ])("a join that failed with %s", (reason, read) => {
    expect(joinWith({ wifi: "failed", reason })).toEqual({ wifi: "failed", reason: read });
  });

  test.each([
    ['{"err":"BAD_PIN","left":3}', { code: "BAD_PIN", triesLeft: 3 }],
    ['{"err":"BAD_PIN","left":"few"}', { code: "BAD_PIN", triesLeft: undefined }],
    ['{"err":"LOCKED","retrySec":300}', { code: "LOCKED", retrySec: 300 }],
    ['{"err":"LOCKED"}', { code: "LOCKED", retrySec: undefined }],
    ['{"err":"BAD_TOKEN"}', { code: "BAD_TOKEN" }],
    ['{"err":"INVALID","why":"ch"}', { code: "INVALID" }],
    ['{"err":"BUSY","ok":true}', { code: "BUSY" }],
    ['{"err":"OVERHEATED"}', { code: "UNKNOWN" }],
    ['{"err":5}', { code: "UNKNOWN" }],
  ])("%s as a refusal", (text, refusal) => {
    const outcome = outcomeOfText("setManual", text);
    expect(outcome).toBeInstanceOf(RefusedError);
    expect(outcome).toMatchObject(refusal);
  });
});

describe("the app does not understand", () => {
  const withChannel = (fields) => ({ ch: [wireChannel(), wireChannel({ i: 2, ...fields })] });

  test.each([
    ["status", "ac", { ac: "MAYBE" }],
    ["status", "mac", { mac: "nope" }],
    ["status", "ch", { ch: undefined }],
    ["status", "ch", { ch: ["ON", "OFF"].map((s) => ({ i: 1, s, r: 0 })) }],
    ["status", "ch[0].s", { ch: [{ i: 1, s: "DIM", r: 0 }] }],
    ["status", "ch[0].r", { ch: [{ i: 1, s: "PENDING", r: -1 }] }],
    ["status", "ch[0].r", { ch: [{ i: 1, s: "PENDING" }] }],
    ["getConfig", "mac", { mac: undefined }],
    ["getConfig", "ch[1].mode", withChannel({ mode: "PULSE" })],
    ["getConfig", "ch[1].manualOn", withChannel({ manualOn: 0 })],
    ["getConfig", "ch[1].timeoutSec", withChannel({ timeoutSec: 601 })],
    ["getConfig", "ch[1].timeoutSource", withChannel({ timeoutSource: "RING" })],
    ["getConfig", "ch[1].knobSec", withChannel({ knobSec: -1 })],
    ["getConfig", "ch[1].schedule", withChannel({ schedule: during("08:00", "09:00", 0) })],
    ["getConfig", "ch[1].schedule.end", withChannel({ schedule: during("08:00", "24:00") })],
    ["auth", "token", { token: "" }],
    ["wifiScan", "networks", { networks: null }],
  ])("a reply to %s with a bad %s, and names both (%#)", (operation, field, fields) => {
    const outcome = replyWith(operation)(fields);
    expect(outcome).toBeInstanceOf(UnreadableReplyError);
    expect(outcome).toMatchObject({ operation, findings: [{ field }] });
  });

  test("a field, and says what belongs there but never what came", () => {
    const outcome = statusWith({ ac: "hunter2" });
    expect(outcome.findings).toEqual([{ field: "ac", expected: "one of PRESENT, LOST, UNKNOWN" }]);
    expect(outcome.message).not.toContain("hunter2");
  });
});
