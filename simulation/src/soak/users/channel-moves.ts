import type { ChannelView } from "@relay-control/unit-client";
import { CHANNEL_INDEXES, type Operation } from "@relay-control/unit-protocol";

import type { AppDriver } from "../app/app-driver";
import { UnitTaps } from "../app/unit-taps";
import type { TrackedUnit } from "../records/tracked-unit";
import { randomChanges } from "./random-changes";

export type OnIntent = (unit: TrackedUnit, ops: Operation[]) => void;
type Move = "save" | "switch" | "shortcut" | "release";

const CHANNEL_WRITES: Operation[] = ["setChannel", "setChannel", "setManual"];
/** The chance, in percent, that the user at once does the same again. */
const REPEATS: Record<Move, number> = { save: 20, switch: 55, shortcut: 25, release: 10 };

/** What a user does to one unit's channels. A move that the screen does not offer does nothing. */
export class ChannelMoves {
  private readonly taps: UnitTaps;

  constructor(
    private readonly app: AppDriver,
    private readonly unit: TrackedUnit,
    private readonly onIntent: OnIntent,
  ) {
    this.taps = new UnitTaps(app, unit);
  }

  save(index: number): void {
    const config = this.tile(index)?.config;
    if (!config) return;
    this.onIntent(this.unit, CHANNEL_WRITES);
    this.taps.save(index, randomChanges(this.app.phone.run.random, config));
  }

  switch(index: number): void {
    const tile = this.tile(index);
    if (tile?.config?.mode !== "MANUAL") return;
    if (!tile.activity) this.onIntent(this.unit, ["setManual"]);
    this.taps.switchManual(index, !(tile.activity?.switchTo ?? tile.config.manualOn));
  }

  /** "Stop now" or "Run now". */
  shortcut(index: number): void {
    const shortcut = this.tile(index)?.shortcut;
    if (!shortcut) return;
    this.onIntent(this.unit, CHANNEL_WRITES);
    this.taps.hold(index, shortcut === "run");
  }

  release(index: number): void {
    if (!this.tile(index)?.hold) return;
    this.onIntent(this.unit, CHANNEL_WRITES);
    this.taps.release(index);
  }

  copy(): void {
    const { app, unit } = this;
    const { random } = app.phone.run;
    if (!this.tile(1)) return;
    this.onIntent(unit, CHANNEL_WRITES);
    const source = random.pick(app.units.filter((other) => other !== unit));
    this.taps.copyFrom(
      source,
      CHANNEL_INDEXES.filter(() => random.chance(70)),
    );
  }

  /** A second tap on the same control, or one on the switch of this tile or the next. */
  secondThoughts(move: Move, index: number): (() => void)[] {
    const { random } = this.app.phone.run;
    if (random.chance(REPEATS[move])) return [() => this[move](index)];
    const other = random.pick([1, 2]);
    return random.chance(30) ? [() => this.switch(other)] : [];
  }

  /** Undefined while the controls are disabled. */
  private tile(index: number): ChannelView | undefined {
    const view = this.app.view(this.unit);
    return view?.connection === "live" ? view.channels[index - 1] : undefined;
  }
}
