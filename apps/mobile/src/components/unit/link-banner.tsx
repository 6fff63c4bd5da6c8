import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { BluetoothStanding } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { Banner } from "@/components/ui/banner";
import { Typography } from "@/components/ui/typography";
import { useTimeFormat } from "@/hooks/use-time-format";
import { connectByBluetooth, retryBluetooth } from "@/state/unit-actions";
import { useUnit } from "@/state/units";

import { SystemSettingsButton } from "./system-settings-button";
import type { UnitProps } from "./unit-layout";

function BluetoothRemedy({
  id,
  status,
}: UnitProps & { status: BluetoothStanding | null }): ReactNode {
  const { t } = useTranslation();
  switch (status) {
    case "needsPin":
      return (
        <ActionButton
          icon="bluetooth"
          label={t("link.enterPin")}
          onPress={() => connectByBluetooth(id)}
        />
      );
    case "denied":
      return <SystemSettingsButton />;
    case "pairingRefused":
    case "pairingStale":
      return (
        <ActionButton
          variant="secondary"
          label={t("common.tryAgain")}
          onPress={() => retryBluetooth(id)}
        />
      );
    default:
      return null;
  }
}

/** Why the unit is not live, and what the user can do about it. Nothing while it is. */
export function LinkBanner({ id }: UnitProps): ReactNode {
  const { t } = useTranslation();
  const format = useTimeFormat();
  const reach = useUnit(id, (unit) => unit.connection);
  const wifiProblem = useUnit(id, (unit) => unit.wifiProblem);
  const bluetooth = useUnit(id, (unit) => unit.bluetooth);
  const title = useUnit(id, ({ record: { lastSeen } }) =>
    lastSeen
      ? t("link.lastSeen", { time: format.phoneTime(Date.parse(lastSeen), Date.now()) })
      : t("link.neverSeen"),
  );

  if (reach === "needsSetup") {
    return (
      <Banner tone="warning" text={t("reach.needsSetup")}>
        <Typography variant="small" tone="muted">
          {t("link.needsSetup")}
        </Typography>
        <ActionButton label={t("link.setUpAgain")} onPress={() => router.push("/setup")} />
      </Banner>
    );
  }
  // Someone standing beside the unit need not wait for Wi-Fi to time out.
  if (reach === "live" || (reach === "checking" && bluetooth !== "needsPin")) return null;
  const reasons = [
    wifiProblem && t(`wifiProblem.${wifiProblem}`),
    bluetooth && t(`bluetooth.${bluetooth}`),
  ];
  return (
    <Banner tone="danger" icon="wifiOff" text={title}>
      <Typography variant="small" tone="muted">
        {reasons.filter(Boolean).join(" ")}
      </Typography>
      <BluetoothRemedy id={id} status={bluetooth} />
    </Banner>
  );
}
