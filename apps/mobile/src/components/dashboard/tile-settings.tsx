import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ChannelView } from "@relay-control/unit-client";
import { effectiveTimeoutSec } from "@relay-control/unit-protocol";

import { SvgIcon } from "@/components/ui/svg-icon";
import { Typography } from "@/components/ui/typography";
import { useTimeFormat } from "@/hooks/use-time-format";
import { scheduleSummary } from "@/lib/channel-text";

/** A schedule that needs two lines breaks here, not inside its hours. */
const AFTER_DAYS = /(?<=·)/;

function Setting({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-2">
      <Typography variant="caption" tone="muted">
        {label}
      </Typography>
      <Typography variant="smallValue">{value}</Typography>
    </View>
  );
}

/** From the phone's cache, so they outlast the unit. A held channel shows its normal ones. */
export function TileSettings({ view: { config, hold } }: { view: ChannelView }): ReactNode {
  const { t } = useTranslation();
  const format = useTimeFormat();
  if (!config) return null;
  const settings = { ...config, ...hold?.normal };
  return (
    <View>
      <Setting
        label={t(hold ? "tile.normalMode" : "tile.mode")}
        value={t(`mode.${settings.mode}.name`)}
      />
      <Setting
        label={t(`tile.timeout.${settings.timeoutSource}`)}
        value={t("common.seconds", { seconds: effectiveTimeoutSec(settings) })}
      />
      {settings.schedule.enabled && (
        <View className="flex-row flex-wrap items-center justify-end">
          <View className="grow pr-1">
            <SvgIcon name="schedule" tone="muted" size={12} />
          </View>
          {scheduleSummary(t, format, settings.schedule)
            .split(AFTER_DAYS)
            .map((part) => (
              <Typography key={part} variant="caption" className="shrink">
                {part}
              </Typography>
            ))}
        </View>
      )}
    </View>
  );
}
