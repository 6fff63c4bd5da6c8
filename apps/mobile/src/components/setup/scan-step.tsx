import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { FoundUnit, ScanPhase, SetupFlow } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import type { SvgIconName } from "@/components/ui/svg-icon";
import { ListRow } from "@/components/ui/list-row";
import { EmptyState } from "@/components/ui/empty-state";
import { Page } from "@/components/ui/page";
import { SignalBars } from "@/components/ui/signal-bars";
import { Spinner } from "@/components/ui/spinner";
import { Typography } from "@/components/ui/typography";
import { SystemSettingsButton } from "@/components/unit/system-settings-button";
import { useReadable } from "@/hooks/use-readable";
import { goBack, goToDevices } from "@/lib/navigation";
import { useUnit } from "@/state/units";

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

function FoundRow({ unit, onPress }: { unit: FoundUnit; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { name, savedName, rssi } = unit;
  // The advertised name is what is printed on the unit.
  const detail = [t("scan.alreadyAdded"), name !== savedName && name].filter(Boolean).join(" · ");
  return (
    <Card testID="found-unit">
      <ListRow
        icon={savedName === null ? "bluetooth" : "check"}
        tone={savedName === null ? "ink" : "muted"}
        title={savedName ?? name ?? t("scan.unnamed")}
        detail={savedName === null ? undefined : detail}
        trailing={rssi === null ? undefined : <SignalBars rssi={rssi} />}
        onPress={onPress}
      />
    </Card>
  );
}

function ScanResults({ flow }: { flow: SetupFlow }): ReactNode {
  const { t } = useTranslation();
  const { phase, units } = useReadable(flow.scan.state);
  const scanAgain = (): void => flow.backToScan();
  const isLooking = phase === "starting" || phase === "scanning";

  if (units.length > 0) {
    return (
      <View className="gap-2">
        <Typography variant="small" tone="muted">
          {t("scan.pick")}
        </Typography>
        {units.map((unit) => (
          <FoundRow key={unit.id} unit={unit} onPress={() => void flow.choose(unit)} />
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

function AddedBanner({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const name = useUnit(id, (unit) => unit.record.name);
  return <Banner tone="good" icon="check" text={t("scan.added", { name })} />;
}

type ScanStepProps = {
  flow: SetupFlow;
  subtitle: string;
  /** The unit that this run of setup saved last. */
  addedId: string | null;
};

export function ScanStep({ flow, subtitle, addedId }: ScanStepProps): ReactNode {
  const { t } = useTranslation();
  const done = <ActionButton variant="secondary" label={t("common.done")} onPress={goToDevices} />;
  return (
    <Page title={t("devices.add")} subtitle={subtitle} onBack={goBack} footer={addedId && done}>
      {addedId && <AddedBanner id={addedId} />}
      <ScanResults flow={flow} />
    </Page>
  );
}
