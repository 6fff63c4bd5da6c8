import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Announcement } from "./announcement";
import { SvgIcon, type SvgIconName } from "./svg-icon";
import { Spinner } from "./spinner";
import { Typography } from "./typography";

type EmptyStateProps = {
  /** Without one it shows a spinner. */
  icon?: SvgIconName;
  title: string;
  text?: string;
  /** Only the words, and smaller, to leave room for something else. */
  compact?: boolean;
  /** What to do next. */
  children?: ReactNode;
};

/** An empty, waiting or failed state, in the middle of the screen. */
export function EmptyState({ icon, title, text, compact, children }: EmptyStateProps): ReactNode {
  return (
    <View className={cx("grow items-center justify-center gap-4", compact ? "pb-2" : "px-2 py-8")}>
      {!compact && (
        <View className="size-14 items-center justify-center rounded-full border border-hairline bg-card">
          {icon ? <SvgIcon name={icon} size={24} /> : <Spinner />}
        </View>
      )}
      <View className="gap-2 self-stretch">
        <Announcement variant="title" className="text-center">
          {title}
        </Announcement>
        {text !== undefined && (
          <Typography variant={compact ? "small" : "body"} tone="muted" className="text-center">
            {text}
          </Typography>
        )}
      </View>
      {children && <View className="gap-2 self-stretch pt-2">{children}</View>}
    </View>
  );
}
