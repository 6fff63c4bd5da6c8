import { RelayClient } from "@relay-control/unit-client";

import { platform } from "@/lib/platform";

/** For the stores in this folder. Screens go through them. */
export const client = new RelayClient(platform);

/** The time that countdowns, locks and ages are measured against. Setting the clock can't undo it. */
export function steadyNow(): number {
  return client.clock.now();
}
