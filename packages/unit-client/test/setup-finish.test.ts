import { describe, expect, test } from "vitest";

import { dashboard, newRig, PIN } from "./support/rig";
import { expectNothingLeft, HOME, setupAt } from "./support/setup-rig";

test("finishing saves the unit, which is then live over Wi-Fi", async () => {
  const { setup, phone, time, look } = await setupAt("name");
  expect([phone.storage.keys(), look().bluetoothConnected]).toEqual([[], false]);
  const unit = phone.client.unit(setup.finish(" Pump house "));
  const { mac, bleId, address } = look();
  expect(unit.record).toMatchObject({ name: "Pump house", mac, bleId, ...address });
  unit.watch("listed");
  await time.until(() => unit.snapshot.get().link === "wifi", 500);
});

test("a name takes 1 to 32 characters", async () => {
  const { setup, phone } = await setupAt("name");
  for (const name of [" ", "x".repeat(33)]) expect(() => setup.finish(name)).toThrow(RangeError);
  expect(phone.client.unit(setup.finish("💡".repeat(32))).record.name).toBe("💡".repeat(32));
});

test.each([
  [{ mishapNext: { op: "getConfig", kind: "lostRequest" } }, "reached"],
  [{ wifi: "silent" }, "noAnswer"],
  [{ reportedIp: "203.0.113.5" }, "notLocal"],
])("with %j the first Wi-Fi request ends as %s, and setup can finish", async (controls, lan) => {
  const { setup, control, join, time, step, phone } = await setupAt("wifi");
  control(controls);
  await join(...HOME);
  await time.until(() => step().lan !== "checking");
  expect(step().lan).toBe(lan);
  expect([setup.finish("Barn")]).toEqual(phone.client.unitIds.get());
});

test("the LAN check goes on while the step is open, and stops with it", async () => {
  const { setup, control, join, time, step, http } = await setupAt("wifi");
  control({ wifi: "silent" });
  await join(...HOME);
  await time.pass(60_000);
  expect(step().lan).toBe("noAnswer");
  control({ wifi: "up" });
  await time.until(() => step().lan === "reached", 6000);

  control({ wifi: "silent" });
  setup.backToNetworks();
  await time.pass(1000);
  setup.wifi.keepCurrentNetwork();
  await time.pass(1000);
  setup.close();
  const sent = http.length;
  await time.pass(30_000);
  expect(http).toHaveLength(sent);
});

test("an address that is not local gets no request", async () => {
  const { step, http } = await setupAt("name", { reportedIp: "203.0.113.5" });
  expect([step().lan, http]).toEqual(["notLocal", []]);
});

test("a network that the phone can't reach can be swapped for another", async () => {
  const { setup, control, join, time, step, wifi } = await setupAt("name", { wifi: "silent" });
  setup.backToNetworks();
  await time.until(() => wifi().phase === "choosing");
  expect([step().name, wifi().networks.length]).toEqual(["wifi", 3]);
  control({ wifi: "up" });
  await join("Farmhouse", "orchard-gate-7");
  await time.until(() => step().lan === "reached");
  expect(step().ssid).toBe("Farmhouse");
});

describe("Bluetooth only", () => {
  test.each([
    ["is empty", { networks: [] }],
    ["fails", { failNext: { op: "wifiScan", err: "INVALID" } }],
    ["is on the minimal firmware", { firmware: "minimal" }],
  ])("when the scan %s, the unit goes live with no PIN and no HTTP", async (_, controls) => {
    const { setup, step, phone, time, http } = await setupAt("wifi", controls);
    setup.useBluetoothOnly();
    expect(step()).toMatchObject({ name: "name", address: null, lan: null });
    const unit = phone.client.unit(setup.finish("Barn"));
    await time.pass(500);
    unit.watch("open");
    await time.until(() => unit.snapshot.get().link === "bluetooth", 2000);
    expect([unit.snapshot.get().isBluetoothOnly, http]).toEqual([true, []]);
  });

  test("a unit that nobody opens afterwards is let go", async () => {
    const { setup, time, look } = await setupAt("wifi");
    setup.useBluetoothOnly();
    setup.finish("Barn");
    await time.until(() => !look().bluetoothConnected, 4000);
  });

  test("a unit that turns out to be on a network is used there", async () => {
    const { setup, phone, time, look } = await setupAt("wifi", { pin: PIN });
    setup.useBluetoothOnly();
    const unit = phone.client.unit(setup.finish("Barn"));
    unit.watch("open");
    await time.until(() => unit.snapshot.get().link === "wifi", 5000);
    expect(unit.record).toMatchObject(look().address);
  });

  test("a saved unit that is added again in an outage keeps its address", async () => {
    const rig = await dashboard({ level: "listed" });
    const { ip, port } = rig.unit.record;
    rig.leave();
    await rig.time.pass(2000);
    const { setup } = await setupAt("wifi", { wifi: "down" }, rig);
    setup.useBluetoothOnly();
    setup.finish("Barn");
    expect(rig.unit.record).toMatchObject({ name: "Barn", ip, port });
  });
});

