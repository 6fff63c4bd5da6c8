import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { twJoin } from "tailwind-merge";

import { TONE_TEXT, type Tone } from "@/constants/tones";

const wordsStyle = cva("", {
  variants: {
    kind: {
      display: "font-strong text-2xl",
      title: "font-strong text-lg",
      strong: "font-strong text-base",
      body: "font-regular text-base",
      small: "font-regular text-sm",
      caption: "font-regular text-xs",
      bigValue: "font-value text-2xl",
      value: "font-value text-sm",
      smallValue: "font-value text-xs",
    },
  },
  defaultVariants: { kind: "body" },
});

type WordsProps = TextProps & VariantProps<typeof wordsStyle> & { tone?: Tone };

/** All text. It follows the phone's text size. */
export function Words({ kind, tone = "ink", className, ...text }: WordsProps): ReactNode {
  return <Text {...text} className={twJoin(wordsStyle({ kind }), TONE_TEXT[tone], className)} />;
}
