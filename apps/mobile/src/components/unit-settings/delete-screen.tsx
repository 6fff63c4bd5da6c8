import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isSameName } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { Banner } from "@/components/ui/banner";
import { Page } from "@/components/ui/page";
import { NO_CORRECTIONS, TextField } from "@/components/ui/text-field";
import { Typography } from "@/components/ui/typography";
import { useUnitId } from "@/components/unit/unit-layout";
import { toAsciiDigits } from "@/lib/digits";
import { goBackTo, goToDevices } from "@/lib/navigation";
import { deleteUnit } from "@/state/unit-actions";
import { useUnit } from "@/state/units";

export function DeleteScreen(): ReactNode {
  const id = useUnitId();
  const { t } = useTranslation();
  const name = useUnit(id, (unit) => unit.record.name);
  const seemsUnreachable = useUnit(
    id,
    (unit) => unit.connection === "offline" && unit.bluetooth !== "needsPin",
  );
  const [typed, setTyped] = useState("");
  const [isDeleting, setIsDeleting] = useState(false);

  const remove = async (): Promise<void> => {
    setIsDeleting(true);
    if (await deleteUnit(id, name)) goToDevices();
    else setIsDeleting(false);
  };
  const button = (
    <ActionButton
      variant="destructive"
      label={t("delete.title")}
      busy={isDeleting}
      disabled={!isSameName(toAsciiDigits(typed), toAsciiDigits(name))}
      onPress={() => void remove()}
    />
  );
  return (
    <Page
      title={t("delete.title")}
      subtitle={name}
      onBack={() => goBackTo(`/unit/${id}/settings`)}
      footer={button}
      readOnly={isDeleting}
    >
      <Banner tone="danger" text={t("delete.warning")} />
      <Typography variant="small" tone="muted">
        {t("delete.explanation")}
      </Typography>
      <TextField
        {...NO_CORRECTIONS}
        label={t("delete.typeName", { name })}
        value={typed}
        onChangeText={setTyped}
      />
      {seemsUnreachable && <Banner tone="warning" icon="wifiOff" text={t("delete.unreachable")} />}
    </Page>
  );
}
