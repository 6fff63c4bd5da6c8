import fc from "fast-check";
import { expect, test } from "vitest";

import { explainState, isContactClosed, parseWallTime } from "../src";
import { channelAfter, clockOf, histories, holdsFor, readingOf } from "./support/histories";
import { isGateOpen, secondsToMove } from "./support/naive-channel";
import { channel, during } from "./support/samples";

const HORIZON_SEC = 700;
const at = (time) => parseWallTime(`2026-03-02T${time}`);
const evenings = channel({ timeoutSec: 60, schedule: during("18:00", "23:30", 31) });
const standby = channel({ mode: "AC_OFF", timeoutSec: 45 });
const seen = (state, time, fields) => ({
  state,
  remainingSec: 0,
  ac: "PRESENT",
  synced: true,
  time: at(time),
  ...fields,
});

test.each([
  [
    standby,
    seen("PENDING", "12:00:00", { remainingSec: 32, ac: "LOST" }),
    { kind: "switching", on: true, cause: "powerLost" },
  ],
  [standby, seen("OFF", "12:00:00"), { kind: "steady", on: false, cause: "powerPresent" }],
  [evenings, seen("OFF", "12:00:00"), { kind: "outsideSchedule", until: at("18:00:00") }],
  [evenings, seen("ON", "19:00:00"), { kind: "onUntil", until: at("23:30:00") }],
  [evenings, seen("OFF", "12:00:00", { synced: false }), { kind: "outsideSchedule", until: null }],
])("explains a tile (%#)", (config, reading, reason) => {
  expect(explainState(config, reading)).toEqual(reason);
});

test.each([
  ["on against its mode", standby, seen("ON", "12:00:00")],
  ["on outside its schedule", evenings, seen("ON", "12:00:00")],
  ["off inside its schedule", evenings, seen("OFF", "19:00:00")],
  ["counting from beyond its timeout", standby, seen("PENDING", "12:00:00", { remainingSec: 46 })],
  ["following an unknown AC", standby, seen("OFF", "12:00:00", { ac: "UNKNOWN" })],
  ["scheduled, on a unit that gives no time", evenings, { ...seen("ON", "19:00:00"), time: null }],
  ["due on as its gate shuts", evenings, seen("PENDING", "23:29:30", { remainingSec: 30 })],
])("says nothing of a channel that is %s", (_, config, reading) => {
  expect(explainState(config, reading)).toBeNull();
});

/** Each kind of prediction, held against what the naive channel goes on to do. */
const CHECKS = {
  switching({ on }, naive) {
    expect(naive.closed).toBe(!on);
    expect(secondsToMove(naive, HORIZON_SEC)).toBe(naive.report.remainingSec);
  },
  steady({ on }, naive, synced) {
    expect(naive.report.state).toBe(on ? "ON" : "OFF");
    const isScheduleUnspoken = on && !synced && naive.config.schedule.enabled;
    if (!isScheduleUnspoken) expect(secondsToMove(naive, HORIZON_SEC)).toBeNull();
  },
  onUntil({ until }, naive) {
    const seconds = clockOf(until) - naive.clock;
    expect(naive.closed).toBe(true);
    expect(secondsToMove(naive, HORIZON_SEC)).toBe(seconds <= HORIZON_SEC ? seconds : null);
    expect(firstGateMove(naive)).toBe(clockOf(until));
  },
  outsideSchedule({ until }, naive, synced) {
    expect([naive.target, naive.gateOpen, naive.closed]).toEqual([true, false, false]);
    if (synced) expect(firstGateMove(naive)).toBe(clockOf(until));
  },
};

function firstGateMove({ config, clock, gateOpen }) {
  let minute = Math.floor(clock / 60) + 1;
  while (isGateOpen(config.schedule, minute * 60) === gateOpen) minute += 1;
  return minute * 60;
}

test("each prediction is what a second-by-second channel then does", () => {
  const cases = [...Object.keys(CHECKS), "countdown cut short by the gate", "silent"];
  // A last change of mode leaves many channels in the middle of a countdown.
  const lastEdits = fc.constantFrom({}, { mode: "MANUAL", manualOn: false, timeoutSec: 120 });
  holdsFor(
    fc.tuple(histories, lastEdits, fc.boolean()),
    cases,
    ([history, edit, synced], reach) => {
      const naive = channelAfter(history);
      naive.configure(edit);
      const reason = explainState(naive.config, readingOf(naive, synced));
      const isPending = naive.report.state === "PENDING";
      reach(reason?.kind ?? "silent");
      if (!reason) {
        const racesGate = isPending && !isGateOpenThrough(naive, naive.report.remainingSec);
        return expect(racesGate || naive.ac === "UNKNOWN").toBe(true);
      }
      if (isPending && reason.kind === "onUntil") reach("countdown cut short by the gate");
      if (!synced) expect(reason.until ?? null).toBeNull();
      CHECKS[reason.kind](reason, naive, synced);
    },
  );
});

function isGateOpenThrough(naive, seconds) {
  return !naive.config.schedule.enabled || firstGateMove(naive) > naive.clock + seconds;
}

test("the contact is told truly, and is unknown only in a countdown that hangs on an unknown AC", () => {
  const cases = ["pending, closed", "pending, open", "unknown"];
  holdsFor(histories, cases, (history, reach) => {
    const naive = channelAfter(history);
    const isPending = naive.report.state === "PENDING";
    const isUnknown = isPending && naive.ac === "UNKNOWN" && naive.config.mode.startsWith("AC_");
    expect(isContactClosed(naive.config, readingOf(naive))).toBe(isUnknown ? null : naive.closed);
    expect(isContactClosed(null, readingOf(naive))).toBe(isPending ? null : naive.closed);
    if (isPending) reach(isUnknown ? "unknown" : `pending, ${naive.closed ? "closed" : "open"}`);
  });
});
