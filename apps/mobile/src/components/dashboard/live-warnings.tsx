import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { UnitSnapshot } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { Banner } from "@/components/ui/banner";
import type { UnitProps } from "@/components/unit/unit-layout";
import { connectByBluetooth } from "@/state/unit-actions";
import { useUnit } from "@/state/units";

const MOST_MINUTES_TO_NAME = 120;

function clockWarning(t: TFunction, { connection: reach, status }: UnitSnapshot): string | null {
  if (reach !== "live" || !status) return null;
  if (!status.synced) return t("dashboard.unsynced");
  if (status.clockAheadMinutes === null) return null;
  const minutes = Math.abs(status.clockAheadMinutes);
  if (minutes > MOST_MINUTES_TO_NAME) return t("dashboard.clockFarOff");
  return t(status.clockAheadMinutes > 0 ? "dashboard.clockAhead" : "dashboard.clockBehind", {
    minutes,
  });
}

/** Why Bluetooth is in use, where the user can do something about it. */
function wifiHint(t: TFunction, { link, wifiProblem, status }: UnitSnapshot): string | null {
  if (link !== "bluetooth") return null;
  if (wifiProblem === "notLocal") return t("wifiProblem.notLocal");
  return wifiProblem === "noAnswer" && status?.rssi !== null ? t("link.lanBlocked") : null;
}

export function LiveWarnings({ id }: UnitProps): ReactNode {
  const { t } = useTranslation();
  const clock = useUnit(id, (unit) => clockWarning(t, unit));
  const wifi = useUnit(id, (unit) => wifiHint(t, unit));
  // Offered from the first lost poll, below the tiles, so that nothing above it moves.
  const offersPin = useUnit(
    id,
    (unit) =>
      unit.connection === "live" && unit.bluetooth === "needsPin" && unit.wifiProblem !== "late",
  );
  return (
    <>
      {offersPin && (
        <ActionButton
          variant="secondary"
          icon="bluetooth"
          label={t("link.enterPin")}
          onPress={() => connectByBluetooth(id)}
        />
      )}
      {clock && <Banner tone="warning" icon="clock" text={clock} />}
      {wifi && <Banner tone="muted" icon="info" text={wifi} />}
    </>
  );
}
