import { describe, expect, test } from "vitest";

import { dashboard, dashboardOver, PIN } from "./support/rig";

const NEW_PIN = "013579";
const LINKS = ["wifi", "bluetooth"];

test("renaming needs no PIN, and lasts", async () => {
  const { unit, phone, http } = await dashboard({ token: false });
  unit.rename("  Pump   house ");
  expect(() => unit.rename(" ")).toThrow(RangeError);
  phone.relaunch();
  expect([phone.client.unit(unit.record.id).record.name, http]).toEqual(["Pump house", []]);
});

describe.each(LINKS)("over %s, with a live token", (link) => {
  test("changing the PIN asks for the old one, and stays connected", async () => {
    const { unit, phone, time, look, view, outcome } = await dashboardOver(link);
    const changing = unit.pin.change();
    await phone.enterPin(PIN);
    await phone.enterPin(NEW_PIN);
    expect([await outcome(changing), look().pin]).toEqual(["done", NEW_PIN]);
    await time.pass(15_000);
    expect(view().link).toBe(link);
  });

  test.each([
    ["lostReply", NEW_PIN, "done"],
    ["lostRequest", PIN, "unconfirmed"],
  ])("a PIN change with a %s asks which PIN works", async (kind, pin, expected) => {
    const { unit, phone, time, control, prompt, look, count, outcome } = await dashboardOver(link);
    control({ mishapNext: { op: "setPin", kind } });
    const changing = unit.pin.change();
    await phone.enterPin(PIN);
    await phone.enterPin(NEW_PIN);
    await time.until(() => prompt()?.purpose.type === "whichPin");
    await time.pass(20_000);
    expect([look().pin, look().triesLeft, count("auth")]).toEqual([pin, 5, 1]);
    await phone.enterPin(pin);
    expect(await outcome(changing)).toBe(expected);
  });

  test("a reset asks for the PIN, and restores all six", async () => {
    const { unit, phone, view, look, outcome } = await dashboardOver(link, {
      channels: { 1: { name: "Pump", mode: "AC_OFF" }, 6: { timeoutSec: 9 } },
    });
    const resetting = unit.channels.resetAll();
    await phone.enterPin(PIN);
    expect(await outcome(resetting)).toBe("done");
    expect(view().channels.map(({ config }) => config)).toMatchObject(
      [1, 2, 3, 4, 5, 6].map((i) => ({ name: `Channel ${i}`, mode: "AC_ON", timeoutSec: 0 })),
    );
    expect(look().relays).toEqual(Array(6).fill(true));
  });

  test.each([null, "lostReply"])("a delete with mishap %s leaves nothing", async (kind) => {
    const { unit, phone, time, look, control, outcome } = await dashboardOver(link);
    const { relayMoves } = look();
    if (kind) control({ mishapNext: { op: "factoryForget", kind } });
    const deleting = phone.client.deleteUnit(unit.record.id);
    await phone.enterPin(PIN);
    expect(await outcome(deleting)).toBe("done");
    await time.pass(10_000);
    expect(look()).toMatchObject({ pin: null, bluetoothConnected: false, relayMoves });
    expect([phone.storage.keys(), phone.client.unitIds.get()]).toEqual([[], []]);
    expect(time.pendingTimers).toBe(0);
  });

  test("a wrong PIN deletes nothing", async () => {
    const { unit, phone, look, stored, outcome } = await dashboardOver(link);
    const deleting = phone.client.deleteUnit(unit.record.id);
    await phone.enterPin("0000");
    phone.client.pinPrompter.cancel();
    expect([await outcome(deleting), look().pin]).toEqual(["cancelled", PIN]);
    expect(stored()).toContain(unit.record.mac);
  });

  test("changing Wi-Fi asks for the PIN, and follows the unit to its new address", async () => {
    const { unit, phone, time, look, world, view } = await dashboardOver(link);
    const wifi = unit.changeWifi();
    await phone.enterPin(PIN);
    await time.until(() => wifi.state.get().phase === "choosing");
    const joining = wifi.join("Farmhouse", "orchard-gate-7");
    world.site.assign(world.site.unit(1), { ip: "10.1.1.4", port: 80 });
    await time.finish(joining);
    wifi.close();
    await time.pass(10_000);
    expect(look()).toMatchObject({ ssid: "Farmhouse", bluetoothConnected: false });
    expect(view()).toMatchObject({ link: "wifi", record: { ip: "10.1.1.4" } });
  });
});

