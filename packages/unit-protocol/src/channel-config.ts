import * as z from "zod/mini";

import { channelNameSchema, channelNumberSchema, timeoutSecSchema } from "./fields";
import { EVERY_DAY, scheduleSchema } from "./schedule";

export const CHANNEL_MODES = ["AC_ON", "AC_OFF", "ALWAYS", "MANUAL"] as const;
export type ChannelMode = (typeof CHANNEL_MODES)[number];

export const TIMEOUT_SOURCES = ["KNOB", "VIRTUAL"] as const;
export type TimeoutSource = (typeof TIMEOUT_SOURCES)[number];

/** What `setChannel` writes, the name aside. */
export const channelBehaviourShape = {
  mode: z.enum(CHANNEL_MODES),
  timeoutSource: z.enum(TIMEOUT_SOURCES),
  timeoutSec: timeoutSecSchema,
  schedule: scheduleSchema,
};

export const channelConfigSchema = z.object({
  i: channelNumberSchema,
  name: channelNameSchema,
  manualOn: z.boolean(),
  knobSec: z.int().check(z.gte(0)),
  ...channelBehaviourShape,
});
export type ChannelConfig = z.infer<typeof channelConfigSchema>;

/** All that a user can set on a channel. */
export type ChannelSettings = Omit<ChannelConfig, "i" | "knobSec">;

export function factorySettings(channel: number): ChannelSettings {
  return {
    name: `Channel ${channel}`,
    mode: "AC_ON",
    manualOn: false,
    timeoutSource: "VIRTUAL",
    timeoutSec: 0,
    schedule: { enabled: false, days: EVERY_DAY, start: "08:00", end: "18:00" },
  };
}

export function effectiveTimeoutSec(config: ChannelConfig): number {
  return config.timeoutSource === "KNOB" ? config.knobSec : config.timeoutSec;
}
