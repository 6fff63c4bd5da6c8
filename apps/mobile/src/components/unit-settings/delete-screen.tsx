import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isSameName } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { Banner } from "@/components/ui/banner";
import { Page } from "@/components/ui/page";
import { TextField, VERBATIM } from "@/components/ui/text-field";
import { Words } from "@/components/ui/words";
import type { UnitScreenProps } from "@/components/unit/unit-route";
import { goBackTo, goToDevices } from "@/lib/navigation";
import { deleteUnit } from "@/state/unit-actions";
import { useUnit } from "@/state/units";

export function DeleteScreen({ id }: UnitScreenProps): ReactNode {
  const { t } = useTranslation();
  const name = useUnit(id, (unit) => unit.record.name);
  const seemsUnreachable = useUnit(
    id,
    (unit) => unit.reach === "offline" && unit.bluetooth !== "needsPin",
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
      kind="destructive"
      label={t("delete.title")}
      busy={isDeleting}
      disabled={!isSameName(typed, name)}
      onPress={() => void remove()}
    />
  );
  return (
    <Page
      title={t("delete.title")}
      subtitle={name}
      onBack={() => goBackTo(`/unit/${id}/settings`)}
      footer={button}
    >
      <Banner tone="danger" text={t("delete.warning")} />
      <Words kind="small" tone="muted">
        {t("delete.explanation")}
      </Words>
      <TextField
        {...VERBATIM}
        label={t("delete.typeName", { name })}
        value={typed}
        onChangeText={setTyped}
      />
      {seemsUnreachable && <Banner tone="warning" glyph="wifiOff" text={t("delete.unreachable")} />}
    </Page>
  );
}
