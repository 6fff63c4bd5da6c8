import { useLocalSearchParams } from "expo-router";
import { createContext, use, useEffect, type ReactNode } from "react";

import { ErrorScreen } from "@/components/shell/error-screen";
import { ScreenStack } from "@/components/shell/screen-stack";
import { useUnitIds, watchOpenUnit } from "@/state/units";

export type UnitProps = { id: string };

const UnitIdContext = createContext("");

/** The unit that this screen belongs to, which is known to be saved. */
export function useUnitId(): string {
  return use(UnitIdContext);
}

/** Finds the unit that the route names, and keeps it live while any of its screens is open. */
export function UnitLayout(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const exists = useUnitIds().includes(id);
  useEffect(() => watchOpenUnit(id), [id]);
  if (!exists) return <ErrorScreen variant="noUnit" />;
  return (
    <UnitIdContext key={id} value={id}>
      <ScreenStack />
    </UnitIdContext>
  );
}
