import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { FoundUnit, ScanPhase } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { Card } from "@/components/ui/card";
import type { GlyphName } from "@/components/ui/glyph";
import { ListRow } from "@/components/ui/list-row";
import { Placard } from "@/components/ui/placard";
import { SignalBars } from "@/components/ui/signal-bars";
import { Spinner } from "@/components/ui/spinner";
import { Words } from "@/components/ui/words";
import { SystemSettingsButton } from "@/components/unit/system-settings-button";
import { chooseUnit, scanAgain, useScan } from "@/state/setup";

type StoppedPhase = Exclude<ScanPhase, "starting" | "scanning">;

/** A state with no remedy here is mended outside the app, and the scan then starts by itself. */
const STOPS: Record<StoppedPhase, { glyph: GlyphName; remedy?: "retry" | "settings" }> = {
  finished: { glyph: "bluetooth", remedy: "retry" },
  tooOften: { glyph: "pending", remedy: "retry" },
  failed: { glyph: "warning", remedy: "retry" },
  denied: { glyph: "bluetoothOff", remedy: "settings" },
  off: { glyph: "bluetoothOff" },
  unsupported: { glyph: "bluetoothOff" },
  locationOff: { glyph: "location" },
};

function FoundRow({ unit }: { unit: FoundUnit }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card testID="found-unit">
      <ListRow
        glyph="bluetooth"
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
        <Words kind="small" tone="muted">
          {t("scan.pick")}
        </Words>
        {units.map((unit) => (
          <FoundRow key={unit.id} unit={unit} />
        ))}
        {isLooking ? (
          <View className="flex-row items-center justify-center gap-2 py-4">
            <Spinner />
            <Words kind="small" tone="muted">
              {t("scan.stillLooking")}
            </Words>
          </View>
        ) : (
          <ActionButton kind="plain" glyph="retry" label={t("scan.again")} onPress={scanAgain} />
        )}
      </View>
    );
  }
  if (isLooking) return <Placard title={t("scan.looking.title")} text={t("scan.looking.text")} />;
  const { glyph, remedy } = STOPS[phase];
  return (
    <Placard glyph={glyph} title={t(`scan.${phase}.title`)} text={t(`scan.${phase}.text`)}>
      {remedy === "settings" && <SystemSettingsButton />}
      {remedy === "retry" && (
        <ActionButton glyph="retry" label={t("scan.retry")} onPress={scanAgain} />
      )}
    </Placard>
  );
}
