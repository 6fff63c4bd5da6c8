import {
  applyInputs,
  CHANNEL_NUMBERS,
  factorySettings,
  MOTION_AT_START,
  msToNextEvent,
  passTime,
  reportChannel,
  type AcState,
  type ChannelConfig,
  type ChannelInputs,
  type ChannelMotion,
  type ChannelReport,
  type WallTime,
} from "@relay-control/unit-protocol";

import { RecentLog } from "./recent-log";
import type { UnitTime } from "./unit-time";

type Channel = { config: ChannelConfig; motion: ChannelMotion };
export type ContactMove = { ch: number; closed: boolean };

/** Six channels and the mains that they watch. They catch up with time whenever they are read. */
export class RelayBank {
  ac: AcState = "PRESENT";
  readonly moves = new RecentLog<ContactMove>();
  private acPresent = true;
  private caughtUpTo: number;
  private readonly channels: Channel[] = CHANNEL_NUMBERS.map((i) => ({
    config: { i, knobSec: 0, ...factorySettings(i) },
    motion: MOTION_AT_START,
  }));

  constructor(private readonly time: UnitTime) {
    this.caughtUpTo = time.elapsedMs;
    this.restart();
  }

  get configs(): ChannelConfig[] {
    return this.channels.map(({ config }) => config);
  }

  get contacts(): boolean[] {
    this.catchUp();
    return this.channels.map(({ motion }) => motion.closed);
  }

  report(): { time: WallTime; ch: (ChannelReport & { i: number })[] } {
    this.catchUp();
    return {
      time: this.time.wallAt(this.caughtUpTo),
      ch: this.channels.map(({ config, motion }) => ({
        i: config.i,
        ...reportChannel(motion, this.inputsFor(config)),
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
      for (const channel of this.channels) this.move(channel, MOTION_AT_START);
    });
  }

  private change(edit: () => void): void {
    this.catchUp();
    edit();
    for (const channel of this.channels) {
      this.move(channel, applyInputs(channel.motion, this.inputsFor(channel.config)));
    }
  }

  /** Goes from one event to the next, so that the log misses no move and keeps their order. */
  private catchUp(): void {
    const now = this.time.elapsedMs;
    while (this.caughtUpTo < now) {
      const waits = this.channels.map(({ config, motion }) =>
        Math.max(1, msToNextEvent(motion, this.inputsFor(config))),
      );
      const stepMs = Math.min(now - this.caughtUpTo, ...waits);
      for (const channel of this.channels) {
        this.move(channel, passTime(channel.motion, this.inputsFor(channel.config), stepMs));
      }
      this.caughtUpTo += stepMs;
    }
  }

  private move(channel: Channel, motion: ChannelMotion): void {
    if (motion.closed !== channel.motion.closed) {
      this.moves.add({ ch: channel.config.i, closed: motion.closed });
    }
    channel.motion = motion;
  }

  private inputsFor(config: ChannelConfig): ChannelInputs {
    return { config, acPresent: this.acPresent, time: this.time.wallAt(this.caughtUpTo) };
  }
}
