import type { Cancel } from "@relay-control/unit-protocol";

import type { Foreground } from "../platform";
import type { CancelScope } from "./cancel-scope";

/** Ends the scope once the app has been in the background for `limitMs` at a stretch. */
export function limitInBackground(
  scope: CancelScope,
  foreground: Foreground,
  limitMs: number,
): Cancel {
  let wasActive: boolean | null = null;
  const update = (): void => {
    if (foreground.isActive() === wasActive) return;
    wasActive = foreground.isActive();
    scope.setDeadline(wasActive ? Infinity : limitMs);
  };
  update();
  const stopListening = foreground.onChange(update);
  const stopWaiting = scope.onCancel(stopListening);
  return () => {
    stopListening();
    stopWaiting();
    scope.setDeadline(Infinity);
  };
}
