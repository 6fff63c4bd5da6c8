import * as z from "zod/mini";

import { DEFAULT_MTU, intBetween, LARGEST_MTU } from "@relay-control/unit-protocol";

import { delaySchema } from "./faults";
import { FIRMWARES } from "./firmware";
import { replyPatchSchema } from "./reply-patch";

/** Lasting circumstances of a unit and its surroundings. */
export const conditionsSchema = z.object({
  /** `silent` takes connections and never answers. `down` has lost its network, and resets them. */
  wifi: z.enum(["up", "silent", "down"]),
  bluetooth: z.enum(["up", "away"]),
  pairing: z.enum(["quick", "slow", "refused", "stale"]),
  maxMtu: intBetween(DEFAULT_MTU, LARGEST_MTU),
  httpDelayMs: delaySchema,
  firmware: z.enum(FIRMWARES),
  /** Claims this IP in place of its real one. */
  reportedIp: z.nullable(z.string()),
  /** Bluetooth drops this long after a `wifiSet`. */
  joinDropsBluetoothMs: z.nullable(delaySchema),
  /** Reports 0.0.0.0 for this long after a join. */
  addressDelayMs: delaySchema,
  /** A NUL follows each Bluetooth line's newline. */
  trailingNul: z.boolean(),
  replyPatch: z.array(replyPatchSchema),
});
export type Conditions = z.infer<typeof conditionsSchema>;

export const NORMAL_CONDITIONS: Conditions = {
  wifi: "up",
  bluetooth: "up",
  pairing: "quick",
  maxMtu: 185,
  httpDelayMs: 0,
  firmware: "standard",
  reportedIp: null,
  joinDropsBluetoothMs: null,
  addressDelayMs: 0,
  trailingNul: false,
  replyPatch: [],
};
