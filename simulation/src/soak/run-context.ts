import type { SeededRandom } from "../seeded-random";
import type { World } from "../world/world";

/** Every unit starts with the first, as the units of one site often do. */
export const PINS = ["739154", "508261", "946037"] as const;

/** The longest that the network holds a request or a reply back. */
export const LATEST_DELIVERY_MS = 12_000;

export type Check =
  | "identity"
  | "unasked"
  | "untouched"
  | "relay"
  | "preview"
  | "lastWord"
  | "outcome"
  | "queue"
  | "hold"
  | "cache"
  | "shown"
  | "mode"
  | "tries"
  | "lock"
  | "secret"
  | "deadline"
  | "radio"
  | "traffic"
  | "recovery"
  | "leak"
  | "crash";

export type Violation = { check: Check; atMs: number; detail: string };

/** What all the parts of one run share. */
export type RunContext = {
  world: World;
  random: SeededRandom;
  /** True time, in milliseconds since the run began. */
  now(): number;
  report(check: Check, detail: string): void;
  /** Adds a line to what `--trace` prints. Undefined without it, so `trace?.()` builds no text. */
  trace?: (line: string) => void;
};
