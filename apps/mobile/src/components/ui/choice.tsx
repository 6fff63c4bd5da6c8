import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { twJoin } from "tailwind-merge";

import { feelTick } from "@/lib/haptics";

import { Words } from "./words";

type ChipProps = {
  kind: "radio" | "checkbox";
  label: string;
  /** For a screen reader, where the label is cut short. */
  fullLabel?: string;
  chosen: boolean;
  onPress(): void;
};

export function Chip({ kind, label, fullLabel, chosen, onPress }: ChipProps): ReactNode {
  return (
    <Pressable
      role={kind}
      aria-label={fullLabel}
      aria-checked={chosen}
      onPress={() => {
        feelTick();
        onPress();
      }}
      className={twJoin(
        "min-h-[44px] min-w-[44px] grow items-center justify-center rounded-card border px-1.5",
        kind === "checkbox" && "max-w-20",
        chosen ? "border-ink bg-ink active:bg-muted" : "border-hairline bg-card active:bg-pressed",
      )}
    >
      <Words kind="value" tone={chosen ? "ground" : "ink"}>
        {label}
      </Words>
    </Pressable>
  );
}

type ChoiceProps<Option extends string> = {
  label: string;
  options: readonly Option[];
  value: Option;
  labelOf(option: Option): string;
  onChange(option: Option): void;
};

/** One of a few. The chips wrap on a narrow screen or with large text. */
export function Choice<Option extends string>(props: ChoiceProps<Option>): ReactNode {
  const { label, options, value, labelOf, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1">
      {options.map((option) => (
        <Chip
          key={option}
          kind="radio"
          label={labelOf(option)}
          chosen={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
