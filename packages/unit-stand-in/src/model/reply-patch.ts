import * as z from "zod/mini";

import { operationSchema } from "./faults";

/** Sets a field in every reply to `op`, or with no `value` deletes it. */
export const replyPatchSchema = z.strictObject({
  op: operationSchema,
  path: z.string().check(z.regex(/^[a-z]\w*(\.[a-z]\w*|\[\d{1,2}\])*$/i, "a path like ch[3].mode")),
  value: z.optional(z.unknown()),
});
export type ReplyPatch = z.infer<typeof replyPatchSchema>;

/** A copy with the change. A path that leads nowhere changes nothing. */
function patched(node: unknown, [key, ...rest]: string[], value: unknown): unknown {
  if (key === undefined) return value;
  if (typeof node !== "object" || node === null) return node;
  const child = patched(new Map(Object.entries(node)).get(key), rest, value);
  const copy = { ...node, [key]: child };
  return Array.isArray(node) ? Object.values(copy).filter((item) => item !== undefined) : copy;
}

export function applyReplyPatches(reply: object, op: string, patches: ReplyPatch[]): unknown {
  return patches
    .filter((patch) => patch.op === op)
    .reduce<unknown>((node, { path, value }) => patched(node, path.match(/\w+/g)!, value), reply);
}
