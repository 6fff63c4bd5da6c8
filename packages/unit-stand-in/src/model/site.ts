import type { Clock, UnitAddress } from "@relay-control/unit-protocol";

import { Lan } from "./lan";
import { SimulatedUnit } from "./simulated-unit";

/** The units in one building, and which of them the router has given each address. */
export class Site {
  readonly lan = new Lan();
  readonly units: SimulatedUnit[];

  constructor(
    readonly clock: Clock,
    addresses: UnitAddress[],
  ) {
    this.units = addresses.map(
      (address, index) => new SimulatedUnit(index + 1, address, clock, this.lan),
    );
  }

  /** Counted from 1. */
  unit(number: number): SimulatedUnit {
    const unit = this.units[number - 1];
    if (!unit) throw new RangeError(`There is no unit ${number}`);
    return unit;
  }

  unitAt({ ip, port }: UnitAddress): SimulatedUnit | undefined {
    return this.units.find(({ address }) => address.ip === ip && address.port === port);
  }

  /** Any unit that held the address gets this unit's former one. */
  assign(unit: SimulatedUnit, address: UnitAddress): void {
    const holder = this.unitAt(address);
    if (holder) holder.address = unit.address;
    unit.address = address;
  }
}
