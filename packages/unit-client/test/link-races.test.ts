import { expect, test } from "vitest";

import { dashboard, dashboardOver, distinct, manual, PIN } from "./support/rig";

test("a Bluetooth drop shows at once, and is mended before the next poll is due", async () => {
  const { world, time, view } = await dashboardOver("bluetooth");
  world.site.unit(1).peer.drop();
  expect(view()).toMatchObject({ bluetooth: "searching", isOverdue: true });
  expect(await time.until(() => view().bluetooth === "connected")).toBeLessThan(1500);
});

test("going to the background gives up a Bluetooth connection that is still opening", async () => {
  const { control, time, phone } = await dashboard();
  control({ wifi: "silent" });
  await time.until(() => phone.radio.connectionCount === 1);
  phone.foreground.set(false);
  await time.pass(0);
  expect(phone.radio.connectionCount).toBe(0);
});

test("a pairing dialog that sends the app to the background keeps its connection", async () => {
  const { control, time, phone, look, view, suspendFor } = await dashboard();
  control({ wifi: "down", pairing: "slow" });
  await time.until(() => look().bluetoothConnected);
  await time.pass(200);
  const { connectsStarted } = phone.radio.report();
  await suspendFor(7900);
  await time.until(() => view().link === "bluetooth", 1000);
  expect(phone.radio.report().connectsStarted).toBe(connectsStarted);
});

test("a poll that sat out a suspension does not make the unit look offline", async () => {
  const { control, time, unit, view, shown, suspendFor } = await dashboard();
  control({ mishapNext: { kind: "lostReply" } });
  unit.reload();
  await time.pass(10);
  shown.length = 0;
  await suspendFor(60_000);
  await time.until(() => view().connection === "live");
  expect(distinct(shown.map(({ connection }) => connection))).toEqual(["checking", "live"]);
});

test("a reply that sat out a suspension does not slow the next failover", async () => {
  const { control, time, unit, view, suspendFor } = await dashboard();
  unit.reload();
  await time.pass(10);
  await suspendFor(60_000);
  await time.pass(500);
  control({ wifi: "silent" });
  expect(await time.until(() => view().link === "bluetooth")).toBeLessThan(4500);
});

test.each([0, 30, 90, 150])(
  "a status with no mac is never a neighbour's, with a swap %i ms into the first poll",
  async (swapAtMs) => {
    const { control, time, leave, unit, shown, view } = await dashboard({
      units: 2,
      firmware: "bare",
    });
    leave();
    await time.pass(5000);
    control({ ac: "LOST", swapAddressWith: 1 }, 2);
    unit.watch("open");
    await time.pass(swapAtMs);
    control({ swapAddressWith: 2 });
    await time.pass(10_000);
    expect(distinct(shown.map(({ status }) => status.ac))).toEqual(["PRESENT"]);
    expect(view().connection).toBe("live");
  },
);

test("a status that waited out a suspension for its config is not shown as live", async () => {
  const { world, control, time, unit, suspendFor } = await dashboard();
  control({ knobSec: { 1: 5 } });
  unit.reload();
  await time.pass(world.link.httpRequestMs + 10);
  const ages = [];
  unit.snapshot.subscribe(({ link, status }) => link && ages.push(time.now() - status.fetchedAt));
  await suspendFor(60_000);
  await time.pass(1000);
  expect(Math.max(...ages)).toBeLessThan(1000);
});

test("a missed poll marks the status as overdue, until the next good one", async () => {
  const { control, time, view } = await dashboard({ token: false });
  control({ wifi: "silent" });
  await time.until(() => view().isOverdue, 3600);
  expect(view().connection).toBe("live");
  control({ wifi: "up" });
  await time.until(() => !view().isOverdue, 3200);
});

test("a dead unit that had no PIN is offline, not in need of setup", async () => {
  const { control, time, view } = await dashboard();
  control({ pin: null });
  await time.until(() => view().remedy === "setUpAgain", 30_000);
  control({ wifi: "silent", bluetooth: "away" });
  await time.until(() => view().connection === "offline", 20_000);
  expect(view().remedy).toBe("tryAgain");
});

test.each([700, 1100, 1500])(
  "replies of %i ms are no fault, and offer no PIN",
  async (httpDelayMs) => {
    const { control, time, shown, suspendFor } = await dashboard({ token: false });
    control({ httpDelayMs });
    await suspendFor(10_000);
    await time.pass(60_000);
    expect(shown.filter(({ isFault, remedy }) => isFault || remedy)).toEqual([]);
  },
);

