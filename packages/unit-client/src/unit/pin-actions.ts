import { LinkFault, pinSchema, UnitRefusal, type Clock } from "@relay-control/unit-protocol";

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
        await action.promptly(async (deadline) => {
          await links.deliver({ op: "setPin", old, new: newPin }, { deadline, onSend });
          // The app was suspended meanwhile, and the new PIN must not be tried this late.
          if (deadline.isOver) throw new LinkFault("silence");
        });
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
      const isReachable = await this.isReachable();
      // Someone may have given it a PIN since it was last seen without one.
      if (!isReachable) return state.isFactoryFresh ? "maybeKept" : "kept";
      if (state.isFactoryFresh) return "forgotten";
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

  /** Also finds out whether the unit has a PIN now. */
  private isReachable(): Promise<boolean> {
    return Deadline.run(this.clock, SEND_WITHIN_MS, (deadline) =>
      this.links.readConfig({ deadline }),
    ).then(
      () => true,
      (error: unknown) => error instanceof UnitRefusal && !this.state.isFactoryFresh,
    );
  }

  private async findOutWhichPin(newPin: string): Promise<Outcome> {
    this.links.contact.session.clear();
    const accepted = await this.runner.askPin("whichPin");
    if (accepted === null) return "unconfirmed";
    return accepted === newPin ? "done" : "refused";
  }
}
