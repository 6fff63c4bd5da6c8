import type { TFunction } from "i18next";

import type { PinPrompt, PinPurpose } from "@relay-control/unit-client";

import { channelName } from "./channel-name";
import { actionKeyOf } from "./result-text";

/** More would push the keypad off a small screen. */
const MOST_NAMES = 8;

/** What a right PIN will do. */
export function pinActionText(t: TFunction, purpose: PinPurpose): string {
  switch (purpose.type) {
    case "create":
      return t("pin.action.newPin");
    case "setup":
    case "newPin":
    case "whichPin":
    case "checkNearby":
    case "checkUnit":
      return t(`pin.action.${purpose.type}`);
    case "delete":
      return t(purpose.keepsPin ? "pin.action.deleteKeepingPin" : "pin.action.delete");
    case "copy":
      return t("pin.action.copy", { source: purpose.sourceName });
    default: {
      const { channel } = purpose;
      const name = channel ? channelName(t, channel.index, channel.name) : "";
      return t(`pin.action.${actionKeyOf(purpose)}`, { name, source: "" });
    }
  }
}

/** The unit or units that the PIN will go to. */
export function pinUnitsText(t: TFunction, { purpose, unitName }: PinPrompt): string {
  if (purpose.type !== "checkNearby") return unitName;
  const names = purpose.unitNames.slice(0, MOST_NAMES).join(", ");
  const count = purpose.unitNames.length - MOST_NAMES;
  return count > 0 ? t("pin.others", { names, count }) : names;
}
