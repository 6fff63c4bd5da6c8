import type { Cancel, Clock } from "@relay-control/unit-protocol";

/** Repeats a job, never two at once. The job says how long to rest: Infinity for until kicked. */
export class Beat {
  private wanted = false;
  private running = false;
  private kicked = false;
  private stopTimer: Cancel | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly job: () => Promise<number>,
  ) {}

  get isOn(): boolean {
    return this.wanted;
  }

  setOn(on: boolean): void {
    if (on === this.wanted) return;
    this.wanted = on;
    this.kick();
  }

  /** Runs the job now, or as soon as the running one ends. Does nothing while off. */
  kick(): void {
    this.stopTimer?.();
    this.kicked = this.wanted;
    if (this.kicked && !this.running) void this.run();
  }

  private async run(): Promise<void> {
    this.kicked = false;
    this.running = true;
    const restMs = await this.job();
    this.running = false;
    if (this.kicked) this.kick();
    else if (this.wanted && restMs !== Infinity) {
      this.stopTimer = this.clock.after(Math.max(0, restMs), () => this.kick());
    }
  }
}
