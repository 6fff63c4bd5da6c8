import type { ChannelConfig, StatusReply, UnitAddress } from "@relay-control/unit-protocol";

import type { SavedUnit, UnitRecord } from "../storage/unit-records";
import type { UnreadableField, WifiProblem } from "../errors";
import type { Exchange, LinkKind } from "../transport/transport";
import type { Countdown } from "./countdown";
import type { Liveness } from "./liveness";
import type { BluetoothStatus, ChannelActivity } from "./snapshot";

/**
 * How closely a unit is watched. `offScreen` is a row that is scrolled away, `listed` one in view,
 * and `open` a unit whose own screens are shown, or that an action is running on.
 */
export const WATCH_LEVELS = ["none", "offScreen", "listed", "open"] as const;
export type WatchLevel = (typeof WATCH_LEVELS)[number];

export type TrackedStatus = Exchange<"status"> & {
  /** By channel. */
  countdowns: Record<number, Countdown>;
  /** How far the unit's clock is ahead of the phone's. Null if it is unsynced or unknown. */
  clockAheadMinutes: number | null;
};

/** All that is known of one unit. Only `reduce` makes a new one. */
export type UnitState = {
  saved: SavedUnit;
  watchLevel: WatchLevel;
  liveness: Liveness;
  status: TrackedStatus | null;
  /** The last config read since launch. Its channels are also in `saved.cache`. */
  config: Exchange<"getConfig"> | null;
  isReloadDue: boolean;
  /** Channels whose settings changed after the status was taken. */
  outdatedChannels: number[];
  hasPin: boolean;
  ssid: string | null;
  wifiProblem: WifiProblem | null;
  hasWifiWorked: boolean;
  bluetooth: BluetoothStatus | null;
  /** For each link, the reply that it last failed on, if that was one that made no sense. */
  unreadable: Record<LinkKind, (UnreadableField & { timesInARow: number }) | null>;
  /** By channel. */
  activities: Record<number, ChannelActivity | null>;
};

export type UnitRead = {
  status?: Exchange<"status">;
  /** Read after the status, if there are both. */
  config?: Exchange<"getConfig">;
  /** The channels whose writes were acknowledged before the status, so that it shows their effect. */
  written?: readonly number[];
};

export type UnitEvent =
  | ({ type: "read" } & UnitRead)
  | { type: "reloadAsked" }
  | { type: "statusExpired" }
  | { type: "watchChanged"; level: WatchLevel }
  | { type: "wifiAnswered" }
  | { type: "wifiFailed"; problem: WifiProblem }
  | { type: "bluetoothPollMissed" }
  | { type: "bluetoothChanged"; status: BluetoothStatus | null }
  | ({ type: "replyUnreadable"; link: LinkKind } & UnreadableField)
  | { type: "pinLearnt"; hasPin: boolean }
  | { type: "networkJoined"; ssid: string | null }
  | { type: "addressChanged"; address: UnitAddress }
  | { type: "recordEdited"; fields: Partial<UnitRecord> }
  | { type: "activityChanged"; index: number; activity: ChannelActivity | null }
  | { type: "holdWritten"; index: number; restore: SavedUnit["holds"][number]["restore"] }
  | { type: "holdEdited"; index: number; fields: string[] }
  | { type: "holdsLoaded"; holds: SavedUnit["holds"] }
  | { type: "holdSettled" | "holdDropped"; index: number };

/** When an event happened: `now` on the client's steady clock, `wallNow` on the phone's own. */
export type EventTime = { now: number; wallNow: number };

export function addressOf({ saved: { record } }: UnitState): UnitAddress | null {
  return record.ip === null ? null : { ip: record.ip, port: record.port };
}

export function channelsOf({ saved }: UnitState): ChannelConfig[] {
  return saved.cache.channels;
}

/** Wi-Fi is failing or late, or the unit is on none. */
export function isWifiInDoubt(state: UnitState): boolean {
  return state.wifiProblem !== null || addressOf(state) === null;
}

export function isRevisionCurrent(state: UnitState, { rev }: StatusReply): boolean {
  return rev !== null && rev === state.saved.cache.rev;
}
