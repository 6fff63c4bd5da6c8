import {
  afterWrite,
  applyChanges,
  behavesAlike,
  CHANNEL_INDEXES,
  changesBetween,
  channelAt,
  factorySettings,
  isEmpty,
  POLL_INTERVAL_MS,
  unmetChanges,
  type ChannelChanges,
  type ChannelConfig,
  type ChannelMode,
  type UnitRequest,
} from "@relay-control/unit-protocol";

import type { CancelScope } from "../async/cancel-scope";
import type { Exchange } from "../transport/transport";
import { LATE_WRITE_MS } from "../unit/holds";
import type { UnitParts } from "../unit/unit-parts";
import { channelsOf, type UnitState } from "../unit/unit-state";
import type { ActionResult, Outcome } from "./result";

/** Long enough for one more poll. */
const LAST_LOOK_MS = POLL_INTERVAL_MS + 1000;

/** Something to keep reading the unit for. The first read after `endedAt` is the last word on it. */
type Watch = { scope: CancelScope; endedAt: number };

type Write = Watch & {
  request: UnitRequest;
  sentAt: number;
  /** Its channels as they were when it went out. */
  before: ChannelConfig[];
  /** What the user has asked of each of them since. */
  newer: Map<number, ChannelChanges>;
  /** It went out twice, so seeing it land does not mean that it is no longer on its way. */
  hasTwin: boolean;
};

type OpenResult = Watch & {
  result: ActionResult;
  settle(config: Exchange<"getConfig">): Outcome | undefined;
};

export type LoggedWrite = { acknowledge(): void; forget(): void };

/** A write that landed after newer changes to its channel, and undid some of them. */
export type LateWrite = {
  config: ChannelConfig;
  asked: ChannelChanges;
  /** False if it was seen too late to be told from somebody's own change. */
  isRecent: boolean;
};

function effectOf(request: UnitRequest, config: ChannelConfig): ChannelConfig {
  if (request.op === "setChannel" || request.op === "setManual") return afterWrite(config, request);
  return request.op === "resetChannels" ? { ...config, ...factorySettings(config.index) } : config;
}

function indexesOf(request: UnitRequest): readonly number[] {
  if ("ch" in request) return [request.ch];
  return request.op === "resetChannels" ? CHANNEL_INDEXES : [];
}

/** What a write asks for. Entering Manual, or using its switch, asks for the mode and the toggle. */
function askedBy(request: UnitRequest, config: ChannelConfig): ChannelChanges {
  const after = effectOf(request, config);
  const changes = changesBetween(config, after);
  const setsLoad = after.mode === "MANUAL" && (request.op === "setManual" || "mode" in changes);
  return setsLoad ? { ...changes, mode: after.mode, manualOn: after.manualOn } : changes;
}

/** Whether the write, on a channel that has these changes, takes any of them back. */
function undoes(request: UnitRequest, config: ChannelConfig, changes: ChannelChanges): boolean {
  return !isEmpty(unmetChanges(effectOf(request, applyChanges(config, changes)), changes));
}

/** Whether the channels went from not showing the write to showing it. */
function hasJustLanded(
  request: UnitRequest,
  before: ChannelConfig[],
  now: ChannelConfig[],
): boolean {
  const exactly = (config: ChannelConfig): boolean =>
    isEmpty(changesBetween(config, effectOf(request, config)));
  // Firmware may drop a name or blank a schedule.
  const inEffect = (config: ChannelConfig): boolean =>
    request.op !== "setManual" && behavesAlike(config, effectOf(request, config));
  return [exactly, inEffect].some((shows) => now.every(shows) && !before.every(shows));
}

/**
 * Remembers each write until a config shows it, for a minute at most, and keeps the unit polled
 * meanwhile. Requests carry no number, so one that the network held can land after a newer one.
 */
export class WriteLog {
  private readonly writes = new Set<Write>();
  private readonly openResults = new Set<OpenResult>();
  private readonly warnings = new Map<ActionResult, number>();
  private readonly modesWritten = new Map<number, ChannelMode>();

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
    for (const config of before) {
      this.noteAsked(config.index, askedBy(request, config));
      this.modesWritten.set(config.index, effectOf(request, config).mode);
    }
    for (const earlier of this.writes) earlier.hasTwin ||= isResend && earlier.request === request;
    const fields = { request, sentAt: clock.now(), before, newer: new Map(), hasTwin: false };
    const write = this.watch(this.writes, fields);
    return {
      acknowledge: () => void (write.endedAt = clock.now()),
      forget: () => write.scope.cancel(),
    };
  }

  /** The user's latest word on a channel, which every write still on its way is older than. */
  noteAsked(index: number, changes: ChannelChanges): void {
    for (const { before, newer } of this.writes) {
      if (channelAt(before, index)) newer.set(index, { ...newer.get(index), ...changes });
    }
  }

  /** Whether this phone's last write to the channel left it in this mode. */
  wroteMode({ index, mode }: ChannelConfig): boolean {
    return this.modesWritten.get(index) === mode;
  }

  mayLand(index: number): boolean {
    return [...this.writes].some(({ before }) => channelAt(before, index));
  }

  /** Whether a write that may still land would undo what the user has asked since. */
  mayUndo(index: number): boolean {
    const config = channelAt(channelsOf(this.unit.store.state), index);
    return [...this.writes].some(({ request, newer }) => {
      const asked = newer.get(index);
      return config && asked && undoes(request, config, asked);
    });
  }

  /** Takes the result's warning back once nothing can undo it. */
  clearWarningLater(result: ActionResult, index: number): void {
    this.warnings.set(result, index);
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
    for (const [result, index] of this.warnings) {
      if (this.mayUndo(index)) continue;
      this.warnings.delete(result);
      results.update(result, { mayBeUndone: false });
    }
  }

  private checkLanding(write: Write, state: UnitState, earlier: UnitState): void {
    const { request, newer } = write;
    const formerly = this.configsOf(request, earlier);
    const now = this.configsOf(request, state);
    if (!hasJustLanded(request, formerly, now)) return;
    const ageMs = this.unit.context.clock.now() - write.sentAt;
    const undone = now.flatMap((config): LateWrite[] => {
      const [atSending, lastSeen] = [write.before, formerly].map((all) =>
        channelAt(all, config.index),
      );
      const byAnyone = atSending && lastSeen && changesBetween(atSending, lastSeen);
      const asked = newer.get(config.index) ?? {};
      if (!undoes(request, config, unmetChanges(config, { ...byAnyone, ...asked }))) return [];
      return [{ config, asked, isRecent: ageMs < LATE_WRITE_MS + 2 * LAST_LOOK_MS }];
    });
    // What looks like it may be a newer write of ours, with this one still to come.
    if (undone.length > 0 || (newer.size === 0 && !write.hasTwin)) write.scope.cancel();
    undone.forEach(this.onLateWrite);
  }
}
