import { isRefusal, pinSchema } from "@relay-control/unit-protocol";

import type { ActionLabel } from "../actions/result";
import { limitInBackground } from "../async/background-limit";
import type { CancelScope } from "../async/cancel-scope";
import { SerialQueue } from "../async/serial-queue";
import { Store, type Readable } from "../async/store";
import type { ClientPlatform } from "../platform";
import { failureOf, type Failure } from "../errors";
import type { Session } from "./session";

/** By then the user no longer expects what the PIN was for. */
export const PROMPT_BACKGROUND_LIMIT_MS = 60_000;

/** What the PIN is for. With `create` and `newPin` it is a new one, which the user types twice. */
export type PinPurpose =
  | ActionLabel
  | { type: "setup" | "create" | "newPin" | "whichPin" | "checkUnit" }
  | { type: "checkNearby"; unitNames: string[] };

export type PinProblem =
  | Failure
  | { kind: "wrong"; triesLeft: number | undefined }
  | { kind: "malformed" | "samePin" };

export type PinPrompt = {
  /** Differs for each question, so that no typed digit carries over. */
  id: number;
  purpose: PinPurpose;
  unitName: string;
  /** The unit no longer takes the token of an earlier PIN. */
  isRenewal: boolean;
  canSkip: boolean;
  checking: boolean;
  problem: PinProblem | null;
  /** On the client's clock. */
  lockedUntil: number | null;
};

export type PinQuestion<Result> = {
  purpose: PinPurpose;
  unitName: string;
  /** Ending it closes the prompt. */
  scope: CancelScope;
  session?: Session;
  isRenewal?: boolean;
  canSkip?: boolean;
  problem?: PinProblem | null;
  /** Asked when its turn comes. With false, it counts as skipped. */
  isNeeded?(): boolean;
  validate?(pin: string): PinProblem | null;
  /** Resolving closes the prompt. Rejecting shows why, and leaves it open for another PIN. */
  check(pin: string, scope: CancelScope): Promise<Result>;
};

export type PinAnswer<Result> = { checked: Result } | "cancelled" | "skipped";

type OpenQuestion = PinQuestion<unknown> & { id: number; close(answer: PinAnswer<unknown>): void };

export type PrompterHost = Pick<ClientPlatform, "clock" | "foreground"> & {
  report(operation: string, error: unknown): void;
};

/** Null for a lock, which shows as its own countdown. */
export function pinProblemOf(error: unknown): PinProblem | null {
  if (isRefusal(error, "LOCKED")) return null;
  if (isRefusal(error, "BAD_PIN")) return { kind: "wrong", triesLeft: error.triesLeft };
  return failureOf(error);
}

/** Asks the user for a PIN. Each PIN typed is checked once, and then dropped. */
export class PinPrompter {
  private readonly store = new Store<PinPrompt | null>(null);
  private readonly queue: SerialQueue;
  private question: OpenQuestion | null = null;
  private asked = 0;

  constructor(private readonly host: PrompterHost) {
    this.queue = new SerialQueue(host.clock);
  }

  get prompt(): Readable<PinPrompt | null> {
    return this.store;
  }

  /**
   * It waits for any open question, so that digits typed for one unit never go to another. Rejects
   * if the question's scope ends, or the app stays in the background too long.
   */
  ask<Result>(question: PinQuestion<Result>): Promise<PinAnswer<Result>> {
    return question.scope.run((scope) => {
      limitInBackground(scope, this.host.foreground, PROMPT_BACKGROUND_LIMIT_MS);
      return this.queue.run("user", scope, async () => {
        if (question.isNeeded?.() === false) return "skipped";
        const answer = new Promise<PinAnswer<unknown>>((close) => {
          this.question = { ...question, scope, id: (this.asked += 1), close };
          this.show(this.question, false, question.problem ?? null);
        });
        try {
          return (await scope.race(answer)) as PinAnswer<Result>;
        } finally {
          this.hide();
        }
      });
    });
  }

  async submit(pin: string): Promise<void> {
    const { question } = this;
    if (!question || this.store.get()?.checking) return;
    if (question.session?.lockedUntil) return this.show(question, false, null);
    const problem = pinSchema.safeParse(pin).success
      ? question.validate?.(pin)
      : ({ kind: "malformed" } as const);
    if (problem) return this.show(question, false, problem);

    this.show(question, true, null);
    try {
      const checked = await question.scope.run((scope) => question.check(pin, scope));
      if (this.question === question) this.answer({ checked });
    } catch (error) {
      this.host.report("auth", error);
      if (this.question === question) this.show(question, false, pinProblemOf(error));
    }
  }

  cancel(): void {
    this.answer("cancelled");
  }

  skip(): void {
    if (this.question?.canSkip) this.answer("skipped");
  }

  private answer(answer: PinAnswer<unknown>): void {
    this.question?.close(answer);
    this.hide();
  }

  private hide(): void {
    this.question = null;
    this.store.set(null);
  }

  private show(question: OpenQuestion, checking: boolean, problem: PinProblem | null): void {
    const { id, purpose, unitName, session, isRenewal = false, canSkip = false } = question;
    const lockedUntil = session?.lockedUntil ?? null;
    this.store.set({ id, purpose, unitName, isRenewal, canSkip, checking, problem, lockedUntil });
  }
}
