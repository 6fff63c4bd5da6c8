import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schedule } from "@relay-control/unit-protocol";

import { Card } from "@/components/ui/card";
import { Typography } from "@/components/ui/typography";
import { useTimeFormat } from "@/hooks/use-time-format";
import { scheduleSummary } from "@/lib/channel-text";
import { openSpans, WEEKDAYS } from "@/lib/week";

const AXIS_TIMES = ["00:00", "12:00", "00:00"];

export function WeekStrip({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  const format = useTimeFormat();
  const caption = (text: string, key: number): ReactNode => (
    <Typography key={key} variant="smallValue" tone="muted" maxFontSizeMultiplier={1.3}>
      {text}
    </Typography>
  );
  return (
    <Card
      accessible
      role="img"
      aria-label={scheduleSummary(t, format, schedule)}
      className="gap-1.5 p-4"
    >
      {WEEKDAYS.map((weekday) => (
        <View key={weekday} testID={`week-${weekday}`} className="flex-row items-center">
          <View className="w-[40px]">{caption(format.weekday(weekday, "short"), weekday)}</View>
          <View className="h-3 flex-1 overflow-hidden rounded-sm bg-ground">
            {openSpans(schedule, weekday).map(({ from, to }) => (
              <View
                key={from}
                testID="window"
                className="absolute inset-y-0 min-w-0.5 bg-good"
                style={{ left: `${from * 100}%`, width: `${(to - from) * 100}%` }}
              />
            ))}
          </View>
        </View>
      ))}
      <View className="ml-[40px] flex-row justify-between">
        {AXIS_TIMES.map((time, index) => caption(format.timeOfDay(time), index))}
      </View>
    </Card>
  );
}
