import { LegendList } from "@legendapp/list/react-native";
import { router, useFocusEffect } from "expo-router";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NoticeBar } from "@/components/shell/notice-bar";
import { ActionButton } from "@/components/ui/action-button";
import { Banner } from "@/components/ui/banner";
import { Page } from "@/components/ui/page";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { useUnreadableRecords, watchList } from "@/state/site";
import { useUnitIds } from "@/state/units";

import { DeviceRow } from "./device-row";

const ROW_HEIGHT = 78;

function addUnit(): void {
  router.navigate("/setup");
}

function UnreadableRecords(): ReactNode {
  const { t } = useTranslation();
  const unreadableRecords = useUnreadableRecords();
  return (["newer", "damaged"] as const)
    .filter((kind) => unreadableRecords[kind] > 0)
    .map((kind) => (
      <View key={kind} className="pb-2">
        <Banner tone="warning" text={t(`devices.${kind}`, { count: unreadableRecords[kind] })} />
      </View>
    ));
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const ids = useUnitIds();
  useFocusEffect(
    useCallback(() => {
      const list = watchList();
      return () => list.stop();
    }, []),
  );

  if (ids.length === 0) {
    return (
      <Page title={t("devices.title")} notice={<NoticeBar screen="devices" />} layout="dense">
        <UnreadableRecords />
        <EmptyState icon="units" title={t("devices.empty")} text={t("devices.emptyHint")}>
          <ActionButton icon="add" label={t("devices.add")} onPress={addUnit} />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Page
      title={t("devices.title")}
      subtitle={t("devices.count", { count: ids.length })}
      corner={<IconButton icon="add" label={t("devices.add")} onPress={addUnit} />}
      notice={<NoticeBar screen="devices" />}
      layout="list"
    >
      <UnreadableRecords />
      <LegendList
        data={ids}
        keyExtractor={(id) => id}
        renderItem={({ item }) => <DeviceRow key={item} id={item} />}
        estimatedItemSize={ROW_HEIGHT}
        recycleItems={false}
        style={{ flex: 1 }}
      />
    </Page>
  );
}
