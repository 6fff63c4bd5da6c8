import { LinkFault } from "@relay-control/unit-protocol";

export type WifiProblem =
  | "late"
  | "noAnswer"
  | "badReply"
  | "phoneOffWifi"
  | "noAddress"
  | "notLocal"
  | "otherUnit";

export type BluetoothProblem =
  | "away"
  | "off"
  | "denied"
  | "unsupported"
  | "pairingRefused"
  | "pairingStale";

/** The request certainly did nothing: it was never sent, or it met another unit. */
export class Unreached extends Error {
  /** `bluetoothProblem` is what to tell a user who needed Bluetooth. */
  constructor(readonly bluetoothProblem: BluetoothProblem = "away") {
    super("The request did not reach the unit");
  }
}

export function bluetoothProblemOf(error: unknown): BluetoothProblem {
  if (error instanceof Unreached) return error.bluetoothProblem;
  const kind = error instanceof LinkFault ? error.kind : null;
  return kind === "pairingRefused" || kind === "pairingStale" ? kind : "away";
}
