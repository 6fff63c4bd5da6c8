import { router } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MAX_CHANNEL_NAME_LENGTH, type ChannelConfig } from "@relay-control/unit-protocol";

import { NoticeBar } from "@/components/shell/notice-bar";
import { Card } from "@/components/ui/card";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { ListRow } from "@/components/ui/list-row";
import { Page } from "@/components/ui/page";
import { LinkBanner } from "@/components/unit/link-banner";
import { NameField } from "@/components/unit/name-field";
import { useTimeFormat } from "@/hooks/use-time-format";
import { draftOf, type ChannelEdits } from "@/lib/channel-draft";
import { scheduleSummary } from "@/lib/channel-text";
import { goBackTo } from "@/lib/navigation";
import { discardEdits, editChannel, useChannelEdits, type ChannelRef } from "@/state/channel-edits";
import { reloadUnit, saveChannel } from "@/state/unit-actions";
import { useUnit } from "@/state/units";

import { ModeSection } from "./mode-section";
import { SaveFooter } from "./save-footer";
import { TimeoutSection } from "./timeout-section";
import { WithConfig } from "./with-config";

function ChannelForm({ id, channel, config }: ChannelRef & { config: ChannelConfig }): ReactNode {
  const { t } = useTranslation();
  const format = useTimeFormat();
  const unitName = useUnit(id, (unit) => unit.record.name);
  const draft = draftOf(config, useChannelEdits({ id, channel }));
  const [phase, setPhase] = useState<"editing" | "saving" | "saved">("editing");
  const { settings } = draft;

  const edit = (change: ChannelEdits): void => editChannel({ id, channel }, change);
  const back = (): void => goBackTo(`/unit/${id}`);
  const save = async (): Promise<void> => {
    setPhase("saving");
    const outcome = await saveChannel(id, channel, settings);
    setPhase(outcome === "done" ? "saved" : "editing");
  };

  return (
    <Page
      title={t("channel.numbered", { channel })}
      subtitle={unitName}
      onBack={back}
      readOnly={phase !== "editing"}
      notice={<NoticeBar screen="channel" />}
      footer={
        <SaveFooter
          id={id}
          channel={channel}
          draft={draft}
          isSaving={phase !== "editing"}
          onSave={() => void save()}
        />
      }
    >
      <LinkBanner id={id} />
      <View className="gap-4">
        <NameField
          label={t("name.channel")}
          value={settings.name}
          maxLength={MAX_CHANNEL_NAME_LENGTH}
          onChange={(name) => edit({ name })}
        />
        <ModeSection settings={settings} edit={edit} />
        <Card>
          <ListRow
            icon="schedule"
            title={t("schedule.title")}
            value={scheduleSummary(t, format, settings.schedule)}
            onPress={() => router.navigate(`/unit/${id}/channel/${channel}/schedule`)}
          />
        </Card>
        <TimeoutSection draft={draft} knobSec={config.knobSec} edit={edit} />
      </View>
      <LeaveGuard
        variant={phase === "saving" ? "saving" : "edits"}
        enabled={draft.isChanged}
        leave={phase === "saved" ? back : null}
      />
    </Page>
  );
}

export function ChannelScreen({ id, channel }: ChannelRef): ReactNode {
  useEffect(() => {
    reloadUnit(id);
    return () => discardEdits({ id, channel });
  }, [id, channel]);
  return (
    <WithConfig id={id} channel={channel}>
      {(config) => <ChannelForm id={id} channel={channel} config={config} />}
    </WithConfig>
  );
}
