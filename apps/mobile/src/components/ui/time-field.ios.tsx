import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";

import { timePickerProps } from "@/lib/time-picker";

import { useIsReadOnly } from "./read-only";
import type { TimeFieldProps } from "./time-field";

export function TimeField({ label, value, format, onChange }: TimeFieldProps): ReactNode {
  const isReadOnly = useIsReadOnly();
  return (
    <DateTimePicker
      {...timePickerProps(value, onChange)}
      accessibilityLabel={label}
      disabled={isReadOnly}
      display="compact"
      themeVariant="dark"
      // iOS ignores `is24Hour`, and takes the clock from the locale.
      locale={format.is24Hour ? "en-GB" : "en-US"}
    />
  );
}
