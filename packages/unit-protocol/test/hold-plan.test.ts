import fc from "fast-check";
import { expect, test } from "vitest";

import { heldConfig, planHold, requestSchema } from "../src";
import { channelAfter, histories, holdsFor, wallTimeOf } from "./support/histories";
import { channel, during } from "./support/samples";

const HORIZON_SEC = 700;

const holds = fc
  .record({ history: histories, on: fc.boolean(), knowsTime: fc.constantFrom(true, true, false) })
  .map(({ history, on, knowsTime }) => {
    const naive = channelAfter(history);
    const held = heldConfig(naive.config, on, knowsTime ? wallTimeOf(naive.clock) : null);
    return { naive, on, writes: planHold(naive.config, held) };
  });

test("the contact moves at most once, with no time passing, and no countdown is left", () => {
  const cases = ["stops", "runs", "runs outside its schedule", "cancels a countdown"];
  holdsFor(holds, cases, ({ naive, on, writes }, reach) => {
    const holding = naive.copy();
    const contacts = writes.map((write) => {
      holding.receive(requestSchema.parse(write));
      return holding.closed;
    });
    const moves = contacts.filter((closed, at) => closed !== (contacts[at - 1] ?? naive.closed));
    expect(moves).toHaveLength(naive.closed === on ? 0 : 1);
    expect(holding.report).toEqual({ state: on ? "ON" : "OFF", remainingSec: 0 });

    if (naive.closed !== on) reach(on ? "runs" : "stops");
    if (on && !naive.gateOpen) reach("runs outside its schedule");
    if (naive.closed === on && naive.report.state === "PENDING") reach("cancels a countdown");
  });
});

test("the channel ends in Manual, with its own name, timeout, source, days and hours", () => {
  holdsFor(holds, ["schedule kept", "schedule lifted"], ({ naive, on, writes }, reach) => {
    const holding = naive.copy();
    for (const write of writes) holding.receive(write);
    const { enabled } = holding.config.schedule;
    const schedule = { ...naive.config.schedule, enabled };
    expect(holding.config).toEqual({ ...naive.config, mode: "MANUAL", manualOn: on, schedule });
    if (enabled) expect(naive.config).toMatchObject({ mode: "MANUAL", schedule });
    if (naive.config.schedule.enabled) reach(enabled ? "schedule kept" : "schedule lifted");
  });
});

test("stopping after any write leaves the load as it would have been, or as it was asked to be", () => {
  const check = ([{ naive, on, writes }, sent], reach) => {
    const [holding, untouched] = [naive.copy(), naive.copy()];
    for (const write of writes.slice(0, sent)) holding.receive(write);
    for (let seconds = 0; seconds <= HORIZON_SEC; seconds += 1) {
      if (holding.closed !== on && holding.closed !== untouched.closed) {
        expect.fail(`The load strayed after ${seconds} s`);
      }
      holding.tick();
      untouched.tick();
    }
    if (sent < writes.length) reach(`stopped after ${sent}`);
  };
  const sentCounts = fc.constantFrom(1, 2, 3);
  holdsFor(fc.tuple(holds, sentCounts), ["stopped after 1", "stopped after 2"], check, 2000);
});

test.each([
  ["a pump with a timeout", { timeoutSec: 120 }, ["setChannel", "setChannel"]],
  ["a pump with none", {}, ["setChannel"]],
  [
    "a Manual pump",
    { mode: "MANUAL", manualOn: true, schedule: during("00:00", "01:00") },
    ["setManual"],
  ],
  ["a stopped pump", { mode: "MANUAL" }, []],
])("stopping %s takes no needless write", (_, fields, ops) => {
  const current = channel(fields);
  expect(planHold(current, heldConfig(current, false, 0)).map(({ op }) => op)).toEqual(ops);
});
