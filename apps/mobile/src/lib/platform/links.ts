import type { ClientPlatform, PhoneNetwork } from "@relay-control/unit-client";
import type { Clock } from "@relay-control/unit-protocol";

/** The part of the platform that differs between a phone and the browser. */
export type PhoneLinks = Pick<ClientPlatform, "fetch" | "radio" | "network" | "allowLoopback">;

/** What the system demands of an app before it may use Bluetooth. */
export type BluetoothAccess = {
  isGranted(): Promise<boolean>;
  request(): Promise<unknown>;
  needsLocationServices(): Promise<boolean>;
};

/** The part of the links that differs between iOS and Android. */
export type PhoneSystem = {
  bluetoothAccess: BluetoothAccess;
  network(clock: Clock): PhoneNetwork;
};
