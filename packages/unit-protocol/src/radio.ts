import type { Cancel } from "./clock";

/** `locationOff` stops scans on Android 11 and older; connecting by id still works. */
export const RADIO_STATES = ["ready", "off", "denied", "unsupported", "locationOff"] as const;
export type RadioState = (typeof RADIO_STATES)[number];

export type Advertisement = { id: string; name: string | null; rssi: number | null };

/** `tooOften` is Android refusing a sixth scan in 30 s. */
export const SCAN_FAULTS = ["tooOften", "failed"] as const;
export type ScanFault = (typeof SCAN_FAULTS)[number];

/** Bluetooth at the level of bytes. Deadlines, retries, chunking and framing sit above it. */
export interface Radio {
  /** Never prompts on Android. A permission not yet granted reads as `denied`. */
  state(): Promise<RadioState>;
  /** Shows the system's prompt where there is one to show, and resolves once it is answered. */
  requestPermission(): Promise<void>;
  /** Reports units that advertise the relay service, repeatedly, until cancelled or faulted. */
  scan(onFound: (unit: Advertisement) => void, onFault: (fault: ScanFault) => void): Cancel;
  /** `onLost` fires at most once: after `opened` resolved, and never after `close`. */
  connect(id: string, onLost: () => void): RadioConnection;
}

/** Its promises reject with a `LinkError`. Any of them may stay pending for ever. */
export interface RadioConnection {
  /** Connected, with services discovered. Stays pending while the unit is out of range. */
  readonly opened: Promise<void>;
  /** Resolves with the MTU that both sides agreed. */
  requestMtu(wanted: number): Promise<number>;
  listen(onChunk: (chunk: Uint8Array) => void): void;
  /** Resolves on the unit's acknowledgement. The first write waits on any pairing dialog. */
  write(chunk: Uint8Array): Promise<void>;
  /** Also gives up a connection that is still opening. Safe to repeat. */
  close(): void;
}
