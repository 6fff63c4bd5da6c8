import { createClock } from "@sinonjs/fake-timers";

import type { Cancel, Clock } from "@relay-control/unit-protocol";

const START = Date.UTC(2026, 2, 2, 12);
const TIMER_LIMIT = 10_000_000;

/** A clock that moves only when told to, running each timer and its promises on the way. */
export class VirtualTime implements Clock {
  private readonly timers = createClock(START, TIMER_LIMIT);

  get pendingTimers(): number {
    return this.timers.countTimers();
  }

  now(): number {
    return this.timers.now;
  }

  after(ms: number, run: () => void): Cancel {
    const timer = this.timers.setTimeout(run, ms);
    return () => this.timers.clearTimeout(timer);
  }

  async pass(ms: number): Promise<void> {
    await this.timers.tickAsync(ms);
  }

  /** Returns the time that it took. Throws if that would be more than `limitMs`. */
  async until(isMet: () => boolean, limitMs = 60_000): Promise<number> {
    const startedAt = this.now();
    let isTimeUp = false;
    const stopLimit = this.after(limitMs, () => (isTimeUp = true));
    await this.pass(0);
    while (!isMet() && !isTimeUp) await this.timers.nextAsync();
    stopLimit();
    if (!isMet()) throw new Error(`Still not so after ${limitMs} ms: ${isMet}`);
    return this.now() - startedAt;
  }

  /** Lets time pass until `work` settles. */
  async finish<Result>(work: Promise<Result>, limitMs?: number): Promise<Result> {
    let isSettled = false;
    const settle = (): void => void (isSettled = true);
    work.then(settle, settle);
    await this.until(() => isSettled, limitMs);
    return work;
  }
}
