import { codePointLength } from "@relay-control/unit-protocol";

export const MAX_UNIT_NAME_LENGTH = 32;

export type NameFlaw = "empty" | "tooLong";

/** One spelling for what looks the same: composed accents, single spaces, none at the ends. */
export function tidyName(typed: string): string {
  return typed
    .normalize("NFC")
    .replace(/[\s\u200B\u2060]+/g, " ")
    .trim();
}

export function nameFlaw(typed: string, maxLength: number): NameFlaw | null {
  const length = codePointLength(tidyName(typed));
  if (length === 0) return "empty";
  return length > maxLength ? "tooLong" : null;
}

/** Also blind to the curly apostrophe that iOS types in place of a straight one. */
export function isSameName(typed: string, name: string): boolean {
  const fold = (text: string): string => tidyName(text).toUpperCase().replace(/[‘’]/g, "'");
  return fold(typed) === fold(name);
}
