import { isDeepStrictEqual } from "node:util";

import {
  CONFIRM_DEADLINE_MS,
  factorySettings,
  PAIRING_DEADLINE_MS,
  WIFI_JOIN_DEADLINE_MS,
  type ChannelSettings,
  type Operation,
  type UnitRequest,
} from "@relay-control/unit-protocol";
import type { SimulatedUnit } from "@relay-control/unit-stand-in";

const SEND_WITHIN_MS = 10_000;
const ONE_WRITE_MS = SEND_WITHIN_MS + CONFIRM_DEADLINE_MS;

/** What an action may ask of its unit, and what would make a report of success true. */
export type Aim = {
  name: string;
  /** From the user's last word on it. */
  deadlineMs: number;
  /** False if it may fail after part of it has taken effect. */
  isOneStep: boolean;
  /** The settings that a save asks for. */
  settings?: ChannelSettings;
  covers(request: UnitRequest): boolean;
  isMet(unit: SimulatedUnit): boolean;
};

/** One thing that a user asked of one unit, and what that unit has made of it. */
export type Wish = {
  unit: SimulatedUnit;
  aim: Aim;
  /** Asking, tapping again and typing a PIN each allow one more request of a kind. */
  words: number;
  lastWordAt: number;
  lastSentAt: number | null;
  taken: Operation[];
  wasMet: boolean;
};

export function agrees(whole: object | undefined, part: object): boolean {
  return isDeepStrictEqual(whole, { ...whole, ...part });
}

export function toSave(ch: number, settings: ChannelSettings): Aim {
  const { manualOn, ...rest } = settings;
  const isManual = settings.mode === "MANUAL";
  return {
    name: `save ${ch} as ${JSON.stringify(settings)}`,
    deadlineMs: ONE_WRITE_MS * (isManual ? 2 : 1),
    isOneStep: !isManual,
    settings,
    covers: (request) =>
      agrees(request, { op: "setChannel", ch, ...rest }) ||
      (isManual && agrees(request, { op: "setManual", ch, on: manualOn })),
    isMet: (unit) => agrees(unit.relays.configs[ch - 1], isManual ? settings : rest),
  };
}

export function toSwitch(ch: number, on: boolean, isFirstTap: boolean): Aim {
  return {
    name: `switch ${ch} ${on ? "on" : "off"}`,
    deadlineMs: ONE_WRITE_MS,
    isOneStep: isFirstTap,
    covers: (request) => agrees(request, { op: "setManual", ch, on }),
    isMet: (unit) => unit.relays.configs[ch - 1]?.manualOn === on,
  };
}

export const TO_RESET: Aim = {
  name: "reset the channels",
  deadlineMs: ONE_WRITE_MS,
  isOneStep: true,
  covers: ({ op }) => op === "resetChannels",
  isMet: (unit) => unit.relays.configs.every((config) => agrees(config, factorySettings(config.i))),
};

export const TO_DELETE: Aim = {
  name: "delete",
  deadlineMs: ONE_WRITE_MS,
  isOneStep: true,
  covers: ({ op }) => op === "factoryForget",
  isMet: (unit) => unit.guard.pin === null,
};

export const TO_CONNECT: Aim = {
  name: "connect by PIN",
  deadlineMs: ONE_WRITE_MS,
  isOneStep: true,
  covers: () => false,
  isMet: (unit) => unit.guard.pin !== null,
};

export function toChangePin(pin: string): Aim {
  return {
    name: `change the PIN to ${pin}`,
    deadlineMs: SEND_WITHIN_MS * 2,
    isOneStep: false,
    covers: (request) =>
      agrees(request, { op: "setPin", new: pin }) || agrees(request, { op: "auth", pin }),
    isMet: (unit) => unit.guard.pin === pin,
  };
}

export function toTryPin(pin: string, isNew: boolean): Aim {
  return {
    name: `${isNew ? "create" : "type"} the PIN ${pin}`,
    deadlineMs: PAIRING_DEADLINE_MS + SEND_WITHIN_MS,
    isOneStep: false,
    covers: (request) =>
      agrees(request, { op: "auth", pin }) ||
      (isNew && agrees(request, { op: "setPin", old: null, new: pin })),
    isMet: (unit) => unit.guard.pin === pin,
  };
}

export function toJoin(ssid: string, pass: string): Aim {
  return {
    name: `join ${ssid}`,
    deadlineMs: WIFI_JOIN_DEADLINE_MS,
    isOneStep: false,
    covers: (request) => agrees(request, { op: "wifiSet", ssid, pass }),
    isMet: (unit) => unit.network?.ssid === ssid,
  };
}
