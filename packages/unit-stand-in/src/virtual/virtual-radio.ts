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
import { VirtualConnection } from "./virtual-connection";

const ADVERTISING_INTERVAL_MS = 250;

/** One phone's Bluetooth, with the site's units around it. */
export class VirtualRadio implements Radio {
  /** Ends each scan as it starts. */
  scanFault: ScanFault | null = null;
  permissionRequests = 0;
  private condition: RadioState = "ready";
  private readonly connections = new Set<VirtualConnection>();

  constructor(
    private readonly site: Site,
    private readonly link: LinkModel,
  ) {}

  get connectionCount(): number {
    return this.connections.size;
  }

  private get canConnect(): boolean {
    return this.condition === "ready" || this.condition === "locationOff";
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
    let round = 0;
    const listen = (): void => {
      const fault = this.condition === "ready" ? this.scanFault : "failed";
      if (fault) return onFault(fault);
      stop = clock.after(ADVERTISING_INTERVAL_MS, listen);
      round += 1;
      for (const unit of units.filter(({ isAdvertising }) => isAdvertising)) {
        // Real signal readings wander, enough to reorder neighbours.
        const rssi = -44 - ((unit.number * 3) % 40) - ((round * unit.number) % 7);
        onFound({ id: unit.bleId, name: unit.advertisedName, rssi });
      }
    };
    let stop = clock.after(0, listen);
    return () => stop();
  }

  connect(id: string, onLost: () => void): RadioConnection {
    const unit = this.site.units.find(({ bleId }) => bleId === id);
    const connection = new VirtualConnection(unit, this.link, this.site.clock, (lost) => {
      this.connections.delete(connection);
      if (lost) onLost();
    });
    this.connections.add(connection);
    if (!this.canConnect) connection.drop();
    return connection;
  }
}
