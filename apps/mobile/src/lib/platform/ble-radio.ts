import { fromByteArray, toByteArray } from "base64-js";
import {
  BleAndroidErrorCode,
  BleATTErrorCode,
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
  type BleError,
  type Subscription,
} from "react-native-ble-plx";

import {
  LinkError,
  REPLY_CHARACTERISTIC_UUID,
  REQUEST_CHARACTERISTIC_UUID,
  SERVICE_UUID,
  type Advertisement,
  type Cancel,
  type Clock,
  type LinkErrorKind,
  type Radio,
  type RadioConnection,
  type RadioState,
  type ScanFault,
} from "@relay-control/unit-protocol";

import type { BluetoothAccess } from "./links";
import { withFallback } from "./with-fallback";

const SETTLE_MS = 2000;
const PROMPT_MS = 60_000;
const RELEASE_STEP_MS = 1000;
/** A disconnect event never says why. A step that it cut short does, a moment later. */
const REASON_MS = 100;

// The library names none of these. It puts Android's reason for a disconnect in `attErrorCode`.
const IOS_PEER_REMOVED_PAIRING: number = 14;
const HCI_KEY_MISSING = 0x06;
const HCI_INTEGRITY_FAILURE = 0x3d;

const RADIO_STATE_FOR: Record<State, RadioState> = {
  PoweredOn: "ready",
  PoweredOff: "off",
  Resetting: "off",
  Unauthorized: "denied",
  // iOS stays so until its prompt is answered.
  Unknown: "denied",
  Unsupported: "unsupported",
};

function faultKindOf(error: BleError): LinkErrorKind {
  const status: number | null = error.attErrorCode;
  const isKeyLost =
    error.errorCode === BleErrorCode.DeviceDisconnected &&
    (status === HCI_KEY_MISSING || status === HCI_INTEGRITY_FAILURE);
  if (isKeyLost || error.iosErrorCode === IOS_PEER_REMOVED_PAIRING) return "pairingStale";
  const isUnpaired =
    status === BleATTErrorCode.InsufficientAuthentication ||
    status === BleATTErrorCode.InsufficientEncryption ||
    error.androidErrorCode === BleAndroidErrorCode.AuthFail;
  return isUnpaired ? "pairingRefused" : "dropped";
}

class BleConnection implements RadioConnection {
  readonly opened: Promise<void>;
  private isClosed = false;
  /** The most telling reason so far: what follows a failed pairing only says "not connected". */
  private faultKind: LinkErrorKind = "dropped";
  private connecting: Promise<unknown> | null = null;
  private stopLossTimer: Cancel | null = null;
  private readonly subscriptions: Subscription[] = [];
  private readonly openSteps = new Set<(fault: LinkError) => void>();

  constructor(
    private readonly manager: BleManager,
    private readonly clock: Clock,
    private readonly id: string,
    private readonly releases: Map<string, Promise<void>>,
    private readonly onLost: () => void,
  ) {
    this.opened = this.step(() => this.open());
    this.opened.catch(() => this.close());
  }

  requestMtu(wanted: number): Promise<number> {
    return this.step(async () => (await this.manager.requestMTUForDevice(this.id, wanted)).mtu);
  }

  listen(onChunk: (chunk: Uint8Array) => void): void {
    if (this.isClosed) return;
    const monitor = this.manager.monitorCharacteristicForDevice(
      this.id,
      SERVICE_UUID,
      REPLY_CHARACTERISTIC_UUID,
      (error, characteristic) => {
        if (this.isClosed) return;
        if (characteristic?.value) onChunk(toByteArray(characteristic.value));
        if (!error) return;
        if (this.faultFrom(error).kind !== "dropped") this.failOpenSteps();
        this.reportLoss();
      },
    );
    this.subscriptions.push(monitor);
  }

  async write(chunk: Uint8Array): Promise<void> {
    await this.step(() =>
      this.manager.writeCharacteristicWithResponseForDevice(
        this.id,
        SERVICE_UUID,
        REQUEST_CHARACTERISTIC_UUID,
        fromByteArray(chunk),
      ),
    );
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.stopLossTimer?.();
    for (const subscription of this.subscriptions) subscription.remove();
    this.failOpenSteps();
    if (this.connecting) this.releases.set(this.id, this.release(this.connecting));
  }

