import { DEFAULT_PORT, type Clock, type UnitAddress } from "@relay-control/unit-protocol";

import type { ActionResult, Ending } from "./actions/result";
import type { ResultList } from "./actions/result-list";
import { Store, type Readable } from "./async/store";
import type { PinPrompter } from "./auth/pin-prompter";
import { createContext, type ClientContext } from "./context";
import { isSameName } from "./names";
import type { ClientPlatform } from "./platform";
import { SetupFlow, type NewUnit } from "./setup/setup-flow";
import { assignAddress } from "./site/addresses";
import { SiteController } from "./site/site-controller";
import { EMPTY_CACHE, type SavedUnit, type UnreadableRecords } from "./storage/unit-records";
import { tryToStore } from "./storage/versioned-storage";
import { UnitController } from "./unit/unit-controller";

/** The app's whole connection to its units: the saved ones, and the way to add one. */
export class RelayClient {
  readonly site: SiteController;
  private readonly context: ClientContext;
  private readonly controllers = new Map<string, UnitController>();
  private readonly ids = new Store<string[]>([]);
  private readonly unreadableRecords = new Store<UnreadableRecords>({ damaged: 0, newer: 0 });

  constructor(private readonly platform: ClientPlatform) {
    this.context = createContext(platform);
    this.load();
    this.site = new SiteController(this.context, {
      get: () => this.units,
      subscribe: (listener) => this.ids.subscribe(() => listener(this.units)),
    });
    const { scope } = this.context;
    const { foreground, network } = platform;
    scope.onCancel(
      foreground.onChange(() => this.units.forEach(({ parts }) => parts.monitor.updateLevel())),
    );
    scope.onCancel(
      network.onChange(() => this.units.forEach(({ parts }) => parts.monitor.restartWifi())),
    );
  }

  /** The clock of every deadline in a snapshot or a prompt. It never runs backwards. */
  get clock(): Clock {
    return this.context.clock;
  }

  /** In the order that they were added. */
  get unitIds(): Readable<string[]> {
    return this.ids;
  }

  get unreadable(): Readable<UnreadableRecords> {
    return this.unreadableRecords;
  }

  get pinPrompter(): PinPrompter {
    return this.context.pinPrompter;
  }

  get results(): ResultList {
    return this.context.results;
  }

  unit(id: string): UnitController | undefined {
    return this.controllers.get(id);
  }

  /** Whether a unit other than this one goes by that name, or by one that looks the same. */
  isNameTaken(name: string, ownId: string | null): boolean {
    return this.units.some(({ record }) => record.id !== ownId && isSameName(name, record.name));
  }

  /** The caller closes it. */
  startSetup(): SetupFlow {
    return new SetupFlow(this.context, {
      units: () => this.units,
      save: (unit) => this.saveUnit(unit),
    });
  }

  /** Asks for the PIN if the unit can be reached. `unitIds` tells whether it is gone. */
  async deleteUnit(id: string, { keepsPin = false } = {}): Promise<ActionResult | null> {
    const unit = this.unit(id);
    const ending = await unit?.pin.forget(keepsPin);
    if (!unit || !ending || this.unit(id) !== unit) return null;
    if (["done", "pinKept", "pinMaybeKept"].includes(ending.outcome)) {
      return this.remove(unit, keepsPin, ending);
    }
    return this.results.add(unit.record, { type: "delete", keepsPin }, ending);
  }

  /** "Remove it anyway", after a delete that the unit was too busy for or refused. */
  removeUnit(id: string): ActionResult | null {
    const unit = this.unit(id);
    return unit ? this.remove(unit, false, { outcome: "pinKept" }) : null;
  }

  /** Removes the records that still can't be read. False if the storage refused. */
  discardDamaged(): boolean {
    const { records } = this.context;
    const isDone = tryToStore(() => this.load().forEach((id) => records.remove(id)));
    this.load();
    return isDone;
  }

  dispose(): void {
    this.context.scope.cancel();
    for (const unit of this.units) unit.dispose();
  }

  private get units(): UnitController[] {
    return [...this.controllers.values()];
  }

  private unitWith(mac: string): UnitController | undefined {
    return this.units.find(({ record }) => record.mac === mac);
  }

  /** Takes in the stored units that it lacks, and returns the ids of the damaged records. */
  private load(): string[] {
    const { units, damagedIds, newer } = this.context.records.load();
    const macs = new Set(this.units.map(({ record }) => record.mac));
    const spareIds = damagedIds.filter((id) => !this.controllers.has(id));
    for (const saved of units.filter(({ record }) => !this.controllers.has(record.id))) {
      // A record that could not be read for a while may have been replaced by a new setup.
      if (macs.has(saved.record.mac)) spareIds.push(saved.record.id);
      else this.controllers.set(saved.record.id, this.newController(saved));
      macs.add(saved.record.mac);
    }
    this.unreadableRecords.set({ damaged: spareIds.length, newer });
    this.publishIds();
    return spareIds;
  }

  private newController(saved: SavedUnit): UnitController {
    return new UnitController(this.context, saved, (mac: string, address: UnitAddress) =>
      assignAddress(this.units, mac, address),
    );
  }

  /** A unit that is saved already keeps its address, unless setup found it at another. */
  private saveUnit({ name, bleId, network, config }: NewUnit): string {
    const now = new Date(this.context.wallClock.now()).toISOString();
    const { mac } = config.reply;
    const fields = { name, bleId, lastSeen: now, lastAc: undefined };
    const known = this.unitWith(mac);
    const blank = { ip: null, port: DEFAULT_PORT, firmware: "", addedAt: now };
    const record = { ...blank, ...fields, mac, id: this.platform.newId() };
    const unit = known ?? this.newController({ record, cache: EMPTY_CACHE, holds: [] });
    try {
      unit.adopt(fields, config, network);
    } catch (error) {
      if (!known) unit.parts.scope.cancel();
      throw error;
    }
    this.controllers.set(unit.record.id, unit);
    this.publishIds();
    return unit.record.id;
  }

  private remove(unit: UnitController, keepsPin: boolean, ending: Ending): ActionResult {
    const { record } = unit;
    const label = { type: "delete", keepsPin } as const;
    if (!tryToStore(() => this.context.records.remove(record.id))) {
      const isUntouched = keepsPin || ending.outcome === "pinKept";
      return this.results.add(record, label, { outcome: isUntouched ? "notStored" : "partial" });
    }
    unit.dispose();
    this.controllers.delete(record.id);
    this.publishIds();
    return this.results.add(record, label, ending);
  }

  private publishIds(): void {
    this.ids.set([...this.controllers.keys()]);
  }
}
