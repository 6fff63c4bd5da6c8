import {
  CONFIRM_DEADLINE_MS,
  LinkFault,
  sleep,
  type Clock,
  type ConfigReply,
  type UnitRequest,
} from "@relay-control/unit-protocol";

import { Unreached } from "../access/unreached";
import { Deadline } from "../support/deadline";
import type { UnitLinks } from "./unit-links";

const READ_AGAIN_MS = 750;

export type Write = {
  request: UnitRequest;
  /** Whether a config read after the write shows that it took. */
  isShownBy(config: ConfigReply): boolean;
  /** Asked in the instant before it goes out. */
  isWanted?: () => boolean;
};

/**
 * Sends a write at most once, within `sendWithinMs`, and reads back until the unit shows it.
 * Rejects if the write certainly did nothing. An acknowledgement alone proves nothing.
 */
export async function confirmedWrite(
  clock: Clock,
  links: UnitLinks,
  { request, isShownBy, isWanted }: Write,
  sendWithinMs: number,
): Promise<"done" | "unconfirmed"> {
  let wasSent = false;

  const writeAndReadBack = async (deadline: Deadline): Promise<"done" | "unconfirmed"> => {
    const onSend = (): void => {
      if (!wasSent) deadline.reset(CONFIRM_DEADLINE_MS);
      wasSent = true;
    };
    await links.deliver(request, { deadline, isWanted, onSend }).catch((error: unknown) => {
      if (!(error instanceof LinkFault)) throw error;
    });
    for (;;) {
      const config = await links.readConfig({ deadline }).catch(() => null);
      // After a suspended app, a late match must not set off the next write of a save.
      if (config && isShownBy(config.reply) && !deadline.isOver) return "done";
      if (deadline.leftMs <= READ_AGAIN_MS) return "unconfirmed";
      await sleep(clock, READ_AGAIN_MS);
    }
  };

  try {
    return await Deadline.run(clock, sendWithinMs, writeAndReadBack);
  } catch (error) {
    if (!(error instanceof LinkFault)) throw error;
    if (wasSent) return "unconfirmed";
    throw new Unreached();
  }
}
