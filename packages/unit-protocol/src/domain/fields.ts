import * as z from "zod/mini";

import { codePointLength, utf8Length } from "../text";
import {
  CHANNEL_COUNT,
  MAX_CHANNEL_NAME_LENGTH,
  MAX_PIN_LENGTH,
  MAX_SSID_BYTES,
  MAX_TIMEOUT_SEC,
  MAX_WIFI_PASSWORD_BYTES,
  MIN_PIN_LENGTH,
} from "./limits";

export function intBetween(min: number, max: number): z.ZodMiniInt {
  return z.int().check(z.gte(min), z.lte(max));
}

export const pinSchema = z
  .string()
  .check(z.regex(new RegExp(`^[0-9]{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`)));
export const tokenSchema = z.string().check(z.minLength(1));
/** Every spelling comes out as `AA:BB:CC:DD:EE:FF`, so that parsed addresses compare with `===`. */
export const macSchema = z.string().check(
  z.regex(/^[0-9a-f]{2}([:-]?[0-9a-f]{2}){5}$/i, "six bytes in hex"),
  z.overwrite((mac) => (mac.toUpperCase().match(/\w\w/g) ?? []).join(":")),
);
export const portSchema = intBetween(1, 65_535);
export const channelIndexSchema = intBetween(1, CHANNEL_COUNT);
export const timeoutSecSchema = intBetween(0, MAX_TIMEOUT_SEC);
export const channelNameSchema = z.string().check(
  z.minLength(1),
  z.refine((name) => codePointLength(name) <= MAX_CHANNEL_NAME_LENGTH),
);
export const ssidSchema = z.string().check(
  z.minLength(1),
  z.refine((ssid) => utf8Length(ssid) <= MAX_SSID_BYTES),
);
export const wifiPasswordSchema = z
  .string()
  .check(z.refine((password) => utf8Length(password) <= MAX_WIFI_PASSWORD_BYTES));

export const acSchema = z.enum(["PRESENT", "LOST", "UNKNOWN"]);
export type AcState = z.infer<typeof acSchema>;

export const channelStateSchema = z.enum(["ON", "OFF", "PENDING"]);
export type ChannelState = z.infer<typeof channelStateSchema>;
