import fc from "fast-check";
import { expect, test } from "vitest";

import { planSave, setChannel, showsWrite } from "../src";
import { channelAfter, edits, histories, holdsFor, settingsAfter } from "./support/histories";
import { channel } from "./support/samples";

const BLANK_SCHEDULE = { enabled: false, days: 0, start: "00:00", end: "00:00" };

/** Each write of a save, with the unit's config before and after it. */
const saves = fc.tuple(histories, edits).map(([history, edit]) => {
  const naive = channelAfter(history);
  return planSave(naive.config, settingsAfter(naive.config, edit)).map((write) => {
    const before = naive.config;
    naive.receive(write);
    return { write, before, after: naive.config };
  });
});

test("a write shows once it has landed, and not before", () => {
  holdsFor(saves, ["setChannel", "setManual"], (steps, reach) => {
    for (const { write, before, after } of steps) {
      expect([showsWrite(before, before, write), showsWrite(after, before, write)]).toEqual([
        false,
        true,
      ]);
      reach(write.op);
    }
  });
});

test("another phone's change to another field neither hides a write nor stands in for it", () => {
  const fields = fc.constantFrom("name", "mode", "manualOn", "timeoutSource", "timeoutSec");
  holdsFor(fc.tuple(saves, edits, fields), ["changed"], ([steps, other, field], reach) => {
    for (const { write, before, after } of steps) {
      if (!(field in other) || before[field] !== after[field]) continue;
      const change = { [field]: other[field], knobSec: before.knobSec + 1 };
      expect(showsWrite({ ...after, ...change }, before, write)).toBe(true);
      expect(showsWrite({ ...before, ...change }, before, write)).toBe(false);
      if (other[field] !== before[field]) reach("changed");
    }
  });
});

test("a new mode or timeout shows on firmware that drops names and blanks a disabled schedule", () => {
  holdsFor(saves, ["name dropped", "schedule blanked"], (steps, reach) => {
    for (const { write, before, after } of steps) {
      if (before.mode === after.mode && before.timeoutSec === after.timeoutSec) continue;
      const schedule = after.schedule.enabled ? after.schedule : BLANK_SCHEDULE;
      expect(showsWrite({ ...after, name: before.name, schedule }, before, write)).toBe(true);
      if (write.name) reach("name dropped");
      if (!schedule.enabled) reach("schedule blanked");
    }
  });
});

test("a write does not show while any of what it does to the load is missing", () => {
  const before = channel();
  const wanted = { ...before, mode: "AC_OFF", timeoutSec: 45 };
  expect(showsWrite({ ...wanted, timeoutSec: 0 }, before, setChannel(before, wanted))).toBe(false);
});
