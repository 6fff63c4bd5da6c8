import type { Cancel, ConfigReply } from "@relay-control/unit-protocol";

import type { PinDesk } from "./access/pin-desk";
import { createContext, type ClientContext } from "./context";
import type { ClientPlatform } from "./platform";
import { SetupFlow, type NewUnit } from "./setup/setup-flow";
import type { SavedUnit, UnreadableRecords } from "./storage/unit-records";
import { Store, type Readable } from "./support/store";
import type { PinFate } from "./unit/pin-actions";
import { UnitOwner } from "./unit/unit-owner";

/** The app's whole connection to its units: the saved ones, and the way to add one. */
export class RelayClient {
  readonly unreadable: UnreadableRecords;
  private readonly context: ClientContext;
  private readonly owners = new Map<string, UnitOwner>();
  private readonly ids = new Store<string[]>([]);
  private readonly subscriptions: Cancel[];

  constructor(private readonly platform: ClientPlatform) {
    this.context = createContext(platform);
    const { units, unreadable } = this.context.records.load();
    this.unreadable = unreadable;
    for (const saved of units) this.owners.set(saved.record.id, this.newOwner(saved));
    this.publishIds();
    this.subscriptions = [
      platform.foreground.onChange(() => this.owners.forEach((owner) => owner.applyAttention())),
      platform.network.onChange(() => this.owners.forEach((owner) => owner.onNetworkChange())),
    ];
  }

  /** In the order that they were added. */
  get unitIds(): Readable<string[]> {
    return this.ids;
  }

  get pinDesk(): PinDesk {
    return this.context.pinDesk;
  }

  unit(id: string): UnitOwner | undefined {
    return this.owners.get(id);
  }

  /** The caller closes it. */
  startSetup(): SetupFlow {
    return new SetupFlow(this.context, {
      records: () => [...this.owners.values()].map(({ record }) => record),
      save: (unit, config) => this.saveUnit(unit, config),
    });
  }

  /** Null if nothing was deleted, for want of the right PIN. */
  async deleteUnit(id: string): Promise<PinFate | null> {
    const owner = this.unit(id);
    const fate = (await owner?.pin.forget()) ?? null;
    if (!owner || fate === null) return null;
    owner.erase();
    this.owners.delete(id);
    this.publishIds();
    return fate;
  }

  dispose(): void {
    for (const cancel of this.subscriptions) cancel();
    this.pinDesk.cancel();
    this.owners.forEach((owner) => owner.retire());
  }

  private ownerOf(mac: string): UnitOwner | undefined {
    return [...this.owners.values()].find(({ record }) => record.mac === mac);
  }

  private newOwner(saved: SavedUnit): UnitOwner {
    return new UnitOwner(this.context, saved, (mac) => this.ownerOf(mac));
  }

  private saveUnit(unit: NewUnit, config: ConfigReply): string {
    const now = new Date(this.context.clock.now()).toISOString();
    const fields = { ...unit, mac: config.mac, firmware: config.fw, lastSeen: now };
    const owner =
      this.ownerOf(config.mac) ??
      this.newOwner({
        record: { ...fields, id: this.platform.newId(), addedAt: now },
        cache: { rev: null, channels: [] },
      });
    owner.adopt(fields, config);
    this.owners.set(owner.record.id, owner);
    this.publishIds();
    return owner.record.id;
  }

  private publishIds(): void {
    this.ids.set([...this.owners.keys()]);
  }
}
