import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MAX_UNIT_NAME_LENGTH, tidyName, validateName } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Page } from "@/components/ui/page";
import { Typography } from "@/components/ui/typography";
import { useUnitId } from "@/components/unit/unit-layout";
import { UnitNameField } from "@/components/unit/unit-name-field";
import { goBack, goBackTo } from "@/lib/navigation";
import { renameUnit } from "@/state/unit-settings";
import { useUnit } from "@/state/units";

export function RenameScreen(): ReactNode {
  const id = useUnitId();
  const { t } = useTranslation();
  const savedName = useUnit(id, (unit) => unit.record.name);
  const [name, setName] = useState(savedName);
  const [outcome, setOutcome] = useState<"saved" | "refused" | null>(null);
  const canSave = validateName(name, MAX_UNIT_NAME_LENGTH) === null && outcome !== "saved";

  const save = (): void => {
    if (!canSave) return;
    try {
      renameUnit(id, name);
      setOutcome("saved");
    } catch {
      setOutcome("refused");
    }
  };
  return (
    <Page
      title={t("unitSettings.rename")}
      subtitle={savedName}
      onBack={goBack}
      readOnly={outcome === "saved"}
      footer={<ActionButton label={t("common.save")} disabled={!canSave} onPress={save} />}
    >
      <UnitNameField
        unitId={id}
        value={name}
        wasRefused={outcome === "refused"}
        onChange={setName}
        onSubmit={save}
      />
      <Typography variant="small" tone="muted">
        {t("unitSettings.renameHint")}
      </Typography>
      <LeaveGuard
        enabled={tidyName(name) !== savedName}
        leave={outcome === "saved" ? () => goBackTo(`/unit/${id}/settings`) : null}
      />
    </Page>
  );
}
