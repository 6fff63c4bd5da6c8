import { isRefusal, LinkFault, type ConfigReply } from "@relay-control/unit-protocol";

import { BluetoothRoute, type Contact } from "../access/bluetooth-route";
import { pinProblemOf, type PinDesk, type PinProblem, type PinPurpose } from "../access/pin-desk";
import type { ClientContext } from "../context";
import type { Deadline } from "../support/deadline";

/** Why the PIN has to be asked for anew, after another look at whether the unit has one. */
type Setback = { problem: PinProblem | null };

/** Setup's way in: it finds out whether a unit has a PIN, and creates or enters it. */
export class FirstContact {
  readonly route: BluetoothRoute;
  readonly contact: Contact;
  /** The last config that the unit gave. */
  config: ConfigReply | null = null;

  constructor(
    context: ClientContext,
    bleId: string,
    private readonly unitName: string,
  ) {
    this.contact = context.contactFor(bleId);
    this.route = new BluetoothRoute(context.clock, {
      contact: () => this.contact,
      mac: () => this.config?.mac,
      onConfig: ({ reply }) => (this.config = reply),
    });
  }

  /** True once the unit has taken a PIN and given its config. Rejects if it can't be reached. */
  async getIn(desk: PinDesk, isWanted: () => boolean): Promise<boolean> {
    let problem: PinProblem | null = null;
    for (;;) {
      const hasPin = await this.hasPin();
      if (!isWanted()) return false;
      if (!hasPin) this.contact.session.clear();
      const result: true | Setback | null = await desk.ask({
        purpose: hasPin ? "setup" : "create",
        unitName: this.unitName,
        session: this.contact.session,
        problem,
        check: (pin, deadline) => (hasPin ? this.enter(pin, deadline) : this.create(pin, deadline)),
      });
      if (result === null) return false;
      if (result === true) break;
      problem = result.problem;
    }
    await this.readConfig();
    return true;
  }

  async unlockAgain(desk: PinDesk, purpose: PinPurpose): Promise<boolean> {
    const result = await desk.ask({
      purpose,
      unitName: this.unitName,
      session: this.contact.session,
      check: (pin, deadline) => this.route.send({ op: "auth", pin }, { deadline }),
    });
    return result !== null;
  }

  private async enter(pin: string, deadline: Deadline): Promise<true | Setback> {
    try {
      await this.route.send({ op: "auth", pin }, { deadline });
      return true;
    } catch (error) {
      // The unit has no PIN after all.
      if (isRefusal(error, "INVALID")) return { problem: pinProblemOf(error) };
      throw error;
    }
  }

  private async create(pin: string, deadline: Deadline): Promise<true | Setback> {
    try {
      await this.route
        .send({ op: "setPin", old: null, new: pin }, { deadline })
        .catch(async (error: unknown) => {
          // The reply was lost, so the unit is asked whether it has a PIN now.
          if (!(error instanceof LinkFault) || !(await this.hasPin())) throw error;
        });
      return await this.enter(pin, deadline);
    } catch (error) {
      return { problem: pinProblemOf(error) };
    }
  }

  private async hasPin(): Promise<boolean> {
    try {
      return (await this.readConfig()).hasPin;
    } catch (error) {
      if (isRefusal(error, "BAD_TOKEN")) return true;
      throw error;
    }
  }

  /** A connection's first reply is easily lost, and a read is safe to repeat. */
  private async readConfig(): Promise<ConfigReply> {
    const read = async (): Promise<ConfigReply> =>
      (await this.route.send({ op: "getConfig" })).reply;
    return read().catch((error: unknown) => {
      if (error instanceof LinkFault && !error.kind.startsWith("pairing")) return read();
      throw error;
    });
  }
}
