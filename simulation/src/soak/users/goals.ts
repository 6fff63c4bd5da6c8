import {
  behaviourOf,
  factorySettings,
  fieldsOf,
  isEmpty,
  NO_TIMEOUT,
  unmetChanges,
  type ChannelChanges,
  type SavePreview,
  type UnitRequest,
} from "@relay-control/unit-protocol";

import type { TrackedUnit } from "../records/tracked-unit";

type ChannelGoalKind = "save" | "copy" | "switch" | "hold" | "release" | "offAgain" | "reset";

/** What an action may ask of its unit, and what would make a report of success true. */
export type Goal = {
  kind: ChannelGoalKind | "delete" | "connect" | "changePin" | "typePin" | "join";
  name: string;
  /** The channel, for an action on just one. */
  index?: number;
  /** Where the user wants the load, for an action that says so. */
  on?: boolean;
  newPin?: string;
  /** What the app said would happen to the load. Null if it said that it can't tell. */
  preview?: SavePreview | null;
  /** The fields that it sets on that channel. */
  changes?(index: number): ChannelChanges;
  /** Fields that it may also set, on the way or as the firmware sees fit. */
  sideEffects?: ChannelChanges[];
  /** Fields that it may put back to a value that they have had. */
  restores?: string[];
  covers(request: UnitRequest): boolean;
  /** Names the parts of it that the unit does not hold now. */
  unmet(unit: TrackedUnit): string[];
};

export const HOURS = ["days", "start", "end"];

export function changesOf(goal: Goal, index: number): ChannelChanges {
  return goal.changes?.(index) ?? {};
}

function unless(isMet: boolean): string[] {
  return isMet ? [] : ["all"];
}

function toSet(index: number, changes: ChannelChanges): Omit<Goal, "kind" | "name"> {
  const { manualOn, ...settings } = changes;
  return {
    index,
    changes: (asked) => (asked === index ? changes : {}),
    covers(request) {
      if (request.op === "setManual") return request.ch === index && request.on === manualOn;
      if (request.op !== "setChannel" || request.ch !== index || isEmpty(settings)) return false;
      const sent = { ...request, name: request.name ?? settings.name ?? "", manualOn: false };
      return isEmpty(unmetChanges(sent, settings));
    },
    unmet: (unit) => Object.keys(unmetChanges(unit.config(index), changes)),
  };
}

export function toSave(
  kind: "save" | "copy",
  index: number,
  changes: ChannelChanges,
  preview: SavePreview | null,
): Goal {
  const name = `${kind} ${JSON.stringify(changes)} on channel ${index}`;
  return { kind, name, preview, ...toSet(index, changes) };
}

export function toSwitch(index: number, on: boolean): Goal {
  const wanted = { mode: "MANUAL", manualOn: on } as const;
  return {
    ...toSet(index, { manualOn: on }),
    kind: "switch",
    name: `switch channel ${index} ${on ? "on" : "off"}`,
    on,
    unmet: (unit) => unless(isEmpty(unmetChanges(unit.config(index), wanted))),
  };
}

export function toHold(index: number, on: boolean): Goal {
  const wanted = { mode: "MANUAL", manualOn: on } as const;
  return {
    ...toSet(index, wanted),
    kind: "hold",
    name: `hold channel ${index} ${on ? "on" : "off"}`,
    on,
    sideEffects: [{ ...NO_TIMEOUT, scheduleEnabled: false }],
    restores: ["timeoutSource", "timeoutSec"],
    unmet: (unit) =>
      unless(
        isEmpty(unmetChanges(unit.config(index), wanted)) &&
          unit.device.relays.contacts[index - 1] === on,
      ),
  };
}

/** What it may write, and what it must, is for the hold's own checks to say. */
export function toRelease(index: number, preview: SavePreview | null): Goal {
  return {
    kind: "release",
    name: `put channel ${index} back to normal`,
    index,
    preview,
    restores: ["mode", "manualOn", "scheduleEnabled", "timeoutSource", "timeoutSec", ...HOURS],
    covers: (request) => "ch" in request && request.ch === index,
    unmet: () => [],
  };
}

/** It may also put back whatever else the late write undid. */
export function toSendOffAgain(index: number): Goal {
  return {
    ...toSet(index, { mode: "MANUAL", manualOn: false }),
    kind: "offAgain",
    name: `send channel ${index}'s Off again`,
    on: false,
    sideEffects: [{ ...NO_TIMEOUT, scheduleEnabled: false }],
    restores: Object.keys(fieldsOf(factorySettings(index))),
  };
}

export const TO_RESET: Goal = {
  kind: "reset",
  name: "reset the channels",
  changes: (index) => ({ ...behaviourOf(factorySettings(index)), name: `Channel ${index}` }),
  sideEffects: [
    { manualOn: false, days: 127, start: "08:00", end: "18:00" },
    { days: 0, start: "00:00", end: "00:00" },
  ],
  covers: ({ op }) => op === "resetChannels",
  unmet: ({ state }) =>
    unless(
      state.configs.every((config) =>
        isEmpty(unmetChanges(config, changesOf(TO_RESET, config.index))),
      ),
    ),
};

export function toDelete(keepsPin: boolean): Goal {
  return {
    kind: "delete",
    name: keepsPin ? "delete, keeping the PIN" : "delete",
    covers: ({ op }) => !keepsPin && op === "factoryForget",
    unmet: ({ device }) => unless(keepsPin || device.access.pin === null),
  };
}

export const TO_CONNECT: Goal = {
  kind: "connect",
  name: "connect by PIN",
  covers: () => false,
  unmet: () => [],
};

export function toChangePin(newPin: string): Goal {
  return {
    kind: "changePin",
    name: `change the PIN to ${newPin}`,
    newPin,
    covers: (request) =>
      (request.op === "setPin" && request.new === newPin) ||
      (request.op === "auth" && request.pin === newPin),
    unmet: ({ device }) => unless(device.access.pin === newPin),
  };
}

export function toTypePin(pin: string, isFirstPin: boolean): Goal {
  return {
    kind: "typePin",
    name: `${isFirstPin ? "create" : "type"} the PIN ${pin}`,
    covers: (request) =>
      (request.op === "auth" && request.pin === pin) ||
      (isFirstPin && request.op === "setPin" && request.old === null && request.new === pin),
    unmet: () => [],
  };
}

export function toJoin(ssid: string, pass: string): Goal {
  return {
    kind: "join",
    name: `join ${ssid} with ${pass || "no password"}`,
    covers: (request) => request.op === "wifiSet" && request.ssid === ssid && request.pass === pass,
    unmet: ({ device: { wifi } }) =>
      unless(wifi.joined?.ssid === ssid && wifi.joined.password === pass),
  };
}
