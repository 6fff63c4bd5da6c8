import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ErrorScreen } from "@/components/shell/error-screen";
import { useUnitId } from "@/components/unit/unit-layout";
import { goBackTo } from "@/lib/navigation";
import { useUnitIds } from "@/state/units";

import { CopyPage } from "./copy-page";

export function CopyScreen(): ReactNode {
  const id = useUnitId();
  const { source } = useLocalSearchParams<{ source: string }>();
  if (!useUnitIds().includes(source)) return <ErrorScreen variant="noUnit" />;
  return (
    <CopyPage
      key={source}
      sourceId={source}
      targetId={id}
      onBack={() => goBackTo(`/unit/${id}/settings/copy`)}
      onCopied={() => goBackTo(`/unit/${id}`)}
    />
  );
}
