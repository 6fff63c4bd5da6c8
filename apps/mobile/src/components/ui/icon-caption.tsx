import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/constants/tones";

import { SvgIcon, type SvgIconName } from "./svg-icon";
import { Typography } from "./typography";

type IconCaptionProps = { text: string; tone?: Tone; icon?: SvgIconName };

/** A small line of status. */
export function IconCaption({ text, tone = "muted", icon }: IconCaptionProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      {icon && <SvgIcon name={icon} tone={tone} size={12} />}
      <Typography variant="caption" tone={tone} className="shrink">
        {text}
      </Typography>
    </View>
  );
}
