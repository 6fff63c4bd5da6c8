import type { ReactNode } from "react";
import { View } from "react-native";
import { cx } from "class-variance-authority";

import type { Tone } from "@/constants/tones";

import { SvgIcon, type SvgIconName } from "./svg-icon";
import { Touchable } from "./touchable";
import { Typography } from "./typography";

type ListRowProps = {
  title: string;
  onPress(): void;
  detail?: string;
  /** A detail in mono, for an address or a time. */
  value?: string;
  icon?: SvgIconName;
  tone?: Tone;
  /** In place of the chevron. */
  trailing?: ReactNode;
  disabled?: boolean;
};

export function ListRow(props: ListRowProps): ReactNode {
  const { title, onPress, detail, value, icon, tone = "ink", trailing, disabled } = props;
  return (
    <Touchable
      role="button"
      disabled={disabled}
      onPress={onPress}
      className={cx(
        "min-h-14 flex-row items-center gap-3 px-4 py-3 active:bg-selected",
        disabled && "opacity-40",
      )}
    >
      {icon && <SvgIcon name={icon} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <Typography variant="strong" tone={tone}>
          {title}
        </Typography>
        {(detail ?? value) !== undefined && (
          <Typography variant={value === undefined ? "small" : "smallValue"} tone="muted">
            {detail ?? value}
          </Typography>
        )}
      </View>
      {trailing ?? <SvgIcon name="forward" tone="muted" />}
    </Touchable>
  );
}

export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-4 px-4 py-3">
      <Typography variant="small" tone="muted">
        {label}
      </Typography>
      <Typography variant="value" selectable className="shrink">
        {value}
      </Typography>
    </View>
  );
}
