import { cx } from "class-variance-authority";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ChannelView } from "@relay-control/unit-client";

import { SvgIcon } from "@/components/ui/svg-icon";
import { Touchable } from "@/components/ui/touchable";
import { Typography } from "@/components/ui/typography";
import { TONE_BORDER } from "@/constants/tones";
import { channelName } from "@/lib/channel-name";
import { resultTone } from "@/lib/result-text";
import type { ChannelRef } from "@/state/channel-edits";
import { useUnseenResult } from "@/state/results";
import { useChannel, useUnit } from "@/state/units";

import { TileControls } from "./tile-controls";
import { TileSettings } from "./tile-settings";
import { TileStatus } from "./tile-status";

const CONTACT_ICONS = { ON: "channelOn", OFF: "channelOff", UNKNOWN: "unknown" } as const;

/** Filled while the load is live: in sunlight, light against dark shows where a tint does not. */
function TileHeader({ name, view }: { name: string; view: ChannelView }): ReactNode {
  const { t } = useTranslation();
  const { isLive, isOn, index } = view;
  const contact = isOn === null ? "UNKNOWN" : isOn ? "ON" : "OFF";
  const isLit = isLive && isOn;
  const tone = isLit ? "ground" : isLive ? "ink" : "muted";
  return (
    <View testID="contact" className={cx("px-2.5 pt-1 pb-0.5", isLit && "bg-good")}>
      <View className="flex-row items-baseline gap-2">
        <Typography variant="smallStrong" tone={tone} numberOfLines={2} className="min-w-0 flex-1">
          {name}
        </Typography>
        <Typography variant="smallValue" tone={isLit ? "ground" : "muted"}>
          {index}
        </Typography>
      </View>
      <View className="flex-row items-center gap-1.5">
        <SvgIcon name={CONTACT_ICONS[contact]} tone={tone} />
        <Typography testID="state" variant="title" tone={tone} className="shrink">
          {t(`state.${contact}`)}
        </Typography>
      </View>
    </View>
  );
}

export const ChannelTile = memo(function ChannelTile({ id, channel }: ChannelRef): ReactNode {
  const { t } = useTranslation();
  const view = useChannel(id, channel);
  const isUnitLive = useUnit(id, (unit) => unit.connection === "live");
  const unseen = useUnseenResult(id, channel);
  const name = channelName(t, channel, view.config?.name);
  const isUnsettled = view.hold !== null || view.switchesAt !== null;
  const edge = unseen ? resultTone(unseen) : isUnsettled && "warning";
  return (
    <View
      testID={`tile-${channel}`}
      className={cx(
        "flex-1 overflow-hidden rounded-card border bg-card",
        edge ? TONE_BORDER[edge] : "border-hairline",
      )}
    >
      <Touchable
        role="button"
        accessibilityHint={t("dashboard.editHint")}
        disabled={!isUnitLive}
        onPress={() => router.navigate(`/unit/${id}/channel/${channel}`)}
        className="grow active:opacity-70"
      >
        <TileHeader name={name} view={view} />
        <View className="grow justify-between px-2.5 py-1">
          <TileStatus id={id} view={view} unseen={unseen} />
          <TileSettings view={view} />
        </View>
      </Touchable>
      <TileControls id={id} name={name} view={view} disabled={!isUnitLive} />
    </View>
  );
});
