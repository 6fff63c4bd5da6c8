import { isSameName, tidyName } from "@relay-control/unit-client";

import { toAsciiDigits } from "@/lib/digits";

/** With their skin tones, joiners and variation selectors. */
const EMOJI =
  /[\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}]|\p{Emoji_Modifier}|\u200D|\uFE0F|\u20E3/gu;

/** `partial` may yet become the name. Its emoji can be left out, since they are hard to find again. */
export function checkTypedName(typed: string, name: string): "matches" | "partial" | "differs" {
  const text = toAsciiDigits(tidyName(typed));
  if (text === "") return "partial";
  const spellings = [name, name.replace(EMOJI, "")].map((one) => toAsciiDigits(tidyName(one)));
  if (spellings.some((one) => isSameName(text, one))) return "matches";
  const isStart = spellings.some((one) => isSameName(text, one.slice(0, text.length)));
  return isStart ? "partial" : "differs";
}
