import { isRefusal, LinkError, type Operation, type RequestOf } from "@relay-control/unit-protocol";

import { ActionError } from "../actions/result";
import type { CancelScope } from "../async/cancel-scope";
import { pinProblemOf, type PinProblem, type PinPrompter } from "../auth/pin-prompter";
import type { BluetoothTransport } from "../transport/bluetooth-transport";
import { isUnexpected } from "../errors";
import { retryOnceIfBusy, type Exchange } from "../transport/transport";

/** Why the PIN has to be asked for anew, after another look at whether the unit has one. */
type Retry = { problem: PinProblem | null };

/** Setup's way in: it finds out whether a unit has a PIN, and creates or enters it. */
export class SetupAuth {
  /** The last config that the unit gave. */
  config: Exchange<"getConfig"> | null = null;

  constructor(
    readonly transport: BluetoothTransport,
    private readonly unitName: string,
  ) {}

  /** True once the unit has taken a PIN and given its config. Rejects if it can't be reached. */
  async getIn(prompter: PinPrompter, scope: CancelScope): Promise<boolean> {
    const { session } = this.transport;
    let problem: PinProblem | null = null;
    // A token would have the unit answer as if it had no PIN.
    session.revoke(session.token);
    for (;;) {
      const hasPin = await this.hasPin(scope);
      if (!hasPin) session.clear();
      const answer: { checked: true | Retry } | string = await prompter.ask({
        purpose: { type: hasPin ? "setup" : "create" },
        unitName: this.unitName,
        scope,
        session,
        problem,
        check: (pin, check) => (hasPin ? this.enter(pin, check) : this.create(pin, check)),
      });
      if (typeof answer === "string") return false;
      if (answer.checked === true) break;
      problem = answer.checked.problem;
    }
    await this.readConfig(scope);
    return true;
  }

  async renew(prompter: PinPrompter, scope: CancelScope): Promise<void> {
    const answer = await prompter.ask({
      purpose: { type: "setup" },
      isRenewal: true,
      unitName: this.unitName,
      scope,
      session: this.transport.session,
      check: (pin, check) => this.send({ op: "auth", pin }, check),
    });
    if (typeof answer === "string") throw new ActionError("cancelled");
  }

  private send<Op extends Operation>(
    request: RequestOf<Op>,
    scope: CancelScope,
  ): Promise<Exchange<Op>> {
    const options = { priority: "user", scope, mac: this.config?.reply.mac } as const;
    return retryOnceIfBusy(scope, () =>
      this.transport.run(options, (turn) => turn.send<Op>(request)),
    );
  }

  private async enter(pin: string, scope: CancelScope): Promise<true | Retry> {
    try {
      await this.send({ op: "auth", pin }, scope);
      return true;
    } catch (error) {
      // The unit has no PIN after all.
      if (isRefusal(error, "INVALID")) return { problem: pinProblemOf(error) };
      throw error;
    }
  }

  private async create(pin: string, scope: CancelScope): Promise<true | Retry> {
    try {
      await this.send({ op: "setPin", old: null, new: pin }, scope).catch(
        async (error: unknown) => {
          // The reply was lost, so the unit is asked whether it has a PIN now.
          if (!(error instanceof LinkError) || !(await this.hasPin(scope))) throw error;
        },
      );
      return await this.enter(pin, scope);
    } catch (error) {
      if (isUnexpected(error)) throw error;
      return { problem: pinProblemOf(error) };
    }
  }

  private async hasPin(scope: CancelScope): Promise<boolean> {
    try {
      return (await this.readConfig(scope)).reply.hasPin === true;
    } catch (error) {
      if (isRefusal(error, "BAD_TOKEN")) return true;
      throw error;
    }
  }

  /** A connection's first reply is easily lost, and a read is safe to repeat. */
  private async readConfig(scope: CancelScope): Promise<Exchange<"getConfig">> {
    const read = (): Promise<Exchange<"getConfig">> => this.send({ op: "getConfig" }, scope);
    this.config = await read().catch((error: unknown) => {
      if (error instanceof LinkError && !error.kind.startsWith("pairing")) return read();
      throw error;
    });
    return this.config;
  }
}
