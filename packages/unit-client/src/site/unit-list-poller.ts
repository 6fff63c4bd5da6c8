import type { Cancel } from "@relay-control/unit-protocol";

import type { CancelScope } from "../async/cancel-scope";
import type { Readable } from "../async/store";
import type { UnitController } from "../unit/unit-controller";

/** Taken to be in view until the list says what is. */
const FIRST_SCREENFUL = 10;
/** Rows out of view are polled in turn: briskly at first and when an outage begins or ends. */
const BRISK_GAP_MS = 250;
const GAP_MS = 2000;

type Row = { isInView: boolean; stop: Cancel };
/** How Wi-Fi stands for the rows in view, and so most likely for the rest. */
type Outage = "none" | "noAnswers" | "phoneOffWifi";

function outageOf(units: UnitController[]): Outage {
  const onNetwork = units
    .map(({ snapshot }) => snapshot.get())
    .filter((one) => !one.isBluetoothOnly);
  const problems = onNetwork.map(({ wifiProblem }) => wifiProblem);
  if (problems.includes(null) || !problems.some((problem) => problem !== "late")) return "none";
  return problems.every((problem) => problem === "phoneOffWifi") ? "phoneOffWifi" : "noAnswers";
}

/** Decides who is polled while the list of units is shown, so that its length costs little. */
export class UnitListPoller {
  private readonly rows = new Map<UnitController, Row>();
  private visibleIds: string[] | null = null;
  private turn = 0;
  private briskSinceTurn = 0;
  private outage: Outage = "none";
  private stopWaiting: Cancel | null = null;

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
      const stop = isInView ? this.watchInView(unit) : unit.watch("offScreen");
      this.rows.set(unit, { isInView, stop });
      row?.stop();
    });
  }

  private watchInView(unit: UnitController): Cancel {
    const stopWatching = unit.watch("listed");
    const unsubscribe = unit.snapshot.subscribe(() => this.followOutage());
    return () => {
      unsubscribe();
      stopWatching();
    };
  }

  private unitsWhere(isInView: boolean): UnitController[] {
    return [...this.rows].filter(([, row]) => row.isInView === isInView).map(([unit]) => unit);
  }

  /** "Check nearby units" leaves out any unit that is not yet known to have lost Wi-Fi. */
  private followOutage(): void {
    const outage = outageOf(this.unitsWhere(true));
    if (outage === this.outage) return;
    this.outage = outage;
    if (outage === "phoneOffWifi") {
      // These fail without a request.
      for (const { parts } of this.unitsWhere(false)) parts.monitor.pollOnce();
      return;
    }
    this.briskSinceTurn = this.turn;
    this.pollNextOffScreen();
  }

  private pollNextOffScreen(): void {
    const offScreen = this.unitsWhere(false);
    const isBrisk = this.turn - this.briskSinceTurn < offScreen.length;
    this.stopWaiting?.();
    this.stopWaiting = this.scope.after(isBrisk ? BRISK_GAP_MS : GAP_MS, () => {
      offScreen[this.turn % offScreen.length]?.parts.monitor.pollOnce();
      this.turn += 1;
      this.pollNextOffScreen();
    });
  }
}
