import { dequal } from "dequal/lite";

import type { Cancel } from "@relay-control/unit-protocol";

export interface Readable<Value> {
  get(): Value;
  subscribe(listener: (value: Value) => void): Cancel;
}

/** Returns `previous` if the two are equal, so that unchanged data keeps its identity. */
export function keepIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && dequal(previous, next) ? previous : next;
}

/** An immutable value that tells its listeners when it really changes. */
export class Store<Value> implements Readable<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  get(): Value {
    return this.value;
  }

  set(value: Value): void {
    if (dequal(this.value, value)) return;
    this.value = value;
    for (const listener of this.listeners) listener(this.value);
  }

  patch(fields: Partial<Value>): void {
    this.set({ ...this.value, ...fields });
  }

  subscribe(listener: (value: Value) => void): Cancel {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
