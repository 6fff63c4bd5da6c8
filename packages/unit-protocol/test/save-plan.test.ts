import fc from "fast-check";
import { expect, test } from "vitest";

import { planSave, requestSchema } from "../src";
import { channelAfter, edits, histories, holdsFor, settingsAfter } from "./support/histories";
import { channel } from "./support/samples";

const HORIZON_SEC = 700;

// Most saves need one write, so these lean towards Manual, where the order matters.
const saves = fc
  .record({
    history: histories,
    wasManual: fc.constantFrom(true, true, false),
    edit: edits,
    flips: fc.constantFrom(true, true, false),
    endsManual: fc.constantFrom(true, true, true, false),
  })
  .map(({ history, wasManual, edit, flips, endsManual }) => {
    const config = { ...history.config, ...(wasManual && { mode: "MANUAL" }) };
    const naive = channelAfter({ ...history, config });
    const manualOn = naive.config.manualOn !== flips;
    const manual = endsManual && { mode: "MANUAL", manualOn };
    return { naive, wanted: settingsAfter(naive.config, { ...edit, ...manual }) };
  });

/** Whether the load leaves what both configs ask for, if the second write comes `gapSec` late. */
function strays(naive, wanted, [first, second], gapSec) {
  const [saving, unsaved, saved] = [naive.copy(), naive.copy(), naive.copy()];
  saved.configure(wanted);
  let wasClosed = naive.closed;
  const isAstray = () => {
    const { closed } = saving;
    const isAsked = closed === unsaved.asked || closed === saved.asked;
    const moved = closed !== wasClosed;
    wasClosed = closed;
    // A load may still be waiting out a timeout, but it may not move the wrong way.
    return !isAsked && (moved || saving.report.state !== "PENDING");
  };

  if (first) saving.receive(first);
  for (let seconds = 0; seconds <= HORIZON_SEC; seconds += 1) {
    if (isAstray()) return true;
    if (second && seconds === gapSec) saving.receive(second);
    if (isAstray()) return true;
    for (const one of [saving, unsaved, saved]) one.tick();
  }
  return false;
}

test("the load only does what the old or the new config asks, even with a write lost", () => {
  const gaps = fc.constantFrom(0, 1, 8, Infinity, Infinity);
  const cases = ["setManual,setChannel", "setChannel,setManual", "setManual", "setChannel"];
  const check = ([{ naive, wanted }, gapSec], reach) => {
    const writes = planSave(naive.config, wanted);
    const order = writes.map(({ op }) => op).join();
    reach(order);
    expect(strays(naive, wanted, writes, gapSec)).toBe(false);
    if (strays(naive, wanted, writes.toReversed(), gapSec)) reach(`only ${order} is safe`);
  };
  const mustReach = [...cases, ...cases.slice(0, 2).map((order) => `only ${order} is safe`)];
  holdsFor(fc.tuple(saves, gaps), mustReach, check, 1500);
});

test("the writes are valid, and leave the unit with what was wanted", () => {
  holdsFor(saves, ["MANUAL", "AC_OFF"], ({ naive, wanted }, reach) => {
    const saving = naive.copy();
    for (const write of planSave(naive.config, wanted)) saving.receive(requestSchema.parse(write));
    expect(saving.config).toEqual({ ...naive.config, ...wanted });
    reach(wanted.mode);
  });
});

test("under one schedule, two writes move the contact as a single one would", () => {
  holdsFor(saves, ["two writes during a countdown"], ({ naive, wanted }, reach) => {
    const settings = { ...wanted, schedule: naive.config.schedule };
    const [saving, saved] = [naive.copy(), naive.copy()];
    const writes = planSave(naive.config, settings);
    saved.configure(settings);
    for (const write of writes) {
      saving.receive(write);
      expect([naive.closed, saved.closed]).toContain(saving.closed);
    }
    expect(saving.report).toEqual(saved.report);
    if (writes.length === 2 && naive.report.state === "PENDING")
      reach("two writes during a countdown");
  });
});

test("every write changes something, and a name is sent only if it is new", () => {
  holdsFor(saves, ["no writes", "renamed", "same name"], ({ naive, wanted }, reach) => {
    const saving = naive.copy();
    const writes = planSave(naive.config, wanted);
    for (const write of writes) {
      const before = saving.config;
      saving.receive(write);
      expect(saving.config).not.toEqual(before);
    }
    const isRenamed = wanted.name !== naive.config.name;
    expect(writes.some((write) => "name" in write)).toBe(isRenamed);
    reach(writes.length === 0 ? "no writes" : isRenamed ? "renamed" : "same name");
  });
});

test.each([
  ["entering Manual sends the toggle first", "AC_ON", "MANUAL", ["setManual", "setChannel"]],
  ["leaving Manual sends it last", "MANUAL", "AC_ON", ["setChannel", "setManual"]],
])("%s", (_, from, mode, order) => {
  const current = channel({ mode: from });
  const writes = planSave(current, settingsAfter(current, { mode, manualOn: true }));
  expect(writes.map(({ op }) => op)).toEqual(order);
});
