import { dequal } from "dequal/lite";

import type { UnitAddress } from "@relay-control/unit-protocol";

import type { UnitController } from "../unit/unit-controller";
import { addressOf } from "../unit/unit-state";

/**
 * Stores an address at which a saved unit has shown its `mac`. Any unit that was thought to be there
 * gets this one's former address, so no address is lost: however a router shuffles them, each wrong
 * guess meets another saved unit and is swapped on.
 */
export function assignAddress(units: UnitController[], mac: string, address: UnitAddress): void {
  const found = units.find(({ record }) => record.mac === mac)?.parts.store;
  if (!found || dequal(addressOf(found.state), address)) return;
  const former = addressOf(found.state);
  const displaced = units.find(({ parts }) => dequal(addressOf(parts.store.state), address));
  found.dispatch({ type: "addressChanged", address });
  if (former) displaced?.parts.store.dispatch({ type: "addressChanged", address: former });
}
