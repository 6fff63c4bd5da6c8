import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { includesDay, scheduleFlaw, type Schedule } from "@relay-control/unit-protocol";

import { Card, Hairline, Section } from "@/components/ui/card";
import { Chip } from "@/components/ui/choice";
import { FieldError } from "@/components/ui/text-field";
import { TimeField } from "@/components/ui/time-field";
import { Words } from "@/components/ui/words";
import { useTimeFormat } from "@/hooks/use-time-format";
import { WEEKDAYS } from "@/lib/week";

type ScheduleFieldsProps = { schedule: Schedule; onChange(change: Partial<Schedule>): void };

export function ScheduleFields({ schedule, onChange }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const format = useTimeFormat();
  const flaw = scheduleFlaw(schedule);

  const timeRow = (edge: "start" | "end"): ReactNode => (
    <View className="flex-row flex-wrap items-center justify-between gap-2 py-1.5 pr-1.5 pl-4">
      <Words aria-hidden kind="strong">
        {t(`schedule.${edge}`)}
      </Words>
      <TimeField
        label={t(`schedule.${edge}`)}
        value={schedule[edge]}
        onChange={(time) => onChange({ [edge]: time })}
      />
    </View>
  );
  return (
    <>
      <Section label={t("schedule.days")}>
        <View className="flex-row flex-wrap gap-1">
          {WEEKDAYS.map((weekday) => (
            <Chip
              key={weekday}
              kind="checkbox"
              label={format.weekday(weekday, "short")}
              fullLabel={format.weekday(weekday, "long")}
              chosen={includesDay(schedule.days, weekday)}
              onPress={() => onChange({ days: schedule.days ^ (1 << weekday) })}
            />
          ))}
        </View>
        {flaw === "noDays" && <FieldError>{t("schedule.noDays")}</FieldError>}
      </Section>
      <Section label={t("schedule.hours")}>
        <Card>
          {timeRow("start")}
          <Hairline />
          {timeRow("end")}
        </Card>
        {flaw === "startIsEnd" && <FieldError>{t("schedule.startIsEnd")}</FieldError>}
        {schedule.end < schedule.start && (
          <Words kind="small" tone="muted">
            {t("schedule.overnight")}
          </Words>
        )}
      </Section>
    </>
  );
}
