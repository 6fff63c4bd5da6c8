import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, Divider, Section } from "@/components/ui/card";
import { ValueRow, ListRow } from "@/components/ui/list-row";
import { Page } from "@/components/ui/page";
import { LinkBanner } from "@/components/unit/link-banner";
import { useUnitId, type UnitProps } from "@/components/unit/unit-layout";
import { goBackTo } from "@/lib/navigation";
import { visibleSsid } from "@/lib/visible-ssid";
import { changePin } from "@/state/unit-settings";
import { useUnit } from "@/state/units";

import { ResetRow } from "./reset-row";
import { UnitActionRow } from "./unit-action-row";

function ChangePinRow({ id }: UnitProps): ReactNode {
  const { t } = useTranslation();
  const [isChanging, setIsChanging] = useState(false);
  const change = async (): Promise<void> => {
    setIsChanging(true);
    await changePin(id);
    setIsChanging(false);
  };
  return (
    <UnitActionRow
      id={id}
      icon="keypad"
      title={t("changePin.title")}
      isRunning={isChanging}
      onPress={() => void change()}
    />
  );
}

function UnitFacts({ id }: UnitProps): ReactNode {
  const { t } = useTranslation();
  const { ip, mac, firmware } = useUnit(id, (unit) => unit.record);
  const network = useUnit(id, ({ ssid, isBluetoothOnly }) => {
    if (ssid !== null) return visibleSsid(ssid);
    return t(isBluetoothOnly ? "unitSettings.none" : "unitSettings.unknown");
  });
  return (
    <Card>
      <ValueRow label={t("unitSettings.network")} value={network} />
      <Divider />
      <ValueRow label={t("unitSettings.ip")} value={ip ?? t("unitSettings.none")} />
      <Divider />
      <ValueRow label={t("unitSettings.mac")} value={mac} />
      <Divider />
      <ValueRow label={t("unitSettings.firmware")} value={firmware || t("unitSettings.unknown")} />
    </Card>
  );
}

export function UnitSettingsScreen(): ReactNode {
  const id = useUnitId();
  const { t } = useTranslation();
  const name = useUnit(id, (unit) => unit.record.name);
  const opens = (screen: "rename" | "wifi" | "copy" | "delete") => (): void =>
    router.navigate(`/unit/${id}/settings/${screen}`);
  return (
    <Page title={t("unitSettings.title")} subtitle={name} onBack={() => goBackTo(`/unit/${id}`)}>
      <LinkBanner id={id} />
      <Section label={t("unitSettings.general")}>
        <Card>
          <ListRow icon="rename" title={t("unitSettings.rename")} onPress={opens("rename")} />
          <Divider />
          <ListRow icon="wifi" title={t("unitSettings.changeWifi")} onPress={opens("wifi")} />
          <Divider />
          <ChangePinRow id={id} />
          <Divider />
          <ListRow icon="copy" title={t("copy.from")} onPress={opens("copy")} />
        </Card>
      </Section>
      <Section label={t("unitSettings.hardware")}>
        <UnitFacts id={id} />
      </Section>
      <Section label={t("unitSettings.startOver")}>
        <Card>
          <ResetRow id={id} />
          <Divider />
          <ListRow
            icon="trash"
            tone="danger"
            title={t("delete.title")}
            detail={t("delete.detail")}
            onPress={opens("delete")}
          />
        </Card>
      </Section>
    </Page>
  );
}
