import { tidyName, validateName, type NameError } from "@relay-control/unit-client";
import {
  applyChanges,
  changesBetween,
  fieldsOf,
  isEmpty,
  MAX_CHANNEL_NAME_LENGTH,
  MAX_TIMEOUT_SEC,
  unmetChanges,
  validateSchedule,
  type ChannelChanges,
  type ChannelConfig,
  type ChannelFields,
  type ChannelSettings,
} from "@relay-control/unit-protocol";

import { toAsciiDigits } from "./digits";

/** The editor's fields as they are shown and typed. */
export type FormValues = Omit<ChannelFields, "timeoutSec"> & { timeoutText: string };
export type FormChange = Partial<FormValues>;
type Field = keyof FormValues;

/** The fields that the user has touched, and what each showed before that. */
export type ChannelEdits = { values: FormChange; originals: FormChange };

export const NO_EDITS: ChannelEdits = { values: {}, originals: {} };

export type ChannelDraft = {
  values: FormValues;
  /** What a save sends. */
  changes: ChannelChanges;
  /** The unit's settings with those changes. */
  settings: ChannelSettings;
  nameError: NameError | null;
  isTimeoutInvalid: boolean;
  isChanged: boolean;
  isValid: boolean;
};

/** Takes digits of any script, stray spaces, direction marks and a trailing unit. Otherwise null. */
export function parseTimeout(typed: string): number | null {
  const text = toAsciiDigits(typed)
    .replace(/\p{Cf}/gu, "")
    .trim();
  const digits = /^(\d+)\s*[sｓ]?$/i.exec(text)?.[1];
  return digits !== undefined && Number(digits) <= MAX_TIMEOUT_SEC ? Number(digits) : null;
}

export function toFormChange({ timeoutSec, ...rest }: ChannelChanges): FormChange {
  return timeoutSec === undefined ? rest : { ...rest, timeoutText: String(timeoutSec) };
}

/** The form before any edit. `shownName` may be a factory name in the app's language. */
export function formValuesOf(config: ChannelConfig, shownName: string): FormValues {
  const { timeoutSec, ...fields } = fieldsOf(config);
  return { ...fields, name: shownName, timeoutText: String(timeoutSec) };
}

function isSame(field: Field, a: FormChange, b: FormChange): boolean {
  if (field === "name") return tidyName(a.name ?? "") === tidyName(b.name ?? "");
  if (field !== "timeoutText") return a[field] === b[field];
  return parseTimeout(a.timeoutText ?? "") === parseTimeout(b.timeoutText ?? "");
}

function pick(values: FormChange, keep: (field: Field) => boolean): FormChange {
  return Object.fromEntries(Object.entries(values).filter(([field]) => keep(field as Field)));
}

/** Once a field has changed on the unit, forgets an edit that was put back or that the unit has. */
export function settleEdits(saved: FormValues, { values, originals }: ChannelEdits): ChannelEdits {
  const stands = (field: Field): boolean =>
    isSame(field, originals, saved) ||
    !(isSame(field, values, originals) || isSame(field, values, saved));
  return { values: pick(values, stands), originals: pick(originals, stands) };
}

export function withChange(
  saved: FormValues,
  edits: ChannelEdits,
  change: FormChange,
): ChannelEdits {
  const { values, originals } = settleEdits(saved, edits);
  return {
    values: { ...values, ...change },
    originals: { ...pick(saved, (field) => field in change), ...originals },
  };
}

/**
 * Choosing another mode ends a hold, so it also brings back what the hold had lifted, such as the
 * schedule. Choosing Manual again takes that back.
 */
export function withHeldFields(
  change: FormChange,
  draft: ChannelDraft,
  config: ChannelConfig,
  normal: ChannelSettings,
): FormChange {
  const isManual = change.mode === "MANUAL";
  if (!change.mode || isManual === (draft.values.mode === "MANUAL")) return change;
  const { manualOn: _manualOn, ...fields } = isManual
    ? changesBetween(normal, config)
    : changesBetween(config, normal);
  return { ...toFormChange(fields), ...change };
}

export function draftOf(
  config: ChannelConfig,
  saved: FormValues,
  edits: ChannelEdits,
): ChannelDraft {
  const edited = settleEdits(saved, edits).values;
  const values = { ...saved, ...edited };
  // The toggle is out of sight in other modes, so it is not part of their draft.
  const counts = (field: Field): boolean =>
    !isSame(field, edited, saved) && (field !== "manualOn" || values.mode === "MANUAL");
  const { name, timeoutText, ...rest } = pick(edited, counts);
  const timeoutSec = timeoutText === undefined ? config.timeoutSec : parseTimeout(timeoutText);
  const changes = unmetChanges(config, {
    ...rest,
    ...(name !== undefined && { name: tidyName(name) }),
    ...(timeoutSec !== null && { timeoutSec }),
  });
  const settings = applyChanges(config, changes);
  // The unit's own name is never sent back, so it need not be one that could be.
  const nameError = name === undefined ? null : validateName(name, MAX_CHANNEL_NAME_LENGTH);
  const isTimeoutInvalid = timeoutSec === null && values.timeoutSource === "VIRTUAL";
  return {
    values,
    changes,
    settings,
    nameError,
    isTimeoutInvalid,
    isChanged: isTimeoutInvalid || !isEmpty(changes),
    isValid: !nameError && !isTimeoutInvalid && !validateSchedule(settings.schedule),
  };
}
