import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "./confirm-sheet";

type LeaveGuardProps = {
  /** Leaving would lose something. */
  enabled: boolean;
  variant?: "edits" | "deleting" | "joining" | "saving" | "setup" | "setupAgain" | "setupJoining";
  /** Once set, the guard stands down and calls it, one time, whichever function it is by then. */
  leave?: (() => void) | null;
};

/** Asks first, however the screen is being left: button, gesture or Android's back. */
export function LeaveGuard({ enabled, variant = "edits", leave }: LeaveGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<
    Parameters<typeof navigation.dispatch>[0] | null
  >(null);

  const isLeaving = Boolean(leave);
  const onLeaving = useEffectEvent(() => leave?.());

  usePreventRemove(enabled && !isLeaving, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isLeaving) onLeaving();
  }, [isLeaving]);

  if (!blockedAction || isLeaving) return null;
  return (
    <ConfirmSheet
      title={t(`leave.${variant}.title`)}
      text={t(`leave.${variant}.text`)}
      confirmLabel={t(`leave.${variant}.confirm`)}
      cancelLabel={t(`leave.${variant}.cancel`)}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
