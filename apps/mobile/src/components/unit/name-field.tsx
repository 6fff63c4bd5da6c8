import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { validateName } from "@relay-control/unit-client";

import { TextField } from "@/components/ui/text-field";

type NameFieldProps = {
  label: string;
  value: string;
  maxLength: number;
  onChange(name: string): void;
  onSubmit?: () => void;
  /** For a suggested name, which typing replaces. */
  selectsOnFocus?: boolean;
  /** Shown while the name itself is fine. */
  otherError?: string | null;
};

/** Takes any length and says what is wrong, since cutting a paste short would lose text. */
export function NameField({
  label,
  value,
  maxLength,
  onChange,
  onSubmit,
  selectsOnFocus,
  otherError,
}: NameFieldProps): ReactNode {
  const { t } = useTranslation();
  const problem = validateName(value, maxLength);
  return (
    <TextField
      label={label}
      value={value}
      error={problem ? t(`name.${problem}`, { max: maxLength }) : otherError}
      autoComplete="off"
      selectTextOnFocus={selectsOnFocus}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}
