import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";

import { minutesOfDay } from "@relay-control/unit-protocol";

import { useTimeFormat } from "@/hooks/use-time-format";
import { neutralDate, timeOfDayText } from "@/lib/time-format";

import type { TimeFieldProps } from "./time-field";

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactNode {
  const { is24Hour } = useTimeFormat();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="compact"
      themeVariant="dark"
      // iOS ignores `is24Hour`, and takes the clock from the locale.
      locale={is24Hour ? "en-GB" : "en-US"}
      value={neutralDate(0, minutesOfDay(value))}
      onValueChange={(_event, date) => onChange(timeOfDayText(date))}
    />
  );
}
