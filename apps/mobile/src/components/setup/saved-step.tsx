import { router } from "expo-router";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { SetupFlow } from "@relay-control/unit-client";

import { CopyPage } from "@/components/copy/copy-page";
import { ActionButton } from "@/components/ui/action-button";
import { goToDevices } from "@/lib/navigation";

import type { SaveChoice } from "./name-step";

/** By way of Devices, so that the screens from which a unit was set up again don't stay underneath. */
function openDashboard(unitId: string): void {
  goToDevices();
  router.push(`/unit/${unitId}`);
}

/** Between saving a unit and what comes next, the copy of another's channels if one was asked for. */
export function SavedStep({ flow, choice }: { flow: SetupFlow; choice: SaveChoice }): ReactNode {
  const { t } = useTranslation();
  const { unitId, copyFromId, addsAnother } = choice;
  const goOn = (): void => (addsAnother ? flow.backToScan() : openDashboard(unitId));
  const goOnAtOnce = useEffectEvent(goOn);

  useEffect(() => {
    if (copyFromId === null) goOnAtOnce();
  }, [copyFromId]);

  return (
    copyFromId !== null && (
      <CopyPage
        sourceId={copyFromId}
        targetId={unitId}
        onBack={goOn}
        onCopied={goOn}
        extraActions={
          <ActionButton variant="secondary" label={t("setup.skipCopy")} onPress={goOn} />
        }
      />
    )
  );
}
