import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { twJoin } from "tailwind-merge";

import type { Tone } from "@/constants/tones";

import { Glyph, type GlyphName } from "./glyph";
import { Words } from "./words";

type ListRowProps = {
  title: string;
  onPress(): void;
  detail?: string;
  /** A detail in mono, for an address or a time. */
  value?: string;
  glyph?: GlyphName;
  tone?: Tone;
  /** In place of the chevron. */
  trailing?: ReactNode;
  disabled?: boolean;
};

export function ListRow(props: ListRowProps): ReactNode {
  const { title, onPress, detail, value, glyph, tone = "ink", trailing, disabled } = props;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={twJoin(
        "min-h-14 flex-row items-center gap-3 px-4 py-3 active:bg-selected",
        disabled && "opacity-40",
      )}
    >
      {glyph && <Glyph name={glyph} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <Words kind="strong" tone={tone}>
          {title}
        </Words>
        {(detail ?? value) !== undefined && (
          <Words kind={value === undefined ? "small" : "smallValue"} tone="muted">
            {detail ?? value}
          </Words>
        )}
      </View>
      {trailing ?? <Glyph name="forward" tone="muted" />}
    </Pressable>
  );
}

export function FactRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-4 px-4 py-3">
      <Words kind="small" tone="muted">
        {label}
      </Words>
      <Words kind="value" selectable className="shrink">
        {value}
      </Words>
    </View>
  );
}
