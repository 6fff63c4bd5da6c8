import {
  WIFI_JOIN_ANSWER_MS,
  type Cancel,
  type Clock,
  type JoinFailure,
  type WifiNetwork,
} from "@relay-control/unit-protocol";

/** An empty password means an open network; `stalls` one that never finishes a join. */
export type AccessPoint = {
  ssid: string;
  rssi: number;
  password: string;
  hidden?: boolean;
  stalls?: boolean;
};

export const HOME_NETWORK: AccessPoint = { ssid: "Workshop", rssi: -52, password: "relay-demo-1" };

const NEIGHBOURHOOD: AccessPoint[] = [
  { ssid: "Farmhouse", rssi: -67, password: "orchard-gate-7" },
  HOME_NETWORK,
  { ssid: "Guest", rssi: -78, password: "" },
  { ssid: "Cellar", rssi: -71, password: "hidden-cellar", hidden: true },
];

/** The unit's side of Wi-Fi: what it can see, and what it has joined. */
export class WifiStation {
  accessPoints = NEIGHBOURHOOD;
  joined: AccessPoint | null = null;
  joinMs = 1200;
  lastJoin: { ssid: string; pass: string } | null = null;
  private abortJoin: Cancel | null = null;

  constructor(private readonly clock: Clock) {}

  get isJoining(): boolean {
    return this.abortJoin !== null;
  }

  scan(): WifiNetwork[] {
    return this.accessPoints.map(({ ssid, rssi, password, hidden }) => ({
      ssid: hidden ? "" : ssid,
      rssi,
      secured: password !== "",
    }));
  }

  /** Resolves with the failure, or with null once joined. Never resolves if stopped. */
  join(ssid: string, pass: string): Promise<JoinFailure | null> {
    this.lastJoin = { ssid, pass };
    const named = this.accessPoints.filter((point) => point.ssid === ssid);
    const match = named.find((point) => point.password === pass);
    return new Promise((resolve) => {
      this.abortJoin = this.clock.after(match?.stalls ? WIFI_JOIN_ANSWER_MS : this.joinMs, () => {
        this.abortJoin = null;
        if (!match) return resolve(named.length > 0 ? "WRONG_PASSWORD" : "NOT_FOUND");
        if (match.stalls) return resolve("TIMEOUT");
        this.joined = match;
        resolve(null);
      });
    });
  }

  stopJoining(): void {
    this.abortJoin?.();
    this.abortJoin = null;
  }
}
