import type { TFunction } from "i18next";

import { factoryName } from "@relay-control/unit-protocol";

/** The name to show. A factory name, or none, is given in the app's language. */
export function channelName(t: TFunction, index: number, name?: string): string {
  const isFactory = name === undefined || name === factoryName(index);
  return isFactory ? t("channel.numbered", { channel: index }) : name;
}
