import type { KeyValueStorage } from "@relay-control/unit-client";

export class MemoryStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();

  keys(): string[] {
    return [...this.entries.keys()];
  }

  read(key: string): string | undefined {
    return this.entries.get(key);
  }

  write(key: string, value: string): void {
    this.entries.set(key, value);
  }

  remove(key: string): void {
    this.entries.delete(key);
  }
}
