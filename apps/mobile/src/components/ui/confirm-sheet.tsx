import type { ReactNode } from "react";
import { View } from "react-native";

import { ActionButton } from "./action-button";
import { Sheet } from "./sheet";

type ConfirmSheetProps = {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(): void;
  onCancel(): void;
};

/** Asks before something that can't be undone. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  return (
    <Sheet title={props.title} text={props.text} onDismiss={props.onCancel}>
      <View className="gap-2">
        <ActionButton variant="destructive" label={props.confirmLabel} onPress={props.onConfirm} />
        <ActionButton variant="secondary" label={props.cancelLabel} onPress={props.onCancel} />
      </View>
    </Sheet>
  );
}
