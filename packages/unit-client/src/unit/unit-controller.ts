import type { Cancel, UnitAddress } from "@relay-control/unit-protocol";

import { ActionQueue } from "../actions/action-queue";
import { ChannelActions } from "../actions/channel-actions";
import { AccessActions } from "../actions/access-actions";
import type { Readable } from "../async/store";
import { UnitAuth } from "../auth/unit-auth";
import type { ClientContext } from "../context";
import { MAX_UNIT_NAME_LENGTH, tidyName, validateName } from "../names";
import type { UnitNetwork } from "../setup/join-state";
import { SetupLink, type ConfigRead } from "../setup/setup-link";
import { WifiJoin } from "../setup/wifi-join";
import type { SavedUnit, UnitRecord } from "../storage/unit-records";
import type { BluetoothTransport } from "../transport/bluetooth-transport";
import { LinkSelector } from "../transport/link-selector";
import { WifiTransport } from "../transport/wifi-transport";
import { UnitMonitor } from "./monitor";
import { readConfig } from "./read-unit";
import type { UnitSnapshot } from "./snapshot";
import type { UnitParts } from "./unit-parts";
import { addressOf, isWifiInDoubt, type WatchLevel } from "./unit-state";
import { UnitStore } from "./unit-store";

/** Tells the site that the unit with this `mac` is at this address. */
export type OnAddress = (mac: string, address: UnitAddress) => void;

function assemble(context: ClientContext, saved: SavedUnit, onAddress: OnAddress): UnitParts {
  const { mac } = saved.record;
  const scope = context.scope.child();
  const store = new UnitStore(context, scope, saved);
  const bluetooth = (): BluetoothTransport => context.bluetoothFor(store.state.saved.record.bleId);
  const wifi = new WifiTransport(context.lan, {
    session: () => bluetooth().session,
    address: () => addressOf(store.state),
    onAnswer: () => store.dispatch({ type: "wifiAnswered" }),
    onProblem: (problem) => store.dispatch({ type: "wifiFailed", problem }),
    onMacMismatch: onAddress,
  });
  const links = new LinkSelector({
    wifi,
    bluetooth,
    mac,
    isWifiInDoubt: () => isWifiInDoubt(store.state),
    onChange: (listener) => store.subscribe(listener),
  });
  store.subscribe(({ config }, before) => {
    const isNewOverBluetooth = config !== before.config && config?.link === "bluetooth";
    if (isNewOverBluetooth && config.reply.address) onAddress(mac, config.reply.address);
  });
  const shareHangUps = (): void => {
    const isUnnamed = store.state.saved.record.firmware === "" && !store.state.saved.cache.rev;
    bluetooth().hangUps.shared = isUnnamed ? context.unnamedFirmwareHangUps : null;
  };
  shareHangUps();
  store.subscribe(shareHangUps);
  const monitor = new UnitMonitor({ context, scope, store, wifi, bluetooth });
  return { context, scope, store, links, monitor, bluetooth };
}

/** One saved unit. Every screen watches it and acts through it. */
export class UnitController {
  readonly channels: ChannelActions;
  readonly pin: AccessActions;
  /** For the site and setup. Screens use neither. */
  readonly parts: UnitParts;
  readonly auth: UnitAuth;

  constructor(
    context: ClientContext,
    saved: SavedUnit,
    private readonly onAddress: OnAddress,
  ) {
    this.parts = assemble(context, saved, onAddress);
    this.auth = new UnitAuth(this.parts);
    const queue = new ActionQueue(this.parts, this.auth);
    this.channels = new ChannelActions(this.parts, queue);
    this.pin = new AccessActions(this.parts, queue, this.auth, this.channels.writeLog);
  }

  get snapshot(): Readable<UnitSnapshot> {
    return this.parts.store.snapshot;
  }

  get record(): UnitRecord {
    return this.parts.store.state.saved.record;
  }

  /** Keeps the unit polled until cancelled. */
  watch(level: Exclude<WatchLevel, "none">): Cancel {
    const { monitor, store } = this.parts;
    const isOpening = level === "open" && store.state.watchLevel !== "open";
    const stop = monitor.watch(level);
    if (isOpening) monitor.retryBluetooth();
    return stop;
  }

  /** Reads the status and the config again, now. */
  reload(): void {
    this.parts.monitor.reload();
  }

  /** For a tap on a remedy, which is the only time that a system prompt may open. */
  async retry(): Promise<void> {
    const { context, monitor } = this.parts;
    await context.radio.requestPermission();
    monitor.retryBluetooth();
    monitor.restartWifi();
  }

  /** Throws for an invalid name, or a `StorageError` if the storage refuses. */
  rename(typed: string): void {
    if (validateName(typed, MAX_UNIT_NAME_LENGTH)) throw new RangeError("That is not a unit name");
    this.parts.store.commit({ type: "recordEdited", fields: { name: tidyName(typed) } }, "record");
  }

  /** Connects over Bluetooth, and then asks for a fresh PIN. The caller closes it. */
  changeWifi(): WifiJoin {
    const { context, scope, store, bluetooth } = this.parts;
    const { mac } = this.record;
    const link = new SetupLink(bluetooth(), { mac, readConfig: (turn) => readConfig(turn, store) });
    return new WifiJoin(context, {
      scope,
      link,
      unit: () => this.record,
      isChange: true,
      askPin: (pinScope, isRenewal) =>
        this.auth.ask({
          purpose: { type: "changeWifi" },
          scope: pinScope,
          isRenewal,
          only: "bluetooth",
        }),
      onConfig: (listener) =>
        store.subscribe(({ config }, before) => {
          if (config && config !== before.config) listener(config);
        }),
      onJoined: (network) => this.moveTo(network),
    });
  }

  /** The unit has said over Bluetooth that it is on this network. */
  moveTo({ ssid, address }: UnitNetwork): void {
    this.parts.store.dispatch({ type: "networkJoined", ssid });
    this.onAddress(this.record.mac, address);
  }

  /** Takes what a run of setup found. Throws a `StorageError` if the storage refuses. */
  adopt(fields: Partial<UnitRecord>, config: ConfigRead, network: UnitNetwork | null): void {
    const { store, monitor } = this.parts;
    store.commit({ type: "recordEdited", fields: { ...fields, ...network?.address } }, "record");
    // That config may be from before the join.
    const reply = { ...config.reply, ssid: null, address: null, ...network };
    store.dispatch({ type: "read", config: { ...config, reply } });
    store.dispatch({ type: "pinLearnt", hasPin: true });
    // It may be on a network all the same.
    if (!network) store.dispatch({ type: "reloadAsked" });
    // Takes over setup's connection until a screen watches: its admission may be the only way in.
    if (!addressOf(store.state)) monitor.watch("listed")();
    monitor.retryBluetooth();
    monitor.restartWifi();
  }

  dispose(): void {
    this.parts.scope.cancel();
    this.parts.bluetooth().session.clear();
  }
}
