import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Card, Hairline } from "@/components/ui/card";
import { Glyph } from "@/components/ui/glyph";
import { SignalBars } from "@/components/ui/signal-bars";
import { Words } from "@/components/ui/words";
import type { UnitScreenProps } from "@/components/unit/unit-route";
import { AC_LOOKS, REACH_LOOKS } from "@/constants/state-looks";
import { useTimeFormat } from "@/hooks/use-time-format";
import { useUnit } from "@/state/units";

function Reading({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View accessible className="grow basis-28 gap-0.5">
      <Words kind="caption" tone="muted">
        {label}
      </Words>
      {children}
    </View>
  );
}

function LinkBadge({ id }: UnitScreenProps): ReactNode {
  const { t } = useTranslation();
  const reach = useUnit(id, (unit) => unit.reach);
  const link = useUnit(id, (unit) => unit.link);
  if (!link)
    return <Badge testID="link" tone={REACH_LOOKS[reach].tone} label={t(`reach.${reach}`)} />;
  return (
    <Badge
      testID="link"
      glyph={link}
      tone={link === "wifi" ? "good" : "bluetooth"}
      label={t(`link.${link}`)}
    />
  );
}

export function StatusCard({ id }: UnitScreenProps): ReactNode {
  const { t } = useTranslation();
  const format = useTimeFormat();
  const isLive = useUnit(id, (unit) => unit.reach === "live");
  const ac = useUnit(id, (unit) => unit.status?.ac);
  const rssi = useUnit(id, (unit) => unit.status?.rssi);
  const time = useUnit(id, ({ status }) => status && format.unitTime(status.time, true));
  const { glyph, tone } = AC_LOOKS[ac ?? "UNKNOWN"];
  const valueTone = isLive ? "ink" : "muted";

  return (
    <Card testID="status">
      <View className="flex-row flex-wrap items-center gap-2 px-4 py-3">
        <Glyph name={glyph} tone={isLive ? tone : "muted"} size={20} />
        <View accessible className="grow flex-row flex-wrap items-baseline gap-x-2">
          <Words kind="strong" tone={isLive ? tone : "muted"}>
            {t(`ac.${ac ?? "UNKNOWN"}`)}
          </Words>
          {!isLive && ac && (
            <Words kind="caption" tone="muted">
              {t("dashboard.lastKnown")}
            </Words>
          )}
        </View>
        <LinkBadge id={id} />
      </View>
      <Hairline />
      <View className="flex-row flex-wrap gap-2 px-4 py-2.5">
        <Reading label={t("dashboard.signal")}>
          {typeof rssi === "number" ? (
            <SignalBars rssi={rssi} dimmed={!isLive} />
          ) : (
            <Words kind="value" tone={valueTone}>
              {rssi === null ? t("dashboard.noNetwork") : t("state.UNKNOWN")}
            </Words>
          )}
        </Reading>
        <Reading label={t("dashboard.unitTime")}>
          <Words kind="value" tone={valueTone}>
            {time ?? t("state.UNKNOWN")}
          </Words>
        </Reading>
      </View>
    </Card>
  );
}