test("a PIN change that was only acknowledged is not called done", async () => {
  const { unit, phone, time, control, prompt, outcome } = await dashboard();
  control({ mishapNext: { op: "setPin", kind: "notApplied" } });
  const changing = unit.pin.change();
  await phone.enterPin(PIN);
  await phone.enterPin(NEW_PIN);
  await time.until(() => prompt()?.purpose.type === "whichPin");
  phone.client.pinPrompter.cancel();
  expect(await outcome(changing)).toBe("unconfirmed");
});

test("a unit out of reach is deleted with no PIN, and said to keep its own", async () => {
  const { unit, units, phone, control, stored, outcome } = await dashboard({ units: 2 });
  control({ wifi: "silent", bluetooth: "away" });
  expect(await outcome(phone.client.deleteUnit(unit.record.id))).toBe("pinKept");
  expect(stored()).not.toContain(unit.record.id);
  expect(phone.client.unitIds.get()).toEqual([units[1].record.id]);
});

test("Cancel on the Wi-Fi change's PIN sends nothing", async () => {
  const { unit, phone, time, count, prompt } = await dashboard();
  const wifi = unit.changeWifi();
  await time.until(() => prompt() !== null);
  phone.client.pinPrompter.cancel();
  await time.pass(5000);
  expect([wifi.state.get().phase, count("wifiScan")]).toEqual(["abandoned", 0]);
});

test("closing a Wi-Fi change leaves another action's PIN sheet open", async () => {
  const { unit, phone, time, prompt } = await dashboard();
  const wifi = unit.changeWifi();
  await phone.enterPin(PIN);
  void unit.channels.resetAll();
  await time.until(() => prompt() !== null);
  wifi.close();
  expect(prompt()?.purpose.type).toBe("reset");
});

test("a new PIN that is the old one is refused, and nothing is sent", async () => {
  const { unit, phone, prompt, count } = await dashboard();
  void unit.pin.change();
  await phone.enterPin(PIN);
  await phone.enterPin(PIN);
  expect(prompt()).toMatchObject({ purpose: { type: "newPin" }, problem: { kind: "samePin" } });
  expect(count("setPin")).toBe(0);
});

test("a PIN change that may still arrive is left open, though the old PIN works", async () => {
  const { unit, phone, time, control, prompt, outcome, look } = await dashboard();
  control({ mishapNext: { op: "setPin", kind: "lateRequest", delayMs: 12_000 } });
  const changing = unit.pin.change();
  await phone.enterPin(PIN);
  await phone.enterPin(NEW_PIN);
  await time.until(() => prompt()?.purpose.type === "whichPin");
  await phone.enterPin(PIN);
  expect(await outcome(changing)).toBe("unconfirmed");
  await time.until(() => look().pin === NEW_PIN, 5000);
});

test("a unit that is too busy to forget its PIN stays, until it is removed anyway", async () => {
  const { unit, phone, control, outcome, look } = await dashboard();
  for (const _ of [1, 2]) control({ failNext: { op: "factoryForget", err: "BUSY" } });
  const deleting = phone.client.deleteUnit(unit.record.id);
  await phone.enterPin(PIN);
  expect([await outcome(deleting), look().pin]).toEqual(["busy", PIN]);
  expect(phone.client.unitIds.get()).toEqual([unit.record.id]);
  expect(phone.client.removeUnit(unit.record.id).outcome).toBe("pinKept");
  expect(phone.storage.keys()).toEqual([]);
});

test("a delete that keeps the PIN asks for it, and sends the unit nothing else", async () => {
  const { unit, phone, outcome, look } = await dashboard();
  const deleting = phone.client.deleteUnit(unit.record.id, { keepsPin: true });
  await phone.enterPin(PIN);
  expect([await outcome(deleting), look().pin, phone.storage.keys()]).toEqual(["done", PIN, []]);
  expect(look().received.filter((op) => op !== "status" && op !== "getConfig")).toEqual(["auth"]);
});
