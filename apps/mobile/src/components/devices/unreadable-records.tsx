import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { Banner } from "@/components/ui/banner";
import { discardDamagedRecords, useUnreadableRecords } from "@/state/site";

export function UnreadableRecords(): ReactNode {
  const { t } = useTranslation();
  const { damaged, newer } = useUnreadableRecords();
  const [wasRefused, setWasRefused] = useState(false);
  if (damaged + newer === 0) return null;
  return (
    <View className="gap-2 pb-2">
      {newer > 0 && <Banner tone="warning" text={t("devices.newer", { count: newer })} />}
      {damaged > 0 && (
        <Banner
          tone="warning"
          text={wasRefused ? t("common.notStored") : t("devices.damaged", { count: damaged })}
          accessory={
            <ActionButton
              variant="secondary"
              label={t("devices.clearDamaged")}
              onPress={() => setWasRefused(!discardDamagedRecords())}
            />
          }
        />
      )}
    </View>
  );
}
