// What the app reads in a reply: strict about what moves a load or names a unit, lenient about the
// rest. Each schema takes the wire's names and gives the domain's.
import * as z from "zod/mini";

import { channelBehaviourShape, factoryName, type ChannelConfig } from "../domain/channel-config";
import type { ChannelReport } from "../domain/channel-rules";
import {
  acSchema,
  channelStateSchema,
  macSchema,
  portSchema,
  tokenSchema,
  type AcState,
} from "../domain/fields";
import { CHANNEL_INDEXES } from "../domain/limits";
import { daysSchema, NO_SCHEDULE, scheduleSchema, timeOfDaySchema } from "../domain/schedule";
import { parseWallTime, wallTimeTextSchema, type WallTime } from "../domain/wall-time";
import type { UnitAddress } from "../link";
import { DEFAULT_PORT } from "./endpoints";
import type { Operation } from "./requests";

export type StatusReply = {
  ac: AcState;
  /** Null if the unit gives no usable figure. */
  rssi: number | null;
  /** False only if the unit says that it is on no network. */
  isOnNetwork: boolean;
  time: WallTime | null;
  synced: boolean;
  channels: (ChannelReport & { index: number })[];
  mac: string | null;
  rev: string | null;
};

export type ConfigReply = {
  mac: string;
  firmware: string | null;
  address: UnitAddress | null;
  ssid: string | null;
  /** Null if the firmware does not say. */
  hasPin: boolean | null;
  rev: string | null;
  channels: ChannelConfig[];
};

export type WifiNetwork = { ssid: string; rssi: number | null; secured: boolean };

export const JOIN_FAILURES = ["WRONG_PASSWORD", "NOT_FOUND", "TIMEOUT"] as const;
export type JoinFailure = (typeof JOIN_FAILURES)[number];

export type JoinReply =
  /** The address is null while the unit has none yet. */
  | { wifi: "connected"; address: UnitAddress | null }
  | { wifi: "failed"; reason: JoinFailure | null }
  /** A mere acknowledgement. Only the config can tell how the join goes. */
  | { wifi: "unknown" };

function mapped<In, Out>(schema: z.ZodMiniType<In>, map: (value: In) => Out): z.ZodMiniType<Out> {
  return z.pipe(schema, z.transform(map));
}

/** For a field that the app can do without: null if it is missing or makes no sense. */
function orNull<Value>(schema: z.ZodMiniType<Value>): z.ZodMiniType<Value | null> {
  return z.catch(z.nullable(schema), null);
}

const textSchema = orNull(z.string().check(z.minLength(1)));
const revSchema = orNull(mapped(z.union([z.string().check(z.minLength(1)), z.number()]), String));
// Radios give 0 and above as error codes.
const rssiSchema = orNull(mapped(z.number().check(z.lt(0)), Math.round));
const secondsSchema = mapped(z.number().check(z.gte(0)), Math.ceil);

// The wall clock as written, whatever zone follows it.
const timeSchema = orNull(
  mapped(
    z.pipe(
      mapped(z.string(), (text) => text.slice(0, 19).replace(" ", "T")),
      wallTimeTextSchema,
    ),
    parseWallTime,
  ),
);

const addressShape = { ip: textSchema, port: z.catch(portSchema, DEFAULT_PORT) };

function addressOf({ ip, port }: { ip: string | null; port: number }): UnitAddress | null {
  return ip === null || ip === "0.0.0.0" || ip === "255.255.255.255" ? null : { ip, port };
}

function channelList<Channel extends { index: number }>(
  channel: z.ZodMiniType<Channel>,
): z.ZodMiniType<Channel[]> {
  const hasNoTwins = (channels: Channel[]): boolean =>
    new Set(channels.map(({ index }) => index)).size === channels.length;
  return mapped(z.array(channel).check(z.refine(hasNoTwins, "each channel once")), (channels) =>
    channels.filter(({ index }) => CHANNEL_INDEXES.includes(index)),
  );
}

