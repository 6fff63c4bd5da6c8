import type { ReactNode } from "react";
import { View, type TextInputProps } from "react-native";
import { cx } from "class-variance-authority";

import { Announcement } from "./announcement";
import { BaseInput } from "./base-input";
import { Typography } from "./typography";

export const NO_CORRECTIONS = {
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} satisfies TextInputProps;

export type TextFieldProps = TextInputProps & {
  label: string;
  error?: string | null;
  accessory?: ReactNode;
};

export function FieldError({ children }: { children: string }): ReactNode {
  return (
    <Announcement variant="small" tone="danger">
      {children}
    </Announcement>
  );
}

export function TextField({ label, error, accessory, ...input }: TextFieldProps): ReactNode {
  return (
    <View className="gap-2">
      <Typography aria-hidden variant="small" tone="muted">
        {label}
      </Typography>
      <View
        className={cx(
          "flex-row items-center rounded-card border bg-card",
          error ? "border-danger" : "border-outline",
        )}
      >
        <BaseInput
          aria-label={label}
          {...input}
          className="min-h-12 min-w-0 flex-1 rounded-card px-4 font-regular text-[16px] text-ink"
        />
        {accessory}
      </View>
      {error ? <FieldError>{error}</FieldError> : null}
    </View>
  );
}
