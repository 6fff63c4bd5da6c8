import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { Spinner } from "@/components/ui/spinner";
import type { UnitProps } from "@/components/unit/unit-layout";
import { useUnit } from "@/state/units";

type UnitActionRowProps = UnitProps & ComponentProps<typeof ListRow> & { isRunning: boolean };

/** A row that asks for the PIN. It is shut while no PIN could reach the unit. */
export function UnitActionRow({ id, isRunning, detail, ...row }: UnitActionRowProps): ReactNode {
  const { t } = useTranslation();
  const isReachable = useUnit(id, (unit) => unit.isReachable);
  return (
    <ListRow
      {...row}
      detail={isReachable ? detail : t("unitSettings.needsConnection")}
      disabled={isRunning || !isReachable}
      trailing={isRunning ? <Spinner /> : undefined}
    />
  );
}
