// What a unit should send. The app reads more than this, so only the firmware check imports it.
import * as z from "zod/mini";

import { channelBehaviourShape } from "../domain/channel-config";
import {
  acSchema,
  channelIndexSchema,
  channelStateSchema,
  intBetween,
  portSchema,
  timeoutSecSchema,
  tokenSchema,
} from "../domain/fields";
import { CHANNEL_COUNT, MAX_CHANNEL_NAME_LENGTH, MAX_TIMEOUT_SEC } from "../domain/limits";
import { wallTimeTextSchema } from "../domain/wall-time";
import type { ReplyFinding } from "../errors";
import { codePointLength } from "../text";
import { findingsOf } from "./read-reply";
import type { Operation } from "./requests";

/** One finding in these words, whichever way the value misses the schema. */
function described(schema: z.ZodMiniType, expected: string): z.ZodMiniType {
  return z.custom((value) => schema.safeParse(value).success, { error: expected, abort: false });
}

function sixOf(channel: z.ZodMiniType): z.ZodMiniType {
  const hasSix = (channels: unknown[]): boolean => channels.length === CHANNEL_COUNT;
  return z
    .array(channel)
    .check(z.refine(hasSix, { error: "six channels", when: ({ value }) => Array.isArray(value) }));
}

const text = z.string().check(z.minLength(1));
const mac = described(
  z.string().check(z.regex(/^[0-9a-f]{2}(:[0-9a-f]{2}){5}$/i)),
  "the form AA:BB:CC:DD:EE:FF",
);
const rev = described(text, "a string that changes with the channels");
const name = described(
  text.check(z.refine((value) => codePointLength(value) <= MAX_CHANNEL_NAME_LENGTH)),
  `1 to ${MAX_CHANNEL_NAME_LENGTH} characters`,
);

const channelStatus = z
  .object({ i: channelIndexSchema, s: channelStateSchema, r: intBetween(0, MAX_TIMEOUT_SEC) })
  .check(
    z.refine(({ s, r }) => s === "PENDING" || r === 0, { path: ["r"], error: "0 outside PENDING" }),
  );

const acknowledgement = z.object({ ok: described(z.literal(true), "true") });

// These are replies over Wi-Fi, so a unit that claims to have no network departs from them too.
const EXPECTED_REPLIES: Partial<Record<Operation, z.ZodMiniType>> = {
  status: z.object({
    ac: acSchema,
    rssi: described(z.int().check(z.lt(0)), "whole dBm, below 0"),
    time: described(wallTimeTextSchema, "the form 2026-03-02T19:05:11, with no zone"),
    synced: z.boolean(),
    ch: sixOf(channelStatus),
    mac,
    rev,
  }),
  getConfig: z.object({
    mac,
    fw: described(text, "the firmware's version"),
    ip: described(z.ipv4(), "the unit's IPv4 address"),
    port: described(portSchema, "the unit's HTTP port"),
    ssid: described(text, "the network's name"),
    hasPin: z.boolean(),
    rev,
    ch: sixOf(
      z.object({
        i: channelIndexSchema,
        name,
        manualOn: z.boolean(),
        knobSec: timeoutSecSchema,
        ...channelBehaviourShape,
      }),
    ),
  }),
  auth: z.object({ token: tokenSchema }),
  setChannel: acknowledgement,
  setManual: acknowledgement,
};

/** Where a reply's parsed JSON departs from what a unit should send. */
export function departuresOf(operation: Operation, body: unknown): ReplyFinding[] {
  const error = EXPECTED_REPLIES[operation]?.safeParse(body).error;
  return error ? findingsOf(error) : [];
}
