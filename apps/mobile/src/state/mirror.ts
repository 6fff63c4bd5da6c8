import type { Readable } from "@relay-control/unit-client";
import type { Cancel } from "@relay-control/unit-protocol";

/** Hands over one of the client's values now, and again at each change. */
export function mirror<Value>(source: Readable<Value>, take: (value: Value) => void): Cancel {
  take(source.get());
  return source.subscribe(take);
}
