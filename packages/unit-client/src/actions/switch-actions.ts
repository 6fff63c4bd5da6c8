import {
  applyChanges,
  changesBetween,
  channelAt,
  isEmpty,
  planSave,
  targetOf,
  unmetChanges,
} from "@relay-control/unit-protocol";

import type { CancelScope } from "../async/cancel-scope";
import type { UnitParts } from "../unit/unit-parts";
import { planOf, planSwitch } from "./channel-plans";
import type { ChannelRunner, ChannelTask } from "./channel-runner";
import { restoreOf, type HoldActions } from "./hold-actions";
import type { ChangeProgress } from "./change-progress";
import {
  changedNothing,
  isSwitchingOff,
  type ActionLabel,
  type ActionResult,
  type ChannelName,
} from "./result";
import type { LateWrite, WriteLog } from "./write-log";

const MANUAL_OFF = { mode: "MANUAL", manualOn: false } as const;

type Tap = { scope: CancelScope; next?: Promise<ActionResult> };

/** Works a Manual channel's switch, so that the user's last word on it wins. */
export class SwitchActions {
  /** By channel, the tap that has no result yet. */
  private readonly taps = new Map<number, Tap>();

  constructor(
    private readonly unit: UnitParts,
    private readonly runner: ChannelRunner,
    private readonly writeLog: WriteLog,
    private readonly holds: HoldActions,
  ) {}

  tap(index: number, on: boolean): Promise<ActionResult> {
    const label = { type: "switch", channel: this.runner.nameOf(index), on } as const;
    return this.replaceTap(label, { index, plan: (current) => planSwitch(current, on) });
  }

  /** The app never closes a relay by itself, so an Off is all that it sends again. */
  takeLateWrite(late: LateWrite): void {
    const channel = this.runner.nameOf(late.config.index);
    if (this.hasUndoneOff(late)) {
      return void this.replaceTap({ type: "repeatOff", channel }, this.repeatOffTask(late));
    }
    this.holds.takeLateWrite(late);
    this.tellOfLateWrite(channel);
  }

  private tellOfLateWrite(channel: ChannelName): void {
    const { context, store } = this.unit;
    const label = { type: "lateWrite", channel } as const;
    context.results.add(store.state.saved.record, label, { outcome: "overwritten" });
  }

  private hasUndoneOff({ lastSeen, config, asked, isOurs }: LateWrite): boolean {
    const ac = this.unit.store.state.status?.reply.ac;
    const isOn =
      (ac !== "LOST" && targetOf(config, true)) || (ac !== "PRESENT" && targetOf(config, false));
    const askedOff = asked.mode === "MANUAL" && asked.manualOn === false;
    // Another phone's change since then is a newer word, and so is an action under way here.
    const stoodOff = isEmpty(unmetChanges(lastSeen, MANUAL_OFF));
    return isOn && askedOff && stoodOff && isOurs && !this.runner.mayWantOn(config.index);
  }

  /** Puts back what the late write changed. A load that was held is held again. */
  private repeatOffTask({ earlier, lastSeen, config }: LateWrite): ChannelTask {
    const { index, mode } = config;
    const { name: _name, ...changed } = changesBetween(config, lastSeen);
    const putBack: ChannelTask["plan"] = (now) => {
      // A save that went ahead of it is a newer word on the rest.
      const asked = { ...(isEmpty(changesBetween(config, now)) && changed), ...MANUAL_OFF };
      return planOf(now, planSave(now, applyChanges(now, asked)), asked);
    };
    const task = restoreOf(earlier, index)
      ? this.holds.taskFor(index, false)
      : { index, plan: putBack };
    return { ...task, plan: (now) => (now.mode === mode ? task.plan(now) : "notManual") };
  }

  private replaceTap(label: ActionLabel, task: ChannelTask): Promise<ActionResult> {
    const former = this.taps.get(task.index);
    const tap: Tap = { scope: this.unit.scope.child() };
    this.taps.set(task.index, tap);
    const result = this.run(label, task, tap);
    if (former) former.next = result;
    former?.scope.cancel();
    return result;
  }

  private async run(label: ActionLabel, task: ChannelTask, tap: Tap): Promise<ActionResult> {
    const { runner } = this;
    const change = (await runner.run({ label, scope: tap.scope }, [task]))[0]!;
    tap.scope.cancel();
    if (tap.next) {
      if (label.type === "repeatOff") this.tellOfLateWrite(label.channel);
      const last = await tap.next;
      // A tap that changed nothing says nothing of the one that went out before it.
      return changedNothing(last.outcome) && change.hasBegun ? runner.publish(label, change) : last;
    }
    this.taps.delete(task.index);
    const { outcome } = change.ending!;
    const asked = { mode: "MANUAL", manualOn: !isSwitchingOff(label) } as const;
    const isUnsent = changedNothing(outcome) && outcome !== "cancelled" && outcome !== "notManual";
    return isUnsent && isSwitchingOff(label)
      ? this.publishUnsentOff(label, change, task.index)
      : runner.publish(label, change, { asked });
  }

  /** It is the last word all the same. If an On went out before it, nobody knows how the load is. */
  private publishUnsentOff(
    label: ActionLabel,
    change: ChangeProgress,
    index: number,
  ): ActionResult {
    const { runner, writeLog } = this;
    writeLog.noteAsked(index, MANUAL_OFF);
    if (!writeLog.mayUndo(index)) return runner.publish(label, change);
    const result = runner.publish(label, change, { outcome: "unconfirmed" });
    writeLog.settleLater(result, ({ reply }) => {
      const config = channelAt(reply.channels, index);
      const isOff = config && isEmpty(unmetChanges(config, MANUAL_OFF));
      return isOff && !writeLog.mayUndo(index) ? "done" : undefined;
    });
    return result;
  }
}
