import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NoticeBar } from "@/components/shell/notice-bar";
import { Card, Divider, Section } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ValueRow, ListRow } from "@/components/ui/list-row";
import { Page } from "@/components/ui/page";
import { Spinner } from "@/components/ui/spinner";
import { useUnitId, type UnitProps } from "@/components/unit/unit-layout";
import { goBackTo } from "@/lib/navigation";
import { resetChannels } from "@/state/unit-actions";
import { useUnit } from "@/state/units";

function ResetRow({ id }: UnitProps): ReactNode {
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
        icon="reset"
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

export function UnitSettingsScreen(): ReactNode {
  const id = useUnitId();
  const { t } = useTranslation();
  const { name, ip, mac, firmware } = useUnit(id, (unit) => unit.record);
  const opens = (screen: "rename" | "wifi" | "pin" | "delete") => (): void =>
    router.navigate(`/unit/${id}/settings/${screen}`);
  return (
    <Page
      title={t("unitSettings.title")}
      subtitle={name}
      onBack={() => goBackTo(`/unit/${id}`)}
      notice={<NoticeBar screen="unitSettings" />}
    >
      <Section label={t("unitSettings.general")}>
        <Card>
          <ListRow icon="rename" title={t("unitSettings.rename")} onPress={opens("rename")} />
          <Divider />
          <ListRow icon="wifi" title={t("unitSettings.changeWifi")} onPress={opens("wifi")} />
          <Divider />
          <ListRow icon="keypad" title={t("changePin.title")} onPress={opens("pin")} />
        </Card>
      </Section>
      <Section label={t("unitSettings.hardware")}>
        <Card>
          <ValueRow label={t("unitSettings.ip")} value={ip ?? t("devices.noAddress")} />
          <Divider />
          <ValueRow label={t("unitSettings.mac")} value={mac} />
          <Divider />
          <ValueRow label={t("unitSettings.firmware")} value={firmware} />
        </Card>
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
