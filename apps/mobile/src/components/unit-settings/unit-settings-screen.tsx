import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, Hairline, Section } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { FactRow, ListRow } from "@/components/ui/list-row";
import { Page } from "@/components/ui/page";
import { Spinner } from "@/components/ui/spinner";
import type { UnitScreenProps } from "@/components/unit/unit-route";
import { goBackTo } from "@/lib/navigation";
import { resetChannels } from "@/state/unit-actions";
import { useUnit } from "@/state/units";

function ResetRow({ id }: UnitScreenProps): ReactNode {
  const { t } = useTranslation();
  const [phase, setPhase] = useState<"idle" | "asking" | "resetting">("idle");
  const reset = async (): Promise<void> => {
    setPhase("resetting");
    await resetChannels(id);
    setPhase("idle");
  };
  return (
    <>
      <ListRow
        glyph="reset"
        tone="danger"
        title={t("reset.title")}
        detail={t("reset.detail")}
        disabled={phase === "resetting"}
        trailing={phase === "resetting" ? <Spinner /> : undefined}
        onPress={() => setPhase("asking")}
      />
      {phase === "asking" && (
        <ConfirmSheet
          title={t("reset.question")}
          text={t("reset.warning")}
          confirmLabel={t("reset.confirm")}
          cancelLabel={t("common.cancel")}
          onConfirm={() => void reset()}
          onCancel={() => setPhase("idle")}
        />
      )}
    </>
  );
}

export function UnitSettingsScreen({ id }: UnitScreenProps): ReactNode {
  const { t } = useTranslation();
  const { name, ip, mac, firmware } = useUnit(id, (unit) => unit.record);
  const opens = (screen: "rename" | "wifi" | "pin" | "delete") => (): void =>
    router.navigate(`/unit/${id}/settings/${screen}`);
  return (
    <Page
      title={t("unitSettings.title")}
      subtitle={name}
      onBack={() => goBackTo(`/unit/${id}`)}
      notices="unitSettings"
    >
      <Section label={t("unitSettings.general")}>
        <Card>
          <ListRow glyph="rename" title={t("unitSettings.rename")} onPress={opens("rename")} />
          <Hairline />
          <ListRow glyph="wifi" title={t("unitSettings.changeWifi")} onPress={opens("wifi")} />
          <Hairline />
          <ListRow glyph="keypad" title={t("changePin.title")} onPress={opens("pin")} />
        </Card>
      </Section>
      <Section label={t("unitSettings.hardware")}>
        <Card>
          <FactRow label={t("unitSettings.ip")} value={ip ?? t("devices.noAddress")} />
          <Hairline />
          <FactRow label={t("unitSettings.mac")} value={mac} />
          <Hairline />
          <FactRow label={t("unitSettings.firmware")} value={firmware} />
        </Card>
      </Section>
      <Section label={t("unitSettings.startOver")}>
        <Card>
          <ResetRow id={id} />
          <Hairline />
          <ListRow
            glyph="trash"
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
