import { LegendList } from "@legendapp/list/react-native";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { UnitListPoller } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Page } from "@/components/ui/page";
import { useSite, watchList } from "@/state/site";
import { useUnitIds } from "@/state/units";

import { DeviceRow } from "./device-row";
import { hasNearbyOffer, NearbyFooter } from "./nearby-footer";
import { UnreadableRecords } from "./unreadable-records";

const ROW_HEIGHT = 86;
const ANY_PART_IN_VIEW = { itemVisiblePercentThreshold: 1 };

function addUnit(): void {
  router.navigate("/setup");
}

/** Watches the units while this screen is in front. Returns the way to say which are in view. */
function useUnitListPoller(): (visibleIds: string[]) => void {
  const watcher = useRef<UnitListPoller>(null);
  const visible = useRef<string[]>(null);
  useFocusEffect(
    useCallback(() => {
      const list = (watcher.current = watchList());
      if (visible.current) list.setVisible(visible.current);
      return () => list.stop();
    }, []),
  );
  return (visibleIds) => {
    visible.current = visibleIds;
    watcher.current?.setVisible(visibleIds);
  };
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const ids = useUnitIds();
  const hasFooter = useSite(hasNearbyOffer);
  const setVisible = useUnitListPoller();

  if (ids.length === 0) {
    return (
      <Page title={t("devices.title")} layout="dense">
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
      footer={hasFooter && <NearbyFooter />}
      layout="list"
    >
      <UnreadableRecords />
      <LegendList
        data={ids}
        keyExtractor={(id) => id}
        renderItem={({ item }) => <DeviceRow key={item} id={item} />}
        estimatedItemSize={ROW_HEIGHT}
        recycleItems={false}
        viewabilityConfig={ANY_PART_IN_VIEW}
        onViewableItemsChanged={({ viewableItems }) =>
          setVisible(viewableItems.map(({ key }) => key))
        }
        style={{ flex: 1 }}
      />
    </Page>
  );
}
