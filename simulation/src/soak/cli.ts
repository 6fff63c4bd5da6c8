import { program } from "commander";

import { wholeNumber } from "@relay-control/unit-stand-in";

import { runInJobs, runSeeds, type RunReport } from "./jobs";
import type { Check } from "./run-context";

const options = program
  .name("soak")
  .description("Plays random actions on two phones and a site's units among random faults.")
  .option("--runs <count>", "how many runs", wholeNumber(1), 200)
  .option("--seed <number>", "the first run's seed; each later run adds 1", wholeNumber(0), 1)
  .option("--jobs <count>", "how many processes share the runs", wholeNumber(1), 1)
  .option("--trace", "print every action, fault and request, from one process")
  .parse()
  .opts<{ runs: number; seed: number; jobs: number; trace?: boolean }>();

const counts = new Map<Check, number>();
let failedRuns = 0;

function print({ seed, violations }: RunReport): void {
  if (violations.length > 0) failedRuns += 1;
  for (const { check, atMs, detail } of violations) {
    counts.set(check, (counts.get(check) ?? 0) + 1);
    console.log(`seed ${seed} at ${atMs} ms, ${check}: ${detail}`);
  }
}

const seeds = Array.from({ length: options.runs }, (_, offset) => options.seed + offset);
if (options.jobs > 1 && !options.trace) await runInJobs(seeds, options.jobs, print);
else await runSeeds(seeds, print, options.trace ? console.log : undefined);

if (failedRuns > 0) {
  const byCheck = [...counts].sort((a, b) => b[1] - a[1]).map(([check, n]) => `${n} ${check}`);
  console.log(`${failedRuns} failed: ${byCheck.join(", ")}`);
  console.log("To replay one: pnpm soak --runs 1 --seed <seed> --trace");
  process.exitCode = 1;
}
const total = [...counts.values()].reduce((sum, count) => sum + count, 0);
console.log(`${options.runs} runs, ${total} violations`);
