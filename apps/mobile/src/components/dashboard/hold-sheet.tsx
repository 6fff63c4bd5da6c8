import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { previewHold } from "@relay-control/unit-client";

import { SvgIcon, type SvgIconName } from "@/components/ui/svg-icon";
import { Typography } from "@/components/ui/typography";
import type { Tone } from "@/constants/tones";
import type { ChannelRef } from "@/state/channel-edits";
import { holdChannel } from "@/state/tile-actions";
import { useUnit } from "@/state/units";

import { ActionSheet } from "./action-sheet";

function Effect({ icon, text, tone }: { icon: SvgIconName; text: string; tone?: Tone }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <SvgIcon name={icon} tone={tone ?? "muted"} />
      <Typography variant="small" tone={tone} className="flex-1">
        {text}
      </Typography>
    </View>
  );
}

type HoldSheetProps = ChannelRef & { name: string; on: boolean; onClose(): void };

/** "Stop now" or "Run now". */
export function HoldSheet({ id, channel, name, on, onClose }: HoldSheetProps): ReactNode {
  const { t } = useTranslation();
  const unit = useUnit(id, (snapshot) => snapshot);
  const preview = previewHold(unit, channel, on);
  const way = on ? "on" : "off";
  if (!preview) return null;
  const { skipsTimeoutSec: seconds, skipsSchedule, needsRelease, missesPowerCut } = preview;
  return (
    <ActionSheet
      id={id}
      title={t(`hold.title.${way}`, { name })}
      label={t(`hold.action.${way}`)}
      onConfirm={() => holdChannel(id, channel, on)}
      onClose={onClose}
    >
      <View className="gap-3 py-1">
        {seconds > 0 && <Effect icon="pending" text={t("hold.skipsTimeout", { seconds })} />}
        {skipsSchedule && <Effect icon="schedule" text={t("hold.skipsSchedule")} />}
        {needsRelease ? (
          <Effect icon="locked" text={t(`hold.stays.${way}`)} />
        ) : (
          <Effect icon="info" text={t("hold.nothingToRestore")} />
        )}
        {missesPowerCut && (
          <Effect icon="mainsLost" tone="warning" text={t("hold.missesPowerCut")} />
        )}
      </View>
    </ActionSheet>
  );
}
