import type { UnitOwner, UnitStatus } from "@relay-control/unit-client";
import { POLL_INTERVAL_MS, REPLY_DEADLINE_MS, wallTimeText } from "@relay-control/unit-protocol";

import type { Scene } from "./scene";
import { storyOf, type UnitJudge } from "./unit-judge";

/** Three polls may fail before a unit is called offline, and each of them can take 3 s. */
const LIVE_FOR_MS = 5 * POLL_INTERVAL_MS;
/** A status with no `mac` is checked only every fifth poll. */
const UNPROVEN_FOR_MS = 5 * POLL_INTERVAL_MS;

/** Checks that what one phone shows of one unit came from that unit, and lately if shown as live. */
export class ScreenJudge {
  private readonly own: UnitJudge;
  private shown: { status: UnitStatus; toldAt: number | undefined } | null = null;

  constructor(
    private readonly scene: Scene,
    private readonly owner: UnitOwner,
    private readonly judges: UnitJudge[],
  ) {
    this.own = judges.find(({ unit }) => unit.mac === owner.record.mac)!;
    owner.snapshot.subscribe(() => this.look());
  }

  private get isBare(): boolean {
    return this.own.unit.conditions.firmware === "bare";
  }

  look(): void {
    const { reach, status, channels } = this.owner.snapshot.get();
    if (!status) return;
    if (status !== this.shown?.status) {
      const states = channels.map(({ state }) => state);
      this.shown = { status, toldAt: this.findSource(status, storyOf(status.ac, states)) };
    }
    const event = `unit ${this.own.unit.number} is shown`;
    if (this.shown.toldAt === undefined) {
      return this.scene.report("shown", `${event} in a state that it never reported`);
    }
    const ageMs = this.scene.world.time.now() - this.shown.toldAt;
    if (reach === "live" && ageMs > LIVE_FOR_MS + (this.isBare ? UNPROVEN_FOR_MS : 0)) {
      this.scene.report("shown", `${event} as live in a state ${ageMs} ms old`);
    }
  }

  /** When the status was given. Undefined if it can't have been this unit's. */
  private findSource(status: UnitStatus, story: string): number | undefined {
    const { own } = this;
    const toldAt = own.storiesTold.get(story);
    if (!this.isBare) return own.timesTold.has(wallTimeText(status.time)) ? toldAt : undefined;
    // If the unit takes over an address between a status and the config that vouches for it,
    // nothing in either reply gives that away.
    const hasJustMoved = own.movedAt >= status.fetchedAt - REPLY_DEADLINE_MS;
    const sources = hasJustMoved ? this.judges : [own];
    const times = sources.flatMap(({ storiesTold }) => storiesTold.get(story) ?? []);
    return times.length > 0 ? Math.max(...times) : undefined;
  }
}
