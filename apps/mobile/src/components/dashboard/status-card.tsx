import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Card, Divider } from "@/components/ui/card";
import { SvgIcon } from "@/components/ui/svg-icon";
import { SignalBars } from "@/components/ui/signal-bars";
import { Typography } from "@/components/ui/typography";
import type { UnitProps } from "@/components/unit/unit-layout";
import { AC_STYLES, CONNECTION_STYLES } from "@/constants/state-styles";
import { useTimeFormat } from "@/hooks/use-time-format";
import { useUnit } from "@/state/units";

function Reading({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View accessible className="grow basis-28 gap-0.5">
      <Typography variant="caption" tone="muted">
        {label}
      </Typography>
      {children}
    </View>
  );
}

function LinkBadge({ id }: UnitProps): ReactNode {
  const { t } = useTranslation();
  const reach = useUnit(id, (unit) => unit.connection);
  const link = useUnit(id, (unit) => unit.link);
  if (!link)
    return <Badge testID="link" tone={CONNECTION_STYLES[reach].tone} label={t(`reach.${reach}`)} />;
  return (
    <Badge
      testID="link"
      icon={link}
      tone={link === "wifi" ? "good" : "bluetooth"}
      label={t(`link.${link}`)}
    />
  );
}

export function StatusCard({ id }: UnitProps): ReactNode {
  const { t } = useTranslation();
  const format = useTimeFormat();
  const isLive = useUnit(id, (unit) => unit.connection === "live");
  const ac = useUnit(id, (unit) => unit.status?.ac);
  const rssi = useUnit(id, (unit) => unit.status?.rssi);
  const time = useUnit(id, ({ status }) => status && format.unitTime(status.time, true));
  const { icon, tone } = AC_STYLES[ac ?? "UNKNOWN"];
  const valueTone = isLive ? "ink" : "muted";

  return (
    <Card testID="status">
      <View className="flex-row flex-wrap items-center gap-2 px-4 py-3">
        <SvgIcon name={icon} tone={isLive ? tone : "muted"} size={20} />
        <View accessible className="grow flex-row flex-wrap items-baseline gap-x-2">
          <Typography variant="strong" tone={isLive ? tone : "muted"}>
            {t(`ac.${ac ?? "UNKNOWN"}`)}
          </Typography>
          {!isLive && ac && (
            <Typography variant="caption" tone="muted">
              {t("dashboard.lastKnown")}
            </Typography>
          )}
        </View>
        <LinkBadge id={id} />
      </View>
      <Divider />
      <View className="flex-row flex-wrap gap-2 px-4 py-2.5">
        <Reading label={t("dashboard.signal")}>
          {typeof rssi === "number" ? (
            <SignalBars rssi={rssi} dimmed={!isLive} />
          ) : (
            <Typography variant="value" tone={valueTone}>
              {rssi === null ? t("dashboard.noNetwork") : t("state.UNKNOWN")}
            </Typography>
          )}
        </Reading>
        <Reading label={t("dashboard.unitTime")}>
          <Typography variant="value" tone={valueTone}>
            {time ?? t("state.UNKNOWN")}
          </Typography>
        </Reading>
      </View>
    </Card>
  );
}
