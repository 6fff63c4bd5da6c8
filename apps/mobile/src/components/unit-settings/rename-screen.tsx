import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Words } from "@/components/ui/words";
import { UnitNameForm } from "@/components/unit/unit-name-form";
import type { UnitScreenProps } from "@/components/unit/unit-route";
import { goBackTo } from "@/lib/navigation";
import { renameUnit } from "@/state/unit-actions";
import { useUnit } from "@/state/units";

export function RenameScreen({ id }: UnitScreenProps): ReactNode {
  const { t } = useTranslation();
  const name = useUnit(id, (unit) => unit.record.name);
  const save = (typed: string): (() => void) => {
    renameUnit(id, typed);
    return () => goBackTo(`/unit/${id}/settings`);
  };
  return (
    <UnitNameForm title={t("unitSettings.rename")} subtitle={name} initialName={name} save={save}>
      <Words kind="small" tone="muted">
        {t("unitSettings.renameHint")}
      </Words>
    </UnitNameForm>
  );
}
