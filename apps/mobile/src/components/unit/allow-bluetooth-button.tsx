import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { requestBluetooth } from "@/state/site";

import { SystemSettingsButton } from "./system-settings-button";

/** Only Android prompts a second time, and it may not, so Settings is offered after one try. */
export function AllowBluetoothButton(): ReactNode {
  const { t } = useTranslation();
  const [canAsk, setCanAsk] = useState(Platform.OS === "android");
  if (!canAsk) return <SystemSettingsButton />;
  return (
    <ActionButton
      icon="bluetooth"
      label={t("link.allowBluetooth")}
      onPress={() => void requestBluetooth().then(() => setCanAsk(false))}
    />
  );
}
