import type { UnitAddress } from "@relay-control/unit-protocol";

import type { CancelScope } from "../async/cancel-scope";
import type { Session } from "../auth/session";
import { isUnexpected, type WifiProblem } from "../errors";
import { WifiTransport, type Lan } from "../transport/wifi-transport";

const TRIES = 3;
const PAUSE_MS = 1000;

/**
 * The first request over Wi-Fi, made during setup because it raises iOS's Local Network prompt and
 * may fail while that is up. Resolves with null if the unit answered.
 */
export async function checkLan(
  lan: Lan,
  { mac, address, session }: { mac: string; address: UnitAddress; session: Session },
  scope: CancelScope,
): Promise<WifiProblem | null> {
  let problem: WifiProblem = "badReply";
  const transport = new WifiTransport(lan, {
    session: () => session,
    address: () => address,
    onProblem: (latest) => (problem = latest),
  });
  for (let tries = 1; ; tries += 1) {
    try {
      await transport.run({ priority: "user", scope, mac }, (turn) =>
        turn.send({ op: "getConfig" }),
      );
      return null;
    } catch (error) {
      if (isUnexpected(error)) throw error;
      if (tries === TRIES) return problem;
      await scope.sleep(PAUSE_MS);
    }
  }
}
