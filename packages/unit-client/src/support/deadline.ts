import { LinkFault, type Cancel, type Clock } from "@relay-control/unit-protocol";

/**
 * A time limit that holds across a suspended app: timers pause then, so `isOver` reads the clock.
 * Work checks it before each step that must not happen late.
 */
export class Deadline {
  private endsAt = 0;
  private stopTimer: Cancel | null = null;
  private abandon!: (error: Error) => void;
  private readonly abandoned = new Promise<never>((_, reject) => (this.abandon = reject));

  private constructor(private readonly clock: Clock) {}

  /** Rejects with a `silence` fault when time is up, whether or not `work` has stopped. */
  static async run<Result>(
    clock: Clock,
    ms: number,
    work: (deadline: Deadline) => Promise<Result>,
  ): Promise<Result> {
    const deadline = new Deadline(clock);
    deadline.arm(ms);
    try {
      return await Promise.race([work(deadline), deadline.abandoned]);
    } finally {
      deadline.disarm();
    }
  }

  get leftMs(): number {
    return this.stopTimer ? this.endsAt - this.clock.now() : 0;
  }

  get isOver(): boolean {
    return this.leftMs <= 0;
  }

  /** Moves the limit to `ms` from now, unless time is up already. */
  reset(ms: number): void {
    if (!this.isOver) this.arm(ms);
  }

  cutShort(): void {
    this.disarm();
    this.abandon(new LinkFault("silence"));
  }

  private arm(ms: number): void {
    this.disarm();
    this.endsAt = this.clock.now() + ms;
    this.stopTimer = this.clock.after(ms, () => this.cutShort());
  }

  private disarm(): void {
    this.stopTimer?.();
    this.stopTimer = null;
  }
}
