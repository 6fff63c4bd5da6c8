import { parseJson, type UnitRequest } from "@relay-control/unit-protocol";

import type { TrackedAction } from "./tracked-action";
import type { TrackedPhone } from "./tracked-phone";
import type { TrackedUnit, UnitState } from "./tracked-unit";

/** A healthy link carries the longest reply, at the smallest MTU, within this. */
const PROMPT_MS = 1000;

/** One request from a phone, and what became of it at both ends. All times are true ones. */
export type Exchange = {
  phone: TrackedPhone;
  /** The unit that it travels to, which need not be the one that the phone meant. */
  unit: TrackedUnit;
  /** Null over Bluetooth. */
  ip: string | null;
  request: UnitRequest;
  /** When its first byte left the phone, and its last. */
  startedAt: number;
  sentAt: number;
  /** The running actions that could have asked for it. */
  actions: TrackedAction[];
  /** Set once the unit has dealt with it. `state` is the unit's just after that. */
  handled?: { at: number; reply: Record<string, unknown>; state: UnitState; isLate: boolean };
  /** Set once a reply has reached the phone, even if the app is suspended. */
  answer?: { at: number; text: () => string; isIntact?: boolean };
};

/** A request that the unit dealt with, and whose reply reached the phone undamaged. */
export type Answered = Required<Exchange>;

export function isAnswered(exchange: Exchange): exchange is Answered {
  const { handled, answer } = exchange;
  if (!handled || !answer) return false;
  if (answer.isIntact === undefined) {
    const text = answer.text();
    const body = text.endsWith("}") ? parseJson(text) : undefined;
    answer.isIntact =
      body instanceof Object && Object.keys(handled.reply).every((key) => key in body);
  }
  return answer.isIntact;
}

/** The unit did as asked, and the phone heard so. */
export function isGranted(exchange: Exchange): exchange is Answered {
  return isAnswered(exchange) && !("err" in exchange.handled.reply);
}

/** As far as the app could tell, it was still on its way when something newer was asked or sent. */
export function wasOverdue(write: Exchange): boolean {
  if (!isAnswered(write) || write.handled.isLate) return true;
  const { phone, unit, startedAt, answer } = write;
  if (phone.interruptionsIn(startedAt, answer.at, ["background"]).length > 0) return true;
  const endedAt = Math.min(...write.actions.map((action) => action.endedAt ?? Infinity));
  if ((phone.lastRead(unit, "getConfig", endedAt)?.startedAt ?? 0) < startedAt) return true;
  const isNewer = (one: Exchange): boolean =>
    changesChannels(one.request) && one.startedAt > startedAt && one.startedAt < answer.at;
  return phone.lastExchange((one) => one.unit === unit && isNewer(one)) !== undefined;
}

/** Nothing went wrong with it, at least by `time`. */
export function wentWell(exchange: Exchange, time: number): boolean {
  if (!exchange.answer)
    return time - exchange.sentAt <= exchange.phone.run.world.link.httpRequestMs;
  const limitMs = exchange.ip ? exchange.phone.run.world.link.httpRequestMs : PROMPT_MS;
  return isGranted(exchange) && exchange.answer.at - exchange.sentAt <= limitMs;
}

export function changesChannels({ op }: UnitRequest): boolean {
  return op === "setChannel" || op === "setManual" || op === "resetChannels";
}

/** Equal for two copies of a request. */
export function contentOf({ request }: Exchange): string {
  return JSON.stringify({ ...request, token: undefined });
}
