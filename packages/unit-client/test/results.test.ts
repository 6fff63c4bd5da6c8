import { expect, test } from "vitest";

import { needsAttention } from "../src";
import { dashboard, manual, PIN } from "./support/rig";

const THREE = {
  channels: { 1: manual(false), 2: manual(false), 3: manual(true, { name: "Pump" }) },
};

test("an Off goes ahead of two unconfirmed switches, and each keeps its own result", async () => {
  const { control, time, unit, look, results } = await dashboard(THREE);
  for (const index of [1, 2]) {
    control({ mishapNext: { op: "setManual", kind: "notApplied" } });
    void unit.channels.switchManual(index, true);
    await time.pass(300);
  }
  void unit.channels.switchManual(3, false);
  expect(await time.until(() => !look().relays[2])).toBeLessThan(200);
  await time.pass(9000);
  expect(results().filter(needsAttention)).toMatchObject(
    [1, 2].map((index) => ({ outcome: "unconfirmed", action: { channel: { index } } })),
  );
});

test("on a slow link an Off goes next, and none of the switches behind it expires", async () => {
  const channels = Object.fromEntries(
    [1, 2, 3, 4, 5, 6].map((index) => [index, manual(index === 6)]),
  );
  const { control, time, unit, http } = await dashboard({ channels });
  control({ httpDelayMs: 2600, bluetooth: "away" });
  const taps = [1, 2, 3, 4, 5, 6].map((index) => unit.channels.switchManual(index, index !== 6));
  expect(await time.finish(Promise.all(taps))).toMatchObject(Array(6).fill({ outcome: "done" }));
  expect(http.filter(({ op }) => op === "setManual").map(({ ch }) => ch)).toEqual([
    1, 6, 2, 3, 4, 5,
  ]);
});

test.each(["standard", "bare"])(
  "no state older than a confirmed change is live on %s firmware",
  async (firmware) => {
    const { control, time, unit, shown, tile } = await dashboard({ firmware, ...THREE });
    control({ httpDelayMs: 2600, bluetooth: "away" });
    await time.finish(Promise.all([1, 2].map((index) => unit.channels.switchManual(index, true))));
    await time.until(() => tile(1).isLive && tile(2).isLive);
    const live = shown
      .flatMap(({ channels }) => channels.slice(0, 2))
      .filter(({ isLive }) => isLive);
    expect(live.filter(({ config, isOn }) => config.manualOn !== isOn)).toEqual([]);
    expect([tile(1).isOn, tile(2).isOn]).toEqual([true, true]);
  },
);

test("results name their unit, and stay until they are dismissed", async () => {
  const { time, units, phone, results } = await dashboard({ units: 2 });
  for (const unit of units) {
    const resetting = unit.channels.resetAll();
    await phone.enterPin(PIN);
    await time.finish(resetting);
  }
  expect(results()).toMatchObject(
    units.map(({ record }) => ({
      unitId: record.id,
      unitName: record.name,
      action: { type: "reset" },
    })),
  );
  phone.client.results.dismiss(results()[0].id);
  expect(results().map(({ unitId }) => unitId)).toEqual([units[1].record.id]);
});

test("the PIN sheet says what it will do, and nothing is sending under it", async () => {
  const { time, unit, prompt, tile, phone, results, outcome } = await dashboard({
    token: false,
    ...THREE,
  });
  const switching = unit.channels.switchManual(3, false);
  await time.pass(5000);
  expect(prompt().purpose).toEqual({
    type: "switch",
    channel: { index: 3, name: "Pump" },
    on: false,
  });
  expect(tile(3).activity.isSending).toBe(false);
  phone.client.pinPrompter.cancel();
  expect([await outcome(switching), tile(3).activity, results()]).toEqual(["cancelled", null, []]);
});

test.each([
  [59_000, true],
  [61_000, false],
])("after %i ms in the background, the sheet is open: %s", async (awayMs, isOpen) => {
  const { time, unit, prompt, suspendFor, results } = await dashboard({ token: false, ...THREE });
  void unit.channels.switchManual(1, true);
  await time.until(() => prompt() !== null);
  await suspendFor(awayMs);
  await time.pass(5000);
  expect([prompt() !== null, results().map(({ outcome }) => outcome)]).toEqual([
    isOpen,
    isOpen ? [] : ["expired"],
  ]);
});

test("a connect sheet closes when Wi-Fi returns", async () => {
  const { control, time, unit, prompt, view, look } = await dashboard({ token: false });
  control({ wifi: "silent" });
  await time.until(() => view().remedy === "enterPin");
  void unit.pin.connect();
  await time.pass(15_000);
  expect(prompt().purpose.type).toBe("connect");
  control({ wifi: "up" });
  await time.until(() => prompt() === null, 3500);
  await time.pass(2000);
  expect(look().bluetoothConnected).toBe(false);
});

test("setting the phone's clock back does not lengthen a lock", async () => {
  const { control, time, save, phone, prompt, phoneClock, outcome } = await dashboard({
    token: false,
  });
  control({ failNext: { op: "auth", err: "LOCKED" } });
  const saving = save(1, { name: "Pump" });
  await phone.enterPin(PIN);
  phoneClock.offsetMs = -3_600_000;
  expect(prompt().lockedUntil - phone.client.clock.now()).toBe(300_000);
  await time.pass(300_000);
  await phone.enterPin(PIN);
  expect(await outcome(saving)).toBe("done");
});

test.each(["standard", "minimal"])(
  "an Off goes between the channels of a copy on %s firmware",
  async (firmware) => {
    const { control, time, unit, look, count } = await dashboard({ firmware, ...THREE });
    control({ httpDelayMs: 2000, bluetooth: "away" });
    const shown = { kind: "stays", on: true };
    const copying = unit.channels.copy(
      "Barn",
      [4, 5, 6].map((index) => ({ index, changes: { timeoutSec: 9 }, shown })),
    );
    await time.until(() => count("setChannel") === 1);
    void unit.channels.switchManual(3, false);
    await time.until(() => !look().relays[2]);
    expect(count("setChannel")).toBe(1);
    expect(await time.finish(copying)).toMatchObject(Array(3).fill({ outcome: "done" }));
  },
);
