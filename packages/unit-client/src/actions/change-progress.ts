import type { ConfigReply, UnitRequest } from "@relay-control/unit-protocol";

import type { Exchange, LinkKind, SentRequest, Turn } from "../transport/transport";
import type { Ending, Outcome } from "./result";

export type PlannedWrite = {
  request: UnitRequest;
  /** It can't move a contact, so no status need follow it. */
  isUnseen?: boolean;
  /** Whether the unit is as the plan expects it to be just before this write. */
  isSafeOn(config: ConfigReply): boolean;
  /** Whether a config read after the write shows that it took. */
  isShownBy(config: ConfigReply, isAcknowledged: boolean): boolean;
  /** Another way to find that out, for firmware whose config can't show it. */
  probe?(turn: Turn, config: ConfigReply): Promise<boolean>;
};

/** Writes in their order, and how it has ended by the config that shows the last of them. */
export type Plan = {
  writes: PlannedWrite[];
  outcome(config: ConfigReply, isAcknowledged: boolean): Outcome;
};

export type ChangeOptions = {
  /** Plans on a config that was just read, or says why nothing may be sent. */
  plan(config: ConfigReply): Plan | Outcome;
  /** The channel whose present state the plan depends on. */
  readsChannel?: number;
  /** Runs just before each write, and stops it by throwing. */
  beforeWrite?(): void;
};

export type SentWrite = SentRequest & {
  answer: "awaited" | "acknowledged" | "none";
  isResent: boolean;
};

/** How far one change has come: it plans, and counts its writes as a config shows each. */
export class ChangeProgress {
  ending: Ending | null = null;
  /** The write that is out, and that no config has shown yet. */
  sent: SentWrite | null = null;
  timesBusy = 0;
  private plan: Plan | null = null;
  private landed = 0;

  constructor(readonly options: ChangeOptions) {}

  get hasBegun(): boolean {
    return this.landed > 0 || this.sent !== null;
  }

  get write(): PlannedWrite | undefined {
    return this.plan?.writes[this.landed];
  }

  /** Wi-Fi has swallowed the write, so it may go once more over Bluetooth. */
  get mayResend(): boolean {
    return this.sent?.link === "wifi" && this.sent.answer === "none" && !this.sent.isResent;
  }

  /** The write to send now, going by a config that was just read on this link. */
  next(config: ConfigReply, link: LinkKind): PlannedWrite | undefined {
    if (this.ending) return undefined;
    if (this.sent) {
      const isDue = this.mayResend && link === "bluetooth" && this.write?.isSafeOn(config);
      // The mains may have changed since, and with it what the preview promised.
      const isStillWanted =
        isDue && (this.landed > 0 || typeof this.options.plan(config) !== "string");
      return isStillWanted ? this.write : undefined;
    }
    if (this.landed === 0) {
      const plan = this.options.plan(config);
      this.plan = typeof plan === "string" ? null : plan;
      if (typeof plan === "string") this.ending = { outcome: plan };
      else if (plan.writes.length === 0) this.ending = { outcome: "done" };
    } else if (!this.write?.isSafeOn(config)) this.ending = { outcome: "partial" };
    return this.ending ? undefined : this.write;
  }

  /** Takes any config, also after the change has ended unconfirmed. */
  check({ order, reply }: Exchange<"getConfig">): void {
    const { sent, write } = this;
    if (!sent || order < sent.order) return;
    if (write?.isShownBy(reply, sent.answer === "acknowledged")) this.confirm(reply);
  }

  confirm(config: ConfigReply): void {
    const isAcknowledged = this.sent?.answer === "acknowledged";
    this.sent = null;
    this.timesBusy = 0;
    this.landed += 1;
    if (this.plan && !this.write)
      this.ending = { outcome: this.plan.outcome(config, isAcknowledged) };
    else if (this.ending) this.ending = { outcome: "partial" };
  }

  /** Ends it for this reason, unless the unit has some of it or may have. */
  stop(reason: Ending): Ending {
    const untouched = this.sent ? { outcome: "unconfirmed" as const } : reason;
    return (this.ending ??= this.landed > 0 ? { outcome: "partial" } : untouched);
  }
}
