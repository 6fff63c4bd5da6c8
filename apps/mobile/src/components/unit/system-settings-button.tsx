import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/ui/action-button";
import { openSystemSettings } from "@/lib/system-settings";

export function SystemSettingsButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionButton icon="settings" label={t("common.openSettings")} onPress={openSystemSettings} />
  );
}
