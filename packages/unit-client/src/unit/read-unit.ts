import { isRefusal, POLL_INTERVAL_MS, UnreadableReplyError } from "@relay-control/unit-protocol";

import { unreadableFieldOf } from "../errors";
import type { Exchange, LinkKind, Turn } from "../transport/transport";
import { bestPollTime } from "./countdown";
import { isRevisionCurrent, type UnitState } from "./unit-state";
import type { UnitStore } from "./unit-store";

/** No status tells that another phone has deleted the unit, so the config is read this often. */
export const CONFIG_CHECK_MS = 23_000;
const LONGEST_BACKOFF_MS = 30_000;

async function read<Op extends "status" | "getConfig">(
  turn: Turn,
  store: UnitStore,
  op: Op,
): Promise<Exchange<Op>> {
  try {
    return (await turn.send({ op: op as "status" })) as Exchange<Op>;
  } catch (error) {
    if (error instanceof UnreadableReplyError) {
      store.dispatch({ type: "replyUnreadable", link: turn.link, ...unreadableFieldOf(error) });
    }
    // Only a unit with a PIN guards its reads.
    if (isRefusal(error, "BAD_TOKEN")) store.dispatch({ type: "pinLearnt", hasPin: true });
    throw error;
  }
}

async function readStatus(turn: Turn, store: UnitStore): Promise<Exchange<"status">> {
  const status = await read(turn, store, "status");
  if (status.reply.mac !== null || turn.link === "bluetooth" || turn.hasReadConfig) return status;
  // Any unit could have sent it. It counts only between two configs that name ours.
  await read(turn, store, "getConfig");
  return read(turn, store, "status");
}

export async function readConfig(turn: Turn, store: UnitStore): Promise<Exchange<"getConfig">> {
  const config = await read(turn, store, "getConfig");
  store.dispatch({ type: "read", config });
  return config;
}

/** They are shown together, so that no tile pairs a state with the wrong mode. */
export async function readStatusAndConfig(
  turn: Turn,
  store: UnitStore,
  written: readonly number[] = [],
): Promise<Exchange<"getConfig">> {
  const status = await readStatus(turn, store);
  const config = await read(turn, store, "getConfig");
  store.dispatch({ type: "read", status, config, written });
  return config;
}

function isUserWaiting(turn: Turn): boolean {
  return (turn.waitingPriority() ?? "routine") !== "routine";
}

/**
 * One poll: the status, and the config whenever there is reason to read it. False if it gave way
 * to a user before it was through, and should be run again.
 */
export async function pollUnit(
  turn: Turn,
  store: UnitStore,
  configEveryMs = CONFIG_CHECK_MS,
): Promise<boolean> {
  const status = await readStatus(turn, store);
  const { state } = store;
  const isOurs = status.reply.mac !== null || turn.link === "bluetooth";
  if (isOurs && !state.unreadable[turn.link] && isRevisionCurrent(state, status.reply)) {
    store.dispatch({ type: "read", status });
    const isOld = status.sentAt - (state.config?.sentAt ?? -Infinity) >= configEveryMs;
    if (!isOld && turn.hasReadConfig && !state.isReloadDue && state.hasPin) return true;
    if (isUserWaiting(turn)) return false;
    await readConfig(turn, store);
  } else {
    if (isUserWaiting(turn)) return false;
    store.dispatch({ type: "read", status, config: await read(turn, store, "getConfig") });
  }
  return true;
}

/** When to poll next on a link, after a poll that began at `startedAt`. */
export function nextPollAt(state: UnitState, link: LinkKind, startedAt: number): number {
  const unreadable = state.unreadable[link];
  if (unreadable) {
    const backoffMs = POLL_INTERVAL_MS * 2 ** (unreadable.timesInARow - 1);
    return startedAt + Math.min(backoffMs, LONGEST_BACKOFF_MS);
  }
  const due = startedAt + POLL_INTERVAL_MS;
  // A row in a list shows no countdown.
  const countdowns = state.watchLevel === "open" ? (state.status?.countdowns ?? {}) : {};
  return Math.min(
    due,
    ...Object.values(countdowns).map((one) => bestPollTime(one, startedAt, due)),
  );
}
