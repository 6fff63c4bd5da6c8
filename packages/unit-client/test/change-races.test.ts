import { expect, test } from "vitest";

import { dashboard, dashboardOver, manual, PIN, recordMoves } from "./support/rig";

const IN_MANUAL = { channels: { 1: manual(false) } };

test("entering Manual keeps the load off although the toggle changed since the last poll", async () => {
  const { control, save, outcome, look } = await dashboard({ channels: { 1: { mode: "AC_OFF" } } });
  control({ channels: { 1: { manualOn: true } } });
  const moves = recordMoves(look);
  expect([await outcome(save(1, manual(false))), moves()]).toEqual(["done", []]);
});

test("a save is not called done if another phone undoes the toggle under it", async () => {
  const { world, control, save, outcome } = await dashboard();
  world.site.unit(1).onExchange = ({ op }) => {
    if (op === "setChannel") control({ channels: { 1: { manualOn: true } } });
  };
  expect(await outcome(save(1, manual(false)))).toBe("partial");
});

test("the second write stays unsent if the channel has changed since the first", async () => {
  const { world, control, save, outcome, count } = await dashboard();
  world.site.unit(1).onExchange = ({ op }) => {
    if (op === "setManual") control({ channels: { 1: { timeoutSec: 30 } } });
  };
  expect([await outcome(save(1, manual(true))), count("setChannel")]).toEqual(["partial", 0]);
});

test("a tap that is taken back before it can be sent never closes the relay", async () => {
  const { control, time, unit, outcome, look } = await dashboard(IN_MANUAL);
  const moves = recordMoves(look);
  control({ failNext: { op: "setManual", err: "BUSY" } });
  void unit.channels.switchManual(1, true);
  await time.pass(500);
  expect([await outcome(unit.channels.switchManual(1, false)), moves()]).toEqual(["done", []]);
});

test("a save that was told BUSY reads the config again before it is sent again", async () => {
  const { control, time, save, outcome, look } = await dashboard();
  control({ failNext: { op: "setChannel", err: "BUSY" } });
  const saving = save(1, { name: "Pump" });
  await time.pass(500);
  control({ channels: { 1: { timeoutSec: 20 } } });
  expect(await outcome(saving)).toBe("done");
  expect(look().channels[0]).toMatchObject({ name: "Pump", timeoutSec: 20 });
});

test("the rest of a Bluetooth write is not sent after a suspension", async () => {
  const { time, unit, suspendFor, outcome, count } = await dashboardOver("bluetooth", {
    ...IN_MANUAL,
    maxMtu: 23,
  });
  const switching = unit.channels.switchManual(1, true);
  await time.until(() => unit.channels.writeLog.mayLand(1));
  await time.pass(100);
  await suspendFor(60_000);
  expect(await outcome(switching)).toBe("unconfirmed");
  await time.pass(10_000);
  expect(count("setManual")).toBe(0);
});

test.each([0, -3_600_000])(
  "a change that was not sent before a suspension never is, with the clock moved %i ms",
  async (offsetMs) => {
    const { time, unit, suspendFor, outcome, count, phoneClock } = await dashboard(IN_MANUAL);
    const switching = unit.channels.switchManual(1, true);
    await time.pass(10);
    await suspendFor(60_000, () => (phoneClock.offsetMs = offsetMs));
    expect(await outcome(switching)).toBe("expired");
    await time.pass(10_000);
    expect(count("setManual")).toBe(0);
  },
);

test("a new PIN is not tried long after it was set", async () => {
  const { time, phone, unit, suspendFor, outcome, look, count } = await dashboard();
  const changing = unit.pin.change();
  await phone.enterPin(PIN);
  await phone.enterPin("1357");
  await time.until(() => look().pin === "1357");
  await suspendFor(60_000);
  expect([await outcome(changing), count("auth")]).toEqual(["unconfirmed", 1]);
});

test("a PIN sheet stays with its unit while another unit waits for one", async () => {
  const { time, phone, units, prompt } = await dashboard({ units: 2 });
  const resets = units.map((unit) => unit.channels.resetAll());
  for (const { record } of units) {
    await time.pass(1000);
    expect(prompt().unitName).toBe(record.name);
    await phone.enterPin(PIN);
  }
  expect(await time.finish(Promise.all(resets))).toMatchObject(Array(2).fill({ outcome: "done" }));
});

test("one PIN serves the changes that were waiting behind its sheet", async () => {
  const { time, phone, save, count } = await dashboard({ token: false });
  const saves = [save(1, { name: "Pump" }), save(2, { name: "Lamp" })];
  await phone.enterPin(PIN);
  expect(await time.finish(Promise.all(saves))).toMatchObject(Array(2).fill({ outcome: "done" }));
  expect(count("auth")).toBe(1);
});

test("disposing of the client ends its queued actions, and opens no PIN sheet", async () => {
  const { time, phone, unit, prompt } = await dashboard();
  const resets = [unit.channels.resetAll(), unit.channels.resetAll()];
  phone.client.dispose();
  const results = await time.finish(Promise.all(resets));
  expect([results.map(({ outcome }) => outcome), prompt()]).toEqual([
    ["cancelled", "cancelled"],
    null,
  ]);
});

test("BUSY on the read before a write is tried again", async () => {
  const { control, time, unit, leave, outcome } = await dashboard(IN_MANUAL);
  leave();
  await time.pass(10_000);
  control({ bluetooth: "away", failNext: { op: "getConfig", err: "BUSY" } });
  expect(await outcome(unit.channels.switchManual(1, true))).toBe("done");
});

test("deleting an unreachable unit does not claim that it has no PIN", async () => {
  const { control, time, phone, unit, view, outcome } = await dashboard();
  control({ pin: null });
  unit.reload();
  await time.until(() => view().connection === "needsSetup");
  control({ pin: PIN, wifi: "silent", bluetooth: "away" });
  expect(await outcome(phone.client.deleteUnit(unit.record.id))).toBe("pinMaybeKept");
});

test("a disposed client does not go on with a change of PIN", async () => {
  const { phone, unit, outcome, look } = await dashboard();
  const changing = unit.pin.change();
  await phone.enterPin(PIN);
  await phone.enterPin("1357");
  phone.client.dispose();
  expect([await outcome(changing), look().pin]).toEqual(["cancelled", PIN]);
});

test("a change that may have taken is unconfirmed, even if the unit now needs setup", async () => {
  const { world, control, unit, outcome } = await dashboard(IN_MANUAL);
  world.site.unit(1).onExchange = ({ op }) => {
    if (op === "setManual") control({ pin: null, ...IN_MANUAL });
  };
  expect(await outcome(unit.channels.switchManual(1, true))).toBe("unconfirmed");
});
