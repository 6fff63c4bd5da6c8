import { expect, test } from "vitest";

import { copyChanges, previewChanges } from "../src";
import { dashboard, manual } from "./support/rig";

const NIGHTS = { enabled: true, days: 31, start: "22:00", end: "23:00" };
const LAYOUT = {
  1: { name: "Pump", timeoutSec: 120 },
  2: { name: "Exit light", mode: "AC_OFF", timeoutSec: 10 },
  3: manual(true, { name: "Socket" }),
  4: { name: "Yard", mode: "ALWAYS", schedule: NIGHTS },
  5: { name: "Fan", timeoutSource: "KNOB", knobSec: 45 },
  6: { name: "Spare" },
};

/** Unit 1 has the layout, and unit 2 is open. */
async function twoUnits(firmware = "standard") {
  const rig = await dashboard({ units: 2, firmware, channels: LAYOUT, advanceSec: 120 });
  const target = rig.units[1];
  target.watch("open");
  await rig.time.pass(1000);
  const copy = (indexes = [1, 2, 3, 4, 5, 6]) =>
    target.channels.copy(
      "Source",
      indexes.map((index) => {
        const changes = copyChanges(rig.tile(index));
        return { index, changes, shown: previewChanges(target.snapshot.get(), index, changes) };
      }),
    );
  const outcomes = async (copying) =>
    (await rig.time.finish(copying)).map(({ outcome }) => outcome);
  return { ...rig, target, copy, outcomes };
}

test("six channels arrive, Manual switched off, a held one as it normally is, each knob its own", async () => {
  const { unit, outcome, copy, outcomes, look, results } = await twoUnits();
  const expected = look(1).channels.map((channel) => ({ ...channel, manualOn: false, knobSec: 0 }));
  await outcome(unit.channels.hold(1, false));
  expect(await outcomes(copy())).toEqual(Array(6).fill("done"));
  expect(look(2).channels).toEqual(expected);
  expect(
    new Set(
      results()
        .slice(1)
        .map(({ groupId }) => groupId),
    ).size,
  ).toBe(1);
});

test("a channel that fails leaves the others done, and can be copied alone", async () => {
  const { control, copy, outcomes, look } = await twoUnits();
  control({ failNext: { op: "setChannel", err: "INVALID" } }, 2);
  expect(await outcomes(copy([1, 2, 4]))).toEqual(["refused", "done", "done"]);
  expect(await outcomes(copy([1]))).toEqual(["done"]);
  expect(
    look(2)
      .channels.map(({ name }) => name)
      .join(),
  ).toBe("Pump,Exit light,Channel 3,Yard,Channel 5,Channel 6");
});

test("nothing is sent if any load would move otherwise than the preview said", async () => {
  const { control, copy, outcomes, count } = await twoUnits();
  control({ channels: { 6: { mode: "AC_OFF" } } }, 2);
  expect([await outcomes(copy()), count("setChannel", 2)]).toEqual([
    Array(6).fill("previewChanged"),
    0,
  ]);
});

test("a Manual channel's toggle is confirmed off before its mode is written", async () => {
  const { control, time, copy, outcomes, look } = await twoUnits();
  control({ channels: { 3: { mode: "AC_OFF", manualOn: true } } }, 2);
  await time.pass(3500);
  control({ mishapNext: { op: "setManual", kind: "notApplied" } }, 2);
  expect([await outcomes(copy([2, 3])), look(2).relays[2]]).toEqual([
    ["done", "unconfirmed"],
    false,
  ]);
});

test("firmware that checks no mac shows its own before each write, and is said to drop the names", async () => {
  const { control, time, copy, outcomes, http, look } = await twoUnits("minimal");
  control({ wifi: "down", bluetooth: "away" });
  await time.pass(1000);
  expect(await outcomes(copy())).toEqual(Array(6).fill("nameNotKept"));
  const ops = http.filter(({ url }) => url.includes(look(2).address.ip)).map(({ op }) => op);
  expect(new Set(ops.filter((_, at) => ops[at + 1] === "setChannel"))).toEqual(
    new Set(["getConfig"]),
  );
});
