import type { TFunction } from "i18next";

import type { Failure } from "@relay-control/unit-client";

/** Why a request failed. Show it as `selectable`, since it can name a field for the unit's maker. */
export function failureText(t: TFunction, failure: Failure): string {
  switch (failure.kind) {
    case "unreachable":
      return `${t("failure.unreachable")} ${t(`bluetooth.${failure.bluetooth}`)}`;
    case "notUnderstood": {
      const where = [failure.operation, failure.field].filter(Boolean).join(" · ");
      return t("failure.notUnderstood", { where });
    }
    default:
      return t(`failure.${failure.kind}`);
  }
}
