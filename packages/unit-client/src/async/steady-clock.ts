import type { Clock } from "@relay-control/unit-protocol";

import type { Foreground } from "../platform";

/**
 * The phone's clock, which the user can set, made fit for deadlines: it never runs backwards.
 * No clock that can't be set goes on counting while a phone sleeps.
 */
export function steadyClock(clock: Clock, foreground: Foreground): Clock {
  let lastReading = clock.now();
  let wasActive = true;
  let offset = 0;
  return {
    after: (ms, run) => clock.after(ms, run),
    now() {
      const reading = clock.now();
      const stepBack = Math.max(0, lastReading - reading);
      // A step that hides how long the app was away is taken for that long an absence.
      offset += wasActive ? stepBack : 2 * stepBack;
      lastReading = reading;
      wasActive = foreground.isActive();
      return reading + offset;
    },
  };
}
