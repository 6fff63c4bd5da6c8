import fc from "fast-check";
import { expect, test } from "vitest";

import { applyChanges, changesBetween, isAsPreviewed, planSave, previewSave } from "../src";
import {
  channelAfter,
  edits,
  events,
  histories,
  holdsFor,
  readingOf,
  settingsAfter,
} from "./support/histories";
import { NaiveChannel } from "./support/naive-channel";
import { channel, during } from "./support/samples";

/** The user sees a preview, things happen while the PIN is typed, and the edit is merged. */
function saveAfter(naive, edit, meanwhile) {
  const draft = settingsAfter(naive.config, edit);
  const changes = changesBetween(naive.config, draft);
  const shown = previewSave(naive.config, draft, readingOf(naive));
  const unsaved = naive.copy();
  for (const event of meanwhile) unsaved.play(event);
  const wanted = applyChanges(unsaved.config, changes);
  const saved = unsaved.copy();
  for (const write of planSave(unsaved.config, wanted)) saved.receive(write);
  const goesAhead = isAsPreviewed(shown, unsaved.config, wanted, readingOf(unsaved));
  return { shown, unsaved, saved, goesAhead };
}

test("a save goes ahead if nothing has happened since its preview", () => {
  const cases = ["switches", "stays", "outsideSchedule", "none"];
  holdsFor(fc.tuple(histories, edits), cases, ([history, edit], reach) => {
    const { shown, goesAhead } = saveAfter(channelAfter(history), edit, []);
    expect(goesAhead).toBe(true);
    reach(shown?.kind ?? "none");
  });
});

test("a save that goes ahead moves the load only the way, and as suddenly, as was shown", () => {
  const cases = ["stopped", "moves at once", "moves later"];
  const meanwhiles = fc.array(events, { minLength: 1, maxLength: 3 });
  const check = ([history, edit, meanwhile], reach) => {
    const { shown, unsaved, saved, goesAhead } = saveAfter(channelAfter(history), edit, meanwhile);
    if (!goesAhead) return reach("stopped");
    if (!shown) return;
    if (saved.closed !== unsaved.closed) {
      expect(shown).toMatchObject({ kind: "switches", on: saved.closed });
      expect(shown.inSec === 0 || shown.atMost).toBe(true);
      reach("moves at once");
    } else if (saved.asked !== unsaved.asked && saved.asked !== saved.closed) {
      expect(shown).toMatchObject({ kind: "switches", on: saved.asked });
      reach("moves later");
    }
  };
  holdsFor(fc.tuple(histories, edits, meanwhiles), cases, check, 8000);
});

const STANDBY = { mode: "AC_OFF" };
const RUNNING = { mode: "MANUAL", manualOn: true };

test.each([
  [
    "a rename, while another phone stops the load",
    RUNNING,
    { name: "Pump" },
    { configure: { manualOn: false } },
    true,
  ],
  ["a delayed stop, a little later", {}, { ...STANDBY, timeoutSec: 45 }, { wait: 20 }, true],
  ["a stop that a power cut turns into a start", {}, STANDBY, { ac: "LOST" }, false],
  [
    "a delayed stop whose timeout another phone removes",
    { timeoutSec: 45 },
    STANDBY,
    { configure: { timeoutSec: 0 } },
    false,
  ],
  [
    "a later start, merged with another phone's equal end",
    { schedule: during("18:00", "23:00") },
    { schedule: during("19:00", "23:00") },
    { configure: { schedule: during("18:00", "19:00") } },
    false,
  ],
  [
    "a delayed start, once a schedule may hide that its countdown is over",
    { timeoutSec: 600, schedule: during("12:00", "12:02") },
    { schedule: during("12:00", "13:00") },
    { wait: 700 },
    false,
  ],
  ["a stop, once AC is unknown", {}, STANDBY, { ac: "UNKNOWN" }, false],
])("%s (%#)", (_, fields, edit, event, goesAhead) => {
  const naive = new NaiveChannel(channel(fields), 12 * 3600);
  naive.play({ wait: 60 });
  expect(saveAfter(naive, edit, [event]).goesAhead).toBe(goesAhead);
});
