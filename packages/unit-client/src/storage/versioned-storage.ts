import * as z from "zod/mini";

import { findingsOf, parseJson } from "@relay-control/unit-protocol";

import type { ClientPlatform } from "../platform";
import { ExpectedError, traceOf } from "../errors";

export const STORAGE_FORMAT = 1;

const envelopeSchema = z.object({ format: z.int().check(z.gte(1)), data: z.optional(z.unknown()) });

export type StoredEntry<Data> = { data: Data } | "missing" | "unavailable" | "damaged" | "newer";

/** The phone's storage refused a change, which is in the log. */
export class StorageError extends ExpectedError {
  constructor() {
    super("The phone could not store the change");
  }
}

/** Each key carries its own format and is validated alone, so that one can't spoil another. */
export class VersionedStorage {
  constructor(private readonly platform: Pick<ClientPlatform, "storage" | "log">) {}

  /** Throws a `StorageError`, as `write` and `remove` do. */
  keys(prefix: string): string[] {
    const keys = this.guarded("keys", () => this.platform.storage.keys());
    return keys.filter((key) => key.startsWith(prefix));
  }

  /** `unavailable` means that the storage refused, which may pass. */
  read<Data>(key: string, schema: z.ZodMiniType<Data>): StoredEntry<Data> {
    let text: string | undefined;
    try {
      text = this.guarded("read", () => this.platform.storage.read(key));
    } catch {
      return "unavailable";
    }
    if (text === undefined) return "missing";
    const { data: envelope } = envelopeSchema.safeParse(parseJson(text));
    if (envelope && envelope.format > STORAGE_FORMAT) return "newer";
    const content = schema.safeParse(envelope?.data);
    if (content.success) return { data: content.data };
    const details = findingsOf(content.error).map(({ field }) => field);
    this.platform.log({ kind: "storage", operation: "read", details });
    return "damaged";
  }

  /** Leaves alone what a newer version of the app wrote. */
  write(key: string, data: unknown): void {
    if (this.read(key, z.unknown()) === "newer") return;
    const text = JSON.stringify({ format: STORAGE_FORMAT, data });
    this.guarded("write", () => this.platform.storage.write(key, text));
  }

  remove(key: string): void {
    this.guarded("remove", () => this.platform.storage.remove(key));
  }

  private guarded<Result>(operation: string, call: () => Result): Result {
    try {
      return call();
    } catch (error) {
      this.platform.log({ kind: "storage", operation, details: traceOf(error) });
      throw new StorageError();
    }
  }
}

/** False if the storage refused. */
export function tryToStore(change: () => void): boolean {
  try {
    change();
    return true;
  } catch (error) {
    if (error instanceof StorageError) return false;
    throw error;
  }
}
