import {
  REPLY_CHARACTERISTIC_UUID,
  REQUEST_CHARACTERISTIC_UUID,
  SERVICE_UUID,
  sleep,
} from "@relay-control/unit-protocol";
import { VirtualRadio } from "@relay-control/unit-stand-in";

import { bleError } from "./ble-errors";
import { FakeGatt } from "./fake-gatt";
import type { FakeSettings } from "./fake-settings";
import { ANDROID_11, type Model } from "./models";

const EVENTS = ["ScanEvent", "ReadEvent", "StateChangeEvent", "DisconnectionEvent"];
const BRIDGE_MS = 1;
const IOS_START_MS = 300;
const THROTTLE = { scans: 5, withinMs: 30_000 };

/** `NativeModules.BlePlx`, as the library's Java and Swift behave, among the stand-in's units. */
export class FakeBlePlx {
  readonly clock;
  readonly air;
  readonly transactions = new Map<string, () => void>();
  readonly writtenSizes: number[] = [];
  isStarted = false;
  scanOptions = null;
  connectedWhileScanning = false;
  /** Connects that end in GATT error 133. */
  failingConnects = 0;
  refusesMtu = false;
  /** The unit guards its notifications too, so the pairing dialog comes before any write. */
  pairsOnSubscribe = false;
  private power = "PoweredOn";
  private isAwake = false;
  private stopScan: (() => void) | null = null;
  private readonly scanStarts: number[] = [];
  private readonly gatts = new Map<string, FakeGatt>();

  constructor(
    readonly model: Model,
    private readonly world,
    readonly settings: FakeSettings,
    private readonly events,
  ) {
    this.clock = world.site.clock;
    this.air = new VirtualRadio(world.site, world.link);
  }

  get isScanning() {
    return this.stopScan !== null;
  }

  idOf(unit) {
    const digits = String(unit.number).padStart(2, "0");
    return this.isIos ? `5E1F00${digits}-0000-4000-8000-000000000000` : `C4:00:00:00:00:${digits}`;
  }

  setPower(power: "PoweredOn" | "PoweredOff" | "Resetting" | "Unsupported") {
    this.power = power;
    this.air.setState(power === "PoweredOn" ? "ready" : "off");
    this.emit("StateChangeEvent", this.state);
  }

  emit(event: string, body: unknown) {
    this.clock.after(BRIDGE_MS, () => this.events.emit(event, body));
  }

  /** Calls cross to the native side and back in order, and take a moment each way. */
  get nativeModule() {
    const cross = () => sleep(this.clock, BRIDGE_MS);
    const bridged = Object.entries(this.methods).map(([name, method]) => [
      name,
      (...args) => {
        const answer = cross()
          .then(() => method(...args))
          .finally(cross);
        return this.isIos && name.endsWith("DeviceScan") ? undefined : answer;
      },
    ]);
    return Object.fromEntries([...EVENTS.map((event) => [event, event]), ...bridged]);
  }

  private get isIos() {
    return this.model.os === "ios";
  }

  private get state() {
    if (!this.isIos) return this.power;
    if (!this.isAwake) return "Unknown";
    return this.settings.isBluetoothAllowed ? this.power : "Unauthorized";
  }

  private get methods(): Record<string, (...args) => unknown> {
    return {
      createClient: () => void this.start(),
      state: () => this.state,
      startDeviceScan: (uuids, options) => this.scan(uuids, options),
      stopDeviceScan: () => {
        this.stopScan?.();
        this.stopScan = null;
      },
      connectToDevice: (id) => this.connect(id),
      isDeviceConnected: (id) => this.gatts.get(id)?.phase === "connected",
      cancelDeviceConnection: (id) => this.gatt(id, "connecting").cancel(),
      discoverAllServicesAndCharacteristicsForDevice: (id) => this.gatt(id).discover(),
      servicesForDevice: () => [{ uuid: SERVICE_UUID }],
      requestMTUForDevice: (id, mtu) => this.gatt(id).requestMtu(mtu),
      monitorCharacteristicForDevice: (id, service, uuid, transactionId) =>
        this.gattWith(id, service, uuid === REPLY_CHARACTERISTIC_UUID).monitor(transactionId),
      writeCharacteristicForDevice: (id, service, uuid, value, withResponse) =>
        this.gattWith(id, service, uuid === REQUEST_CHARACTERISTIC_UUID && withResponse).write(
          value,
        ),
      cancelTransaction: (transactionId) => this.transactions.get(transactionId)?.(),
    };
  }

  private async start() {
    this.isStarted = true;
    if (!this.isIos) return;
    await Promise.all([sleep(this.clock, IOS_START_MS), this.settings.prompt()]);
    this.isAwake = true;
    this.emit("StateChangeEvent", this.state);
  }

  private get obstacle() {
    if (!this.settings.isBluetoothAllowed) return bleError("unauthorized");
    return this.state === "PoweredOn" ? null : bleError("poweredOff");
  }

  private get androidScanObstacle() {
    if (this.model === ANDROID_11 && !this.settings.isLocationOn) {
      return bleError("locationDisabled");
    }
    const recent = this.scanStarts.filter((at) => this.clock.now() - at < THROTTLE.withinMs);
    const reason = "Undocumented scan throttle (code 2147483646)";
    return recent.length >= THROTTLE.scans ? bleError("scanStartFailed", { reason }) : null;
  }

  private scan(uuids, options) {
    const fail = (error: Error) => this.emit("ScanEvent", [error.message, null]);
    const obstacle = this.obstacle ?? (this.isIos ? null : this.androidScanObstacle);
    if (obstacle) return fail(obstacle);
    this.scanStarts.push(this.clock.now());
    this.scanOptions = { uuids, ...options };
    const heard = new Set<string>();
    this.stopScan = this.air.scan(
      ({ id: bleId, name, rssi }) => {
        const isFirst = !heard.has(bleId);
        heard.add(bleId);
        if (this.isIos && !options?.allowDuplicates && !isFirst) return;
        // The name comes only with the scan response, and the system's own copy can be stale.
        const names = isFirst ? { name: null, localName: null } : { name: "Old", localName: name };
        const id = this.idOf(this.world.site.units.find((unit) => unit.bleId === bleId));
        this.emit("ScanEvent", [null, { id, ...names, rssi, mtu: 23 }]);
      },
      () =>
        fail(this.obstacle ?? bleError("scanStartFailed", { reason: "Bluetooth cannot start" })),
    );
  }

  private connect(id: string) {
    if (this.obstacle) throw this.obstacle;
    this.connectedWhileScanning ||= this.isScanning;
    const former = this.gatts.get(id);
    if (this.isIos && former?.phase === "connected") return former.device;
    if (former && former.phase !== "ended") throw bleError("alreadyConnected");
    const unit = this.world.site.units.find((candidate) => this.idOf(candidate) === id);
    if (!unit) throw bleError("notFound");
    const gatt = new FakeGatt(this, id, unit);
    this.gatts.set(id, gatt);
    return gatt.connect();
  }

  private gatt(id: string, alsoIn = "connected") {
    const gatt = this.gatts.get(id);
    if (!gatt || !["connected", alsoIn].includes(gatt.phase)) throw bleError("notConnected");
    return gatt;
  }

  private gattWith(id: string, service: string, isOffered: boolean) {
    const gatt = this.gatt(id);
    if (!gatt.isDiscovered) throw bleError("servicesNotDiscovered");
    if (service !== SERVICE_UUID || !isOffered) throw bleError("characteristicNotFound");
    return gatt;
  }
}
