import { expect, test, vi } from "vitest";

import { TYPICAL_LINK, VirtualRadio } from "../src";
import { unitRig } from "./support/unit-rig";

const line = (request) => Buffer.from(`${JSON.stringify(request)}\n`);
const STATUS = line({ op: "status" });

async function connected(controls = {}) {
  const rig = unitRig(controls);
  const radio = new VirtualRadio(rig.site, TYPICAL_LINK);
  const [chunks, onLost] = [[], vi.fn()];
  const connection = radio.connect(rig.unit.bleId, onLost);
  await rig.time.finish(connection.opened);
  connection.listen((chunk) => chunks.push(chunk));
  const write = (bytes) => rig.time.finish(connection.write(bytes));
  const reply = async () => {
    await rig.time.until(() => chunks.at(-1)?.at(-1) === 0x0a);
    return JSON.parse(Buffer.concat(chunks.splice(0)).toString());
  };
  return { ...rig, radio, connection, chunks, onLost, write, reply };
}

test.each([
  [{}, null, 20],
  [{}, 517, 182],
  [{}, 100, 97],
  [{ maxMtu: 23 }, 517, 20],
  [{ maxMtu: 517 }, 517, 512],
])("with %j and an MTU request of %s, values hold %i bytes", async (controls, wanted, size) => {
  const { connection, time, write, chunks, look } = await connected(controls);
  const padded = (length) => Buffer.from(`${'{"op":"getConfig"}'.padEnd(length - 1)}\n`);
  if (wanted) await time.finish(connection.requestMtu(wanted));

  await expect(write(padded(size + 1))).rejects.toMatchObject({ kind: "dropped" });
  await write(padded(size));
  await time.pass(3000);
  expect(look().received).toEqual(["getConfig"]);
  expect(Math.max(...chunks.map(({ length }) => length))).toBe(size);
  expect(JSON.parse(Buffer.concat(chunks).toString()).ch).toHaveLength(6);
});

test("an overlong line gets one INVALID, and the next line is answered", async () => {
  const { write, reply } = await connected();
  for (let sent = 0; sent < 1100; sent += 20) await write(Buffer.alloc(20, "x"));
  await write(Buffer.from("\n"));
  expect(await reply()).toEqual({ err: "INVALID" });
  await write(STATUS);
  expect(await reply()).toHaveProperty("ac");
});

test("a unit advertises only while it is in range and has no phone", async () => {
  const { radio, connection, time, control, onLost } = await connected();
  const isHeard = async () => {
    const onFound = vi.fn();
    const stop = radio.scan(onFound, () => {});
    await time.pass(1000);
    stop();
    return onFound.mock.calls.length > 0;
  };
  expect(await isHeard()).toBe(false);
  connection.close();
  expect(await isHeard()).toBe(true);
  control({ bluetooth: "away" });
  expect(await isHeard()).toBe(false);
  expect(onLost).not.toHaveBeenCalled();
  expect(time.pendingTimers).toBe(0);
});

test.each([
  ["a restart", ({ control }) => control({ restart: true })],
  ["walking away", ({ control }) => control({ bluetooth: "away" })],
  ["turning Bluetooth off", ({ radio }) => radio.setState("off")],
])("%s drops the connection", async (_, happen) => {
  const rig = await connected();
  happen(rig);
  expect(rig.onLost).toHaveBeenCalledOnce();
  await expect(rig.write(STATUS)).rejects.toMatchObject({ kind: "dropped" });
});

test.each([
  ["refused", "pairingRefused"],
  ["stale", "pairingStale"],
])("a %s pairing fails the first write", async (pairing, kind) => {
  const { write } = await connected({ pairing });
  await expect(write(STATUS)).rejects.toMatchObject({ kind });
});

test.each([
  [{ trailingNul: true }, "}\n\0"],
  [{ firmware: "minimal" }, "}\r\n\0"],
])("with %j a line ends in %j", async (controls, ending) => {
  const { write, time, chunks } = await connected(controls);
  await write(STATUS);
  await time.pass(1000);
  expect(Buffer.concat(chunks).toString().slice(-ending.length)).toBe(ending);
});

test("the minimal firmware's hang-up is a lost connection with no reply", async () => {
  const { write, time, chunks, onLost } = await connected({ firmware: "minimal", pin: "1234" });
  await write(STATUS);
  await time.pass(1000);
  expect([onLost.mock.calls.length, chunks]).toEqual([1, []]);
});

test.each([
  [false, []],
  [true, [25_000]],
])("with limitScans %s, scans every 5 s are refused at %j", async (limitScans, expected) => {
  const { site, time } = unitRig();
  const radio = Object.assign(new VirtualRadio(site, TYPICAL_LINK), { limitScans });
  const refusedAt = [];
  for (let at = 0; at <= 30_000; at += 5000) {
    const stop = radio.scan(vi.fn(), (fault) => fault === "tooOften" && refusedAt.push(at));
    await time.pass(5000);
    stop();
  }
  expect(refusedAt).toEqual(expected);
});

test("the report counts connects and scans, and overlapping busy time once", async () => {
  const { radio, time } = await connected();
  const scanStartedAt = time.now() + 10_000;
  await time.pass(10_000);
  const stopScan = radio.scan(vi.fn(), vi.fn());
  const searching = ["far-1", "far-2"].map((id) => radio.connect(id, vi.fn()));
  await time.pass(1000);
  stopScan();
  await time.pass(2000);
  for (const connection of searching) connection.close();
  await time.pass(10_000);
  expect(radio.report()).toEqual({
    connectsStarted: 3,
    mostConnections: 3,
    mostOpening: 2,
    scansStarted: 1,
    scanStartTimes: [scanStartedAt],
    busyMs: TYPICAL_LINK.bluetoothConnectMs + 3000,
  });
});
