import { expect, test } from "vitest";

import { NIGHTS, NOON, PUMP, release } from "./support/hold-rig";
import { dashboard } from "./support/rig";

/** A stopped pump whose hold has a write that may still land, so it can't yet forget anything. */
async function unsettledHold() {
  const rig = await dashboard(PUMP);
  rig.control({ mishapNext: { op: "setChannel", kind: "lostRequest" } });
  expect(await rig.outcome(rig.unit.channels.hold(1, false))).toBe("done");
  return rig;
}

test("Back to normal keeps what someone has edited while a write could still land", async () => {
  const { control, time, unit, look, outcome } = await unsettledHold();
  control({ channels: { 1: { timeoutSec: 30, schedule: NIGHTS } } });
  await time.pass(4000);
  expect(await outcome(release(unit))).toBe("done");
  expect(look().channels[0]).toMatchObject({ mode: "AC_ON", timeoutSec: 30, schedule: NIGHTS });
});

test("Back to normal keeps a timeout of 0 that the user saved during the hold", async () => {
  const { unit, look, save, outcome } = await unsettledHold();
  expect(await outcome(save(1, { timeoutSec: 0 }))).toBe("done");
  expect(await outcome(release(unit))).toBe("done");
  expect(look().channels[0]).toMatchObject({ mode: "AC_ON", timeoutSec: 0 });
});

test("a second hold puts back the timeout that the first left off", async () => {
  const { control, time, unit, look, outcome } = await dashboard(PUMP);
  const first = unit.channels.hold(1, false);
  await time.until(() => look().channels[0].mode === "MANUAL");
  control({ failNext: { op: "setChannel", err: "INVALID" } });
  expect([await outcome(first), look().channels[0].timeoutSec]).toEqual(["partial", 0]);
  expect(await outcome(unit.channels.hold(1, true))).toBe("done");
  expect([look().relays[0], look().channels[0].timeoutSec]).toEqual([true, 120]);
});

test("a hold outlasts a save of another mode that never lands", async () => {
  const { control, unit, tile, save, outcome } = await dashboard(PUMP);
  await outcome(unit.channels.hold(1, false));
  control({ mishapNext: { op: "setChannel", kind: "notApplied" } });
  expect(await outcome(save(1, { mode: "ALWAYS" }))).toBe("unconfirmed");
  expect(tile(1).hold).toMatchObject({ on: false, normal: { mode: "AC_ON" } });
});

test("a hold that lands late has its way back, though the phone's clock was set forward", async () => {
  const { control, time, phoneClock, unit, tile, outcome } = await dashboard({ time: NOON });
  control({
    bluetooth: "away",
    mishapNext: { op: "setChannel", kind: "lateRequest", delayMs: 20_000 },
  });
  await outcome(unit.channels.hold(1, false));
  phoneClock.offsetMs = 3_600_000;
  await time.pass(20_000);
  expect(tile(1).hold).toMatchObject({ on: false, normal: { mode: "AC_ON" } });
});

test("a knob that is turned up from 0 during a hold does not delay it", async () => {
  const { control, time, unit, look, outcome } = await dashboard({
    channels: { 1: { timeoutSource: "KNOB" } },
  });
  const stopping = unit.channels.hold(1, false);
  await time.pass(70);
  control({ knobSec: { 1: 60 } });
  expect([await outcome(stopping), look().relays[0]]).toEqual(["done", false]);
});
