import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { FoundUnit, ScanPhase } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { Card } from "@/components/ui/card";
import type { SvgIconName } from "@/components/ui/svg-icon";
import { ListRow } from "@/components/ui/list-row";
import { EmptyState } from "@/components/ui/empty-state";
import { SignalBars } from "@/components/ui/signal-bars";
import { Spinner } from "@/components/ui/spinner";
import { Typography } from "@/components/ui/typography";
import { SystemSettingsButton } from "@/components/unit/system-settings-button";
import { chooseUnit, scanAgain, useScan } from "@/state/setup";

type StoppedPhase = Exclude<ScanPhase, "starting" | "scanning">;

/** A state with no remedy here is mended outside the app, and the scan then starts by itself. */
const STOPS: Record<StoppedPhase, { icon: SvgIconName; remedy?: "retry" | "settings" }> = {
  finished: { icon: "bluetooth", remedy: "retry" },
  tooOften: { icon: "pending", remedy: "retry" },
  failed: { icon: "warning", remedy: "retry" },
  denied: { icon: "bluetoothOff", remedy: "settings" },
  off: { icon: "bluetoothOff" },
  unsupported: { icon: "bluetoothOff" },
  locationOff: { icon: "location" },
};

function FoundRow({ unit }: { unit: FoundUnit }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card testID="found-unit">
      <ListRow
        icon="bluetooth"
        title={unit.name ?? t("scan.unnamed")}
        detail={unit.alreadyAdded ? t("scan.alreadyAdded") : undefined}
        trailing={unit.rssi === null ? undefined : <SignalBars rssi={unit.rssi} />}
        onPress={() => chooseUnit(unit)}
      />
    </Card>
  );
}

export function ScanStep(): ReactNode {
  const { t } = useTranslation();
  const { phase, units } = useScan();
  const isLooking = phase === "starting" || phase === "scanning";

  if (units.length > 0) {
    return (
      <View className="gap-2">
        <Typography variant="small" tone="muted">
          {t("scan.pick")}
        </Typography>
        {units.map((unit) => (
          <FoundRow key={unit.id} unit={unit} />
        ))}
        {isLooking ? (
          <View className="flex-row items-center justify-center gap-2 py-4">
            <Spinner />
            <Typography variant="small" tone="muted">
              {t("scan.stillLooking")}
            </Typography>
          </View>
        ) : (
          <ActionButton
            variant="secondary"
            icon="retry"
            label={t("scan.again")}
            onPress={scanAgain}
          />
        )}
      </View>
    );
  }
  if (isLooking)
    return <EmptyState title={t("scan.looking.title")} text={t("scan.looking.text")} />;
  const { icon, remedy } = STOPS[phase];
  return (
    <EmptyState icon={icon} title={t(`scan.${phase}.title`)} text={t(`scan.${phase}.text`)}>
      {remedy === "settings" && <SystemSettingsButton />}
      {remedy === "retry" && (
        <ActionButton icon="retry" label={t("scan.retry")} onPress={scanAgain} />
      )}
    </EmptyState>
  );
}
