import * as z from "zod/mini";

import {
  isRefusal,
  macSchema,
  parseJson,
  type ChannelWrite,
  type Operation,
  type ReplyTo,
  type RequestOf,
} from "@relay-control/unit-protocol";

import type { Exchange, RecordingLink } from "./recording-link";
import { checkReply } from "./reply-checks";
import { FailedCheckError, StoppedError, type Report } from "./report";

const identitySchema = z.object({ mac: macSchema });

/** Requests to one unit, known by its mac. A reply that the app can't use ends the checks. */
export class UnitSession {
  token: string | undefined;

  constructor(
    readonly link: RecordingLink,
    readonly report: Report,
    private readonly mac: string,
    private readonly pin: string,
  ) {}

  async read<Op extends "status" | "getConfig">(op: Op): Promise<ReplyTo<Op>> {
    return this.replyOf(op, await this.link.send({ op } as RequestOf<Op>));
  }

  /** A PIN that the unit refuses is never sent again: each try counts towards its lock. */
  async signIn(): Promise<void> {
    await this.confirmIdentity();
    const exchange = await this.link.send({ op: "auth", pin: this.pin, mac: this.mac });
    const { error } = exchange;
    if (isRefusal(error, "BAD_PIN")) {
      const left = error.triesLeft === undefined ? "" : ` Tries left: ${error.triesLeft}.`;
      throw new StoppedError(`The PIN is wrong, and was not tried again.${left}`);
    }
    if (isRefusal(error, "LOCKED")) {
      throw new StoppedError("The unit is locked by wrong PINs. Wait up to five minutes.");
    }
    this.token = this.replyOf("auth", exchange).token;
  }

  async write(write: ChannelWrite): Promise<void> {
    this.replyOf(write.op, await this.tryWrite(write));
  }

  /** Leaves the verdict to the caller, who may also replace the token or the mac. */
  async tryWrite(
    write: ChannelWrite,
    credentials: { token?: string; mac?: string } = {},
  ): Promise<Exchange> {
    await this.confirmIdentity();
    return this.link.send({ ...write, token: this.token, mac: this.mac, ...credentials });
  }

  /** Only the mac has to be readable, so that settings can be put back on faulty firmware. */
  private async confirmIdentity(): Promise<void> {
    const exchange = await this.link.send({ op: "getConfig" });
    const mac = identitySchema.safeParse(parseJson(exchange.bytes.toString())).data?.mac;
    if (mac === this.mac) return;
    if (!mac) this.replyOf("getConfig", exchange);
    throw new StoppedError("Another unit now answers at this address.");
  }

  private replyOf<Op extends Operation>(op: Op, exchange: Exchange<Op>): ReplyTo<Op> {
    const reply = checkReply(this.report, op, exchange);
    if (!reply) throw new FailedCheckError();
    return reply;
  }
}
