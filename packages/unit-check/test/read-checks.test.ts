import { expect, test } from "vitest";

import { parseAddress } from "../src/arguments";
import { checkRig } from "./support/check-rig";

const patched = (op, path, value) => ({ replyPatch: [{ op, path, value }] });

test("the standard firmware agrees in everything, and is only read", async () => {
  const { run, look } = checkRig();
  expect(await run()).toMatchObject({ exitCode: 0, copes: [], failures: [] });
  expect(look().received).toEqual(["status", "getConfig"]);
});

test("the app copes with the minimal firmware, and each departure is named", async () => {
  const { exitCode, copes, failures } = await checkRig({ firmware: "minimal" }).run();
  expect([exitCode, failures]).toEqual([0, []]);
  expect(copes.map((line) => line.split(":")[0])).toEqual([
    ...["time", "mac", "rev"].map((field) => `status ${field}`),
    ...["mac", "fw", "port", "ssid", "hasPin", "rev"].map((field) => `getConfig ${field}`),
    ...[0, 2, 3, 4, 5].map((position) => `getConfig ch[${position}].name`),
  ]);
});

test.each([
  [patched("status", "rssi", 31), "status rssi: expected whole dBm, below 0"],
  [patched("status", "ch[5]"), "status ch: expected six channels"],
  [patched("status", "ch[0].r", 4), "status ch[0].r: expected 0 outside PENDING"],
  [patched("status", "rev", "other"), "status rev: expected the config's"],
  [patched("status", "ch[0].s", "OFF"), "status ch[0].s: expected a state that channel 1's"],
  [patched("getConfig", "ip", "0.0.0.0"), "getConfig ip: expected 192.168.1.11"],
  [patched("getConfig", "ssid", "\udcb2"), "getConfig: expected UTF-8"],
  [patched("getConfig", "ch[0].knobSec", 900), "getConfig ch[0].knobSec: expected at most 600"],
])("the app copes with %j", async (controls, line) => {
  const result = await checkRig(controls).run();
  expect(result).toMatchObject({ exitCode: 0, copes: [expect.stringContaining(line)] });
});

test("the app copes with an HTTP status other than 200", async () => {
  const fetch = (send) => async (url, options) => ({ ...(await send(url, options)), status: 202 });
  const { exitCode, copes } = await checkRig().run({ fetch });
  expect([exitCode, copes[0]]).toEqual([0, "status: expected HTTP status 200, got 202"]);
});

test.each([
  [patched("getConfig", "mac"), "getConfig mac: expected a value of type string"],
  [
    patched("getConfig", "ch[3].mode", "ECO"),
    "getConfig ch[3].mode: expected one of AC_ON, AC_OFF",
  ],
  [patched("getConfig", "port", 8080), "getConfig port: expected 80"],
  [{ reportedIp: "192.168.4.1" }, "getConfig ip: expected 192.168.1.11"],
  [patched("status", "ch[1].s", 1), "status ch[1].s: expected one of ON, OFF, PENDING"],
  [patched("status", "mac", "AA:BB:CC:DD:EE:FF"), "status mac: expected the config's"],
  [{ failNext: { op: "status", err: "BAD_TOKEN" } }, "status err: expected none, got BAD_TOKEN"],
  [{ mishapNext: { kind: "lostReply" } }, "status: expected a reply within 3 s"],
  [{ mishapNext: { kind: "cutReply" } }, "status: expected whole JSON"],
  [{ mishapNext: { kind: "endlessReply" } }, "status: expected whole JSON of at most 16384 bytes"],
])("the app can't work with %j, so no PIN is asked for", async (controls, line) => {
  const { run, look } = checkRig(controls);
  const result = await run({ channel: 2, askPin: () => expect.unreachable() });
  expect(result).toMatchObject({ exitCode: 1, failures: [expect.stringContaining(line)] });
  expect(look().received).toEqual(["status", "getConfig"]);
});

test("one BUSY is waited out, as in the app", async () => {
  const result = await checkRig({ failNext: { op: "status", err: "BUSY" } }).run();
  expect(result).toMatchObject({ exitCode: 0, failures: [] });
});

test.each([
  ["192.168.1.40", { ip: "192.168.1.40", port: 80 }],
  [" 10.0.0.7:8080 ", { ip: "10.0.0.7", port: 8080 }],
])("the address %j is taken", (text, address) => {
  expect(parseAddress(text)).toEqual(address);
});

test.each([
  "203.0.113.9",
  "relay.local",
  "192.168.1.0/24",
  "192.168.1.4:0",
  "192.168.1.4:",
  "[::1]",
  "",
])("the address %j is refused", (text) => {
  expect(() => parseAddress(text)).toThrow("one local IPv4 address");
});
