import { expect, test } from "vitest";

import { previewRelease } from "../src";
import { late, pump, summary } from "./support/late-rig";
import { dashboard, manual, recordMoves } from "./support/rig";

test.each([
  ["with no Bluetooth", "away", 500],
  ["with no Bluetooth, after Not confirmed", "away", 9000],
  ["with Bluetooth", "up", 500],
  ["after Bluetooth has carried the On", "up", 6000],
])("an On that lands after the Off is switched off again, %s", async (_, bluetooth, gapMs) => {
  const { control, time, unit, look, results, outcome, leave, count } = await pump();
  control({ bluetooth, ...late("setManual", 14_000) });
  void unit.channels.switchManual(1, true);
  await time.pass(gapMs);
  expect(await outcome(unit.channels.switchManual(1, false))).toBe("done");
  expect(results().at(-1).mayBeUndone).toBe(true);
  leave();
  await time.until(() => look().relays[0]);
  const writes = count("setManual");

  await time.until(() => !look().relays[0], 3500);
  await time.pass(70_000);
  expect([look().relays[0], count("setManual") - writes]).toEqual([false, 1]);
  expect(summary(results).slice(-2)).toEqual(["switch done", "repeatOff done"]);
  expect([results().some(({ mayBeUndone }) => mayBeUndone), time.pendingTimers]).toEqual([
    false,
    0,
  ]);
});

test("an Off that lands after the On is only told of", async () => {
  const { control, time, unit, look, results, outcome } = await pump({
    channels: { 1: manual(true) },
  });
  control(late("setManual"));
  void unit.channels.switchManual(1, false);
  await time.pass(500);
  expect(await outcome(unit.channels.switchManual(1, true))).toBe("done");
  await time.pass(70_000);
  expect([look().relays[0], summary(results)]).toEqual([
    false,
    ["switch done", "lateWrite overwritten"],
  ]);
});

test("a late On stays on if the user has only renamed the channel since", async () => {
  const { control, time, unit, look, results, save, outcome } = await pump();
  control(late("setManual", 12_000));
  expect(await outcome(unit.channels.switchManual(1, true))).toBe("unconfirmed");
  await outcome(save(1, { name: "Well" }));
  await time.pass(10_000);
  expect([look().relays[0], summary(results)]).toEqual([true, ["switch done", "save done"]]);
});

test("another phone's On is left alone once ours has been seen to land", async () => {
  const { control, time, unit, look, outcome } = await pump();
  control({ mishapNext: { op: "setManual", kind: "lostReply" } });
  await outcome(unit.channels.switchManual(1, true));
  await outcome(unit.channels.switchManual(1, false));
  control({ channels: { 1: { manualOn: true } } });
  await time.pass(20_000);
  expect(look().relays[0]).toBe(true);
});

test("a late save that undoes another phone's is told of", async () => {
  const { control, time, save, outcome, results } = await pump();
  control(late("setChannel", 15_000));
  await outcome(save(1, { name: "Well" }));
  control({ channels: { 1: { timeoutSec: 20 } } });
  await time.pass(15_000);
  expect(summary(results)).toEqual(["save done", "lateWrite overwritten"]);
});

test("a late save that restarts a stopped load is stopped again", async () => {
  const { control, time, save, unit, outcome, look, results } = await pump({ channels: {} });
  control(late("setChannel", 15_000));
  await outcome(save(1, { mode: "ALWAYS" }));
  await outcome(unit.channels.hold(1, false));
  const moves = recordMoves(look);
  await time.pass(20_000);
  expect([moves(), summary(results).at(-1)]).toEqual([["1 on", "1 off"], "repeatOff done"]);
});

test.each([100, 9000])(
  "an Off that can't go out %i ms after an unanswered On is unconfirmed",
  async (gapMs) => {
    const { world, control, time, unit, outcome, look, results } = await pump();
    control({ mishapNext: { op: "setManual", kind: "lostReply" } });
    world.site.unit(1).onExchange = ({ op }) => op === "setManual" && control({ wifi: "silent" });
    void unit.channels.switchManual(1, true);
    await time.pass(gapMs);
    expect([await outcome(unit.channels.switchManual(1, false)), look().relays[0]]).toEqual([
      "unconfirmed",
      true,
    ]);

    world.site.unit(1).onExchange = null;
    control({ wifi: "up" });
    await time.pass(7000);
    expect([look().relays[0], summary(results).slice(-2)]).toEqual([
      false,
      ["switch done", "repeatOff done"],
    ]);
  },
);

test("an unconfirmed save ends as saved when it lands, on any screen, also if dismissed", async () => {
  const { control, time, save, results, leave, phone } = await pump();
  control(late("setChannel"));
  const result = await time.finish(save(1, { timeoutSec: 5 }));
  expect(result.outcome).toBe("unconfirmed");
  leave();
  phone.client.results.dismiss(result.id);
  await time.pass(6000);
  expect(results()).toEqual([{ ...result, outcome: "done" }]);
});

test("a write that never lands is watched for a minute, and then called missing", async () => {
  const { control, time, save, outcome, results, leave, http } = await pump();
  control({ mishapNext: { op: "setChannel", kind: "lostRequest" } });
  await outcome(save(1, { timeoutSec: 5 }));
  leave();
  await time.pass(50_000);
  expect([summary(results), time.now() - http.at(-1).at < 3100]).toEqual([
    ["save unconfirmed"],
    true,
  ]);
  await time.pass(20_000);
  expect([summary(results), time.pendingTimers]).toEqual([["save missing"], 0]);
});

