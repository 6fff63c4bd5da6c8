import { describe, expect, test } from "vitest";

import { HOME_NETWORK } from "@relay-control/unit-stand-in";

import { distinct, manual, newRig, PIN, TOKEN_LIFE_MS } from "./support/rig";
import { devices, outage } from "./support/site-rig";

test("without a token, rows are marked nearby by a scan alone, for as long as they are", async () => {
  const { time, phone, rows, control, prompt, killRouter } = await devices(3, { token: false });
  const before = phone.radio.report();
  const { permissionRequests } = phone.radio;
  control({ bluetooth: "away" }, 3);
  killRouter();
  await time.pass(12_000);
  expect(rows().map(({ isNearby }) => isNearby)).toEqual([true, true, false]);
  expect(rows().map(({ isReachable }) => isReachable)).toEqual([true, true, false]);
  control({ bluetooth: "away" }, 1);
  await time.until(() => !rows()[0].isNearby, 12_000);
  await time.pass(600_000);
  expect(rows().map(({ bluetooth }) => bluetooth)).toEqual(["away", "needsPin", "away"]);
  expect([phone.radio.report().connectsStarted, phone.radio.permissionRequests, prompt()]).toEqual([
    before.connectsStarted,
    permissionRequests,
    null,
  ]);
});

test.each(["off", "denied", "locationOff"])(
  "a radio that is %s is named once, until it is mended",
  async (state) => {
    const { time, phone, status, killRouter } = await devices(2, { token: false });
    phone.radio.setState(state);
    killRouter();
    await time.pass(10_000);
    expect(status()).toMatchObject({ radioObstacle: state, needPinIds: [] });
    phone.radio.setState("ready");
    await time.until(() => status().needPinIds.length === 2, 3000);
    expect(status().radioObstacle).toBeNull();
  },
);

test("with tokens six rows stay live on four connections, opened one at a time", async () => {
  const { time, phone, rows, killRouter, list, units } = await devices(6);
  killRouter();
  await time.until(() => rows().every(({ link }) => link === "bluetooth"), 10_000);
  const links = [];
  for (const { snapshot } of units) snapshot.subscribe(({ link }) => links.push(link));
  await time.pass(120_000);
  expect(distinct(links)).toEqual(["bluetooth"]);
  expect(phone.radio.report()).toMatchObject({ mostConnections: 4, mostOpening: 1 });

  await time.pass(TOKEN_LIFE_MS);
  expect(rows().filter(({ link }) => link)).toHaveLength(4);
  expect(rows().filter(({ isNearby }) => isNearby)).toHaveLength(2);
  list.stop();
  await time.pass(4000);
  expect([phone.radio.connectionCount, time.pendingTimers]).toEqual([0, 0]);
});

test.each([0, 1000, 2000, 3000, 4000, 5000])(
  "four rows stay live when the tokens end, if the router died %i ms later",
  async (laterMs) => {
    const { time, rows, killRouter } = await devices(6);
    await time.pass(TOKEN_LIFE_MS - 90_000 + laterMs);
    killRouter();
    await time.pass(90_000);
    expect(rows().filter(({ link }) => link)).toHaveLength(4);
  },
);

test("the check is offered as soon as the router dies, for the rows out of view too", async () => {
  const { time, phone, rows, status, killRouter, list, units, world } = await devices(16, {
    token: false,
  });
  list.setVisible(units.slice(0, 6).map(({ record }) => record.id));
  await time.pass(20_000);
  killRouter();
  await time.until(() => status().needPinIds.length === 16, 2000);
  for (const { number } of world.site.units) world.control(number, { ac: "LOST" });
  const checking = phone.client.site.checkNearby();
  await phone.enterPin(PIN);
  await time.finish(checking);
  await time.pass(500);
  expect(rows().map(({ record }) => record.lastAc)).toEqual(Array(16).fill("LOST"));
});

test("rows out of view soon follow those in view into an outage, and out of it", async () => {
  const { time, rows, status, control, world } = await devices(20, { token: false });
  const setWifi = (wifi) => world.site.units.forEach(({ number }) => control({ wifi }, number));
  await time.pass(20_000);
  setWifi("silent");
  await time.until(() => status().needPinIds.length === 20, 14_000);
  await time.pass(10_000);
  setWifi("up");
  await time.until(() => rows().every(({ link }) => link === "wifi"), 9000);
});

test("after a visit to one unit the rest are nearby at once, unless a scan has missed them", async () => {
  const { time, phone, rows, list, units, control } = await outage(3);
  control({ bluetooth: "away" }, 3);
  await time.until(() => rows()[2].bluetooth === "away", 12_000);
  list.stop();
  const leave = units[0].watch("open");
  await time.pass(12_000);
  phone.client.site.watchList();
  leave();
  await time.pass(20);
  expect(rows().map(({ isNearby }) => isNearby)).toEqual([true, true, false]);
});

