import {
  CONFIRM_DEADLINE_MS,
  isBlankSchedule,
  PAIRING_DEADLINE_MS,
  WIFI_JOIN_DEADLINE_MS,
} from "@relay-control/unit-protocol";

import { changesChannels, isAnswered, type Exchange } from "../records/exchange";
import { describe, isDone, promisesNoChange, type TrackedAction } from "../records/tracked-action";
import type { TrackedPhone } from "../records/tracked-phone";
import { HOURS, type Goal } from "../users/goals";
import { checkNothingIsLost } from "./hold-checker";

/** To reach the unit on either link, and then to confirm one write. */
const ONE_WRITE_MS = 10_000 + CONFIRM_DEADLINE_MS;
const DEADLINES_MS: Record<Goal["kind"], number> = {
  save: 2 * ONE_WRITE_MS,
  copy: 4 * ONE_WRITE_MS,
  switch: ONE_WRITE_MS,
  hold: 3 * ONE_WRITE_MS,
  release: 2 * ONE_WRITE_MS,
  offAgain: 2 * ONE_WRITE_MS,
  reset: ONE_WRITE_MS,
  delete: ONE_WRITE_MS,
  connect: ONE_WRITE_MS,
  changePin: 20_000,
  typePin: PAIRING_DEADLINE_MS + 10_000,
  join: WIFI_JOIN_DEADLINE_MS,
};
/** On good Wi-Fi: the request that is out, the read that proves the address, and some to spare. */
const OFF_WITHIN_MS = 1000;

/** A later tap on the same switch stands in for it. */
function isSuperseded(action: TrackedAction): boolean {
  const { phone, unit, goal, order, endedAt } = action;
  const isLaterTap = (other: TrackedAction): boolean =>
    other.unit === unit && other.goal.kind === "switch" && other.goal.index === goal.index;
  const later = phone.actions.slice(order + 1).filter(({ askedAt }) => askedAt <= endedAt!);
  return goal.kind === "switch" && later.some(isLaterTap);
}

/** An action's time runs only while it waits on neither the user, the phone nor another action. */
function checkDeadline(action: TrackedAction): void {
  const { phone, unit, goal, askedAt, confirmedAt, requests, outcome } = action;
  const now = phone.run.now();
  const waits = phone.interruptionsIn(askedAt, now, ["background", "relaunch", "pinSheet"]);
  const excusedUntil = Math.max(askedAt, ...waits.map(({ until }) => Math.min(now, until)));
  const others = phone.actions.filter((other) => other !== action && other.unit === unit);
  const turnAt = Math.max(
    excusedUntil,
    ...confirmedAt,
    ...others.map((other) => Math.max(other.askedAt, other.endedAt ?? 0)),
  );
  const write =
    goal.kind === "copy"
      ? undefined
      : requests.filter(({ request }) => changesChannels(request)).at(-1);
  const isVerdictLate =
    outcome === "unconfirmed" &&
    write !== undefined &&
    now - Math.max(write.startedAt, turnAt) > CONFIRM_DEADLINE_MS;
  if (now - turnAt <= DEADLINES_MS[goal.kind] && !isVerdictLate) return;
  phone.run.report("deadline", `${describe(action)} ended ${outcome} after ${now - turnAt} ms`);
}

