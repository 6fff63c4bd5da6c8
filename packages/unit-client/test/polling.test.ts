import { expect, test } from "vitest";

import { dashboard, distinct, FIRMWARES } from "./support/rig";

test("any number of screens cost one status every 3 s, a config now and then, and no Bluetooth", async () => {
  const { unit, time, http, phone } = await dashboard();
  unit.watch("listed");
  unit.watch("open");
  await time.pass(30_000);
  const polls = http.filter(({ op }) => op === "status");
  expect([polls.length, http.length]).toEqual([10, 11]);
  expect(distinct(polls.slice(1).map(({ at }, index) => at - polls[index].at))).toEqual([3000]);
  expect(phone.radio.connectionCount).toBe(0);
});

test("with 2.5 s replies, a save goes next, alone, and the unit stays live", async () => {
  const { unit, time, http, control, look, save, shown, outcome } = await dashboard();
  unit.watch("listed");
  control({ httpDelayMs: 2500, bluetooth: "away" });
  await time.pass(10_000);
  await time.until(() => look().openHttp === 1);
  http.length = 0;
  const saving = save(2, { mode: "AC_OFF" });
  unit.reload();
  expect(await outcome(saving)).toBe("done");
  expect(http.slice(0, 3).map(({ op }) => op)).toEqual(["getConfig", "setChannel", "getConfig"]);
  await time.pass(10_000);
  expect(look().mostHttpAtOnce).toBe(1);
  expect(shown.map(({ connection }) => connection)).not.toContain("offline");
});

test("the background sends nothing, and the return refreshes before anything is live", async () => {
  const { phone, time, http, control, view, tile } = await dashboard();
  phone.foreground.set(false);
  control({ ac: "LOST" });
  await time.pass(60_000);
  expect(http).toEqual([]);
  phone.foreground.set(true);
  expect(view().connection).toBe("checking");
  await time.until(() => view().connection === "live", 500);
  expect(tile(1).state).toBe("OFF");
});

test("leaving the last screen leaves no timer running", async () => {
  const { leave, time } = await dashboard();
  leave();
  await time.pass(5000);
  expect(time.pendingTimers).toBe(0);
});

test("a late Wi-Fi reply does not overwrite a newer one from Bluetooth", async () => {
  const { time, control, count, shown, view, look } = await dashboard();
  control({ mishapNext: { op: "status", kind: "lateReply", delayMs: 2900 } });
  await time.until(() => count("status") === 1);
  control({ ac: "LOST" });
  await time.until(() => view().status.ac === "LOST");
  expect([view().link, look().openHttp]).toEqual(["bluetooth", 1]);
  shown.length = 0;
  await time.pass(10_000);
  expect(distinct(shown.map(({ status }) => status.ac))).toEqual(["LOST"]);
});

test("a dead unit delays no other in the list, and costs no connection", async () => {
  const { units, leave, control, time, phone } = await dashboard({ units: 3 });
  leave();
  await time.pass(10_000);
  control({ wifi: "silent", bluetooth: "away" });
  for (const unit of units) unit.watch("listed");
  const { connectsStarted } = phone.radio.report();
  const connections = () => units.map(({ snapshot }) => snapshot.get().connection);
  await time.pass(200);
  expect(connections()).toEqual(["checking", "live", "live"]);
  await time.pass(10_000);
  expect([connections(), phone.radio.report().connectsStarted - connectsStarted]).toEqual([
    ["offline", "live", "live"],
    0,
  ]);
});

test.each(FIRMWARES)("a turned knob shows at the next poll on %s firmware", async (firmware) => {
  const { control, time, tile } = await dashboard({ firmware });
  control({ knobSec: { 4: 45 } });
  const polls = Math.ceil((await time.until(() => tile(4).config.knobSec === 45)) / 3000);
  expect(polls).toBe(1);
});

test("a bare status is checked against the config at every poll", async () => {
  const { time, count } = await dashboard({ firmware: "bare" });
  await time.pass(30_000);
  expect([count("status"), count("getConfig")]).toEqual([10, 10]);
});

test("newer firmware keeps every tile live, with no countdown from junk", async () => {
  const { view } = await dashboard({ firmware: "newer", ac: "LOST" });
  expect(view().channels).toMatchObject(Array(6).fill({ state: "OFF", switchesAt: null }));
});

test("a channel that the status leaves out is unknown", async () => {
  const { tap, time, tile, look } = await dashboard();
  const { status } = look();
  tap.fetch = async () => Response.json({ ...status, ch: status.ch.slice(1) });
  await time.pass(3000);
  expect([tile(1).state, tile(1).reason, tile(2).state]).toEqual([null, null, "ON"]);
});

test("an unchanged poll keeps each tile the same object", async () => {
  const { time, view } = await dashboard();
  const before = view();
  await time.pass(6000);
  expect(view().status.fetchedAt).toBeGreaterThan(before.status.fetchedAt);
  view().channels.forEach((tile, index) => expect(tile).toBe(before.channels[index]));
});

test.each([
  [0, true, null],
  [600, true, { kind: "differs", aheadMinutes: 10 }],
  [600, false, { kind: "unsynced" }],
])("a clock %i s ahead, synced: %s, warns with %j", async (advanceSec, synced, warning) => {
  const { view } = await dashboard({ advanceSec, synced });
  expect(view().clockWarning).toEqual(warning);
});
