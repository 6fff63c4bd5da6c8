import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { cx } from "class-variance-authority";

import { Typography } from "./typography";

export function Card({ className, ...view }: ViewProps): ReactNode {
  return (
    <View
      {...view}
      className={cx("overflow-hidden rounded-card border border-hairline bg-card", className)}
    />
  );
}

export function Divider(): ReactNode {
  return <View className="h-px bg-hairline" />;
}

export function Section({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <Typography role="heading" aria-level={2} variant="small" tone="muted">
        {label}
      </Typography>
      {children}
    </View>
  );
}
