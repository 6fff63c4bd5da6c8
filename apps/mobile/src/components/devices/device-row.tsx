import { cx } from "class-variance-authority";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { POLL_INTERVAL_MS } from "@relay-control/unit-protocol";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { IconCaption } from "@/components/ui/icon-caption";
import { Touchable } from "@/components/ui/touchable";
import { Typography } from "@/components/ui/typography";
import type { UnitProps } from "@/components/unit/unit-layout";
import { UnseenResultMark } from "@/components/unit/unseen-result-mark";
import { AC_STYLES, CONNECTION_STYLES } from "@/constants/state-styles";
import { useLastSeen } from "@/hooks/use-last-seen";
import { useSecondsLeft } from "@/hooks/use-seconds-left";
import { channelName } from "@/lib/channel-name";
import { rowLabel } from "@/lib/connection-label";
import { useUnseenResult } from "@/state/results";
import { useUnit } from "@/state/units";

/** A row that waits longer than this for its turn at a connection shows its state as last known. */
const CURRENT_FOR_MS = 2 * POLL_INTERVAL_MS;

function MainsBadge({ id, isLive }: UnitProps & { isLive: boolean }): ReactNode {
  const { t } = useTranslation();
  const ac = useUnit(id, (unit) => unit.record.lastAc);
  const time = useLastSeen(id);
  const staleAt = useUnit(id, ({ isOverdue, status }) =>
    isOverdue && status ? status.fetchedAt + CURRENT_FOR_MS : null,
  );
  const isStale = useSecondsLeft(staleAt) === 0 && staleAt !== null;
  if (!ac || ac === "UNKNOWN") return null;
  const state = t(`ac.${ac}`);
  if (isLive && !isStale) return <Badge {...AC_STYLES[ac]} label={state} />;
  return (
    time && <Badge icon={AC_STYLES[ac].icon} label={t("devices.lastKnown", { state, time })} />
  );
}

function HeldChannels({ id, on }: UnitProps & { on: boolean }): ReactNode {
  const { t } = useTranslation();
  const names = useUnit(id, ({ channels }) =>
    channels
      .filter(({ hold }) => hold?.on === on)
      .map(({ index, config }) => channelName(t, index, config?.name))
      .join(", "),
  );
  if (!names) return null;
  const held = t(`hold.held.${on ? "on" : "off"}`);
  return <IconCaption icon="locked" tone="warning" text={t("devices.held", { held, names })} />;
}

export function DeviceRow({ id }: UnitProps): ReactNode {
  const { t } = useTranslation();
  const name = useUnit(id, (unit) => unit.record.name);
  const ip = useUnit(id, (unit) => unit.record.ip);
  const label = useUnit(id, rowLabel);
  const unseen = useUnseenResult(id);
  const { tone, dot } = CONNECTION_STYLES[label];
  return (
    <Card testID="unit-row" className="mb-2">
      <Touchable
        role="button"
        onPress={() => router.navigate(`/unit/${id}`)}
        className="gap-1 px-4 py-3 active:bg-selected"
      >
        <View className="flex-row items-center gap-1.5">
          <Typography variant="strong" className="flex-1">
            {name}
          </Typography>
          <View className={cx("size-2 rounded-full", dot)} />
          <Typography variant="small" tone={tone} className="max-w-1/2">
            {t(`connection.${label}`)}
          </Typography>
        </View>
        <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Typography variant="smallValue" tone="muted">
            {ip ?? t("devices.bluetoothOnly")}
          </Typography>
          <MainsBadge id={id} isLive={label === "live" || label === "bluetooth"} />
        </View>
        <HeldChannels id={id} on={false} />
        <HeldChannels id={id} on />
        {unseen && <UnseenResultMark result={unseen} />}
      </Touchable>
    </Card>
  );
}
