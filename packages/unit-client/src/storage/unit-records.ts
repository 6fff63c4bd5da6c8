import * as z from "zod/mini";

import { channelConfigSchema, macSchema, portSchema } from "@relay-control/unit-protocol";

import type { KeyValueStorage } from "../platform";
import { VersionedStorage } from "./versioned-storage";

const RECORD_PREFIX = "unit/";
const CACHE_PREFIX = "channels/";

const recordSchema = z.object({
  id: z.string(),
  name: z.string().check(z.minLength(1)),
  bleId: z.string(),
  mac: macSchema,
  ip: z.nullable(z.string()),
  port: portSchema,
  firmware: z.string(),
  lastSeen: z.nullable(z.iso.datetime()),
  addedAt: z.iso.datetime(),
});
export type UnitRecord = z.infer<typeof recordSchema>;

const cacheSchema = z.object({
  rev: z.nullable(z.string()),
  channels: z.array(channelConfigSchema),
});
export type ChannelCache = z.infer<typeof cacheSchema>;

export type SavedUnit = { record: UnitRecord; cache: ChannelCache };
/** Records that this version can't show. They stay in storage as they are. */
export type UnreadableRecords = { damaged: number; newer: number };

export class UnitRecords {
  private readonly storage: VersionedStorage;

  constructor(storage: KeyValueStorage) {
    this.storage = new VersionedStorage(storage);
  }

  load(): { units: SavedUnit[]; unreadable: UnreadableRecords } {
    const units: SavedUnit[] = [];
    const unreadable = { damaged: 0, newer: 0 };
    for (const key of this.storage.keys(RECORD_PREFIX)) {
      const entry = this.storage.read(key, recordSchema);
      if (typeof entry === "string" || key !== RECORD_PREFIX + entry.data.id) {
        unreadable[entry === "newer" ? "newer" : "damaged"] += 1;
        continue;
      }
      const cache = this.storage.read(CACHE_PREFIX + entry.data.id, cacheSchema);
      units.push({
        record: entry.data,
        cache: typeof cache === "string" ? { rev: null, channels: [] } : cache.data,
      });
    }
    units.sort((a, b) => Date.parse(a.record.addedAt) - Date.parse(b.record.addedAt));
    return { units, unreadable };
  }

  saveRecord(record: UnitRecord): void {
    this.storage.write(RECORD_PREFIX + record.id, record);
  }

  saveCache(id: string, cache: ChannelCache): void {
    this.storage.write(CACHE_PREFIX + id, cache);
  }

  remove(id: string): void {
    this.storage.remove(CACHE_PREFIX + id);
    this.storage.remove(RECORD_PREFIX + id);
  }
}
