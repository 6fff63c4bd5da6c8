import { POLL_INTERVAL_MS, type Cancel } from "@relay-control/unit-protocol";

import type { CancelScope } from "./cancel-scope";

/** Repeats a job, never two at once. The job says how long to rest: Infinity for until `runNow`. */
export class Poller {
  private scope: CancelScope | null = null;
  private isBusy = false;
  private isDue = false;
  private stopTimer: Cancel | null = null;

  /** A job that rejects is reported to `onError`, and runs again after the usual interval. */
  constructor(
    private readonly parent: CancelScope,
    private readonly job: (scope: CancelScope) => Promise<number>,
    private readonly onError: (error: unknown) => void,
  ) {}

  get isRunning(): boolean {
    return this.scope !== null;
  }

  /** Stopping cancels the scope of a job that is under way. */
  setRunning(isRunning: boolean): void {
    if (isRunning === this.isRunning) return;
    const former = this.scope;
    this.scope = isRunning ? this.parent.child() : null;
    former?.cancel();
    this.runNow();
  }

  /** Runs the job now, or as soon as the one under way ends. Does nothing while stopped. */
  runNow(): void {
    this.stopTimer?.();
    this.isDue = this.isRunning;
    if (this.scope && !this.isBusy) void this.runOnce(this.scope);
  }

  private async runOnce(scope: CancelScope): Promise<void> {
    this.isDue = false;
    this.isBusy = true;
    const restMs = await scope.run(this.job).catch((error: unknown) => {
      this.onError(error);
      return POLL_INTERVAL_MS;
    });
    this.isBusy = false;
    if (this.isDue) this.runNow();
    else if (restMs !== Infinity) {
      this.stopTimer = scope.after(Math.max(0, restMs), () => this.runNow());
    }
  }
}
