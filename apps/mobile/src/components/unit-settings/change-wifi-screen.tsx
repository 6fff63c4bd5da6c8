import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { WifiJoin } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Page } from "@/components/ui/page";
import { useUnitId } from "@/components/unit/unit-layout";
import { LanReport } from "@/components/wifi/lan-report";
import { WifiPage } from "@/components/wifi/wifi-page";
import { useReadable } from "@/hooks/use-readable";
import { goBackTo } from "@/lib/navigation";
import { useWifiChange } from "@/state/setup";
import { useUnit } from "@/state/units";

function ChangeWifi({ id, join }: { id: string; join: WifiJoin }): ReactNode {
  const { t } = useTranslation();
  const name = useUnit(id, (unit) => unit.record.name);
  const { phase, current, lan } = useReadable(join.state);
  const leave = (): void => goBackTo(`/unit/${id}/settings`);
  // This screen would go on saying that the unit has no PIN, so it does not stay underneath.
  const setUpAgain = (): void => {
    leave();
    router.push("/setup");
  };
  const isOver = phase === "abandoned" || lan === "reached";
  return (
    <>
      {current && lan ? (
        <Page
          title={t("wifi.title")}
          subtitle={name}
          onBack={leave}
          footer={<ActionButton label={t("common.done")} onPress={leave} />}
        >
          <LanReport network={current} lan={lan} onChooseAnother={() => void join.rescan()} />
        </Page>
      ) : (
        <WifiPage join={join} unitName={name} subtitle={name} onSetUpAgain={setUpAgain} />
      )}
      <LeaveGuard variant="joining" enabled={phase === "joining"} leave={isOver ? leave : null} />
    </>
  );
}

export function ChangeWifiScreen(): ReactNode {
  const id = useUnitId();
  const join = useWifiChange(id);
  return join && <ChangeWifi id={id} join={join} />;
}
