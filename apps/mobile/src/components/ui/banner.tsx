import type { ReactNode } from "react";
import { View } from "react-native";
import { cx } from "class-variance-authority";

import { TONE_BORDER, type Tone } from "@/constants/tones";

import { Announcement } from "./announcement";
import { SvgIcon, type SvgIconName } from "./svg-icon";

type BannerProps = {
  tone: Tone;
  text: string;
  icon?: SvgIconName;
  /** Beside the text. */
  accessory?: ReactNode;
  /** Below the text, which then reads as their title. */
  children?: ReactNode;
};

export function Banner({
  tone,
  text,
  icon = "warning",
  accessory,
  children,
}: BannerProps): ReactNode {
  return (
    <View className={cx("gap-2 rounded-card border bg-card px-4 py-3", TONE_BORDER[tone])}>
      <View className="flex-row items-center gap-2">
        <SvgIcon name={icon} tone={tone} />
        <Announcement variant={children ? "strong" : "small"} className="flex-1">
          {text}
        </Announcement>
        {accessory}
      </View>
      {children}
    </View>
  );
}
