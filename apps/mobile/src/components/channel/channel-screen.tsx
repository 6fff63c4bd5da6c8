import { router } from "expo-router";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MAX_CHANNEL_NAME_LENGTH, validateSchedule } from "@relay-control/unit-protocol";

import { LiveWarnings } from "@/components/dashboard/live-warnings";
import { Card, Divider } from "@/components/ui/card";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { ListRow } from "@/components/ui/list-row";
import { Page } from "@/components/ui/page";
import { FieldError, TextField } from "@/components/ui/text-field";
import { LinkBanner } from "@/components/unit/link-banner";
import { useTimeFormat } from "@/hooks/use-time-format";
import {
  draftOf,
  settleEdits,
  withChange,
  withHeldFields,
  type FormChange,
} from "@/lib/channel-draft";
import { scheduleSummary } from "@/lib/channel-text";
import { goBackTo } from "@/lib/navigation";
import { beginEditing, updateEdits, useChannelEdits, type ChannelRef } from "@/state/channel-edits";
import { useUnit } from "@/state/units";

import { HoldBanner } from "./hold-banner";
import { ModeSection } from "./mode-section";
import { SaveFooter } from "./save-footer";
import { TimeoutSection } from "./timeout-section";
import { useChannelSave } from "./use-channel-save";
import { useSavedValues } from "./use-saved-values";
import { WithConfig, type ConfigProps } from "./with-config";

function ChannelForm({ id, channel, config }: ConfigProps): ReactNode {
  const { t } = useTranslation();
  const format = useTimeFormat();
  const unitName = useUnit(id, (unit) => unit.record.name);
  const hold = useUnit(id, (unit) => unit.channels[channel - 1]?.hold);
  const saved = useSavedValues(config);
  const draft = draftOf(config, saved, useChannelEdits({ id, channel }));
  const save = useChannelSave({ id, channel });
  const { settings, nameError } = draft;
  const scheduleError = validateSchedule(settings.schedule);
  const isScheduleSkipped =
    hold?.normal.schedule.enabled && settings.mode === "MANUAL" && !settings.schedule.enabled;
  const summary = scheduleSummary(t, format, {
    ...settings.schedule,
    ...(isScheduleSkipped && { enabled: true }),
  });

  // For good, so that an edit which has landed does not come back when the field next changes.
  const settle = useEffectEvent(() =>
    updateEdits({ id, channel }, (edits) => settleEdits(saved, edits)),
  );
  useEffect(() => settle(), [config]);

  const edit = (change: FormChange): void => {
    const whole = hold ? withHeldFields(change, draft, config, hold.normal) : change;
    updateEdits({ id, channel }, (edits) => withChange(saved, edits, whole));
  };
  const back = (): void => goBackTo(`/unit/${id}`);

  return (
    <Page
      title={t("channel.numbered", { channel })}
      subtitle={unitName}
      onBack={back}
      readOnly={save.phase !== "editing"}
      banner={
        <>
          <LinkBanner id={id} />
          <HoldBanner id={id} channel={channel} />
          <LiveWarnings id={id} />
        </>
      }
      footer={<SaveFooter id={id} channel={channel} draft={draft} save={save} />}
    >
      <View className="gap-4">
        <TextField
          label={t("name.channel")}
          value={draft.values.name}
          error={nameError && t(`name.${nameError}`, { max: MAX_CHANNEL_NAME_LENGTH })}
          autoComplete="off"
          onChangeText={(name) => edit({ name })}
        />
        <ModeSection settings={settings} edit={edit} />
        <Card>
          <ListRow
            icon="schedule"
            title={t("schedule.title")}
            value={isScheduleSkipped ? t("schedule.skipped", { schedule: summary }) : summary}
            onPress={() => router.navigate(`/unit/${id}/channel/${channel}/schedule`)}
          />
          {scheduleError && (
            <View className="px-4 pb-3">
              <FieldError>{t(`schedule.${scheduleError}`)}</FieldError>
            </View>
          )}
          <Divider />
          <ListRow
            icon="copy"
            title={t("channel.copyFrom")}
            onPress={() => router.navigate(`/unit/${id}/channel/${channel}/copy`)}
          />
        </Card>
        <TimeoutSection draft={draft} knobSec={config.knobSec} edit={edit} />
      </View>
      <LeaveGuard
        variant={save.phase === "saving" ? "saving" : "edits"}
        enabled={draft.isChanged}
        leave={save.phase === "saved" ? back : null}
      />
    </Page>
  );
}

export function ChannelScreen({ id, channel }: ChannelRef): ReactNode {
  useEffect(() => beginEditing({ id, channel }), [id, channel]);
  return <WithConfig id={id} channel={channel} Form={ChannelForm} />;
}
