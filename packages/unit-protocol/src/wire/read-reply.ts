import type * as z from "zod/mini";

import {
  ERROR_CODES,
  LinkError,
  RefusedError,
  UnreadableReplyError,
  type ReplyFinding,
} from "../errors";
import { parseJson } from "../text";
import { errorReplySchema, replySchemas, type ReplyTo } from "./replies";
import type { Operation, RequestOf } from "./requests";

function expectationOf(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case "invalid_type":
      return issue.expected === "int" ? "a whole number" : `a value of type ${issue.expected}`;
    case "invalid_value":
      return `one of ${issue.values.join(", ")}`;
    case "too_big":
      return `at most ${issue.maximum}`;
    case "too_small":
      return issue.origin === "string" ? "some text" : `at least ${issue.minimum}`;
    default:
      return issue.message;
  }
}

export function findingsOf({ issues }: z.core.$ZodError): ReplyFinding[] {
  return issues.map((issue) => {
    const steps = issue.path.map((key) =>
      typeof key === "string" ? `.${key}` : `[${String(key)}]`,
    );
    return { field: steps.join("").slice(1) || "(reply)", expected: expectationOf(issue) };
  });
}

function isCutShort(text: string): boolean {
  return text.split("{").length > text.split("}").length;
}

/**
 * Throws a `RefusedError` for an error reply, a `LinkError` for one that did not arrive whole, and
 * an `UnreadableReplyError` for a whole one that the operation's schema does not take.
 */
export function readReply<Op extends Operation>({ op }: RequestOf<Op>, text: string): ReplyTo<Op> {
  const body = parseJson(text);
  const { data: refusal } = errorReplySchema.safeParse(body);
  if (refusal) {
    const code = ERROR_CODES.find((known) => known === refusal.err) ?? "UNKNOWN";
    throw new RefusedError(code, refusal.left ?? undefined, refusal.retrySec ?? undefined);
  }
  if (body === undefined && isCutShort(text)) throw new LinkError("badReply");
  const reply = replySchemas[op as Op].safeParse(body);
  // No body at all was lost on the way, and a web page comes from some other device.
  if (!reply.success && /^\s*(<|$)/.test(text)) throw new LinkError("badReply");
  if (!reply.success) throw new UnreadableReplyError(op, findingsOf(reply.error));
  return reply.data as ReplyTo<Op>;
}
