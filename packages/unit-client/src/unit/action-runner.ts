import { isRefusal, UnitRefusal, type RequestOf } from "@relay-control/unit-protocol";

import type { PinPurpose } from "../access/pin-desk";
import type { Exchange, SendOptions } from "../access/route";
import { Unreached } from "../access/unreached";
import { askingAgainIfRefused } from "../access/with-token";
import type { ClientContext } from "../context";
import { Deadline } from "../support/deadline";
import { Lane } from "../support/lane";
import { confirmedWrite, type Write } from "./confirmed-write";
import type { UnitLinks } from "./unit-links";
import type { UnitState } from "./unit-state";

/** A change that has not gone out this long after the user's last word on it never will. */
export const SEND_WITHIN_MS = 10_000;

/** Only `done` and `unconfirmed` can have changed the unit, or a two-write save stopped halfway. */
export type Outcome =
  | "done"
  | "cancelled"
  | "unconfirmed"
  | "unreachable"
  | "busy"
  | "refused"
  | "needsSetup";

/** When the user last asked for an action, or moved it on. */
export type Intent = { at: number };

export type Action = {
  write(write: Write): Promise<"done" | "unconfirmed">;
  /** Runs a step under what is left of the time to send. */
  promptly<Result>(step: (deadline: Deadline) => Promise<Result>): Promise<Result>;
};

export type SendAuth = (
  request: RequestOf<"auth">,
  options: SendOptions,
) => Promise<Exchange<"auth">>;

function outcomeOf(error: unknown): Outcome {
  if (isRefusal(error, "BUSY")) return "busy";
  return error instanceof UnitRefusal ? "refused" : "unreachable";
}

/** Runs what the user asks of one unit: one action at a time, each under the PIN rules. */
export class ActionRunner {
  private readonly lane: Lane;

  constructor(
    private readonly context: ClientContext,
    private readonly state: UnitState,
    private readonly links: UnitLinks,
  ) {
    this.lane = new Lane(context.clock);
  }

  /** Asks for the PIN until the unit takes one, and resolves with it. Null if it never does. */
  askPin(
    purpose: PinPurpose,
    sendAuth: SendAuth = (request, options) => this.links.deliver(request, options),
  ): Promise<string | null> {
    const { state, links } = this;
    // Connects while the user types, if it will come to Bluetooth.
    links.bluetooth.kick();
    return this.context.pinDesk.ask({
      purpose,
      unitName: state.stored.record.name,
      session: links.contact.session,
      isWanted: () => !state.isRetired,
      check: async (pin, deadline) => {
        try {
          await sendAuth({ op: "auth", pin }, { deadline });
          return pin;
        } catch (error) {
          if (isRefusal(error, "INVALID")) await links.readConfig({ deadline });
          if (state.isFactoryFresh) return null;
          throw error;
        }
      },
    });
  }

  /** With the purpose `change`, a live token will do. Any other asks for the PIN afresh. */
  run(
    purpose: PinPurpose,
    job: (action: Action, pin: string | null) => Promise<Outcome>,
    intent: Intent = { at: this.context.clock.now() },
  ): Promise<Outcome> {
    const { state, links } = this;
    const action = this.actionFor(intent);
    let pin: string | null = null;
    const unlock = async (reason: PinPurpose): Promise<boolean> => {
      pin = state.isFactoryFresh ? null : await this.askPin(reason);
      intent.at = this.context.clock.now();
      return pin !== null;
    };

    return this.lane.run("urgent", async () => {
      const letGo = links.contact.line.hold();
      const needsPin = purpose !== "change" || links.contact.session.token === undefined;
      const outcome =
        needsPin && !(await unlock(purpose))
          ? "cancelled"
          : await askingAgainIfRefused(unlock, () => job(action, pin)).catch(outcomeOf);
      if (outcome === "unconfirmed") state.awaitsRefetch = true;
      if (outcome !== "cancelled") links.pollNow();
      letGo();
      const mayHaveTaken = outcome === "done" || outcome === "unconfirmed";
      return state.isFactoryFresh && !mayHaveTaken ? "needsSetup" : outcome;
    });
  }

  private actionFor(intent: Intent): Action {
    const { clock } = this.context;
    const timeToSend = (): number => {
      const leftMs = intent.at + SEND_WITHIN_MS - clock.now();
      if (leftMs <= 0 || this.state.isRetired) throw new Unreached();
      return Math.min(leftMs, SEND_WITHIN_MS);
    };
    return {
      write: (write) => confirmedWrite(clock, this.links, write, timeToSend()),
      promptly: (step) => Deadline.run(clock, timeToSend(), step),
    };
  }
}
