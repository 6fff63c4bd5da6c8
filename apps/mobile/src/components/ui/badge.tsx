import type { ReactNode } from "react";
import { View } from "react-native";
import { cx } from "class-variance-authority";

import { TONE_BORDER, type Tone } from "@/constants/tones";

import { SvgIcon, type SvgIconName } from "./svg-icon";
import { Typography } from "./typography";

type BadgeProps = { label: string; tone?: Tone; icon?: SvgIconName; testID?: string };

export function Badge({ label, tone = "muted", icon, testID }: BadgeProps): ReactNode {
  return (
    <View
      testID={testID}
      className={cx(
        "max-w-full flex-row items-center gap-1 rounded-md border px-1.5 py-0.5",
        TONE_BORDER[tone],
      )}
    >
      {icon && <SvgIcon name={icon} tone={tone} size={12} />}
      <Typography variant="smallValue" tone={tone} className="shrink">
        {label}
      </Typography>
    </View>
  );
}