test.each(["lostRequest", "silent"])(
  "a switch that Wi-Fi swallows (%s) goes over Bluetooth",
  async (how) => {
    const { world, control, unit, outcome, look } = await dashboard({
      channels: { 1: manual(false) },
    });
    if (how === "lostRequest") control({ mishapNext: { op: "setManual", kind: how } });
    else world.site.unit(1).onExchange = () => control({ wifi: how });
    expect([await outcome(unit.channels.switchManual(1, true), 8000), look().relays[0]]).toEqual([
      "done",
      true,
    ]);
  },
);

test("a write that landed unanswered is not sent again over Bluetooth", async () => {
  const { world, control, save, outcome, count } = await dashboard();
  control({ mishapNext: { op: "setChannel", kind: "lostReply" } });
  world.site.unit(1).onExchange = ({ op }) => op === "setChannel" && control({ wifi: "silent" });
  expect([await outcome(save(1, { timeoutSec: 9 }), 8000), count("setChannel")]).toEqual([
    "done",
    1,
  ]);
});

test("advice on guest networks is only for a unit that has power and never answered", async () => {
  const { control, time, phone, unit, view } = await dashboardOver("bluetooth");
  control({ wifi: "silent" });
  await time.pass(10_000);
  expect(view().wifiHint).toBeNull();

  phone.relaunch();
  const relaunched = phone.client.unit(unit.record.id);
  relaunched.watch("open");
  void relaunched.pin.connect();
  await phone.enterPin("2468");
  await time.until(() => relaunched.snapshot.get().wifiHint === "lanBlocked", 10_000);
  control({ ac: "LOST" });
  await time.until(() => relaunched.snapshot.get().wifiHint === null, 3500);
});

test("a status from before a break is not live, though the phone's clock was set back", async () => {
  const { time, phoneClock, unit, leave, view } = await dashboard();
  leave();
  await time.pass(20_000);
  phoneClock.offsetMs = -3_600_000;
  unit.watch("open");
  expect(view().connection).toBe("checking");
});

test("the status after a write is not live for another channel that changed just after it", async () => {
  const { control, unit, tap, shown, outcome } = await dashboard({
    channels: { 1: manual(false), 2: manual(false) },
  });
  tap.fetch = (request, send) =>
    send().finally(() => request.op === "status" && control({ channels: { 2: manual(true) } }));
  await outcome(unit.channels.switchManual(1, true));
  const second = shown.map(({ channels }) => channels[1]).find(({ config }) => config.manualOn);
  expect(second).toMatchObject({ state: "OFF", isLive: false });
});

test.each([1, 6])(
  "among %i rows, one that needs setup notices over Bluetooth a new PIN",
  async (count) => {
    const { control, world, time, view, units } = await dashboard({
      level: "listed",
      units: count,
    });
    for (const unit of units) unit.watch("listed");
    control({ pin: null });
    await time.until(() => view().connection === "needsSetup");
    world.site.lan.set({ router: false });
    await time.pass(60_000);
    control({ pin: "1357" });
    await time.until(() => view().remedy === "enterPin", 35_000);
    expect(view().isNearby).toBe(true);
  },
);

test("an action that waits for Bluetooth goes over Wi-Fi as soon as that returns", async () => {
  const { control, time, phone, unit, outcome } = await dashboard({
    channels: { 1: manual(true) },
  });
  control({ bluetooth: "away" });
  phone.wifi.set(false);
  const stopping = unit.channels.switchManual(1, false);
  await time.pass(500);
  phone.wifi.set(true);
  expect(await outcome(stopping, 1000)).toBe("done");
});

test("a row on Wi-Fi notices a new PIN, though the firmware's config does not show one", async () => {
  const { control, time, unit, view, phone } = await dashboard({
    firmware: "minimal",
    level: "listed",
  });
  control({ pin: null });
  void unit.channels.resetAll();
  await phone.enterPin(PIN);
  await time.pass(5000);
  expect(view().connection).toBe("needsSetup");
  control({ pin: "1357" });
  await time.until(() => view().connection === "live", 35_000);
});

test("a status from between two changes that cancel out is not shown as live", async () => {
  const { control, time, unit, tap, shown } = await dashboard({ channels: { 1: manual(false) } });
  control({ bluetooth: "away", mishapNext: { op: "setChannel", kind: "notApplied" } });
  void unit.channels.save(1, { name: "Pump", days: 31 }, null);
  await time.pass(500);
  tap.fetch = (request, send) => {
    control({ channels: { 1: manual(request.op === "status") } });
    return send();
  };
  await time.until(() => shown.some(({ channels }) => channels[0].state === "ON"), 4000);
  expect(shown.at(-1).channels[0]).toMatchObject({ isLive: false, config: manual(false) });
});
