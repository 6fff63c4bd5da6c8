import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ActionResult, ChannelView, PreviewedChanges } from "@relay-control/unit-client";
import { applyChanges, effectiveTimeoutSec, type WallTime } from "@relay-control/unit-protocol";

import { Badge } from "@/components/ui/badge";
import { Toggle } from "@/components/ui/toggle";
import { Typography } from "@/components/ui/typography";
import { useTimeFormat } from "@/hooks/use-time-format";
import { channelName } from "@/lib/channel-name";
import { savePreviewText, scheduleSummary } from "@/lib/channel-text";
import { resultMark, resultTone } from "@/lib/result-text";
import { hasArrived } from "@/state/copy";

function ResultBadge({ result }: { result: ActionResult }): ReactNode {
  const { t } = useTranslation();
  const tone = resultTone(result);
  return (
    <View className="flex-row pt-1">
      <Badge
        icon={tone === "good" ? "check" : "warning"}
        tone={tone}
        label={resultMark(t, result)}
      />
    </View>
  );
}

type CopyRowProps = {
  target: ChannelView;
  unitTime: WallTime | null;
  /** Null if the source's settings for this channel are not known. */
  plan: PreviewedChanges | null;
  isSourceHeld: boolean;
  isChosen: boolean;
  result: ActionResult | undefined;
  onChoose(isChosen: boolean): void;
};

export function CopyRow(props: CopyRowProps): ReactNode {
  const { target, unitTime, plan, isSourceHeld, isChosen, result, onChoose } = props;
  const { t } = useTranslation();
  const format = useTimeFormat();
  const { index, config, hold } = target;
  const testID = `copy-${index}`;
  if (!plan || !config) {
    return (
      <Typography testID={testID} variant="small" tone="muted" className="px-4 py-3">
        {`${channelName(t, index)} · ${t("channel.noConfig")}`}
      </Typography>
    );
  }

  const copied = applyChanges(config, plan.changes);
  const { mode, timeoutSource, schedule } = copied;
  const name = channelName(t, index, copied.name);
  const formerName = channelName(t, index, config.name);
  const timeout = t(`copy.timeout.${timeoutSource}`, { seconds: effectiveTimeoutSec(copied) });
  const settings = [`${t(`mode.${mode}.name`)} · ${timeout}`, scheduleSummary(t, format, schedule)];
  const isUnnamed = formerName === channelName(t, index);
  const isCopied = hasArrived(result);
  const notes = isChosen
    ? [
        name !== formerName && !isUnnamed && t("copy.replaces", { name: formerName }),
        isSourceHeld && t("copy.sourceHeld"),
        hold && t("copy.endsHold"),
      ]
    : [t("copy.leftOut", { name: formerName })];
  const note = isCopied ? "" : notes.filter(Boolean).join(" ");
  return (
    <View testID={testID} className="flex-row items-center gap-1 py-3 pr-2 pl-4">
      <View className="flex-1 gap-0.5">
        <Typography variant="strong" tone={isChosen ? "ink" : "muted"}>
          {`${index} · ${name}`}
        </Typography>
        <Typography variant="smallValue" tone="muted">
          {settings.join(schedule.enabled ? "\n" : " · ")}
        </Typography>
        {isChosen && !isCopied && (
          <Typography variant="small" tone={plan.shown?.kind === "switches" ? "warning" : "ink"}>
            {savePreviewText(t, format, plan.shown, name, unitTime, "copy")}
          </Typography>
        )}
        {note !== "" && (
          <Typography variant="caption" tone="muted">
            {note}
          </Typography>
        )}
        {result && <ResultBadge result={result} />}
      </View>
      {!isCopied && (
        <Toggle label={t("copy.include", { channel: index })} on={isChosen} onChange={onChoose} />
      )}
    </View>
  );
}
