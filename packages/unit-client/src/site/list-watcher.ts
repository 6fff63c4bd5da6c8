import type { Cancel } from "@relay-control/unit-protocol";

import type { CancelScope } from "../async/cancel-scope";
import type { Readable } from "../async/store";
import type { UnitController } from "../unit/unit-controller";

/** Taken to be in view until the list says what is. */
const FIRST_SCREENFUL = 10;
/** Rows out of view are polled one after the other: briskly the first time round, then slowly. */
const FIRST_ROUND_GAP_MS = 250;
const GAP_MS = 2000;

type Row = { isInView: boolean; stop: Cancel };

/** Decides who is polled while the list of units is shown, so that its length costs little. */
export class ListWatcher {
  private readonly rows = new Map<UnitController, Row>();
  private visibleIds: string[] | null = null;
  private turn = 0;

  constructor(
    private readonly scope: CancelScope,
    private readonly units: Readable<UnitController[]>,
  ) {
    this.update();
    this.pollNextOffScreen();
    scope.onCancel(units.subscribe(() => this.update()));
    scope.onCancel(() => this.rows.forEach(({ stop }) => stop()));
  }

  setVisible(ids: string[]): void {
    this.visibleIds = ids;
    if (!this.scope.isCancelled) this.update();
  }

  stop(): void {
    this.scope.cancel();
  }

  private update(): void {
    const units = this.units.get();
    for (const unit of this.rows.keys()) if (unit.parts.scope.isCancelled) this.rows.delete(unit);
    units.forEach((unit, position) => {
      const isInView = this.visibleIds?.includes(unit.record.id) ?? position < FIRST_SCREENFUL;
      const row = this.rows.get(unit);
      if (row?.isInView === isInView) return;
      this.rows.set(unit, { isInView, stop: unit.watch(isInView ? "listed" : "offScreen") });
      row?.stop();
    });
  }

  private pollNextOffScreen(): void {
    const offScreen = [...this.rows].filter(([, { isInView }]) => !isInView);
    this.scope.after(this.turn < offScreen.length ? FIRST_ROUND_GAP_MS : GAP_MS, () => {
      offScreen[this.turn % offScreen.length]?.[0].parts.monitor.pollOnce();
      this.turn += 1;
      this.pollNextOffScreen();
    });
  }
}
