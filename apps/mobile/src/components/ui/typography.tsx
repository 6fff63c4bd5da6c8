import { cva, cx, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { TONE_TEXT, type Tone } from "@/constants/tones";

const typographyStyle = cva("", {
  variants: {
    variant: {
      display: "font-strong text-2xl",
      title: "font-strong text-lg",
      strong: "font-strong text-base",
      body: "font-regular text-base",
      smallStrong: "font-strong text-sm",
      small: "font-regular text-sm",
      caption: "font-regular text-xs",
      bigValue: "font-value text-2xl",
      value: "font-value text-sm",
      smallValue: "font-value text-xs",
    },
  },
  defaultVariants: { variant: "body" },
});

type TypographyProps = TextProps & VariantProps<typeof typographyStyle> & { tone?: Tone };

/** All text. It follows the phone's text size. */
export function Typography({
  variant,
  tone = "ink",
  className,
  ...text
}: TypographyProps): ReactNode {
  return (
    <Text {...text} className={cx(typographyStyle({ variant }), TONE_TEXT[tone], className)} />
  );
}
