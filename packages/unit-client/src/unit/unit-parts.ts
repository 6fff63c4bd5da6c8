import type { CancelScope } from "../async/cancel-scope";
import type { ClientContext } from "../context";
import type { BluetoothTransport } from "../transport/bluetooth-transport";
import type { LinkSelector } from "../transport/link-selector";
import type { UnitMonitor } from "./monitor";
import type { UnitStore } from "./unit-store";

/** What the actions on one unit work with. */
export type UnitParts = {
  context: ClientContext;
  /** Ends when the unit is deleted, or the client is disposed of. */
  scope: CancelScope;
  store: UnitStore;
  links: LinkSelector;
  monitor: UnitMonitor;
  /** A function, since setting the unit up again can change its Bluetooth id. */
  bluetooth(): BluetoothTransport;
};
