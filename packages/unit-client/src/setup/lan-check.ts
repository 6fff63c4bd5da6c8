import { sleep, type UnitAddress } from "@relay-control/unit-protocol";

import type { Session } from "../access/session";
import type { WifiProblem } from "../access/unreached";
import { WifiRoute, type Lan } from "../access/wifi-route";

const TRIES = 3;
const PAUSE_MS = 1000;

/**
 * The first request over Wi-Fi, made during setup because it raises iOS's Local Network prompt and
 * may fail while that is up. Resolves with null if the unit answered.
 */
export async function checkLan(
  lan: Lan,
  unit: { mac: string; address: UnitAddress; session: Session },
  isWanted: () => boolean,
): Promise<WifiProblem | null> {
  let problem: WifiProblem = "badReply";
  const route = new WifiRoute(lan, {
    mac: unit.mac,
    session: () => unit.session,
    address: () => unit.address,
    onProblem: (latest) => (problem = latest),
  });
  for (let tries = 1; isWanted(); tries += 1) {
    try {
      await route.prepare({ isWanted });
      return null;
    } catch {
      if (tries === TRIES || !isWanted()) break;
      await sleep(lan.clock, PAUSE_MS);
    }
  }
  return problem;
}
