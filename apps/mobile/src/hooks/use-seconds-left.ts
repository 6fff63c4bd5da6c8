import { useCallback, useSyncExternalStore } from "react";

import { steadyNow } from "@/state/client";

/** Whole seconds to a moment on the client's clock, rounded up. It ticks as each one ends. */
export function useSecondsLeft(endsAt: number | null): number {
  const subscribe = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const tick = (): void => {
        onTick();
        const leftMs = (endsAt ?? 0) - steadyNow();
        if (leftMs > 0) timer = setTimeout(tick, leftMs % 1000 || 1000);
      };
      tick();
      return () => clearTimeout(timer);
    },
    [endsAt],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil(((endsAt ?? 0) - steadyNow()) / 1000)),
  );
}
