import { expect, test } from "vitest";

import { factorySettings } from "@relay-control/unit-protocol";

import { openDashboard, PIN } from "./open-dashboard";

const MANUAL_OFF = { ...factorySettings(1), mode: "MANUAL", manualOn: false };
const IN_MANUAL = { controls: { channels: { 1: MANUAL_OFF } } };

test("a Manual save keeps the load off although the toggle changed since the last poll", async () => {
  const { world, time, owner } = await openDashboard(IN_MANUAL);
  world.control(1, { channels: { 1: { mode: "AC_OFF", manualOn: true } } });
  const movesBefore = world.inspect(1).relayMoves;

  expect(await time.finish(owner.channels.save(1, { ...MANUAL_OFF, name: "Pump" }))).toBe("done");
  expect(world.inspect(1).relayMoves).toEqual(movesBefore);
});

test("a save is not confirmed if another phone undoes its first write", async () => {
  const { world, time, owner } = await openDashboard();
  world.site.unit(1).onExchange = ({ op }) => {
    if (op === "setChannel") world.control(1, { channels: { 1: { manualOn: true } } });
  };
  expect(await time.finish(owner.channels.save(1, MANUAL_OFF))).toBe("unconfirmed");
});

test("a tap that is taken back before it can be sent never closes the relay", async () => {
  const { world, time, owner } = await openDashboard(IN_MANUAL);
  const movesBefore = world.inspect(1).relayMoves;
  world.control(1, { failNext: { op: "setManual", err: "BUSY" } });
  void owner.channels.switchManual(1, true);
  await time.pass(500);

  expect(await time.finish(owner.channels.switchManual(1, false))).toBe("done");
  expect(world.inspect(1).relayMoves).toEqual(movesBefore);
});

test("the rest of a Bluetooth write is not sent after a suspension", async () => {
  const scene = await openDashboard({ controls: { ...IN_MANUAL.controls, maxMtu: 23 } });
  const { world, time, owner } = scene;
  await scene.moveToBluetooth();
  const outcome = owner.channels.switchManual(1, true);
  await time.pass(4 * world.link.bluetoothWriteMs - 10);
  await scene.suspendFor(60_000);

  expect(await time.finish(outcome)).toBe("unconfirmed");
  await time.pass(10_000);
  expect(world.inspect(1).received).not.toContain("setManual");
});

test("a new PIN is not tried long after it was set", async () => {
  const { world, time, phone, owner, suspendFor } = await openDashboard();
  const outcome = owner.pin.change("1357");
  await phone.enterPin(PIN);
  await time.until(() => world.inspect(1).pin === "1357");
  await suspendFor(60_000);
  await time.pass(1000);

  expect(phone.client.pinDesk.prompt.get()?.purpose).toBe("whichPin");
  await phone.enterPin("1357");
  expect(await outcome).toBe("done");
});

test("a PIN sheet stays with its unit while another unit waits for one", async () => {
  const { time, phone, owners } = await openDashboard({ units: 2 });
  const outcomes = owners.map((owner) => owner.channels.resetAll());
  for (const { record } of owners) {
    await time.pass(1000);
    expect(phone.client.pinDesk.prompt.get()?.unitName).toBe(record.name);
    await phone.enterPin(PIN);
  }
  expect(await time.finish(Promise.all(outcomes))).toEqual(["done", "done"]);
});

test("disposing of the client ends its queued actions, and opens no PIN sheet", async () => {
  const { time, phone, owner } = await openDashboard();
  const outcomes = [owner.channels.resetAll(), owner.channels.resetAll()];
  phone.client.dispose();

  expect(await time.finish(Promise.all(outcomes))).toEqual(["cancelled", "cancelled"]);
  expect(phone.client.pinDesk.prompt.get()).toBeNull();
});

test("BUSY on the check of an address is tried again", async () => {
  const { world, time, owner, leave } = await openDashboard(IN_MANUAL);
  leave();
  await time.pass(10_000);
  world.control(1, { bluetooth: "away", failNext: { op: "getConfig", err: "BUSY" } });
  expect(await time.finish(owner.channels.switchManual(1, true))).toBe("done");
});

test("a Manual save over Bluetooth asks for the PIN when the unit has restarted", async () => {
  const { world, time, phone, owner, moveToBluetooth } = await openDashboard();
  await moveToBluetooth();
  world.control(1, { restart: true });
  const outcome = owner.channels.save(1, MANUAL_OFF);
  await phone.enterPin(PIN);
  expect(await time.finish(outcome)).toBe("done");
});

test("deleting an unreachable unit does not claim that it has no PIN", async () => {
  const { world, time, phone, owner, shown } = await openDashboard();
  world.control(1, { pin: null });
  owner.reload();
  await time.until(() => shown().reach === "needsSetup");
  world.control(1, { pin: PIN, wifi: "silent", bluetooth: "away" });
  expect(await time.finish(phone.client.deleteUnit(owner.record.id))).toBe("maybeKept");
});

test("a disposed client does not go on with a change of PIN", async () => {
  const { world, time, phone, owner } = await openDashboard();
  const outcome = owner.pin.change("1357");
  await phone.enterPin(PIN);
  phone.client.dispose();

  expect(await time.finish(outcome)).toBe("unreachable");
  expect(world.inspect(1).pin).toBe(PIN);
});

test("a change that may have taken is unconfirmed, even if the unit now needs setup", async () => {
  const { world, time, owner } = await openDashboard(IN_MANUAL);
  world.site.unit(1).onExchange = ({ op }) => {
    if (op === "setManual") world.control(1, { pin: null, channels: { 1: MANUAL_OFF } });
  };
  expect(await time.finish(owner.channels.switchManual(1, true))).toBe("unconfirmed");
});
