import type { ChannelView, UnitSnapshot } from "@relay-control/unit-client";
import { LOCK_SEC, POLL_INTERVAL_MS, REPLY_DEADLINE_MS } from "@relay-control/unit-protocol";

import type { Exchange } from "../records/exchange";
import { isDone } from "../records/tracked-action";
import type { TrackedPhone } from "../records/tracked-phone";
import { isSameSettings, type TrackedUnit } from "../records/tracked-unit";
import { checkHoldIsShown } from "./hold-checker";

/** Three polls may fail before a unit is called offline, and each of them can take 3 s. */
const LIVE_FOR_MS = 5 * POLL_INTERVAL_MS;

/** A poll over either link is through by then. */
const SETTLED_MS = 1000;

type StatusBody = { ac: string; ch: { s: string }[] };

function isSourceOf(
  { status, channels }: UnitSnapshot,
  { request, handled, answer }: Exchange,
): boolean {
  if (request.op !== "status" || !handled || !answer || "err" in handled.reply) return false;
  const reply = handled.reply as StatusBody;
  return reply.ac === status!.ac && channels.every(({ state }, at) => reply.ch[at]?.s === state);
}

/** The tiles that a change which this phone calls done has turned round since `time`. */
function outdatedTiles(
  phone: TrackedPhone,
  unit: TrackedUnit,
  view: UnitSnapshot,
  time: number,
): ChannelView[] {
  const { from, cause, configs, acPresent } = unit.state;
  const isOurs = from > time && cause?.phone === phone && !cause.handled!.isLate;
  if (!isOurs || !cause.actions.every(isDone)) return [];
  const former = unit.states.at(-2)!;
  const before = former.configs;
  // With no `rev`, nothing shows that a status fell between two changes that cancel out.
  const hasNoRev = ["bare", "minimal"].includes(unit.device.conditions.firmware);
  const wasUnread = phone.lastRead(unit, "getConfig", from)?.handled.state !== former;
  if (hasNoRev && (wasUnread || from - former.from < SETTLED_MS)) return [];
  return view.channels.filter(({ isLive, state }, at) => {
    const on = unit.headsOn(configs[at]!, acPresent);
    return isLive && state === (on ? "OFF" : "ON") && on !== unit.headsOn(before[at]!, acPresent);
  });
}

function checkStatus(phone: TrackedPhone, unit: TrackedUnit, view: UnitSnapshot): void {
  const { run } = phone;
  const event = `${phone.name} shows ${unit.name}`;
  const source = phone.lastExchange(
    (one) =>
      // If a unit takes over an address between a status with no `mac` and the config that
      // vouches for it, nothing in either reply gives that away.
      (one.unit === unit ||
        (!one.handled?.reply.mac &&
          Math.abs(unit.movedAt - one.sentAt) <= 2 * REPLY_DEADLINE_MS)) &&
      isSourceOf(view, one),
  );
  if (!source) return run.report("shown", `${event} in a state that it never reported`);
  if (view.connection !== "live") return;
  const { at } = source.handled!;
  const ageMs = run.now() - at;
  if (ageMs > LIVE_FOR_MS) run.report("shown", `${event} as live in a state ${ageMs} ms old`);
  for (const { index } of outdatedTiles(phone, unit, view, at)) {
    run.report("shown", `${event} as live, with channel ${index} as before a confirmed change`);
  }
}

function checkSettings(phone: TrackedPhone, unit: TrackedUnit, view: UnitSnapshot): void {
  const { run } = phone;
  view.channels.forEach(({ config }, at) => {
    if (!config || isSameSettings(config, unit.config(at + 1))) return;
    const event = `${phone.name} shows ${unit.name}, channel ${at + 1}`;
    const held = unit.states.filter(({ configs }) => isSameSettings(config, configs[at]!));
    if (held.length === 0) return run.report("cache", `${event} with settings that it never had`);
    const ageMs = run.now() - held.at(-1)!.until;
    if (view.connection === "live" && ageMs > LIVE_FOR_MS) {
      run.report("mode", `${event} as live, with settings that changed ${ageMs} ms ago`);
    }
  });
}

/** What a phone shows of a unit came from that unit, and lately if it is shown as live. */
export function checkScreen(phone: TrackedPhone, unit: TrackedUnit, view: UnitSnapshot): void {
  if (view.status) checkStatus(phone, unit, view);
  checkSettings(phone, unit, view);
  for (const channel of view.channels) {
    const hold = phone.holdOn(unit, channel.index);
    if (hold) checkHoldIsShown(phone, hold, channel);
  }
}

export function checkLock(phone: TrackedPhone, leftMs: number): void {
  const leftSec = Math.floor(leftMs / 1000);
  if (leftSec > LOCK_SEC) phone.run.report("lock", `${phone.name} shows a lock of ${leftSec} s`);
}
