import { toWireChannel, type UnitAddress, type WireChannel } from "@relay-control/unit-protocol";

import type { Conditions } from "./conditions";
import { statusReply, type WireStatus } from "./replies";
import type { ContactMove } from "./relay-bank";
import type { SimulatedUnit } from "./simulated-unit";
import type { AccessPoint, WifiAdapter } from "./wifi-adapter";

export type Inspection = Conditions & {
  number: number;
  name: string;
  mac: string;
  bleId: string;
  address: UnitAddress;
  relays: boolean[];
  relayMoves: ContactMove[];
  received: string[];
  status: WireStatus;
  channels: WireChannel[];
  frozen: boolean;
  pin: string | null;
  triesLeft: number;
  ssid: string | null;
  networks: AccessPoint[];
  lastJoin: WifiAdapter["lastJoin"];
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
    status: statusReply(unit),
    channels: unit.relays.configs.map(toWireChannel),
    frozen: unit.time.frozen,
    pin: unit.access.pin,
    triesLeft: unit.access.triesLeft,
    ssid: unit.network?.ssid ?? null,
    networks: unit.wifi.accessPoints,
    lastJoin: unit.wifi.lastJoin,
    bluetoothConnected: unit.peer !== null,
    openHttp: unit.openHttpCount,
    mostHttpAtOnce: unit.mostHttpAtOnce,
  };
}
