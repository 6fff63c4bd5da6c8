import type { TFunction } from "i18next";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { RepeatOffer, SetupFlow, SetupStep } from "@relay-control/unit-client";

import { KeypadPanel } from "@/components/pin/keypad-panel";
import { NewPinEntry } from "@/components/pin/new-pin-entry";
import { PinEntry, pinProblemText } from "@/components/pin/pin-entry";
import { ActionButton } from "@/components/ui/action-button";
import { EmptyState } from "@/components/ui/empty-state";
import { ConnectProblem } from "@/components/wifi/connect-problem";
import { useReadable } from "@/hooks/use-readable";
import { visibleSsid } from "@/lib/visible-ssid";

type PinStepProps = {
  flow: SetupFlow;
  step: Extract<SetupStep, { name: "pin" }>;
  unitName: string;
};

function offerText(t: TFunction, { network }: RepeatOffer): string {
  if (network === null) return t("setup.same.pinOnly");
  if (network === "bluetoothOnly") return t("setup.same.bluetoothOnly");
  return t("setup.same.network", { ssid: visibleSsid(network.ssid) });
}

export function PinStep({
  flow,
  step: { unit, problem },
  unitName: name,
}: PinStepProps): ReactNode {
  const { t } = useTranslation();
  const prompt = useReadable(flow.pinPrompter.prompt);
  const offer = useReadable(flow.repeatOffer);
  const [isTyping, setIsTyping] = useState(false);
  const submit = (pin: string): void => void flow.pinPrompter.submit(pin);

  if (problem) {
    return (
      <ConnectProblem name={name} problem={problem} onRetry={() => void flow.choose(unit)}>
        <ActionButton
          variant="secondary"
          label={t("setup.chooseAnother")}
          onPress={() => flow.backToScan()}
        />
      </ConnectProblem>
    );
  }
  if (!prompt) {
    return <EmptyState title={t("setup.connecting", { name })} text={t("setup.pairingHint")} />;
  }
  const isFresh = prompt.purpose.type === "create";
  if (offer && !isTyping && !prompt.problem && prompt.lockedUntil === null) {
    const hasNetwork = offer.network !== null && offer.network !== "bluetoothOnly";
    return (
      <EmptyState
        icon="keypad"
        title={t("setup.same.title", { name, model: offer.unitName })}
        text={isFresh ? offerText(t, offer) : `${offerText(t, offer)} ${t("setup.same.hasPin")}`}
      >
        <ActionButton
          label={t(hasNetwork ? "setup.same.both" : "setup.same.pin")}
          busy={prompt.checking}
          onPress={() => {
            void flow.repeatPinAndNetwork().then(() => setIsTyping(true));
          }}
        />
        <ActionButton
          variant="secondary"
          label={t(isFresh ? "setup.same.createOther" : "setup.same.enterOther")}
          disabled={prompt.checking}
          onPress={() => setIsTyping(true)}
        />
      </EmptyState>
    );
  }
  if (isFresh) {
    const error = prompt.problem && pinProblemText(t, prompt.problem);
    return <NewPinEntry key={prompt.id} busy={prompt.checking} error={error} onChosen={submit} />;
  }
  return (
    <KeypadPanel title={t("pin.enter")} text={t("pin.purpose.setup", { name })}>
      <PinEntry key={prompt.id} prompt={prompt} onConfirm={submit} />
    </KeypadPanel>
  );
}
