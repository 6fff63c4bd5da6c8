import { isRefusal } from "@relay-control/unit-protocol";

import type { PinPurpose } from "./pin-desk";

/** Asks for the PIN. Resolves with true once the unit has taken one, and false on cancel. */
export type Unlock = (purpose: PinPurpose) => Promise<boolean>;

/** Runs a job that needs a token. Each time that the unit refuses it, only a new PIN goes on. */
export async function askingAgainIfRefused<Result>(
  unlock: Unlock,
  job: () => Promise<Result>,
): Promise<Result | "cancelled"> {
  for (;;) {
    try {
      return await job();
    } catch (error) {
      if (!isRefusal(error, "BAD_TOKEN") && !isRefusal(error, "LOCKED")) throw error;
      if (!(await unlock("expired"))) return "cancelled";
    }
  }
}
