import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { CHANNEL_INDEXES } from "@relay-control/unit-protocol";

import { Page } from "@/components/ui/page";
import { IconButton } from "@/components/ui/icon-button";
import { LinkBanner } from "@/components/unit/link-banner";
import { useUnitId, type UnitProps } from "@/components/unit/unit-layout";
import { goBack } from "@/lib/navigation";
import { useUnit } from "@/state/units";

import { ChannelTile } from "./channel-tile";
import { LiveWarnings } from "./live-warnings";
import { StatusCard } from "./status-card";

/** In points at the normal text size. Under it, the tiles stand in one column. */
const WIDTH_FOR_TWO_COLUMNS = 330;

function TileGrid({ id }: UnitProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const columns = width / fontScale >= WIDTH_FOR_TWO_COLUMNS ? 2 : 1;
  return CHANNEL_INDEXES.filter((_, index) => index % columns === 0).map((first) => (
    <View key={first} className="flex-row gap-2">
      {CHANNEL_INDEXES.slice(first - 1, first - 1 + columns).map((channel) => (
        <ChannelTile key={channel} id={id} channel={channel} />
      ))}
    </View>
  ));
}

export function DashboardScreen(): ReactNode {
  const id = useUnitId();
  const { t } = useTranslation();
  const name = useUnit(id, (unit) => unit.record.name);
  const ip = useUnit(id, (unit) => unit.record.ip);
  const openSettings = (): void => router.navigate(`/unit/${id}/settings`);
  return (
    <Page
      title={name}
      subtitle={ip ?? t("devices.bluetoothOnly")}
      onBack={goBack}
      corner={<IconButton icon="settings" label={t("unitSettings.title")} onPress={openSettings} />}
      layout="dense"
    >
      <LinkBanner id={id} />
      <StatusCard id={id} />
      <LiveWarnings id={id} />
      <TileGrid id={id} />
    </Page>
  );
}
