import * as z from "zod/mini";

import { channelBehaviourShape } from "../domain/channel-config";
import {
  channelNameSchema,
  channelIndexSchema,
  macSchema,
  pinSchema,
  ssidSchema,
  tokenSchema,
  wifiPasswordSchema,
} from "../domain/fields";

const addressed = { mac: z.optional(macSchema) };
// A change without a token is well formed: the unit answers BAD_TOKEN, not INVALID.
const credentials = { ...addressed, token: z.optional(tokenSchema) };

export const requestSchema = z.discriminatedUnion("op", [
  z.object({ op: z.literal("status"), ...credentials }),
  z.object({ op: z.literal("getConfig"), ...credentials }),
  z.object({ op: z.literal("auth"), ...addressed, pin: pinSchema }),
  z.object({
    op: z.literal("setChannel"),
    ...credentials,
    ch: channelIndexSchema,
    name: z.optional(channelNameSchema),
    ...channelBehaviourShape,
  }),
  z.object({
    op: z.literal("setManual"),
    ...credentials,
    ch: channelIndexSchema,
    on: z.boolean(),
  }),
  z.object({ op: z.literal("wifiScan"), ...credentials }),
  z.object({
    op: z.literal("wifiSet"),
    ...credentials,
    ssid: ssidSchema,
    pass: wifiPasswordSchema,
  }),
  z.object({ op: z.literal("setPin"), ...credentials, old: z.nullable(pinSchema), new: pinSchema }),
  z.object({ op: z.literal("resetChannels"), ...credentials }),
  z.object({ op: z.literal("factoryForget"), ...credentials }),
]);

export type UnitRequest = z.infer<typeof requestSchema>;
export type Operation = UnitRequest["op"];
export type RequestOf<Op extends Operation> = UnitRequest & { op: Op };

export function holdsPin(request: UnitRequest): request is RequestOf<"auth" | "setPin"> {
  return request.op === "auth" || request.op === "setPin";
}

export function isRead(request: UnitRequest): request is RequestOf<"status" | "getConfig"> {
  return request.op === "status" || request.op === "getConfig";
}

export function needsBluetooth(request: UnitRequest): boolean {
  if (request.op === "setPin") return request.old === null;
  return request.op === "wifiScan" || request.op === "wifiSet";
}
