import { isRefusal, LinkError, UnreadableReplyError } from "@relay-control/unit-protocol";

import { ActionEndedError } from "../actions/result";
import { CancelledError, type CancelScope } from "../async/cancel-scope";
import { untilActive } from "../async/foreground";
import { pinProblemOf, type PinProblem, type PinPrompter } from "../auth/pin-prompter";
import { isUnexpected } from "../errors";
import type { Foreground } from "../platform";
import type { SetupLink } from "./setup-link";

/** The PIN has to be asked for anew. Without `hasPin`, the unit is first asked if it has one. */
type Retry = { problem: PinProblem | null; hasPin?: boolean };
/** The PIN that the unit took, or why it did not. No other PIN would mend an unreadable reply. */
type Verdict = string | Retry | UnreadableReplyError;

/** Setup's way in: it finds out whether a unit has a PIN, and creates or enters it. */
export class SetupAuth {
  /** The PIN that this setup gave the unit, if it had none. */
  createdPin: string | null = null;

  constructor(
    private readonly link: SetupLink,
    private readonly unitName: string,
    private readonly foreground: Foreground,
  ) {}

  /**
   * Resolves with the PIN once the unit has taken it and given its config, or with null if the user
   * cancels. Rejects if the unit can't be reached or understood.
   */
  async getIn(prompter: PinPrompter, scope: CancelScope): Promise<string | null> {
    let verdict: Verdict | null = { problem: null };
    while (typeof verdict !== "string") {
      if (verdict === null) return null;
      if (verdict instanceof UnreadableReplyError) throw verdict;
      await untilActive(scope, this.foreground);
      const hasPin: boolean = verdict.hasPin ?? (await this.link.findOutIfPinIsSet(scope));
      verdict = await this.ask(prompter, scope, hasPin, verdict.problem);
    }
    await this.link.readConfig(scope);
    return verdict;
  }

  /** Rejects with an `ActionEndedError` if the user cancels or the unit has lost its PIN. */
  async renew(prompter: PinPrompter, scope: CancelScope): Promise<void> {
    const answer = await prompter.ask({
      purpose: { type: "setup" },
      isRenewal: true,
      unitName: this.unitName,
      scope,
      session: this.link.transport.session,
      check: (pin, check) => this.enter(pin, check),
    });
    if (typeof answer === "string") throw new ActionEndedError("cancelled");
    if (answer.checked instanceof UnreadableReplyError) throw answer.checked;
    if (typeof answer.checked !== "string") throw new ActionEndedError("needsSetup");
  }

  private async ask(
    prompter: PinPrompter,
    scope: CancelScope,
    hasPin: boolean,
    problem: PinProblem | null,
  ): Promise<Verdict | null> {
    const { session } = this.link.transport;
    if (!hasPin) session.clear();
    try {
      const answer = await prompter.ask({
        purpose: { type: hasPin ? "setup" : "create" },
        unitName: this.unitName,
        scope,
        session,
        problem,
        check: (pin, check) => (hasPin ? this.enter(pin, check) : this.create(pin, check)),
      });
      return typeof answer === "string" ? null : answer.checked;
    } catch (error) {
      // The prompt ran out in the background, and is opened again on the user's return.
      if (error instanceof CancelledError && !scope.isCancelled) return { problem: null };
      throw error;
    }
  }

  private async enter(pin: string, scope: CancelScope): Promise<Verdict> {
    try {
      await this.link.send({ op: "auth", pin }, scope);
      return pin;
    } catch (error) {
      if (isRefusal(error, "INVALID")) return { problem: pinProblemOf(error), hasPin: false };
      if (error instanceof UnreadableReplyError) return error;
      throw error;
    }
  }

  private async create(pin: string, scope: CancelScope): Promise<Verdict> {
    const { link } = this;
    try {
      await link
        .send({ op: "setPin", old: null, new: pin }, scope)
        .catch(async (error: unknown) => {
          // The reply was lost, so the unit is asked whether it has a PIN now.
          if (!(error instanceof LinkError) || !(await link.findOutIfPinIsSet(scope))) throw error;
        });
      link.isNewToWifi = true;
      this.createdPin = pin;
      return await this.enter(pin, scope);
    } catch (error) {
      if (isUnexpected(error)) throw error;
      // Only a unit with a PIN calls a first one invalid, whatever its config made of that.
      if (isRefusal(error, "INVALID")) return { problem: null, hasPin: true };
      return { problem: pinProblemOf(error) };
    }
  }
}
