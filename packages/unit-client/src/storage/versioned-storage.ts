import * as z from "zod/mini";

import { parseJson } from "@relay-control/unit-protocol";

import type { KeyValueStorage } from "../platform";

export const STORAGE_FORMAT = 1;

const envelopeSchema = z.object({ format: z.int().check(z.gte(1)), data: z.optional(z.unknown()) });

export type StoredEntry<Data> = { data: Data } | "missing" | "damaged" | "newer";

/** Each key carries its own format and is validated alone, so that one can't spoil another. */
export class VersionedStorage {
  constructor(private readonly storage: KeyValueStorage) {}

  keys(prefix: string): string[] {
    return this.storage.keys().filter((key) => key.startsWith(prefix));
  }

  read<Data>(key: string, schema: z.ZodMiniType<Data>): StoredEntry<Data> {
    const text = this.storage.read(key);
    if (text === undefined) return "missing";
    const { data: envelope } = envelopeSchema.safeParse(parseJson(text));
    if (envelope && envelope.format > STORAGE_FORMAT) return "newer";
    const content = schema.safeParse(envelope?.data);
    return content.success ? { data: content.data } : "damaged";
  }

  /** Leaves alone what a newer version of the app wrote. Throws if the storage refuses. */
  write(key: string, data: unknown): void {
    if (this.read(key, z.unknown()) === "newer") return;
    this.storage.write(key, JSON.stringify({ format: STORAGE_FORMAT, data }));
  }

  remove(key: string): void {
    this.storage.remove(key);
  }
}
