import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { networkKey, type WifiJoin, type WifiJoinState } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Page } from "@/components/ui/page";
import { Typography } from "@/components/ui/typography";
import { UnreadableReply } from "@/components/unit/unreadable-reply";
import { useReadable } from "@/hooks/use-readable";
import { currentNetworkText, wifiFailureText } from "@/lib/join-text";
import { goBack } from "@/lib/navigation";
import { visibleSsid } from "@/lib/visible-ssid";

import { ConnectProblem } from "./connect-problem";
import { JoinForm, type JoinTarget } from "./join-form";
import { JoinProgress } from "./join-progress";
import { NetworkList } from "./network-list";

type ListIntroProps = { wifi: WifiJoinState; onKeep(): void; children: ReactNode };

function ListIntro({ wifi, onKeep, children }: ListIntroProps): ReactNode {
  const { t } = useTranslation();
  const { phase, networks, current } = wifi;
  const hint = phase === "scanning" ? "scanning" : networks.length > 0 ? "pick" : "none";
  const isListAwaited = networks.length === 0 && phase === "scanning";
  return (
    <View className="gap-4 pb-2">
      {current && (
        <Card className="gap-3 p-4">
          <Typography variant="small">{currentNetworkText(t, current.ssid)}</Typography>
          <ActionButton variant="secondary" label={t("wifi.keep")} onPress={onKeep} />
        </Card>
      )}
      {children}
      {isListAwaited ? (
        <EmptyState title={t("wifi.scanning")} />
      ) : (
        <Typography variant="small" tone="muted">
          {t(`wifi.${hint}`)}
        </Typography>
      )}
    </View>
  );
}

function FailureBanner({ wifi }: { wifi: WifiJoinState }): ReactNode {
  const { t } = useTranslation();
  const { failure, attempt, current } = wifi;
  if (!failure) return null;
  if (failure.kind === "notUnderstood") {
    return (
      <Banner tone="danger" text={t("link.notUnderstood")}>
        <UnreadableReply operation={failure.operation} field={failure.field} />
      </Banner>
    );
  }
  const isOpen = failure.kind === "unconfirmed";
  // The card above says that the unit is on that very network, so only the password is in doubt.
  const isStillOnIt = isOpen && !failure.obstacle && attempt && attempt.ssid === current?.ssid;
  const text = isStillOnIt
    ? t("wifi.failure.passwordUnproven", { ssid: visibleSsid(attempt.ssid) })
    : wifiFailureText(t, failure, attempt?.ssid);
  return (
    <Banner
      tone={isOpen ? "warning" : "danger"}
      text={isOpen ? `${t("result.mark.unconfirmed")}. ${text}` : text}
    />
  );
}

type WifiPageProps = {
  join: WifiJoin;
  unitName: string;
  subtitle: string;
  /** The unit has lost its PIN. */
  onSetUpAgain(): void;
  /** Setup's own choices, above and below the networks. */
  above?: ReactNode;
  below?: ReactNode;
};

/** Setup's third step, which a unit's settings use again. The list stays through any failure. */
export function WifiPage(props: WifiPageProps): ReactNode {
  const { join, unitName, subtitle, onSetUpAgain, above, below } = props;
  const { t } = useTranslation();
  const wifi = useReadable(join.state);
  const [target, setTarget] = useState<JoinTarget | null>(null);
  const { phase, networks, attempt, failure } = wifi;
  const isJoining = phase === "joining";
  const header = { title: t("wifi.title"), subtitle, onBack: goBack };
  const rescan = (): void => void join.rescan();
  const pick = (next: JoinTarget | null): void => {
    join.dismissFailure();
    setTarget(next);
  };

  if (phase === "blocked" && failure) {
    const onRetry = failure.kind === "needsSetup" ? onSetUpAgain : rescan;
    return (
      <Page {...header}>
        <ConnectProblem name={unitName} problem={failure} onRetry={onRetry} />
      </Page>
    );
  }
  if (phase === "unlocking" || phase === "abandoned") {
    return (
      <Page {...header}>
        <EmptyState
          title={t("setup.connecting", { name: unitName })}
          text={t("wifi.needsBluetooth")}
        />
      </Page>
    );
  }
  // A join that was not picked from the list has no list to show yet.
  if (isJoining && attempt && networks.length === 0 && !target) {
    return (
      <Page {...header}>
        <View className="grow justify-center">
          <JoinProgress {...attempt} />
        </View>
      </Page>
    );
  }
  const footer = (target || failure || isJoining) && (
    <>
      <FailureBanner wifi={wifi} />
      {isJoining && attempt && <JoinProgress {...attempt} />}
      {/* Hidden rather than removed, so that a mistyped password is there to mend. */}
      {target && (
        <View className={isJoining ? "hidden" : "gap-3"}>
          <JoinForm
            key={target === "hidden" ? target : networkKey(target)}
            target={target}
            onJoin={(ssid, password) => void join.join(ssid, password)}
            onCancel={() => pick(null)}
          />
        </View>
      )}
    </>
  );
  const rescanButton = (
    <IconButton
      icon="retry"
      label={t("wifi.rescan")}
      disabled={phase !== "choosing"}
      onPress={rescan}
    />
  );
  return (
    <Page {...header} corner={rescanButton} footer={footer} readOnly={isJoining} layout="list">
      <NetworkList
        networks={networks}
        header={
          <ListIntro wifi={wifi} onKeep={() => join.keepCurrentNetwork()}>
            {above}
          </ListIntro>
        }
        footer={
          // Until the list is there, a tap on these could land on one of its rows.
          <View className={phase === "scanning" && networks.length === 0 ? "hidden" : "gap-2 pb-4"}>
            <Card>
              <ListRow icon="add" title={t("wifi.hidden")} onPress={() => pick("hidden")} />
            </Card>
            {below}
          </View>
        }
        onPick={pick}
      />
    </Page>
  );
}
