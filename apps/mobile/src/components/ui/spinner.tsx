import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import type { Tone } from "@/constants/tones";
import { useColor } from "@/hooks/use-color";

/** Always beside words that say what is being waited for. */
export function Spinner({ tone = "muted" }: { tone?: Tone }): ReactNode {
  return <ActivityIndicator aria-hidden color={useColor(tone)} />;
}
