import { useTranslation } from "react-i18next";

import type { ChannelConfig } from "@relay-control/unit-protocol";

import { formValuesOf, type FormValues } from "@/lib/channel-draft";
import { channelName } from "@/lib/channel-name";

/** What the editor's fields show of the unit's own settings. */
export function useSavedValues(config: ChannelConfig): FormValues {
  const { t } = useTranslation();
  return formValuesOf(config, channelName(t, config.index, config.name));
}
