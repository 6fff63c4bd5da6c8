import {
  isRefusal,
  LinkError,
  REPLY_DEADLINE_MS,
  WIFI_JOIN_DEADLINE_MS,
  type JoinFailure,
  type Operation,
  type ReplyTo,
  type RequestOf,
  type UnitAddress,
  type WifiNetwork,
} from "@relay-control/unit-protocol";

import { ActionError } from "../actions/result";
import { CancelledError, type CancelScope } from "../async/cancel-scope";
import { Store } from "../async/store";
import { renewingIfRefused } from "../auth/unit-auth";
import type { ClientContext } from "../context";
import type { BluetoothTransport } from "../transport/bluetooth-transport";
import { failureOf, isUnexpected, type Failure } from "../errors";
import { retryOnceIfBusy } from "../transport/transport";
import { listNetworks } from "./networks";

const ASK_AGAIN_MS = 1000;
/** A reply is overdue by then, and the rest of the wait goes to reading the config. */
const REPLY_WAIT_MS = WIFI_JOIN_DEADLINE_MS - REPLY_DEADLINE_MS;

export type WifiFailure = Failure | { kind: JoinFailure | "unconfirmed" };

export type WifiJoinState = {
  /** `abandoned` means that the user gave no PIN to begin with. */
  phase: "unlocking" | "scanning" | "choosing" | "joining" | "joined" | "abandoned";
  networks: WifiNetwork[];
  /** The network that the unit is on. */
  currentSsid: string | null;
  /** The last network tried, and when the wait for it ends on the client's clock. */
  attempt: { ssid: string; endsAt: number } | null;
  failure: WifiFailure | null;
};

export type WifiJoinOptions = {
  scope: CancelScope;
  transport: BluetoothTransport;
  mac: string | undefined;
  needsFreshPin: boolean;
  /** Asks for the PIN. Rejects with an `ActionError` if the unit gets none. */
  unlock(scope: CancelScope, isRenewal: boolean): Promise<unknown>;
  onJoined(address: UnitAddress, ssid: string | null): void;
};

type JoinResult = UnitAddress | WifiFailure;
type CurrentNetwork = { ssid: string | null; address: UnitAddress };

/** Puts a unit on a Wi-Fi network over Bluetooth, in setup or later. */
export class WifiJoin {
  readonly state = new Store<WifiJoinState>({
    phase: "unlocking",
    networks: [],
    currentSsid: null,
    attempt: null,
    failure: null,
  });
  private readonly scope: CancelScope;
  private current: CurrentNetwork | null = null;

  constructor(
    private readonly context: ClientContext,
    private readonly options: WifiJoinOptions,
  ) {
    this.scope = options.scope.child();
    this.scope.onCancel(options.transport.hold());
    this.scope.onCancel(() => {
      // A scan or a join would otherwise keep the unit from other phones for many seconds.
      if (["scanning", "joining"].includes(this.state.get().phase)) options.transport.disconnect();
    });
    void this.begin();
  }

  async rescan(): Promise<void> {
    if (this.state.get().phase === "choosing") await this.scan();
  }

  /** The name and the password go out exactly as given. */
  async join(ssid: string, pass: string): Promise<void> {
    if (this.state.get().phase !== "choosing") return;
    // Once sent, a join is only asked after, even if a PIN is needed on the way.
    let mayBeJoining = false;
    await this.step("joining", async () => {
      const endsAt = this.context.clock.now() + WIFI_JOIN_DEADLINE_MS;
      this.state.patch({ attempt: { ssid, endsAt } });
      const answer = mayBeJoining ? null : await this.sendJoin(ssid, pass);
      mayBeJoining = true;
      const result = answer ?? (await this.findOut(ssid, endsAt));
      if ("kind" in result) this.state.patch({ failure: result });
      else this.finish({ address: result, ssid });
    });
  }

  keepCurrentNetwork(): void {
    if (this.current && this.state.get().phase !== "joining") this.finish(this.current);
  }

  close(): void {
    this.scope.cancel();
  }

  private async begin(): Promise<void> {
    try {
      if (this.options.needsFreshPin) await this.options.unlock(this.scope, false);
    } catch (error) {
      this.context.report("changeWifi", error);
      return this.state.patch({ phase: "abandoned" });
    }
    await this.scan();
  }

  private scan(): Promise<void> {
    this.state.patch({ attempt: null });
    return this.step("scanning", async () => {
      await this.readNetwork(this.scope);
      const { networks } = await this.send({ op: "wifiScan" }, this.scope);
      this.state.patch({ networks: listNetworks(networks) });
    });
  }

  /** However a step ends short of a join, the list is there again. */
  private async step(phase: "scanning" | "joining", job: () => Promise<void>): Promise<void> {
    if (this.scope.isCancelled) return;
    this.state.patch({ phase, failure: null });
    try {
      await renewingIfRefused(() => this.options.unlock(this.scope, true), job);
    } catch (error) {
      this.context.report(phase, error);
      if (!(error instanceof ActionError)) this.state.patch({ failure: failureOf(error) });
    }
    if (this.state.get().phase === phase) this.state.patch({ phase: "choosing" });
  }

  private async send<Op extends Operation>(
    request: RequestOf<Op>,
    scope: CancelScope,
  ): Promise<ReplyTo<Op>> {
    const { transport, mac } = this.options;
    const { reply } = await retryOnceIfBusy(scope, () =>
      transport.run({ priority: "user", scope, mac }, (turn) => turn.send<Op>(request)),
    );
    return reply;
  }

  /** Null if no answer tells, so that the unit may or may not be joining. */
  private async sendJoin(ssid: string, pass: string): Promise<JoinResult | null> {
    try {
      const reply = await this.scope.run(
        (scope) => this.send({ op: "wifiSet", ssid, pass }, scope),
        REPLY_WAIT_MS,
      );
      if (reply.wifi === "failed") return { kind: reply.reason ?? "refused" };
      return reply.wifi === "connected" ? reply.address : null;
    } catch (error) {
      this.scope.throwIfCancelled();
      // The read that follows must not queue behind a reply that is not coming.
      if (error instanceof CancelledError) this.options.transport.disconnect();
      else if (!(error instanceof LinkError)) throw error;
      return null;
    }
  }

  /** Reads the config until it shows the join. */
  private async findOut(ssid: string, waitEndsAt: number): Promise<JoinResult> {
    const { clock } = this.context;
    // An app that was suspended through the wait still gets one read.
    const endsAt = Math.max(waitEndsAt, clock.now() + REPLY_DEADLINE_MS);
    for (;;) {
      const network = await this.scope
        .run((scope) => this.readNetwork(scope), endsAt - clock.now())
        .catch((error: unknown) => {
          if (isRefusal(error, "BAD_TOKEN") || isUnexpected(error)) throw error;
        });
      if (network?.ssid === ssid) return network.address;
      if (clock.now() + ASK_AGAIN_MS >= endsAt) return { kind: "unconfirmed" };
      await this.scope.sleep(ASK_AGAIN_MS);
    }
  }

  private async readNetwork(scope: CancelScope): Promise<CurrentNetwork | null> {
    const { ssid, address } = await this.send({ op: "getConfig" }, scope);
    this.current = address && { ssid, address };
    this.state.patch({ currentSsid: this.current?.ssid ?? null });
    return this.current;
  }

  private finish({ address, ssid }: CurrentNetwork): void {
    if (this.scope.isCancelled || this.state.get().phase === "joined") return;
    this.state.patch({ phase: "joined", currentSsid: ssid });
    this.options.onJoined(address, ssid);
  }
}
