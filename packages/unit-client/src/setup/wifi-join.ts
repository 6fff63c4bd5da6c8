import { WIFI_JOIN_DEADLINE_MS, type Cancel } from "@relay-control/unit-protocol";

import { ActionEndedError } from "../actions/result";
import { CancelledError, type CancelScope } from "../async/cancel-scope";
import { whileActive } from "../async/foreground";
import { Store } from "../async/store";
import { renewingIfRefused } from "../auth/unit-auth";
import type { ClientContext } from "../context";
import { failureOf } from "../errors";
import { JoinAttempt } from "./join-attempt";
import { JoinReporter, type JoinReporterOptions } from "./join-reporter";
import {
  networkOf,
  OPENING_STATE,
  type UnitNetwork,
  type WifiFailure,
  type WifiJoinPhase,
  type WifiJoinState,
} from "./join-state";
import { checkLan, type LanStatus } from "./lan-check";
import { listNetworks, validateSsid, type Credentials } from "./networks";
import type { ConfigRead, SetupLink } from "./setup-link";

const PHASES_WITH_LIST: WifiJoinPhase[] = ["scanning", "choosing"];
const PHASES_WITHOUT_BLUETOOTH: WifiJoinPhase[] = ["blocked", "abandoned", "joined"];

export type WifiJoinOptions = JoinReporterOptions & {
  /** Ending it ends even a join that is under way. */
  scope: CancelScope;
  link: SetupLink;
  /** Rejects with an `ActionEndedError` if the unit gets no PIN. */
  askPin(scope: CancelScope, isRenewal: boolean): Promise<unknown>;
  /** Tells of each config that the unit gives, on any link. */
  onConfig(listener: (config: ConfigRead) => void): Cancel;
  /** There are no credentials if the unit kept its network. */
  onJoined(network: UnitNetwork, credentials: Credentials | null): void;
};

/** Null if the user gave no PIN, which is no failure. */
function wifiFailureOf(error: unknown): WifiFailure | null {
  if (error instanceof CancelledError) return null;
  if (!(error instanceof ActionEndedError)) return failureOf(error);
  return error.outcome === "needsSetup" ? { kind: "needsSetup" } : null;
}

/** Puts a unit on a Wi-Fi network over Bluetooth, in setup or later. */
export class WifiJoin {
  readonly state = new Store(OPENING_STATE);
  private readonly scope: CancelScope;
  /** Ends with `close`. No prompt outlasts it. */
  private readonly screen: CancelScope;
  /** Ends with the phase. */
  private work: CancelScope;
  /** The last join, for as long as a config may yet prove it. */
  private attempt: JoinAttempt | null = null;

  constructor(
    private readonly context: ClientContext,
    private readonly options: WifiJoinOptions,
  ) {
    this.scope = options.scope.child();
    this.screen = this.scope.child();
    this.work = this.scope.child();
    const reporter = new JoinReporter(context.results, this.scope, options);
    this.screen.onCancel(() => reporter.detach(this.state.get()));
    this.scope.onCancel(this.state.subscribe((state) => reporter.follow(state)));
    this.scope.onCancel(options.onConfig((config) => this.learn(config)));
    const config = options.link.config.get();
    if (config) this.learn(config);
    void (options.isChange ? this.unlock() : this.scan());
  }

  /** Also leads back to the list from a join that is over, and tries again when blocked. */
  async rescan(): Promise<void> {
    const { phase } = this.state.get();
    if (this.screen.isCancelled) return;
    if (phase === "blocked") await this.unlock();
    else if (["choosing", "joined", "skipped"].includes(phase)) await this.scan();
  }

  /** The name and the password go out exactly as given. */
  async join(ssid: string, pass: string): Promise<void> {
    if (!this.hasList || validateSsid(ssid)) return;
    const { context, options } = this;
    const show = (fields: Partial<WifiJoinState["attempt"]>): void =>
      this.state.patch({ attempt: { ...this.state.get().attempt!, ...fields } });
    let former = this.state.get().current;
    const attempt = (this.attempt = new JoinAttempt(
      options.link,
      context,
      { ssid, pass },
      {
        onSent: (endsAt) => {
          former = networkOf(options.link.config.get()!.reply);
          this.state.patch({ current: null });
          show({ endsAt });
        },
        onObstacle: (obstacle) => show({ obstacle }),
      },
    ));
    const endsAt = context.clock.now() + WIFI_JOIN_DEADLINE_MS;
    const scope = this.enter("joining", { attempt: { ssid, endsAt, obstacle: null } });
    const result = await this.withToken(scope, () => attempt.run(scope));
    if (scope.isCancelled) return;
    if (result && "address" in result) return this.finish(result, attempt.credentials);
    if (result?.kind === "needsSetup") return void this.enter("blocked", { failure: result });
    if (attempt.mayHaveJoined) return this.doubt(attempt);
    this.attempt = null;
    this.enter("choosing", { failure: result, current: former });
    // A join that was not picked from the list had cut the scan short.
    if (this.state.get().networks.length === 0 && result) await this.scan(result);
  }

