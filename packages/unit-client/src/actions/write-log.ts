import { dequal } from "dequal/lite";

import {
  changesBetween,
  channelAt,
  POLL_INTERVAL_MS,
  unmetChanges,
  type Cancel,
  type ChannelChanges,
  type ChannelConfig,
  type UnitRequest,
} from "@relay-control/unit-protocol";

import type { CancelScope } from "../async/cancel-scope";
import type { Exchange } from "../transport/transport";
import { LATE_WRITE_MS } from "../unit/holds";
import type { UnitParts } from "../unit/unit-parts";
import { channelsOf, type UnitState } from "../unit/unit-state";
import type { ActionResult, Outcome } from "./result";
import { askedBy, effectOf, indexesOf, NAME_ONLY, signOfLanding, undoes } from "./write-effects";

/** Long enough for one more poll. */
const LAST_LOOK_MS = POLL_INTERVAL_MS + 1000;

/** Something to keep reading the unit for. The first read after `endedAt` is the last word on it. */
type Watch = { scope: CancelScope; endedAt: number };

type Ask = { index: number; changes: ChannelChanges };

type Write = Watch & {
  request: UnitRequest;
  sentAt: number;
  /** Its channels as they were when it went out. */
  before: ChannelConfig[];
  /** What the user has asked of them since, oldest first. */
  newer: Set<Ask>;
  /** It went out twice, so seeing it land does not mean that it is no longer on its way. */
  hasTwin: boolean;
};

type OpenResult = Watch & {
  result: ActionResult;
  settle(config: Exchange<"getConfig">): Outcome | undefined;
};

/** `forget` is for a write that certainly did nothing, and so is nobody's last word. */
export type LoggedWrite = { acknowledge(): void; forget(): void };

/** A write that landed after newer changes to its channel, and undid some of them. */
export type LateWrite = {
  request: UnitRequest;
  /** The unit as it was last seen before, and the channel then and now. */
  earlier: UnitState;
  lastSeen: ChannelConfig;
  config: ChannelConfig;
  asked: ChannelChanges;
  /** False if it was seen too late, or by too little, to be told from somebody's own change. */
  isOurs: boolean;
};

function askedSince({ newer }: Write, index: number): ChannelChanges {
  const asks = [...newer].filter((ask) => ask.index === index);
  return Object.assign({}, ...asks.map(({ changes }) => changes));
}

/**
 * Remembers each write until a config shows it, for a minute at most, and keeps the unit polled
 * meanwhile. Requests carry no number, so one that the network held can land after a newer one.
 */
export class WriteLog {
  private readonly writes = new Set<Write>();
  private readonly openResults = new Set<OpenResult>();
  private readonly warnings = new Map<ActionResult, readonly number[]>();
  private outUntilLastRead: UnitRequest[] = [];

  constructor(
    private readonly unit: UnitParts,
    private readonly onLateWrite: (late: LateWrite) => void,
  ) {
    unit.store.subscribe((state, before) => {
      if (state.config !== before.config || state.status !== before.status)
        this.review(state, before);
    });
  }

  add(request: UnitRequest, isResend: boolean): LoggedWrite {
    const { clock } = this.unit.context;
    const before = this.configsOf(request, this.unit.store.state);
    const takeBack = before.map((config) => this.noteAsked(config.index, askedBy(request, config)));
    for (const earlier of this.writes) earlier.hasTwin ||= isResend && earlier.request === request;
    const fields = { request, sentAt: clock.now(), before, newer: new Set<Ask>(), hasTwin: false };
    const write = this.watch(this.writes, fields);
    return {
      acknowledge: () => void (write.endedAt = clock.now()),
      forget() {
        write.scope.cancel();
        for (const undo of takeBack) undo();
      },
    };
  }

  /** The user's latest word on a channel, which every write still on its way is older than. */
  noteAsked(index: number, changes: ChannelChanges): Cancel {
    const ask = { index, changes };
    const older = [...this.writes].filter(({ before }) => channelAt(before, index));
    for (const { newer } of older) newer.add(ask);
    return () => older.forEach(({ newer }) => newer.delete(ask));
  }

  /** Whether a write of ours that was out until the last read sets the channel's present mode. */
  wroteMode(config: ChannelConfig): boolean {
    const { index, mode } = config;
    return this.outUntilLastRead.some(
      (request) =>
        indexesOf(request).includes(index) &&
        effectOf(request, { ...config, mode: "MANUAL" }).mode === mode,
    );
  }

  mayLand(index: number): boolean {
    return [...this.writes].some(({ before }) => channelAt(before, index));
  }

