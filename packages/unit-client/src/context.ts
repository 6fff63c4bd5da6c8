import type { Clock } from "@relay-control/unit-protocol";

import { ResultList } from "./actions/result-list";
import { CancelScope } from "./async/cancel-scope";
import { oncePerKey } from "./async/keyed";
import { SerialQueue } from "./async/serial-queue";
import { steadyClock } from "./async/steady-clock";
import { PinPrompter } from "./auth/pin-prompter";
import { httpLinks } from "./links/http-link";
import type { ClientPlatform } from "./platform";
import { NearbyScanner } from "./site/nearby-scanner";
import { UnitRecords } from "./storage/unit-records";
import { BluetoothPool } from "./transport/bluetooth-pool";
import { BluetoothTransport } from "./transport/bluetooth-transport";
import { HangUps } from "./transport/hang-ups";
import { isUnexpected, traceOf } from "./errors";
import type { Lan } from "./transport/wifi-transport";

/** What all units, and setup, share within one client. */
export type ClientContext = Pick<ClientPlatform, "radio" | "foreground"> & {
  /** For deadlines and ages. */
  clock: Clock;
  /** For dates that are stored or shown. */
  wallClock: Clock;
  /** Ends when the client is disposed of. */
  scope: CancelScope;
  /** Logs an error, unless it is one that links and units give in normal use. */
  report(operation: string, error: unknown): void;
  lan: Lan;
  scanner: NearbyScanner;
  records: UnitRecords;
  pinPrompter: PinPrompter;
  results: ResultList;
  bluetoothFor(bleId: string): BluetoothTransport;
  /** Units that name no firmware are taken to run the same one, so only the first is tried out. */
  unnamedFirmwareHangUps: HangUps;
};

export function createContext(platform: ClientPlatform): ClientContext {
  const { radio, foreground, network, allowLoopback, log } = platform;
  const clock = steadyClock(platform.clock, foreground);
  const report = (operation: string, error: unknown): void => {
    if (isUnexpected(error)) log({ kind: "unexpected", operation, details: traceOf(error) });
  };
  const scope = new CancelScope(clock, (error) => report("cancelled work", error));
  const pool = new BluetoothPool(clock);
  const shared = { clock, radio, foreground, scope, report };
  scope.onCancel(
    foreground.onChange(() => {
      // A reading, so that the clock knows of the absence.
      clock.now();
      if (!foreground.isActive()) pool.closeUnneeded();
    }),
  );
  return {
    ...shared,
    wallClock: platform.clock,
    lan: {
      clock,
      foreground,
      log,
      network,
      allowLoopback,
      linkTo: httpLinks(platform.fetch, clock),
      queueFor: oncePerKey(() => new SerialQueue(clock)),
    },
    scanner: new NearbyScanner({ ...shared, pool }),
    records: new UnitRecords(platform),
    pinPrompter: new PinPrompter(shared),
    results: new ResultList(),
    unnamedFirmwareHangUps: new HangUps(),
    bluetoothFor: oncePerKey((bleId) => new BluetoothTransport({ ...shared, log, pool }, bleId)),
  };
}
