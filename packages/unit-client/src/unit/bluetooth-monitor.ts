import { isRefusal, MINUTE_MS, POLL_INTERVAL_MS, type Cancel } from "@relay-control/unit-protocol";

import type { CancelScope } from "../async/cancel-scope";
import { Poller } from "../async/poller";
import type { ClientContext } from "../context";
import type { Presence } from "../site/nearby-scanner";
import type { BluetoothTransport } from "../transport/bluetooth-transport";
import { bluetoothProblemOf } from "../errors";
import { retryOnceIfBusy } from "../transport/transport";
import { CONFIG_CHECK_MS, nextPollAt, pollUnit } from "./read-unit";
import type { BluetoothStatus } from "./snapshot";
import type { UnitStore } from "./unit-store";

/** Without a token, a connection only shows whether the unit still has a PIN. */
const PIN_CHECK_MS = 5 * MINUTE_MS;
/** For a unit that has no PIN, and for one that no scan can look for. */
const SLOW_RETRY_MS = 25_000;
/** A row that gave up its connection, or found none free, leaves the others their turn. */
const TURN_REST_MS = 4000;
/** While the unit is on a network, its config may bring the address that Wi-Fi is missing. */
const ADDRESS_CHECK_MS = 2 * POLL_INTERVAL_MS - 500;
const CANNOT_SCAN: (Presence | null)[] = ["locationOff", "scanFailed", "scanDelayed"];

type BluetoothMonitorOptions = {
  context: ClientContext;
  scope: CancelScope;
  store: UnitStore;
  bluetooth(): BluetoothTransport;
};

/**
 * Polls one unit over Bluetooth while Wi-Fi can't. When it can't either, it leaves the radio alone
 * and waits for the site's scan to see the unit.
 */
export class BluetoothMonitor {
  private readonly poller: Poller;
  /** Null until a scan or a connection has told. */
  private presence: Presence | null = null;
  /** One try without waiting for a scan. */
  private mayConnectUnseen = false;
  private triedAt = -Infinity;
  private restsUntil = -Infinity;
  /** Trying again would raise the pairing dialog again, so it waits for the user. */
  private pairingProblem: "pairingRefused" | "pairingStale" | null = null;
  private release: Cancel | null = null;
  private stopScanning: Cancel | null = null;

  constructor(private readonly options: BluetoothMonitorOptions) {
    this.poller = new Poller(
      options.scope,
      (scope) => this.poll(scope),
      (error) => options.context.report("poll", error),
    );
  }

  setRunning(isRunning: boolean): void {
    if (isRunning === this.poller.isRunning) return;
    this.presence = null;
    this.mayConnectUnseen = this.options.store.state.watchLevel === "open";
    this.poller.setRunning(isRunning);
    if (isRunning) return;
    this.release?.();
    this.setScanning(false);
    this.show(null);
  }

  runNow(): void {
    this.poller.runNow();
  }

  retry(): void {
    this.pairingProblem = null;
    this.mayConnectUnseen = true;
    this.triedAt = this.restsUntil = -Infinity;
    if (this.presence !== "nearby") this.presence = null;
    this.runNow();
  }

  private get now(): number {
    return this.options.context.clock.now();
  }

  private get shouldConnect(): boolean {
    const { watchLevel, hasPin } = this.options.store.state;
    if (this.pairingProblem || watchLevel === "offScreen" || this.now < this.restsUntil)
      return false;
    const sinceMs = this.now - this.triedAt;
    const isCheckDue = hasPin
      ? watchLevel === "open" && sinceMs >= PIN_CHECK_MS
      : sinceMs >= SLOW_RETRY_MS;
    if (!(hasPin && this.options.bluetooth().canReconnect) && !isCheckDue) return false;
    const cannotScan = CANNOT_SCAN.includes(this.presence);
    return (
      this.presence === "nearby" ||
      this.mayConnectUnseen ||
      (cannotScan && sinceMs >= SLOW_RETRY_MS)
    );
  }

  /** How things stand with no connection. */
  private get unconnectedStatus(): BluetoothStatus {
    if (this.pairingProblem) return this.pairingProblem;
    if (this.presence === "scanDelayed") return "searching";
    if (this.presence !== "nearby") return this.presence ?? "searching";
    const needsPin = this.options.store.state.hasPin && !this.options.bluetooth().canReconnect;
    return needsPin ? "needsPin" : "nearby";
  }

