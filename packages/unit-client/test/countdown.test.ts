import { expect, test } from "vitest";

import { dashboard, dashboardOver } from "./support/rig";

const STANDBY = { channels: { 2: { mode: "AC_OFF", timeoutSec: 20 } }, advanceSec: 20 };
const PHASES_MS = [0, 130, 499, 870, 1500, 2999];

test.each(["wifi", "bluetooth"].flatMap((link) => PHASES_MS.map((phase) => [link, phase])))(
  "over %s, %i ms into a poll, it never runs backwards and ends with the relay",
  async (link, phaseMs) => {
    const { time, control, tile, shown, look } = await dashboardOver(link, STANDBY);
    await time.pass(phaseMs);
    control({ ac: "LOST" });
    const switchesAt = time.now() + 20_000;
    await time.until(() => tile(2).state === "PENDING", 3200);
    expect(tile(2).reason).toEqual({ kind: "switching", on: true, cause: "powerLost" });
    await time.until(() => tile(2).state === "ON");

    const ends = shown.flatMap(({ channels }) => channels[1].switchesAt ?? []);
    expect(ends).toEqual(ends.toSorted((a, b) => b - a));
    expect(Math.abs(ends[0] - switchesAt)).toBeLessThan(1200);
    expect(look().relays[1]).toBe(true);
    expect(time.now() - switchesAt).toBeLessThan(500);
  },
);

test("at zero it asks the unit, and does not assume the switch", async () => {
  const { time, control, tile, http } = await dashboard(STANDBY);
  control({ ac: "LOST" });
  await time.pass(19_500);
  const { switchesAt } = tile(2);
  control({ frozen: true });
  await time.pass(10_000);
  expect(http.some(({ at }) => at >= switchesAt && at < switchesAt + 60)).toBe(true);
  expect(tile(2).state).toBe("PENDING");
  // A unit that is stuck at one second is not flooded.
  expect(http.filter(({ at }) => at > switchesAt).length).toBeLessThan(30);
});

test("a timeout that is lengthened moves the end", async () => {
  const { time, control, tile } = await dashboard(STANDBY);
  control({ ac: "LOST" });
  const startedAt = time.now();
  await time.pass(5000);
  control({ channels: { 2: { timeoutSec: 60 } } });
  await time.pass(3200);
  expect(Math.abs(tile(2).switchesAt - startedAt - 60_000)).toBeLessThan(1200);
});
