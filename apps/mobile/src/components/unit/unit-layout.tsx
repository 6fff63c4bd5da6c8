import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { createContext, use, useEffect, useState, type ReactNode } from "react";

import { ErrorScreen } from "@/components/shell/error-screen";
import { ScreenStack } from "@/components/shell/screen-stack";
import { goToDevices } from "@/lib/navigation";
import { useUnitIds, watchOpenUnit } from "@/state/units";

export type UnitProps = { id: string };

const UnitIdContext = createContext("");

/** The unit that this screen belongs to, which is known to be saved. */
export function useUnitId(): string {
  return use(UnitIdContext);
}

/** Its screens close with it, but only while in front, so that nobody who has moved on is moved. */
function DeletedUnit(): ReactNode {
  useFocusEffect(goToDevices);
  return null;
}

/** Finds the unit that the route names, and keeps it live while any of its screens is open. */
export function UnitLayout(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const exists = useUnitIds().includes(id);
  const [shownId, setShownId] = useState<string | null>(null);
  if (exists && shownId !== id) setShownId(id);
  useEffect(() => watchOpenUnit(id), [id]);
  if (!exists && shownId === id) return <DeletedUnit />;
  if (!exists) return <ErrorScreen variant="noUnit" />;
  return (
    <UnitIdContext key={id} value={id}>
      <ScreenStack />
    </UnitIdContext>
  );
}
