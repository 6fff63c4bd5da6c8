import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { LanStatus, UnitNetwork } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { Banner } from "@/components/ui/banner";
import { Card, Divider } from "@/components/ui/card";
import { ValueRow } from "@/components/ui/list-row";
import { visibleSsid } from "@/lib/visible-ssid";

type LanReportProps = { network: UnitNetwork; lan: LanStatus; onChooseAnother(): void };

/** The network that a unit has joined, and whether this phone reaches it there. */
export function LanReport({ network, lan, onChooseAnother }: LanReportProps): ReactNode {
  const { t } = useTranslation();
  const hasFailed = lan !== "checking" && lan !== "reached";
  const isSilent = lan === "noAnswer" || lan === "badReply" || lan === "otherUnit";
  return (
    <View className="gap-2">
      <Card>
        {network.ssid !== null && (
          <>
            <ValueRow label={t("unitSettings.network")} value={visibleSsid(network.ssid)} />
            <Divider />
          </>
        )}
        <ValueRow label={t("unitSettings.ip")} value={network.address.ip} />
        <Divider />
        <ValueRow
          label={t("setup.lan.label")}
          value={t(`setup.lan.${hasFailed ? "failed" : lan}`)}
        />
      </Card>
      {hasFailed && (
        <>
          <Banner tone="warning" text={isSilent ? t("link.lanBlocked") : t(`wifiProblem.${lan}`)} />
          <ActionButton
            variant="secondary"
            icon="wifi"
            label={t("wifi.chooseAnother")}
            onPress={onChooseAnother}
          />
        </>
      )}
    </View>
  );
}
