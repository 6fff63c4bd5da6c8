import * as z from "zod/mini";

import { timeoutSecSchema } from "./fields";
import { NO_SCHEDULE, scheduleSchema, type Schedule } from "./schedule";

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

/** All that a user can set on a channel. */
export type ChannelSettings = {
  name: string;
  mode: ChannelMode;
  manualOn: boolean;
  timeoutSource: TimeoutSource;
  timeoutSec: number;
  schedule: Schedule;
};

export type ChannelConfig = ChannelSettings & { index: number; knobSec: number };

export function factoryName(index: number): string {
  return `Channel ${index}`;
}

export function factorySettings(index: number): ChannelSettings {
  return {
    name: factoryName(index),
    mode: "AC_ON",
    manualOn: false,
    timeoutSource: "VIRTUAL",
    timeoutSec: 0,
    schedule: NO_SCHEDULE,
  };
}

export function channelAt<Channel extends { index: number }>(
  channels: Channel[],
  index: number,
): Channel | undefined {
  return channels.find((channel) => channel.index === index);
}

export function effectiveTimeoutSec(config: ChannelConfig): number {
  return config.timeoutSource === "KNOB" ? config.knobSec : config.timeoutSec;
}

export function followsAc({ mode }: ChannelSettings): boolean {
  return mode === "AC_ON" || mode === "AC_OFF";
}
