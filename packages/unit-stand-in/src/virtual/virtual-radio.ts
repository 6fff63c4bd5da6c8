import type {
  Advertisement,
  Cancel,
  Radio,
  RadioConnection,
  RadioState,
  ScanFault,
} from "@relay-control/unit-protocol";

import type { Site } from "../model/site";
import type { LinkModel } from "./link-model";
import { RadioUsage, type RadioReport } from "./radio-usage";
import { VirtualConnection } from "./virtual-connection";

const ADVERTISING_INTERVAL_MS = 250;
const SCAN_LIMIT = 5;
const SCAN_LIMIT_WINDOW_MS = 30_000;

/** One phone's Bluetooth, with the site's units around it. */
export class VirtualRadio implements Radio {
  /** Ends each scan as it starts. */
  scanFault: ScanFault | null = null;
  /** Refuses a sixth scan in 30 s, as Android does. */
  limitScans = false;
  permissionRequests = 0;
  private readonly usage: RadioUsage;
  private condition: RadioState = "ready";
  private readonly connections = new Set<VirtualConnection>();

  constructor(
    private readonly site: Site,
    private readonly link: LinkModel,
  ) {
    this.usage = new RadioUsage(site.clock);
  }

  get connectionCount(): number {
    return this.connections.size;
  }

  private get canConnect(): boolean {
    return this.condition === "ready" || this.condition === "locationOff";
  }

  private get isOverScanLimit(): boolean {
    const oldest = this.report().scanStartTimes.at(-SCAN_LIMIT) ?? -Infinity;
    return this.limitScans && this.site.clock.now() - oldest < SCAN_LIMIT_WINDOW_MS;
  }

  report(): RadioReport {
    return this.usage.report();
  }

  setState(state: RadioState): void {
    this.condition = state;
    if (!this.canConnect) for (const connection of this.connections) connection.drop();
  }

  async state(): Promise<RadioState> {
    return this.condition;
  }

  async requestPermission(): Promise<void> {
    this.permissionRequests += 1;
  }

  scan(onFound: (unit: Advertisement) => void, onFault: (fault: ScanFault) => void): Cancel {
    const { clock, units } = this.site;
    if (this.isOverScanLimit) return clock.after(0, () => onFault("tooOften"));
    const finish = this.usage.startScan();
    let round = 0;
    const listen = (): void => {
      const fault = this.condition === "ready" ? this.scanFault : "failed";
      if (fault) {
        finish();
        return onFault(fault);
      }
      stop = clock.after(ADVERTISING_INTERVAL_MS, listen);
      round += 1;
      for (const unit of units.filter(({ isAdvertising }) => isAdvertising)) {
        // Real signal readings wander, enough to reorder neighbours.
        const rssi = -44 - ((unit.number * 3) % 40) - ((round * unit.number) % 7);
        onFound({ id: unit.bleId, name: unit.advertisedName, rssi });
      }
    };
    let stop = clock.after(0, listen);
    return () => {
      stop();
      finish();
    };
  }

  connect(id: string, onLost: () => void): RadioConnection {
    const unit = this.site.units.find(({ bleId }) => bleId === id);
    const connection = new VirtualConnection(unit, this.link, this.site.clock, (lost) => {
      finishOpening();
      this.connections.delete(connection);
      if (lost) onLost();
    });
    this.connections.add(connection);
    const finishOpening = this.usage.startConnect(this.connections.size);
    connection.opened.then(finishOpening, finishOpening);
    if (!this.canConnect) connection.drop();
    return connection;
  }
}
