import { nextTick } from "node:process";
import { setImmediate } from "node:timers";

import type { Cancel, Clock } from "@relay-control/unit-protocol";

const START = Date.UTC(2026, 2, 2, 12);
/** Timers that may run in one instant before it counts as an endless loop. */
const TIMERS_PER_INSTANT = 1_000_000;

type Timer = { dueAt: number; run: () => void };

/** A clock that moves only when told to, running each timer and its promises on the way. */
export class VirtualTime implements Clock {
  private current = START;
  private ranThisInstant = 0;
  /** The next one due is last. Those due together run in the order that they were set. */
  private readonly timers: Timer[] = [];

  get pendingTimers(): number {
    return this.timers.length;
  }

  now(): number {
    return this.current;
  }

  after(ms: number, run: () => void): Cancel {
    const { timers } = this;
    const timer = { dueAt: this.current + Math.max(0, Math.trunc(ms)), run };
    let place = timers.length;
    while (place > 0 && timers[place - 1]!.dueAt <= timer.dueAt) place -= 1;
    timers.splice(place, 0, timer);
    return () => {
      const index = timers.lastIndexOf(timer);
      if (index >= 0) timers.splice(index, 1);
    };
  }

  async pass(ms: number): Promise<void> {
    await this.runTimers(this.current + ms, () => false);
  }

  /** Returns the time that it took. Throws if that would be more than `limitMs`. */
  async until(isMet: () => boolean, limitMs = 60_000): Promise<number> {
    const startedAt = this.current;
    await this.pass(0);
    await this.runTimers(startedAt + limitMs, isMet);
    if (!isMet()) throw new Error(`Still not so after ${limitMs} ms: ${isMet}`);
    return this.current - startedAt;
  }

  /** Lets time pass until `work` settles. */
  async finish<Result>(work: Promise<Result>, limitMs?: number): Promise<Result> {
    let isSettled = false;
    const settle = (): void => void (isSettled = true);
    work.then(settle, settle);
    await this.until(() => isSettled, limitMs);
    return work;
  }

  private async runTimers(endAt: number, shouldStop: () => boolean): Promise<void> {
    await new Promise((resolve) => setImmediate(resolve));
    while (!shouldStop()) {
      const timer = this.timers.at(-1);
      if (!timer || timer.dueAt > endAt) return this.moveTo(endAt);
      this.timers.pop();
      this.moveTo(timer.dueAt);
      timer.run();
      // A tick runs once every pending promise has, and costs far less than a turn of the loop.
      await new Promise((resolve) => nextTick(resolve));
    }
  }

  private moveTo(time: number): void {
    this.ranThisInstant = time > this.current ? 0 : this.ranThisInstant + 1;
    if (this.ranThisInstant > TIMERS_PER_INSTANT) throw new Error("Timers loop without end");
    this.current = Math.max(this.current, time);
  }
}
