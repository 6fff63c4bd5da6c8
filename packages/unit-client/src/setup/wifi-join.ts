import {
  isRefusal,
  JOIN_FAILURES,
  LinkFault,
  sleep,
  UnitRefusal,
  WIFI_JOIN_DEADLINE_MS,
  type Cancel,
  type Clock,
  type ConfigReply,
  type JoinFailure,
  type UnitAddress,
  type WifiNetwork,
} from "@relay-control/unit-protocol";

import type { BluetoothLine } from "../access/bluetooth-line";
import type { Route } from "../access/route";
import { bluetoothProblemOf, Unreached, type BluetoothProblem } from "../access/unreached";
import { askingAgainIfRefused, type Unlock } from "../access/with-token";
import type { ClientContext } from "../context";
import { Deadline } from "../support/deadline";
import { Store } from "../support/store";
import { listNetworks } from "./networks";

const ASK_AGAIN_MS = 1000;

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

function failureOf(error: unknown): WifiFailure {
  if (isRefusal(error, "BUSY")) return "busy";
  return error instanceof UnitRefusal ? "refused" : bluetoothProblemOf(error);
}

function addressIn({ ip, port }: ConfigReply): UnitAddress | null {
  return ip === null ? null : { ip, port };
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
  private currentAddress: UnitAddress | null = null;
  private joining: Deadline | null = null;
  private closed = false;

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
    const progress = { mayBeJoining: false };
    await this.step("joining", async () => {
      this.state.patch({ attempt: { ssid, endsAt: this.clock.now() + WIFI_JOIN_DEADLINE_MS } });
      const result = await Deadline.run(this.clock, WIFI_JOIN_DEADLINE_MS, (deadline) => {
        this.joining = deadline;
        return this.joinOrFindOut(ssid, pass, progress, deadline);
      }).catch((error: unknown) => {
        if (error instanceof LinkFault) return "unconfirmed" as const;
        throw error;
      });
      if (typeof result === "string") this.state.patch({ failure: result });
      else this.finish(result);
    });
  }

  keepCurrentNetwork(): void {
    if (this.currentAddress && this.state.get().phase !== "joining")
      this.finish(this.currentAddress);
  }

  close(): void {
    if (this.closed) return;
    const { phase } = this.state.get();
    this.closed = true;
    this.joining?.cutShort();
    this.context.pinDesk.cancel();
    // A scan or a join would otherwise keep the unit from other phones for many seconds.
    if (phase === "scanning" || phase === "joining") this.host.line.hangUp();
    this.letGo();
  }

  private async begin(): Promise<void> {
    if (this.host.needsFreshPin && !(await this.host.unlock("wifi"))) {
      return this.state.patch({ phase: "abandoned" });
    }
    await this.scan();
  }

  private scan(): Promise<void> {
    this.state.patch({ attempt: null });
    return this.step("scanning", async () => {
      const { reply: config } = await this.host.route.send({ op: "getConfig" });
      this.currentAddress = addressIn(config);
      this.state.patch({ currentSsid: this.currentAddress && config.ssid });
      if (this.closed) return;
      const { reply } = await this.host.route.send({ op: "wifiScan" });
      this.state.patch({ networks: listNetworks(reply.networks) });
    });
  }

  /** However a step ends short of a join, the list is there again. */
  private async step(phase: "scanning" | "joining", job: () => Promise<void>): Promise<void> {
    if (this.closed) return;
    this.state.patch({ phase, failure: null });
    const unlock: Unlock = async (purpose) => !this.closed && this.host.unlock(purpose);
    await askingAgainIfRefused(unlock, job).catch((error: unknown) =>
      this.state.patch({ failure: failureOf(error) }),
    );
    if (this.state.get().phase === phase) this.state.patch({ phase: "choosing" });
  }

  private async joinOrFindOut(
    ssid: string,
    pass: string,
    progress: { mayBeJoining: boolean },
    deadline: Deadline,
  ): Promise<UnitAddress | WifiFailure> {
    const { route } = this.host;
    if (!progress.mayBeJoining) {
      try {
        const { reply } = await route.send({ op: "wifiSet", ssid, pass }, { deadline });
        if (reply.wifi === "connected") return { ip: reply.ip, port: reply.port };
        return JOIN_FAILURES.find((known) => known === reply.reason) ?? "refused";
      } catch (error) {
        if (error instanceof Unreached || error instanceof UnitRefusal) throw error;
        progress.mayBeJoining = true;
      }
    }
    // Joining can knock Bluetooth out, and the reply with it. The config shows whether it took.
    while (!deadline.isOver) {
      const config = await route.send({ op: "getConfig" }, { deadline }).catch((error: unknown) => {
        if (isRefusal(error, "BAD_TOKEN")) throw error;
      });
      const address = config?.reply.ssid === ssid && addressIn(config.reply);
      if (address) return address;
      await sleep(this.clock, ASK_AGAIN_MS);
    }
    return "unconfirmed";
  }

  private finish(address: UnitAddress): void {
    if (this.closed || this.state.get().phase === "joined") return;
    this.state.patch({ phase: "joined" });
    this.host.onJoined(address);
  }
}
