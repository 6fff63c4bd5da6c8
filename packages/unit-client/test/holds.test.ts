import { describe, expect, test } from "vitest";

import { previewHold, previewRelease } from "../src";
import { NIGHTS, NOON, PUMP, release } from "./support/hold-rig";
import { dashboard, dashboardOver, FIRMWARES, manual, PIN, recordMoves } from "./support/rig";

async function relaunch({ phone, time, unit }) {
  phone.relaunch();
  const relaunched = phone.client.unit(unit.record.id);
  const heldAtLaunch = relaunched.snapshot.get().channels[0].hold;
  relaunched.watch("open");
  await time.pass(1000);
  return { relaunched, heldAtLaunch };
}

describe.each(
  FIRMWARES.flatMap((firmware) => ["wifi", "bluetooth"].map((link) => [firmware, link])),
)("on %s firmware over %s", (firmware, link) => {
  test.each([
    ["a running pump", { timeoutSec: 120 }, false],
    ["a pump on its knob", { timeoutSource: "KNOB", knobSec: 90, timeoutSec: 7 }, false],
    ["a pump outside its schedule", { timeoutSec: 120, schedule: NIGHTS }, true],
    ["an emergency light", { mode: "AC_OFF", timeoutSec: 10 }, true],
    ["a Manual load outside its schedule", manual(true, { schedule: NIGHTS }), true],
  ])("%s moves once, at once, and gets back exactly what it had", async (_, settings, on) => {
    const rig = await dashboardOver(link, {
      firmware,
      time: NOON,
      channels: { 1: settings },
      advanceSec: 120,
    });
    const { time, unit, look, tile, outcome, phone, results } = rig;
    const [before] = look().channels;
    const moves = recordMoves(look);
    expect(tile(1).shortcut).toBe(on ? "run" : "stop");
    expect(await outcome(unit.channels.hold(1, on), 2500)).toBe("done");
    expect(tile(1)).toMatchObject({ isLive: true, isOn: on, hold: { on } });
    await time.pass(130_000);
    expect(moves()).toEqual([on ? "1 on" : "1 off"]);
    const schedule = { ...before.schedule, enabled: false };
    expect(look().channels[0]).toEqual({ ...before, ...manual(on), schedule });

    expect(await outcome(release(unit))).toBe("done");
    expect([look().channels[0], tile(1).hold]).toEqual([before, null]);
    expect(phone.storage.keys().filter((key) => key.startsWith("holds/"))).toEqual([]);
    expect(results().map((result) => result.outcome)).toEqual(["done", "done"]);
  });
});

test("a hold lasts through a relaunch, and the load returns through its own timeout", async () => {
  const rig = await dashboard(PUMP);
  await rig.outcome(rig.unit.channels.hold(1, false));
  const { relaunched, heldAtLaunch } = await relaunch(rig);
  expect(heldAtLaunch).toMatchObject({ on: false, normal: { mode: "AC_ON", timeoutSec: 120 } });
  expect(previewRelease(relaunched.snapshot.get(), 1)).toMatchObject({ on: true, inSec: 120 });
  const releasing = release(relaunched);
  await rig.phone.enterPin(PIN);
  expect(await rig.outcome(releasing)).toBe("done");
  expect(await rig.time.until(() => rig.look().relays[0], 130_000)).toBeGreaterThan(119_000);
});

test("a Manual channel that only skips its timeout has no hold", async () => {
  const { unit, tile, outcome, look, view, stored } = await dashboard({
    channels: { 1: manual(true, { timeoutSec: 120 }) },
    advanceSec: 120,
  });
  expect(tile(1).shortcut).toBeNull();
  await outcome(unit.channels.switchManual(1, false));
  expect(tile(1)).toMatchObject({ shortcut: "stop", isOn: true, state: "PENDING" });
  expect(previewHold(view(), 1, false)).toMatchObject({
    skipsTimeoutSec: 120,
    needsRelease: false,
  });
  expect(await outcome(unit.channels.hold(1, false))).toBe("done");
  expect(tile(1)).toMatchObject({ shortcut: null, isOn: false, hold: null });
  expect([look().channels[0].timeoutSec, stored().includes("holds/")]).toEqual([120, false]);
});

test.each([1, 2, 3])(
  "a run that loses write %i can be undone in full, after a relaunch",
  async (lost) => {
    const rig = await dashboard({
      time: NOON,
      channels: { 1: { timeoutSec: 120, schedule: NIGHTS } },
    });
    const { control, tap, unit, look, outcome } = rig;
    const [before] = look().channels;
    const moves = recordMoves(look);
    let writes = 0;
    control({ bluetooth: "away" });
    tap.fetch = ({ op }, send) =>
      op.startsWith("set") && (writes += 1) === lost ? new Promise(() => {}) : send();
    expect(await outcome(unit.channels.hold(1, true))).toBe(lost === 1 ? "unconfirmed" : "partial");
    expect(moves()).toEqual(lost === 3 ? ["1 on"] : []);

    const { relaunched, heldAtLaunch } = await relaunch(rig);
    expect(heldAtLaunch !== null).toBe(lost === 3);
    const releasing = release(relaunched);
    await rig.phone.enterPin(PIN);
    await outcome(releasing);
    expect({ ...look().channels[0], manualOn: false }).toEqual(before);
  },
);

