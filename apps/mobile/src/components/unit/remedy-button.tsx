import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Remedy } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { connectByBluetooth, retryConnection } from "@/state/units";

import { AllowBluetoothButton } from "./allow-bluetooth-button";
import type { UnitProps } from "./unit-layout";

export function RemedyButton({ id, remedy }: UnitProps & { remedy: Remedy }): ReactNode {
  const { t } = useTranslation();
  switch (remedy) {
    case "enterPin":
      return <ActionButton label={t("link.enterPin")} onPress={() => connectByBluetooth(id)} />;
    case "setUpAgain":
      return <ActionButton label={t("link.setUpAgain")} onPress={() => router.push("/setup")} />;
    case "allowBluetooth":
      return <AllowBluetoothButton />;
    case "turnOnBluetooth":
      // No app may turn it on, and the client notices by itself once the user has.
      return null;
    case "retryPairing":
    case "tryAgain":
      return (
        <ActionButton
          variant="secondary"
          label={t("common.tryAgain")}
          onPress={() => retryConnection(id)}
        />
      );
  }
}
