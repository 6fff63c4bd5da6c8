import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { tidyName } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { Words } from "@/components/ui/words";
import { useTimeFormat } from "@/hooks/use-time-format";
import type { ChannelDraft } from "@/lib/channel-draft";
import { previewLine } from "@/lib/channel-words";
import type { ChannelRef } from "@/state/channel-edits";
import { previewChannel } from "@/state/unit-actions";
import { useUnit } from "@/state/units";

type SaveFooterProps = ChannelRef & { draft: ChannelDraft; isSaving: boolean; onSave(): void };

export function SaveFooter({ id, channel, draft, isSaving, onSave }: SaveFooterProps): ReactNode {
  const { t } = useTranslation();
  const format = useTimeFormat();
  const { settings, isChanged } = draft;
  const isFlawed = draft.nameFlaw !== null || draft.isTimeoutFlawed;
  const isLive = useUnit(id, (unit) => unit.reach === "live");
  // Worked out anew at each poll, since the effect depends on the mains and the unit's clock.
  const preview = useUnit(id, () =>
    previewLine(t, format, previewChannel(id, channel, settings), tidyName(settings.name)),
  );

  const obstacle = !isLive ? "notLive" : isFlawed ? "flawed" : !isChanged ? "unchanged" : null;
  return (
    <>
      <Words
        testID="preview"
        kind="small"
        tone={obstacle ? "muted" : "ink"}
        className="text-center"
      >
        {obstacle ? t(`channel.${obstacle}`) : preview}
      </Words>
      <ActionButton
        label={isSaving ? t("common.saving") : t("common.save")}
        busy={isSaving}
        disabled={obstacle !== null}
        onPress={onSave}
      />
    </>
  );
}
