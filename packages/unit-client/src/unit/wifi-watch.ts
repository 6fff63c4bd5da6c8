import { UnitRefusal, type UnitAddress } from "@relay-control/unit-protocol";

import type { Session } from "../access/session";
import type { WifiProblem } from "../access/unreached";
import { WifiRoute, type Lan } from "../access/wifi-route";
import { Beat } from "../support/beat";
import { StatusReader } from "./status-reader";
import type { UnitState } from "./unit-state";

export type WifiWatchHost = {
  session(): Session;
  onHealthChange(): void;
  onStranger(mac: string, address: UnitAddress): void;
};

/** Polls one unit over Wi-Fi, and judges how well that is going. */
export class WifiWatch {
  readonly route: WifiRoute;
  readonly beat: Beat;
  goodPollsInARow = 0;
  private readonly reader: StatusReader;
  private guess: UnitAddress | null = null;

  constructor(
    private readonly lan: Lan,
    private readonly state: UnitState,
    private readonly host: WifiWatchHost,
  ) {
    this.route = new WifiRoute(lan, {
      mac: state.stored.record.mac,
      session: host.session,
      address: () => this.guess ?? this.savedAddress,
      onProven: (address) => this.takeProof(address),
      onConfig: (config) => state.takeConfig(config),
      onProblem: (problem, address) => this.takeProblem(problem, address),
      onStranger: host.onStranger,
    });
    this.beat = new Beat(lan.clock, () => this.poll());
    this.reader = new StatusReader(this.route, state, lan.clock, () => this.beat.isOn);
  }

  get savedAddress(): UnitAddress | null {
    const { ip, port } = this.state.stored.record;
    return ip === null ? null : { ip, port };
  }

  /** Trusts nothing that it knew of the address, and asks again at once. */
  startAfresh(): void {
    this.route.forgetProof();
    this.reader.recheck();
    this.beat.kick();
  }

  /** Takes an address that the unit itself gave. */
  moveTo({ ip, port }: UnitAddress): void {
    if (ip === this.savedAddress?.ip && port === this.savedAddress.port) return;
    this.guess = null;
    this.state.stored.learn({ ip, port });
    this.state.publish();
    this.startAfresh();
  }

  /** Tries an address once. It is saved only if our unit answers there. */
  tryAddress(address: UnitAddress): void {
    this.guess = address;
    this.startAfresh();
  }

  private async poll(): Promise<number> {
    const startedAt = this.lan.clock.now();
    try {
      await this.reader.poll();
      this.goodPollsInARow += 1;
      this.setProblem(null);
    } catch (error) {
      // The route has reported every other kind of failure.
      if (error instanceof UnitRefusal) this.takeProblem("badReply", null);
    }
    return this.reader.restAfter(startedAt);
  }

  private takeProof(address: UnitAddress): void {
    if (address === this.guess) {
      this.state.stored.learn(address);
      this.guess = null;
    }
    this.setProblem(null);
  }

  private takeProblem(problem: WifiProblem, address: UnitAddress | null): void {
    this.goodPollsInARow = 0;
    if (problem === "late") return this.setProblem(this.state.wifiProblem ?? problem);
    // A request that was still out to the former address says nothing of the guess.
    if (address === this.guess) this.guess = null;
    this.reader.recheck();
    this.state.liveness.missed();
    this.setProblem(problem);
  }

  private setProblem(problem: WifiProblem | null): void {
    this.state.wifiProblem = problem;
    this.state.publish();
    this.host.onHealthChange();
  }
}
