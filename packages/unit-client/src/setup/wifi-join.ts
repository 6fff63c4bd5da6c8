import {
  isRefusal,
  JOIN_FAILURES,
  LinkFault,
  REPLY_DEADLINE_MS,
  sleep,
  UnitRefusal,
  WIFI_JOIN_DEADLINE_MS,
  type Cancel,
  type Clock,
  type JoinFailure,
  type UnitAddress,
  type WifiNetwork,
} from "@relay-control/unit-protocol";

import type { BluetoothLine } from "../access/bluetooth-line";
import type { PinPurpose } from "../access/pin-desk";
import type { Route } from "../access/route";
import { bluetoothProblemOf, type BluetoothProblem } from "../access/unreached";
import { askingAgainIfRefused, type Unlock } from "../access/with-token";
import type { ClientContext } from "../context";
import { Deadline } from "../support/deadline";
import { Store } from "../support/store";
import { listNetworks } from "./networks";

const ASK_AGAIN_MS = 1000;
/** A reply is overdue by then, and the rest of the wait goes to reading the config. */
const REPLY_WAIT_MS = WIFI_JOIN_DEADLINE_MS - REPLY_DEADLINE_MS;

export type WifiFailure = JoinFailure | "unconfirmed" | "busy" | "refused" | BluetoothProblem;

export type WifiJoinState = {
  /** `abandoned` means that the user gave no PIN to begin with. */
  phase: "unlocking" | "scanning" | "choosing" | "joining" | "joined" | "abandoned";
  networks: WifiNetwork[];
  /** The network that the unit is on. */
  currentSsid: string | null;
  /** The last network tried, and when the wait for it ends. */
  attempt: { ssid: string; endsAt: number } | null;
  failure: WifiFailure | null;
};

export type WifiJoinHost = {
  route: Route;
  line: BluetoothLine;
  needsFreshPin: boolean;
  unlock: Unlock;
  onJoined(address: UnitAddress): void;
};

type JoinResult = UnitAddress | WifiFailure;
type CurrentNetwork = { ssid: string; address: UnitAddress };

function failureOf(error: unknown): WifiFailure {
  if (isRefusal(error, "BUSY")) return "busy";
  return error instanceof UnitRefusal ? "refused" : bluetoothProblemOf(error);
}

/** Puts a unit on a Wi-Fi network over Bluetooth, in setup or later. */
export class WifiJoin {
  readonly state = new Store<WifiJoinState>({
    phase: "unlocking",
    networks: [],
    currentSsid: null,
    attempt: null,
    failure: null,
  });
  private readonly clock: Clock;
  private readonly letGo: Cancel;
  private current: CurrentNetwork | null = null;
  private closed = false;
  private isUnlocking = false;
  private readonly isWanted = (): boolean => !this.closed;

  constructor(
    private readonly context: ClientContext,
    private readonly host: WifiJoinHost,
  ) {
    this.clock = context.clock;
    this.letGo = host.line.hold();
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
      const endsAt = this.clock.now() + WIFI_JOIN_DEADLINE_MS;
      this.state.patch({ attempt: { ssid, endsAt } });
      const answer = mayBeJoining ? null : await this.sendJoin(ssid, pass);
      mayBeJoining = true;
      const result = answer ?? (await this.findOut(ssid, endsAt));
      if (typeof result === "string") this.state.patch({ failure: result });
      else this.finish(result, ssid);
    });
  }

  keepCurrentNetwork(): void {
    if (this.current && this.state.get().phase !== "joining") this.finish(this.current.address);
  }

  close(): void {
    if (this.closed) return;
    const { phase } = this.state.get();
    this.closed = true;
    if (this.isUnlocking) this.context.pinDesk.cancel();
    // A scan or a join would otherwise keep the unit from other phones for many seconds.
    if (phase === "scanning" || phase === "joining") this.host.line.hangUp();
    this.letGo();
  }

  private async begin(): Promise<void> {
    if (this.host.needsFreshPin && !(await this.unlock("wifi"))) {
      return this.state.patch({ phase: "abandoned" });
    }
    await this.scan();
  }

  private scan(): Promise<void> {
    this.state.patch({ attempt: null });
    return this.step("scanning", async () => {
      await this.readNetwork();
      const { reply } = await this.host.route.send({ op: "wifiScan" }, { isWanted: this.isWanted });
      this.state.patch({ networks: listNetworks(reply.networks) });
    });
  }

  /** However a step ends short of a join, the list is there again. */
  private async step(phase: "scanning" | "joining", job: () => Promise<void>): Promise<void> {
    if (this.closed) return;
    this.state.patch({ phase, failure: null });
    const unlock: Unlock = (purpose) => this.unlock(purpose);
    await askingAgainIfRefused(unlock, job).catch((error: unknown) =>
      this.state.patch({ failure: failureOf(error) }),
    );
    if (this.state.get().phase === phase) this.state.patch({ phase: "choosing" });
  }

  /** Null if no answer came, so that the unit may or may not be joining. */
  private async sendJoin(ssid: string, pass: string): Promise<JoinResult | null> {
    const { host, isWanted } = this;
    try {
      const { reply } = await Deadline.run(this.clock, REPLY_WAIT_MS, (deadline) =>
        host.route.send({ op: "wifiSet", ssid, pass }, { deadline, isWanted }),
      );
      if (reply.wifi === "connected") return { ip: reply.ip, port: reply.port };
      return JOIN_FAILURES.find((known) => known === reply.reason) ?? "refused";
    } catch (error) {
      if (!(error instanceof LinkFault)) throw error;
      // The read that follows must not queue behind a reply that is not coming.
      if (error.kind === "silence" && !this.closed) host.line.hangUp();
      return null;
    }
  }

  /** Reads the config until it shows the join. */
  private async findOut(ssid: string, waitEndsAt: number): Promise<JoinResult> {
    // An app that was suspended through the wait still gets one read.
    const endsAt = Math.max(waitEndsAt, this.clock.now() + REPLY_DEADLINE_MS);
    for (;;) {
      const network = await Deadline.run(this.clock, endsAt - this.clock.now(), (deadline) =>
        this.readNetwork(deadline),
      ).catch((error: unknown) => {
        if (isRefusal(error, "BAD_TOKEN")) throw error;
      });
      if (network?.ssid === ssid) return network.address;
      if (this.closed || this.clock.now() + ASK_AGAIN_MS >= endsAt) return "unconfirmed";
      await sleep(this.clock, ASK_AGAIN_MS);
    }
  }

  private async readNetwork(deadline?: Deadline): Promise<CurrentNetwork | null> {
    const { host, isWanted } = this;
    const { reply } = await host.route.send({ op: "getConfig" }, { deadline, isWanted });
    const { ssid, ip, port } = reply;
    this.current = ssid === null || ip === null ? null : { ssid, address: { ip, port } };
    this.state.patch({ currentSsid: this.current?.ssid ?? null });
    return this.current;
  }

  private async unlock(purpose: PinPurpose): Promise<boolean> {
    if (this.closed) return false;
    this.isUnlocking = true;
    return this.host.unlock(purpose).finally(() => (this.isUnlocking = false));
  }

  private finish(address: UnitAddress, currentSsid = this.state.get().currentSsid): void {
    if (this.closed || this.state.get().phase === "joined") return;
    this.state.patch({ phase: "joined", currentSsid });
    this.host.onJoined(address);
  }
}
