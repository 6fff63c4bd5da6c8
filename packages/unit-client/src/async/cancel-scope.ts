import type { Cancel, Clock } from "@relay-control/unit-protocol";

export class CancelledError extends Error {
  constructor() {
    super("The work was cancelled, or its time ran out");
  }
}

/**
 * The lifetime of some work. It ends by `cancel`, by a deadline or with its parent. Timers pause
 * in a suspended app, so `isCancelled` also reads the clock.
 */
export class CancelScope {
  private isEnded = false;
  private endsAt = Infinity;
  private stopTimer: Cancel | null = null;
  private readonly listeners = new Set<() => void>();

  /** `onLateError` hears of work that fails once nobody waits for it. */
  constructor(
    private readonly clock: Clock,
    private readonly onLateError: (error: unknown) => void = () => {},
    private readonly parent?: CancelScope,
  ) {
    if (parent) this.onCancel(parent.onCancel(() => this.cancel()));
  }

  get isCancelled(): boolean {
    const isOverdue = this.endsAt !== Infinity && this.clock.now() >= this.endsAt;
    return this.isEnded || isOverdue || this.parent?.isCancelled === true;
  }

  /** The caller cancels it when done, or the parent keeps it. */
  child(): CancelScope {
    return new CancelScope(this.clock, this.onLateError, this);
  }

  cancel(): void {
    if (this.isEnded) return;
    this.isEnded = true;
    this.stopTimer?.();
    for (const listener of this.listeners) listener();
    this.listeners.clear();
  }

  onCancel(listener: () => void): Cancel {
    if (this.isEnded) listener();
    else this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Moves the deadline to `ms` from now, unless time is up already. Infinity lifts it. */
  setDeadline(ms: number): void {
    if (this.isCancelled) return this.cancel();
    this.stopTimer?.();
    this.endsAt = this.clock.now() + ms;
    this.stopTimer = ms === Infinity ? null : this.clock.after(ms, () => this.cancel());
  }

  throwIfCancelled(): void {
    if (this.isCancelled) throw new CancelledError();
  }

  /** Rejects as soon as the scope ends, whether or not `work` has stopped. No result comes late. */
  race<Result>(work: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const stop = this.onCancel(() => reject(new CancelledError()));
      work.then(
        (result) => {
          stop();
          if (this.isCancelled) reject(new CancelledError());
          else resolve(result);
        },
        (error: unknown) => {
          stop();
          if (this.isEnded) this.onLateError(error);
          else reject(error);
        },
      );
    });
  }

  /** Runs `work` in a child scope that ends with it. */
  async run<Result>(
    work: (scope: CancelScope) => Promise<Result>,
    deadlineMs = Infinity,
  ): Promise<Result> {
    const scope = this.child();
    try {
      scope.setDeadline(deadlineMs);
      scope.throwIfCancelled();
      return await scope.race(work(scope));
    } finally {
      scope.cancel();
    }
  }

  /** A timer that ends with the scope. */
  after(ms: number, run: () => void): Cancel {
    const stopTimer = this.clock.after(ms, () => {
      stopListening();
      run();
    });
    const stopListening = this.onCancel(stopTimer);
    return () => {
      stopTimer();
      stopListening();
    };
  }

  sleep(ms: number): Promise<void> {
    return this.race(new Promise((resolve) => this.after(ms, resolve)));
  }
}
