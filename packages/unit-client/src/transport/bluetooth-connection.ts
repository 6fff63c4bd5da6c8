import {
  isRead,
  isRefusal,
  LinkError,
  RefusedError,
  UnreadableReplyError,
  type Operation,
  type RequestOf,
} from "@relay-control/unit-protocol";

import type { BluetoothLink } from "../links/bluetooth-link";
import { NotDeliveredError } from "../errors";
import { exchange, isConfig, macIn, type Exchange, type ExchangeOptions } from "./transport";

/** The unit ended a connection on a read that came before any admission. */
export class HungUpBeforeAuthError extends LinkError {
  constructor() {
    super("dropped");
  }
}

/** What is known of one open connection: whether the unit has admitted it, and who the unit is. */
export class BluetoothConnection {
  /** A reply has come, so notifications work and any pairing is over. */
  hasAnswered = false;
  isAdmitted = false;
  hasReadConfig = false;
  private hasShownCredentials = false;
  private isClosedByUs = false;

  constructor(readonly link: BluetoothLink) {}

  close(): void {
    this.isClosedByUs = true;
    this.link.close();
  }

  async send<Op extends Operation>(
    request: RequestOf<Op>,
    options: Omit<ExchangeOptions, "kind">,
  ): Promise<Exchange<Op>> {
    if (this.link.isClosed) throw new NotDeliveredError();
    const readsWithToken = !this.isAdmitted;
    const { token } = options.session;
    this.hasShownCredentials ||= !isRead(request) || token !== undefined;
    const exchanged = await exchange<Op>(this.link, request, {
      ...options,
      kind: "bluetooth",
      readsWithToken,
    }).catch((error: unknown) => {
      const taken = this.takeError(error, isRead(request));
      if (isRefusal(taken, "BAD_TOKEN")) options.session.revoke(token);
      throw taken;
    });

    const { mac } = options;
    if (mac !== undefined && (macIn(exchanged.reply) ?? mac) !== mac) {
      this.close();
      throw new NotDeliveredError();
    }
    this.hasAnswered = true;
    // A new PIN ends every admission.
    this.isAdmitted = request.op !== "setPin";
    if (isConfig(exchanged)) {
      this.hasReadConfig = true;
      // Only a unit with no PIN gives its config to just anyone.
      if (!this.hasShownCredentials) exchanged.reply.hasPin ??= false;
    }
    return exchanged;
  }

  private takeError(error: unknown, wasRead: boolean): unknown {
    this.hasAnswered ||= error instanceof RefusedError || error instanceof UnreadableReplyError;
    if (!wasRead) return error;
    if (error instanceof UnreadableReplyError) this.isAdmitted = true;
    if (isRefusal(error, "BAD_TOKEN")) this.isAdmitted = false;
    if (!this.isAdmitted && error instanceof RefusedError && !isRefusal(error, "BUSY")) {
      // Firmware has its own ways of saying that the PIN comes first.
      return new RefusedError("BAD_TOKEN");
    }
    const isDrop = error instanceof LinkError && error.kind === "dropped";
    return isDrop && !this.isAdmitted && !this.isClosedByUs ? new HungUpBeforeAuthError() : error;
  }
}