test("a change seen long after is told of, and not undone", async () => {
  const { control, time, unit, look, results, outcome, suspendFor } = await pump();
  control(late("setManual"));
  void unit.channels.switchManual(1, true);
  await time.pass(500);
  await outcome(unit.channels.switchManual(1, false));
  await suspendFor(600_000);
  await time.pass(5000);
  expect([look().relays[0], summary(results).at(-1)]).toEqual([true, "lateWrite overwritten"]);
});

test("an On that lands while the channel is being renamed is switched off again", async () => {
  const { control, time, unit, look, save, outcome, results } = await pump();
  control(late("setManual"));
  void unit.channels.switchManual(1, true);
  await time.pass(500);
  await outcome(unit.channels.switchManual(1, false));
  await time.until(() => look().relays[0]);
  void save(1, { name: "Well" });
  await time.pass(3000);
  expect([look().relays[0], look().channels[0].name]).toEqual([false, "Well"]);
  expect(summary(results).slice(-2)).toEqual(["save done", "repeatOff done"]);
});

test.each([
  [
    "is refused twice",
    ({ control }) => [1, 2].forEach(() => control({ failNext: { op: "setManual", err: "BUSY" } })),
  ],
  ["finds no link", ({ control }) => control({ wifi: "down" })],
])("a further On that %s leaves the Off as the last word", async (_, arrange) => {
  const rig = await pump();
  const { control, time, unit, outcome, look, results } = rig;
  control(late("setManual", 30_000));
  await outcome(unit.channels.switchManual(1, true));
  await outcome(unit.channels.switchManual(1, false));
  arrange(rig);
  await outcome(unit.channels.switchManual(1, true));
  control({ wifi: "up" });
  await time.pass(40_000);
  expect([look().relays[0], summary(results).at(-1)]).toEqual([false, "repeatOff done"]);
});

test("a late On under another phone's new mode leaves that mode alone", async () => {
  const { control, time, unit, outcome, look, results } = await pump({ ac: "LOST" });
  control(late("setManual", 25_000));
  await outcome(unit.channels.switchManual(1, true));
  await outcome(unit.channels.switchManual(1, false));
  control({ channels: { 1: { mode: "AC_OFF" } } });
  const moves = recordMoves(look);
  await time.pass(70_000);
  expect([look().relays[0], moves(), results().length]).toEqual([true, [], 2]);
});

const SCHEDULED = {
  time: "2026-03-02T12:00:00",
  channels: {
    1: { timeoutSec: 120, schedule: { enabled: true, days: 31, start: "08:00", end: "18:00" } },
  },
  advanceSec: 120,
};

test("a late rename that ends a hold has the load held off again", async () => {
  const { control, time, unit, save, outcome, tile, results } = await pump(SCHEDULED);
  control(late("setChannel", 20_000));
  await outcome(save(1, { name: "Pump" }));
  await outcome(unit.channels.hold(1, false));
  await time.pass(90_000);
  expect(tile(1)).toMatchObject({
    isOn: false,
    hold: { normal: { mode: "AC_ON", ...SCHEDULED.channels[1] } },
  });
  expect(summary(results)).toEqual(["save done", "hold done", "repeatOff done"]);
});

test("a hold's write that lands after Back to normal can be undone in the same way", async () => {
  const { control, time, unit, outcome, look, view } = await dashboard(SCHEDULED);
  const release = () => outcome(unit.channels.release(1, previewRelease(view(), 1)));
  const [before] = look().channels;
  control(late("setChannel", 25_000));
  await outcome(unit.channels.hold(1, false));
  await release();
  await time.pass(90_000);
  expect(look().channels[0].mode).toBe("MANUAL");
  expect([await release(), look().channels[0]]).toEqual(["done", before]);
});

test("a tap that takes the place of a repeated Off still tells of the late write", async () => {
  const { control, time, unit, look, outcome, results, tile } = await pump();
  control(late("setManual"));
  void unit.channels.switchManual(1, true);
  await time.pass(500);
  await outcome(unit.channels.switchManual(1, false));
  await time.until(() => look().relays[0] && tile(1).activity !== null);
  await outcome(unit.channels.switchManual(1, false));
  expect(summary(results).slice(-2)).toEqual(["lateWrite overwritten", "switch done"]);
});

test("a repeated Off leaves alone what a save ahead of it has changed", async () => {
  const { control, time, look, save, outcome } = await pump({
    channels: { 1: { mode: "ALWAYS" } },
  });
  control(late("setChannel", 20_000));
  await outcome(save(1, { name: "Well" }));
  await time.pass(1000);
  expect(await outcome(save(1, manual(false, { timeoutSec: 2 })))).toBe("done");
  await time.until(() => look().channels[0].mode === "ALWAYS");
  void save(1, { timeoutSec: 5 });
  await time.pass(10_000);
  expect(look().channels[0]).toMatchObject(manual(false, { timeoutSec: 5 }));
});

test("another phone's new mode is left alone, though it came with a lost write's name", async () => {
  const { control, time, unit, look, save, outcome, results } = await pump();
  control({ mishapNext: { op: "setChannel", kind: "lostRequest" } });
  await outcome(save(1, { name: "Well" }));
  await outcome(unit.channels.switchManual(1, false));
  control({ channels: { 1: { name: "Well", mode: "ALWAYS" } } });
  await time.pass(10_000);
  expect([look().relays[0], summary(results).at(-1)]).toEqual([true, "switch done"]);
});
