import { expect, test } from "vitest";

import { applyInputs, factorySettings, RELAY_AT_START, passTime, reportChannel } from "../src";
import { holdsFor, histories, wallTimeOf } from "./support/histories";
import { NaiveChannel } from "./support/naive-channel";
import { channel, during, NO_SCHEDULE } from "./support/samples";

/** Feeds the rules the same events that the naive channel takes. */
function ruledChannel(config, clock) {
  let inputs = { config, acPresent: true, time: wallTimeOf(clock) };
  let relay = applyInputs(RELAY_AT_START, inputs);
  return ({ wait = 0, ac = "UNKNOWN", clock: newClock, restart, configure }) => {
    relay = restart ? RELAY_AT_START : passTime(relay, inputs, wait * 1000);
    inputs = {
      config: { ...inputs.config, ...configure },
      acPresent: ac === "UNKNOWN" ? inputs.acPresent : ac === "PRESENT",
      time: newClock ? wallTimeOf(newClock) : inputs.time + wait * 1000,
    };
    relay = applyInputs(relay, inputs);
    return { ...reportChannel(relay, inputs), closed: relay.closed };
  };
}

const NOON = 12 * 3600;
const LOST = { ac: "LOST" };
const BACK = { ac: "PRESENT" };
const wait = (seconds) => ({ wait: seconds });
const set = (configure) => ({ configure });
const on = { state: "ON", remainingSec: 0, closed: true };
const off = { state: "OFF", remainingSec: 0, closed: false };
const onIn = (remainingSec) => ({ state: "PENDING", remainingSec, closed: false });
const offIn = (remainingSec) => ({ state: "PENDING", remainingSec, closed: true });

const slow = { timeoutSec: 10 };
const standby = { ...slow, mode: "AC_OFF" };
const evenings = { ...slow, schedule: during("18:00", "23:30") };
const fromTwelveOhOne = { schedule: during("12:01", "13:00") };
const shutForAMinute = { timeoutSec: 600, schedule: during("12:12", "12:11") };

test.each([
  ["AC ON with power", {}, [BACK], on],
  ["AC ON without", {}, [LOST], off],
  ["AC OFF with power", { mode: "AC_OFF" }, [BACK], off],
  ["AC OFF without", { mode: "AC_OFF" }, [LOST], on],
  ["Always without power", { mode: "ALWAYS" }, [LOST], on],
  ["Manual on without power", { mode: "MANUAL", manualOn: true }, [LOST], on],
  ["Manual off with power", { mode: "MANUAL" }, [BACK], off],
  ["manualOn outside Manual", { mode: "AC_OFF", manualOn: true }, [BACK], off],
  ["a timeout starts", standby, [LOST], onIn(10)],
  ["seconds left round up", standby, [LOST, wait(9.001)], onIn(1)],
  ["a timeout ends", standby, [LOST, wait(10)], on],
  ["going off waits too", slow, [wait(10), LOST, wait(3)], offIn(7)],
  ["a mode change waits too", standby, [set({ mode: "ALWAYS" })], onIn(10)],
  ["the knob governs", { ...standby, timeoutSource: "KNOB", knobSec: 45 }, [LOST], onIn(45)],
  ["the knob is idle", { ...standby, knobSec: 45 }, [LOST], onIn(10)],
  ["a revert cancels", standby, [LOST, wait(9), BACK, wait(60)], off],
  ["a second cut starts anew", standby, [LOST, wait(9), BACK, LOST], onIn(10)],
  ["a longer timeout keeps its start", standby, [LOST, wait(4), set({ timeoutSec: 30 })], onIn(26)],
  ["a shorter one may be over", standby, [LOST, wait(4), set({ timeoutSec: 3 })], on],
  ["a shut gate hides a countdown", evenings, [wait(3)], off],
  ["a gate opens with no delay", { ...slow, ...fromTwelveOhOne }, [wait(60)], on],
  ["or onto a countdown", { timeoutSec: 90, ...fromTwelveOhOne }, [wait(60)], onIn(30)],
  ["a gate shuts with no delay", slow, [wait(10), set(evenings)], off],
  ["setting the clock moves no timeout", standby, [LOST, { clock: NOON * 3 }], onIn(10)],
  ["a restart opens the relay", slow, [wait(60), { restart: true }], onIn(10)],
  [
    "lifting a schedule can't let on a load that is to go off",
    evenings,
    [wait(60), set({ mode: "AC_OFF", schedule: NO_SCHEDULE })],
    off,
  ],
  ["nor can a gate that reopens", shutForAMinute, [wait(650), LOST, wait(80)], off],
])("%s", (_, fields, events, expected) => {
  expect(events.map(ruledChannel(channel(fields), NOON)).at(-1)).toEqual(expected);
});

test("factory settings", () => {
  expect({ index: 4, knobSec: 0, ...factorySettings(4) }).toEqual(
    channel({ index: 4, name: "Channel 4" }),
  );
});

test("the rules do what a second-by-second channel does, through any history", () => {
  const cases = ["waiting to go on", "waiting to go off", "hidden countdown", "gated off", "on"];
  holdsFor(histories, cases, ({ config, clock, events }, reach) => {
    const naive = new NaiveChannel(config, clock);
    const play = ruledChannel(config, clock);
    for (const event of events) {
      naive.play(event);
      expect(play(event)).toEqual({ ...naive.report, closed: naive.closed });
      if (!naive.gateOpen && naive.target) reach(naive.settled ? "gated off" : "hidden countdown");
      if (naive.report.state === "PENDING") reach(`waiting to go ${naive.target ? "on" : "off"}`);
      if (naive.report.state === "ON") reach("on");
    }
  });
});
