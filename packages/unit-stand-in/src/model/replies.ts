// How each firmware spells its replies.
import { createHash } from "node:crypto";

import {
  DEFAULT_PORT,
  factoryName,
  toWireChannel,
  wallTimeText,
  type AcState,
  type ChannelState,
  type ErrorCode,
} from "@relay-control/unit-protocol";

import type { SimulatedUnit } from "./simulated-unit";
import { NO_IP } from "./wifi-adapter";

const FIRMWARE_VERSION = "1.4.2";
const JUNK_COUNTDOWNS = [-1, 4_294_967_295];

export type WireError = { err: ErrorCode; left?: number; retrySec?: number };

export type WireStatus = {
  ac: AcState;
  rssi: number | null;
  time: string;
  synced: boolean;
  ch: { i: number; s: ChannelState; r: number }[];
  mac?: string;
  rev?: string;
};

function revisionOf(unit: SimulatedUnit): string {
  return createHash("sha1").update(JSON.stringify(unit.relays.configs)).digest("hex").slice(0, 8);
}

export function statusReply(unit: SimulatedUnit): WireStatus {
  const { time, channels } = unit.relays.report();
  const { firmware } = unit.conditions;
  return {
    ac: unit.relays.ac,
    rssi: unit.network?.rssi ?? (unit.isMinimal ? 0 : null),
    time: wallTimeText(time) + (unit.isMinimal ? "+01:00" : ""),
    synced: unit.time.synced,
    ch: channels.map(({ index: i, state: s, remainingSec: r }) =>
      firmware === "newer" && s !== "PENDING"
        ? { i, s, r: JUNK_COUNTDOWNS[i % 2]!, cycles: 1204 }
        : { i, s, r },
    ),
    ...(firmware !== "bare" && !unit.isMinimal && { mac: unit.mac, rev: revisionOf(unit) }),
  };
}

function addressFields(unit: SimulatedUnit): object {
  const { port } = unit.address;
  const ip = unit.network ? unit.reportedIp : null;
  if (!unit.isMinimal) return { ip, port };
  return { ip: ip ?? NO_IP, ...(port !== DEFAULT_PORT && { port }) };
}

export function configReply(unit: SimulatedUnit): object {
  const ch = unit.relays.configs.map(toWireChannel);
  if (unit.isMinimal) {
    return {
      mac: unit.mac.replaceAll(":", "").toLowerCase(),
      ...addressFields(unit),
      ch: ch.map((each) => (each.name === factoryName(each.i) ? { ...each, name: null } : each)),
    };
  }
  return {
    mac: unit.mac,
    fw: FIRMWARE_VERSION,
    ...addressFields(unit),
    ssid: unit.network?.ssid ?? null,
    hasPin: unit.access.pin !== null,
    rev: revisionOf(unit),
    ch,
  };
}

export function joinedReply(unit: SimulatedUnit): object {
  return { wifi: "connected", ...addressFields(unit) };
}

export function acknowledgement(unit: SimulatedUnit): object {
  return unit.isMinimal ? {} : { ok: true };
}

export function errorReply(unit: SimulatedUnit, error: WireError): WireError {
  return unit.isMinimal && error.err === "LOCKED" ? { err: "LOCKED" } : error;
}
