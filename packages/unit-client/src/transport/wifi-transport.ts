import { dequal } from "dequal/lite";

import {
  isRead,
  isRefusal,
  LinkError,
  REPLY_DEADLINE_MS,
  replyDeadlineMs,
  UnreadableReplyError,
  type Operation,
  type RequestOf,
  type UnitAddress,
} from "@relay-control/unit-protocol";

import type { SerialQueue } from "../async/serial-queue";
import type { Session } from "../auth/session";
import { isLocalAddress } from "../links/address-rules";
import type { HttpLinks } from "../links/http-link";
import type { ClientPlatform } from "../platform";
import { NotDeliveredError, type WifiProblem } from "../errors";
import {
  exchange,
  isConfig,
  macIn,
  type Exchange,
  type OnSend,
  type Transport,
  type Turn,
  type TurnOptions,
} from "./transport";

// A reply is late once it takes clearly longer than any of the last quarter of an hour.
const LATE_FACTOR = 1.5;
const LATE_MARGIN_MS = 400;
const SLOWNESS_DECAY = 0.997;

export type Lan = Pick<
  ClientPlatform,
  "clock" | "foreground" | "log" | "network" | "allowLoopback"
> & {
  linkTo: HttpLinks;
  /** One queue per address, since two saved units can point at the same one. */
  queueFor(addressKey: string): SerialQueue;
};

export type WifiTransportOptions = {
  session(): Session;
  address(): UnitAddress | null;
  /** Our unit has answered there. */
  onAnswer?(): void;
  onProblem(problem: WifiProblem): void;
  onMacMismatch?(mac: string, address: UnitAddress): void;
};

type Target = TurnOptions & { address: UnitAddress };

/** Reaches a unit over HTTP. A PIN or token goes only where the unit's `mac` has just been shown. */
export class WifiTransport implements Transport {
  private configReadAt: UnitAddress | null = null;
  /** Firmware that puts its `mac` in a status also refuses a request that names another. */
  private checksMac = false;
  private slowestRecentMs = 0;

  constructor(
    private readonly lan: Lan,
    private readonly options: WifiTransportOptions,
  ) {}

  /** Trusts nothing that it knew of the address. */
  reset(): void {
    this.configReadAt = null;
  }

  async run<Result>(options: TurnOptions, job: (turn: Turn) => Promise<Result>): Promise<Result> {
    const { allowLoopback, queueFor, network } = this.lan;
    const { priority, scope } = options;
    const address = this.options.address();
    if (!address) throw new NotDeliveredError();
    if (!isLocalAddress(address.ip, allowLoopback)) throw this.fail("notLocal", address);
    const queue = queueFor(`${address.ip}:${address.port}`);
    return scope.race(
      queue.run(priority, scope, async () => {
        if (!(await network.ensureWifi())) throw this.fail("phoneOffWifi", address);
        return job(this.turnAt({ ...options, address }, queue));
      }),
    );
  }

  private turnAt(target: Target, queue: SerialQueue): Turn {
    let isProven = false;
    const send: Turn["send"] = async <Op extends Operation>(
      request: RequestOf<Op>,
      onSend?: OnSend,
    ) => {
      if (isRead(request)) {
        const exchanged = await this.exchange<Op>(target, request);
        isProven = macIn(exchanged.reply) !== null;
        target.scope.throwIfCancelled();
        return exchanged;
      }
      if (!isProven) await this.prove(target);
      isProven = this.checksMac;
      return this.exchange<Op>(target, request, onSend).catch(async (error: unknown) => {
        // That is also what another unit says to our `mac`.
        if (isRefusal(error, "INVALID")) await this.prove(target);
        throw error;
      });
    };
    const hasReadConfig = dequal(this.configReadAt, target.address);
    return { link: "wifi", hasReadConfig, waitingPriority: () => queue.waitingPriority, send };
  }

  private async prove(target: Target): Promise<void> {
    await this.exchange(target, { op: "getConfig" }).catch((error: unknown) => {
      throw error instanceof LinkError ? new NotDeliveredError() : error;
    });
  }

  private async exchange<Op extends Operation>(
    target: Target,
    request: RequestOf<Op>,
    onSend?: OnSend,
  ): Promise<Exchange<Op>> {
    const { address } = target;
    const exchanged = await this.timed<Op>(target, request, onSend);
    const mac = macIn(exchanged.reply);
    if (mac !== null && mac !== target.mac) {
      const failure = this.fail("otherUnit", address);
      this.options.onMacMismatch?.(mac, address);
      throw failure;
    }
    if (request.op === "status") this.checksMac = mac !== null;
    if (isConfig(exchanged)) this.configReadAt = address;
    if (mac !== null && this.isCurrent(address)) this.options.onAnswer?.();
    return exchanged;
  }

  /** Sends, and reports a reply that is late or never comes. */
  private async timed<Op extends Operation>(
    target: Target,
    request: RequestOf<Op>,
    onSend?: OnSend,
  ): Promise<Exchange<Op>> {
    const { clock, foreground, log, linkTo, network } = this.lan;
    const startedAt = clock.now();
    const report = (problem: WifiProblem): void => {
      // A request that sat out a suspended app says nothing about now.
      const isStale = clock.now() - startedAt > replyDeadlineMs(request.op) + REPLY_DEADLINE_MS;
      if (!isStale) this.fail(problem, target.address);
    };
    const lateMs = this.slowestRecentMs * LATE_FACTOR + LATE_MARGIN_MS;
    const stopTimer = clock.after(lateMs, () => report("late"));
    const session = this.options.session();
    try {
      const options = { ...target, clock, foreground, log, session, kind: "wifi", onSend } as const;
      const exchanged = await exchange<Op>(linkTo(target.address), request, options);
      const tookMs = isRead(request) ? exchanged.receivedAt - startedAt : 0;
      this.slowestRecentMs = Math.max(tookMs, this.slowestRecentMs * SLOWNESS_DECAY);
      return exchanged;
    } catch (error) {
      if (error instanceof UnreadableReplyError && isRead(request)) report("notUnderstood");
      if (error instanceof LinkError) {
        network.reportFailure();
        report(error.kind === "badReply" ? "badReply" : "noAnswer");
      }
      throw error;
    } finally {
      stopTimer();
    }
  }

  private isCurrent(address: UnitAddress): boolean {
    return dequal(address, this.options.address());
  }

  private fail(problem: WifiProblem, address: UnitAddress): NotDeliveredError {
    if (problem !== "late") this.reset();
    if (this.isCurrent(address)) this.options.onProblem(problem);
    return new NotDeliveredError();
  }
}
