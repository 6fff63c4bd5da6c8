import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { FoundUnit, SetupFlow, WifiJoin } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { Card } from "@/components/ui/card";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { ListRow } from "@/components/ui/list-row";
import { Typography } from "@/components/ui/typography";
import { WifiPage } from "@/components/wifi/wifi-page";
import { useReadable } from "@/hooks/use-readable";
import { visibleSsid } from "@/lib/visible-ssid";

import { leaveVariant } from "./leave-variant";

type WifiStepProps = {
  flow: SetupFlow;
  unit: FoundUnit;
  join: WifiJoin;
  unitName: string;
  subtitle: string;
};

export function WifiStep({ flow, unit, join, unitName, subtitle }: WifiStepProps): ReactNode {
  const { t } = useTranslation();
  const { phase, current } = useReadable(join.state);
  const offer = useReadable(flow.repeatOffer);
  const network = offer?.network;
  const lastSsid = network && network !== "bluetoothOnly" ? network.ssid : null;
  const joinAgain = lastSsid !== null && lastSsid !== current?.ssid && (
    <ActionButton
      variant="secondary"
      icon="wifi"
      label={t("setup.same.joinAgain", { ssid: visibleSsid(lastSsid), model: offer?.unitName })}
      onPress={() => flow.repeatNetwork()}
    />
  );
  const bluetoothOnly = (
    <>
      <Card>
        <ListRow
          icon="bluetooth"
          title={t("setup.bluetoothOnly.choose")}
          onPress={() => flow.useBluetoothOnly()}
        />
      </Card>
      <Typography variant="small" tone="muted">
        {t("setup.bluetoothOnly.clock")}
      </Typography>
    </>
  );
  return (
    <>
      <WifiPage
        join={join}
        unitName={unitName}
        subtitle={subtitle}
        onSetUpAgain={() => void flow.choose(unit)}
        above={joinAgain}
        below={bluetoothOnly}
      />
      <LeaveGuard variant={leaveVariant(unit, phase === "joining")} enabled={phase !== "blocked"} />
    </>
  );
}
