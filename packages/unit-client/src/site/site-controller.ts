import { Store, type Readable } from "../async/store";
import type { ClientContext } from "../context";
import type { BluetoothStatus, UnitSnapshot } from "../unit/snapshot";
import type { UnitController } from "../unit/unit-controller";
import { UnitListPoller } from "./unit-list-poller";
import { checkNearbyUnits, isAnswering } from "./nearby-check";

const RADIO_OBSTACLES = ["off", "denied", "locationOff", "unsupported", "scanFailed"] as const;

export type SiteStatus = {
  /** The units that "Check nearby units" would ask a PIN for, in the list's order. */
  needPinIds: string[];
  /** Why the phone can't look for the units that Wi-Fi does not reach. */
  radioObstacle: (typeof RADIO_OBSTACLES)[number] | null;
  isChecking: boolean;
};

/** The list offers the PIN exactly when the unit's own screen would. */
function unreachedStatus({ connection, bluetooth, remedy }: UnitSnapshot): BluetoothStatus | null {
  if (bluetooth === "needsPin") return remedy === "enterPin" ? bluetooth : null;
  return connection === "live" ? null : bluetooth;
}

/** What spans all saved units: who is polled in the list, and who is nearby. */
export class SiteController {
  private readonly store = new Store<SiteStatus>({
    needPinIds: [],
    radioObstacle: null,
    isChecking: false,
  });
  /** How Bluetooth stands for each unit that does not answer. */
  private readonly unreached = new WeakMap<UnitController, BluetoothStatus | null>();

  constructor(
    private readonly context: ClientContext,
    private readonly units: Readable<UnitController[]>,
  ) {
    this.followUnits();
    units.subscribe(() => this.followUnits());
  }

  get status(): Readable<SiteStatus> {
    return this.store;
  }

  /** For as long as the list of units is shown. The caller stops it. */
  watchList(): UnitListPoller {
    return new UnitListPoller(this.context.scope.child(), this.units);
  }

  async checkNearby(): Promise<void> {
    if (this.store.get().isChecking) return;
    this.store.patch({ isChecking: true });
    await checkNearbyUnits(this.context, this.unitsThatNeedPin);
    this.store.patch({ isChecking: false });
  }

  /** For a tap on a `denied` obstacle. The scan notices the answer by itself. */
  requestBluetooth(): Promise<void> {
    return this.context.radio.requestPermission();
  }

  private get unitsThatNeedPin(): UnitController[] {
    return this.units.get().filter((unit) => this.unreached.get(unit) === "needsPin");
  }

  private followUnits(): void {
    for (const unit of this.units.get().filter((one) => !this.unreached.has(one))) {
      this.unreached.set(unit, null);
      unit.snapshot.subscribe((snapshot) => {
        if (isAnswering(snapshot)) this.dropFailedConnects(snapshot.record.id);
        const status = unreachedStatus(snapshot);
        if (status === this.unreached.get(unit)) return;
        this.unreached.set(unit, status);
        this.publish();
      });
    }
    this.publish();
  }

  /** "Not connected" is untrue of a unit that answers. */
  private dropFailedConnects(id: string): void {
    const { results } = this.context;
    for (const { id: resultId, unitId, action, outcome } of results.get()) {
      const isFailedConnect = action.type === "connect" && outcome === "unreachable";
      if (unitId === id && isFailedConnect) results.dismiss(resultId);
    }
  }

  private publish(): void {
    const statuses = new Set(this.units.get().map((unit) => this.unreached.get(unit)));
    this.store.patch({
      needPinIds: this.unitsThatNeedPin.map(({ record }) => record.id),
      radioObstacle: RADIO_OBSTACLES.find((obstacle) => statuses.has(obstacle)) ?? null,
    });
  }
}
