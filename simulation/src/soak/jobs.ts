import { fork } from "node:child_process";
import { once } from "node:events";

import { soakRun } from "./run";
import type { Violation } from "./run-context";

export type RunReport = { seed: number; violations: Violation[] };

export async function runSeeds(
  seeds: number[],
  onReport: (report: RunReport) => void,
  print?: (line: string) => void,
): Promise<void> {
  // Most errors are the links' own, and their stacks cost much. A trace keeps them.
  if (!print) Error.stackTraceLimit = 0;
  for (const seed of seeds) onReport({ seed, violations: await soakRun(seed, print) });
}

/** Shares the seeds among child processes. Throws unless every run has reported. */
export async function runInJobs(
  seeds: number[],
  jobCount: number,
  onReport: (report: RunReport) => void,
): Promise<void> {
  const runJob = async (job: number): Promise<void> => {
    const share = seeds.filter((_, at) => at % jobCount === job);
    const child = fork(new URL("./job-worker.ts", import.meta.url));
    let reported = 0;
    child.on("message", (report: RunReport) => {
      onReport(report);
      reported += 1;
      if (reported === share.length) child.disconnect();
    });
    child.send(share);
    await once(child, "exit");
    if (reported < share.length) throw new Error(`A job stopped at seed ${share[reported]}`);
  };
  const jobs = Array.from({ length: Math.min(jobCount, seeds.length) }, (_, job) => runJob(job));
  await Promise.all(jobs);
}
