import {
  SCAN_DURATION_MS,
  type Advertisement,
  type Cancel,
  type RadioState,
  type ScanFault,
} from "@relay-control/unit-protocol";

import { Poller } from "../async/poller";
import { Store } from "../async/store";
import type { ClientContext } from "../context";

/** No event tells of a permission or of location services, so the radio is asked again. */
const RADIO_CHECK_MS = 500;
/** Smaller moves in signal are noise, and not worth a redraw. */
const RSSI_STEP = 5;
/** Saved units are held back for this long, so that the new ones in range come above them. */
const NEW_UNITS_LEAD_MS = 1500;

/** `savedName` is its name on this phone, if it is saved. */
export type FoundUnit = Advertisement & { savedName: string | null };

export type ScanPhase =
  | "starting"
  | "scanning"
  | "finished"
  | ScanFault
  | Exclude<RadioState, "ready">;
/** `units` only ever grows at its end, so that no row moves under a finger. */
export type ScanState = { phase: ScanPhase; units: FoundUnit[] };

/** Looks for units for 15 s, and starts by itself once the radio can. */
export class UnitScan {
  readonly state = new Store<ScanState>({ phase: "starting", units: [] });
  private readonly radioCheck: Poller;
  private waitsForRadio = true;
  private fault: ScanFault | null = null;
  private wanted = false;
  private stopListening: Cancel | null = null;

  constructor(
    private readonly context: ClientContext,
    private readonly savedNameOf: (bleId: string) => string | null,
  ) {
    this.radioCheck = new Poller(
      context.scope,
      () => this.checkRadio(),
      (error) => context.report("scan", error),
    );
  }

  async start(): Promise<void> {
    this.stop();
    this.wanted = true;
    this.waitsForRadio = true;
    this.state.set({ phase: "starting", units: [] });
    await this.context.radio.requestPermission();
    this.radioCheck.setRunning(this.wanted);
  }

  stop(): void {
    this.wanted = false;
    this.radioCheck.setRunning(false);
    this.stopListening?.();
  }

  private async checkRadio(): Promise<number> {
    const radioState = await this.context.radio.state();
    if (!this.radioCheck.isRunning) return Infinity;
    if (radioState !== "ready") {
      this.waitsForRadio = true;
      this.stopListening?.();
      this.state.set({ phase: radioState, units: [] });
    } else if (this.waitsForRadio) {
      this.waitsForRadio = false;
      this.listen();
    } else if (this.fault) {
      this.state.patch({ phase: this.fault });
    }
    return RADIO_CHECK_MS;
  }

  private listen(): void {
    const finish = (): void => {
      this.stopListening?.();
      this.state.patch({ phase: "finished" });
    };
    // A radio that is turned off also fails its scan, so it is asked before the fault is shown.
    const fail = (fault: ScanFault): void => {
      this.stopListening?.();
      this.fault = fault;
      this.radioCheck.runNow();
    };
    this.fault = null;
    this.state.patch({ phase: "scanning" });
    let heldBack: Advertisement[] | null = [];
    const take = (unit: Advertisement): void => {
      if (heldBack && this.savedNameOf(unit.id) !== null) heldBack.push(unit);
      else this.merge(unit);
    };
    const scope = this.context.scope.child();
    this.stopListening = () => scope.cancel();
    scope.after(NEW_UNITS_LEAD_MS, () => {
      heldBack?.forEach((unit) => this.merge(unit));
      heldBack = null;
    });
    scope.after(SCAN_DURATION_MS, finish);
    scope.onCancel(this.context.scanner.scanInForeground(take, fail));
  }

  private merge({ id, name, rssi }: Advertisement): void {
    const { units } = this.state.get();
    const known = units.find((unit) => unit.id === id);
    const hasMoved = rssi !== null && Math.abs(rssi - (known?.rssi ?? Infinity)) >= RSSI_STEP;
    const merged = {
      id,
      name: name ?? known?.name ?? null,
      rssi: hasMoved ? rssi : (known?.rssi ?? null),
      savedName: this.savedNameOf(id),
    };
    this.state.patch({
      units: known ? units.map((unit) => (unit === known ? merged : unit)) : [...units, merged],
    });
  }
}
