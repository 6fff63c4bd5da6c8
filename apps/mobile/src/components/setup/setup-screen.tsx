import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LeaveGuard } from "@/components/ui/leave-guard";
import { Page } from "@/components/ui/page";
import { WifiPage } from "@/components/wifi/wifi-page";
import { goBack } from "@/lib/navigation";
import { beginSetup, scanAgain, useSetupStep } from "@/state/setup";
import { useWifiJoin } from "@/state/wifi";

import { NameStep } from "./name-step";
import { PinStep } from "./pin-step";
import { ScanStep } from "./scan-step";

const STEP_NUMBERS = { scan: 1, pin: 2, wifi: 3, name: 4 };

/** All four steps are one route, so that leaving it is the one place where setup ends. */
export function SetupScreen(): ReactNode {
  const { t } = useTranslation();
  const step = useSetupStep();
  const wifi = useWifiJoin();
  const subtitle = t("setup.step", { step: STEP_NUMBERS[step.name], steps: STEP_NUMBERS.name });
  useEffect(() => beginSetup(), []);

  switch (step.name) {
    case "scan":
      return (
        <Page title={t("devices.add")} subtitle={subtitle} onBack={goBack}>
          <ScanStep />
        </Page>
      );
    case "pin":
      return (
        <Page title={t("setup.pinTitle")} subtitle={subtitle} onBack={scanAgain}>
          <PinStep unit={step.unit} problem={step.problem} />
        </Page>
      );
    case "wifi":
      return (
        wifi && (
          <WifiPage subtitle={subtitle} wifi={wifi}>
            <LeaveGuard variant="setup" enabled />
          </WifiPage>
        )
      );
    case "name":
      return <NameStep subtitle={subtitle} step={step} />;
  }
}
