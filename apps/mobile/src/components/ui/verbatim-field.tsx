import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { IconButton } from "./icon-button";
import { NO_CORRECTIONS, TextField, type TextFieldProps } from "./text-field";

/**
 * For text that must go out exactly as typed. On iOS only the ASCII keyboard leaves quotes and
 * dashes alone, so the field starts with that one, and a button switches to the others.
 */
export function VerbatimField({ accessory, ...field }: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isAscii, setIsAscii] = useState(true);
  const isIos = Platform.OS === "ios";
  return (
    <TextField
      {...NO_CORRECTIONS}
      {...field}
      keyboardType={isIos && isAscii ? "ascii-capable" : "default"}
      accessory={
        <>
          {isIos && !field.secureTextEntry && (
            <IconButton
              bare
              icon={isAscii ? "languages" : "keyboard"}
              label={isAscii ? t("common.allKeyboards") : t("common.asciiKeyboard")}
              onPress={() => setIsAscii(!isAscii)}
            />
          )}
          {accessory}
        </>
      }
    />
  );
}
