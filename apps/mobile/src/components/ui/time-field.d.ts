import type { ReactNode } from "react";

/** `value` is "HH:MM", whichever clock it is shown in. */
export type TimeFieldProps = { label: string; value: string; onChange(value: string): void };

/** The platform's own time picker, from the file beside this one that is named for it. */
export function TimeField(props: TimeFieldProps): ReactNode;
