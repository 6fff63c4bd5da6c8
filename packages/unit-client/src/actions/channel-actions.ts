import {
  applyChanges,
  CHANNEL_INDEXES,
  channelAt,
  isEmpty,
  planSave,
  targetOf,
  unmetChanges,
  type ChannelChanges,
  type SavePreview,
} from "@relay-control/unit-protocol";

import type { CancelScope } from "../async/cancel-scope";
import { tidyName } from "../names";
import { readingOf } from "../unit/select-snapshot";
import type { UnitParts } from "../unit/unit-parts";
import type { ActionQueue } from "./action-queue";
import { planChanges, planOf, planSwitch, RESET_PLAN } from "./channel-plans";
import { ChannelRunner, type ChannelTask } from "./channel-runner";
import { HoldActions } from "./hold-actions";
import { PendingChange } from "./pending-change";
import { changedNothing, type ActionLabel, type ActionResult } from "./result";
import { WriteLog, type LateWrite } from "./write-log";

/** `shown` is the preview that the user saw, or null if there was none to show. */
export type PreviewedChanges = {
  index: number;
  changes: ChannelChanges;
  shown: SavePreview | null;
};

type Tap = { on: boolean; scope: CancelScope; next?: Promise<ActionResult> };

/** What a user can do to a unit's channels. None of these rejects: each ends in a result. */
export class ChannelActions {
  readonly writeLog: WriteLog;
  private readonly runner: ChannelRunner;
  private readonly holds: HoldActions;
  /** By channel, the tap on its switch that has no result yet. */
  private readonly taps = new Map<number, Tap>();

  constructor(
    private readonly unit: UnitParts,
    queue: ActionQueue,
  ) {
    this.writeLog = new WriteLog(unit, (late) => this.takeLateWrite(late));
    this.runner = new ChannelRunner(unit, queue, this.writeLog);
    this.holds = new HoldActions(unit, this.runner, this.writeLog);
  }

  /** Writes only the given fields, merged onto the config as it is just before the write. */
  async save(
    index: number,
    changes: ChannelChanges,
    shown: SavePreview | null,
  ): Promise<ActionResult> {
    const label = { type: "save", channel: this.runner.nameOf(index) } as const;
    const asked =
      changes.name === undefined ? changes : { ...changes, name: tidyName(changes.name) };
    const task = this.taskFor({ index, changes: asked, shown });
    const keepsMode = changes.mode === undefined && changes.manualOn === undefined;
    const [change] = await this.runner.run({ label, keepsMode }, [task]);
    // By its new name, if it has that now.
    const saved = { ...label, channel: this.runner.nameOf(index) };
    const result = this.runner.publish(saved, change!, { asked });
    if (!changedNothing(result.outcome)) this.holds.takeEdit(index, asked);
    return result;
  }

  /** A later tap on the same switch takes this one's place, and they share its result. */
  switchManual(index: number, on: boolean): Promise<ActionResult> {
    const label = { type: "switch", channel: this.runner.nameOf(index), on } as const;
    const task: ChannelTask = { index, plan: (current) => planSwitch(current, on) };
    return this.tap(label, task, on);
  }

  /** "Stop now" and "Run now": moves the contact at once, and keeps it so until `release`. */
  hold(index: number, on: boolean): Promise<ActionResult> {
    return this.holds.hold(index, on);
  }

  /** "Back to normal". */
  release(index: number, shown: SavePreview | null): Promise<ActionResult> {
    return this.holds.release(index, shown);
  }

  /** One action, with a result for each channel. `copyChanges` gives what to pass for one. */
  async copy(sourceName: string, channels: PreviewedChanges[]): Promise<ActionResult[]> {
    const label = { type: "copy", channel: null, sourceName } as const;
    const tasks = channels.map((channel) => this.taskFor(channel));
    const ended = await this.runner.run({ label }, tasks);
    let groupId: number | undefined;
    return channels.map(({ index, changes: asked }, position) => {
      const channel = this.runner.nameOf(index);
      const result = this.runner.publish({ ...label, channel }, ended[position]!, {
        asked,
        groupId,
      });
      groupId = result.groupId;
      this.holds.dropIfReplaced(index, result);
      return result;
    });
  }

