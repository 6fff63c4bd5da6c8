import { expect, test } from "vitest";

import { unitRig } from "./support/unit-rig";

const MONDAY_NIGHT = { enabled: true, days: 1, start: "22:00", end: "02:00" };
const STANDBY = { mode: "AC_OFF", timeoutSec: 10 };

test("a power cut starts a countdown, and its end closes the contact", async () => {
  const { control, look, time } = unitRig({ channels: { 2: STANDBY }, advanceSec: 10 });
  control({ ac: "LOST" });
  expect(look().status.ch[1]).toEqual({ i: 2, s: "PENDING", r: 10 });
  await time.pass(9999);
  expect([look().status.ch[1].r, look().relays[1]]).toEqual([1, false]);
  await time.pass(1);
  expect(look().relays).toEqual([false, true, false, false, false, false]);
});

test.each([
  ["PRESENT", true],
  ["LOST", false],
])("while AC is unknown, a last known %s counts", (ac, closed) => {
  const { control, look } = unitRig({ ac });
  control({ ac: "UNKNOWN", advanceSec: 60 });
  expect([look().status.ac, look().relays[0]]).toEqual(["UNKNOWN", closed]);
});

test("Monday's night window holds on Tuesday at 01:00, on an unsynced clock too", () => {
  const channels = { 3: { mode: "ALWAYS", schedule: MONDAY_NIGHT } };
  const { control, look } = unitRig({ channels, time: "2026-03-03T01:00:00", synced: false });
  expect(look().relays[2]).toBe(true);
  control({ advanceSec: 3600 });
  expect(look().relays[2]).toBe(false);
});

test("after a restart, relays start open and wait out their timeouts", () => {
  const { control, look } = unitRig({ channels: { 1: { timeoutSec: 30 } }, advanceSec: 60 });
  control({ restart: true });
  expect(look().status.ch[0]).toEqual({ i: 1, s: "PENDING", r: 30 });
  expect(look().relays.slice(0, 2)).toEqual([false, true]);
});

test("moves that nobody watched are all logged, in the order that they happened", () => {
  const { control, look } = unitRig({
    time: "2026-03-02T21:00:00",
    channels: {
      1: { schedule: { ...MONDAY_NIGHT, start: "23:00" } },
      2: { schedule: { ...MONDAY_NIGHT, end: "01:00" } },
    },
  });
  const earlier = look().relayMoves.length;
  control({ advanceSec: 86_400 });
  expect(look().relayMoves.slice(earlier)).toEqual([
    { ch: 2, closed: true },
    { ch: 1, closed: true },
    { ch: 2, closed: false },
    { ch: 1, closed: false },
  ]);
});

test("frozen time moves only by advanceSec", async () => {
  const { control, look, time } = unitRig({ frozen: true, time: "2026-03-03T01:00:00" });
  await time.pass(60_000);
  control({ advanceSec: 5 });
  expect(look().status.time).toBe("2026-03-03T01:00:05");
  control({ frozen: false });
  await time.pass(2000);
  expect(look().status.time).toBe("2026-03-03T01:00:07");
});
