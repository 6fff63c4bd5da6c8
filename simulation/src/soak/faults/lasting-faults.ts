import type { Cancel } from "@relay-control/unit-protocol";

import type { RunContext } from "../run-context";

/** Faults that end by themselves after a while, or when all are ended. */
export class LastingFaults {
  private readonly ends = new Set<Cancel>();

  constructor(private readonly run: RunContext) {}

  add(cure: () => void, longestMs = 40_000): void {
    const { world, random } = this.run;
    const end = (): void => {
      this.ends.delete(end);
      stopTimer();
      cure();
    };
    const stopTimer = world.time.after(random.acrossScales(500, longestMs), end);
    this.ends.add(end);
  }

  endAll(): void {
    for (const end of this.ends) end();
  }
}
