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

/** It names operations, fields and places in the code, and never holds a value. */
export type LogEntry = {
  /** `unexpected` is a fault in the app itself. */
  kind: "unexpected" | "unreadableReply" | "storage";
  operation: string;
  /** Field paths, or an error's class and stack frames. */
  details: string[];
};

/** All that the client takes from the outside world. */
export interface ClientPlatform {
  clock: Clock;
  fetch: Fetch;
  radio: Radio;
  storage: KeyValueStorage;
  network: PhoneNetwork;
  foreground: Foreground;
  log(entry: LogEntry): void;
  newId(): string;
  /** Only for a build that is pointed at the stand-in. */
  allowLoopback: boolean;
}
