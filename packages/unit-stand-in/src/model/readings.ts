import { createHash } from "node:crypto";

import { wallTimeText, type ConfigReply, type StatusReply } from "@relay-control/unit-protocol";

import type { SimulatedUnit } from "./simulated-unit";

const FIRMWARE_VERSION = "1.4.2";
const JUNK_COUNTDOWNS = [-1, 4_294_967_295];

function revisionOf(unit: SimulatedUnit): string {
  return createHash("sha1").update(JSON.stringify(unit.relays.configs)).digest("hex").slice(0, 8);
}

export function statusOf(unit: SimulatedUnit): StatusReply {
  const { time, ch } = unit.relays.report();
  const { firmware } = unit.conditions;
  return {
    ac: unit.relays.ac,
    rssi: unit.network?.rssi ?? null,
    time: wallTimeText(time),
    synced: unit.time.synced,
    ch: ch.map((channel) =>
      firmware === "newer" && channel.s !== "PENDING"
        ? { ...channel, r: JUNK_COUNTDOWNS[channel.i % 2]!, cycles: 1204 }
        : channel,
    ),
    ...(firmware !== "bare" && { mac: unit.mac, rev: revisionOf(unit) }),
  };
}

export function configOf(unit: SimulatedUnit): ConfigReply {
  return {
    mac: unit.mac,
    fw: FIRMWARE_VERSION,
    ip: unit.network ? unit.reportedIp : null,
    port: unit.address.port,
    ssid: unit.network?.ssid ?? null,
    hasPin: unit.guard.pin !== null,
    rev: revisionOf(unit),
    ch: unit.relays.configs,
  };
}
