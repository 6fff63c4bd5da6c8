import { program } from "commander";

import { wholeNumber } from "@relay-control/unit-stand-in";

import { soakRun } from "./run";

const options = program
  .name("soak")
  .description("Plays random actions on two phones and three units among random faults.")
  .option("--runs <count>", "how many runs", wholeNumber(1), 200)
  .option("--seed <number>", "the first run's seed; each later run adds 1", wholeNumber(0), 1)
  .option("--trace", "print every action, fault and request")
  .parse()
  .opts<{ runs: number; seed: number; trace?: boolean }>();

let violations = 0;
for (let seed = options.seed; seed < options.seed + options.runs; seed += 1) {
  for (const { check, atMs, detail } of await soakRun(
    seed,
    options.trace ? console.log : undefined,
  )) {
    violations += 1;
    console.log(`seed ${seed} at ${atMs} ms, ${check}: ${detail}`);
  }
}
if (violations > 0) {
  console.log("To replay one: pnpm soak --runs 1 --seed <seed> --trace");
  process.exitCode = 1;
}
console.log(`${options.runs} runs, ${violations} violations`);
