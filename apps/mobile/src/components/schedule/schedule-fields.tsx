import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { includesDay, validateSchedule, type Schedule } from "@relay-control/unit-protocol";

import { Card, Divider, Section } from "@/components/ui/card";
import { Chip } from "@/components/ui/radio-group";
import { FieldError } from "@/components/ui/text-field";
import { TimeField } from "@/components/ui/time-field";
import { Typography } from "@/components/ui/typography";
import { useTimeFormat } from "@/hooks/use-time-format";
import type { FormChange } from "@/lib/channel-draft";
import { WEEKDAYS } from "@/lib/week";

type ScheduleFieldsProps = { schedule: Schedule; onChange(change: FormChange): void };

export function ScheduleFields({ schedule, onChange }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const format = useTimeFormat();
  const problem = validateSchedule(schedule);

  const timeRow = (edge: "start" | "end"): ReactNode => (
    <View className="flex-row flex-wrap items-center justify-between gap-2 py-1.5 pr-1.5 pl-4">
      <Typography aria-hidden variant="strong">
        {t(`schedule.${edge}`)}
      </Typography>
      <TimeField
        label={t(`schedule.${edge}`)}
        value={schedule[edge]}
        format={format}
        onChange={(time) => onChange({ [edge]: time })}
      />
    </View>
  );
  return (
    <>
      <Section label={t("schedule.days")}>
        {/* Seven 44 px targets and their gaps fit a screen of 360 px. */}
        <View className="flex-row flex-wrap gap-[2px]">
          {WEEKDAYS.map((weekday) => (
            <Chip
              key={weekday}
              variant="checkbox"
              label={format.weekday(weekday, "short")}
              spokenLabel={format.weekday(weekday, "long")}
              checked={includesDay(schedule.days, weekday)}
              onPress={() => onChange({ days: schedule.days ^ (1 << weekday) })}
            />
          ))}
        </View>
        {problem === "noDays" && <FieldError>{t("schedule.noDays")}</FieldError>}
      </Section>
      <Section label={t("schedule.hours")}>
        <Card>
          {timeRow("start")}
          <Divider />
          {timeRow("end")}
        </Card>
        {problem === "startIsEnd" && <FieldError>{t("schedule.startIsEnd")}</FieldError>}
        {schedule.end < schedule.start && (
          <Typography variant="small" tone="muted">
            {t("schedule.overnight")}
          </Typography>
        )}
      </Section>
    </>
  );
}
