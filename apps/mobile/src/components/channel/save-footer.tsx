import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { previewChanges } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { Typography } from "@/components/ui/typography";
import { useTimeFormat } from "@/hooks/use-time-format";
import type { ChannelDraft } from "@/lib/channel-draft";
import { channelName } from "@/lib/channel-name";
import { savePreviewText } from "@/lib/channel-text";
import type { ChannelRef } from "@/state/channel-edits";
import { useUnit } from "@/state/units";

import type { ChannelSave } from "./use-channel-save";

type SaveFooterProps = ChannelRef & { draft: ChannelDraft; save: ChannelSave };
type Obstacle = "notLive" | "unchanged" | "allSaved" | "invalid";

function obstacleOf(isLive: boolean, draft: ChannelDraft, hasTried: boolean): Obstacle | null {
  if (!isLive) return "notLive";
  if (!draft.isChanged) return hasTried ? "allSaved" : "unchanged";
  return draft.isValid ? null : "invalid";
}

export function SaveFooter({ id, channel, draft, save }: SaveFooterProps): ReactNode {
  const { t } = useTranslation();
  const format = useTimeFormat();
  // The whole snapshot, since the effect of a save depends on the mains and the unit's clock.
  const unit = useUnit(id, (snapshot) => snapshot);
  const isSaving = save.phase !== "editing";
  const preview = isSaving ? save.shown : previewChanges(unit, channel, draft.changes);
  const obstacle = isSaving ? null : obstacleOf(unit.connection === "live", draft, save.hasTried);
  const name = channelName(t, channel, draft.settings.name);
  return (
    <>
      <Typography
        testID="preview"
        variant="small"
        tone={obstacle ? "muted" : "ink"}
        className="text-center"
      >
        {obstacle
          ? t(`channel.${obstacle}`)
          : savePreviewText(t, format, preview, name, unit.status?.time ?? null)}
      </Typography>
      <ActionButton
        label={isSaving ? t("common.saving") : t("common.save")}
        busy={isSaving}
        disabled={obstacle !== null}
        onPress={() => void save.start(draft.changes, preview)}
      />
    </>
  );
}
