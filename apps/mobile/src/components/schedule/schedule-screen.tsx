import { dequal } from "dequal/lite";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { validateSchedule } from "@relay-control/unit-protocol";

import { useSavedValues } from "@/components/channel/use-saved-values";
import { WithConfig, type ConfigProps } from "@/components/channel/with-config";
import { ActionButton } from "@/components/ui/action-button";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Page } from "@/components/ui/page";
import { Toggle } from "@/components/ui/toggle";
import { Typography } from "@/components/ui/typography";
import { draftOf, withChange, type FormChange } from "@/lib/channel-draft";
import { goBackTo } from "@/lib/navigation";
import { updateEdits, useChannelEdits, type ChannelRef } from "@/state/channel-edits";

import { ScheduleFields } from "./schedule-fields";
import { WeekStrip } from "./week-strip";

function ScheduleForm({ id, channel, config }: ConfigProps): ReactNode {
  const { t } = useTranslation();
  const saved = useSavedValues(config);
  const channelEdits = useChannelEdits({ id, channel });
  // A copy of the channel's edits, which Done hands back.
  const [edits, setEdits] = useState(channelEdits);
  const [isDone, setIsDone] = useState(false);
  const { values, settings } = draftOf(config, saved, edits);
  const { schedule } = settings;
  const isChanged = !dequal(schedule, draftOf(config, saved, channelEdits).settings.schedule);

  const change = (fields: FormChange): void =>
    setEdits((former) => withChange(saved, former, fields));
  const back = (): void => goBackTo(`/unit/${id}/channel/${channel}`);
  const finish = (): void => {
    updateEdits({ id, channel }, () => edits);
    setIsDone(true);
  };
  const footer = (
    <>
      {schedule.enabled && settings.mode === "AC_OFF" && (
        <Banner tone="warning" text={t("schedule.acOffWarning")} />
      )}
      <Typography variant="small" tone="muted" className="text-center">
        {t("schedule.savedWithChannel")}
      </Typography>
      <ActionButton
        label={t("common.done")}
        disabled={validateSchedule(schedule) !== null}
        onPress={finish}
      />
    </>
  );
  return (
    <Page
      title={t("schedule.title")}
      subtitle={values.name}
      onBack={back}
      footer={footer}
      readOnly={isDone}
    >
      <Card>
        <Toggle
          asRow
          label={t("schedule.enable")}
          on={schedule.enabled}
          onChange={(scheduleEnabled) => change({ scheduleEnabled })}
        />
      </Card>
      {schedule.enabled ? (
        <>
          <ScheduleFields schedule={schedule} onChange={change} />
          <WeekStrip schedule={schedule} />
        </>
      ) : (
        <Typography variant="small" tone="muted">
          {t("schedule.offHint")}
        </Typography>
      )}
      <LeaveGuard enabled={isChanged} leave={isDone ? back : null} />
    </Page>
  );
}

export function ScheduleScreen(ref: ChannelRef): ReactNode {
  return <WithConfig {...ref} Form={ScheduleForm} />;
}
