import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { twJoin } from "tailwind-merge";

import { feelTick } from "@/lib/haptics";

import { Glyph } from "./glyph";
import { Words } from "./words";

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
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={on}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => {
        feelTick();
        onChange(!on);
      }}
      className={twJoin(
        "flex-row items-center active:opacity-70",
        asRow ? "min-h-14 gap-3 px-4 py-2" : "min-h-[44px] px-2",
        disabled && "opacity-40",
      )}
    >
      {asRow && (
        <Words kind="strong" className="flex-1">
          {label}
        </Words>
      )}
      <View
        className={twJoin(
          "w-[46px] flex-row rounded-full border p-[3px]",
          on ? "justify-end border-ink bg-ink" : "border-muted bg-selected",
        )}
      >
        <View
          className={twJoin(
            "size-[20px] items-center justify-center rounded-full",
            on ? "bg-ground" : "bg-muted",
          )}
        >
          {on && <Glyph name="check" size={12} />}
        </View>
      </View>
    </Pressable>
  );
}
