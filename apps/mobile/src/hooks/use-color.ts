import { useCSSVariable } from "uniwind";

import type { Tone } from "@/constants/tones";

/** A colour token, for the few things that take no class name. */
export function useColor(token: Tone | "card" | "selected" | "hairline" | "scrim"): string {
  return String(useCSSVariable(`--color-${token}`));
}
