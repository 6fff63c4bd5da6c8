import { dequal } from "dequal/lite";

import { MINUTE_MS, type ConfigReply } from "@relay-control/unit-protocol";

import type { ChannelCache, SavedUnit, UnitRecord, UnitRecords } from "../storage/unit-records";

/** One unit's record and cached config, written through to storage. */
export class StoredUnit {
  record: UnitRecord;
  cache: ChannelCache;
  private removed = false;

  constructor(
    { record, cache }: SavedUnit,
    private readonly records: UnitRecords,
  ) {
    this.record = record;
    this.cache = cache;
  }

  /** For what the user asked to store. Throws, and changes nothing, if the storage refuses. */
  save(fields: Partial<UnitRecord>): void {
    const record = { ...this.record, ...fields };
    if (!this.removed) this.records.saveRecord(record);
    this.record = record;
  }

  /** For what the unit told us. */
  learn(fields: Partial<UnitRecord>): void {
    const record = { ...this.record, ...fields };
    if (dequal(record, this.record)) return;
    this.record = record;
    this.writeIfPossible(() => this.records.saveRecord(record));
  }

  /** Kept to the minute, which is all that is shown, so that polls don't wear the storage. */
  markSeen(time: number): void {
    this.learn({ lastSeen: new Date(Math.floor(time / MINUTE_MS) * MINUTE_MS).toISOString() });
  }

  takeConfig({ rev, ch: channels, fw }: ConfigReply): void {
    this.learn({ firmware: fw });
    if (dequal({ rev, channels }, this.cache)) return;
    this.cache = { rev, channels };
    this.writeIfPossible(() => this.records.saveCache(this.record.id, this.cache));
  }

  remove(): void {
    this.records.remove(this.record.id);
    this.removed = true;
  }

  private writeIfPossible(write: () => void): void {
    try {
      if (!this.removed) write();
    } catch {
      // The unit is the authority on all of this, and a full disk must not stop control of it.
    }
  }
}
