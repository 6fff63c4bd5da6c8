import type { ReactNode } from "react";

import { useIsReadOnly } from "./read-only";
import type { TimeFieldProps } from "./time-field";

/** The browser chooses this field's clock. It is empty while half typed, which changes nothing. */
export function TimeField({ label, value, onChange }: TimeFieldProps): ReactNode {
  const isReadOnly = useIsReadOnly();
  return (
    <input
      type="time"
      aria-label={label}
      readOnly={isReadOnly}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      onBlur={({ target }) => (target.value = value)}
      className="min-h-[44px] rounded-card bg-selected px-4 font-value text-sm text-ink scheme-dark"
    />
  );
}
