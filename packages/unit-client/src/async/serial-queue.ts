import type { Clock } from "@relay-control/unit-protocol";

import { CancelledError, type CancelScope } from "./cancel-scope";

/** `first` is for switching a load off, `user` for all else that a user waits on. */
const PRIORITIES = ["first", "user", "routine"] as const;
export type Priority = (typeof PRIORITIES)[number];

type Waiter = { priority: Priority; start(): void };

/** Runs one job at a time, by priority and then in the order asked. */
export class SerialQueue {
  private phase: "free" | "busy" | "handingOver" = "free";
  private readonly waiting = new Set<Waiter>();

  constructor(private readonly clock: Clock) {}

  /** Of the job that would run next. */
  get waitingPriority(): Priority | undefined {
    return this.next?.priority;
  }

  /** A job whose scope ends before its turn never runs. One that has started keeps the queue. */
  async run<Result>(
    priority: Priority,
    scope: CancelScope,
    job: () => Promise<Result>,
  ): Promise<Result> {
    const mayStart =
      this.phase === "free" || (this.phase === "handingOver" && priority !== "routine");
    if (mayStart) this.phase = "busy";
    else await this.waitForTurn(priority, scope);
    try {
      scope.throwIfCancelled();
      return await job();
    } finally {
      this.release();
    }
  }

  private waitForTurn(priority: Priority, scope: CancelScope): Promise<void> {
    return new Promise((resolve, reject) => {
      const start = (): void => {
        stopListening();
        resolve();
      };
      const waiter = { priority, start };
      this.waiting.add(waiter);
      const stopListening = scope.onCancel(() => {
        this.waiting.delete(waiter);
        reject(new CancelledError());
      });
    });
  }

  private get next(): Waiter | undefined {
    const rank = ({ priority }: Waiter): number => PRIORITIES.indexOf(priority);
    return [...this.waiting].sort((a, b) => rank(a) - rank(b))[0];
  }

  private release(): void {
    if (this.next?.priority !== "routine") return this.startNext();
    // Routine work waits one tick, so that it can't slip between the steps of one change.
    this.phase = "handingOver";
    this.clock.after(0, () => this.phase === "handingOver" && this.startNext());
  }

  private startNext(): void {
    const { next } = this;
    this.phase = next ? "busy" : "free";
    if (!next) return;
    this.waiting.delete(next);
    next.start();
  }
}
