import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { UnitSnapshot } from "@relay-control/unit-client";

import { Banner } from "@/components/ui/banner";
import { Typography } from "@/components/ui/typography";
import { useLastSeen } from "@/hooks/use-last-seen";
import { connectionLabel } from "@/lib/connection-label";
import { useUnit } from "@/state/units";

import { RemedyButton } from "./remedy-button";
import type { UnitProps } from "./unit-layout";
import { UnreadableReply } from "./unreadable-reply";

function Explanation({ children }: { children: string }): ReactNode {
  return (
    <Typography variant="small" tone="muted">
      {children}
    </Typography>
  );
}

function NotLiveBanner({ unit }: { unit: UnitSnapshot }): ReactNode {
  const { t } = useTranslation();
  const { record, connection, remedy, unreadable, wifiProblem, bluetooth, isFault } = unit;
  const lastSeen = useLastSeen(record.id);
  const remedyButton = remedy && <RemedyButton id={record.id} remedy={remedy} />;

  if (connection === "needsSetup") {
    return (
      <Banner tone="warning" text={t("connection.needsSetup")}>
        <Explanation>{t("link.needsSetup")}</Explanation>
        {remedyButton}
      </Banner>
    );
  }
  if (unreadable) {
    return (
      <Banner tone="warning" text={t("link.notUnderstood")}>
        <Explanation>{t("link.tellMaker")}</Explanation>
        <UnreadableReply {...unreadable} />
        {remedyButton}
      </Banner>
    );
  }
  if (connectionLabel(unit) === "busy") {
    return (
      <Banner tone="warning" text={t("wifiProblem.busy")}>
        {lastSeen && <Explanation>{t("link.lastSeen", { time: lastSeen })}</Explanation>}
        {remedyButton}
      </Banner>
    );
  }
  const reasons = [
    wifiProblem && t(`wifiProblem.${wifiProblem}`),
    bluetooth && t(`bluetooth.${bluetooth}`),
  ].filter(Boolean);
  return (
    <Banner
      tone={isFault ? "danger" : "muted"}
      icon={isFault ? "wifiOff" : "bluetooth"}
      text={lastSeen ? t("link.lastSeen", { time: lastSeen }) : t("link.neverSeen")}
    >
      {reasons.length > 0 && <Explanation>{reasons.join(" ")}</Explanation>}
      {remedyButton}
    </Banner>
  );
}

/** Why the unit is not live, and what the user can do about it. Nothing while it is. */
export function LinkBanner({ id }: UnitProps): ReactNode {
  const unit = useUnit(id, (snapshot) => {
    const { connection, remedy } = snapshot;
    return connection === "live" || (connection === "checking" && !remedy) ? null : snapshot;
  });
  return (
    unit && (
      <View testID="link-banner">
        <NotLiveBanner unit={unit} />
      </View>
    )
  );
}
