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
    <View className="flex-row flex-wrap gap-x-2">
      <Typography variant="caption" tone="muted">
        {label}
      </Typography>
      <Typography variant="smallValue" className="grow text-right">
        {value}
      </Typography>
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
        <View className="flex-row items-center gap-1">
          <SvgIcon name="schedule" tone="muted" size={12} />
          <View className="flex-1 flex-row flex-wrap justify-end">
            {scheduleSummary(t, format, settings.schedule)
              .split(AFTER_DAYS)
              .map((part) => (
                <Typography key={part} variant="caption" className="shrink text-right">
                  {part}
                </Typography>
              ))}
          </View>
        </View>
      )}
    </View>
  );
}
