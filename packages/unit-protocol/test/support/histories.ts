import fc from "fast-check";
import { expect } from "vitest";

import { NaiveChannel } from "./naive-channel";

const MONDAY = Date.UTC(2026, 2, 2);

export const wallTimeOf = (clock) => MONDAY + clock * 1000;
export const clockOf = (wallTime) => (wallTime - MONDAY) / 1000;

// Clocks and windows crowd around midnight, so that gates, timeouts and days keep colliding.
const clocks = fc
  .tuple(fc.integer({ min: 1, max: 7 }), fc.integer({ min: -300, max: 120 }))
  .map(([day, offset]) => day * 86_400 + offset);
const timesOfDay = fc.constantFrom("23:56", "23:58", "23:59", "00:00", "00:01", "00:03", "00:06");
const timeouts = fc.oneof(fc.constantFrom(0, 1, 60, 120, 600), fc.integer({ min: 0, max: 200 }));

const schedules = fc
  .record({
    enabled: fc.constantFrom(true, true, false),
    days: fc.oneof(fc.constant(127), fc.integer({ min: 1, max: 127 })),
    start: timesOfDay,
    end: timesOfDay,
  })
  .filter(({ start, end }) => start !== end);

const behaviour = {
  mode: fc.constantFrom("AC_ON", "AC_OFF", "ALWAYS", "MANUAL", "MANUAL"),
  manualOn: fc.boolean(),
  timeoutSource: fc.constantFrom("KNOB", "VIRTUAL"),
  timeoutSec: timeouts,
  schedule: schedules,
};

/** Some of the settings, as an editor would change them. */
export const edits = fc.record({ ...behaviour, name: fc.constant("Lamp") }, { requiredKeys: [] });

export const events = fc.oneof(
  { weight: 5, arbitrary: fc.record({ wait: fc.integer({ min: 1, max: 130 }) }) },
  { weight: 3, arbitrary: fc.record({ ac: fc.constantFrom("PRESENT", "LOST", "UNKNOWN") }) },
  { weight: 2, arbitrary: fc.record({ configure: fc.record({ manualOn: fc.boolean() }) }) },
  { weight: 2, arbitrary: fc.record({ configure: edits }) },
  { weight: 1, arbitrary: fc.record({ configure: fc.record({ knobSec: timeouts }) }) },
  { weight: 1, arbitrary: fc.record({ clock: clocks }) },
  { weight: 1, arbitrary: fc.constant({ restart: true }) },
);

export const histories = fc.record({
  config: fc.record({
    index: fc.constant(1),
    name: fc.constant("Pump"),
    knobSec: timeouts,
    ...behaviour,
  }),
  clock: clocks,
  events: fc.array(events, { maxLength: 16, size: "max" }),
});

export function channelAfter(history) {
  const channel = new NaiveChannel(history.config, history.clock);
  for (const event of history.events) channel.play(event);
  return channel;
}

export function readingOf(channel, synced = true) {
  return { ...channel.report, ac: channel.ac, time: wallTimeOf(channel.clock), synced };
}

export function settingsAfter({ index: _i, knobSec: _knobSec, ...settings }, edit) {
  return { ...settings, ...edit };
}

/** A seeded property that also fails if its runs rarely met one of the cases in `mustReach`. */
export function holdsFor(arbitrary, mustReach, check, numRuns = 4000) {
  const counts = new Map();
  const reach = (name) => void counts.set(name, (counts.get(name) ?? 0) + 1);
  fc.assert(
    fc.property(arbitrary, (value) => void check(value, reach)),
    { seed: 6, numRuns },
  );
  expect(mustReach.filter((name) => (counts.get(name) ?? 0) < 5)).toEqual([]);
}
