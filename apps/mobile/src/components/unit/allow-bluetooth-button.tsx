import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/ui/action-button";
import { requestBluetooth } from "@/state/site";

import { SystemSettingsButton } from "./system-settings-button";

/** The system may no longer prompt, and does not tell. So Settings is offered after one try. */
export function AllowBluetoothButton(): ReactNode {
  const { t } = useTranslation();
  const [hasAsked, setHasAsked] = useState(false);
  if (hasAsked) return <SystemSettingsButton />;
  return (
    <ActionButton
      icon="bluetooth"
      label={t("link.allowBluetooth")}
      onPress={() => void requestBluetooth().then(() => setHasAsked(true))}
    />
  );
}
