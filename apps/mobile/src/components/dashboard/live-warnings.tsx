import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ClockWarning } from "@relay-control/unit-client";

import { Banner } from "@/components/ui/banner";
import type { UnitProps } from "@/components/unit/unit-layout";
import { useUnit } from "@/state/units";

const MOST_MINUTES_TO_NAME = 120;
const WIFI_HINTS = { notLocal: "wifiProblem.notLocal", lanBlocked: "link.lanBlocked" } as const;

function clockWarningText(t: TFunction, warning: ClockWarning): string {
  if (warning.kind !== "differs") return t(`dashboard.${warning.kind}`);
  const minutes = Math.abs(warning.aheadMinutes);
  if (minutes > MOST_MINUTES_TO_NAME) return t("dashboard.clockFarOff");
  return t(warning.aheadMinutes > 0 ? "dashboard.clockAhead" : "dashboard.clockBehind", {
    minutes,
  });
}

export function LiveWarnings({ id }: UnitProps): ReactNode {
  const { t } = useTranslation();
  const clock = useUnit(
    id,
    ({ clockWarning }) => clockWarning && clockWarningText(t, clockWarning),
  );
  const wifiHint = useUnit(id, (unit) => unit.wifiHint);
  return (
    <>
      {clock && <Banner tone="warning" icon="clock" text={clock} />}
      {wifiHint && <Banner tone="muted" icon="info" text={t(WIFI_HINTS[wifiHint])} />}
    </>
  );
}
