import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { SetupStep } from "@relay-control/unit-client";

import { KeypadPanel } from "@/components/pin/keypad-panel";
import { NewPinEntry } from "@/components/pin/new-pin-entry";
import { PinEntry, pinProblemText } from "@/components/pin/pin-entry";
import { ActionButton } from "@/components/ui/action-button";
import { EmptyState } from "@/components/ui/empty-state";
import { chooseUnit, scanAgain, submitSetupPin, useSetupPrompt } from "@/state/setup";

export function PinStep({
  unit,
  problem,
}: Omit<Extract<SetupStep, { name: "pin" }>, "name">): ReactNode {
  const { t } = useTranslation();
  const prompt = useSetupPrompt();
  const name = unit.name ?? t("scan.unnamed");

  if (problem) {
    return (
      <EmptyState
        icon="bluetoothOff"
        title={t("setup.notConnected", { name })}
        text={t(`bluetooth.${problem.kind === "unreachable" ? problem.bluetooth : "away"}`)}
      >
        <ActionButton label={t("common.tryAgain")} onPress={() => chooseUnit(unit)} />
        <ActionButton variant="secondary" label={t("setup.chooseAnother")} onPress={scanAgain} />
      </EmptyState>
    );
  }
  if (!prompt)
    return <EmptyState title={t("setup.connecting", { name })} text={t("setup.pairingHint")} />;
  if (prompt.purpose.type === "create") {
    const error = prompt.problem && pinProblemText(t, prompt.problem);
    return <NewPinEntry busy={prompt.checking} error={error} onChosen={submitSetupPin} />;
  }
  return (
    <KeypadPanel title={t("pin.enter")} text={t("pin.purpose.setup", { name })}>
      <PinEntry prompt={prompt} onConfirm={submitSetupPin} />
    </KeypadPanel>
  );
}
