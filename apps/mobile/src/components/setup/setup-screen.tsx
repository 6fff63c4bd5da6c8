import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { SetupFlow, SetupStep } from "@relay-control/unit-client";

import { Page, PageNoticeContext } from "@/components/ui/page";
import { useReadable } from "@/hooks/use-readable";
import { useSetupFlow } from "@/state/setup";

import { NameStep, type SaveChoice } from "./name-step";
import { PinStep } from "./pin-step";
import { SavedStep } from "./saved-step";
import { ScanStep } from "./scan-step";
import { WifiStep } from "./wifi-step";

const STEP_NUMBERS = { scan: 1, pin: 2, wifi: 3, name: 4 };

type UnitStepsProps = {
  flow: SetupFlow;
  step: Exclude<SetupStep, { name: "scan" | "saved" }>;
  counter: string;
  onSaved(choice: SaveChoice): void;
};

/** The steps of one unit. Its typed name outlasts a way back to the networks. */
function UnitSteps({ flow, step, counter, onSaved }: UnitStepsProps): ReactNode {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState<string | null>(null);
  const join = useReadable(flow.wifiJoin);
  const { unit } = step;
  const unitName = unit.savedName ?? unit.name ?? t("scan.unnamed");
  const subtitle = `${counter} · ${unitName}`;
  switch (step.name) {
    case "pin":
      // Results wait for the next step: one that came or went would move the keys under a finger.
      return (
        <PageNoticeContext value={null}>
          <Page title={t("setup.pinTitle")} subtitle={subtitle} onBack={() => flow.backToScan()}>
            <PinStep flow={flow} step={step} unitName={unitName} />
          </Page>
        </PageNoticeContext>
      );
    case "wifi":
      return (
        join && (
          <WifiStep flow={flow} unit={unit} join={join} unitName={unitName} subtitle={subtitle} />
        )
      );
    case "name":
      return (
        <NameStep
          flow={flow}
          step={step}
          subtitle={subtitle}
          name={typedName ?? unitName}
          onChangeName={setTypedName}
          onSaved={onSaved}
        />
      );
  }
}

function SetupSteps({ flow }: { flow: SetupFlow }): ReactNode {
  const { t } = useTranslation();
  const step = useReadable(flow.step);
  const [lastSave, setLastSave] = useState<SaveChoice | null>(null);

  if (step.name === "saved") {
    const choice = lastSave?.unitId === step.unitId && lastSave;
    return choice && <SavedStep flow={flow} choice={choice} />;
  }
  const counter = t("setup.step", { step: STEP_NUMBERS[step.name], steps: STEP_NUMBERS.name });
  if (step.name === "scan") {
    return <ScanStep flow={flow} subtitle={counter} addedId={lastSave?.unitId ?? null} />;
  }
  return (
    <UnitSteps key={step.unit.id} flow={flow} step={step} counter={counter} onSaved={setLastSave} />
  );
}

/** All the steps are one route, so that leaving it is the one place where setup ends. */
export function SetupScreen(): ReactNode {
  const flow = useSetupFlow();
  return flow && <SetupSteps flow={flow} />;
}
