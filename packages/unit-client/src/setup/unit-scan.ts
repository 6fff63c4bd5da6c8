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

export type FoundUnit = Advertisement & { alreadyAdded: boolean };

export type ScanPhase =
  | "starting"
  | "scanning"
  | "finished"
  | ScanFault
  | Exclude<RadioState, "ready">;
/** `units` keeps the order in which they were found, so that no row moves under a finger. */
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
    private readonly isAdded: (bleId: string) => boolean,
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
    const stopTimer = this.context.scope.after(SCAN_DURATION_MS, finish);
    const stopScan = this.context.scanner.scanInForeground((unit) => this.merge(unit), fail);
    this.stopListening = () => {
      this.stopListening = null;
      stopTimer();
      stopScan();
    };
  }

  private merge({ id, name, rssi }: Advertisement): void {
    const { units } = this.state.get();
    const known = units.find((unit) => unit.id === id);
    const hasMoved = rssi !== null && Math.abs(rssi - (known?.rssi ?? Infinity)) >= RSSI_STEP;
    const merged = {
      id,
      name: name ?? known?.name ?? null,
      rssi: hasMoved ? rssi : (known?.rssi ?? null),
      alreadyAdded: this.isAdded(id),
    };
    this.state.patch({
      units: known ? units.map((unit) => (unit === known ? merged : unit)) : [...units, merged],
    });
  }
}
