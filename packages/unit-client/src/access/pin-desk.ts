import {
  isRefusal,
  LinkFault,
  PAIRING_DEADLINE_MS,
  pinSchema,
  type Clock,
} from "@relay-control/unit-protocol";

import { Deadline } from "../support/deadline";
import { Lane } from "../support/lane";
import { Store, type Readable } from "../support/store";
import type { Session } from "./session";
import { Unreached, type BluetoothProblem } from "./unreached";

/** Long enough to connect and to answer the phone's pairing dialog. */
const PIN_CHECK_DEADLINE_MS = PAIRING_DEADLINE_MS + 10_000;

export type PinPurpose =
  | "change"
  | "expired"
  | "connect"
  | "setup"
  | "create"
  | "wifi"
  | "changePin"
  | "whichPin"
  | "reset"
  | "delete";

export type PinProblem =
  | { kind: "wrong"; triesLeft: number | undefined }
  | { kind: "unreachable"; bluetooth: BluetoothProblem }
  | { kind: "malformed" | "noAnswer" | "busy" | "refused" };

export type PinPrompt = {
  purpose: PinPurpose;
  unitName: string;
  checking: boolean;
  problem: PinProblem | null;
  lockedUntil: number | null;
};

export type PinQuestion<Result> = {
  purpose: PinPurpose;
  unitName: string;
  session: Session;
  problem?: PinProblem | null;
  isWanted?: () => boolean;
  /** Resolving closes the prompt. Rejecting shows why, and leaves it open for another PIN. */
  check(pin: string, deadline: Deadline): Promise<Result>;
};

type OpenQuestion = PinQuestion<unknown> & { close(result: unknown): void; running?: Deadline };

/** Null for a lock, which shows as its own countdown. */
export function pinProblemOf(error: unknown): PinProblem | null {
  if (isRefusal(error, "LOCKED")) return null;
  if (isRefusal(error, "BAD_PIN")) return { kind: "wrong", triesLeft: error.triesLeft };
  if (isRefusal(error, "BUSY")) return { kind: "busy" };
  if (error instanceof Unreached) return { kind: "unreachable", bluetooth: error.bluetoothProblem };
  return { kind: error instanceof LinkFault ? "noAnswer" : "refused" };
}

/** Where the client asks the user for a PIN. Each PIN typed is checked once, and then dropped. */
export class PinDesk {
  private readonly store = new Store<PinPrompt | null>(null);
  private question: OpenQuestion | null = null;
  private readonly turns: Lane;

  constructor(private readonly clock: Clock) {
    this.turns = new Lane(clock);
  }

  get prompt(): Readable<PinPrompt | null> {
    return this.store;
  }

  /**
   * Resolves with null if the user cancels. It waits for any open question, so that digits typed
   * for one unit never go to another.
   */
  ask<Result>(question: PinQuestion<Result>): Promise<Result | null> {
    return this.turns.run("urgent", async () => {
      if (question.isWanted?.() === false) return null;
      return new Promise<Result | null>((resolve) => {
        this.question = { ...question, close: resolve };
        this.show(question, false, question.problem ?? null);
      });
    });
  }

  async submit(pin: string): Promise<void> {
    const { question } = this;
    if (!question || question.running) return;
    if (question.session.lockedUntil !== null) return this.show(question, false, null);
    if (!pinSchema.safeParse(pin).success) return this.show(question, false, { kind: "malformed" });

    this.show(question, true, null);
    try {
      const result = await Deadline.run(this.clock, PIN_CHECK_DEADLINE_MS, async (deadline) => {
        question.running = deadline;
        const checked = await question.check(pin, deadline);
        // The app was suspended meanwhile, and what the PIN was for must not happen this late.
        if (deadline.isOver) throw new LinkFault("silence");
        return checked;
      });
      if (this.question === question) this.close(result);
    } catch (error) {
      question.running = undefined;
      if (this.question === question) this.show(question, false, pinProblemOf(error));
    }
  }

  cancel(): void {
    this.question?.running?.cutShort();
    this.close(null);
  }

  cancelIfUnwanted(): void {
    if (this.question?.isWanted?.() === false) this.cancel();
  }

  private close(result: unknown): void {
    this.question?.close(result);
    this.question = null;
    this.store.set(null);
  }

  private show(
    question: PinQuestion<unknown>,
    checking: boolean,
    problem: PinProblem | null,
  ): void {
    const { purpose, unitName, session } = question;
    this.store.set({ purpose, unitName, checking, problem, lockedUntil: session.lockedUntil });
  }
}
