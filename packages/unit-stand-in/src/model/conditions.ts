import * as z from "zod/mini";

import {
  ERROR_CODES,
  intBetween,
  LARGEST_MTU,
  DEFAULT_MTU,
  replySchemas,
} from "@relay-control/unit-protocol";

export const delaySchema = intBetween(0, 600_000);

/** Lasting circumstances of a unit and its surroundings. */
export const conditionsSchema = z.object({
  /** `silent` takes connections and never answers. `down` has lost its network, and resets them. */
  wifi: z.enum(["up", "silent", "down"]),
  bluetooth: z.enum(["up", "away"]),
  pairing: z.enum(["quick", "slow", "refused", "stale"]),
  maxMtu: intBetween(DEFAULT_MTU, LARGEST_MTU),
  httpDelayMs: delaySchema,
  /** `bare` has only the spec's status fields. `newer` adds fields, and leaves junk in `r`. */
  firmware: z.enum(["standard", "bare", "newer"]),
  /** Claims this IP in place of its real one. */
  reportedIp: z.nullable(z.string()),
  /** Bluetooth drops this long after a `wifiSet`. */
  joinDropsBluetoothMs: z.nullable(delaySchema),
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
};

const operationSchema = z.enum(Object.keys(replySchemas));

export const plannedErrorSchema = z.strictObject({
  op: operationSchema,
  err: z.enum(ERROR_CODES),
  left: z.optional(z.int()),
  retrySec: z.optional(z.int()),
});
export type PlannedError = z.infer<typeof plannedErrorSchema>;

export const MISHAP_KINDS = [
  "lostRequest",
  "lateRequest",
  "notApplied",
  "lostReply",
  "lateReply",
  "cutReply",
  "invalidReply",
  "oversizedReply",
  "endlessReply",
] as const;

/** Something that goes wrong with one request: the next with this `op`, or the next of any. */
export const mishapSchema = z.strictObject({
  op: z.optional(operationSchema),
  kind: z.enum(MISHAP_KINDS),
  delayMs: z.optional(delaySchema),
});
export type Mishap = z.infer<typeof mishapSchema>;

export function takePlanned<Plan extends { op?: string }>(
  plans: Plan[],
  op: string,
): Plan | undefined {
  const index = plans.findIndex((plan) => (plan.op ?? op) === op);
  return index < 0 ? undefined : plans.splice(index, 1)[0];
}