test("a scan that Android refuses as one too many puts no unit out of range", async () => {
  const { time, phone, rows } = await outage(2);
  phone.radio.scanFault = "tooOften";
  await time.pass(10_000);
  expect(rows().map(({ isNearby }) => isNearby)).toEqual([true, true]);
  await time.pass(30_000);
  expect(rows().map(({ bluetooth }) => bluetooth)).toEqual(["searching", "searching"]);
  phone.radio.scanFault = null;
  await time.until(() => rows().every(({ isNearby }) => isNearby), 10_000);
});

test("no PIN is offered for a unit whose firmware is not understood", async () => {
  const { time, rows, status, control } = await devices(1, { token: false });
  control({ replyPatch: [{ op: "status", path: "ac", value: "on" }] });
  await time.pass(15_000);
  expect([rows()[0].connection, status().needPinIds]).toEqual(["notUnderstood", []]);
});

test("a row keeps the last mains state and its time, through a relaunch", async () => {
  const { time, phone, rows, control } = await devices(1);
  control({ ac: "LOST" });
  await time.pass(3500);
  const seenAt = time.now();
  phone.relaunch();
  expect(rows()[0].record.lastAc).toBe("LOST");
  expect(seenAt - Date.parse(rows()[0].record.lastSeen)).toBeLessThan(63_000);
});

describe.each(["standard", "minimal"])("addresses on %s firmware", (firmware) => {
  test("a rotation of three is mended with no Bluetooth, even across a relaunch", async () => {
    const { time, phone, rows, control, look } = await devices(3, { firmware, token: false });
    phone.radio.setState("off");
    control({ swapAddressWith: 2 });
    control({ swapAddressWith: 3 });
    const ips = () =>
      rows()
        .map(({ record }) => record.ip)
        .join();
    const former = ips();
    await time.until(() => ips() !== former);
    phone.relaunch();
    phone.client.site.watchList();
    await time.until(() => rows().every(({ link }) => link === "wifi"), 7000);
    expect(ips()).toBe([1, 2, 3].map((number) => look(number).address.ip).join());
  });
});

test("an address learnt over Bluetooth on Devices mends the row", async () => {
  const { time, world, rows, phone } = await devices(1);
  world.site.assign(world.site.unit(1), { ip: "192.168.1.77", port: 80 });
  await time.until(() => rows()[0].record.ip === "192.168.1.77", 15_000);
  await time.pass(4000);
  expect([rows()[0].link, phone.radio.connectionCount]).toEqual(["wifi", 0]);
});

test("a unit that another phone deleted is noticed within 30 s on Devices", async () => {
  const { time, rows, control } = await devices(1);
  control({ pin: null });
  await time.until(() => rows()[0].connection === "needsSetup", 30_000);
});

test("rows in view are polled every 3 s, and the rest one after the other", async () => {
  const { time, list, units, count, world } = await devices(14);
  list.setVisible(units.slice(12).map(({ record }) => record.id));
  await time.pass(10_000);
  for (const { received } of world.site.units) received.entries.length = 0;
  await time.pass(48_000);
  expect(world.site.units.map(({ number }) => count("status", number))).toEqual([
    ...Array(12).fill(2),
    16,
    16,
  ]);
});

describe("a unit on no network", () => {
  async function barn(controls) {
    const rig = newRig();
    rig.control({ networks: [], channels: { 1: manual(false) }, ...controls });
    const unit = await rig.phone.addUnit(rig.world.site.unit(1), PIN, { bluetoothOnly: true });
    const shown = [];
    unit.snapshot.subscribe((snapshot) => shown.push(snapshot));
    unit.watch("open");
    await rig.time.until(() => unit.snapshot.get().link === "bluetooth", 3000);
    return { ...rig, unit, shown, view: () => unit.snapshot.get() };
  }

  test.each(["standard", "minimal"])(
    "is switched on %s firmware, with no HTTP and no fault",
    async (firmware) => {
      const { time, unit, outcome, http, shown, view, control } = await barn({
        firmware,
        synced: false,
      });
      expect(await outcome(unit.channels.switchManual(1, true))).toBe("done");
      expect(view()).toMatchObject({
        isBluetoothOnly: true,
        clockWarning: { kind: "mayNeverSync" },
      });
      await time.pass(TOKEN_LIFE_MS);
      control({ bluetooth: "away" });
      await time.until(() => view().connection === "offline", 12_000);
      control({ bluetooth: "up" });
      await time.until(() => view().remedy === "enterPin", 12_000);
      expect([http, shown.filter(({ isFault, wifiProblem }) => isFault || wifiProblem)]).toEqual([
        [],
        [],
      ]);
    },
  );

  test("is used over a network that it turns out to be on", async () => {
    const { time, world, view, look } = await barn();
    world.site.unit(1).wifi.joined = HOME_NETWORK;
    await time.until(() => view().link === "wifi", 30_000);
    expect(view()).toMatchObject({ isBluetoothOnly: false, record: look().address });
  });
});

test("a scan that fails is called that, and not out of range", async () => {
  const { time, phone, status, rows, killRouter } = await devices(2, { token: false });
  phone.radio.scanFault = "failed";
  killRouter();
  await time.pass(10_000);
  expect([status().radioObstacle, rows()[0].bluetooth]).toEqual(["scanFailed", "scanFailed"]);
});
