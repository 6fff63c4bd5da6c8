import fc from "fast-check";
import { expect, test } from "vitest";

import { applyChanges, factorySettings, type ChannelConfig } from "@relay-control/unit-protocol";

import {
  draftOf,
  formValuesOf,
  NO_EDITS,
  parseTimeout,
  settleEdits,
  withChange,
  withHeldFields,
} from "@/lib/channel-draft";

const saved: ChannelConfig = { ...factorySettings(1), index: 1, knobSec: 5, timeoutSec: 30 };

/** Plays the user's edits, and between them what `unit` gets from elsewhere. */
function draftAfter(...steps) {
  let config = saved;
  let edits = NO_EDITS;
  const form = () => formValuesOf(config, config.name.replace("Channel", "Canal"));
  for (const { unit, ...change } of steps) {
    config = applyChanges(config, unit ?? {});
    edits = unit ? settleEdits(form(), edits) : withChange(form(), edits, change);
  }
  return draftOf(config, form(), edits);
}

test.each([
  ["0", 0],
  ["600", 600],
  ["007", 7],
  [" 45 s ", 45],
  ["１２", 12],
  ["４５ｓ", 45],
  ["۴۵", 45],
  ["\u200F٤٥", 45],
  ["४५", 45],
])("the timeout %j is %i seconds", (typed, seconds) => {
  expect(parseTimeout(typed)).toBe(seconds);
});

test.each(["", " ", "601", "-1", "1.5", "1,5", "1e2", "0x10", "1 2", "2 min", "4²"])(
  "the timeout %j is refused",
  (typed) => expect(parseTimeout(typed)).toBeNull(),
);

test("edits survive a reload, and untouched fields follow it", () => {
  const draft = draftAfter(
    { name: " Pump ", timeoutText: "45", days: 1 },
    { unit: { name: "Other", mode: "AC_OFF", timeoutSec: 90, end: "23:00" } },
  );
  expect(draft.changes).toEqual({ name: "Pump", timeoutSec: 45, days: 1 });
  expect(draft.values).toMatchObject({ name: " Pump ", mode: "AC_OFF", end: "23:00" });
});

test("edits that come to the saved settings are no change, and stay as typed", () => {
  const typed = { name: " Canal 1 ", timeoutText: "30 s", manualOn: true };
  expect(draftAfter(typed)).toMatchObject({ isChanged: false, values: typed });
});

test.each([
  ["before", [{ timeoutText: "45" }, { timeoutText: "30" }, { unit: { timeoutSec: 20 } }]],
  ["after", [{ timeoutText: "45" }, { unit: { timeoutSec: 20 } }, { timeoutText: "30" }]],
])("a field put back %s another phone changes it follows the unit", (_when, steps) => {
  expect(draftAfter(...steps)).toMatchObject({ isChanged: false, values: { timeoutText: "20" } });
  expect(draftAfter(...steps, { timeoutText: "30" }).changes).toEqual({ timeoutSec: 30 });
});

test("an edit that has landed does not come back", () => {
  const draft = draftAfter(
    { mode: "ALWAYS" },
    { unit: { mode: "ALWAYS" } },
    { unit: { mode: "AC_ON" } },
  );
  expect(draft).toMatchObject({ isChanged: false, values: { mode: "AC_ON" } });
});

test.each(["A name of far more than twenty letters", "Pump \uFFFD"])(
  "the unit's name %j blocks no other edit, but can't be sent",
  (name) => {
    const steps = [{ unit: { name } }, { mode: "ALWAYS" }];
    expect(draftAfter(...steps)).toMatchObject({ isValid: true, changes: { mode: "ALWAYS" } });
    expect(draftAfter(...steps, { name: `${name}!` }).isValid).toBe(false);
  },
);

test("two phones' edits that merge into no schedule can't be saved", () => {
  const steps = [{ scheduleEnabled: true, start: "19:00" }, { unit: { end: "19:00" } }];
  expect(draftAfter(...steps).isValid).toBe(false);
});

test("a bad timeout is kept as typed, and is an error only while the ring is in use", () => {
  expect(draftAfter({ timeoutText: "9x" })).toMatchObject({
    settings: { timeoutSec: 30 },
    values: { timeoutText: "9x" },
    isChanged: true,
    isValid: false,
  });
  expect(draftAfter({ timeoutText: "9x", timeoutSource: "KNOB" }).isValid).toBe(true);
});

test("a save carries only the user's last word on a field, and leaves what the form shows", () => {
  const change = fc.record(
    {
      mode: fc.constantFrom("AC_ON", "AC_OFF", "ALWAYS"),
      days: fc.integer({ min: 1, max: 3 }),
      end: fc.constantFrom("21:00", "22:00"),
    },
    { requiredKeys: [] },
  );
  const steps = fc.array(fc.oneof(change, fc.record({ unit: change })));
  const property = fc.property(steps, (played) => {
    const { changes, values, settings } = draftAfter(...played);
    expect(Object.assign({}, ...played)).toMatchObject(changes);
    expect(formValuesOf({ ...saved, ...settings }, values.name)).toEqual(values);
  });
  fc.assert(property, { seed: 1 });
});

test("another mode on a held channel brings its schedule back, and Manual takes that back", () => {
  const normal = applyChanges(saved, { scheduleEnabled: true });
  const held = applyChanges(saved, { mode: "MANUAL", manualOn: true });
  const form = formValuesOf(held, held.name);
  let edits = NO_EDITS;
  const choose = (mode) => {
    edits = withChange(
      form,
      edits,
      withHeldFields({ mode }, draftOf(held, form, edits), held, normal),
    );
    return draftOf(held, form, edits).changes;
  };
  expect(choose("ALWAYS")).toEqual({ mode: "ALWAYS", scheduleEnabled: true });
  expect(choose("MANUAL")).toEqual({});
});