  /** The user has moved on to another network. */
  dismissFailure(): void {
    if (this.state.get().phase !== "choosing") return;
    this.attempt = null;
    this.state.patch({ attempt: null, failure: null });
  }

  keepCurrentNetwork(): void {
    const { current } = this.state.get();
    if (current && this.hasList) this.finish(current, null);
  }

  skip(): void {
    if (this.hasList) this.enter("skipped", { attempt: null });
  }

  /** A join that is under way goes on, and its result is then listed in the client's. */
  close(): void {
    this.screen.cancel();
  }

  private get hasList(): boolean {
    return PHASES_WITH_LIST.includes(this.state.get().phase) && !this.screen.isCancelled;
  }

  /** Ends the last phase's work, and returns the scope for this one's. */
  private enter(phase: WifiJoinPhase, fields: Partial<WifiJoinState> = {}): CancelScope {
    const former = this.work;
    const work = (this.work = this.scope.child());
    const isJoining = phase === "joining";
    if (isJoining || !(PHASES_WITHOUT_BLUETOOTH.includes(phase) || this.screen.isCancelled)) {
      work.onCancel(this.options.link.transport.hold({ lastsInBackground: isJoining }));
    }
    if (!isJoining && !PHASES_WITH_LIST.includes(phase)) this.attempt = null;
    former.cancel();
    if (!work.isCancelled) this.state.patch({ phase, failure: null, lan: null, ...fields });
    return work;
  }

  /** Whatever stands in the way is found before the user is asked for anything. */
  private async unlock(): Promise<void> {
    const { link } = this.options;
    const scope = this.enter("unlocking");
    try {
      await scope.race(this.context.radio.requestPermission());
      if ((await link.readHasPin(scope)) === false) throw new ActionEndedError("needsSetup");
      await this.askPin(scope, false);
    } catch (error) {
      const failure = this.failureOf(error);
      if (!scope.isCancelled) this.enter(failure ? "blocked" : "abandoned", { failure });
      return;
    }
    await this.scan();
  }

  private async scan(failure: WifiFailure | null = null): Promise<void> {
    const { link } = this.options;
    const scope = this.enter("scanning", { failure });
    const result = await this.withToken(scope, () =>
      whileActive(scope, this.context.foreground, async (active) => {
        await link.readConfig(active);
        return (await link.send({ op: "wifiScan" }, active)).reply;
      }),
    );
    if (scope.isCancelled) return;
    if (result && "networks" in result) {
      this.enter("choosing", { networks: listNetworks(result.networks), failure });
    } else if (result?.kind === "needsSetup") this.enter("blocked", { failure: result });
    else this.enter("choosing", { failure: failure ?? result });
  }

  private withToken<Result>(
    scope: CancelScope,
    job: () => Promise<Result>,
  ): Promise<Result | WifiFailure | null> {
    const renew = async (): Promise<void> => {
      if (!(await this.options.link.findOutIfPinIsSet(scope)))
        throw new ActionEndedError("needsSetup");
      await this.askPin(scope, true);
    };
    return renewingIfRefused(renew, job).catch((error: unknown) => this.failureOf(error));
  }

  private askPin(parent: CancelScope, isRenewal: boolean): Promise<unknown> {
    return parent.run((scope) => {
      scope.onCancel(this.screen.onCancel(() => scope.cancel()));
      return this.options.askPin(scope, isRenewal);
    });
  }

  private failureOf(error: unknown): WifiFailure | null {
    this.context.report("changeWifi", error);
    return wifiFailureOf(error);
  }

  private learn(config: ConfigRead): void {
    const { attempt } = this;
    const proven = attempt?.provenBy(config);
    if (attempt && proven) this.finish(proven, attempt.credentials);
    else if (!["joining", "joined"].includes(this.state.get().phase)) {
      this.state.patch({ current: networkOf(config.reply) });
    }
  }

  private doubt(attempt: JoinAttempt): void {
    const scope = this.enter("choosing", { failure: attempt.doubt });
    const update = (): void => {
      if (this.attempt === attempt) this.state.patch({ failure: attempt.doubt });
    };
    attempt.followUp(scope, update).catch((error: unknown) => this.failureOf(error));
  }

  private finish(network: UnitNetwork, credentials: Credentials | null): void {
    const scope = this.enter("joined", { current: network, lan: "checking" });
    if (scope.isCancelled) return;
    this.options.onJoined(network, credentials);
    const onStatus = (lan: LanStatus): void => this.state.patch({ lan });
    const check = { link: this.options.link, address: network.address, onStatus };
    checkLan(this.context, check, scope).catch((error: unknown) => this.failureOf(error));
  }
}
