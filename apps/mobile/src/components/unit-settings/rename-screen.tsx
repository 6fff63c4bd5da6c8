import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Typography } from "@/components/ui/typography";
import { UnitNameForm } from "@/components/unit/unit-name-form";
import { useUnitId } from "@/components/unit/unit-layout";
import { goBackTo } from "@/lib/navigation";
import { renameUnit } from "@/state/unit-settings";
import { useUnit } from "@/state/units";

export function RenameScreen(): ReactNode {
  const id = useUnitId();
  const { t } = useTranslation();
  const name = useUnit(id, (unit) => unit.record.name);
  const save = (typed: string): (() => void) => {
    renameUnit(id, typed);
    return () => goBackTo(`/unit/${id}/settings`);
  };
  return (
    <UnitNameForm title={t("unitSettings.rename")} subtitle={name} initialName={name} save={save}>
      <Typography variant="small" tone="muted">
        {t("unitSettings.renameHint")}
      </Typography>
    </UnitNameForm>
  );
}
