import type {
  AcState,
  ChannelConfig,
  ChannelOutlook,
  ChannelState,
  WallTime,
} from "@relay-control/unit-protocol";

import type { LinkKind } from "../access/route";
import type { BluetoothProblem, WifiProblem } from "../access/unreached";
import type { UnitRecord } from "../storage/unit-records";

/** Only while `live` is a status the unit's present state. Otherwise it is the last one known. */
export type Reach = "checking" | "live" | "offline" | "needsSetup";

/** How the fallback stands while Wi-Fi is in doubt. `needsPin` means that the unit is nearby. */
export type BluetoothStanding = "searching" | "connected" | "needsPin" | BluetoothProblem;

export type ChannelView = {
  number: number;
  config: ChannelConfig | null;
  /** Null if the unit has not said. */
  state: ChannelState | null;
  /** When a pending switch is due, on the phone's clock. Null unless live. */
  switchesAt: number | null;
  /** Null unless live. */
  outlook: ChannelOutlook | null;
  /** The manual state that is on its way to the unit. */
  sending: boolean | null;
};

export type UnitStatus = {
  ac: AcState;
  rssi: number | null;
  time: WallTime;
  synced: boolean;
  /** How far a synced unit's clock is ahead of the phone's, when that is enough to warn of. */
  clockAheadMinutes: number | null;
  fetchedAt: number;
};

export type UnitSnapshot = {
  record: UnitRecord;
  reach: Reach;
  link: LinkKind | null;
  wifiProblem: WifiProblem | null;
  bluetooth: BluetoothStanding | null;
  status: UnitStatus | null;
  /** Always six. One that did not change is the same object as before. */
  channels: ChannelView[];
};
