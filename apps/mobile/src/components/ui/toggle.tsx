import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { cx } from "class-variance-authority";

import { vibrateTick } from "@/lib/haptics";

import { SvgIcon } from "./svg-icon";
import { Touchable } from "./touchable";
import { Typography } from "./typography";

const THUMB_TRAVEL = 18;
/** Reanimated skips it when the phone asks for reduced motion. */
const THUMB_SLIDE = { duration: 140 };

type ToggleProps = {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
  disabled?: boolean;
  busy?: boolean;
  /** Shows the label, and makes the whole row the target. */
  asRow?: boolean;
};

/** Uncoloured, because it shows what was asked for. Mint is kept for a load that is on. */
export function Toggle({ label, on, onChange, disabled, busy, asRow }: ToggleProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? THUMB_TRAVEL : 0, THUMB_SLIDE) }],
  }));
  return (
    <Touchable
      // A second quick tap may take back an On, but must not restart a load that was just stopped.
      repeatable={!on}
      role="switch"
      aria-label={label}
      aria-checked={on}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => {
        vibrateTick();
        onChange(!on);
      }}
      className={cx(
        "flex-row items-center active:opacity-70",
        asRow ? "min-h-14 gap-3 px-4 py-2" : "min-h-[44px] px-2",
        disabled && "opacity-40",
      )}
    >
      {asRow && (
        <Typography variant="strong" className="flex-1">
          {label}
        </Typography>
      )}
      <View
        className={cx(
          "w-[46px] flex-row rounded-full border p-[3px]",
          on ? "border-ink bg-ink" : "border-muted bg-selected",
        )}
      >
        <Animated.View testID="switch-thumb" style={thumbStyle}>
          <View
            className={cx(
              "size-[20px] items-center justify-center rounded-full",
              on ? "bg-ground" : "bg-muted",
            )}
          >
            {on && <SvgIcon name="check" size={12} />}
          </View>
        </Animated.View>
      </View>
    </Touchable>
  );
}
