import {
  BUSY_PAUSE_MS,
  CONFIRM_DEADLINE_MS,
  isRefusal,
  POLL_INTERVAL_MS,
} from "@relay-control/unit-protocol";

import { CancelledError, type CancelScope } from "../async/cancel-scope";
import { hadNoEffect, isUnexpected, needsNewPin, NotDeliveredError } from "../errors";
import type { Turn } from "../transport/transport";
import { readConfig, readStatusAndConfig } from "../unit/read-unit";
import { readingOf } from "../unit/select-snapshot";
import type { UnitParts } from "../unit/unit-parts";
import type { Action } from "./action-queue";
import type { ChangeProgress, PlannedWrite, SentWrite } from "./change-progress";
import { endingOf } from "./result";
import { indexesOf } from "./write-effects";
import type { LoggedWrite, WriteLog } from "./write-log";

const READ_AGAIN_MS = 750;
/** On a link that is slower, the read-back must not wait behind a status. */
const QUICK_REPLY_MS = 1000;
const FRESH_STATUS_MS = POLL_INTERVAL_MS + 200;

export type ConfirmedWriteOptions = {
  unit: UnitParts;
  writeLog: WriteLog;
  action: Action;
  /** It switches a load off, and so goes ahead of all else that waits for the link. */
  goesFirst?: boolean;
  /** A later action on the same channel waits to switch its load off. */
  isOffWaiting?(): boolean;
  onSending?(): void;
};

/**
 * Carries out changes in rounds. A round is one turn on a link: it reads the config, which confirms
 * the last round's writes, and straight after that sends each change's next write. An
 * acknowledgement alone proves nothing.
 */
class ConfirmedWrite {
  /** The channels whose contacts the last round may have moved, if it was acknowledged quickly. */
  private written: number[] = [];
  private pauseMs = 0;
  /** The last round ended with writes out, and neither confirmed nor sent any. */
  private isStalled = false;
  private hasTriedBluetooth = false;
  private hasMetOtherUnit = false;
  private readonly startedAt: number;

  constructor(
    private readonly options: ConfirmedWriteOptions,
    private readonly changes: ChangeProgress[],
    private readonly scope: CancelScope,
  ) {
    this.startedAt = this.now;
  }

  private get now(): number {
    return this.options.unit.context.clock.now();
  }

  private get open(): ChangeProgress[] {
    return this.changes.filter(({ ending }) => !ending);
  }

  private get isAwaiting(): boolean {
    return this.open.some(({ sent }) => sent);
  }

  async run(): Promise<void> {
    const { unit, goesFirst } = this.options;
    const { scope } = this;
    // Anybody's read will do, so a write never waits behind our other actions to be confirmed.
    scope.onCancel(
      unit.store.subscribe(({ config }, before) => {
        if (config && config !== before.config) this.changes.forEach((one) => one.check(config));
        this.review();
      }),
    );
    for (;;) {
      const wasAwaiting = this.isAwaiting;
      const priority = goesFirst && !wasAwaiting ? "first" : "user";
      // The round after a silence takes whichever link answers. Only then is Bluetooth insisted on.
      const insists = this.pauseMs > 0 && !this.hasTriedBluetooth && this.open.some(mayResend);
      this.hasTriedBluetooth ||= insists;
      if (!insists && this.pauseMs > 0) await scope.sleep(this.pauseMs);
      this.pauseMs = READ_AGAIN_MS;
      await unit.links
        .run({ priority, scope, only: insists ? "bluetooth" : undefined }, (turn) =>
          this.round(turn),
        )
        .catch((error: unknown) => this.takeError(error));
      this.isStalled = this.open.every(
        ({ sent }) => sent && (this.pauseMs > 0 || sent.answer === "none"),
      );
      this.review();
      scope.throwIfCancelled();
    }
  }

  private review(): void {
    const mustGiveWay = this.isStalled && this.options.isOffWaiting?.();
    if (this.open.length === 0 || mustGiveWay) this.scope.cancel();
    else if (!this.isAwaiting) this.scope.setDeadline(Infinity);
  }

  private takeError(error: unknown): void {
    if (this.isAwaiting && !isUnexpected(error)) return;
    // A write that met another unit did nothing, and ours may have been found meanwhile.
    if (!(error instanceof NotDeliveredError) || this.pauseMs > 0 || this.hasMetOtherUnit)
      throw error;
    this.hasMetOtherUnit = true;
  }

