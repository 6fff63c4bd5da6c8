import type {
  ConfigReply,
  JoinFailure,
  UnitAddress,
  WifiNetwork,
} from "@relay-control/unit-protocol";

import type { Failure } from "../errors";
import type { LanStatus } from "./lan-check";

/** The network that a unit is on. Some firmware does not give its name. */
export type UnitNetwork = { ssid: string | null; address: UnitAddress };

/** Why a unit can't be asked how a join went. */
export type Obstacle = Failure | { kind: "needsPin" };

export type WifiFailure =
  | Failure
  /** With `noAddress` the unit says that it joined, but the router has given it no address. */
  | { kind: JoinFailure | "noAddress" }
  | { kind: "needsSetup" }
  /** Without an obstacle the unit was asked, and shows no new network. */
  | { kind: "unconfirmed"; obstacle: Obstacle | null };

export type WifiJoinPhase =
  /** Connecting, and then asking for a fresh PIN. */
  | "unlocking"
  /** It can't go on, and `failure` says why. */
  | "blocked"
  /** The user gave no PIN to begin with. */
  | "abandoned"
  | "scanning"
  | "choosing"
  | "joining"
  | "joined"
  /** The unit is to be used over Bluetooth only. */
  | "skipped";

export type WifiJoinState = {
  phase: WifiJoinPhase;
  networks: WifiNetwork[];
  /** Null if the unit is on none, and from a join until the unit has said how it went. */
  current: UnitNetwork | null;
  /** The last network tried, when the wait for it ends on the client's clock, and any hindrance. */
  attempt: { ssid: string; endsAt: number; obstacle: Obstacle | null } | null;
  failure: WifiFailure | null;
  /** Whether this phone reaches the unit there. Set once joined. */
  lan: LanStatus | null;
};

export const OPENING_STATE: WifiJoinState = {
  phase: "unlocking",
  networks: [],
  current: null,
  attempt: null,
  failure: null,
  lan: null,
};

export function networkOf({ ssid, address }: ConfigReply): UnitNetwork | null {
  return address && { ssid, address };
}
