import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { WifiJoinState } from "@relay-control/unit-client";
import { WIFI_JOIN_DEADLINE_MS } from "@relay-control/unit-protocol";

import { Announcement } from "@/components/ui/announcement";
import { Typography } from "@/components/ui/typography";
import { useSecondsLeft } from "@/hooks/use-seconds-left";
import { obstacleText } from "@/lib/join-text";
import { visibleSsid } from "@/lib/visible-ssid";

const TOTAL_SEC = WIFI_JOIN_DEADLINE_MS / 1000;

export function JoinProgress({
  ssid,
  endsAt,
  obstacle,
}: NonNullable<WifiJoinState["attempt"]>): ReactNode {
  const { t } = useTranslation();
  const secondsLeft = useSecondsLeft(endsAt);
  const title = t("wifi.joining", { ssid: visibleSsid(ssid) });
  return (
    <View className="gap-3 py-2">
      <Announcement variant="strong">{title}</Announcement>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={TOTAL_SEC}
        aria-valuenow={TOTAL_SEC - secondsLeft}
        className="h-2 overflow-hidden rounded-full bg-selected"
      >
        <View
          className="h-2 min-w-2 rounded-full bg-warning"
          style={{ width: `${100 - (100 * secondsLeft) / TOTAL_SEC}%` }}
        />
      </View>
      <Typography variant="smallValue" tone="muted">
        {t("wifi.joiningFor", { seconds: secondsLeft })}
      </Typography>
      {obstacle && (
        <Announcement variant="small" tone="warning">
          {obstacleText(t, obstacle)}
        </Announcement>
      )}
    </View>
  );
}
