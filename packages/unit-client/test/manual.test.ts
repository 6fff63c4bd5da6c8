import { describe, expect, test } from "vitest";

import { dashboard, PIN } from "./support/rig";

const manual = (fields) => ({ channels: { 1: { mode: "MANUAL", ...fields } } });

describe("the tile's switch", () => {
  test("shows that it is sending, and leaves the state to the unit", async () => {
    const { unit, tile, time, outcome } = await dashboard(manual());
    const switching = unit.channels.switchManual(1, true);
    await time.pass(0);
    expect(tile(1)).toMatchObject({ state: "OFF", config: { manualOn: false } });
    expect(tile(1).activity).toEqual({ switchTo: true, isSending: true });
    expect(await outcome(switching)).toBe("done");
    await time.pass(200);
    expect(tile(1)).toMatchObject({ activity: null, state: "ON", config: { manualOn: true } });
  });

  test.each([0, 20, 50, 100, 130, 400])(
    "ends as last asked, with taps %i ms apart",
    async (gap) => {
      for (const taps of [4, 5]) {
        const { unit, tile, time, look } = await dashboard(manual());
        for (let tap = 1; tap <= taps; tap += 1) {
          void unit.channels.switchManual(1, tap % 2 === 1);
          await time.pass(gap);
        }
        await time.pass(1000);
        const isOn = taps === 5;
        expect(look().relays[0]).toBe(isOn);
        expect(tile(1)).toMatchObject({ activity: null, state: isOn ? "ON" : "OFF" });
      }
    },
  );

  test("never closes the relay for a tap taken back before the PIN", async () => {
    const { unit, look, phone, outcome } = await dashboard({ token: false, ...manual() });
    const { relayMoves } = look();
    void unit.channels.switchManual(1, true);
    const switching = unit.channels.switchManual(1, false);
    await phone.enterPin(PIN);
    expect([await outcome(switching), look().relayMoves]).toEqual(["done", relayMoves]);
  });

  test("stays as it was if the unit acknowledges and does nothing", async () => {
    const { unit, tile, control, outcome } = await dashboard(manual());
    const before = tile(1);
    control({ mishapNext: { op: "setManual", kind: "notApplied" } });
    expect(await outcome(unit.channels.switchManual(1, true), 8001)).toBe("unconfirmed");
    expect(tile(1)).toEqual(before);
  });
});

const SHUT = { enabled: true, days: 127, start: "22:00", end: "23:00" };
const SHUT_FIELDS = { scheduleEnabled: true, start: SHUT.start, end: SHUT.end };
const setChannelFirst = ["setChannel", "setManual"];
const setManualFirst = ["setManual", "setChannel"];

// In each, the old and the new settings agree on the load, and one order of writes would move it.
describe.each([
  ["on into Manual on", { mode: "ALWAYS" }, { mode: "MANUAL", manualOn: true }, setManualFirst],
  [
    "off into Manual off, over a stale on",
    { mode: "AC_OFF", manualOn: true },
    { mode: "MANUAL", manualOn: false },
    setManualFirst,
  ],
  [
    "Manual off to on, behind a new schedule",
    { mode: "MANUAL" },
    { manualOn: true, ...SHUT_FIELDS },
    setChannelFirst,
  ],
  [
    "Manual on to off, lifting its schedule",
    { mode: "MANUAL", manualOn: true, schedule: SHUT },
    { manualOn: false, scheduleEnabled: false },
    setManualFirst,
  ],
  [
    "Manual on to off, with a new ten-minute timeout",
    { mode: "MANUAL", manualOn: true },
    { manualOn: false, timeoutSec: 600 },
    setChannelFirst,
  ],
])("saving %s", (_, before, edit, order) => {
  test.each([
    ["nothing", "done", order],
    ["the second write", "partial", order.slice(0, 1)],
    ["the first write", "unconfirmed", []],
  ])("moves no contact when %s is lost", async (_, expected, arriving) => {
    const { save, time, control, look, outcome } = await dashboard({
      time: "2026-03-02T12:00:00",
      channels: { 1: before },
    });
    const { relayMoves } = look();
    const lost = order[arriving.length];
    if (lost) control({ mishapNext: { op: lost, kind: "lostRequest" }, bluetooth: "away" });
    expect(await outcome(save(1, edit))).toBe(expected);
    await time.pass(30_000);
    expect(look().received.filter((op) => op.startsWith("set"))).toEqual(arriving);
    expect(look().relayMoves).toEqual(relayMoves);
  });
});
