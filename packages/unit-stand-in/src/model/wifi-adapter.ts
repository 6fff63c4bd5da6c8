import {
  WIFI_JOIN_ANSWER_MS,
  type Cancel,
  type Clock,
  type JoinFailure,
  type WifiNetwork,
} from "@relay-control/unit-protocol";

import type { Lan } from "./lan";
import { rawText } from "./raw-bytes";

export const NO_IP = "0.0.0.0";

/** An empty password means an open network; `stalls` one that never finishes a join. */
export type AccessPoint = {
  ssid: string;
  /** The bytes that a scan gives in place of `ssid`. No request can name such a network. */
  ssidHex?: string;
  rssi: number;
  password: string;
  hidden?: boolean;
  stalls?: boolean;
};

export const HOME_NETWORK: AccessPoint = { ssid: "Workshop", rssi: -52, password: "relay-demo-1" };

const DEFAULT_NETWORKS: AccessPoint[] = [
  { ssid: "Farmhouse", rssi: -67, password: "orchard-gate-7" },
  HOME_NETWORK,
  { ssid: "Guest", rssi: -78, password: "" },
  { ssid: "Cellar", rssi: -71, password: "hidden-cellar", hidden: true },
];

/** The unit's side of Wi-Fi: what it can see, and what it has joined. */
export class WifiAdapter {
  accessPoints = DEFAULT_NETWORKS;
  joined: AccessPoint | null = null;
  joinedAt = -Infinity;
  joinMs = 1200;
  lastJoin: { ssid: string; pass: string } | null = null;
  private abortJoin: Cancel | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly lan: Lan,
  ) {}

  get isJoining(): boolean {
    return this.abortJoin !== null;
  }

  private get inRange(): AccessPoint[] {
    return this.lan.isRouterUp ? this.accessPoints : [];
  }

  scan(): WifiNetwork[] {
    return this.inRange.map(({ ssid, ssidHex, rssi, password, hidden }) => ({
      ssid: hidden ? "" : ssidHex ? rawText(ssidHex) : ssid,
      rssi,
      secured: password !== "",
    }));
  }

  /** Resolves with the failure, or with null once joined. Never resolves if stopped. */
  join(ssid: string, pass: string): Promise<JoinFailure | null> {
    this.lastJoin = { ssid, pass };
    const named = this.inRange.filter((point) => point.ssid === ssid && !point.ssidHex);
    const match = named.find((point) => point.password === pass);
    return new Promise((resolve) => {
      this.abortJoin = this.clock.after(match?.stalls ? WIFI_JOIN_ANSWER_MS : this.joinMs, () => {
        this.abortJoin = null;
        if (!match) return resolve(named.length > 0 ? "WRONG_PASSWORD" : "NOT_FOUND");
        if (match.stalls) return resolve("TIMEOUT");
        this.joined = match;
        this.joinedAt = this.clock.now();
        resolve(null);
      });
    });
  }

  stopJoining(): void {
    this.abortJoin?.();
    this.abortJoin = null;
  }
}
