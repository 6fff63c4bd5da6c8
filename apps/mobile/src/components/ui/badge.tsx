import type { ReactNode } from "react";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import { TONE_BORDER, type Tone } from "@/constants/tones";

import { Glyph, type GlyphName } from "./glyph";
import { Words } from "./words";

type BadgeProps = { label: string; tone?: Tone; glyph?: GlyphName; testID?: string };

export function Badge({ label, tone = "muted", glyph, testID }: BadgeProps): ReactNode {
  return (
    <View
      testID={testID}
      className={twJoin(
        "max-w-full flex-row items-center gap-1 rounded-md border px-1.5 py-0.5",
        TONE_BORDER[tone],
      )}
    >
      {glyph && <Glyph name={glyph} tone={tone} size={12} />}
      <Words kind="smallValue" tone={tone} className="shrink">
        {label}
      </Words>
    </View>
  );
}
