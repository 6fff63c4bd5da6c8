import {
  gateAt,
  targetOf,
  type ChannelConfig,
  type UnitRequest,
} from "@relay-control/unit-protocol";
import type { SimulatedUnit } from "@relay-control/unit-stand-in";

import type { Scene } from "./scene";
import type { Wish } from "./wish";

type Channel = {
  /** The last settings that the unit took whole, and those of any save begun on it since. */
  saved: ChannelConfig[];
  writes: { wish: Wish; at: number }[];
};

/** Checks that each relay of one unit closes only when settings that a user saved call for it. */
export class RelayJudge {
  private readonly channels: Channel[];
  private contacts: boolean[];

  constructor(
    private readonly scene: Scene,
    private readonly unit: SimulatedUnit,
  ) {
    this.channels = unit.relays.configs.map((config) => ({ saved: [config], writes: [] }));
    this.contacts = unit.relays.contacts;
  }

  look(): void {
    const { unit } = this;
    const before = this.contacts;
    this.contacts = unit.relays.contacts;
    const now = unit.time.wallAt(unit.time.elapsedMs);
    const callsForOn = (config: ChannelConfig): boolean =>
      targetOf(config, unit.relays.ac === "PRESENT") && gateAt(config.schedule, now).open;
    this.channels.forEach(({ saved }, index) => {
      if (!this.contacts[index] || before[index] || saved.some(callsForOn)) return;
      this.scene.report("relay", `unit ${unit.number} closed relay ${index + 1} unasked`);
    });
  }

  /** The unit has just applied `request`, which `wish` asked of it. */
  takeWrite(request: UnitRequest, wish: Wish): void {
    const { unit } = this;
    const { settings } = wish.aim;
    const isWhole = !settings || wish.aim.isMet(unit);
    const written = unit.relays.configs
      .filter(({ i }) => request.op === "resetChannels" || ("ch" in request && request.ch === i))
      .map((held) => ({ held, channel: this.channels[held.i - 1]! }));
    for (const { held, channel } of written) {
      // No request sets both the toggle and the rest, so two changes at once can end as a blend.
      const isContested = channel.writes.some(
        (write) => write.wish !== wish && write.at >= wish.lastWordAt,
      );
      channel.writes.push({ wish, at: this.scene.world.time.now() });
      channel.saved.push(isWhole || isContested ? held : { ...held, ...settings });
    }
    this.look();
    if (isWhole) for (const { held, channel } of written) channel.saved = [held];
  }
}
