import type { Cancel, Clock, Fetch, Radio } from "@relay-control/unit-protocol";

export interface KeyValueStorage {
  keys(): string[];
  read(key: string): string | undefined;
  write(key: string, value: string): void;
  remove(key: string): void;
}

/** The phone's side of the LAN. */
export interface PhoneNetwork {
  /** Makes sure that the next request leaves over Wi-Fi. False if it would not. Never hangs. */
  ensureWifi(): Promise<boolean>;
  /** A request failed, so whatever `ensureWifi` arranged may have lapsed. */
  reportFailure(): void;
  onChange(listener: () => void): Cancel;
}

export interface Foreground {
  isActive(): boolean;
  onChange(listener: () => void): Cancel;
}

/** All that the client takes from the outside world. */
export interface ClientPlatform {
  clock: Clock;
  fetch: Fetch;
  radio: Radio;
  storage: KeyValueStorage;
  network: PhoneNetwork;
  foreground: Foreground;
  newId(): string;
  /** Only for a build that is pointed at the stand-in. */
  allowLoopback: boolean;
}
