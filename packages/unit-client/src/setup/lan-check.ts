import { isRefusal, RefusedError, type UnitAddress } from "@relay-control/unit-protocol";

import type { CancelScope } from "../async/cancel-scope";
import { whileActive } from "../async/foreground";
import type { ClientContext } from "../context";
import { isUnexpected, type WifiProblem } from "../errors";
import { WifiTransport } from "../transport/wifi-transport";
import type { SetupLink } from "./setup-link";

/** A unit that has just joined may need a moment, so the first failures are not told. */
const QUIET_TRIES = 2;
const PAUSE_MS = 1000;

export type LanStatus = "checking" | "reached" | Exclude<WifiProblem, "late">;

type LanCheck = { link: SetupLink; address: UnitAddress; onStatus(status: LanStatus): void };

/**
 * The first request over Wi-Fi. It raises iOS's Local Network prompt and fails for as long as that
 * is up, so it is repeated until the unit answers or the scope ends.
 */
export async function checkLan(
  { lan, foreground }: ClientContext,
  { link, address, onStatus }: LanCheck,
  parent: CancelScope,
): Promise<void> {
  let problem = "noAnswer" as LanStatus;
  const transport = new WifiTransport(lan, {
    session: () => link.transport.session,
    address: () => address,
    onProblem: (latest) => (problem = latest === "late" ? problem : latest),
  });
  for (let tries = 1; ; tries += 1) {
    try {
      await whileActive(parent, foreground, (scope) =>
        transport.run({ priority: "user", scope, mac: link.mac }, (turn) =>
          turn.send({ op: "getConfig" }),
        ),
      );
      return onStatus("reached");
    } catch (error) {
      if (isUnexpected(error) || parent.isCancelled) throw error;
      if (error instanceof RefusedError) problem = isRefusal(error, "BUSY") ? "busy" : "badReply";
    }
    if (problem === "notLocal") return onStatus(problem);
    if (tries > QUIET_TRIES) onStatus(problem);
    await parent.sleep(tries > QUIET_TRIES ? 2 * PAUSE_MS : PAUSE_MS);
  }
}