  /** Whether a write that may still land would undo what the user has asked since. */
  mayUndo(index: number): boolean {
    const config = channelAt(channelsOf(this.unit.store.state), index);
    return [...this.writes].some(
      (write) => config && undoes(write.request, config, askedSince(write, index)),
    );
  }

  /** Takes the result's warning back once nothing can undo it. */
  clearWarningLater(result: ActionResult, indexes: readonly number[]): void {
    this.warnings.set(result, indexes);
  }

  /** Updates an open result once `settle` gives another outcome for a later config. */
  settleLater(result: ActionResult, settle: OpenResult["settle"]): void {
    this.watch(this.openResults, { result, settle });
  }

  private configsOf(request: UnitRequest, state: UnitState): ChannelConfig[] {
    return channelsOf(state).filter(({ index }) => indexesOf(request).includes(index));
  }

  private watch<Fields>(watches: Set<Fields & Watch>, fields: Fields): Fields & Watch {
    const { context, monitor } = this.unit;
    const scope = this.unit.scope.child();
    const watch = { ...fields, scope, endedAt: Infinity };
    const stopPolling = monitor.watch("listed");
    watches.add(watch);
    scope.onCancel(stopPolling);
    scope.onCancel(() => watches.delete(watch));
    // By a timer, since setting the phone's clock must not cut the minute short.
    scope.after(LATE_WRITE_MS, () => {
      watch.endedAt = Math.min(watch.endedAt, context.clock.now());
      scope.after(LAST_LOOK_MS, stopPolling);
    });
    return watch;
  }

  private review(state: UnitState, before: UnitState): void {
    const { config, status } = state;
    if (!config) return;
    const { results } = this.unit.context;
    // A status comes alone only when its `rev` vouches for the config.
    const lookedAt = Math.max(config.sentAt, status?.sentAt ?? 0);
    this.outUntilLastRead = [...this.writes].map(({ request }) => request);
    for (const write of Array.from(this.writes)) {
      this.checkLanding(write, state, before);
      if (lookedAt >= write.endedAt) write.scope.cancel();
    }
    for (const { result, settle, scope, endedAt } of this.openResults) {
      const outcome = settle(config) ?? result.outcome;
      if (outcome !== result.outcome) results.update(result, { outcome }, true);
      else if (lookedAt < endedAt) continue;
      else if (outcome === "unconfirmed") results.update(result, { outcome: "missing" });
      scope.cancel();
    }
    for (const [result, indexes] of this.warnings) {
      if (indexes.some((index) => this.mayUndo(index))) continue;
      this.warnings.delete(result);
      results.update(result, { mayBeUndone: false });
    }
  }

  private checkLanding(write: Write, state: UnitState, earlier: UnitState): void {
    const { request, newer } = write;
    const formerly = this.configsOf(request, earlier);
    const now = this.configsOf(request, state);
    const sign = signOfLanding(request, formerly, now);
    if (sign === 0) return;
    // If a newer write shows as well, it is rather that one which has landed, and this may still come.
    const isLookalike = ({ request: other, sentAt }: Write): boolean =>
      sentAt > write.sentAt &&
      other.op === request.op &&
      dequal(indexesOf(other), indexesOf(request)) &&
      signOfLanding(other, formerly, now) >= sign;
    if ([...this.writes].some(isLookalike)) return;
    const ageMs = this.unit.context.clock.now() - write.sentAt;
    const isOurs = sign > NAME_ONLY && ageMs < LATE_WRITE_MS + 2 * LAST_LOOK_MS;
    const undone = now.flatMap((config): LateWrite[] => {
      const lastSeen = channelAt(formerly, config.index) ?? config;
      const byAnyone = changesBetween(channelAt(write.before, config.index) ?? lastSeen, lastSeen);
      const asked = askedSince(write, config.index);
      // Outside Manual the toggle is out of sight, and moves nothing.
      const isHarmless = request.op === "setManual" && config.mode !== "MANUAL";
      const lost = unmetChanges(config, { ...byAnyone, ...asked });
      // Firmware that keeps no names has lost none to this write.
      if (config.name !== effectOf(request, config).name) delete lost.name;
      const isUndone = sign > NAME_ONLY ? undoes(request, config, lost) : "name" in lost;
      if (isHarmless || dequal(config, lastSeen) || !isUndone) return [];
      return [{ request, earlier, lastSeen, config, asked, isOurs }];
    });
    // What looks like it may be a newer write of ours, with this one still to come.
    const isOver = undone.length > 0 || (newer.size === 0 && !write.hasTwin);
    if (isOver && sign > NAME_ONLY) write.scope.cancel();
    undone.forEach(this.onLateWrite);
  }
}
