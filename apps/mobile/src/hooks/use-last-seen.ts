import { useSyncExternalStore } from "react";

import { MINUTE_MS, type Cancel } from "@relay-control/unit-protocol";

import { foreground } from "@/lib/platform/foreground";
import { useUnit } from "@/state/units";

import { useTimeFormat } from "./use-time-format";

/** Each minute, not just at midnight, since the phone's clock and zone can be changed. */
function onEachMinute(listener: () => void): Cancel {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    listener();
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tick();
  const stopFollowing = foreground.onChange(listener);
  return () => {
    clearTimeout(timer);
    stopFollowing();
  };
}

/** When the unit last answered, with the date once that is not today. Null if it never has. */
export function useLastSeen(id: string): string | null {
  const format = useTimeFormat();
  const lastSeen = useUnit(id, (unit) => unit.record.lastSeen);
  return useSyncExternalStore(
    onEachMinute,
    () => lastSeen && format.phoneTime(Date.parse(lastSeen), Date.now()),
  );
}
