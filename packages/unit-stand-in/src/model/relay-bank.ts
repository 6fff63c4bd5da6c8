import {
  applyInputs,
  CHANNEL_INDEXES,
  factorySettings,
  RELAY_AT_START,
  msToNextEvent,
  passTime,
  reportChannel,
  type AcState,
  type ChannelConfig,
  type ChannelInputs,
  type RelayState,
  type ChannelReport,
  type WallTime,
} from "@relay-control/unit-protocol";

import { RecentLog } from "./recent-log";
import type { UnitClock } from "./unit-clock";

type Channel = { config: ChannelConfig; relay: RelayState };
export type ContactMove = { ch: number; closed: boolean };

/** Six channels and the mains that they watch. They catch up with time whenever they are read. */
export class RelayBank {
  ac: AcState = "PRESENT";
  readonly moves = new RecentLog<ContactMove>();
  private acPresent = true;
  private caughtUpTo: number;
  private readonly channels: Channel[] = CHANNEL_INDEXES.map((index) => ({
    config: { index, knobSec: 0, ...factorySettings(index) },
    relay: RELAY_AT_START,
  }));

  constructor(private readonly time: UnitClock) {
    this.caughtUpTo = time.elapsedMs;
    this.restart();
  }

  get configs(): ChannelConfig[] {
    return this.channels.map(({ config }) => config);
  }

  get contacts(): boolean[] {
    this.catchUp();
    return this.channels.map(({ relay }) => relay.closed);
  }

  report(): { time: WallTime; channels: (ChannelReport & { index: number })[] } {
    this.catchUp();
    return {
      time: this.time.wallAt(this.caughtUpTo),
      channels: this.channels.map(({ config, relay }) => ({
        index: config.index,
        ...reportChannel(relay, this.inputsFor(config)),
      })),
    };
  }

  setAc(ac: AcState): void {
    this.change(() => {
      this.ac = ac;
      if (ac !== "UNKNOWN") this.acPresent = ac === "PRESENT";
    });
  }

  setClock(time: WallTime): void {
    this.change(() => this.time.setWall(time));
  }

  reconfigure(edit: (config: ChannelConfig) => ChannelConfig): void {
    this.change(() => {
      for (const channel of this.channels) channel.config = edit(channel.config);
    });
  }

  restart(): void {
    this.change(() => {
      for (const channel of this.channels) this.move(channel, RELAY_AT_START);
    });
  }

  private change(edit: () => void): void {
    this.catchUp();
    edit();
    for (const channel of this.channels) {
      this.move(channel, applyInputs(channel.relay, this.inputsFor(channel.config)));
    }
  }

  /** Goes from one event to the next, so that the log misses no move and keeps their order. */
  private catchUp(): void {
    const now = this.time.elapsedMs;
    while (this.caughtUpTo < now) {
      const waits = this.channels.map(({ config, relay }) =>
        Math.max(1, msToNextEvent(relay, this.inputsFor(config))),
      );
      const stepMs = Math.min(now - this.caughtUpTo, ...waits);
      for (const channel of this.channels) {
        this.move(channel, passTime(channel.relay, this.inputsFor(channel.config), stepMs));
      }
      this.caughtUpTo += stepMs;
    }
  }

  private move(channel: Channel, relay: RelayState): void {
    if (relay.closed !== channel.relay.closed) {
      this.moves.add({ ch: channel.config.index, closed: relay.closed });
    }
    channel.relay = relay;
  }

  private inputsFor(config: ChannelConfig): ChannelInputs {
    return { config, acPresent: this.acPresent, time: this.time.wallAt(this.caughtUpTo) };
  }
}
