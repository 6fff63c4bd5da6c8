import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { cx } from "class-variance-authority";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Typography } from "@/components/ui/typography";
import { AC_STYLES, CONNECTION_STYLES } from "@/constants/state-styles";
import { connectionLabel } from "@/lib/connection-label";
import { useUnit } from "@/state/units";

export function DeviceRow({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const name = useUnit(id, (unit) => unit.record.name);
  const ip = useUnit(id, (unit) => unit.record.ip);
  const reach = useUnit(id, connectionLabel);
  const ac = useUnit(id, (unit) => (unit.connection === "live" ? unit.status?.ac : undefined));

  const status = (
    <View className="min-h-11 max-w-1/2 items-end justify-center gap-1">
      <View className="flex-row items-center gap-1.5">
        <View className={cx("size-2 rounded-full", CONNECTION_STYLES[reach].dot)} />
        <Typography variant="small" tone={CONNECTION_STYLES[reach].tone} className="shrink">
          {t(`connection.${reach}`)}
        </Typography>
      </View>
      {ac && ac !== "UNKNOWN" && <Badge {...AC_STYLES[ac]} label={t(`ac.${ac}`)} />}
    </View>
  );
  return (
    <Card className="mb-2">
      <ListRow
        title={name}
        value={ip ?? t("devices.noAddress")}
        trailing={status}
        onPress={() => router.navigate(`/unit/${id}`)}
      />
    </Card>
  );
}
