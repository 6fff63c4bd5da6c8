import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  MAX_UNIT_NAME_LENGTH,
  validateName,
  type SetupFlow,
  type SetupStep,
} from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Page } from "@/components/ui/page";
import { Toggle } from "@/components/ui/toggle";
import { Typography } from "@/components/ui/typography";
import { UnitNameField } from "@/components/unit/unit-name-field";
import { LanReport } from "@/components/wifi/lan-report";
import { goBack } from "@/lib/navigation";

import { leaveVariant } from "./leave-variant";

export type SaveChoice = { unitId: string; copyFromId: string | null; addsAnother: boolean };

type NameStepProps = {
  flow: SetupFlow;
  step: Extract<SetupStep, { name: "name" }>;
  subtitle: string;
  name: string;
  onChangeName(name: string): void;
  onSaved(choice: SaveChoice): void;
};

type BluetoothOnlyProps = { savedIp: string | null; onChooseNetwork(): void };

function BluetoothOnlyNote({ savedIp, onChooseNetwork }: BluetoothOnlyProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner tone="bluetooth" icon="bluetooth" text={t("setup.bluetoothOnly.title")}>
      <Typography variant="small" tone="muted">
        {t("setup.bluetoothOnly.clock")}{" "}
        {savedIp === null
          ? t("setup.bluetoothOnly.later")
          : t("setup.bluetoothOnly.keepsAddress", { ip: savedIp })}
      </Typography>
      <ActionButton variant="secondary" label={t("wifi.choose")} onPress={onChooseNetwork} />
    </Banner>
  );
}

export function NameStep(props: NameStepProps): ReactNode {
  const { flow, step, subtitle, name, onChangeName, onSaved } = props;
  const { address, ssid, lan, saved, copy } = step;
  const { t } = useTranslation();
  const [wasRefused, setWasRefused] = useState(false);
  const [wantsCopy, setWantsCopy] = useState(copy?.isSuggested === true);
  const canSave = validateName(name, MAX_UNIT_NAME_LENGTH) === null;
  const copyFromId = copy && wantsCopy ? copy.sourceId : null;
  const backToNetworks = (): void => flow.backToNetworks();

  const save = (addsAnother: boolean): void => {
    try {
      onSaved({ unitId: flow.save(name), copyFromId, addsAnother });
    } catch {
      setWasRefused(true);
    }
  };
  const footer = (
    <>
      <ActionButton label={t("common.save")} disabled={!canSave} onPress={() => save(false)} />
      <ActionButton
        variant="secondary"
        label={t("setup.saveAndAdd")}
        disabled={!canSave}
        onPress={() => save(true)}
      />
    </>
  );
  return (
    <Page title={t("setup.nameTitle")} subtitle={subtitle} onBack={goBack} footer={footer}>
      <UnitNameField
        unitId={saved?.id ?? null}
        value={name}
        wasRefused={wasRefused}
        onChange={onChangeName}
      />
      {address && lan ? (
        <LanReport network={{ address, ssid }} lan={lan} onChooseAnother={backToNetworks} />
      ) : (
        <BluetoothOnlyNote savedIp={saved?.ip ?? null} onChooseNetwork={backToNetworks} />
      )}
      {copy && (
        <View className="gap-2">
          <Card>
            <Toggle
              asRow
              label={t("setup.copyFrom", { name: copy.sourceName })}
              on={wantsCopy}
              onChange={setWantsCopy}
            />
          </Card>
          <Typography variant="small" tone="muted">
            {t("setup.copyHint")}
          </Typography>
        </View>
      )}
      {saved && <Banner tone="muted" icon="info" text={t("setup.updatesRecord")} />}
      <LeaveGuard variant={leaveVariant(step.unit, false)} enabled />
    </Page>
  );
}
