import {
  behaviourOf,
  channelAt,
  fieldsOf,
  heldConfig,
  planHold,
  type ChannelChanges,
  type ChannelConfig,
  type ChannelFields,
  type SavePreview,
  type UnitRequest,
} from "@relay-control/unit-protocol";

import { isHeld, isLongSinceWritten } from "../unit/holds";
import { readingOf } from "../unit/select-snapshot";
import type { UnitParts } from "../unit/unit-parts";
import { channelsOf, type UnitState } from "../unit/unit-state";
import { planChanges, planOf } from "./channel-plans";
import type { ChannelRunner, ChannelTask } from "./channel-runner";
import { hasTaken, type ActionResult } from "./result";
import type { LateWrite, WriteLog } from "./write-log";

/** What "Back to normal" would write. Undefined unless the channel is held. */
export function restoreOf(state: UnitState, index: number): ChannelChanges | undefined {
  const hold = channelAt(state.saved.holds, index);
  const config = channelAt(channelsOf(state), index);
  return hold && config && isHeld(hold, config) ? hold.restore : undefined;
}

/** All but the name of the channel as it is when it is not held. */
function normalFields(state: UnitState, config: ChannelConfig): Omit<ChannelFields, "name"> {
  const { name: _name, ...fields } = fieldsOf(config);
  return { ...fields, ...restoreOf(state, config.index) };
}

/** Holds a load on or off in Manual, and remembers on the phone how to put the channel back. */
export class HoldActions {
  private readonly ownWrites = new WeakSet<UnitRequest>();

  constructor(
    private readonly unit: UnitParts,
    private readonly runner: ChannelRunner,
    private readonly writeLog: WriteLog,
  ) {
    unit.store.subscribe((state, before) => {
      if (state.saved.cache !== before.saved.cache) this.tellOfEndedHolds(state, before);
      if (state.config !== before.config) this.settleOldHolds(state);
    });
  }

  async hold(index: number, on: boolean): Promise<ActionResult> {
    const label = { type: "hold", channel: this.runner.nameOf(index), on } as const;
    const [change] = await this.runner.run({ label }, [this.taskFor(index, on)]);
    if (!this.writeLog.mayLand(index)) this.unit.store.dispatch({ type: "holdSettled", index });
    return this.runner.publish(label, change!, { asked: { mode: "MANUAL", manualOn: on } });
  }

  taskFor(index: number, on: boolean): ChannelTask {
    const { store } = this.unit;
    let restore: ChannelChanges | null = null;
    return {
      index,
      plan: (current) => {
        const fields = normalFields(store.state, current);
        // A hold that stopped halfway has left the channel without its timeout.
        const { timeoutSource, timeoutSec } = fields;
        const time = store.state.status?.reply.time ?? null;
        const held = heldConfig({ ...current, timeoutSource, timeoutSec }, on, time);
        const writes = planHold(current, held);
        const changesSettings = writes.some(({ op }) => op === "setChannel");
        restore = changesSettings || restoreOf(store.state, index) ? fields : null;
        for (const write of writes) this.ownWrites.add(write);
        return planOf(current, writes, behaviourOf(held));
      },
      beforeWrite: () => restore && store.commit({ type: "holdWritten", index, restore }, "holds"),
    };
  }

  /** A hold's write that lands late holds the channel anew, so that there is a way back from it. */
  takeLateWrite({ request, earlier, lastSeen }: LateWrite): void {
    if (request.op !== "setChannel" || !this.ownWrites.has(request)) return;
    const restore = normalFields(earlier, lastSeen);
    this.unit.store.dispatch({ type: "holdWritten", index: lastSeen.index, restore });
  }

  async release(index: number, shown: SavePreview | null): Promise<ActionResult> {
    const { store } = this.unit;
    const label = { type: "release", channel: this.runner.nameOf(index) } as const;
    const task: ChannelTask = {
      index,
      hasPreview: true,
      plan(current) {
        const restore = restoreOf(store.state, index);
        // The hold has ended meanwhile, which has a result of its own.
        if (!restore) return "cancelled";
        return planChanges(current, restore, shown, readingOf(store.state, index));
      },
    };
    const [change] = await this.runner.run({ label }, [task]);
    const result = this.runner.publish(label, change!);
    this.dropIfReplaced(index, result);
    return result;
  }

  /** What the user saves during a hold is the new normal, also where it looks like the hold's own. */
  takeEdit(index: number, changes: ChannelChanges, result: ActionResult): void {
    if (!hasTaken(result.outcome)) return;
    this.unit.store.dispatch({ type: "holdEdited", index, fields: Object.keys(changes) });
  }

  /** For an action that sets the whole channel, after which there is nothing to go back to. */
  dropIfReplaced(index: number, { outcome }: ActionResult): void {
    if (hasTaken(outcome)) this.unit.store.dispatch({ type: "holdDropped", index });
  }

  private settleOldHolds({ saved }: UnitState): void {
    const { context, store } = this.unit;
    for (const hold of saved.holds) {
      const { index } = hold;
      const isOld = isLongSinceWritten(hold, context.wallClock.now());
      if (isOld && !this.writeLog.mayLand(index)) store.dispatch({ type: "holdSettled", index });
    }
  }

  private tellOfEndedHolds(state: UnitState, before: UnitState): void {
    for (const config of channelsOf(state)) {
      const hasEnded = config.mode !== "MANUAL" && restoreOf(before, config.index);
      if (!hasEnded || this.writeLog.wroteMode(config)) continue;
      const label = { type: "release", channel: this.runner.nameOf(config.index) } as const;
      this.unit.context.results.add(state.saved.record, label, { outcome: "holdEnded" });
    }
  }
}
