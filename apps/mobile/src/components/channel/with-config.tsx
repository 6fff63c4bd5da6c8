import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ChannelConfig } from "@relay-control/unit-protocol";

import { Page } from "@/components/ui/page";
import { EmptyState } from "@/components/ui/empty-state";
import { LinkBanner } from "@/components/unit/link-banner";
import { goBackTo } from "@/lib/navigation";
import type { ChannelRef } from "@/state/channel-edits";
import { useUnit } from "@/state/units";

export type ConfigProps = ChannelRef & { config: ChannelConfig };
type WithConfigProps = ChannelRef & { Form: ComponentType<ConfigProps> };

/** Holds an editor back until there is a config to edit. */
export function WithConfig({ id, channel, Form }: WithConfigProps): ReactNode {
  const { t } = useTranslation();
  const config = useUnit(id, (unit) => unit.channels[channel - 1]?.config);
  if (config) return <Form id={id} channel={channel} config={config} />;
  return (
    <Page title={t("channel.numbered", { channel })} onBack={() => goBackTo(`/unit/${id}`)}>
      <LinkBanner id={id} />
      <EmptyState icon="unknown" title={t("channel.noConfig")} text={t("channel.noConfigHint")} />
    </Page>
  );
}
