import {
  CHANNEL_INDEXES,
  type ChannelChanges,
  type SavePreview,
} from "@relay-control/unit-protocol";

import { tidyName } from "../names";
import { readingOf } from "../unit/select-snapshot";
import type { UnitParts } from "../unit/unit-parts";
import type { ActionQueue } from "./action-queue";
import { planChanges, RESET_PLAN } from "./channel-plans";
import { ChannelRunner, type ChannelTask } from "./channel-runner";
import { HoldActions } from "./hold-actions";
import { ChangeProgress } from "./change-progress";
import type { ActionResult } from "./result";
import { SwitchActions } from "./switch-actions";
import { WriteLog } from "./write-log";

/** `shown` is the preview that the user saw, or null if there was none to show. */
export type PreviewedChanges = {
  index: number;
  changes: ChannelChanges;
  shown: SavePreview | null;
};

/** What a user can do to a unit's channels. None of these rejects: each ends in a result. */
export class ChannelActions {
  readonly writeLog: WriteLog;
  private readonly runner: ChannelRunner;
  private readonly holds: HoldActions;
  private readonly switches: SwitchActions;

  constructor(
    private readonly unit: UnitParts,
    queue: ActionQueue,
  ) {
    this.writeLog = new WriteLog(unit, (late) => this.switches.takeLateWrite(late));
    this.runner = new ChannelRunner(unit, queue, this.writeLog);
    this.holds = new HoldActions(unit, this.runner, this.writeLog);
    this.switches = new SwitchActions(unit, this.runner, this.writeLog, this.holds);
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
    this.holds.takeEdit(index, asked, result);
    return result;
  }

  /** A later tap on the same switch takes this one's place, and they share its result. */
  switchManual(index: number, on: boolean): Promise<ActionResult> {
    return this.switches.tap(index, on);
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
    const change = new ChangeProgress({ plan: () => RESET_PLAN });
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
}
