import {
  holdsPin,
  isRead,
  isRefusal,
  LinkFault,
  POLL_INTERVAL_MS,
  type Operation,
  type RequestOf,
  type UnitAddress,
} from "@relay-control/unit-protocol";

import { isLocalAddress } from "../links/address-rules";
import type { HttpLinks } from "../links/http-link";
import type { ClientPlatform } from "../platform";
import type { Lane } from "../support/lane";
import {
  exchange,
  isCalledOff,
  isConfig,
  macIn,
  retryOnceIfBusy,
  STALE_AFTER_MS,
  type Exchange,
  type Route,
  type SendOptions,
} from "./route";
import type { Session } from "./session";
import { Unreached, type WifiProblem } from "./unreached";

/** How recently an address must have shown our `mac`. A change also names it, so a poll will do. */
const PIN_PROOF_MS = 50;
const CHANGE_PROOF_MS = POLL_INTERVAL_MS + 500;

const LATE_MARGIN_MS = 400;
const SLOWNESS_DECAY = 0.8;

export type Lan = Pick<ClientPlatform, "clock" | "network" | "allowLoopback"> & {
  linkTo: HttpLinks;
  /** One lane per address, since two saved units can point at the same one. */
  laneTo(addressKey: string): Lane;
};

export type WifiParty = {
  mac: string;
  session(): Session;
  address(): UnitAddress | null;
  onProven?(address: UnitAddress): void;
  onConfig?(config: Exchange<"getConfig">): void;
  onProblem(problem: WifiProblem, address: UnitAddress | null): void;
  onStranger?(mac: string, address: UnitAddress): void;
};

function keyOf({ ip, port }: UnitAddress): string {
  return `${ip}:${port}`;
}

export class WifiRoute implements Route {
  readonly kind = "wifi";
  private proof: { addressKey: string; at: number } | null = null;
  private slowestRecentMs = 0;

  constructor(
    private readonly lan: Lan,
    private readonly party: WifiParty,
  ) {}

  forgetProof(): void {
    this.proof = null;
  }

  prepare(options: SendOptions = {}): Promise<void> {
    return retryOnceIfBusy(this.lan.clock, () =>
      this.inLane(options, (address) => this.prove(address, CHANGE_PROOF_MS)),
    );
  }

  send<Op extends Operation>(
    request: RequestOf<Op>,
    options: SendOptions = {},
  ): Promise<Exchange<Op>> {
    return retryOnceIfBusy(this.lan.clock, () =>
      this.inLane(options, async (address) => {
        if (isRead(request)) return this.exchange<Op>(address, request, options);
        await this.prove(address, holdsPin(request) ? PIN_PROOF_MS : CHANGE_PROOF_MS);
        return this.exchange<Op>(address, request, options).catch(async (error: unknown) => {
          // That is also what another unit says to our `mac`.
          if (isRefusal(error, "INVALID")) await this.prove(address, -1);
          throw error;
        });
      }),
    );
  }

  private async inLane<Result>(
    options: SendOptions,
    job: (address: UnitAddress) => Promise<Result>,
  ): Promise<Result> {
    const { allowLoopback, laneTo, network } = this.lan;
    const address = this.party.address();
    if (!address) throw this.fail("noAddress", address);
    if (!isLocalAddress(address.ip, allowLoopback)) throw this.fail("notLocal", address);
    return laneTo(keyOf(address)).run(options.priority ?? "urgent", async () => {
      if (isCalledOff(options)) throw new Unreached();
      if (!(await network.ensureWifi())) throw this.fail("phoneOffWifi", address);
      return job(address);
    });
  }

  private async prove(address: UnitAddress, maxAgeMs: number): Promise<void> {
    const ageMs =
      this.proof?.addressKey === keyOf(address) ? this.lan.clock.now() - this.proof.at : -1;
    if (ageMs >= 0 && ageMs <= maxAgeMs) return;
    await this.exchange(address, { op: "getConfig" }, {}).catch((error: unknown) => {
      throw isRefusal(error, "BUSY") ? error : new Unreached();
    });
  }

  private async exchange<Op extends Operation>(
    address: UnitAddress,
    request: RequestOf<Op>,
    options: SendOptions,
  ): Promise<Exchange<Op>> {
    const { clock, linkTo, network } = this.lan;
    const { party } = this;
    const sender = { clock, session: party.session(), mac: party.mac };
    const staleAt = clock.now() + STALE_AFTER_MS;
    const isStale = (): boolean => clock.now() > staleAt;
    const stopWatching = clock.after(this.slowestRecentMs * 2 + LATE_MARGIN_MS, () => {
      if (!isStale()) party.onProblem("late", address);
    });
    const withToken = !isRead(request);

    const exchanged = await exchange<Op>(linkTo(address), request, sender, {
      ...options,
      withToken,
    })
      .finally(stopWatching)
      .catch((error: unknown) => {
        if (!(error instanceof LinkFault)) throw error;
        network.reportFailure();
        if (!isStale()) this.fail(error.kind === "badReply" ? "badReply" : "noAnswer", address);
        throw error;
      });
    if (isStale()) throw new LinkFault("silence");
    const tookMs = exchanged.receivedAt - exchanged.sentAt;
    this.slowestRecentMs = Math.max(tookMs, this.slowestRecentMs * SLOWNESS_DECAY);

    const mac = macIn(exchanged.reply);
    if (mac === undefined) return exchanged;
    if (mac !== party.mac) {
      const failure = this.fail("otherUnit", address);
      party.onStranger?.(mac, address);
      throw failure;
    }
    this.proof = { addressKey: keyOf(address), at: exchanged.receivedAt };
    party.onProven?.(address);
    if (isConfig(exchanged)) party.onConfig?.(exchanged);
    return exchanged;
  }

  private fail(problem: WifiProblem, address: UnitAddress | null): Unreached {
    this.forgetProof();
    this.party.onProblem(problem, address);
    return new Unreached();
  }
}
