import { isRefusal, setManual, type ChannelConfig } from "@relay-control/unit-protocol";

import { checkHttpStatus } from "./reply-checks";
import type { UnitSession } from "./unit-session";

const OTHER_MAC = "02:00:00:00:00:00";

/** The one write that these use stores what the channel already has, so none moves the load. */
export async function checkTokens(session: UnitSession, channel: ChannelConfig): Promise<void> {
  const { report, token: firstToken = "" } = session;
  const write = setManual(channel, channel.manualOn);
  // Shaped like a real token, so that the unit has no reason to call it INVALID.
  const wrongToken = (firstToken.startsWith("1") ? "2" : "1") + firstToken.slice(1);

  const withoutToken = await session.tryWrite(write, { token: undefined });
  // The app never sends this, so any refusal will do.
  const verdict = withoutToken.error ? "copes" : "FAIL";
  report.expect(
    isRefusal(withoutToken.error, "BAD_TOKEN"),
    "setManual err",
    "BAD_TOKEN for no token",
    verdict,
  );

  const withWrongToken = await session.tryWrite(write, { token: wrongToken });
  const isRefused = isRefusal(withWrongToken.error, "BAD_TOKEN");
  report.expect(isRefused, "setManual err", "BAD_TOKEN for a wrong token", "FAIL");
  if (isRefused) checkHttpStatus(report, write.op, withWrongToken);

  const { error } = await session.tryWrite(write, { mac: OTHER_MAC });
  report.expect(
    isRefusal(error, "INVALID"),
    "setManual err",
    "INVALID for another unit's mac",
    "copes",
  );

  await session.signIn();
  const withFirstToken = await session.tryWrite(write, { token: firstToken });
  report.expect(
    !withFirstToken.error,
    "auth token",
    "one that stays live after the next auth",
    "copes",
  );
}
