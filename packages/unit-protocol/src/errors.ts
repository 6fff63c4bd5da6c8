import * as z from "zod/mini";

export const ERROR_CODES = ["BAD_PIN", "LOCKED", "BAD_TOKEN", "INVALID", "BUSY"] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

const countSchema = z.int().check(z.gte(0));

export const errorReplySchema = z.object({
  err: z.string(),
  left: z.optional(countSchema),
  retrySec: z.optional(countSchema),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** The unit answered with an error, so the request changed nothing. */
export class UnitRefusal extends Error {
  readonly code: ErrorCode | "UNKNOWN";
  readonly triesLeft: number | undefined;
  readonly retrySec: number | undefined;

  constructor(reply: ErrorReply) {
    const code = ERROR_CODES.find((known) => known === reply.err) ?? "UNKNOWN";
    super(`The unit refused the request: ${code}`);
    this.code = code;
    this.triesLeft = reply.left;
    this.retrySec = reply.retrySec;
  }
}

export function isRefusal(error: unknown, code: ErrorCode): error is UnitRefusal {
  return error instanceof UnitRefusal && error.code === code;
}

export const LINK_FAULT_KINDS = [
  "silence",
  "dropped",
  "badReply",
  "pairingRefused",
  "pairingStale",
] as const;
export type LinkFaultKind = (typeof LINK_FAULT_KINDS)[number];

/**
 * No usable answer came, so the request may or may not have taken effect. It carries no cause:
 * a library's error can hold the request, and with it a PIN.
 */
export class LinkFault extends Error {
  readonly kind: LinkFaultKind;

  constructor(kind: LinkFaultKind) {
    super(`The link to the unit failed: ${kind}`);
    this.kind = kind;
  }
}
