import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { SetupStep } from "@relay-control/unit-client";

import { Banner } from "@/components/ui/banner";
import { Card, Divider } from "@/components/ui/card";
import { ValueRow } from "@/components/ui/list-row";
import { UnitNameForm } from "@/components/unit/unit-name-form";
import { finishSetup } from "@/state/setup";

type NameStepProps = { subtitle: string; step: Extract<SetupStep, { name: "name" }> };

function saveAndOpen(name: string): () => void {
  const id = finishSetup(name);
  return () => router.dismissTo(`/unit/${id}`);
}

export function NameStep({
  subtitle,
  step: { unit, address, savedName, lan },
}: NameStepProps): ReactNode {
  const { t } = useTranslation();
  const lanState = lan === "checking" || lan === "reached" ? lan : "failed";
  const isExplained = lan === "notLocal" || lan === "phoneOffWifi";
  return (
    <UnitNameForm
      isSetup
      title={t("setup.nameTitle")}
      subtitle={subtitle}
      initialName={savedName ?? unit.name ?? ""}
      save={saveAndOpen}
    >
      <Card>
        <ValueRow label={t("unitSettings.ip")} value={address?.ip ?? ""} />
        <Divider />
        <ValueRow label={t("link.wifi")} value={t(`setup.lan.${lanState}`)} />
      </Card>
      {lanState === "failed" && (
        <Banner
          tone="warning"
          text={isExplained ? t(`wifiProblem.${lan}`) : t("link.lanBlocked")}
        />
      )}
      {savedName !== null && <Banner tone="muted" icon="info" text={t("setup.updatesRecord")} />}
    </UnitNameForm>
  );
}
