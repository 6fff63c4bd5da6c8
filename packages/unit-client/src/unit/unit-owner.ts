import { dequal } from "dequal/lite";

import type { Cancel, ConfigReply, UnitAddress } from "@relay-control/unit-protocol";

import type { ClientContext } from "../context";
import { MAX_UNIT_NAME_LENGTH, nameFlaw, tidyName } from "../names";
import { WifiJoin } from "../setup/wifi-join";
import type { SavedUnit, UnitRecord } from "../storage/unit-records";
import type { Readable } from "../support/store";
import { ActionRunner } from "./action-runner";
import { ChannelActions } from "./channel-actions";
import { PinActions } from "./pin-actions";
import type { UnitSnapshot } from "./snapshot";
import { StoredUnit } from "./stored-unit";
import { UnitLinks } from "./unit-links";
import { UnitState } from "./unit-state";

/** Bridges the moment between one screen leaving and the next arriving. */
const LINGER_MS = 1000;
/** Keeps wrong guesses at a swap from chasing each other. */
const SWAP_PAUSE_MS = 5000;

/** The one owner of a saved unit. Every screen watches it and acts through it. */
export class UnitOwner {
  readonly channels: ChannelActions;
  readonly pin: PinActions;
  private readonly state: UnitState;
  private readonly links: UnitLinks;
  private readonly runner: ActionRunner;
  private readonly watchers = new Set<{ attention: "listed" | "open" }>();
  private stopLingering: Cancel | null = null;
  private lastSwapAt = -Infinity;

  constructor(
    private readonly context: ClientContext,
    saved: SavedUnit,
    ownerOf: (mac: string) => UnitOwner | undefined,
  ) {
    const { clock } = context;
    this.state = new UnitState(new StoredUnit(saved, context.records), clock);
    this.links = new UnitLinks(context, this.state, (mac, at) => this.swapWith(ownerOf(mac), at));
    this.runner = new ActionRunner(context, this.state, this.links);
    this.channels = new ChannelActions(clock, this.state, this.links, this.runner);
    this.pin = new PinActions(clock, this.state, this.links, this.runner);
  }

  get snapshot(): Readable<UnitSnapshot> {
    return this.state.snapshot;
  }

  get record(): UnitRecord {
    return this.state.stored.record;
  }

  watch(attention: "listed" | "open"): Cancel {
    const watcher = { attention };
    this.watchers.add(watcher);
    if (attention === "open") this.links.bluetooth.retry();
    this.applyAttention();
    return () => {
      if (!this.watchers.delete(watcher) || this.state.isRetired) return;
      this.stopLingering?.();
      this.stopLingering = this.context.clock.after(LINGER_MS, () => this.applyAttention());
    };
  }

  /** Reads the status and the config again, now. */
  reload(): void {
    this.state.awaitsRefetch = true;
    this.links.pollNow();
  }

  /** For a tap on a Bluetooth problem, which is the only time that a system prompt may open. */
  async retryBluetooth(): Promise<void> {
    await this.context.radio.requestPermission();
    this.links.bluetooth.retry();
  }

  /** Throws for a flawed name, or if the storage refuses. */
  rename(typed: string): void {
    if (nameFlaw(typed, MAX_UNIT_NAME_LENGTH)) throw new RangeError("That is not a unit name");
    this.state.stored.save({ name: tidyName(typed) });
    this.state.publish();
  }

  /** Opens with a fresh PIN. The caller closes it. */
  changeWifi(): WifiJoin {
    const { route } = this.links.bluetooth;
    return new WifiJoin(this.context, {
      route,
      line: this.links.contact.line,
      needsFreshPin: true,
      unlock: async (purpose) =>
        (await this.runner.askPin(purpose, (auth, options) => route.send(auth, options))) !== null,
      onJoined: (address) => this.links.wifi.moveTo(address),
    });
  }

  /** Takes what a run of setup found, for a new unit or one that is added again. */
  adopt(fields: Partial<UnitRecord>, config: ConfigReply): void {
    this.state.stored.save(fields);
    this.state.stored.takeConfig(config);
    this.state.isFactoryFresh = false;
    this.state.publish();
    this.links.wifi.startAfresh();
  }

  onNetworkChange(): void {
    this.links.wifi.startAfresh();
  }

  applyAttention(): void {
    this.stopLingering?.();
    const wanted = [...this.watchers].map(({ attention }) => attention);
    const isShown =
      wanted.length > 0 && !this.state.isRetired && this.context.foreground.isActive();
    this.links.setAttention(isShown ? (wanted.includes("open") ? "open" : "listed") : "none");
  }

  retire(): void {
    this.state.isRetired = true;
    this.context.pinDesk.cancelIfUnwanted();
    this.applyAttention();
    this.links.contact.session.clear();
  }

  erase(): void {
    this.state.stored.remove();
    this.retire();
  }

  /** Our address answered as another saved unit. A router often swaps two, so both try that. */
  private swapWith(other: UnitOwner | undefined, address: UnitAddress): void {
    const now = this.context.clock.now();
    if (!other || Math.abs(now - this.lastSwapAt) < SWAP_PAUSE_MS) return;
    const formerAddress = other.links.wifi.savedAddress;
    if (dequal(formerAddress, address)) return;
    this.lastSwapAt = other.lastSwapAt = now;
    other.links.wifi.tryAddress(address);
    if (formerAddress) this.links.wifi.tryAddress(formerAddress);
  }
}
