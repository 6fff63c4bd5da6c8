import {
  SCAN_DURATION_MS,
  type Advertisement,
  type Cancel,
  type Clock,
  type Radio,
  type RadioState,
  type ScanFault,
} from "@relay-control/unit-protocol";

import { Beat } from "../support/beat";
import { Store } from "../support/store";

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
  private readonly radioCheck: Beat;
  private waitsForRadio = true;
  private fault: ScanFault | null = null;
  private wanted = false;
  private stopListening: Cancel | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly radio: Radio,
    private readonly isAdded: (bleId: string) => boolean,
  ) {
    this.radioCheck = new Beat(clock, () => this.checkRadio());
  }

  async start(): Promise<void> {
    this.stop();
    this.wanted = true;
    this.waitsForRadio = true;
    this.state.set({ phase: "starting", units: [] });
    await this.radio.requestPermission();
    this.radioCheck.setOn(this.wanted);
  }

  stop(): void {
    this.wanted = false;
    this.radioCheck.setOn(false);
    this.stopListening?.();
  }

  private async checkRadio(): Promise<number> {
    const radioState = await this.radio.state();
    if (!this.radioCheck.isOn) return Infinity;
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
      this.radioCheck.kick();
    };
    this.fault = null;
    this.state.patch({ phase: "scanning" });
    const stopTimer = this.clock.after(SCAN_DURATION_MS, finish);
    const stopScan = this.radio.scan((unit) => this.merge(unit), fail);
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
