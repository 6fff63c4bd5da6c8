import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "./confirm-sheet";

type LeaveGuardProps = {
  /** Leaving would lose something. */
  isNeeded: boolean;
  kind?: "edits" | "saving" | "setup";
  /** Once set, the guard stands down and calls it. */
  leave?: (() => void) | null;
};

/** Asks first, however the screen is being left: button, gesture or Android's back. */
export function LeaveGuard({ isNeeded, kind = "edits", leave }: LeaveGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<Parameters<typeof navigation.dispatch>[0] | null>(null);

  usePreventRemove(isNeeded && !leave, ({ data }) => setHeld(data.action));
  useEffect(() => leave?.(), [leave]);

  if (!held || leave) return null;
  return (
    <ConfirmSheet
      title={t(`leave.${kind}.title`)}
      text={t(`leave.${kind}.text`)}
      confirmLabel={t(`leave.${kind}.confirm`)}
      cancelLabel={t(`leave.${kind}.cancel`)}
      onCancel={() => setHeld(null)}
      onConfirm={() => {
        setHeld(null);
        navigation.dispatch(held);
      }}
    />
  );
}
