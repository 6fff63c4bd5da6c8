import { LegendList } from "@legendapp/list/react-native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { networkKey, validateSsid } from "@relay-control/unit-client";
import { MAX_SSID_BYTES, type WifiNetwork } from "@relay-control/unit-protocol";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { SignalBars } from "@/components/ui/signal-bars";
import { SvgIcon } from "@/components/ui/svg-icon";
import { Typography } from "@/components/ui/typography";
import { visibleSsid } from "@/lib/visible-ssid";

const ROW_HEIGHT = 80;

type NetworkListProps = {
  networks: WifiNetwork[];
  header: ReactElement;
  footer: ReactElement;
  onPick(network: WifiNetwork): void;
};

function NetworkRow({
  network,
  onPick,
}: { network: WifiNetwork } & Pick<NetworkListProps, "onPick">): ReactNode {
  const { t } = useTranslation();
  const problem = validateSsid(network.ssid);
  if (problem) {
    return (
      <Card testID="network" className="mb-2 flex-row items-center gap-3 px-4 py-3">
        <SvgIcon name="wifiOff" tone="muted" />
        <View className="flex-1 gap-0.5">
          <Typography variant="strong" tone="muted">
            {visibleSsid(network.ssid)}
          </Typography>
          <Typography variant="small" tone="muted">
            {t(`wifi.ssid.${problem}`, { max: MAX_SSID_BYTES })}
          </Typography>
        </View>
      </Card>
    );
  }
  return (
    <Card testID="network" className="mb-2">
      <ListRow
        icon={network.secured ? "locked" : "wifi"}
        title={visibleSsid(network.ssid)}
        detail={network.secured ? t("wifi.secured") : t("wifi.open")}
        trailing={network.rssi === null ? undefined : <SignalBars rssi={network.rssi} />}
        onPress={() => onPick(network)}
      />
    </Card>
  );
}

export function NetworkList({ networks, header, footer, onPick }: NetworkListProps): ReactNode {
  return (
    <LegendList
      data={networks}
      keyExtractor={networkKey}
      renderItem={({ item }) => <NetworkRow network={item} onPick={onPick} />}
      estimatedItemSize={ROW_HEIGHT}
      recycleItems
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // The browser's list would hand this on to a DOM element, which React reports as an error.
      {...(Platform.OS !== "web" && { keyboardShouldPersistTaps: "handled" })}
      style={{ flex: 1 }}
    />
  );
}
