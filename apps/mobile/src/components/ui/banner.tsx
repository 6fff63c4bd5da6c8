import type { ReactNode } from "react";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import { TONE_BORDER, type Tone } from "@/constants/tones";

import { Announcement } from "./announcement";
import { Glyph, type GlyphName } from "./glyph";

type BannerProps = {
  tone: Tone;
  text: string;
  glyph?: GlyphName;
  /** Beside the text. */
  accessory?: ReactNode;
  /** Below the text, which then reads as their title. */
  children?: ReactNode;
};

export function Banner({
  tone,
  text,
  glyph = "warning",
  accessory,
  children,
}: BannerProps): ReactNode {
  return (
    <View className={twJoin("gap-2 rounded-card border bg-card px-4 py-3", TONE_BORDER[tone])}>
      <View className="flex-row items-center gap-2">
        <Glyph name={glyph} tone={tone} />
        <Announcement kind={children ? "strong" : "small"} className="flex-1">
          {text}
        </Announcement>
        {accessory}
      </View>
      {children}
    </View>
  );
}
