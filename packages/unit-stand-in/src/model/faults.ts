import * as z from "zod/mini";

import { ERROR_CODES, intBetween, replySchemas } from "@relay-control/unit-protocol";

export const delaySchema = intBetween(0, 600_000);

export const operationSchema = z.enum(Object.keys(replySchemas));

export const queuedErrorSchema = z.strictObject({
  op: operationSchema,
  err: z.enum(ERROR_CODES),
  left: z.optional(z.int()),
  retrySec: z.optional(z.int()),
});
export type QueuedError = z.infer<typeof queuedErrorSchema>;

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

export function takeQueued<Fault extends { op?: string }>(
  queue: Fault[],
  op: string,
): Fault | undefined {
  const index = queue.findIndex((fault) => (fault.op ?? op) === op);
  return index < 0 ? undefined : queue.splice(index, 1)[0];
}
