// What the app may do and say about a write that got no answer, and may land at any time.
import type { ChannelChanges } from "@relay-control/unit-protocol";

import {
  changesChannels,
  contentOf,
  isGranted,
  wasOverdue,
  type Exchange,
} from "../records/exchange";
import { promisesNoChange, type TrackedAction } from "../records/tracked-action";
import type { Notice, TrackedPhone } from "../records/tracked-phone";
import type { ChannelChange, Landing } from "../records/tracked-unit";
import { changesOf, toSendOffAgain } from "../users/goals";
import { lostRace } from "./write-checker";

/** How long the app looks out for such a write. */
export const WATCH_MS = 60_000;
/** For the last read of that time, and the Off that may follow it. */
const LAST_LOOK_MS = 16_000;

/** All that the user has asked of the channel, but for what was refused with nothing sent. */
function wordsOn({ phone, unit }: Exchange, index: number): TrackedAction[] {
  return phone.actions.filter((action) => {
    const { kind, index: asked } = action.goal;
    const isOnChannel = action.unit === unit && (asked === index || kind === "reset");
    const stands = action.requests.length > 0 || !promisesNoChange(action);
    return isOnChannel && kind !== "offAgain" && stands;
  });
}

/** A save of Manual with its toggle left off is an Off too. */
function mayBeOff({ mode, manualOn }: ChannelChanges): boolean {
  return manualOn === false || (mode === "MANUAL" && !manualOn);
}

/**
 * The one write that needs no running action is the user's Off, once more for each older write of
 * theirs that may have landed on it. Gives an action to stand for it, if this is one.
 */
export function offAgainFor(exchange: Exchange): TrackedAction[] {
  const { phone, unit, request, startedAt } = exchange;
  if (!("ch" in request)) return [];
  const index = request.ch;
  const goal = toSendOffAgain(index);
  const earlier = phone.actions.filter((one) => one.unit === unit && one.goal.name === goal.name);
  // It may take several writes, and the user's next action may be waiting behind it meanwhile.
  const isUnderWay = earlier.some(({ askedAt }) => phone.notices.every(({ at }) => at < askedAt));
  if (!goal.covers(request) || (exchange.actions.length > 0 && !isUnderWay)) return [];
  const words = wordsOn(exchange, index);
  const lastOff = words.filter(({ goal }) => mayBeOff(changesOf(goal, index))).at(-1);
  const overdue = words
    .filter(({ order }) => order < (lastOff?.order ?? 0))
    .flatMap(({ requests }) => requests)
    .filter((write) => wasOverdue(write) && startedAt - write.sentAt < WATCH_MS + LAST_LOOK_MS);
  const [oldest] = overdue;
  if (!oldest) return [];

  const repeats = earlier
    .flatMap(({ requests }) => requests)
    .filter(
      (one) =>
        contentOf(one) === contentOf(exchange) && one.sentAt > oldest.sentAt && isGranted(one),
    );
  if (repeats.length >= overdue.length) return [];
  const action = phone.begin(unit, goal);
  phone.tell(action, "unknown");
  return [action];
}

/** A warning of a late write is true, or else another phone has made it look so. */
export function checkNotice(phone: TrackedPhone, { unit, index }: Notice): void {
  const changes = unit.changesTo(index);
  const isOthers = changes.length > 0 && changes.at(-1)!.state.cause?.phone !== phone;
  const explainsIt = ({ state: { cause, from }, place }: ChannelChange): boolean => {
    if (cause?.phone === phone) {
      return (
        wasOverdue(cause) || lostRace({ exchange: cause, before: unit.states[place - 1]! }, index)
      );
    }
    const wasOut = (write: Exchange): boolean =>
      write.unit === unit &&
      changesChannels(write.request) &&
      write.sentAt < from &&
      wasOverdue(write);
    return phone.lastExchange(wasOut) !== undefined;
  };
  if (isOthers || changes.some(explainsIt)) return;
  const event = `${phone.name} told of a late write on ${unit.name}, channel ${index}`;
  phone.run.report("outcome", `${event}, where none landed`);
}

/** An Off that is sent again takes a channel out of no mode but one that this phone wrote late. */
export function checkOffAgain(landing: Landing): void {
  const { exchange, before, after } = landing;
  const { phone, unit, actions } = exchange;
  const index = actions[0]?.goal.kind === "offAgain" && actions[0].goal.index;
  if (!index || lostRace(landing, index)) return;
  const { mode } = before.configs[index - 1]!;
  const setsMode = ({ request }: Exchange): boolean =>
    request.op === "setChannel"
      ? request.ch === index && request.mode === mode
      : request.op === "resetChannels" && mode === "AC_ON";
  const isOurs = (write: Exchange): boolean =>
    write.unit === unit && setsMode(write) && wasOverdue(write);
  if (mode === after.configs[index - 1]!.mode || phone.lastExchange(isOurs)) return;
  phone.run.report("unasked", `${phone.name} took ${unit.name}, channel ${index} out of ${mode}`);
}
