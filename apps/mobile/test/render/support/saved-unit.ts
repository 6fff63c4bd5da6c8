import { VersionedStorage, type ClientPlatform, type UnitRecord } from "@relay-control/unit-client";
import { CHANNEL_INDEXES, factorySettings, type WireChannel } from "@relay-control/unit-protocol";

export const UNIT: UnitRecord = {
  id: "unit-1",
  name: "Workshop",
  bleId: "ble-1",
  mac: "02:52:4C:00:A0:01",
  ip: "127.0.0.1",
  port: 8080,
  firmware: "1.0.0",
  lastSeen: "2026-01-05T10:00:00.000Z",
  addedAt: "2026-01-05T09:00:00.000Z",
};

/** Its schedule is enabled, so that the time pickers are drawn. */
export const SCHEDULED_CHANNEL: WireChannel = {
  ...factorySettings(1),
  i: 1,
  name: "Porch light",
  knobSec: 0,
  schedule: { enabled: true, days: 0b001_1111, start: "22:00", end: "06:00" },
};

export function saveUnit(platform: ClientPlatform): void {
  const channels = CHANNEL_INDEXES.map((i) =>
    i === SCHEDULED_CHANNEL.i ? SCHEDULED_CHANNEL : { ...factorySettings(i), i, knobSec: 0 },
  );
  const versioned = new VersionedStorage(platform);
  versioned.write(`unit/${UNIT.id}`, UNIT);
  versioned.write(`channels/${UNIT.id}`, { rev: null, channels });
}
