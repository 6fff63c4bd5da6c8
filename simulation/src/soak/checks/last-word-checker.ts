import {
  CHANNEL_INDEXES,
  isBlankSchedule,
  POLL_INTERVAL_MS,
  type ChannelFields,
} from "@relay-control/unit-protocol";

import { isGranted, type Exchange } from "../records/exchange";
import { describe, isDone, promisesNoChange, type TrackedAction } from "../records/tracked-action";
import type { ChannelChange, TrackedUnit } from "../records/tracked-unit";
import { changesOf, HOURS } from "../users/goals";
import { WATCH_MS } from "./late-write-checker";

/** To act on a read that has come. */
const REACTION_MS = 500;
const ONE_POLL_MS = POLL_INTERVAL_MS + 2 * REACTION_MS;

/** A write of an older action that undid a field of a newer one, which the phone calls done. */
type Reversal = {
  change: ChannelChange;
  write: Exchange;
  index: number;
  field: keyof ChannelFields;
  newer: TrackedAction;
};

function reversalsIn(change: ChannelChange, index: number): Reversal[] {
  const { from, cause: write } = change.state;
  if (!write || write.actions.length === 0) return [];
  const order = Math.max(...write.actions.map((action) => action.order));
  const fields = Object.keys(change.replaced) as Reversal["field"][];
  const { mode, schedule } = change.state.configs[index - 1]!;
  // Outside Manual the toggle is out of sight, and firmware may blank a disabled schedule.
  const unseen = [
    ...(mode === "MANUAL" ? [] : ["manualOn"]),
    ...(isBlankSchedule(schedule) ? HOURS : []),
  ];
  return fields
    .filter((field) => !unseen.includes(field))
    .flatMap((field) => {
      const newer = write.phone.actions
        .filter((action) => action.unit === write.unit && action.order > order)
        .filter(({ goal }) => field in changesOf(goal, index))
        .filter((action) => isDone(action) && action.metAt !== null && action.metAt <= from)
        .at(-1);
      const isUndone = newer && changesOf(newer.goal, index)[field] === change.replaced[field];
      return isUndone ? [{ change, write, index, field, newer }] : [];
    });
}

/** It had ended by then with nothing changed, so it is not the user's last word. */
function wasDropped(action: TrackedAction, time: number): boolean {
  return promisesNoChange(action) && action.toldAt < time;
}

/** Until something else changed the field, or its user asked for it anew. */
function stoodUntil({ change, write, index, field, newer }: Reversal): number {
  const { phone, unit } = write;
  const endsIt = ({ replaced, state }: ChannelChange): boolean => {
    if (field in replaced) return true;
    if (write.request.op === "setManual") return "mode" in replaced;
    // Under a later write's settings, nothing shows whose the field is.
    return state.cause?.request.op === "setChannel";
  };
  const next = unit.changesTo(index).find((one) => one.place > change.place && endsIt(one));
  const nextWord = phone.actions
    .slice(newer.order + 1)
    .filter((action) => action.unit === unit && action.goal.kind !== "offAgain")
    .filter((action) => !wasDropped(action, change.state.from))
    .find(({ goal }) => {
      const restoresIt = goal.index === index && goal.restores?.includes(field);
      return (
        ["delete", "reset"].includes(goal.kind) || restoresIt || field in changesOf(goal, index)
      );
    });
  return Math.min(next?.state.from ?? Infinity, nextWord?.askedAt ?? Infinity, phone.run.now());
}

function isSameLaunch(other: Exchange | null, { phone, sentAt }: Exchange): boolean {
  if (other?.phone !== phone) return false;
  return phone.interruptionsIn(other.sentAt, sentAt, ["relaunch"]).length === 0;
}

/** Another phone or launch made the same change, so the write looked as if it had landed. */
function seemedLanded({ change, write, index }: Reversal): boolean {
  const asked = Object.assign(
    {},
    ...write.actions.map(({ goal }) => changesOf(goal, index)),
    change.changes,
  );
  return write.unit.changesTo(index).some(({ place, state, changes }) => {
    const isMeanwhile = state.from > write.sentAt && place < change.place;
    const isSame = Object.entries(changes).some(([field, value]) => asked[field] === value);
    return isMeanwhile && isSame && !isSameLaunch(state.cause, write);
  });
}

/** Whether the launch that sent the write read the reversal, or would have by asking. */
function couldSee({ write, change: { state } }: Reversal, until: number): boolean {
  const { phone, unit, startedAt } = write;
  const watchedUntil = Math.min(until, startedAt + WATCH_MS);
  if (phone.interruptionsIn(startedAt, watchedUntil, ["relaunch"]).length > 0) return false;
  const read = phone.lastRead(unit, "getConfig", watchedUntil - REACTION_MS);
  if (read && read.handled.at > state.from) return true;
  const seenBy = state.from + ONE_POLL_MS;
  return seenBy <= watchedUntil && phone.hadGoodWifi(unit, state.from, seenBy);
}

/** The user's Off is sent again, unless it can't be or they have asked for something else. */
function checkOffIsRepeated({ write, change, index, field, newer }: Reversal, until: number): void {
  const { phone, unit } = write;
  const { from, configs, acPresent } = change.state;
  const dueAt = from + ONE_POLL_MS;
  const isPumpStarted = field === "manualOn" && unit.headsOn(configs[index - 1]!, acPresent);
  if (newer.goal.on !== false || !isPumpStarted || until < dueAt) return;
  const since = phone.actions
    .slice(newer.order + 1)
    .filter(
      (action) =>
        action.unit === unit && (action.goal.index ?? index) === index && !wasDropped(action, from),
    );
  // The token that sent the Off must still be good, also by the phone's clock.
  const sinceOff = phone.exchanges.filter((one) => one.unit === unit && one.sentAt > newer.askedAt);
  const wasRefused = sinceOff.some(({ sentAt, handled }) => sentAt < dueAt && handled?.reply.err);
  const hasToken = newer.requests.some(isGranted) && !wasRefused;
  const isClockTrue = phone.interruptionsIn(0, dueAt, ["clock"]).length === 0;
  const isEasy = hasToken && isClockTrue && phone.hadGoodWifi(unit, from, dueAt);
  if (!isEasy || since.some(({ askedAt }) => askedAt <= dueAt)) return;
  phone.run.report("lastWord", `${describe(newer)} was undone at ${from} ms, and not sent again`);
}

/** Once all is quiet: each setting is as its last user asked, or that user has been told. */
export function checkLastWords(unit: TrackedUnit): void {
  const reversals = CHANNEL_INDEXES.flatMap((index) =>
    unit.changesTo(index).flatMap((change) => reversalsIn(change, index)),
  );
  for (const reversal of reversals) {
    const { change, write, index, newer } = reversal;
    const { phone } = write;
    const { from } = change.state;
    const until = stoodUntil(reversal);
    const isFleeting = until - Math.max(from, newer.toldAt) < ONE_POLL_MS;
    if (isFleeting || seemedLanded(reversal) || !couldSee(reversal, until)) continue;
    checkOffIsRepeated(reversal, until);
    if (phone.notices.some((one) => one.unit === unit && one.index === index && one.at >= from)) {
      continue;
    }
    const event = `${describe(newer)} was undone by "${write.actions[0]!.goal.name}"`;
    phone.run.report("lastWord", `${event} at ${from} ms, unannounced`);
  }
}
