import {
  CHANNEL_INDEXES,
  channelAt,
  factoryName,
  type ChannelChanges,
  type ChannelConfig,
} from "@relay-control/unit-protocol";

import type { UnitParts } from "../unit/unit-parts";
import { channelsOf } from "../unit/unit-state";
import type { ActionQueue, ActionRequest } from "./action-queue";
import { writeAndConfirm } from "./confirmed-write";
import { ChangeProgress, type ChangeOptions, type Plan } from "./change-progress";
import {
  hasTaken,
  isSwitchingOff,
  type ActionLabel,
  type ActionResult,
  type ChannelName,
  type Ending,
  type Outcome,
} from "./result";
import type { WriteLog } from "./write-log";

export type ChannelTask = Pick<ChangeOptions, "beforeWrite"> & {
  index: number;
  plan(current: ChannelConfig): Plan | Outcome;
  /** The plan checks a preview against the channel's present state. */
  hasPreview?: boolean;
};

export type ChannelRequest = Pick<ActionRequest, "label" | "scope"> & {
  /** It changes neither the mode nor the toggle. */
  keepsMode?: boolean;
};

/** Runs changes to channels: it marks their tiles meanwhile, and turns each into a result. */
export class ChannelRunner {
  /** By channel, the request that its tile shows. */
  private readonly shown = new Map<number, ChannelRequest>();
  private readonly running = new Set<ActionRequest & ChannelRequest>();

  constructor(
    private readonly unit: UnitParts,
    private readonly queue: ActionQueue,
    private readonly writeLog: WriteLog,
  ) {}

  nameOf(index: number): ChannelName {
    const config = channelAt(channelsOf(this.unit.store.state), index);
    return { index, name: config?.name ?? factoryName(index) };
  }

  /** Whether an action that has no result yet may want the channel other than Manual and off. */
  mayWantOn(index: number): boolean {
    return [...this.running].some(
      ({ keys, label, keepsMode }) => keys.includes(index) && !keepsMode && !isSwitchingOff(label),
    );
  }

  /** Resolves with a change for each task, all of them ended. */
  run(request: ChannelRequest, tasks: ChannelTask[]): Promise<ChangeProgress[]> {
    const changes = tasks.map(
      ({ index, plan, hasPreview, beforeWrite }) =>
        new ChangeProgress({
          beforeWrite,
          readsChannel: hasPreview ? index : undefined,
          plan({ channels }) {
            const current = channelAt(channels, index);
            return current ? plan(current) : "refused";
          },
        }),
    );
    const keys = tasks.map(({ index }) => index);
    return this.runChanges({ ...request, keys, needs: "token" }, changes).then(() => changes);
  }

  async runChanges(
    request: ActionRequest & ChannelRequest,
    changes: ChangeProgress[],
  ): Promise<void> {
    const { unit, writeLog } = this;
    const { label, keys } = request;
    const goesFirst = isSwitchingOff(label);
    const switchTo = label.type === "switch" ? label.on : null;
    const mark = (isSending: boolean | null): void => {
      const activity = isSending === null ? null : { switchTo, isSending };
      for (const index of keys.filter((key) => this.shown.get(key) === request)) {
        if (!activity) this.shown.delete(index);
        unit.store.dispatch({ type: "activityChanged", index, activity });
      }
    };
    const isOffWaiting = (): boolean =>
      keys.some((key) => {
        const latest = this.shown.get(key) ?? request;
        return latest !== request && isSwitchingOff(latest.label);
      });
    for (const index of keys) this.shown.set(index, request);
    this.running.add(request);
    mark(false);
    const onPrompt = (): void => mark(false);
    const ending = await this.queue.run({ ...request, onPrompt }, async (action) => {
      const onSending = (): void => mark(true);
      const options = { unit, writeLog, action, goesFirst, onSending, isOffWaiting };
      await writeAndConfirm(options, changes);
      // For any change that was still waiting its turn when the time to confirm another ran out.
      return { outcome: "unreachable" };
    });
    for (const change of changes) change.stop(ending);
    this.running.delete(request);
    mark(null);
    if (changes.some(({ sent }) => sent)) unit.monitor.reload();
  }

  /** `asked` is the user's word on the channel, where the change may have needed no write for it. */
  publish(
    label: ActionLabel,
    change: ChangeProgress,
    { asked, ...fields }: Partial<Ending> & { asked?: ChannelChanges; groupId?: number } = {},
  ): ActionResult {
    const { context, store } = this.unit;
    const { writeLog } = this;
    const ending = { ...change.stop({ outcome: "cancelled" }), ...fields };
    const indexes = label.channel ? [label.channel.index] : CHANNEL_INDEXES;
    const isTaken = hasTaken(ending.outcome);
    if (isTaken && asked) for (const index of indexes) writeLog.noteAsked(index, asked);
    const mayBeUndone = isTaken && indexes.some((index) => writeLog.mayUndo(index));
    const result = context.results.add(store.state.saved.record, label, { ...ending, mayBeUndone });
    if (mayBeUndone) writeLog.clearWarningLater(result, indexes);
    if (change.sent) {
      writeLog.settleLater(result, (config) => {
        change.check(config);
        return change.ending?.outcome;
      });
    }
    return result;
  }
}
