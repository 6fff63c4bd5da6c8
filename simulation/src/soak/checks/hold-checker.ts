import type { ChannelView } from "@relay-control/unit-client";
import {
  behavesAlike,
  changesBetween,
  fieldsOf,
  isEmpty,
  unmetChanges,
} from "@relay-control/unit-protocol";

import type { Exchange } from "../records/exchange";
import { describe, type TrackedAction } from "../records/tracked-action";
import { TrackedHold } from "../records/tracked-hold";
import type { TrackedPhone } from "../records/tracked-phone";
import { isSameSettings, type Landing } from "../records/tracked-unit";
import { NO_TIMEOUT } from "../users/goals";
import { lostRace, stateAtRead } from "./write-checker";

/** All that a hold leaves on a channel. Any other value is somebody's own. */
const LEFT_BY_HOLD = { mode: "MANUAL", scheduleEnabled: false, ...NO_TIMEOUT } as const;

/** What a faulty storage would not take or give, no app can remember. */
function mayHaveForgotten(phone: TrackedPhone, since: number): boolean {
  const launches = phone.interruptionsIn(since, phone.run.now(), ["relaunch"]);
  return launches.some(({ from }) => phone.interruptionsIn(since, from, ["storage"]).length > 0);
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
    const isShown = Boolean(phone.view(unit)?.channels[index! - 1]!.hold);
    if (kind === "hold" && !(hold && (isShown || hold.actions.has(action)))) {
      hold = new TrackedHold(unit, index!, read);
      phone.holds.push(hold);
    }
    hold?.actions.add(action);
    if (kind === "hold") hold?.reads.push(read.configs[index! - 1]!);
  }
}

/** "Back to normal" undoes what the hold did, and never what someone else has done since. */
export function checkRestore(landing: Landing): void {
  const { exchange, before, after } = landing;
  const { phone, unit, actions } = exchange;
  if (actions.length === 0 || actions.some(({ goal }) => goal.kind !== "release")) return;
  const index = actions[0]!.goal.index!;
  if (lostRace(landing, index)) return;
  const was = before.configs[index - 1]!;
  const { manualOn: _toggle, ...replaced } = changesBetween(after.configs[index - 1]!, was);
  const isLeftByHold = ([field, value]: [string, unknown]): boolean =>
    Reflect.get(LEFT_BY_HOLD, field) === value;
  if (Object.entries(replaced).every(isLeftByHold)) return;
  const event = `${phone.name} restored ${unit.name}, channel ${index}`;
  phone.run.report("hold", `${event} over somebody's ${JSON.stringify(replaced)}`);
}

/** A hold leaves the timeout, days and hours on the unit, and its release leaves all as it was. */
export function checkNothingIsLost(action: TrackedAction): void {
  const { phone, unit, goal, outcome } = action;
  const hold = goal.index === undefined ? undefined : phone.holdOn(unit, goal.index);
  if (outcome !== "done" || !hold?.actions.has(action) || hold.foreignChanges.length > 0) return;
  if (mayHaveForgotten(phone, hold.origin.from)) return;
  const { mode, manualOn, scheduleEnabled, ...kept } = fieldsOf(hold.normal);
  const restored = {
    mode,
    scheduleEnabled,
    ...(mode === "MANUAL" && hold.actions.size === 2 && { manualOn }),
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
  if (view.hold) {
    hold.shownAt ??= run.now();
    if (hold.overAt === null || mayHaveForgotten(phone, hold.origin.from)) return;
    return run.report("hold", `${event} as held, though it has shown another mode since`);
  }
  if (!view.config) return;
  if (view.config.mode !== "MANUAL") {
    if (hold.shownAt !== null && view.isLive) hold.overAt ??= run.now();
    return;
  }
  const config = unit.config(index);
  const isLeftToRestore = !behavesAlike({ ...normal, manualOn: config.manualOn }, config);
  if (!isLeftToRestore || !isSameSettings(config, view.config)) return;
  if (hold.foreignChanges.length > 0 || mayHaveForgotten(phone, hold.origin.from)) return;
  run.report("hold", `${event} as normal, though its hold stands`);
}
