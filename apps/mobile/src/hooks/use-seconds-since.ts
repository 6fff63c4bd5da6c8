import { useSyncExternalStore } from "react";

import type { Cancel } from "@relay-control/unit-protocol";

import { steadyNow } from "@/state/client";

function onEachSecond(listener: () => void): Cancel {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

/** Whole seconds since a moment on the client's clock, rounded up. */
export function useSecondsSince(startedAt: number): number {
  return useSyncExternalStore(onEachSecond, () => Math.ceil((steadyNow() - startedAt) / 1000));
}