test("a saved unit that joins another network is followed there, though setup is left", async () => {
  const rig = await dashboard({ level: "listed" });
  rig.leave();
  await rig.time.pass(2000);
  const { setup, join } = await setupAt("wifi", {}, rig);
  rig.world.site.assign(rig.world.site.unit(1), { ip: "10.0.0.8", port: 80 });
  await join("Farmhouse", "orchard-gate-7");
  setup.close();
  expect(rig.view()).toMatchObject({ ssid: "Farmhouse", record: { ip: "10.0.0.8" } });
});

test("a name that another unit has is told, however it is typed", async () => {
  const { phone, units } = await dashboard({ units: 2 });
  const [first, second] = units.map(({ record }) => record.id);
  units[0].rename("Café");
  const isTaken = (id) => phone.client.isNameTaken(" CAFE\u0301 ", id);
  expect([isTaken(null), isTaken(second), isTaken(first)]).toEqual([true, true, false]);
  expect(phone.client.isNameTaken("Cafe", null)).toBe(false);
});

test("adding a saved unit again updates its one record", async () => {
  const rig = await dashboard({ level: "listed" });
  const { id, addedAt, name } = rig.unit.record;
  rig.control({ pin: null });
  rig.world.site.assign(rig.world.site.unit(1), { ip: "10.0.0.8", port: 80 });
  const { setup, step } = await setupAt("name", {}, rig);
  expect(step()).toMatchObject({ unit: { savedName: name }, saved: { id } });
  setup.finish("Barn");
  await rig.time.until(() => rig.view().link === "wifi", 4000);
  rig.phone.relaunch();
  expect(rig.phone.client.unitIds.get()).toEqual([id]);
  expect(rig.phone.client.unit(id).record).toMatchObject({ name: "Barn", ip: "10.0.0.8", addedAt });
});

describe("leaving", () => {
  /** Each starts something from a step, and leaves it running. */
  const MOMENTS = [
    ["scan", "scanning", () => {}],
    ["scan", "connecting", ({ setup, found }) => setup.choose(found()[0])],
    ["pin", "typing", () => {}],
    ["pin", "sending the PIN", ({ setup }) => setup.pinPrompter.submit(PIN)],
    ["wifi", "choosing", () => {}],
    ["wifi", "rescanning", ({ setup }) => setup.wifi.rescan()],
    [
      "wifi",
      "asking for the PIN again",
      ({ setup, control }) => {
        control({ advanceSec: 300 });
        return setup.wifi.rescan();
      },
    ],
    ["name", "naming", () => {}],
  ];

  test.each(MOMENTS)("%s while %s leaves nothing, and setup runs again", async (at, _, begin) => {
    for (const afterMs of [0, 70, 140, 400]) {
      const rig = await setupAt(at);
      void begin(rig);
      await rig.time.pass(afterMs);
      rig.setup.close();
      const { received } = rig.look();
      await expectNothingLeft(rig);
      expect(rig.look().received).toEqual(received);

      const unit = await rig.phone.addUnit(rig.world.site.unit(1), PIN);
      expect(unit.record.ip).toBe("192.168.1.11");
    }
  });
});

test("no PIN, token or Wi-Fi password is ever written, or put in a URL", async () => {
  const rig = newRig();
  const { phone, time, http, outcome } = rig;
  const [firstPin, secondPin] = ["905173", "618290"];
  const secrets = [firstPin, secondPin, HOME[1]];
  const written = [];
  const write = phone.storage.write.bind(phone.storage);
  phone.storage.write = (key, value) => write(key, value, written.push(key, value));
  rig.world.site.unit(1).onExchange = (_, { token }) => token && secrets.push(token);

  const unit = await phone.addUnit(rig.world.site.unit(1), firstPin);
  unit.watch("open");
  const changing = unit.pin.change();
  await phone.enterPin(firstPin);
  await phone.enterPin(secondPin);
  expect(await outcome(changing)).toBe("done");
  await outcome(unit.channels.switchManual(1, true));
  await time.pass(120_000);

  // A random id could hold six such digits.
  const exposed = JSON.stringify([written, http.map(({ url }) => url), unit.snapshot.get()])
    .split(unit.record.id)
    .join();
  expect([secrets.length, written.length > 0]).toEqual([6, true]);
  expect(secrets.filter((secret) => exposed.includes(secret))).toEqual([]);
});
