import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { cx } from "class-variance-authority";

import { Badge } from "@/components/ui/badge";
import { SvgIcon } from "@/components/ui/svg-icon";
import { Toggle } from "@/components/ui/toggle";
import { Touchable } from "@/components/ui/touchable";
import { Typography } from "@/components/ui/typography";
import { CHANNEL_STYLES } from "@/constants/state-styles";
import { TONE_BORDER } from "@/constants/tones";
import { useSecondsLeft } from "@/hooks/use-seconds-left";
import { useTimeFormat } from "@/hooks/use-time-format";
import { stateReasonText } from "@/lib/channel-text";
import type { ChannelRef } from "@/state/channel-edits";
import { switchChannel } from "@/state/unit-actions";
import { useChannel, useUnit } from "@/state/units";

export const ChannelTile = memo(function ChannelTile({ id, channel }: ChannelRef): ReactNode {
  const { t } = useTranslation();
  const format = useTimeFormat();
  const view = useChannel(id, channel);
  const isLive = useUnit(id, (unit) => unit.connection === "live");
  const secondsLeft = useSecondsLeft(view.switchesAt);
  const { config, switchesAt } = view;
  const sending = view.activity?.switchTo ?? null;
  const state = view.state ?? "UNKNOWN";
  const name = config?.name ?? t("channel.numbered", { channel });
  const tone = isLive ? CHANNEL_STYLES[state].tone : "muted";
  const isManual = config?.mode === "MANUAL";
  const isLit = tone === "good" || tone === "warning";

  const liveLine =
    sending === null ? stateReasonText(t, format, view, secondsLeft) : t("dashboard.sending");
  const line = isLive ? liveLine : view.state && t("dashboard.lastKnown");
  return (
    <View
      testID={`tile-${channel}`}
      className={cx(
        "flex-1 overflow-hidden rounded-card border bg-card",
        isLit ? TONE_BORDER[tone] : "border-hairline",
      )}
    >
      <Touchable
        role="button"
        accessibilityHint={t("dashboard.editHint")}
        disabled={!isLive}
        onPress={() => router.navigate(`/unit/${id}/channel/${channel}`)}
        className="grow gap-1.5 p-3 active:bg-selected"
      >
        <View className="flex-row items-baseline gap-2">
          <Typography
            variant="strong"
            tone={isLive ? "ink" : "muted"}
            numberOfLines={2}
            className="min-w-0 flex-1"
          >
            {name}
          </Typography>
          <Typography variant="smallValue" tone="muted">
            {channel}
          </Typography>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <SvgIcon name={CHANNEL_STYLES[state].icon} tone={tone} />
          <Typography testID="state" variant="title" tone={tone}>
            {t(`state.${state}`)}
          </Typography>
          {switchesAt !== null && (
            <Typography testID="countdown" variant="value" tone={tone}>
              {t("common.seconds", { seconds: secondsLeft })}
            </Typography>
          )}
        </View>
        <Typography variant="caption" tone="muted" className="min-h-8 grow">
          {line}
        </Typography>
        <View className={cx("flex-row flex-wrap gap-1", isManual && "pr-12")}>
          {config && <Badge label={t(`mode.${config.mode}.name`)} />}
          {config?.schedule.enabled && <Badge label={t("dashboard.scheduled")} />}
        </View>
      </Touchable>
      {isManual && (
        <View className="absolute right-1 bottom-0.5">
          <Toggle
            label={t("dashboard.switch", { name })}
            on={sending ?? config.manualOn}
            busy={sending !== null}
            disabled={!isLive}
            onChange={(on) => switchChannel(id, channel, name, on)}
          />
        </View>
      )}
    </View>
  );
});