  private async poll(scope: CancelScope): Promise<number> {
    const { store, context } = this.options;
    const transport = this.options.bluetooth();
    if (!transport.isAdmitted && !this.shouldConnect) return this.waitForScan();
    const startedAt = (this.triedAt = this.now);
    this.mayConnectUnseen = false;
    this.pairingProblem = null;
    this.hold(transport);
    this.setScanning(false);
    if (!transport.isAdmitted) this.show(this.unconnectedStatus);
    try {
      const isThrough = await this.read(transport, scope);
      this.learn("nearby");
      if (!isThrough) return 0;
      // Neither is worth keeping the unit from other phones.
      if (!store.state.hasPin || store.state.watchLevel === "offScreen") return this.waitForScan();
      this.show("connected");
    } catch (error) {
      context.report("poll", error);
      scope.throwIfCancelled();
      if (!transport.isAdmitted) return this.takeFailure(error);
      // The connection stays up, and with it an admission that only a PIN could renew.
      store.dispatch({ type: "bluetoothPollMissed" });
      this.show(isRefusal(error, "BUSY") ? "busy" : "connected");
    }
    return nextPollAt(store.state, "bluetooth", startedAt) - this.now;
  }

  private read(transport: BluetoothTransport, scope: CancelScope): Promise<boolean> {
    const { store } = this.options;
    const { status, wifiProblem, saved } = store.state;
    const mayHaveMoved = status?.reply.isOnNetwork && wifiProblem !== "phoneOffWifi";
    const configEveryMs = mayHaveMoved ? ADDRESS_CHECK_MS : CONFIG_CHECK_MS;
    const options = { priority: "routine", scope, mac: saved.record.mac } as const;
    return retryOnceIfBusy(scope, () =>
      transport.run(options, (turn) => pollUnit(turn, store, configEveryMs)),
    );
  }

  private takeFailure(error: unknown): number {
    const { store } = this.options;
    const problem = bluetoothProblemOf(error);
    if (isRefusal(error, "BAD_TOKEN")) {
      this.learn("nearby");
      // The read went without the token, which may yet admit us.
      if (this.options.bluetooth().canReconnect) return 0;
    } else if (isRefusal(error, "BUSY") || problem === "noFreeConnection") {
      this.restsUntil = this.now + TURN_REST_MS;
    } else if (problem === "pairingRefused" || problem === "pairingStale") {
      this.pairingProblem = problem;
    } else {
      store.dispatch({ type: "bluetoothPollMissed" });
      // A connection that was up a moment ago is tried again at once.
      if (!this.mayConnectUnseen) this.learn(problem);
    }
    return this.shouldConnect ? 0 : this.waitForScan();
  }

  private learn(presence: Presence | null): void {
    const { context, store } = this.options;
    this.presence = presence;
    context.scanner.note(store.state.saved.record.bleId, presence === "nearby");
  }

  private waitForScan(): number {
    this.release?.();
    this.setScanning(true);
    this.show(this.unconnectedStatus);
    // Scans are few while other rows take turns to connect, so this check does not wait for one.
    const checkAt = this.options.store.state.hasPin ? -Infinity : this.triedAt + SLOW_RETRY_MS;
    const restMs = Math.max(this.restsUntil, checkAt) - this.now;
    return restMs > 0 ? restMs : Infinity;
  }

  private hold(transport: BluetoothTransport): void {
    const releaseFormer = this.release;
    this.release = transport.hold({
      isSoft: this.options.store.state.watchLevel !== "open",
      needsNoToken: !this.options.store.state.hasPin,
      onLost: (wasEvicted) => this.takeLoss(wasEvicted),
    });
    releaseFormer?.();
  }

  /** Acts at once, where the next poll would find out up to 3 s later. */
  private takeLoss(wasEvicted: boolean): void {
    if (this.options.store.state.bluetooth !== "connected") return;
    if (wasEvicted) this.restsUntil = this.now + TURN_REST_MS;
    else this.learn(null);
    this.mayConnectUnseen = true;
    this.show(this.unconnectedStatus);
    this.runNow();
  }

  private setScanning(isScanning: boolean): void {
    if (isScanning === (this.stopScanning !== null)) return;
    const { context, store } = this.options;
    this.stopScanning?.();
    this.stopScanning = !isScanning
      ? null
      : context.scanner.watch(store.state.saved.record.bleId, (presence) => {
          // A unit that comes back may have been reset meanwhile.
          if (presence === "nearby" && this.presence === "away") this.triedAt = -Infinity;
          this.presence = presence;
          this.runNow();
        });
  }

  private show(status: BluetoothStatus | null): void {
    const shown = this.poller.isRunning ? status : null;
    this.options.store.dispatch({ type: "bluetoothChanged", status: shown });
  }
}
