import { expect, test } from "vitest";

import { PIN } from "./support/unit-rig";
import { post, serve } from "./support/server";

test("keys apply in their documented order, not in the body's", async () => {
  const { control, rpc } = await serve();
  await control({
    failNext: { op: "getConfig", err: "BUSY" },
    advanceSec: 15,
    channels: { 2: { timeoutSource: "KNOB" } },
    knobSec: { 2: 45 },
    restart: true,
    synced: false,
    time: "2026-03-03T01:00:00",
    pin: PIN,
    frozen: true,
    reset: true,
  });
  expect(await rpc({ op: "status" })).toMatchObject({ time: "2026-03-03T01:00:15", synced: false });
  await control({ advanceSec: 13, knobSec: { 2: 20 }, ac: "LOST" });
  expect((await rpc({ op: "status" })).ch[1]).toEqual({ i: 2, s: "PENDING", r: 7 });
  expect(await rpc({ op: "getConfig" })).toEqual({ err: "BUSY" });
  expect(await rpc({ op: "getConfig" })).toMatchObject({ hasPin: true, ssid: "Workshop" });
});

test("a unit's report has its contacts and its recent requests, oldest first", async () => {
  const { control, rpc, look } = await serve(2);
  await control({ pin: PIN, ac: "LOST" });
  for (const op of ["status", "getConfig", "resetChannels"]) await rpc({ op });
  expect(await look(1)).toMatchObject({
    relays: Array(6).fill(false),
    received: ["status", "getConfig", "resetChannels"],
  });
  expect(await look(2)).toMatchObject({ relays: Array(6).fill(true), received: [] });
});

test("reset brings back a factory-fresh unit with power, no faults and a running clock", async () => {
  const { control, rpc, look } = await serve(2);
  const { status: _status, ...fresh } = await look();
  await control({
    pin: PIN,
    frozen: true,
    ac: "LOST",
    knobSec: { 1: 9 },
    wifi: "silent",
    bluetooth: "away",
    swapAddressWith: 2,
    failNext: { op: "status", err: "BUSY" },
  });
  expect(await control({ reset: true })).toMatchObject(fresh);
  await control({ pin: PIN });
  expect(await rpc({ op: "status" })).toHaveProperty("ac", "PRESENT");
});

test("two units can swap addresses, and one can move to a new address", async () => {
  const { control, rpc, rpcUrl } = await serve(2);
  const [firstUrl, secondUrl] = [rpcUrl(1), rpcUrl(2)];
  const macAt = async (url) => (await rpc({ op: "status" }, url)).mac;
  const second = await control({ pin: PIN }, 2);
  const first = await control({ pin: PIN, swapAddressWith: 2 });
  expect([await macAt(firstUrl), await macAt(secondUrl)]).toEqual([second.mac, first.mac]);
  await control({ newAddress: true });
  expect(await macAt(rpcUrl(1))).toBe(first.mac);
  await expect(macAt(secondUrl)).rejects.toThrow();
});

test.each([
  [{ mains: "LOST" }, "mains"],
  [{ pin: 1234 }, "pin"],
  [{ time: "01:00" }, "time"],
  [{ knobSec: { 7: 45 } }, "knobSec"],
  [{ knobSec: { 1: 601 } }, "knobSec"],
  [{ firmware: "minimal", channels: { 1: { knobSec: 3601 } } }, "knobSec"],
  [{ replyPatch: [{ op: "status", path: "ch.__proto__" }] }, "path"],
  [{ advanceSec: -1 }, "advanceSec"],
  [{ channels: { 1: { timeout: 5 } } }, "timeout"],
  [{ failNext: { op: "setchannel", err: "BUSY" } }, "failNext.op"],
  [{ mishapNext: { op: "poll", kind: "lostReply" } }, "mishapNext.op"],
])("%j is refused whole, with a message that names %s", async (body, name) => {
  const { controlUrl, look } = await serve();
  const response = await post(`${controlUrl}/units/1`, { ac: "LOST", ...body });
  expect([response.status, (await response.json()).error]).toEqual([
    400,
    expect.stringContaining(name),
  ]);
  expect((await look()).status.ac).toBe("PRESENT");
});

test("the minimal firmware's knob goes past 600 s", async () => {
  const report = await (await serve()).control({ firmware: "minimal", knobSec: { 1: 900 } });
  expect(report.channels[0].knobSec).toBe(900);
});

test.each(["0", "2", "one"])("there is no unit %s", async (n) => {
  expect((await fetch(`${(await serve()).controlUrl}/units/${n}`)).status).toBe(404);
});

test.each([
  ["/", "text/html"],
  ["/control.js", "javascript"],
  ["/control.css", "text/css"],
])("the control page's %s is served", async (path, type) => {
  const response = await fetch((await serve()).controlUrl + path);
  expect(response.headers.get("content-type")).toContain(type);
});
