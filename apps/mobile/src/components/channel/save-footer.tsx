import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { tidyName } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { Typography } from "@/components/ui/typography";
import { useTimeFormat } from "@/hooks/use-time-format";
import type { ChannelDraft } from "@/lib/channel-draft";
import { savePreviewText } from "@/lib/channel-text";
import type { ChannelRef } from "@/state/channel-edits";
import { previewChannel } from "@/state/unit-actions";
import { useUnit } from "@/state/units";

type SaveFooterProps = ChannelRef & { draft: ChannelDraft; isSaving: boolean; onSave(): void };

export function SaveFooter({ id, channel, draft, isSaving, onSave }: SaveFooterProps): ReactNode {
  const { t } = useTranslation();
  const format = useTimeFormat();
  const { settings, isChanged } = draft;
  const isInvalid = draft.nameError !== null || draft.isTimeoutInvalid;
  const isLive = useUnit(id, (unit) => unit.connection === "live");
  // Worked out anew at each poll, since the effect depends on the mains and the unit's clock.
  const preview = useUnit(id, () =>
    savePreviewText(t, format, previewChannel(id, channel, settings), tidyName(settings.name)),
  );

  const obstacle = !isLive ? "notLive" : isInvalid ? "invalid" : !isChanged ? "unchanged" : null;
  return (
    <>
      <Typography
        testID="preview"
        variant="small"
        tone={obstacle ? "muted" : "ink"}
        className="text-center"
      >
        {obstacle ? t(`channel.${obstacle}`) : preview}
      </Typography>
      <ActionButton
        label={isSaving ? t("common.saving") : t("common.save")}
        busy={isSaving}
        disabled={obstacle !== null}
        onPress={onSave}
      />
    </>
  );
}
