import { codePointLength, hasUndecodedBytes } from "@relay-control/unit-protocol";

export const MAX_UNIT_NAME_LENGTH = 32;

export type NameError = "empty" | "tooLong" | "undecoded";

/** Soft hyphens, word breaks and direction marks, which come along unseen with pasted text. */
const UNSEEN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;
/** Joiners and marks belong in emoji and in many scripts, but show nothing by themselves. */
const VISIBLE = /[^ \p{Cf}\p{Mn}]/u;

/** One spelling for what looks the same: composed accents, single spaces, none at the ends. */
export function tidyName(typed: string): string {
  return typed
    .replace(UNSEEN, "")
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

export function validateName(typed: string, maxLength: number): NameError | null {
  const name = tidyName(typed);
  if (!VISIBLE.test(name)) return "empty";
  if (hasUndecodedBytes(name)) return "undecoded";
  return codePointLength(name) > maxLength ? "tooLong" : null;
}

/** Also blind to the curly quotes that iOS types in place of straight ones. */
export function isSameName(typed: string, name: string): boolean {
  const fold = (text: string): string =>
    tidyName(text).toUpperCase().replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
  return fold(typed) === fold(name);
}
