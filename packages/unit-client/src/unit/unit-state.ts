import {
  CHANNEL_NUMBERS,
  channelOutlook,
  type ChannelConfig,
  type Clock,
} from "@relay-control/unit-protocol";

import { STALE_AFTER_MS, type Exchange, type LinkKind } from "../access/route";
import type { WifiProblem } from "../access/unreached";
import { keepIfEqual, Store } from "../support/store";
import { LiveStatus } from "./live-status";
import { Liveness } from "./liveness";
import type { BluetoothStanding, ChannelView, Reach, UnitSnapshot } from "./snapshot";
import type { StoredUnit } from "./stored-unit";

/** All that is known of one unit. Replies come in here, and snapshots go out. */
export class UnitState {
  readonly snapshot: Store<UnitSnapshot>;
  readonly liveness: Liveness;
  /** Manual states on their way to the unit, by channel. */
  readonly sending = new Map<number, boolean>();
  status: LiveStatus | null = null;
  wifiProblem: WifiProblem | null = null;
  bluetooth: BluetoothStanding | null = null;
  isFactoryFresh = false;
  /** Deleted, or its client is disposed of: no PIN is asked for, and no change is sent. */
  isRetired = false;
  /** A write may have landed that no read has seen. */
  awaitsRefetch = false;
  private link: LinkKind = "wifi";
  private configOrder = 0;

  constructor(
    readonly stored: StoredUnit,
    clock: Clock,
  ) {
    this.liveness = new Liveness(clock, () => this.publish());
    this.snapshot = new Store(this.describe([]));
  }

  get reach(): Reach {
    return this.isFactoryFresh ? "needsSetup" : this.liveness.standing;
  }

  get isConfigCurrent(): boolean {
    return this.reach === "live" && !this.awaitsRefetch && !this.isConfigOutdated;
  }

  private get isConfigOutdated(): boolean {
    const { status, stored } = this;
    const rev = status?.rev ?? stored.cache.rev;
    return status !== null && status.order > this.configOrder && rev !== stored.cache.rev;
  }

  config(channel: number): ChannelConfig | null {
    return this.stored.cache.channels.find(({ i }) => i === channel) ?? null;
  }

  takeConfig({ reply, order }: Exchange<"getConfig">): void {
    if (order < this.configOrder) return;
    this.configOrder = order;
    this.awaitsRefetch = false;
    this.isFactoryFresh = !reply.hasPin;
    this.stored.takeConfig(reply);
    this.publish();
  }

  takeStatus(exchanged: Exchange<"status">, link: LinkKind): void {
    const { order, sentAt, receivedAt } = exchanged;
    if (order < (this.status?.order ?? 0) || receivedAt - sentAt > STALE_AFTER_MS) return;
    this.status = new LiveStatus(exchanged, this.status);
    // Both links poll for a moment after Wi-Fi returns.
    this.link = this.wifiProblem === null ? "wifi" : link;
    this.liveness.heard(sentAt);
    this.stored.markSeen(receivedAt);
    this.publish();
  }

  publish(): void {
    this.snapshot.set(this.describe(this.snapshot.get().channels));
  }

  private describe(shownChannels: ChannelView[]): UnitSnapshot {
    const { reach } = this;
    return {
      record: this.stored.record,
      reach,
      link: reach === "live" ? this.link : null,
      wifiProblem: this.wifiProblem,
      bluetooth: this.bluetooth,
      status: this.status?.summary ?? null,
      channels: CHANNEL_NUMBERS.map((number, index) =>
        keepIfEqual(shownChannels[index], this.describeChannel(number)),
      ),
    };
  }

  private describeChannel(number: number): ChannelView {
    const config = this.config(number);
    const seen = this.status?.sighting(number);
    const isLive = this.reach === "live";
    const canExplain = isLive && config && seen && !this.isConfigOutdated;
    return {
      number,
      config,
      state: seen?.s ?? null,
      switchesAt: isLive ? (this.status?.switchesAt(number) ?? null) : null,
      outlook: canExplain ? channelOutlook(config, seen) : null,
      sending: this.sending.get(number) ?? null,
    };
  }
}
