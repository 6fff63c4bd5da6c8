import { holdsPin, isRead } from "@relay-control/unit-protocol";

import {
  changesChannels,
  contentOf,
  isAnswered,
  isGranted,
  wasOverdue,
  type Exchange,
} from "../records/exchange";
import type { TrackedAction } from "../records/tracked-action";
import type { Landing, TrackedUnit } from "../records/tracked-unit";
import { trackHold } from "./hold-checker";
import { offAgainFor } from "./late-write-checker";
import { checkTraffic } from "./traffic-checker";

/** A reply proves whose an address is for this long. One more request may lie between. */
const PROOF_MS = 1500;
/** A change is dropped once the app has been this long in the background. */
const BACKGROUND_LIMIT_MS = 60_000;

function showsMac(exchange: Exchange): boolean {
  const { request, unit, answer } = exchange;
  if (isRead(request)) return isGranted(exchange) && "mac" in exchange.handled.reply;
  // Firmware that refuses another unit's `mac` also shows its own by not refusing one.
  return answer !== undefined && request.mac === unit.device.mac && !unit.device.isMinimal;
}

/** Over Wi-Fi, a PIN or a token goes only to an address that has just shown its unit's `mac`. */
function checkProof(exchange: Exchange, meant: TrackedUnit): void {
  const { phone, ip, request, startedAt } = exchange;
  const proof = phone.lastExchange((one) => one.ip === ip && showsMac(one));
  const ageMs = startedAt - (proof?.answer?.at ?? -Infinity);
  if (proof?.unit === meant && ageMs <= PROOF_MS) return;
  const event = `${phone.name} sent ${meant.name}'s ${request.op} to ${ip}`;
  phone.run.report("identity", `${event}, which showed ${proof?.unit.name} ${ageMs} ms before`);
}

function wasDropped({ phone, confirmedAt }: TrackedAction, now: number): boolean {
  return phone.interruptionsIn(confirmedAt.at(-1)!, now, ["background"]).some(({ from, until }) => {
    // A suspended app has only the phone's clock to tell it how long it was away.
    const isMeasurable = phone.interruptionsIn(from, until, ["clock"]).length === 0;
    return isMeasurable && Math.min(now, until) - from > BACKGROUND_LIMIT_MS + 1000;
  });
}

/** A PIN that is typed for several units costs one try in all, unless one of them has taken it. */
function checkMistypedPin({ phone, actions, request }: Exchange): void {
  const isSpent = ({ goal }: TrackedAction): boolean => {
    const tries = phone.actions.filter((one) => one.goal === goal).flatMap((one) => one.requests);
    const isRefused = (one: Exchange): boolean => one.handled?.reply.err === "BAD_PIN";
    return goal.kind === "typePin" && tries.some(isRefused) && !tries.some(isGranted);
  };
  if (request.op !== "auth" || actions.length === 0 || !actions.every(isSpent)) return;
  phone.run.report("tries", `${phone.name} went on trying a PIN that no unit had taken`);
}

/** Finds the actions that asked for a PIN or a change as it leaves the phone. */
export function checkSend(exchange: Exchange, units: TrackedUnit[]): void {
  const { phone, request, ip, startedAt } = exchange;
  const hasSecret = holdsPin(request) || request.token !== undefined;
  const named = units.find(({ device }) => device.mac === request.mac);
  const meant = ip ? (named ?? exchange.unit) : exchange.unit;
  checkTraffic(exchange);
  if (ip && hasSecret) checkProof(exchange, meant);
  if (isRead(request) || request.op === "wifiScan") return;

  // The last chunks of a Bluetooth request may follow the end of its action.
  exchange.actions = phone.actions.filter(
    (action) =>
      action.unit === meant &&
      action.askedAt <= startedAt &&
      (action.endedAt === null || action.endedAt > startedAt) &&
      action.goal.covers(request) &&
      !wasDropped(action, startedAt),
  );
  exchange.actions.push(...offAgainFor(exchange));
  for (const action of exchange.actions) action.requests.push(exchange);
  trackHold(exchange);
  checkMistypedPin(exchange);
  if (exchange.actions.length > 0) return;
  phone.run.report(
    "unasked",
    `${phone.name} sent ${request.op}, which no running action asked for`,
  );
}

/** Whether the unit had taken the same request before, as the phone could have known. */
function isRepeatOf(exchange: Exchange, earlier: Exchange): boolean {
  const { handled } = earlier;
  if (earlier === exchange || !handled || contentOf(earlier) !== contentOf(exchange)) return false;
  if (holdsPin(exchange.request)) return handled.reply.err !== "BAD_TOKEN";
  if ("err" in handled.reply || handled.isLate || exchange.handled!.isLate) return false;
  if (isAnswered(earlier)) return true;
  // With no answer, one that changed nothing or was undone looks just as if it never landed.
  const isUnseen = changesChannels(earlier.request) && handled.state.cause !== earlier;
  const since = exchange.unit.states.slice(exchange.unit.states.indexOf(handled.state) + 1);
  return !isUnseen && since.every(({ cause }) => !cause || cause === exchange);
}

/** The phone's older writes that may land on this action, each of which it may repair. */
function repairsDue({ phone, unit, order }: TrackedAction): number {
  const older = phone.actions.slice(0, order).filter((action) => action.unit === unit);
  const writes = new Set(older.flatMap(({ requests }) => requests));
  return [...writes].filter((one) => changesChannels(one.request) && wasOverdue(one)).length;
}

/** Each tap, and each PIN typed, lets a unit take a request once. */
export function checkLanding({ exchange, err }: Landing): void {
  const { request, actions, unit, phone } = exchange;
  const isPin = holdsPin(request);
  if ((isPin ? err === "BAD_TOKEN" : err !== null) || actions.length === 0) return;
  const related = new Set(actions.flatMap(({ requests }) => requests));
  const repeats = [...related].filter((earlier) => isRepeatOf(exchange, earlier));
  const askers = new Set([exchange, ...repeats].flatMap((one) => one.actions));
  const allowed = [...askers].reduce(
    (sum, action) =>
      sum + action.confirmedAt.length + (action.goal.on === false ? repairsDue(action) : 0),
    0,
  );
  if (repeats.length < allowed) return;
  phone.run.report(isPin ? "tries" : "unasked", `${unit.name} took ${request.op} twice`);
}