  private async open(): Promise<void> {
    const { manager, id } = this;
    // The library knows a connection only by the unit's id, so a cancel could end the next one.
    await this.releases.get(id);
    if (this.isClosed) return;
    await (this.connecting = manager.connectToDevice(id));
    if (this.isClosed) return;
    await manager.discoverAllServicesAndCharacteristicsForDevice(id);
    // No sooner, or the event of a former connection or a failed connect would count as ours.
    if (this.isClosed) return;
    this.subscriptions.push(manager.onDeviceDisconnected(id, () => this.reportLoss()));
  }

  private async release(connecting: Promise<unknown>): Promise<void> {
    const awaitBriefly = (call: Promise<unknown>): Promise<unknown> =>
      withFallback(this.clock, RELEASE_STEP_MS, call, null);
    await awaitBriefly(this.manager.cancelDeviceConnection(this.id));
    // On Android the library connects one round trip late, which the first cancel can overtake.
    await awaitBriefly(connecting);
    await awaitBriefly(this.manager.cancelDeviceConnection(this.id));
  }

  private step<Result>(call: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.isClosed || this.faultKind !== "dropped") throw new LinkError(this.faultKind);
      this.openSteps.add(reject);
      call()
        .then(resolve, (error: BleError) => reject(this.faultFrom(error)))
        .finally(() => this.openSteps.delete(reject));
    });
  }

  private faultFrom(error: BleError): LinkError {
    if (this.faultKind === "dropped") this.faultKind = faultKindOf(error);
    return new LinkError(this.faultKind);
  }

  private failOpenSteps(): void {
    for (const reject of this.openSteps) reject(new LinkError(this.faultKind));
  }

  private reportLoss(): void {
    this.stopLossTimer ??= this.clock.after(REASON_MS, () => {
      this.close();
      this.onLost();
    });
  }
}

/** The phone's own Bluetooth, through react-native-ble-plx. */
export class BleRadio implements Radio {
  private startedManager: BleManager | null = null;
  private stopScan: Cancel | null = null;
  private readonly releases = new Map<string, Promise<void>>();

  constructor(
    private readonly access: BluetoothAccess,
    private readonly clock: Clock,
  ) {}

  /** Not before it is needed, because starting it raises iOS's prompt. */
  private get manager(): BleManager {
    return (this.startedManager ??= new BleManager());
  }

  state(): Promise<RadioState> {
    return withFallback(this.clock, SETTLE_MS * 2, this.readState(), "unsupported");
  }

  async requestPermission(): Promise<void> {
    const answered = this.access.request().then(() => this.settledState(PROMPT_MS));
    await withFallback(this.clock, PROMPT_MS, answered, null);
  }

  scan(onFound: (unit: Advertisement) => void, onFault: (fault: ScanFault) => void): Cancel {
    const { manager } = this;
    const stop = (): void => {
      if (this.stopScan !== stop) return;
      this.stopScan = null;
      manager.stopDeviceScan().catch(() => {});
    };
    const fail = ({ reason }: BleError): void => {
      if (this.stopScan !== stop) return;
      stop();
      // The throttle shares its error code with every other failure to start.
      onFault(reason?.includes("scan throttle") ? "tooOften" : "failed");
    };
    // The library would leak the listener of a scan that is still running.
    this.stopScan?.();
    this.stopScan = stop;
    const options = { scanMode: ScanMode.LowLatency, allowDuplicates: true };
    manager
      .startDeviceScan([SERVICE_UUID], options, (error, unit) => {
        if (error) fail(error);
        if (unit) onFound({ id: unit.id, name: unit.localName || unit.name, rssi: unit.rssi });
      })
      .catch(fail);
    return stop;
  }

  connect(id: string, onLost: () => void): RadioConnection {
    return new BleConnection(this.manager, this.clock, id, this.releases, onLost);
  }

  private async readState(): Promise<RadioState> {
    if (!(await this.access.isGranted())) return "denied";
    const state = RADIO_STATE_FOR[await this.settledState(SETTLE_MS)];
    return state === "ready" && (await this.access.needsLocationServices()) ? "locationOff" : state;
  }

  /** Waits up to `ms` for Bluetooth to finish starting or resetting. */
  private async settledState(ms: number): Promise<State> {
    let subscription: Subscription | undefined;
    const { manager } = this;
    const settled = new Promise<State>((resolve, reject) => {
      const take = (state: State): void => {
        if (state !== State.Unknown && state !== State.Resetting) resolve(state);
      };
      subscription = manager.onStateChange(take);
      manager.state().then(take, reject);
    });
    const state = await withFallback(this.clock, ms, settled, null);
    subscription?.remove();
    return state ?? manager.state();
  }
}