/** The app's own queue neither lets an action expire nor keeps an Off waiting. */
function checkQueue(action: TrackedAction): void {
  const { phone, unit, goal, askedAt, endedAt, requests, outcome } = action;
  const wasClockSet = phone.interruptionsIn(askedAt, endedAt!, ["clock"]).length > 0;
  if (outcome === "unreachable" && !wasClockSet && phone.hadGoodWifi(unit, askedAt, endedAt!)) {
    phone.run.report("queue", `${describe(action)} ended unreachable on a good link`);
  }
  if (goal.kind !== "switch" || goal.on) return;
  // What was asked of the same channel before it goes first.
  const ahead = phone.actions
    .slice(0, action.order)
    .filter((one) => one.unit === unit && (one.goal.index ?? goal.index) === goal.index)
    .filter((one) => one.goal.kind !== "switch" && (one.endedAt ?? Infinity) > askedAt);
  const dueAt = askedAt + OFF_WITHIN_MS * (1 + ahead.length);
  if ((requests[0]?.startedAt ?? endedAt!) <= dueAt || isSuperseded(action)) return;
  const isWaitingForUser = phone.interruptionsIn(askedAt, dueAt, ["pinSheet"]).length > 0;
  if (isWaitingForUser || !phone.hadGoodWifi(unit, askedAt, dueAt)) return;
  phone.run.report("queue", `${describe(action)} was kept waiting`);
}

/** Whether an action may be called done without this part, since no reply could show the lack. */
function isBeyondProof(
  { phone, unit, goal, outcome, requests }: TrackedAction,
  part: string,
): boolean {
  if (part === "name") return outcome === "doneButName";
  // Firmware may report any days and hours for a schedule that is disabled.
  if (HOURS.includes(part)) return isBlankSchedule(unit.config(goal.index!).schedule);
  // Without `hasPin`, a refused token is what confirms a delete, whatever else ended the token.
  if (goal.kind === "delete") {
    return (
      unit.device.isMinimal && requests.some(({ answer }) => answer?.text().includes("BAD_TOKEN"))
    );
  }
  // A unit that had no address, and has one now, may have got back on its former network.
  const [join] = goal.kind === "join" ? requests.slice(-1) : [];
  if (join?.request.op !== "wifiSet" || isAnswered(join)) return false;
  const { network, isMinimal } = unit.device;
  const ip = phone.lastRead(unit, "getConfig", join.startedAt)?.handled.reply.ip;
  const looksJoined = network !== null && (isMinimal || network.ssid === join.request.ssid);
  return looksJoined && (ip === null || ip === "0.0.0.0");
}

/** Judges each outcome as the user is told of it. */
export function checkOutcome(action: TrackedAction, isFirst: boolean): void {
  const { phone, unit, goal, outcome } = action;
  const event = `${describe(action)} is called ${outcome}`;
  const isUntrue = action.unmet.some((part) => !isBeyondProof(action, part));
  if (isDone(action) && isUntrue && !isSuperseded(action)) {
    phone.run.report("outcome", `${event}, and never took`);
  }
  const hasLongHeldIt =
    goal.unmet(unit).length === 0 && phone.run.now() - unit.state.from > ONE_WRITE_MS;
  if (
    outcome === "missing" &&
    goal.kind !== "release" &&
    goal.kind !== "hold" &&
    hasLongHeldIt &&
    !isSuperseded(action)
  ) {
    phone.run.report("outcome", `${event}, and yet the unit has it`);
  }
  if (isFirst) checkNothingIsLost(action);
  if (!isFirst || action.outcome === "unknown") return;
  checkDeadline(action);
  checkQueue(action);
}

function tookEffect(exchange: Exchange): boolean {
  const { request, handled } = exchange;
  if (!handled || "err" in handled.reply || request.op === "auth") return false;
  if (request.op === "setPin") return request.old !== request.new;
  if (request.op === "wifiSet") return handled.reply.wifi === "connected";
  return !changesChannels(request) || handled.state.cause === exchange;
}

/** Once nothing can land any more: every failure that promised it has changed nothing. */
export function checkFailures(phone: TrackedPhone): void {
  for (const exchange of phone.exchanges) {
    const { actions, request } = exchange;
    if (actions.length === 0 || !actions.every(promisesNoChange) || !tookEffect(exchange)) continue;
    const [action] = actions as [TrackedAction];
    const event = `${describe(action)} ended ${action.outcome}`;
    phone.run.report(
      "outcome",
      `${event}, yet its ${request.op} took at ${exchange.handled!.at} ms`,
    );
  }
}
