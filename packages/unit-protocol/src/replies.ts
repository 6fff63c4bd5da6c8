import * as z from "zod/mini";

import { channelConfigSchema } from "./channel-config";
import { errorReplySchema, LinkFault, UnitRefusal } from "./errors";
import {
  acSchema,
  channelNumberSchema,
  channelStateSchema,
  macSchema,
  portSchema,
  tokenSchema,
} from "./fields";
import type { Operation, RequestOf } from "./requests";
import { wallTimeTextSchema } from "./wall-time";

export const JOIN_FAILURES = ["WRONG_PASSWORD", "NOT_FOUND", "TIMEOUT"] as const;
export type JoinFailure = (typeof JOIN_FAILURES)[number];

function namesEachChannelOnce(channels: { i: number }[]): boolean {
  return new Set(channels.map(({ i }) => i)).size === channels.length;
}

const channelStatusSchema = z.union([
  z.object({ i: channelNumberSchema, s: z.literal("PENDING"), r: z.int().check(z.gte(0)) }),
  // `r` means nothing outside a countdown, whatever the firmware leaves in it.
  z.pipe(
    z.object({
      i: channelNumberSchema,
      s: channelStateSchema.check(z.refine((state) => state !== "PENDING")),
    }),
    z.transform((channel) => ({ ...channel, r: 0 })),
  ),
]);

const statusSchema = z.object({
  ac: acSchema,
  rssi: z.nullable(z.int()),
  time: wallTimeTextSchema,
  synced: z.boolean(),
  ch: z.array(channelStatusSchema).check(z.refine(namesEachChannelOnce)),
  mac: z.optional(macSchema),
  rev: z.optional(z.string()),
});

const configSchema = z.object({
  mac: macSchema,
  fw: z.string(),
  ip: z.nullable(z.string()),
  port: portSchema,
  ssid: z.nullable(z.string()),
  hasPin: z.boolean(),
  rev: z.string(),
  ch: z.array(channelConfigSchema).check(z.refine(namesEachChannelOnce)),
});

const wifiNetworkSchema = z.object({ ssid: z.string(), rssi: z.int(), secured: z.boolean() });
export type WifiNetwork = z.infer<typeof wifiNetworkSchema>;

const joinSchema = z.discriminatedUnion("wifi", [
  z.object({ wifi: z.literal("connected"), ip: z.string(), port: portSchema }),
  z.object({ wifi: z.literal("failed"), reason: z.string() }),
]);

const okSchema = z.object({ ok: z.literal(true) });

export const replySchemas = {
  status: statusSchema,
  getConfig: configSchema,
  auth: z.object({ token: tokenSchema }),
  setChannel: okSchema,
  setManual: okSchema,
  wifiScan: z.object({ networks: z.array(wifiNetworkSchema) }),
  wifiSet: joinSchema,
  setPin: okSchema,
  resetChannels: okSchema,
  factoryForget: okSchema,
} satisfies Record<Operation, z.ZodMiniType>;

export type ReplyTo<Op extends Operation> = z.infer<(typeof replySchemas)[Op]>;
export type StatusReply = ReplyTo<"status">;
export type ConfigReply = ReplyTo<"getConfig">;

/** Undefined, which no schema accepts, for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Throws a `UnitRefusal` for an error reply, and a `LinkFault` for anything else unexpected. */
export function readReply<Op extends Operation>({ op }: RequestOf<Op>, text: string): ReplyTo<Op> {
  const body = parseJson(text);
  if (typeof body === "object" && body !== null && "err" in body) {
    const refusal = errorReplySchema.safeParse(body);
    throw refusal.success ? new UnitRefusal(refusal.data) : new LinkFault("badReply");
  }
  const reply = replySchemas[op as Op].safeParse(body);
  if (!reply.success) throw new LinkFault("badReply");
  return reply.data as ReplyTo<Op>;
}
