export const ERROR_CODES = ["BAD_PIN", "LOCKED", "BAD_TOKEN", "INVALID", "BUSY"] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** The unit answered with an error, so the request changed nothing. */
export class RefusedError extends Error {
  constructor(
    readonly code: ErrorCode | "UNKNOWN",
    readonly triesLeft?: number,
    readonly retrySec?: number,
  ) {
    super(`The unit refused the request: ${code}`);
  }
}

export function isRefusal(error: unknown, code: ErrorCode): error is RefusedError {
  return error instanceof RefusedError && error.code === code;
}

export const LINK_ERROR_KINDS = [
  "silence",
  "dropped",
  "badReply",
  "pairingRefused",
  "pairingStale",
] as const;
export type LinkErrorKind = (typeof LINK_ERROR_KINDS)[number];

/**
 * No whole answer came, so the request may or may not have taken effect. It carries no cause:
 * a library's error can hold the request, and with it a PIN.
 */
export class LinkError extends Error {
  constructor(readonly kind: LinkErrorKind) {
    super(`The link to the unit failed: ${kind}`);
  }
}

/** A field's path, such as `ch[3].mode`, and what belongs there. Never the value that came. */
export type ReplyFinding = { field: string; expected: string };

/** A whole answer came, in a form that the app does not understand. */
export class UnreadableReplyError extends Error {
  constructor(
    readonly operation: string,
    readonly findings: ReplyFinding[],
  ) {
    super(`The reply to ${operation} has no readable ${findings.map(({ field }) => field).join()}`);
  }
}