const channelStatusSchema = mapped(
  z.object({ i: z.int(), s: channelStateSchema, r: orNull(secondsSchema) }).check(
    z.refine(({ s, r }) => s !== "PENDING" || r !== null, {
      path: ["r"],
      error: "the seconds left",
    }),
  ),
  // `r` means nothing outside a countdown, whatever the firmware leaves in it.
  ({ i, s, r }) => ({ index: i, state: s, remainingSec: s === "PENDING" ? (r ?? 0) : 0 }),
);

const statusSchema = mapped(
  z.object({
    ac: acSchema,
    rssi: z.optional(z.unknown()),
    time: timeSchema,
    synced: z.catch(z.boolean(), false),
    ch: channelList(channelStatusSchema),
    mac: z.nullish(macSchema),
    rev: revSchema,
  }),
  ({ rssi, ch, mac, ...rest }): StatusReply => ({
    ...rest,
    rssi: rssiSchema.parse(rssi),
    isOnNetwork: rssi !== null,
    channels: ch,
    mac: mac ?? null,
  }),
);

const disabledScheduleSchema = z.object({
  enabled: z.literal(false),
  days: z.catch(daysSchema, NO_SCHEDULE.days),
  start: z.catch(timeOfDaySchema, NO_SCHEDULE.start),
  end: z.catch(timeOfDaySchema, NO_SCHEDULE.end),
});

/** Also reads a channel from the phone's cache, which holds it in this shape. */
export const wireChannelSchema = mapped(
  z.object({
    i: z.int(),
    name: textSchema,
    manualOn: z.boolean(),
    knobSec: secondsSchema,
    ...channelBehaviourShape,
    schedule: z.pipe(
      z.transform((raw: unknown) => disabledScheduleSchema.safeParse(raw).data ?? raw),
      scheduleSchema,
    ),
  }),
  ({ i, name, ...rest }): ChannelConfig => ({
    index: i,
    name: name?.trim() ? name : factoryName(i),
    ...rest,
  }),
);

export type WireChannel = Omit<ChannelConfig, "index"> & { i: number };

export function toWireChannel({ index, ...rest }: ChannelConfig): WireChannel {
  return { i: index, ...rest };
}

const configSchema = mapped(
  z.object({
    mac: macSchema,
    fw: textSchema,
    ...addressShape,
    ssid: textSchema,
    hasPin: orNull(z.boolean()),
    rev: revSchema,
    ch: channelList(wireChannelSchema),
  }),
  ({ fw, ip, port, ch, ...rest }): ConfigReply => ({
    ...rest,
    firmware: fw,
    address: addressOf({ ip, port }),
    channels: ch,
  }),
);

const networkSchema = z.object({
  ssid: z.string(),
  rssi: rssiSchema,
  secured: z.catch(z.boolean(), true),
});

const scanSchema = mapped(z.object({ networks: z.array(orNull(networkSchema)) }), (reply) => ({
  networks: reply.networks.filter((network): network is WifiNetwork => network !== null),
}));

const joinSchema: z.ZodMiniType<JoinReply> = z.catch(
  z.union([
    mapped(z.object({ wifi: z.literal("connected"), ...addressShape }), (reply): JoinReply => ({
      wifi: "connected",
      address: addressOf(reply),
    })),
    mapped(
      z.object({ wifi: z.literal("failed"), reason: orNull(z.enum(JOIN_FAILURES)) }),
      (reply): JoinReply => reply,
    ),
  ]),
  { wifi: "unknown" },
);

/** Anything but an error. It proves nothing, so the app reads back whatever it holds. */
const acknowledgementSchema = mapped(z.unknown(), () => ({ ok: true }));

export const replySchemas = {
  status: statusSchema,
  getConfig: configSchema,
  auth: z.object({ token: tokenSchema }),
  setChannel: acknowledgementSchema,
  setManual: acknowledgementSchema,
  wifiScan: scanSchema,
  wifiSet: joinSchema,
  setPin: acknowledgementSchema,
  resetChannels: acknowledgementSchema,
  factoryForget: acknowledgementSchema,
} satisfies Record<Operation, z.ZodMiniType>;

export type ReplyTo<Op extends Operation> = z.infer<(typeof replySchemas)[Op]>;

export const errorReplySchema = z.object({
  err: z.unknown().check(z.refine(Boolean)),
  left: orNull(secondsSchema),
  retrySec: orNull(secondsSchema),
});
