import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { Sheet } from "@/components/ui/sheet";
import type { UnitProps } from "@/components/unit/unit-layout";
import { useUnit } from "@/state/units";

type ActionSheetProps = UnitProps & {
  title: string;
  /** The same words as on the button that opened it. */
  label: string;
  onConfirm(): void;
  onClose(): void;
  children: ReactNode;
};

/** Says what a tile's button will do, and closes as it does it: the tile shows the rest. */
export function ActionSheet(props: ActionSheetProps): ReactNode {
  const { id, title, label, onConfirm, onClose, children } = props;
  const { t } = useTranslation();
  const unitName = useUnit(id, (unit) => unit.record.name);
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} text={unitName} onDismiss={onClose}>
      {children}
      <View className="gap-2">
        <ActionButton label={label} onPress={confirm} />
        <ActionButton variant="secondary" label={t("common.cancel")} onPress={onClose} />
      </View>
    </Sheet>
  );
}
