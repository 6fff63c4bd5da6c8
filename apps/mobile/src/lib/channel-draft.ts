import { dequal } from "dequal/lite";

import { validateName, tidyName, type NameError } from "@relay-control/unit-client";
import {
  MAX_CHANNEL_NAME_LENGTH,
  MAX_TIMEOUT_SEC,
  type ChannelConfig,
  type ChannelSettings,
} from "@relay-control/unit-protocol";

import { toAsciiDigits } from "./digits";

/** Only what the user has touched, so that a reload changes the rest and nothing else. */
export type ChannelEdits = Partial<Omit<ChannelSettings, "timeoutSec">> & { timeoutText?: string };

export type ChannelDraft = {
  settings: ChannelSettings;
  timeoutText: string;
  nameError: NameError | null;
  isTimeoutInvalid: boolean;
  isChanged: boolean;
};

/** Takes digits of any script, stray spaces, direction marks and a trailing unit. Otherwise null. */
export function parseTimeout(typed: string): number | null {
  const text = toAsciiDigits(typed)
    .replace(/\p{Cf}/gu, "")
    .trim();
  const digits = /^(\d+)\s*[sｓ]?$/i.exec(text)?.[1];
  return digits !== undefined && Number(digits) <= MAX_TIMEOUT_SEC ? Number(digits) : null;
}

export function draftOf(config: ChannelConfig, edits: ChannelEdits): ChannelDraft {
  const { i: _i, knobSec: _knobSec, ...saved } = config;
  const { timeoutText = String(saved.timeoutSec), ...edited } = edits;
  const timeoutSec = parseTimeout(timeoutText);
  const settings = { ...saved, ...edited, timeoutSec: timeoutSec ?? saved.timeoutSec };
  // The toggle is out of sight in other modes, so it is not part of their draft.
  if (settings.mode !== "MANUAL") settings.manualOn = saved.manualOn;
  const isTimeoutInvalid = timeoutSec === null && settings.timeoutSource === "VIRTUAL";
  const comparable = (one: ChannelSettings): object => ({ ...one, name: tidyName(one.name) });
  return {
    settings,
    timeoutText,
    nameError: validateName(settings.name, MAX_CHANNEL_NAME_LENGTH),
    isTimeoutInvalid,
    isChanged: isTimeoutInvalid || !dequal(comparable(settings), comparable(saved)),
  };
}
