import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CHANNEL_MODES, type ChannelSettings } from "@relay-control/unit-protocol";

import { Card, Section } from "@/components/ui/card";
import { RadioGroup } from "@/components/ui/radio-group";
import { Toggle } from "@/components/ui/toggle";
import { Typography } from "@/components/ui/typography";
import type { FormChange } from "@/lib/channel-draft";

type ModeSectionProps = { settings: ChannelSettings; edit(change: FormChange): void };

export function ModeSection({ settings: { mode, manualOn }, edit }: ModeSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section label={t("mode.title")}>
      <RadioGroup
        label={t("mode.title")}
        options={CHANNEL_MODES}
        value={mode}
        getLabel={(option) => t(`mode.${option}.name`)}
        onChange={(option) => edit({ mode: option })}
      />
      <Typography variant="small" tone="muted">
        {t(`mode.${mode}.hint`)}
      </Typography>
      {mode === "MANUAL" && (
        <Card>
          <Toggle
            asRow
            label={t("mode.manualOn")}
            on={manualOn}
            onChange={(on) => edit({ manualOn: on })}
          />
        </Card>
      )}
    </Section>
  );
}
