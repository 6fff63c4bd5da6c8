import { useTranslation } from "react-i18next";

import { useTimeFormat } from "@/hooks/use-time-format";
import { useUnit } from "@/state/units";

/** Says how old the phone's copy of a unit's settings is, with the date even if it is today. */
export function useSettingsDate(id: string): string {
  const { t } = useTranslation();
  const format = useTimeFormat();
  return useUnit(id, ({ record: { lastSeen } }) =>
    lastSeen
      ? t("copy.settingsAsOf", { time: format.phoneTime(Date.parse(lastSeen), 0) })
      : t("copy.undated"),
  );
}
