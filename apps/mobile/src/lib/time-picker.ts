type TimePickerProps = {
  mode: "time";
  timeZoneName: string;
  value: Date;
  onValueChange(event: unknown, date: Date): void;
};

/**
 * Carries an "HH:MM" to a native picker and back. It stays in UTC throughout, because Hermes and
 * the pickers can disagree about a local date's offset.
 */
export function timePickerProps(time: string, onChange: (time: string) => void): TimePickerProps {
  return {
    mode: "time",
    timeZoneName: "GMT",
    value: new Date(`2001-01-01T${time}:00Z`),
    onValueChange: (_event, date) => onChange(date.toISOString().slice(11, 16)),
  };
}
