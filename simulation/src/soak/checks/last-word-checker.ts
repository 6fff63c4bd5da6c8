import { changesBetween, fieldsOf, type ChannelFields } from "@relay-control/unit-protocol";
import { isAnswered, isGranted, type Exchange } from "../records/exchange";
import { describe, isDone, promisesNoChange, type TrackedAction } from "../records/tracked-action";
import type { TrackedUnit, UnitState } from "../records/tracked-unit";
import { changesOf, toSendOffAgain } from "../users/goals";

/** How long the app looks out for a write that got no answer. */
export const WATCH_MS = 60_000;
/** Time enough to read a unit that can be reached, and to say what it holds. */
const NOTICE_MS = 8000;

/** A write from an older action that undid a field of a newer one on the same phone. */
type Reversal = {
  state: UnitState;
  write: Exchange;
  index: number;
  field: keyof ChannelFields;
  newer: TrackedAction;
};

function reversalsIn(unit: TrackedUnit, state: UnitState, before: UnitState): Reversal[] {
  const write = state.cause;
  if (!write || write.actions.length === 0) return [];
  const order = Math.max(...write.actions.map((action) => action.order));
  return state.configs.flatMap((config, at) => {
    const index = at + 1;
    const undone = Object.entries(changesBetween(config, before.configs[at]!));
    return undone.flatMap(([key, value]) => {
      const field = key as keyof ChannelFields;
      const newer = write.phone.actions
        .filter((action) => action.unit === unit && action.order > order)
        .filter(({ askedAt, goal }) => askedAt <= state.from && field in changesOf(goal, index))
        .filter((action) => isDone(action) && action.metAt! <= state.from)
        .at(-1);
      const isUndone = newer && changesOf(newer.goal, index)[field] === value;
      return isUndone ? [{ state, write, index, field, newer }] : [];
    });
  });
}

function reversalsOn(unit: TrackedUnit): Reversal[] {
  return unit.states.slice(1).flatMap((state, at) => reversalsIn(unit, state, unit.states[at]!));
}

/**
 * The one write that needs no running action: the user's Off, sent again since a write of theirs
 * that got no answer may have landed on it. Gives the action that stands for it, if this is one.
 */
export function offAgainFor({ phone, unit, request, startedAt }: Exchange): TrackedAction[] {
  if (request.op !== "setManual" && request.op !== "setChannel") return [];
  const { ch: index } = request;
  const words = phone.actions.filter(
    (action) => action.unit === unit && action.goal.kind !== "offAgain" && isOn(action, index),
  );
  const standing = words.filter(
    (action) => action.requests.length > 0 || !promisesNoChange(action),
  );
  const lastOff = standing.filter(({ goal }) => changesOf(goal, index).manualOn === false).at(-1);
  const unanswered = words
    .filter(({ order }) => order < (lastOff?.order ?? 0))
    .flatMap(({ requests }) => requests)
    .filter((write) => !isAnswered(write) && startedAt - write.sentAt < WATCH_MS + 2 * NOTICE_MS);
  if (unanswered.length === 0) return [];

  const newer = words.filter(({ order }) => order > unanswered[0]!.actions[0]!.order);
  const fields = newer.flatMap(({ goal }) => [changesOf(goal, index), ...(goal.sideEffects ?? [])]);
  const goal = toSendOffAgain(index, fields);
  if (!goal.covers(request)) return [];
  const isEarlierRepeat = (one: Exchange): boolean =>
    one.request.op === request.op &&
    one.sentAt > unanswered[0]!.sentAt &&
    one.actions.some((action) => action.goal.name === goal.name && action.unit === unit) &&
    isGranted(one);
  if (phone.exchanges.filter(isEarlierRepeat).length >= unanswered.length) return [];
  const action = phone.begin(unit, goal);
  phone.tell(action, "unknown");
  return [action];
}

function isOn({ goal }: TrackedAction, index: number): boolean {
  return goal.index === index || goal.kind === "reset";
}

/** Whether the phone read the reversal, or would have by asking. */
function couldSee({ write, state }: Reversal, until: number): boolean {
  const { phone, unit, startedAt } = write;
  const seenBy = Math.min(until, startedAt + WATCH_MS) - NOTICE_MS;
  if (phone.interruptionsIn(startedAt, seenBy + NOTICE_MS, ["relaunch"]).length > 0) return false;
  const read = phone.lastRead(unit, "getConfig", seenBy);
  if (read && isGranted(read) && read.handled.at > state.from) return true;
  return state.from <= seenBy && phone.hadGoodWifi(unit, state.from, state.from + NOTICE_MS);
}

/** Once all is quiet: each setting is as its last user asked, or that user has been told. */
export function checkLastWords(unit: TrackedUnit): void {
  for (const reversal of reversalsOn(unit)) {
    const { state, write, index, field, newer } = reversal;
    const { phone } = write;
    const valueIn = ({ configs }: UnitState): unknown => fieldsOf(configs[index - 1]!)[field];
    const later = unit.states.slice(unit.states.indexOf(state));
    const next = later.find((one) => valueIn(one) !== valueIn(state));
    const nextWord = phone.actions.find(
      (action) =>
        action.unit === unit &&
        action.order > newer.order &&
        (action.goal.kind === "delete" || field in changesOf(action.goal, index)),
    );
    const until = Math.min(next?.from ?? Infinity, nextWord?.askedAt ?? Infinity, phone.run.now());
    const wasTold = phone.notices.some(
      (notice) => notice.unit === unit && notice.at >= state.from && notice.index === index,
    );
    // If another phone made the same change meanwhile, the write looked as if it had landed.
    const seemedLanded = unit.states.some(
      (one, at) =>
        one.from > write.sentAt &&
        one.from < state.from &&
        one.cause?.phone !== phone &&
        valueIn(one) === valueIn(state) &&
        valueIn(unit.states[at - 1]!) !== valueIn(state),
    );
    if (wasTold || seemedLanded || until - state.from < NOTICE_MS || !couldSee(reversal, until))
      continue;
    const undoer = write.actions[0]!.goal.name;
    phone.run.report(
      "lastWord",
      `${describe(newer)} was undone by "${undoer}" at ${state.from} ms, unannounced`,
    );
  }
}
