import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { minutesOfDay } from "@relay-control/unit-protocol";

import { useTimeFormat } from "@/hooks/use-time-format";
import { neutralDate, timeOfDayText } from "@/lib/time-format";

import type { TimeFieldProps } from "./time-field";
import { Words } from "./words";

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactNode {
  const format = useTimeFormat();
  const open = (): void =>
    DateTimePickerAndroid.open({
      mode: "time",
      is24Hour: format.is24Hour,
      value: neutralDate(0, minutesOfDay(value)),
      onValueChange: (_event, date) => onChange(timeOfDayText(date)),
    });
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${format.timeOfDay(value)}`}
      onPress={open}
      className="min-h-[44px] justify-center rounded-card bg-selected px-4 active:bg-pressed"
    >
      <Words kind="value">{format.timeOfDay(value)}</Words>
    </Pressable>
  );
}
