import { useEffect, type ReactNode } from "react";
import { Keyboard, TextInput, type TextInputProps } from "react-native";

import { useIsReadOnly } from "./read-only";

/** The base of everything that can be typed in: it obeys `ReadOnly`. */
export function BaseInput(props: TextInputProps): ReactNode {
  const isReadOnly = useIsReadOnly();
  useEffect(() => {
    if (isReadOnly) Keyboard.dismiss();
  }, [isReadOnly]);
  return (
    <TextInput
      keyboardAppearance="dark"
      returnKeyType="done"
      {...props}
      // A closing keyboard can still send a last key or a correction.
      {...(isReadOnly && { readOnly: true, onChangeText: undefined, onSubmitEditing: undefined })}
    />
  );
}
