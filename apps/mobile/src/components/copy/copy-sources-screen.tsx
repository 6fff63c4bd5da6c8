import { LegendList } from "@legendapp/list/react-native";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { Page } from "@/components/ui/page";
import { useUnitId } from "@/components/unit/unit-layout";
import { goBackTo } from "@/lib/navigation";
import { useUnit, useUnitIds } from "@/state/units";

import { useSettingsDate } from "./use-settings-date";

function SourceRow({ sourceId, targetId }: { sourceId: string; targetId: string }): ReactNode {
  const { t } = useTranslation();
  const name = useUnit(sourceId, (unit) => unit.record.name);
  const hasSettings = useUnit(sourceId, (unit) => unit.channels.some(({ config }) => config));
  const date = useSettingsDate(sourceId);
  return (
    <Card className="mb-2">
      <ListRow
        title={name}
        detail={hasSettings ? date : t("channel.noConfig")}
        disabled={!hasSettings}
        onPress={() => router.navigate(`/unit/${targetId}/settings/copy/${sourceId}`)}
      />
    </Card>
  );
}

export function CopySourcesScreen(): ReactNode {
  const id = useUnitId();
  const { t } = useTranslation();
  const name = useUnit(id, (unit) => unit.record.name);
  const sourceIds = useUnitIds().filter((other) => other !== id);
  return (
    <Page
      title={t("copy.from")}
      subtitle={t("copy.onto", { name })}
      onBack={() => goBackTo(`/unit/${id}/settings`)}
      layout="list"
    >
      {sourceIds.length === 0 ? (
        <EmptyState icon="units" title={t("copy.noSources")} text={t("copy.noSourcesHint")} />
      ) : (
        <LegendList
          data={sourceIds}
          keyExtractor={(sourceId) => sourceId}
          renderItem={({ item }) => <SourceRow sourceId={item} targetId={id} />}
          recycleItems={false}
          style={{ flex: 1 }}
        />
      )}
    </Page>
  );
}
