import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { WifiFailure } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { SystemSettingsButton } from "@/components/unit/system-settings-button";
import { UnreadableReply } from "@/components/unit/unreadable-reply";
import { wifiFailureText } from "@/lib/join-text";

type ConnectProblemProps = {
  name: string;
  problem: WifiFailure;
  /** For a unit that has lost its PIN, it leads to setup. */
  onRetry(): void;
  /** Further ways out. */
  children?: ReactNode;
};

/** Why a unit can't be talked to over Bluetooth, and what to do about it. */
export function ConnectProblem({
  name,
  problem,
  onRetry,
  children,
}: ConnectProblemProps): ReactNode {
  const { t } = useTranslation();
  if (problem.kind === "needsSetup") {
    return (
      <EmptyState icon="keypad" title={t("setup.needsSetup", { name })} text={t("link.needsSetup")}>
        <ActionButton label={t("link.setUpAgain")} onPress={onRetry} />
      </EmptyState>
    );
  }
  const bluetooth = problem.kind === "unreachable" ? problem.bluetooth : null;
  const isInSettings = bluetooth === "off" || bluetooth === "denied";
  const actions = (
    <>
      {isInSettings && <SystemSettingsButton />}
      <ActionButton
        variant={isInSettings ? "secondary" : "primary"}
        label={t("common.tryAgain")}
        onPress={onRetry}
      />
      {children}
    </>
  );
  if (problem.kind === "notUnderstood") {
    return (
      <EmptyState icon="unknown" title={t("link.notUnderstood")} text={t("link.tellMaker")}>
        <Card className="mb-2 p-4">
          <UnreadableReply operation={problem.operation} field={problem.field} />
        </Card>
        {actions}
      </EmptyState>
    );
  }
  const isBusy = problem.kind === "busy";
  return (
    <EmptyState
      icon={bluetooth ? "bluetoothOff" : isBusy ? "pending" : "warning"}
      title={t(isBusy ? "setup.busy" : "setup.notConnected", { name })}
      text={bluetooth ? t(`bluetooth.${bluetooth}`) : wifiFailureText(t, problem)}
    >
      {actions}
    </EmptyState>
  );
}
