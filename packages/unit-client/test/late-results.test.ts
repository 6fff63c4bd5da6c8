import { expect, test } from "vitest";

import { NO_SCHEDULE } from "@relay-control/unit-protocol";

import { late, pump, summary } from "./support/late-rig";
import { manual } from "./support/rig";

test("a late write that leaves the toggle alone sends no Off that never went out", async () => {
  const { control, time, unit, look, save, outcome, results } = await pump({
    channels: { 1: manual(true) },
  });
  control(late("setChannel", 20_000));
  expect(await outcome(save(1, { name: "Well" }))).toBe("unconfirmed");
  const busy = { failNext: { op: "setManual", err: "BUSY" } };
  control(busy);
  control(busy);
  expect(await outcome(unit.channels.switchManual(1, false))).toBe("busy");
  await time.pass(30_000);
  expect([look().relays[0], summary(results)]).toEqual([true, ["save done", "switch busy"]]);
});

test("a tap whose write is out stays unconfirmed when the next tap is refused", async () => {
  const { control, time, unit, outcome } = await pump();
  control(late("setManual"));
  const first = unit.channels.switchManual(1, true);
  await time.pass(500);
  control({ channels: { 1: { mode: "AC_OFF" } } });
  expect(await outcome(unit.channels.switchManual(1, false))).toBe("notManual");
  expect(await outcome(first)).toBe("unconfirmed");
});

test.each([
  ["a switch", (unit) => unit.channels.switchManual(1, false)],
  ["Stop now", (unit) => unit.channels.hold(1, false)],
])("%s is not done if its toggle shows on a channel that has left Manual", async (_, act) => {
  const { control, time, unit, look, outcome } = await pump({ channels: { 1: manual(true) } });
  control(late("setManual", 1000));
  const action = act(unit);
  await time.pass(500);
  control({ channels: { 1: { mode: "ALWAYS" } } });
  expect([await outcome(action), look().relays[0]]).toEqual(["partial", true]);
});

test.each([96, 127])(
  "a lost save is not done since someone made part of it, on days %i",
  async (days) => {
    const { control, time, save, outcome } = await pump();
    control({ mishapNext: { op: "setChannel", kind: "lostRequest" } });
    const saving = save(1, { timeoutSec: 9, days: 31 });
    await time.pass(500);
    control({ channels: { 1: { timeoutSec: 9, schedule: { ...NO_SCHEDULE, days } } } });
    expect(await outcome(saving)).toBe("partial");
  },
);

test("a name that the firmware never keeps is not blamed on a late write", async () => {
  const { control, save, outcome, results } = await pump({ firmware: "minimal" });
  control({ mishapNext: { op: "setChannel", kind: "lostRequest" } });
  await outcome(save(1, { name: "Well", timeoutSec: 9 }));
  await outcome(save(1, { name: "Yard", timeoutSec: 9 }));
  expect(summary(results)).toEqual(["save nameNotKept", "save nameNotKept"]);
});

test.each([{}, { name: "Well" }])(
  "a lost write is not blamed when a like one lands, with %o",
  async (extra) => {
    const { control, save, outcome, results } = await pump();
    for (const changes of [{ timeoutSec: 9 }, { timeoutSource: "KNOB" }]) {
      control({ mishapNext: { op: "setChannel", kind: "lostRequest" } });
      await outcome(save(1, changes));
    }
    await outcome(save(1, { timeoutSec: 9, ...extra }));
    expect(summary(results)).toEqual(["save done", "save unconfirmed", "save done"]);
  },
);

test("a lost write is not blamed for a newer one that only lacks its name", async () => {
  const { control, save, outcome, results } = await pump();
  for (const changes of [{ name: "Well", timeoutSec: 9 }, { days: 31 }]) {
    control({ mishapNext: { op: "setChannel", kind: "lostRequest" } });
    await outcome(save(1, changes));
  }
  await outcome(save(1, { name: "Well" }));
  await outcome(save(1, { timeoutSec: 9 }));
  expect(summary(results)).not.toContain("lateWrite overwritten");
});

test("a late rename is told of, though someone's change has landed on it since", async () => {
  const { control, time, look, save, outcome, results } = await pump();
  control(late("setChannel"));
  await outcome(save(1, { name: "Well" }));
  await outcome(save(1, { name: "Yard" }));
  await time.until(() => look().channels[0].name === "Well");
  control({ channels: { 1: { timeoutSec: 9 } } });
  await time.pass(4000);
  expect(summary(results).at(-1)).toBe("lateWrite overwritten");
});

test("a late change of hours is told of on firmware that drops the name it came with", async () => {
  const { control, time, save, outcome, results } = await pump({ firmware: "minimal" });
  control(late("setChannel"));
  await outcome(save(1, { name: "Well", end: "21:00" }));
  await outcome(save(1, { end: "22:00" }));
  await time.pass(6000);
  expect(summary(results).at(-1)).toBe("lateWrite overwritten");
});

test("a write is still watched for when only its name has shown", async () => {
  const { control, time, save, outcome, results } = await pump();
  control(late("setChannel", 20_000));
  await outcome(save(1, { name: "Well", timeoutSec: 9 }));
  control({ channels: { 1: { name: "Well" } } });
  await time.pass(4000);
  await outcome(save(1, { timeoutSec: 2 }));
  await time.pass(15_000);
  expect(summary(results).at(-1)).toBe("lateWrite overwritten");
});
