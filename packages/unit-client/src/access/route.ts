import {
  BUSY_PAUSE_MS,
  holdsPin,
  isRefusal,
  REPLY_DEADLINE_MS,
  sleep,
  type Clock,
  type Operation,
  type ReplyTo,
  type RequestOf,
  type UnitLink,
} from "@relay-control/unit-protocol";

import type { Deadline } from "../support/deadline";
import type { Priority } from "../support/lane";
import type { Session } from "./session";
import { Unreached } from "./unreached";

export type LinkKind = "wifi" | "bluetooth";

export type SendOptions = {
  /** Urgent unless said otherwise. */
  priority?: Priority;
  /** The request is not sent once this is over. */
  deadline?: Deadline;
  /** Nor is it sent once this says no. */
  isWanted?: () => boolean;
  onSend?: () => void;
};

export function isCalledOff({ deadline, isWanted }: SendOptions): boolean {
  return deadline?.isOver === true || isWanted?.() === false;
}

/** A request that took longer sat out a suspended app, and its fate says nothing about now. */
export const STALE_AFTER_MS = REPLY_DEADLINE_MS * 2;

export type Exchange<Op extends Operation> = {
  reply: ReplyTo<Op>;
  /** Rises with each request sent, on any link. It tells a late reply from a newer one. */
  order: number;
  sentAt: number;
  receivedAt: number;
};

/** A guarded way to one unit: it queues, adds the token and `mac`, and checks who answers. */
export interface Route {
  readonly kind: LinkKind;
  /** Resolves once a PIN or a change could go out at once. */
  prepare(options?: SendOptions): Promise<void>;
  /** Rejects with `Unreached`, a `UnitRefusal` or a `LinkFault`. */
  send<Op extends Operation>(request: RequestOf<Op>, options?: SendOptions): Promise<Exchange<Op>>;
}

export type Sender = { clock: Clock; session: Session; mac: string | undefined };

let requestsSent = 0;

/** One request and its reply, with all that they mean for the session. */
export async function exchange<Op extends Operation>(
  link: UnitLink,
  request: RequestOf<Op>,
  { clock, session, mac }: Sender,
  options: SendOptions & { withToken: boolean },
): Promise<Exchange<Op>> {
  if (isCalledOff(options)) throw new Unreached();
  const hasPin = holdsPin(request);
  const token = options.withToken && !hasPin ? session.token : undefined;
  const order = (requestsSent += 1);
  const sentAt = clock.now();
  options.onSend?.();
  try {
    const reply = await link.send<Op>({
      ...request,
      token,
      mac: hasPin || token ? mac : undefined,
    });
    if ("token" in reply) session.open(reply.token, sentAt);
    return { reply, order, sentAt, receivedAt: clock.now() };
  } catch (error) {
    if (isRefusal(error, "BAD_TOKEN")) session.revoke(token);
    if (isRefusal(error, "LOCKED")) session.lock(error.retrySec);
    throw error;
  }
}

export async function retryOnceIfBusy<Result>(
  clock: Clock,
  attempt: () => Promise<Result>,
): Promise<Result> {
  try {
    return await attempt();
  } catch (error) {
    if (!isRefusal(error, "BUSY")) throw error;
    await sleep(clock, BUSY_PAUSE_MS);
    return attempt();
  }
}

/** The `mac` that a reply names, if it names one. */
export function macIn(reply: ReplyTo<Operation>): string | undefined {
  return "mac" in reply ? reply.mac : undefined;
}

export function isConfig(exchanged: Exchange<Operation>): exchanged is Exchange<"getConfig"> {
  return "hasPin" in exchanged.reply;
}
