import {
  applyChanges,
  changesBetween,
  effectiveTimeoutSec,
  isBlankSchedule,
  POLL_INTERVAL_MS,
  type ChannelConfig,
  type SavePreview,
} from "@relay-control/unit-protocol";

import type { Exchange } from "../records/exchange";
import { isSameConfig, type Landing, type UnitState } from "../records/tracked-unit";
import { changesOf, HOURS } from "../users/goals";

/** A read counts as made just before a write for this long. One more read may lie between. */
const FRESH_MS = 1500;

/** One poll may be missed. */
const LAST_POLL_MS = 2 * POLL_INTERVAL_MS + FRESH_MS;

/** What the unit held as it answered the phone's read, if that came just before this write. */
export function stateAtRead(write: Exchange, op: "status" | "getConfig"): UnitState | undefined {
  const read = write.phone.lastRead(write.unit, op, write.startedAt);
  return read && write.startedAt - read.answer.at <= FRESH_MS ? read.handled.state : undefined;
}

/** Whether the channel changed between that read and the write, where no client can see it. */
export function lostRace(
  { exchange, before }: Pick<Landing, "exchange" | "before">,
  index: number,
): boolean {
  const read = stateAtRead(exchange, "getConfig")?.configs[index - 1];
  return read !== undefined && !isSameConfig(read, before.configs[index - 1]!);
}

function checkFields(landing: Landing, index: number): void {
  const { exchange, before, after } = landing;
  const [was, is] = [before.configs[index - 1]!, after.configs[index - 1]!];
  const read = stateAtRead(exchange, "getConfig")?.configs[index - 1];
  const hasHad = (field: string, value: unknown): boolean =>
    exchange.unit.changesTo(index).some(({ replaced }) => Reflect.get(replaced, field) === value);
  const isAsked = ([field, value]: [string, unknown]): boolean =>
    exchange.actions.some(({ goal }) => {
      const values = [changesOf(goal, index), ...(goal.sideEffects ?? [])];
      const isRestored = goal.restores?.includes(field) && hasHad(field, value);
      // Firmware may blank a schedule that a hold disables, and the hold then puts it back.
      const isUnblanked = goal.restores && HOURS.includes(field) && isBlankSchedule(was.schedule);
      return (
        isRestored || isUnblanked || values.some((changes) => Reflect.get(changes, field) === value)
      );
    });
  // A value that the phone had just read can only be the loser of one round trip's race.
  const isNew = ([field]: [string, unknown]): boolean => !read || field in changesBetween(read, is);
  const stray = Object.entries(changesBetween(was, is)).filter(
    (one) => !isAsked(one) && isNew(one),
  );
  if (stray.length === 0) return;
  const event = `${exchange.phone.name} set ${stray.join(" and ")}`;
  exchange.phone.run.report("untouched", `${event} on ${exchange.unit.name}, channel ${index}`);
}

function allows(preview: SavePreview, on: boolean, isAtOnce: boolean): boolean {
  if (preview.kind === "outsideSchedule") return !on;
  const mayBeAtOnce = preview.kind === "stays" || preview.atMost || preview.inSec === 0;
  return preview.on === on && (!isAtOnce || mayBeAtOnce);
}

/** The read before a save is of the config, so a change of mains since the last poll is unseen. */
function hasMainsJustChanged({ exchange: { unit, startedAt }, before }: Landing): boolean {
  return unit.states.some(
    ({ until, acPresent }) => acPresent !== before.acPresent && until > startedAt - LAST_POLL_MS,
  );
}

/** A write may open or close a relay, now or after a timeout, only as its whole action would. */
function checkLoad(landing: Landing, index: number): void {
  const { exchange, before, after, moves } = landing;
  const { unit, phone, actions } = exchange;
  const headsOn = (config: ChannelConfig): boolean => unit.headsOn(config, before.acPresent);
  const [was, is] = [before.configs[index - 1]!, after.configs[index - 1]!];
  const move = moves.find(({ ch }) => ch === index);
  const on = move?.closed ?? headsOn(is);
  if ((headsOn(was) === on && headsOn(is) === on) || lostRace(landing, index)) return;

  const event = `${phone.name} turned ${unit.name}, channel ${index} ${on ? "on" : "off"}`;
  const askers = actions.filter(({ goal }) => {
    if (goal.kind === "hold" || goal.kind === "offAgain") return goal.on === on;
    // Where a release takes the load is judged by its preview alone.
    return goal.kind === "release" || headsOn(applyChanges(was, changesOf(goal, index))) === on;
  });
  if (askers.length === 0) return phone.run.report("relay", `${event} unasked`);

  if (hasMainsJustChanged(landing)) return;
  const isAtOnce = move !== undefined && effectiveTimeoutSec(is) === 0;
  if (askers.some(({ goal }) => !goal.preview || allows(goal.preview, on, isAtOnce))) return;
  phone.run.report("preview", `${event}, under ${JSON.stringify(askers[0]!.goal.preview)}`);
}

/** Judges what one write did to each channel. */
export function checkWrite(landing: Landing): void {
  const { exchange, before, after } = landing;
  if (before === after || exchange.actions.length === 0) return;
  after.configs.forEach((config, at) => {
    if (config === before.configs[at]) return;
    checkFields(landing, at + 1);
    checkLoad(landing, at + 1);
  });
}
