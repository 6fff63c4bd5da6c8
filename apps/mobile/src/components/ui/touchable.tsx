import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

import { useDoubleTapGuard } from "./double-tap-guard";
import { useIsReadOnly } from "./read-only";

type TouchableProps = Omit<PressableProps, "onPress"> & {
  onPress(): void;
  /** For a control that stays where it is, and that people tap twice on purpose. */
  repeatable?: boolean;
};

/** The base of everything that can be tapped: it obeys `ReadOnly`, and absorbs a double tap. */
export function Touchable({ onPress, repeatable, disabled, ...props }: TouchableProps): ReactNode {
  const guard = useDoubleTapGuard();
  const isReadOnly = useIsReadOnly();
  return (
    <Pressable
      {...props}
      disabled={disabled || isReadOnly}
      onPress={(event) => {
        guard.recordTap(event);
        if (!repeatable) guard.blockSecondTap();
        onPress();
      }}
    />
  );
}
