import fc from "fast-check";
import { expect, test } from "vitest";

import { planSave, previewSave } from "../src";
import {
  channelAfter,
  clockOf,
  edits,
  histories,
  holdsFor,
  settingsAfter,
  readingOf,
} from "./support/histories";
import { isGateOpen, NaiveChannel, secondsToMove } from "./support/naive-channel";
import { channel, during, NO_SCHEDULE } from "./support/samples";

function previewAtNoon(config, edit, events = []) {
  const naive = new NaiveChannel(config, 12 * 3600);
  for (const event of events) naive.play(event);
  return previewSave(config, settingsAfter(config, edit), readingOf(naive));
}

test("says when a save turns the load off", () => {
  const preview = previewAtNoon(channel(), { mode: "AC_OFF", timeoutSec: 45 });
  expect(preview).toEqual({
    kind: "switches",
    on: false,
    inSec: 45,
    atMost: false,
    timeoutSec: 45,
  });
});

test("says that a new name leaves the load alone", () => {
  expect(previewAtNoon(channel(), { name: "Pump" })).toEqual({ kind: "stays", on: true });
});

test("gives only an upper bound where the schedule may be hiding a countdown", () => {
  const config = channel({ timeoutSec: 30, schedule: during("18:00", "19:00") });
  const preview = previewAtNoon(config, { schedule: NO_SCHEDULE });
  expect(preview).toEqual({ kind: "switches", on: true, inSec: 30, atMost: true, timeoutSec: 30 });
});

test("says nothing where the new mode hangs on an unknown AC", () => {
  const events = [{ ac: "UNKNOWN" }];
  expect(previewAtNoon(channel({ mode: "ALWAYS" }), { mode: "AC_ON" }, events)).toBeNull();
});

test("each preview is what a second-by-second channel does with the save", () => {
  const cases = ["at once", "later", "at most", "stays", "outsideSchedule", "silent"];
  holdsFor(fc.tuple(histories, edits), cases, ([history, edit], reach) => {
    const before = channelAfter(history);
    const wanted = settingsAfter(before.config, edit);
    const preview = previewSave(before.config, wanted, readingOf(before));
    const after = before.copy();
    for (const write of planSave(before.config, wanted)) after.receive(write);

    if (preview?.kind === "switches") {
      const seconds = after.closed === before.closed ? secondsToMove(after, 600) : 0;
      expect(preview.on).toBe(!before.closed);
      if (preview.atMost) expect(seconds ?? Infinity).toBeLessThanOrEqual(preview.inSec);
      else expect(seconds).toBe(preview.inSec);
      return reach(preview.atMost ? "at most" : seconds === 0 ? "at once" : "later");
    }
    if (preview?.kind === "stays") {
      expect([before.closed, after.closed, after.asked]).toEqual(Array(3).fill(preview.on));
    }
    if (preview?.kind === "outsideSchedule") {
      const gateAt = (offset) => isGateOpen(wanted.schedule, clockOf(preview.until) + offset);
      expect([before.closed, after.target, after.gateOpen]).toEqual([false, true, false]);
      expect([gateAt(-1), gateAt(0)]).toEqual([false, true]);
    }
    reach(preview?.kind ?? "silent");
  });
});

test("says where the load ends up when a countdown runs out between a save's writes", () => {
  const config = channel({ mode: "MANUAL", manualOn: false, timeoutSec: 9 });
  const reading = { state: "PENDING", remainingSec: 4, ac: "PRESENT", time: 0, synced: true };
  const edit = { manualOn: true, timeoutSec: 2 };
  const preview = (schedule) => previewSave(config, { ...config, ...edit, schedule }, reading);
  expect(preview({ ...NO_SCHEDULE, days: 96 })).toEqual({ kind: "stays", on: true });
  const night = { enabled: true, days: 127, start: "00:00", end: "06:00" };
  expect(preview(night)).toMatchObject({ kind: "switches", on: true, inSec: 2 });
});
