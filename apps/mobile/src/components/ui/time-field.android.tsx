import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";

import { timePickerProps } from "@/lib/time-picker";

import type { TimeFieldProps } from "./time-field";
import { Touchable } from "./touchable";
import { Typography } from "./typography";

export function TimeField({ label, value, format, onChange }: TimeFieldProps): ReactNode {
  const open = (): void =>
    DateTimePickerAndroid.open({ ...timePickerProps(value, onChange), is24Hour: format.is24Hour });
  return (
    <Touchable
      role="button"
      aria-label={`${label}, ${format.timeOfDay(value)}`}
      onPress={open}
      className="min-h-[44px] justify-center rounded-card bg-selected px-4 active:bg-pressed"
    >
      <Typography variant="value">{format.timeOfDay(value)}</Typography>
    </Touchable>
  );
}
