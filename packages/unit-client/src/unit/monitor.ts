import { dequal } from "dequal/lite";

import { isRefusal, RefusedError, type Cancel } from "@relay-control/unit-protocol";

import type { CancelScope } from "../async/cancel-scope";
import { Poller } from "../async/poller";
import type { ClientContext } from "../context";
import type { BluetoothTransport } from "../transport/bluetooth-transport";
import { retryOnceIfBusy } from "../transport/transport";
import type { WifiTransport } from "../transport/wifi-transport";
import { BluetoothMonitor } from "./bluetooth-monitor";
import { nextPollAt, pollUnit } from "./read-unit";
import { addressOf, WATCH_LEVELS, type UnitState, type WatchLevel } from "./unit-state";
import type { UnitStore } from "./unit-store";

/** Bridges the moment between one screen leaving and the next arriving. */
const LINGER_MS = 1000;
/** An admission without a token takes a PIN to regain, so it is kept until Wi-Fi looks steady. */
const GOOD_POLLS_TO_RELEASE_ADMISSION = 2;

export type MonitorOptions = {
  context: ClientContext;
  scope: CancelScope;
  store: UnitStore;
  wifi: WifiTransport;
  bluetooth(): BluetoothTransport;
};

/** Keeps one unit's state fresh while somebody watches: over Wi-Fi, or else over Bluetooth. */
export class UnitMonitor {
  private readonly watchers = new Set<{ level: WatchLevel }>();
  private readonly wifiPoller: Poller;
  private readonly bluetooth: BluetoothMonitor;
  private goodPollsInARow = 0;
  private stopLingering: Cancel | null = null;

  constructor(private readonly options: MonitorOptions) {
    const { context, scope, store } = options;
    this.bluetooth = new BluetoothMonitor(options);
    this.wifiPoller = new Poller(
      scope,
      (pollScope) => this.pollWifi(pollScope),
      (error) => context.report("poll", error),
    );
    store.subscribe((state, before) => this.follow(state, before));
    scope.onCancel(() => this.updateLevel());
  }

  watch(level: WatchLevel): Cancel {
    const watcher = { level };
    this.watchers.add(watcher);
    this.updateLevel();
    return () => {
      if (!this.watchers.delete(watcher)) return;
      this.stopLingering?.();
      this.stopLingering = this.options.scope.after(LINGER_MS, () => this.updateLevel());
    };
  }

  /** Also called when the app leaves or enters the foreground. */
  updateLevel(): void {
    const { context, scope, store } = this.options;
    this.stopLingering?.();
    const isAwake = context.foreground.isActive() && !scope.isCancelled;
    const ranks = [...this.watchers].map(({ level }) => WATCH_LEVELS.indexOf(level));
    const level = WATCH_LEVELS[isAwake ? Math.max(0, ...ranks) : 0]!;
    if (level !== store.state.watchLevel) store.dispatch({ type: "watchChanged", level });
  }

  pollNow(): void {
    this.wifiPoller.runNow();
    this.bluetooth.runNow();
  }

  /** Reads the status and the config again, now. */
  reload(): void {
    this.options.store.dispatch({ type: "reloadAsked" });
    this.pollNow();
  }

  /** One poll over Wi-Fi, for a unit that is otherwise not polled. */
  pollOnce(): void {
    const { scope, store } = this.options;
    if (store.state.watchLevel === "offScreen" && addressOf(store.state)) void this.pollWifi(scope);
  }

  /** The user asked, so Bluetooth is tried at once, even after a refused pairing. */
  retryBluetooth(): void {
    this.bluetooth.retry();
  }

  restartWifi(): void {
    this.options.wifi.reset();
    this.wifiPoller.runNow();
  }

  private follow(state: UnitState, before: UnitState): void {
    const { watchLevel, wifiProblem, outdatedChannels } = state;
    if (wifiProblem !== null) this.goodPollsInARow = 0;
    if (before.watchLevel === "none") this.options.wifi.reset();
    if (!dequal(addressOf(state), addressOf(before))) this.restartWifi();
    const isShown = watchLevel === "listed" || watchLevel === "open";
    this.wifiPoller.setRunning(isShown && addressOf(state) !== null);
    this.steerBluetooth();
    if (watchLevel !== before.watchLevel) this.bluetooth.runNow();
    if (outdatedChannels.length > 0 && state.config !== before.config) this.pollNow();
  }

  private steerBluetooth(): void {
    const { state } = this.options.store;
    const { canReconnect } = this.options.bluetooth();
    const { watchLevel, wifiProblem } = state;
    const hasWifiFailed = ![null, "late", "busy"].includes(wifiProblem);
    const isWorthHedging = wifiProblem === "late" && watchLevel === "open" && canReconnect;
    const keepsAdmission =
      state.bluetooth === "connected" &&
      !canReconnect &&
      this.goodPollsInARow < GOOD_POLLS_TO_RELEASE_ADMISSION;
    // On some firmware only Bluetooth can tell that a unit has a PIN again.
    const isPinInDoubt =
      !state.hasPin && watchLevel !== "offScreen" && state.config?.reply.hasPin === null;
    this.bluetooth.setRunning(
      watchLevel !== "none" &&
        (!addressOf(state) || hasWifiFailed || isWorthHedging || keepsAdmission || isPinInDoubt),
    );
  }

  private async pollWifi(scope: CancelScope): Promise<number> {
    const { context, store, wifi } = this.options;
    const startedAt = context.clock.now();
    const options = { priority: "routine", scope, mac: store.state.saved.record.mac } as const;
    try {
      const poll = (): Promise<boolean> => wifi.run(options, (turn) => pollUnit(turn, store));
      if (!(await retryOnceIfBusy(scope, poll))) return 0;
      this.goodPollsInARow += 1;
      this.steerBluetooth();
    } catch (error) {
      context.report("poll", error);
      // The transport has reported every failure of the link itself.
      if (error instanceof RefusedError) {
        const problem = isRefusal(error, "BUSY") ? "busy" : "badReply";
        store.dispatch({ type: "wifiFailed", problem });
      }
    }
    return nextPollAt(store.state, "wifi", startedAt) - context.clock.now();
  }
}
