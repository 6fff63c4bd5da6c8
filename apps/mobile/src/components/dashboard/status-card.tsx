import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Card, Divider } from "@/components/ui/card";
import { IconCaption } from "@/components/ui/icon-caption";
import { SignalBars } from "@/components/ui/signal-bars";
import { SvgIcon } from "@/components/ui/svg-icon";
import { Touchable } from "@/components/ui/touchable";
import { Typography } from "@/components/ui/typography";
import type { UnitProps } from "@/components/unit/unit-layout";
import { AC_STYLES, CONNECTION_STYLES } from "@/constants/state-styles";
import { useSecondsSince } from "@/hooks/use-seconds-since";
import { useTimeFormat } from "@/hooks/use-time-format";
import { connectionLabel } from "@/lib/connection-label";
import { connectByBluetooth, useUnit } from "@/state/units";

function LinkBadge({ id }: UnitProps): ReactNode {
  const { t } = useTranslation();
  const label = useUnit(id, connectionLabel);
  const link = useUnit(id, (unit) => unit.link);
  const isOverdue = useUnit(id, (unit) => unit.isOverdue);
  return (
    <Badge
      testID="link"
      icon={link ?? undefined}
      tone={isOverdue ? "muted" : CONNECTION_STYLES[label].tone}
      label={link ? t(`link.${link}`) : t(`connection.${label}`)}
    />
  );
}

function Age({ fetchedAt }: { fetchedAt: number }): ReactNode {
  const { t } = useTranslation();
  const seconds = useSecondsSince(fetchedAt);
  return <IconCaption tone="warning" text={t("dashboard.age", { seconds })} />;
}

function Mains({ id }: UnitProps): ReactNode {
  const { t } = useTranslation();
  const isLive = useUnit(id, (unit) => unit.connection === "live");
  const ac = useUnit(id, (unit) => unit.status?.ac ?? unit.record.lastAc ?? "UNKNOWN");
  const overdueSince = useUnit(id, (unit) => (unit.isOverdue ? unit.status?.fetchedAt : undefined));
  const tone = isLive && overdueSince === undefined ? AC_STYLES[ac].tone : "muted";
  return (
    <View accessible className="flex-1 flex-row items-center gap-2">
      <SvgIcon name={AC_STYLES[ac].icon} tone={tone} size={20} />
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Typography variant="strong" tone={tone}>
          {t(`ac.${ac}`)}
        </Typography>
        {overdueSince !== undefined && <Age fetchedAt={overdueSince} />}
        {!isLive && ac !== "UNKNOWN" && <IconCaption text={t("dashboard.lastKnown")} />}
      </View>
    </View>
  );
}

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

function Readings({ id }: UnitProps): ReactNode {
  const { t } = useTranslation();
  const format = useTimeFormat();
  const isLive = useUnit(id, (unit) => unit.connection === "live");
  const rssi = useUnit(id, (unit) => unit.status?.rssi ?? null);
  const isOffNetwork = useUnit(id, (unit) => unit.status?.isOnNetwork === false);
  const time = useUnit(id, ({ status }) =>
    typeof status?.time === "number" ? format.unitTime(status.time, true) : null,
  );
  const tone = isLive ? "ink" : "muted";
  return (
    <>
      <Reading label={t("dashboard.signal")}>
        {rssi === null ? (
          <Typography variant="value" tone={tone}>
            {isOffNetwork ? t("dashboard.noNetwork") : t("state.UNKNOWN")}
          </Typography>
        ) : (
          <SignalBars rssi={rssi} dimmed={!isLive} />
        )}
      </Reading>
      <Reading label={t("dashboard.unitTime")}>
        <Typography variant="value" tone={tone}>
          {time ?? t("state.UNKNOWN")}
        </Typography>
      </Reading>
    </>
  );
}

export function StatusCard({ id }: UnitProps): ReactNode {
  const { t } = useTranslation();
  // The tiles still take taps then, so the offer covers the readings and moves nothing.
  const offersPin = useUnit(id, (unit) => unit.connection === "live" && unit.remedy === "enterPin");
  return (
    <Card testID="status">
      {/* As tall as two lines, so that an age that wraps moves nothing. */}
      <View className="min-h-11 flex-row items-center gap-2 px-4 py-0.5">
        <Mains id={id} />
        <LinkBadge id={id} />
      </View>
      <Divider />
      <View>
        <View
          aria-hidden={offersPin}
          className={cx("flex-row flex-wrap gap-2 px-4 py-2", offersPin && "opacity-0")}
        >
          <Readings id={id} />
        </View>
        {offersPin && (
          <Touchable
            role="button"
            onPress={() => connectByBluetooth(id)}
            className="absolute inset-0 flex-row items-center gap-2 bg-selected px-4 active:bg-pressed"
          >
            <SvgIcon name="bluetooth" tone="bluetooth" size={20} />
            <Typography variant="smallStrong" className="flex-1">
              {t("link.enterPin")}
            </Typography>
          </Touchable>
        )}
      </View>
    </Card>
  );
}
