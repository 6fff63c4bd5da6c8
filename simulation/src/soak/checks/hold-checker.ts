import type { ChannelView } from "@relay-control/unit-client";
import {
  behavesAlike,
  fieldsOf,
  isBlankSchedule,
  isEmpty,
  NO_TIMEOUT,
  POLL_INTERVAL_MS,
  unmetChanges,
} from "@relay-control/unit-protocol";

import type { Exchange } from "../records/exchange";
import { describe, isDone, type TrackedAction } from "../records/tracked-action";
import { TrackedHold } from "../records/tracked-hold";
import type { TrackedPhone } from "../records/tracked-phone";
import { isSameSettings, type Landing } from "../records/tracked-unit";
import { changesOf, HOURS } from "../users/goals";
import { lostRace, stateAtRead } from "./write-checker";

/** What a hold leaves besides Manual and its toggle. Any other value is somebody's own. */
const LEFT_BY_HOLD = { scheduleEnabled: false, ...NO_TIMEOUT } as const;

/** What a faulty storage would not take or give, no app can remember. */
function mayHaveForgotten(phone: TrackedPhone, since: number): boolean {
  const launches = phone.interruptionsIn(since, phone.run.now(), ["relaunch"]);
  return launches.some(({ from }) => phone.interruptionsIn(since, from, ["storage"]).length > 0);
}

/** Holds that the storage refused at launch are read with the first status after it mends. */
function isStillUnread(phone: TrackedPhone, { unit, origin }: TrackedHold): boolean {
  if (!mayHaveForgotten(phone, origin.from)) return false;
  const readAt = phone.lastRead(unit, "status", phone.run.now() - POLL_INTERVAL_MS)?.sentAt ?? 0;
  return phone.interruptionsIn(readAt, Infinity, ["storage", "relaunch"]).length > 0;
}

function followHold({ run }: TrackedPhone, hold: TrackedHold, view: ChannelView): void {
  if (view.hold) hold.shownAt ??= run.now();
  const isOver = hold.shownAt !== null && view.config && view.config.mode !== "MANUAL";
  if (isOver) hold.overAt ??= run.now();
}

/** Files a write of a hold, or of its release, under the hold that it belongs to. */
export function trackHold(exchange: Exchange): void {
  const { phone, unit, actions } = exchange;
  const read = stateAtRead(exchange, "getConfig");
  for (const action of actions) {
    const { kind, index } = action.goal;
    if (kind !== "hold" && kind !== "release") continue;
    let hold = phone.holdOn(unit, index!);
    if (!read) continue;
    const view = phone.view(unit)?.channels[index! - 1];
    if (hold && view) followHold(phone, hold, view);
    const isShown = Boolean(view?.hold);
    if (
      kind === "hold" &&
      !(hold && (isShown || (hold.overAt === null && hold.actions.has(action))))
    ) {
      hold = new TrackedHold(unit, index!, read);
      phone.holds.push(hold);
    }
    hold?.actions.add(action);
  }
}

/** Whether the write was for a save of this field that its phone calls done. */
function isSaveOf(write: Exchange | null | undefined, field: string): boolean {
  const isSave = (action: TrackedAction): boolean => {
    const { goal } = action;
    return goal.kind === "save" && isDone(action) && field in changesOf(goal, goal.index!);
  };
  return Boolean(write?.actions.length && write.actions.every(isSave));
}

/** "Back to normal" undoes what the hold did, and never what anyone has saved since. */
export function checkRestore(landing: Landing): void {
  const { phone, unit, actions } = landing.exchange;
  if (actions.length === 0 || actions.some(({ goal }) => goal.kind !== "release")) return;
  const index = actions[0]!.goal.index!;
  const history = unit.changesTo(index);
  const restore = history.pop();
  if (restore?.state.cause !== landing.exchange || lostRace(landing, index)) return;
  const isSomebodys = ([field, value]: [string, unknown]): boolean => {
    if (field === "mode" || field === "manualOn") return field === "mode" && value !== "MANUAL";
    const setter = history.filter(({ changes }) => field in changes).at(-1)?.state.cause;
    const isOurs = setter?.phone === phone;
    if (isOurs && setter.actions.some(({ goal }) => goal.kind === "hold")) return false;
    if (HOURS.includes(field)) return !isBlankSchedule(landing.before.configs[index - 1]!.schedule);
    return (
      Reflect.get(LEFT_BY_HOLD, field) !== value ||
      (isOurs && !setter.handled!.isLate && isSaveOf(setter, field))
    );
  };
  const lost = Object.entries(restore.replaced).filter(isSomebodys);
  if (lost.length === 0) return;
  const event = `${phone.name} restored ${unit.name}, channel ${index}`;
  phone.run.report("hold", `${event} over somebody's ${lost.join(" and ")}`);
}

/** A hold leaves the timeout, days and hours on the unit, and its release leaves all as it was. */
export function checkNothingIsLost(action: TrackedAction): void {
  const { phone, unit, goal, outcome } = action;
  const hold = goal.index === undefined ? undefined : phone.holdOn(unit, goal.index);
  if (outcome !== "done" || !hold?.actions.has(action) || !hold.isUndisturbed) return;
  if (mayHaveForgotten(phone, hold.origin.from)) return;
  const { mode, manualOn, scheduleEnabled, ...kept } = fieldsOf(hold.normal);
  const restored = {
    mode,
    scheduleEnabled,
    ...(mode === "MANUAL" && { manualOn }),
  };
  const wanted = goal.kind === "release" ? { ...kept, ...restored } : kept;
  const lost = unmetChanges(unit.config(hold.index), wanted);
  if (!isEmpty(lost)) phone.run.report("hold", `${describe(action)} lost ${JSON.stringify(lost)}`);
}

/** A hold is shown for as long as it stands, across relaunches, and never once it is over. */
export function checkHoldIsShown(phone: TrackedPhone, hold: TrackedHold, view: ChannelView): void {
  const { run } = phone;
  const { unit, index, normal } = hold;
  const event = `${phone.name} shows ${unit.name}, channel ${index}`;
  followHold(phone, hold, view);
  if (view.hold) {
    if (hold.overAt === null || mayHaveForgotten(phone, hold.origin.from)) return;
    // After a late write the channel may be held anew: by that write, or by the Off that follows.
    const { overAt } = hold;
    const isRepeated = ({ goal, askedAt }: TrackedAction): boolean =>
      goal.kind === "offAgain" && askedAt >= overAt;
    if (phone.notices.some(({ at }) => at >= overAt) || phone.actions.some(isRepeated)) return;
    return run.report("hold", `${event} as held, though it has shown another mode since`);
  }
  if (view.config?.mode !== "MANUAL") return;
  const isReleased = [...hold.actions].some((one) => one.goal.kind === "release" && isDone(one));
  if (hold.overAt !== null || isReleased) return;
  const config = unit.config(index);
  const isLeftToRestore = !behavesAlike({ ...normal, manualOn: config.manualOn }, config);
  if (!isLeftToRestore || !isSameSettings(config, view.config)) return;
  if (!hold.isUndisturbed || isStillUnread(phone, hold)) return;
  run.report("hold", `${event} as normal, though its hold stands`);
}
