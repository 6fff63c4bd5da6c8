import { describe, expect, test } from "vitest";

import { previewChanges } from "../src";
import { dashboard, FIRMWARES, manual, PIN, recordMoves } from "./support/rig";

const WEEKDAYS = { enabled: true, days: 0b0001111, start: "08:00", end: "18:00" };

describe.each(FIRMWARES)("on %s firmware", (firmware) => {
  const renamed = firmware === "minimal" ? "nameNotKept" : "done";

  test("a rename leaves off a pump that another phone stopped under the PIN sheet", async () => {
    const rig = await dashboard({ firmware, token: false, channels: { 1: manual(true) } });
    const saving = rig.save(1, { name: "Pump" });
    await rig.time.until(() => rig.prompt() !== null);
    rig.control({ channels: { 1: { manualOn: false } } });
    const moves = recordMoves(rig.look);
    await rig.phone.enterPin(PIN);
    expect([await rig.outcome(saving), moves(), rig.count("setManual")]).toEqual([renamed, [], 0]);
  });

  test("a rename keeps a timeout that another phone has just saved", async () => {
    const { control, save, outcome, look } = await dashboard({ firmware });
    control({ channels: { 1: { timeoutSec: 20 } } });
    expect(await outcome(save(1, { name: "Pump" }), 1000)).toBe(renamed);
    expect(look().channels[0].timeoutSec).toBe(20);
  });

  test("a new day and another phone's new end both stay", async () => {
    const { control, save, outcome, look } = await dashboard({
      firmware,
      channels: { 1: { schedule: WEEKDAYS } },
    });
    control({ channels: { 1: { schedule: { ...WEEKDAYS, end: "19:30" } } } });
    expect(await outcome(save(1, { days: 0b0011111 }))).toBe("done");
    expect(look().channels[0].schedule).toEqual({ ...WEEKDAYS, days: 0b0011111, end: "19:30" });
  });

  test.each([
    ["another phone changes the timeout", { channels: { 1: { timeoutSec: 0 } } }],
    ["the mains fails", { ac: "LOST", advanceSec: 30 }],
  ])("nothing is sent if, under the PIN sheet, %s", async (_, meanwhile) => {
    const rig = await dashboard({ firmware, token: false, channels: { 1: { timeoutSec: 30 } } });
    const changes = { mode: "AC_OFF" };
    const shown = previewChanges(rig.view(), 1, changes);
    const saving = rig.save(1, changes);
    await rig.time.until(() => rig.prompt() !== null);
    rig.control(meanwhile);
    await rig.phone.enterPin(PIN);
    expect([await rig.outcome(saving), rig.count("setChannel")]).toEqual(["previewChanged", 0]);
    expect(previewChanges(rig.view(), 1, changes)).toMatchObject({ kind: "switches" });
    expect(previewChanges(rig.view(), 1, changes)).not.toEqual(shown);
    expect(await rig.outcome(rig.save(1, changes))).toBe("done");
  });
});

test("an unchanged name is not sent, and nor is a save that changes nothing", async () => {
  const { save, outcome, http } = await dashboard();
  expect(await outcome(save(1, { name: " Channel 1 ", timeoutSec: 5 }))).toBe("done");
  expect(await outcome(save(1, { timeoutSec: 5 }))).toBe("done");
  expect(http.filter(({ op }) => op === "setChannel").map(({ name }) => name)).toEqual([undefined]);
});

test("hours that clash with another phone's are not sent", async () => {
  const { control, save, outcome, count } = await dashboard({
    channels: { 1: { schedule: WEEKDAYS } },
  });
  control({ channels: { 1: { schedule: { ...WEEKDAYS, end: "19:00" } } } });
  expect([await outcome(save(1, { start: "19:00" })), count("setChannel")]).toEqual(["invalid", 0]);
});

test("a save that stops between its writes is partly saved", async () => {
  const { control, time, save, phone, outcome, prompt, view } = await dashboard({
    channels: { 1: manual(true) },
  });
  control({ failNext: { op: "setChannel", err: "BAD_TOKEN" } });
  const saving = save(1, { name: "Pump", manualOn: false });
  await time.until(() => prompt()?.isRenewal);
  phone.client.pinPrompter.cancel();
  expect(await outcome(saving)).toBe("partial");
  expect(previewChanges(view(), 1, {})).toEqual({ kind: "stays", on: false });
});

test("a switch on a channel that is no longer Manual sends nothing", async () => {
  const { control, unit, phone, outcome, count } = await dashboard({
    token: false,
    channels: { 1: manual(true) },
  });
  const switching = unit.channels.switchManual(1, false);
  control({ channels: { 1: { mode: "ALWAYS" } } });
  await phone.enterPin(PIN);
  expect([await outcome(switching), count("setManual")]).toEqual(["notManual", 0]);
});

test("a read that waited out a suspended app is made again before the write", async () => {
  const { control, time, look, save, outcome, suspendFor } = await dashboard();
  const saving = save(1, { name: "Pump" });
  await time.pass(40);
  await suspendFor(2000, () => control({ channels: { 1: { timeoutSec: 20 } } }));
  expect(await outcome(saving)).toBe("done");
  expect(look().channels[0]).toMatchObject({ name: "Pump", timeoutSec: 20 });
});

test("a write does not go again over hours that someone has changed meanwhile", async () => {
  const { control, time, look, save, outcome } = await dashboard();
  control({ mishapNext: { op: "setChannel", kind: "lostRequest" } });
  const saving = save(1, { timeoutSec: 9 });
  await time.pass(200);
  const schedule = { ...look().channels[0].schedule, end: "21:00" };
  control({ channels: { 1: { schedule } } });
  expect(await outcome(saving)).toBe("unconfirmed");
  expect(look().channels[0]).toMatchObject({ timeoutSec: 0, schedule });
});

test("a write does not go again once a power cut has made its preview untrue", async () => {
  const { control, time, look, save, outcome } = await dashboard({
    channels: { 1: manual(false) },
  });
  control({ mishapNext: { op: "setChannel", kind: "lostRequest" } });
  const saving = save(1, { mode: "AC_OFF" });
  await time.pass(200);
  control({ ac: "LOST" });
  expect([await outcome(saving), look().relays[0]]).toEqual(["unconfirmed", false]);
});
