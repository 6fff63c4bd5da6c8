import { dequal } from "dequal/lite";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { validateSchedule, type ChannelConfig, type Schedule } from "@relay-control/unit-protocol";

import { WithConfig } from "@/components/channel/with-config";
import { ActionButton } from "@/components/ui/action-button";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Page } from "@/components/ui/page";
import { Toggle } from "@/components/ui/toggle";
import { Typography } from "@/components/ui/typography";
import { draftOf } from "@/lib/channel-draft";
import { goBackTo } from "@/lib/navigation";
import { editChannel, useChannelEdits, type ChannelRef } from "@/state/channel-edits";

import { ScheduleFields } from "./schedule-fields";
import { WeekStrip } from "./week-strip";

function ScheduleForm({ id, channel, config }: ChannelRef & { config: ChannelConfig }): ReactNode {
  const { t } = useTranslation();
  const { settings } = draftOf(config, useChannelEdits({ id, channel }));
  const [edited, setEdited] = useState<Schedule | null>(null);
  const [isDone, setIsDone] = useState(false);
  const schedule = edited ?? settings.schedule;

  const change = (fields: Partial<Schedule>): void => setEdited({ ...schedule, ...fields });
  const back = (): void => goBackTo(`/unit/${id}/channel/${channel}`);
  const finish = (): void => {
    if (edited) editChannel({ id, channel }, { schedule: edited });
    setIsDone(true);
  };
  const footer = (
    <>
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
      subtitle={settings.name}
      onBack={back}
      footer={footer}
      readOnly={isDone}
    >
      <Card>
        <Toggle
          asRow
          label={t("schedule.enable")}
          on={schedule.enabled}
          onChange={(enabled) => change({ enabled })}
        />
      </Card>
      {schedule.enabled ? (
        <>
          {settings.mode === "AC_OFF" && (
            <Banner tone="warning" text={t("schedule.acOffWarning")} />
          )}
          <ScheduleFields schedule={schedule} onChange={change} />
          <WeekStrip schedule={schedule} />
        </>
      ) : (
        <Typography variant="small" tone="muted">
          {t("schedule.offHint")}
        </Typography>
      )}
      <LeaveGuard enabled={!dequal(schedule, settings.schedule)} leave={isDone ? back : null} />
    </Page>
  );
}

export function ScheduleScreen({ id, channel }: ChannelRef): ReactNode {
  return (
    <WithConfig id={id} channel={channel}>
      {(config) => <ScheduleForm id={id} channel={channel} config={config} />}
    </WithConfig>
  );
}
