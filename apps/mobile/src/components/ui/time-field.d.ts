import type { ReactNode } from "react";

import type { TimeFormat } from "@/lib/time-format";

export type TimeFieldProps = {
  label: string;
  /** "HH:MM", whichever clock it is shown in. */
  value: string;
  format: TimeFormat;
  onChange(value: string): void;
};

/** The platform's own time picker, from the file beside this one that is named for it. */
export function TimeField(props: TimeFieldProps): ReactNode;
