import { useCallback, useSyncExternalStore } from "react";

import type { Readable } from "@relay-control/unit-client";

/** For a value that belongs to one screen's flow, and so is in no store. */
export function useReadable<Value>(source: Readable<Value>): Value {
  const subscribe = useCallback((onChange: () => void) => source.subscribe(onChange), [source]);
  return useSyncExternalStore(subscribe, () => source.get());
}
