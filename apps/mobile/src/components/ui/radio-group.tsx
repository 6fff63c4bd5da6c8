import type { ReactNode } from "react";
import { View } from "react-native";
import { cx } from "class-variance-authority";

import { vibrateTick } from "@/lib/haptics";

import { Touchable } from "./touchable";
import { Typography } from "./typography";

type ChipProps = {
  variant: "radio" | "checkbox";
  label: string;
  /** For a screen reader, where the label is cut short. */
  spokenLabel?: string;
  checked: boolean;
  onPress(): void;
};

export function Chip({ variant, label, spokenLabel, checked, onPress }: ChipProps): ReactNode {
  return (
    <Touchable
      repeatable
      role={variant}
      aria-label={spokenLabel}
      aria-checked={checked}
      onPress={() => {
        vibrateTick();
        onPress();
      }}
      className={cx(
        "min-h-[44px] min-w-[44px] grow items-center justify-center rounded-card border px-1.5",
        variant === "checkbox" && "max-w-20",
        checked ? "border-ink bg-ink active:bg-muted" : "border-hairline bg-card active:bg-pressed",
      )}
    >
      <Typography variant="value" tone={checked ? "ground" : "ink"}>
        {label}
      </Typography>
    </Touchable>
  );
}

type RadioGroupProps<Option extends string> = {
  label: string;
  options: readonly Option[];
  value: Option;
  getLabel(option: Option): string;
  onChange(option: Option): void;
};

/** One of a few. The chips wrap on a narrow screen or with large text. */
export function RadioGroup<Option extends string>(props: RadioGroupProps<Option>): ReactNode {
  const { label, options, value, getLabel, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1">
      {options.map((option) => (
        <Chip
          key={option}
          variant="radio"
          label={getLabel(option)}
          checked={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
