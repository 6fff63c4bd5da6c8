import { LegendList } from "@legendapp/list/react-native";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { copyChanges } from "@relay-control/unit-client";
import { CHANNEL_INDEXES, type ChannelChanges } from "@relay-control/unit-protocol";

import { useSettingsDate } from "@/components/copy/use-settings-date";
import { Card, Divider, Section } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Page } from "@/components/ui/page";
import { useTimeFormat } from "@/hooks/use-time-format";
import { toFormChange, withChange } from "@/lib/channel-draft";
import { channelName } from "@/lib/channel-name";
import { scheduleSummary } from "@/lib/channel-text";
import { goBackTo } from "@/lib/navigation";
import { updateEdits, type ChannelRef } from "@/state/channel-edits";
import { useChannel, useUnit, useUnitIds } from "@/state/units";

import { useSavedValues } from "./use-saved-values";
import { WithConfig, type ConfigProps } from "./with-config";

type PickProps = { onPick(changes: ChannelChanges): void };

function SourceChannel({ id, channel, onPick }: ChannelRef & PickProps): ReactNode {
  const { t } = useTranslation();
  const format = useTimeFormat();
  const view = useChannel(id, channel);
  const settings = view.hold?.normal ?? view.config;
  const changes = copyChanges(view);
  const summary = settings && [
    t(`mode.${settings.mode}.name`),
    settings.timeoutSource === "KNOB"
      ? t("timeout.KNOB.name")
      : t("common.seconds", { seconds: settings.timeoutSec }),
    scheduleSummary(t, format, settings.schedule),
  ];
  return (
    <ListRow
      title={channelName(t, channel, view.config?.name)}
      value={summary?.join(" · ") ?? t("channel.noConfig")}
      disabled={!changes}
      onPress={() => changes && onPick(changes)}
    />
  );
}

function SourceUnit({
  id,
  except,
  onPick,
}: { id: string; except: number | null } & PickProps): ReactNode {
  const name = useUnit(id, (unit) => unit.record.name);
  const isCurrent = useUnit(id, (unit) => unit.isConfigCurrent);
  const date = useSettingsDate(id);
  return (
    <View testID="copy-source" className="pb-6">
      <Section label={isCurrent ? name : `${name} · ${date}`}>
        <Card>
          {CHANNEL_INDEXES.filter((channel) => channel !== except).map((channel, position) => (
            <Fragment key={channel}>
              {position > 0 && <Divider />}
              <SourceChannel id={id} channel={channel} onPick={onPick} />
            </Fragment>
          ))}
        </Card>
      </Section>
    </View>
  );
}

function SourceList({ id, channel, config }: ConfigProps): ReactNode {
  const { t } = useTranslation();
  const saved = useSavedValues(config);
  const ids = [id, ...useUnitIds().filter((other) => other !== id)];
  const back = (): void => goBackTo(`/unit/${id}/channel/${channel}`);
  const pick = ({ name: _name, ...changes }: ChannelChanges): void => {
    updateEdits({ id, channel }, (edits) => withChange(saved, edits, toFormChange(changes)));
    back();
  };
  return (
    <Page
      title={t("channel.copyFrom")}
      subtitle={t("copy.onto", { name: saved.name })}
      onBack={back}
      layout="list"
    >
      <LegendList
        data={ids}
        extraData={saved}
        keyExtractor={(sourceId) => sourceId}
        renderItem={({ item }) => (
          <SourceUnit id={item} except={item === id ? channel : null} onPick={pick} />
        )}
        recycleItems={false}
        style={{ flex: 1 }}
      />
    </Page>
  );
}

/** Fills the editor's draft, name aside, from any channel of any saved unit. */
export function CopyFromScreen(ref: ChannelRef): ReactNode {
  return <WithConfig {...ref} Form={SourceList} />;
}