test("nothing is sent if what must be restored can't be stored", async () => {
  const { unit, phone, outcome, count } = await dashboard(PUMP);
  phone.storage.write = () => {
    throw new Error("No space left");
  };
  expect([await outcome(unit.channels.hold(1, false)), count("setChannel")]).toEqual([
    "notStored",
    0,
  ]);
});

test("another phone's new mode ends the hold, is told of, and is never restored over", async () => {
  const { control, unit, tile, outcome, look, results } = await dashboard(PUMP);
  await outcome(unit.channels.hold(1, false));
  control({ channels: { 1: { mode: "AC_OFF" } } });
  await outcome(release(unit));
  expect([look().channels[0].mode, tile(1).hold]).toEqual(["AC_OFF", null]);
  expect(results().map((result) => result.outcome)).toEqual(["done", "holdEnded"]);
});

test("a timeout that is edited during a hold stays when it ends", async () => {
  const { control, time, unit, outcome, look } = await dashboard(PUMP);
  await outcome(unit.channels.hold(1, false));
  control({ channels: { 1: { timeoutSec: 30 } } });
  await time.pass(3500);
  await outcome(release(unit));
  expect(look().channels[0]).toMatchObject({ mode: "AC_ON", timeoutSec: 30 });
});

test("a held load can be held the other way, and still goes back to what it was", async () => {
  const { unit, outcome, look, tile } = await dashboard(PUMP);
  const [before] = look().channels;
  await outcome(unit.channels.hold(1, false));
  await outcome(unit.channels.hold(1, true));
  expect(tile(1)).toMatchObject({ isOn: true, hold: { on: true } });
  await outcome(release(unit));
  expect(look().channels[0]).toEqual(before);
});

test("a reset ends a hold with no notice, and a delete leaves none stored", async () => {
  const { unit, phone, outcome, tile, results } = await dashboard(PUMP);
  await outcome(unit.channels.hold(1, false));
  const resetting = unit.channels.resetAll();
  await phone.enterPin(PIN);
  await outcome(resetting);
  expect([tile(1).hold, results().map((result) => result.outcome)]).toEqual([
    null,
    ["done", "done"],
  ]);
  await outcome(unit.channels.hold(2, false));
  phone.client.removeUnit(unit.record.id);
  expect(phone.storage.keys()).toEqual([]);
});

test("the preview names what is skipped, and a power cut that a stopped light would miss", async () => {
  const { view } = await dashboard({
    channels: { 1: { mode: "AC_OFF", timeoutSec: 10, schedule: NIGHTS } },
  });
  // The load is off already, so only running it skips the timeout.
  expect(previewHold(view(), 1, true)?.skipsTimeoutSec).toBe(10);
  expect(previewHold(view(), 1, false)).toEqual({
    skipsTimeoutSec: 0,
    skipsSchedule: true,
    needsRelease: true,
    missesPowerCut: true,
  });
});

test("a scheduled Manual load that is run and then stopped gets its switch back", async () => {
  const { unit, outcome, look } = await dashboard({
    time: NOON,
    channels: { 1: manual(true, { schedule: NIGHTS }) },
  });
  const [before] = look().channels;
  await outcome(unit.channels.hold(1, true));
  await outcome(unit.channels.hold(1, false));
  await outcome(release(unit));
  expect(look().channels[0]).toEqual(before);
});

test("each of a hold's writes may meet BUSY once", async () => {
  const { control, tap, unit, outcome, look } = await dashboard(PUMP);
  let writes = 0;
  tap.fetch = ({ op }, send) => {
    if (op === "setChannel" && (writes += 1) % 2 === 1) control({ failNext: { op, err: "BUSY" } });
    return send();
  };
  expect([await outcome(unit.channels.hold(1, false)), look().channels[0].timeoutSec]).toEqual([
    "done",
    120,
  ]);
});

test("a token that is about to end is renewed before the first write", async () => {
  const { time, unit, prompt, count } = await dashboard(PUMP);
  await time.pass(unit.parts.bluetooth().session.tokenLeftMs - 150);
  void unit.channels.hold(1, false);
  await time.until(() => prompt() !== null);
  expect(count("setChannel")).toBe(0);
});

test("Stop now does not wait out an unconfirmed save on its channel", async () => {
  const { control, time, save, unit, look, outcome } = await dashboard(PUMP);
  control({ mishapNext: { op: "setChannel", kind: "notApplied" } });
  const saving = save(1, { timeoutSec: 100 });
  await time.pass(500);
  void unit.channels.hold(1, false);
  expect(await time.until(() => !look().relays[0])).toBeLessThan(200);
  expect(await outcome(saving)).toBe("unconfirmed");
});

test("holds that the storage refused to read at launch are not lost", async () => {
  const rig = await dashboard(PUMP);
  const { storage } = rig.phone;
  await rig.outcome(rig.unit.channels.hold(1, false));
  storage.read = (key) => {
    if (!key.startsWith("holds/")) return storage.entries.get(key);
    delete storage.read;
    throw new Error("I/O error");
  };
  const { relaunched, heldAtLaunch } = await relaunch(rig);
  expect([heldAtLaunch, relaunched.snapshot.get().channels[0].hold?.on]).toEqual([null, false]);
});
