import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionButton, type ActionButtonProps } from "./action-button";

const HALF_ROW = "grow basis-32";

type ConfirmRowProps = ActionButtonProps & { onCancel?: () => void };

/** A main button, beside Cancel if there is one. They stack when the text is large. */
export function ConfirmRow({ onCancel, ...button }: ConfirmRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {onCancel && (
        <ActionButton
          variant="secondary"
          className={HALF_ROW}
          label={t("common.cancel")}
          onPress={onCancel}
        />
      )}
      <ActionButton {...button} className={HALF_ROW} />
    </View>
  );
}
