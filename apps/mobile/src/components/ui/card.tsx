import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { twJoin } from "tailwind-merge";

import { Words } from "./words";

export function Card({ className, ...view }: ViewProps): ReactNode {
  return (
    <View
      {...view}
      className={twJoin("overflow-hidden rounded-card border border-hairline bg-card", className)}
    />
  );
}

export function Hairline(): ReactNode {
  return <View className="h-px bg-hairline" />;
}

export function Section({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <Words role="heading" aria-level={2} kind="small" tone="muted">
        {label}
      </Words>
      {children}
    </View>
  );
}
