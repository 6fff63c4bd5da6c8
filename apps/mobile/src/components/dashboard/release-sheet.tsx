import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { previewRelease } from "@relay-control/unit-client";

import { Typography } from "@/components/ui/typography";
import { useTimeFormat } from "@/hooks/use-time-format";
import { channelName } from "@/lib/channel-name";
import { savePreviewText, scheduleSummary } from "@/lib/channel-text";
import type { ChannelRef } from "@/state/channel-edits";
import { releaseChannel } from "@/state/tile-actions";
import { useUnit } from "@/state/units";

import { ActionSheet } from "./action-sheet";

/** "Back to normal". It closes by itself if the hold ends meanwhile. */
export function ReleaseSheet(props: ChannelRef & { onClose(): void }): ReactNode {
  const { id, channel, onClose } = props;
  const { t } = useTranslation();
  const format = useTimeFormat();
  const unit = useUnit(id, (snapshot) => snapshot);
  const normal = unit.channels[channel - 1]?.hold?.normal;
  useEffect(() => {
    if (!normal) onClose();
  }, [normal, onClose]);
  if (!normal) return null;

  const preview = previewRelease(unit, channel);
  const name = channelName(t, channel, normal.name);
  const mode = t(`mode.${normal.mode}.name`);
  const schedule = scheduleSummary(t, format, normal.schedule);
  return (
    <ActionSheet
      id={id}
      title={t("hold.releaseTitle", { name })}
      label={t("hold.release")}
      onConfirm={() => releaseChannel(id, channel, preview)}
      onClose={onClose}
    >
      <View className="gap-1 py-1">
        <Typography testID="preview" className="text-center">
          {savePreviewText(t, format, preview, name, unit.status?.time ?? null, "release")}
        </Typography>
        <Typography variant="small" tone="muted" className="text-center">
          {normal.schedule.enabled
            ? t("hold.restoresScheduled", { mode, schedule })
            : t("hold.restores", { mode })}
        </Typography>
      </View>
    </ActionSheet>
  );
}
