import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { SiteStatus } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { Announcement } from "@/components/ui/announcement";
import { AllowBluetoothButton } from "@/components/unit/allow-bluetooth-button";
import { checkNearbyUnits, useSite } from "@/state/site";

export function hasNearbyOffer({ radioObstacle, needPinIds, isChecking }: SiteStatus): boolean {
  return radioObstacle !== null || needPinIds.length > 0 || isChecking;
}

/** How to reach the units that Wi-Fi does not. It is below the list, so no row moves for it. */
export function NearbyFooter(): ReactNode {
  const { t } = useTranslation();
  const obstacle = useSite((site) => site.radioObstacle);
  const isChecking = useSite((site) => site.isChecking);
  if (!obstacle) {
    return (
      <ActionButton
        icon="bluetooth"
        label={t("devices.checkNearby")}
        busy={isChecking}
        onPress={checkNearbyUnits}
      />
    );
  }
  return (
    <>
      <Announcement variant="small" className="text-center">
        {t(`devices.obstacle.${obstacle}`)}
      </Announcement>
      {obstacle === "denied" && <AllowBluetoothButton />}
    </>
  );
}
