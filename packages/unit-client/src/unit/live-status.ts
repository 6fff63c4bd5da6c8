import {
  localWallTime,
  MINUTE_MS,
  parseWallTime,
  POLL_INTERVAL_MS,
  type ChannelSighting,
  type StatusReply,
  type WallTime,
} from "@relay-control/unit-protocol";

import type { Exchange } from "../access/route";
import { bestPollTime, trackCountdown, type Countdown } from "./countdown";
import type { UnitStatus } from "./snapshot";

const CLOCK_WARNING_MINUTES = 3;
const CLOCK_JUMP_MS = 5000;

/** One status reply, with what the replies before it add about its countdowns. */
export class LiveStatus {
  readonly order: number;
  readonly summary: UnitStatus;
  private readonly reply: StatusReply;
  private readonly countdowns = new Map<number, Countdown>();

  constructor(exchanged: Exchange<"status">, previous: LiveStatus | null) {
    const { reply, order, receivedAt } = exchanged;
    const { ac, rssi, synced } = reply;
    const time = parseWallTime(reply.time);
    const minutesAhead = (time - localWallTime(receivedAt)) / MINUTE_MS;
    const isOff = synced && Math.abs(minutesAhead) >= CLOCK_WARNING_MINUTES;
    const clockAheadMinutes = isOff ? Math.round(minutesAhead) : null;

    this.order = order;
    this.reply = reply;
    this.summary = { ac, rssi, time, synced, clockAheadMinutes, fetchedAt: receivedAt };
    for (const { i, s, r } of reply.ch) {
      if (s !== "PENDING") continue;
      this.countdowns.set(i, trackCountdown(previous?.countdowns.get(i), r, exchanged));
    }
  }

  get rev(): string | undefined {
    return this.reply.rev;
  }

  sighting(channel: number): ChannelSighting | null {
    const { ac, time, synced } = this.summary;
    const seen = this.reply.ch.find(({ i }) => i === channel);
    return seen ? { s: seen.s, r: seen.r, ac, time, synced } : null;
  }

  switchesAt(channel: number): number | null {
    return this.countdowns.get(channel)?.shownEnd ?? null;
  }

  nextPollAt(lastPollAt: number): number {
    const due = lastPollAt + POLL_INTERVAL_MS;
    const wishes = [...this.countdowns.values()].map((one) => bestPollTime(one, lastPollAt, due));
    return Math.min(due, ...wishes);
  }

  /** Whether a newer reply tells the same story, so that showing it would change no state. */
  isContinuedBy({ reply, receivedAt }: Exchange<"status">): boolean {
    const story = ({ mac, ac, synced, ch }: StatusReply): string =>
      [mac, ac, synced, ...ch.map(({ i, s }) => i + s)].join();
    const expected: WallTime = this.summary.time + receivedAt - this.summary.fetchedAt;
    return (
      story(reply) === story(this.reply) &&
      Math.abs(parseWallTime(reply.time) - expected) < CLOCK_JUMP_MS
    );
  }
}
