import { LinkFault, pinSchema, type Clock } from "@relay-control/unit-protocol";

import { Deadline } from "../support/deadline";
import { SEND_WITHIN_MS, type ActionRunner, type Outcome } from "./action-runner";
import type { UnitLinks } from "./unit-links";
import type { UnitState } from "./unit-state";

/** What became of the unit's PIN when the unit was deleted from this phone. */
export type PinFate = "forgotten" | "kept" | "maybeKept";

/** What a user can do with a unit's PIN. */
export class PinActions {
  constructor(
    private readonly clock: Clock,
    private readonly state: UnitState,
    private readonly links: UnitLinks,
    private readonly runner: ActionRunner,
  ) {}

  /** A right PIN is all that the Bluetooth fallback lacks. */
  connect(): Promise<Outcome> {
    return this.runner.run("connect", async () => "done");
  }

  /** `refused` means that the old PIN stands; `unconfirmed`, that either might. */
  async change(newPin: string): Promise<Outcome> {
    const { links, runner } = this;
    if (!pinSchema.safeParse(newPin).success) return "refused";

    return runner.run("changePin", async (action, old) => {
      let wasSent = false;
      const onSend = (): void => void (wasSent = true);
      try {
        await action.promptly((deadline) =>
          links.deliver({ op: "setPin", old, new: newPin }, { deadline, onSend }),
        );
      } catch (error) {
        if (!(error instanceof LinkFault) || !wasSent) throw error;
        return this.findOutWhichPin(newPin);
      }
      links.contact.session.clear();
      // A PIN can't be read back. Using the new one is the proof, and renews the session.
      return Deadline.run(this.clock, SEND_WITHIN_MS, (deadline) =>
        links.deliver({ op: "auth", pin: newPin }, { deadline }),
      ).then(
        () => "done",
        () => this.findOutWhichPin(newPin),
      );
    });
  }

  /** Tells the unit to forget its PIN. Null if the user backs out, or gives no right PIN. */
  async forget(): Promise<PinFate | null> {
    const { state, links, runner } = this;
    const letGo = links.contact.line.hold();
    try {
      if (!(await this.isReachable())) return state.isFactoryFresh ? "forgotten" : "kept";
      const outcome = await runner.run("delete", (action) =>
        action.write({ request: { op: "factoryForget" }, isShownBy: ({ hasPin }) => !hasPin }),
      );
      if (outcome === "done" || outcome === "needsSetup") return "forgotten";
      if (outcome === "cancelled") return null;
      return outcome === "unconfirmed" ? "maybeKept" : "kept";
    } finally {
      letGo();
    }
  }

  private isReachable(): Promise<boolean> {
    this.links.wifi.route.forgetProof();
    return this.links.reach().then(
      () => true,
      () => false,
    );
  }

  private async findOutWhichPin(newPin: string): Promise<Outcome> {
    this.links.contact.session.clear();
    const accepted = await this.runner.askPin("whichPin");
    if (accepted === null) return "unconfirmed";
    return accepted === newPin ? "done" : "refused";
  }
}
