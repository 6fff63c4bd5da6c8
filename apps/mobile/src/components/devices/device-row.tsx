import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Words } from "@/components/ui/words";
import { AC_LOOKS, REACH_LOOKS } from "@/constants/state-looks";
import { useUnit } from "@/state/units";

export function DeviceRow({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const name = useUnit(id, (unit) => unit.record.name);
  const ip = useUnit(id, (unit) => unit.record.ip);
  const reach = useUnit(id, (unit) => unit.reach);
  const ac = useUnit(id, (unit) => (unit.reach === "live" ? unit.status?.ac : undefined));

  const standing = (
    <View className="min-h-11 max-w-1/2 items-end justify-center gap-1">
      <View className="flex-row items-center gap-1.5">
        <View className={twJoin("size-2 rounded-full", REACH_LOOKS[reach].dot)} />
        <Words kind="small" tone={REACH_LOOKS[reach].tone} className="shrink">
          {t(`reach.${reach}`)}
        </Words>
      </View>
      {ac && ac !== "UNKNOWN" && <Badge {...AC_LOOKS[ac]} label={t(`ac.${ac}`)} />}
    </View>
  );
  return (
    <Card className="mb-2">
      <ListRow
        title={name}
        value={ip ?? t("devices.noAddress")}
        trailing={standing}
        onPress={() => router.navigate(`/unit/${id}`)}
      />
    </Card>
  );
}
