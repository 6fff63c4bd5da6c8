import { LinkError, type Clock } from "@relay-control/unit-protocol";

import { CancelledError, CancelScope } from "../async/cancel-scope";

/** Calls it silence if `work` outlasts the deadline, also by sitting out a suspended app. */
export async function withLinkDeadline<Result>(
  clock: Clock,
  deadlineMs: number,
  work: (deadline: CancelScope) => Promise<Result>,
): Promise<Result> {
  try {
    return await new CancelScope(clock).run(work, deadlineMs);
  } catch (error) {
    throw error instanceof CancelledError ? new LinkError("silence") : error;
  }
}
