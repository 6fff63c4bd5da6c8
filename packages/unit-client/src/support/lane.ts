import type { Clock } from "@relay-control/unit-protocol";

/** A user is waiting on `urgent` work. `routine` work is polling. */
export type Priority = "urgent" | "routine";

/** Runs one job at a time, urgent ones first. */
export class Lane {
  private phase: "free" | "busy" | "handingOver" = "free";
  private readonly waiting: Record<Priority, (() => void)[]> = { urgent: [], routine: [] };

  constructor(private readonly clock: Clock) {}

  async run<Result>(priority: Priority, job: () => Promise<Result>): Promise<Result> {
    const mayStart =
      this.phase === "free" || (this.phase === "handingOver" && priority === "urgent");
    if (mayStart) this.phase = "busy";
    else await new Promise<void>((start) => this.waiting[priority].push(start));
    try {
      return await job();
    } finally {
      this.release();
    }
  }

  private release(): void {
    const urgent = this.waiting.urgent.shift();
    if (urgent) return urgent();
    this.phase = this.waiting.routine.length > 0 ? "handingOver" : "free";
    if (this.phase === "free") return;
    // A poll waits one tick, so that it can't slip between the requests of one change.
    this.clock.after(0, () => {
      if (this.phase !== "handingOver") return;
      this.phase = "busy";
      this.waiting.routine.shift()?.();
    });
  }
}
