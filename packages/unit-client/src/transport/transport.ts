import {
  BUSY_PAUSE_MS,
  holdsPin,
  isRead,
  isRefusal,
  RefusedError,
  UnreadableReplyError,
  type Clock,
  type Operation,
  type ReplyTo,
  type RequestOf,
  type UnitLink,
} from "@relay-control/unit-protocol";

import type { CancelScope } from "../async/cancel-scope";
import type { Priority } from "../async/serial-queue";
import type { Session } from "../auth/session";
import type { Foreground, LogEntry } from "../platform";

export type LinkKind = "wifi" | "bluetooth";

export type SentRequest = {
  link: LinkKind;
  /** Rises with each request sent, on any link. It tells a late reply from a newer one. */
  order: number;
  sentAt: number;
};

export type Exchange<Op extends Operation> = SentRequest & {
  reply: ReplyTo<Op>;
  receivedAt: number;
};

/** Runs in the instant before a request goes out. If it throws, the request stays unsent. */
export type OnSend = (sent: SentRequest) => void;

/** The sole use of a link for a few requests, so that nothing comes between a read and its write. */
export type Turn = {
  link: LinkKind;
  /** A config has named our unit on this link since the link last failed or opened. */
  hasReadConfig: boolean;
  /** Of the most urgent work that waits for the link. */
  waitingPriority(): Priority | undefined;
  send<Op extends Operation>(request: RequestOf<Op>, onSend?: OnSend): Promise<Exchange<Op>>;
};

export type TurnOptions = {
  priority: Priority;
  scope: CancelScope;
  /** The unit that is meant. Unknown only in setup, before the PIN. */
  mac: string | undefined;
};

/** A guarded way to one unit: it queues, adds the token and `mac`, and checks who answers. */
export interface Transport {
  run<Result>(options: TurnOptions, job: (turn: Turn) => Promise<Result>): Promise<Result>;
}

export type ExchangeOptions = TurnOptions & {
  clock: Clock;
  foreground: Foreground;
  log(entry: LogEntry): void;
  session: Session;
  kind: LinkKind;
  /** A read needs no token, except to have a Bluetooth connection admitted. */
  readsWithToken?: boolean;
  onSend?: OnSend;
};

let requestsSent = 0;

/**
 * One request and its reply. A suspended app gets a reply long after it came, and a write must not
 * build on so old a read: one that spans a change of foreground is made again.
 */
export async function exchange<Op extends Operation>(
  link: UnitLink,
  request: RequestOf<Op>,
  options: ExchangeOptions,
): Promise<Exchange<Op>> {
  let mayBeOld = false;
  const stopListening = options.foreground.onChange(() => (mayBeOld = isRead(request)));
  const exchanged = await exchangeOnce<Op>(link, request, options).finally(stopListening);
  return mayBeOld ? exchange<Op>(link, request, options) : exchanged;
}

/** With all that the reply means for the session. */
async function exchangeOnce<Op extends Operation>(
  link: UnitLink,
  request: RequestOf<Op>,
  { clock, log, session, scope, mac, kind, readsWithToken, onSend }: ExchangeOptions,
): Promise<Exchange<Op>> {
  scope.throwIfCancelled();
  const hasPin = holdsPin(request);
  const needsToken = !hasPin && !isRead(request);
  const token = needsToken || (readsWithToken && !hasPin) ? session.token : undefined;
  if (needsToken && token === undefined) throw new RefusedError("BAD_TOKEN");
  const sent = { link: kind, order: (requestsSent += 1), sentAt: clock.now() };
  onSend?.(sent);
  try {
    const addressed = { ...request, token, mac: hasPin || token ? mac : undefined };
    const reply = await link.send<Op>(addressed);
    if ("token" in reply) session.open(reply.token, sent.sentAt);
    return { ...sent, reply, receivedAt: clock.now() };
  } catch (error) {
    if (isRefusal(error, "BAD_TOKEN")) session.revoke(token);
    if (isRefusal(error, "LOCKED")) session.lock(error.retrySec);
    if (error instanceof UnreadableReplyError) {
      const details = error.findings.map(({ field }) => field);
      log({ kind: "unreadableReply", operation: error.operation, details });
    }
    throw error;
  }
}

export async function retryOnceIfBusy<Result>(
  scope: CancelScope,
  attempt: () => Promise<Result>,
): Promise<Result> {
  try {
    return await attempt();
  } catch (error) {
    if (!isRefusal(error, "BUSY")) throw error;
    await scope.sleep(BUSY_PAUSE_MS);
    return attempt();
  }
}

/** The `mac` that a reply names, if it names one. */
export function macIn(reply: ReplyTo<Operation>): string | null {
  return "mac" in reply ? reply.mac : null;
}

export function isConfig(exchanged: Exchange<Operation>): exchanged is Exchange<"getConfig"> {
  return "hasPin" in exchanged.reply;
}
