import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MAX_TIMEOUT_SEC, TIMEOUT_SOURCES } from "@relay-control/unit-protocol";

import { Card, Section } from "@/components/ui/card";
import { Choice } from "@/components/ui/choice";
import { FieldError } from "@/components/ui/text-field";
import { Words } from "@/components/ui/words";
import type { ChannelDraft, ChannelEdits } from "@/lib/channel-draft";

import { TimeoutRing } from "./timeout-ring";

type TimeoutSectionProps = {
  draft: ChannelDraft;
  knobSec: number;
  edit(change: ChannelEdits): void;
};

export function TimeoutSection({ draft, knobSec, edit }: TimeoutSectionProps): ReactNode {
  const { t } = useTranslation();
  const { timeoutSource, timeoutSec } = draft.settings;
  const followsKnob = timeoutSource === "KNOB";
  return (
    <Section label={t("timeout.title")}>
      <Choice
        label={t("timeout.source")}
        options={TIMEOUT_SOURCES}
        value={timeoutSource}
        labelOf={(source) => t(`timeout.${source}.name`)}
        onChange={(source) => edit({ timeoutSource: source })}
      />
      <Card className="gap-2 px-3 pt-1 pb-3">
        <TimeoutRing
          seconds={followsKnob ? knobSec : timeoutSec}
          text={followsKnob ? String(knobSec) : draft.timeoutText}
          readOnly={followsKnob}
          onChange={(timeoutText) => edit({ timeoutText })}
        />
        {draft.isTimeoutFlawed ? (
          <FieldError>{t("timeout.flawed", { max: MAX_TIMEOUT_SEC })}</FieldError>
        ) : (
          <Words kind="small" tone="muted" className="text-center">
            {t(`timeout.${timeoutSource}.hint`)}
          </Words>
        )}
      </Card>
    </Section>
  );
}
