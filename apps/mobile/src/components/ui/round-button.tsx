import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { twJoin } from "tailwind-merge";

import { Glyph, type GlyphName } from "./glyph";

type RoundButtonProps = {
  glyph: GlyphName;
  label: string;
  onPress(): void;
  disabled?: boolean;
  /** No circle, for use inside a field or a banner. */
  bare?: boolean;
};

export function RoundButton({
  glyph,
  label,
  onPress,
  disabled,
  bare,
}: RoundButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={twJoin(
        "size-[44px] items-center justify-center rounded-full active:bg-pressed",
        !bare && "border border-hairline bg-card",
        disabled && "opacity-40",
      )}
    >
      <Glyph name={glyph} size={20} />
    </Pressable>
  );
}
