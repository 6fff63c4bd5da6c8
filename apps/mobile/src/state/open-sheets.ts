import { observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";

import type { Cancel } from "@relay-control/unit-protocol";

const count$ = observable(0);

export function registerSheet(): Cancel {
  count$.set((count) => count + 1);
  return () => count$.set((count) => count - 1);
}

export function useIsSheetOpen(): boolean {
  return useSelector(() => count$.get() > 0);
}
