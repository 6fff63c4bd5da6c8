import { useTranslation } from "react-i18next";

import { timeFormat, type TimeFormat } from "@/lib/time-format";
import { useClockStyle } from "@/state/preferences";

export function useTimeFormat(): TimeFormat {
  const { i18n } = useTranslation();
  return timeFormat(useClockStyle(), i18n.language);
}
