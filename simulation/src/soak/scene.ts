import type { Dice } from "../dice";
import type { World } from "../world/world";

/** Every unit starts with the first, as the units of one site often do. */
export const PINS = ["739154", "508261", "946037"] as const;

export type Check =
  | "identity"
  | "unasked"
  | "relay"
  | "outcome"
  | "cache"
  | "shown"
  | "tries"
  | "secret"
  | "deadline"
  | "recovery"
  | "leak"
  | "crash";

export type Violation = { check: Check; atMs: number; detail: string };

/** What all the parts of one run share. */
export type Scene = {
  world: World;
  dice: Dice;
  report(check: Check, detail: string): void;
  /** Adds a line to the story that `--trace` tells. */
  note(line: string): void;
};
