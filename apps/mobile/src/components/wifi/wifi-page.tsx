import type { TFunction } from "i18next";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { networkKey, type WifiFailure, type WifiJoinState } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Page } from "@/components/ui/page";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Typography } from "@/components/ui/typography";
import { goBack } from "@/lib/navigation";
import { visibleSsid } from "@/lib/visible-ssid";
import { keepCurrentNetwork, rescanNetworks } from "@/state/wifi";

import { JoinForm, type JoinTarget } from "./join-form";
import { JoinProgress } from "./join-progress";
import { NetworkList } from "./network-list";

function failureText(t: TFunction, failure: WifiFailure, ssid = ""): string {
  switch (failure.kind) {
    case "WRONG_PASSWORD":
    case "NOT_FOUND":
    case "TIMEOUT":
    case "unconfirmed":
      return t(`wifi.failure.${failure.kind}`, { ssid: visibleSsid(ssid) });
    case "busy":
    case "refused":
      return t(`outcome.${failure.kind}`);
    default:
      return t(`bluetooth.${failure.kind === "unreachable" ? failure.bluetooth : "away"}`);
  }
}

function ListIntro({ wifi: { phase, networks, currentSsid } }: { wifi: WifiJoinState }): ReactNode {
  const { t } = useTranslation();
  const hint = phase === "scanning" ? "scanning" : networks.length > 0 ? "pick" : "none";
  return (
    <View className="gap-4 pb-2">
      {currentSsid !== null && (
        <Card className="gap-3 p-4">
          <Typography variant="small">
            {t("wifi.current", { ssid: visibleSsid(currentSsid) })}
          </Typography>
          <ActionButton
            variant="secondary"
            label={t("wifi.keep")}
            disabled={phase === "joining"}
            onPress={keepCurrentNetwork}
          />
        </Card>
      )}
      {phase === "scanning" && networks.length === 0 ? (
        <EmptyState title={t("wifi.scanning")} />
      ) : (
        <Typography variant="small" tone="muted">
          {t(`wifi.${hint}`)}
        </Typography>
      )}
    </View>
  );
}

type WifiPageProps = { subtitle: string; wifi: WifiJoinState; children?: ReactNode };

/** Setup's third step, which a unit's settings use again. The list stays through any failure. */
export function WifiPage({ subtitle, wifi, children }: WifiPageProps): ReactNode {
  const { t } = useTranslation();
  const [target, setTarget] = useState<JoinTarget | null>(null);
  const { phase, networks, attempt, failure } = wifi;
  const isJoining = phase === "joining";

  const footer = (target || failure) && (
    <>
      {failure && <Banner tone="danger" text={failureText(t, failure, attempt?.ssid)} />}
      {isJoining && attempt && <JoinProgress {...attempt} />}
      {/* Hidden rather than removed, so that a mistyped password is there to mend. */}
      <View className={isJoining ? "hidden" : "gap-3"}>
        {target && (
          <JoinForm
            key={target === "hidden" ? target : networkKey(target)}
            target={target}
            disabled={phase !== "choosing"}
            onCancel={() => setTarget(null)}
          />
        )}
      </View>
    </>
  );
  const hiddenRow = (
    <Card className="mb-4">
      <ListRow icon="add" title={t("wifi.hidden")} onPress={() => setTarget("hidden")} />
    </Card>
  );
  return (
    <Page
      title={t("wifi.title")}
      subtitle={subtitle}
      onBack={goBack}
      corner={
        <IconButton
          icon="retry"
          label={t("wifi.rescan")}
          disabled={phase !== "choosing"}
          onPress={rescanNetworks}
        />
      }
      footer={footer}
      readOnly={isJoining}
      layout="list"
    >
      {phase !== "unlocking" && (
        <NetworkList
          networks={networks}
          header={<ListIntro wifi={wifi} />}
          footer={hiddenRow}
          onPick={setTarget}
        />
      )}
      {children}
    </Page>
  );
}
