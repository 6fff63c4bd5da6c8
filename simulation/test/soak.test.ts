import { expect, test } from "vitest";

import { soakRun } from "../src/soak/run";

test("200 runs of the soak find no violation", { timeout: 300_000 }, async () => {
  const found = [];
  for (let seed = 1; seed <= 200; seed += 1) {
    found.push(...(await soakRun(seed)).map((violation) => ({ seed, ...violation })));
  }
  expect(found).toEqual([]);
});

test("a seed replays the same run", { timeout: 30_000 }, async () => {
  const traceOf = async (seed) => {
    const lines = [];
    await soakRun(seed, (line) => lines.push(line));
    return lines;
  };
  const trace = await traceOf(7);
  expect(await traceOf(7)).toEqual(trace);
  expect(await traceOf(8)).not.toEqual(trace);
});
