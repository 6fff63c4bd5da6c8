import * as z from "zod/mini";

import {
  acSchema,
  channelBehaviourShape,
  channelIndexSchema,
  daysSchema,
  macSchema,
  portSchema,
  timeOfDaySchema,
  toWireChannel,
  wireChannelSchema,
} from "@relay-control/unit-protocol";

import type { ClientPlatform } from "../platform";
import { tryToStore, VersionedStorage } from "./versioned-storage";

const KEY_PREFIXES = { record: "unit/", cache: "channels/", holds: "holds/" } as const;

const recordSchema = z.object({
  id: z.string(),
  name: z.string().check(z.minLength(1)),
  bleId: z.string(),
  mac: macSchema,
  /** Null for a unit that is used over Bluetooth only. */
  ip: z.nullable(z.string()),
  port: portSchema,
  firmware: z.string(),
  /** To the minute. It is also the date of the cached config. */
  lastSeen: z.nullable(z.iso.datetime()),
  /** The mains as of `lastSeen`. */
  lastAc: z.optional(acSchema),
  addedAt: z.iso.datetime(),
});
export type UnitRecord = z.infer<typeof recordSchema>;

const cacheSchema = z.object({
  rev: z.nullable(z.string()),
  channels: z.array(wireChannelSchema),
});
export type ChannelCache = z.infer<typeof cacheSchema>;

const { schedule: _schedule, ...restorableShape } = channelBehaviourShape;

const holdSchema = z.object({
  index: channelIndexSchema,
  /** What "Back to normal" writes. */
  restore: z.partial(
    z.object({
      ...restorableShape,
      manualOn: z.boolean(),
      scheduleEnabled: z.boolean(),
      days: daysSchema,
      start: timeOfDaySchema,
      end: timeOfDaySchema,
    }),
  ),
  /** When a write that may still land went out, by the phone's clock. Null if none may. */
  writtenAt: z.nullable(z.number()),
});
export type Hold = z.infer<typeof holdSchema>;

export type SavedUnit = { record: UnitRecord; cache: ChannelCache; holds: Hold[] };
/** Records that this version can't show. They stay in storage as they are. */
export type UnreadableRecords = { damaged: number; newer: number };

export const EMPTY_CACHE: ChannelCache = { rev: null, channels: [] };

/** The saved units in the phone's storage, under three keys each. */
export class UnitRecords {
  private readonly storage: VersionedStorage;
  private readonly unloadedHolds = new Set<string>();

  constructor(platform: Pick<ClientPlatform, "storage" | "log">) {
    this.storage = new VersionedStorage(platform);
  }

  /** Oldest first. `damagedIds` are the ids in the keys of the records that can't be read. */
  load(): { units: SavedUnit[]; damagedIds: string[]; newer: number } {
    const found = { units: [] as SavedUnit[], damagedIds: [] as string[], newer: 0 };
    let keys: string[] = [];
    tryToStore(() => (keys = this.storage.keys(KEY_PREFIXES.record)));
    for (const key of keys) {
      const id = key.slice(KEY_PREFIXES.record.length);
      const entry = this.storage.read(key, recordSchema);
      if (entry === "newer") found.newer += 1;
      else if (typeof entry === "string" || entry.data.id !== id) found.damagedIds.push(id);
      else found.units.push(this.loadRest(entry.data));
    }
    found.units.sort((a, b) => Date.parse(a.record.addedAt) - Date.parse(b.record.addedAt));
    return found;
  }

  /** The unit's holds, if the storage refused to read them before and does so now. */
  retryHolds(id: string): Hold[] | null {
    return this.unloadedHolds.has(id) ? this.loadHolds(id) : null;
  }

  /** Throws a `StorageError` if the storage refuses. */
  save(unit: SavedUnit, part: keyof SavedUnit): void {
    const { record, cache, holds } = unit;
    const key = KEY_PREFIXES[part] + record.id;
    if (part === "record") this.storage.write(key, record);
    else if (part === "cache") {
      this.storage.write(key, { ...cache, channels: cache.channels.map(toWireChannel) });
    } else if (holds.length > 0) this.storage.write(key, holds);
    else this.storage.remove(key);
  }

  /** Throws a `StorageError`, with nothing removed, unless the record itself goes. */
  remove(id: string): void {
    this.storage.remove(KEY_PREFIXES.record + id);
    tryToStore(() => this.storage.remove(KEY_PREFIXES.cache + id));
    tryToStore(() => this.storage.remove(KEY_PREFIXES.holds + id));
  }

  private loadRest(record: UnitRecord): SavedUnit {
    const cache = this.storage.read(KEY_PREFIXES.cache + record.id, cacheSchema);
    return {
      record,
      cache: typeof cache === "string" ? EMPTY_CACHE : cache.data,
      holds: this.loadHolds(record.id) ?? [],
    };
  }

  private loadHolds(id: string): Hold[] | null {
    const entry = this.storage.read(KEY_PREFIXES.holds + id, z.array(holdSchema));
    if (entry === "unavailable") this.unloadedHolds.add(id);
    else this.unloadedHolds.delete(id);
    return typeof entry === "string" ? null : entry.data;
  }
}
