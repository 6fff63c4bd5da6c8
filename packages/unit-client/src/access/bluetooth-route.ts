import {
  isRead,
  isRefusal,
  UnitRefusal,
  type Clock,
  type Operation,
  type RequestOf,
} from "@relay-control/unit-protocol";

import type { BluetoothLine, OpenLine } from "./bluetooth-line";
import {
  exchange,
  isConfig,
  macIn,
  retryOnceIfBusy,
  type Exchange,
  type Route,
  type SendOptions,
} from "./route";
import type { Session } from "./session";
import { bluetoothProblemOf, Unreached } from "./unreached";

/** What setup and a saved unit's owner share when they mean the same hardware. */
export type Contact = { line: BluetoothLine; session: Session };

export type BluetoothParty = {
  contact(): Contact;
  /** Unknown only in setup, before the PIN. */
  mac(): string | undefined;
  onConfig(config: Exchange<"getConfig">): void;
};

export class BluetoothRoute implements Route {
  readonly kind = "bluetooth";

  constructor(
    private readonly clock: Clock,
    private readonly party: BluetoothParty,
  ) {}

  prepare(options: SendOptions = {}): Promise<void> {
    return this.party.contact().line.use(options, (line) => this.warmUp(line));
  }

  send<Op extends Operation>(
    request: RequestOf<Op>,
    options: SendOptions = {},
  ): Promise<Exchange<Op>> {
    return retryOnceIfBusy(this.clock, () =>
      this.party.contact().line.use(options, async (line) => {
        if (!isRead(request)) await this.warmUp(line);
        return this.exchange<Op>(line, request, options);
      }),
    );
  }

  /** Nothing says when notifications are ready, so the first request is one that is safe to lose. */
  private async warmUp(line: OpenLine): Promise<void> {
    if (line.answered) return;
    await this.exchange(line, { op: "status" }, {}).catch((error: unknown) => {
      if (!(error instanceof UnitRefusal)) throw new Unreached(bluetoothProblemOf(error));
    });
  }

  private async exchange<Op extends Operation>(
    line: OpenLine,
    request: RequestOf<Op>,
    options: SendOptions,
  ): Promise<Exchange<Op>> {
    const mac = this.party.mac();
    const sender = { clock: this.clock, session: this.party.contact().session, mac };
    const withToken = !line.admitted || !isRead(request);
    const exchanged = await exchange<Op>(line.link, request, sender, {
      ...options,
      withToken,
    }).catch((error: unknown) => {
      if (error instanceof UnitRefusal) line.answered = true;
      if (isRefusal(error, "BAD_TOKEN") && isRead(request)) line.admitted = false;
      throw error;
    });
    if (mac !== undefined && (macIn(exchanged.reply) ?? mac) !== mac) throw new Unreached();
    line.answered = true;
    // A new PIN ends every admission.
    line.admitted = request.op !== "setPin";
    if (isConfig(exchanged)) this.party.onConfig(exchanged);
    return exchanged;
  }
}