  async resetAll(): Promise<ActionResult> {
    const label = { type: "reset" } as const;
    const change = new PendingChange({ plan: () => RESET_PLAN });
    await this.runner.runChanges({ label, keys: CHANNEL_INDEXES, needs: "freshPin" }, [change]);
    return this.runner.publish(label, change);
  }

  private taskFor({ index, changes, shown }: PreviewedChanges): ChannelTask {
    const { name: _name, ...behaviour } = changes;
    return {
      index,
      hasPreview: Object.keys(behaviour).length > 0,
      plan: (current) => {
        const mode = changes.mode ?? current.mode;
        if (changes.manualOn !== undefined && mode !== "MANUAL") return "notManual";
        return planChanges(current, changes, shown, readingOf(this.unit.store.state, index));
      },
    };
  }

  private tap(label: ActionLabel, task: ChannelTask, on: boolean): Promise<ActionResult> {
    const former = this.taps.get(task.index);
    const tap: Tap = { on, scope: this.unit.scope.child() };
    this.taps.set(task.index, tap);
    const result = this.runTap(label, task, tap);
    if (former) former.next = result;
    former?.scope.cancel();
    return result;
  }

  private async runTap(label: ActionLabel, task: ChannelTask, tap: Tap): Promise<ActionResult> {
    const { runner, writeLog } = this;
    const { index } = task;
    const change = (await runner.run({ label, scope: tap.scope }, [task]))[0]!;
    tap.scope.cancel();
    if (tap.next) {
      const last = await tap.next;
      // A tap that changed nothing says nothing of the one that went out before it.
      return changedNothing(last.outcome) && change.hasBegun ? runner.publish(label, change) : last;
    }
    this.taps.delete(index);
    const outcome = change.ending!.outcome;
    const isTakenBack = outcome === "cancelled" || outcome === "notManual";
    if (!changedNothing(outcome) || isTakenBack) return runner.publish(label, change);

    // It never went out, but an earlier tap may have, and then nobody knows how the load is.
    const asked = { mode: "MANUAL", manualOn: tap.on } as const;
    writeLog.noteAsked(index, asked);
    if (!writeLog.mayUndo(index)) return runner.publish(label, change);
    const result = runner.publish(label, change, { outcome: "unconfirmed" });
    writeLog.settleLater(result, ({ reply }) => {
      const config = channelAt(reply.channels, index);
      const isAsAsked = config && isEmpty(unmetChanges(config, asked));
      return isAsAsked && !writeLog.mayUndo(index) ? "done" : undefined;
    });
    return result;
  }

  /** The app never closes a relay by itself, so an Off is all that it sends again. */
  private takeLateWrite({ config, asked, isRecent }: LateWrite): void {
    const { context, store } = this.unit;
    const { index } = config;
    const channel = this.runner.nameOf(index);
    const ac = store.state.status?.reply.ac;
    const isOn =
      (ac !== "LOST" && targetOf(config, true)) || (ac !== "PRESENT" && targetOf(config, false));
    const wantsOff = asked.mode === "MANUAL" && asked.manualOn === false;
    if (!isOn || !wantsOff || !isRecent || this.runner.mayWantOn(index)) {
      const label = { type: "lateWrite", channel } as const;
      return void context.results.add(store.state.saved.record, label, { outcome: "overwritten" });
    }
    const plan: ChannelTask["plan"] = (current) =>
      planOf(current, planSave(current, applyChanges(current, asked)), asked);
    void this.tap({ type: "repeatOff", channel }, { index, plan }, false);
  }
}