  private async round(turn: Turn): Promise<void> {
    const { store } = this.options.unit;
    const roundStartedAt = this.now;
    const written = this.written.splice(0);
    this.options.onSending?.();
    await (written.length > 0
      ? readStatusAndConfig(turn, store, written)
      : readConfig(turn, store));
    if (this.open.some((change) => this.lacksReading(change, roundStartedAt))) {
      await readStatusAndConfig(turn, store);
    }
    this.scope.throwIfCancelled();
    const config = store.state.config!.reply;
    for (const change of this.open) {
      if (change.sent && (await change.write?.probe?.(turn, config))) change.confirm(config);
    }

    const due = this.open.map((change) => ({ change, write: change.next(config, turn.link) }));
    const hasBegun = this.changes.some((change) => change.hasBegun);
    // One preview covered them all, so none goes out if any of it no longer holds.
    if (!hasBegun && due.some(({ change }) => change.ending?.outcome === "previewChanged")) {
      return this.changes.forEach((change) => change.stop({ outcome: "previewChanged" }));
    }
    // The user's wait for a verdict began with the read, as far as that was quick.
    const deadlineMs = CONFIRM_DEADLINE_MS - Math.min(this.now - roundStartedAt, QUICK_REPLY_MS);
    let isQuick = true;
    for (const { change, write } of due) {
      if (!write) continue;
      // Between the channels of a copy. The rest are planned again in the next round.
      if (this.isAwaiting && turn.waitingPriority() === "first") break;
      const sentAt = this.now;
      await this.send(turn, change, write, deadlineMs);
      isQuick &&= this.now - sentAt < QUICK_REPLY_MS;
    }
    this.written = due.flatMap(({ change, write }) =>
      isQuick && change.sent && write && !write.isUnseen ? indexesOf(write.request) : [],
    );
  }

  /** A preview is judged on the state as it is after the PIN, and under the settings just read. */
  private lacksReading(
    { hasBegun, options: { readsChannel } }: ChangeProgress,
    at: number,
  ): boolean {
    if (hasBegun || readsChannel === undefined) return false;
    const { state } = this.options.unit.store;
    const oldestUsable = this.options.action.pin ? this.startedAt : at - FRESH_STATUS_MS;
    return !readingOf(state, readsChannel) || (state.status?.receivedAt ?? 0) < oldestUsable;
  }

  private async send(
    turn: Turn,
    change: ChangeProgress,
    write: PlannedWrite,
    deadlineMs: number,
  ): Promise<void> {
    const former = change.sent;
    let sent = null as SentWrite | null;
    let logged = null as LoggedWrite | null;
    try {
      await turn.send(write.request, (request) => {
        change.options.beforeWrite?.();
        this.pauseMs = 0;
        this.isStalled = false;
        logged = this.options.writeLog.add(write.request, former !== null);
        sent = change.sent = { ...request, answer: "awaited", isResent: former !== null };
        if (!former) this.scope.setDeadline(deadlineMs);
      });
      if (sent) sent.answer = "acknowledged";
      logged?.acknowledge();
    } catch (error) {
      if (sent) sent.answer = "none";
      if (!hadNoEffect(error)) throw error;
      logged?.forget();
      if (change.sent === sent) change.sent = former && { ...former, isResent: true };
      if (error instanceof NotDeliveredError || needsNewPin(error)) throw error;
      if (former) return;
      // Once more after a pause, and by then on a config that is read anew.
      if (isRefusal(error, "BUSY") && (change.timesBusy += 1) === 1) this.pauseMs = BUSY_PAUSE_MS;
      else change.stop(endingOf(error));
    }
  }
}

function mayResend(change: ChangeProgress): boolean {
  return change.mayResend;
}

/**
 * Resolves once each change has ended or the time to confirm is up, which leaves it to the caller
 * to `stop` the rest. Rejects only while no write is out.
 */
export async function writeAndConfirm(
  options: ConfirmedWriteOptions,
  changes: ChangeProgress[],
): Promise<void> {
  const { action } = options;
  await action.withToken(() =>
    action.scope
      .run((scope) => new ConfirmedWrite(options, changes, scope).run())
      .catch((error: unknown) => {
        if (!(error instanceof CancelledError) || action.scope.isCancelled) throw error;
      }),
  );
}
