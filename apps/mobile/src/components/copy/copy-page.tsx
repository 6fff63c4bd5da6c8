import { useNavigation } from "expo-router";
import { Fragment, useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { copyChanges, previewChanges, type PreviewedChanges } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { Card, Divider, Section } from "@/components/ui/card";
import { Page } from "@/components/ui/page";
import { Typography } from "@/components/ui/typography";
import { LinkBanner } from "@/components/unit/link-banner";
import { hasArrived, useCopyProgress, watchCopySource } from "@/state/copy";
import { useUnit, watchOpenUnit } from "@/state/units";

import { CopyRow } from "./copy-row";
import { useSettingsDate } from "./use-settings-date";

type CopyPageProps = {
  sourceId: string;
  targetId: string;
  onBack(): void;
  /** Every chosen channel has arrived, and the user is still on this page. */
  onCopied?: () => void;
  /** Under the button. */
  extraActions?: ReactNode;
};

/** Shows what one unit's channels would do on another, copies them, and retries the rest. */
export function CopyPage(props: CopyPageProps): ReactNode {
  const { sourceId, targetId, onBack, onCopied, extraActions } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = useUnit(sourceId, (unit) => unit);
  const target = useUnit(targetId, (unit) => unit);
  const date = useSettingsDate(sourceId);
  const { results, phase, copy } = useCopyProgress(targetId);
  const [leftOut, setLeftOut] = useState<number[]>([]);

  const finish = useEffectEvent(() => navigation.isFocused() && onCopied?.());
  useEffect(() => watchOpenUnit(targetId), [targetId]);
  // From the first try on, the rows stand for what was copied.
  const hasBegun = phase !== "choosing" || Object.keys(results).length > 0;
  useEffect(() => (hasBegun ? undefined : watchCopySource(sourceId)), [hasBegun, sourceId]);
  useEffect(() => {
    if (phase === "copied") finish();
  }, [phase]);

  const plans = source.channels.map((channel): PreviewedChanges | null => {
    const { index } = channel;
    const changes = copyChanges(channel);
    return changes && { index, changes, shown: previewChanges(target, index, changes) };
  });
  const chosen = plans
    .filter((plan) => plan !== null)
    .filter(({ index }) => !leftOut.includes(index) && !hasArrived(results[index]));
  const isRetry = Object.values(results).some(hasArrived);
  const count = chosen.length;

  const footer = (
    <>
      {target.connection !== "live" && (
        <Typography variant="small" tone="muted" className="text-center">
          {t("copy.notLive")}
        </Typography>
      )}
      {isRetry && count === 0 ? (
        <ActionButton label={t("common.done")} onPress={onCopied ?? onBack} />
      ) : (
        <ActionButton
          label={t(isRetry ? "copy.rest" : "copy.start", { count })}
          busy={phase === "copying"}
          disabled={count === 0 || !target.isConfigCurrent}
          onPress={() => void copy(source.record.name, chosen)}
        />
      )}
      {extraActions}
    </>
  );
  return (
    <Page
      title={t("copy.title")}
      subtitle={t("copy.onto", { name: target.record.name })}
      onBack={onBack}
      footer={footer}
      readOnly={phase === "copying"}
      layout="dense"
    >
      <LinkBanner id={targetId} />
      <Section label={`${t("copy.source", { name: source.record.name })} · ${date}`}>
        <Card>
          {source.channels.map(({ index, hold }, position) => (
            <Fragment key={index}>
              {position > 0 && <Divider />}
              <CopyRow
                target={target.channels[position]!}
                unitTime={target.status?.time ?? null}
                plan={plans[position]!}
                isSourceHeld={hold !== null}
                isChosen={!leftOut.includes(index)}
                result={results[index]}
                onChoose={(isChosen) =>
                  setLeftOut(
                    isChosen ? leftOut.filter((one) => one !== index) : [...leftOut, index],
                  )
                }
              />
            </Fragment>
          ))}
        </Card>
      </Section>
    </Page>
  );
}
