import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MAX_TIMEOUT_SEC, TIMEOUT_SOURCES } from "@relay-control/unit-protocol";

import { Card, Section } from "@/components/ui/card";
import { RadioGroup } from "@/components/ui/radio-group";
import { FieldError } from "@/components/ui/text-field";
import { Typography } from "@/components/ui/typography";
import type { ChannelDraft, FormChange } from "@/lib/channel-draft";

import { TimeoutRing } from "./timeout-ring";

type TimeoutSectionProps = {
  draft: ChannelDraft;
  knobSec: number;
  edit(change: FormChange): void;
};

export function TimeoutSection({ draft, knobSec, edit }: TimeoutSectionProps): ReactNode {
  const { t } = useTranslation();
  const { timeoutSource, timeoutSec } = draft.settings;
  const followsKnob = timeoutSource === "KNOB";
  return (
    <Section label={t("timeout.title")}>
      <RadioGroup
        label={t("timeout.source")}
        options={TIMEOUT_SOURCES}
        value={timeoutSource}
        getLabel={(source) => t(`timeout.${source}.name`)}
        onChange={(source) => edit({ timeoutSource: source })}
      />
      <Card className="gap-2 px-3 pt-1 pb-3">
        <TimeoutRing
          seconds={followsKnob ? knobSec : timeoutSec}
          text={followsKnob ? String(knobSec) : draft.values.timeoutText}
          readOnly={followsKnob}
          onChange={(timeoutText) => edit({ timeoutText })}
        />
        {draft.isTimeoutInvalid ? (
          <FieldError>{t("timeout.invalid", { max: MAX_TIMEOUT_SEC })}</FieldError>
        ) : (
          <Typography variant="small" tone="muted" className="text-center">
            {t(`timeout.${timeoutSource}.hint`)}
          </Typography>
        )}
      </Card>
    </Section>
  );
}
