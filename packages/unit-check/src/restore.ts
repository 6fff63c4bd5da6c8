import {
  applyChanges,
  behavesAlike,
  BUSY_PAUSE_MS,
  channelAt,
  isRefusal,
  planSave,
  setChannel,
  setManual,
  sleep,
  type ChannelConfig,
  type ChannelWrite,
} from "@relay-control/unit-protocol";

import { FailedCheckError, StoppedError } from "./report";
import type { UnitSession } from "./unit-session";
import { UNDELAYED_MANUAL } from "./write-checks";

const ATTEMPTS = 3;

/**
 * These hold whichever of the earlier writes landed. The load goes off first, or a long timeout
 * would keep it running after the check has ended.
 */
function planRestore(written: ChannelConfig, original: ChannelConfig): ChannelWrite[] {
  const { name } = written;
  const stopped = applyChanges(original, { ...UNDELAYED_MANUAL, manualOn: false, name });
  return [setManual(stopped, false), setChannel(stopped, stopped), ...planSave(stopped, original)];
}

async function tryRestore(
  session: UnitSession,
  writes: ChannelWrite[],
  original: ChannelConfig,
): Promise<boolean> {
  for (const write of writes) {
    const { error } = await session.tryWrite(write);
    if (isRefusal(error, "BAD_TOKEN")) await session.signIn();
    if (error) return false;
  }
  const now = channelAt((await session.read("getConfig")).channels, original.index);
  return (
    now?.name === original.name && now.manualOn === original.manualOn && behavesAlike(now, original)
  );
}

/** Puts a channel's settings back, or prints them for someone to put back by hand. */
export async function restoreChannel(
  session: UnitSession,
  written: ChannelConfig,
  original: ChannelConfig,
): Promise<void> {
  const { report, link } = session;
  const writes = planRestore(written, original);
  let isRestored = false;
  for (let attempt = 1; attempt <= ATTEMPTS && !isRestored; attempt += 1) {
    if (attempt > 1) await sleep(link.clock, BUSY_PAUSE_MS);
    try {
      isRestored = await tryRestore(session, writes, original);
    } catch (error) {
      if (error instanceof FailedCheckError) continue;
      if (!(error instanceof StoppedError)) throw error;
      report.print(error.message);
      break;
    }
  }
  report.expect(isRestored, `channel ${original.index}`, "its settings back as they were", "FAIL");
  if (!isRestored) {
    report.print(`Look at the load, and put these back by hand: ${JSON.stringify(original)}`);
  }
}
