import type {
  AcState,
  ChannelConfig,
  ChannelSettings,
  ChannelState,
  StateReason,
  WallTime,
} from "@relay-control/unit-protocol";

import type { UnitRecord } from "../storage/unit-records";
import type { BluetoothProblem, UnreadableField, WifiProblem } from "../errors";
import type { LinkKind } from "../transport/transport";

/** Only while `live` is a status the unit's present state. Otherwise it is the last one known. */
export type ConnectionStatus = "checking" | "live" | "offline" | "needsSetup" | "notUnderstood";

/**
 * How Bluetooth stands while Wi-Fi is in doubt. With `needsPin` and `nearby` the unit is in range:
 * the first waits for the user, and the second for nothing but its turn.
 */
export type BluetoothStatus =
  | "searching"
  | "nearby"
  | "needsPin"
  | "connected"
  | "busy"
  | "locationOff"
  | "scanFailed"
  | Exclude<BluetoothProblem, "noFreeConnection">;

/** The one thing that the user can do to have the unit live. */
export type Remedy =
  | "enterPin"
  | "setUpAgain"
  | "allowBluetooth"
  | "turnOnBluetooth"
  | "retryPairing"
  | "tryAgain";

export type ClockWarning =
  | { kind: "unsynced" | "mayNeverSync" }
  | { kind: "differs"; aheadMinutes: number };

/** What the user has asked of a channel that has no result yet. */
export type ChannelActivity = {
  /** Where a switch is to stand. Null for any other action. */
  switchTo: boolean | null;
  /** False while it waits for the PIN or for its turn. */
  isSending: boolean;
};

export type ChannelView = {
  index: number;
  config: ChannelConfig | null;
  /** Whether `state` is the present one. It is not, for a moment, once the settings change. */
  isLive: boolean;
  /** Null if the unit has not said. */
  state: ChannelState | null;
  remainingSec: number;
  /** The contact, also behind a pending switch. Null if it can't be told. */
  isOn: boolean | null;
  /** When a pending switch is due, on the client's clock. Null unless live. */
  switchesAt: number | null;
  /** Null unless live. */
  reason: StateReason | null;
  /** Set while this phone holds the load on or off. `normal` is what it goes back to. */
  hold: { on: boolean; normal: ChannelSettings } | null;
  /** Whether the tile offers "Stop now" or "Run now". */
  shortcut: "stop" | "run" | null;
  /** The load is counting down to On and has no switch, so "Stop now" is offered as well. */
  canPreventStart: boolean;
  activity: ChannelActivity | null;
};

export type UnitStatus = {
  ac: AcState;
  /** Null if the unit gives no usable figure. */
  rssi: number | null;
  isOnNetwork: boolean;
  time: WallTime | null;
  synced: boolean;
  /** On the client's clock. */
  fetchedAt: number;
};

/** What to show of a unit, and what the user can do about it. */
export type UnitSnapshot = {
  record: UnitRecord;
  connection: ConnectionStatus;
  /** Null unless live. */
  link: LinkKind | null;
  /** Still live, but a poll is late or was missed, so the status's age is worth showing. */
  isOverdue: boolean;
  /** Not live, and seen over Bluetooth. */
  isNearby: boolean;
  /** An action can begin: it is live, or nearby with a PIN that would connect it. */
  isReachable: boolean;
  /** It is on no Wi-Fi network, which is no fault. */
  isBluetoothOnly: boolean;
  /** Offline when it should not be. */
  isFault: boolean;
  wifiProblem: WifiProblem | null;
  bluetooth: BluetoothStatus | null;
  /** Set while the connection is `notUnderstood`. */
  unreadable: UnreadableField | null;
  remedy: Remedy | null;
  /** Why Bluetooth is in use, where the user can do something about it. */
  wifiHint: "notLocal" | "lanBlocked" | null;
  clockWarning: ClockWarning | null;
  /** Deleting it now would leave its PIN on it. */
  wouldKeepPin: boolean;
  /** The cached config is the unit's present one. */
  isConfigCurrent: boolean;
  /** The unit's network, if it has said since launch. */
  ssid: string | null;
  status: UnitStatus | null;
  /** Always six. One that did not change is the same object as before. */
  channels: ChannelView[];
};
