import type { ReactNode } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { twJoin } from "tailwind-merge";

import { Announcement } from "./announcement";
import { Words } from "./words";

/** For text that must go out exactly as typed. */
export const VERBATIM = {
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} satisfies TextInputProps;

type TextFieldProps = TextInputProps & {
  label: string;
  error?: string | null;
  accessory?: ReactNode;
};

export function FieldError({ children }: { children: string }): ReactNode {
  return (
    <Announcement kind="small" tone="danger">
      {children}
    </Announcement>
  );
}

export function TextField({ label, error, accessory, ...input }: TextFieldProps): ReactNode {
  return (
    <View className="gap-2">
      <Words aria-hidden kind="small" tone="muted">
        {label}
      </Words>
      <View
        className={twJoin(
          "flex-row items-center rounded-card border bg-card",
          error ? "border-danger" : "border-outline",
        )}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          returnKeyType="done"
          {...input}
          className="min-h-12 min-w-0 flex-1 rounded-card px-4 font-regular text-[16px] text-ink"
        />
        {accessory}
      </View>
      {error ? <FieldError>{error}</FieldError> : null}
    </View>
  );
}
