import { BluetoothLine } from "./access/bluetooth-line";
import type { Contact } from "./access/bluetooth-route";
import { PinDesk } from "./access/pin-desk";
import { Session } from "./access/session";
import type { Lan } from "./access/wifi-route";
import { httpLinks } from "./links/http-link";
import type { ClientPlatform } from "./platform";
import { UnitRecords } from "./storage/unit-records";
import { oncePerKey } from "./support/keyed";
import { Lane } from "./support/lane";

/** What every unit's owner, and setup, share within one client. */
export type ClientContext = Pick<ClientPlatform, "clock" | "radio" | "foreground"> & {
  lan: Lan;
  records: UnitRecords;
  pinDesk: PinDesk;
  contactFor(bleId: string): Contact;
};

export function createContext(platform: ClientPlatform): ClientContext {
  const { clock, radio, foreground, network, allowLoopback } = platform;
  return {
    clock,
    radio,
    foreground,
    lan: {
      clock,
      network,
      allowLoopback,
      linkTo: httpLinks(platform.fetch, clock),
      laneTo: oncePerKey(() => new Lane(clock)),
    },
    records: new UnitRecords(platform.storage),
    pinDesk: new PinDesk(clock),
    contactFor: oncePerKey((bleId) => ({
      line: new BluetoothLine(radio, bleId, clock),
      session: new Session(clock),
    })),
  };
}
