import type { ChannelConfig, StatusReply, UnitAddress } from "@relay-control/unit-protocol";

import type { Conditions } from "./conditions";
import { statusOf } from "./readings";
import type { ContactMove } from "./relay-bank";
import type { SimulatedUnit } from "./simulated-unit";
import type { AccessPoint, WifiStation } from "./wifi-station";

export type Inspection = Conditions & {
  number: number;
  name: string;
  mac: string;
  bleId: string;
  address: UnitAddress;
  relays: boolean[];
  relayMoves: ContactMove[];
  received: string[];
  status: StatusReply;
  channels: ChannelConfig[];
  frozen: boolean;
  pin: string | null;
  triesLeft: number;
  ssid: string | null;
  networks: AccessPoint[];
  lastJoin: WifiStation["lastJoin"];
  bluetoothConnected: boolean;
  openHttp: number;
  mostHttpAtOnce: number;
};

/** What a person with the unit's lid off could see. */
export function inspect(unit: SimulatedUnit): Inspection {
  return {
    ...unit.conditions,
    number: unit.number,
    name: unit.advertisedName,
    mac: unit.mac,
    bleId: unit.bleId,
    address: unit.address,
    relays: unit.relays.contacts,
    relayMoves: [...unit.relays.moves.entries],
    received: [...unit.received.entries],
    status: statusOf(unit),
    channels: unit.relays.configs,
    frozen: unit.time.frozen,
    pin: unit.guard.pin,
    triesLeft: unit.guard.triesLeft,
    ssid: unit.network?.ssid ?? null,
    networks: unit.station.accessPoints,
    lastJoin: unit.station.lastJoin,
    bluetoothConnected: unit.peer !== null,
    openHttp: unit.openHttpCount,
    mostHttpAtOnce: unit.mostHttpAtOnce,
  };
}
