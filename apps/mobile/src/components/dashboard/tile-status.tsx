import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ActionResult, ChannelView } from "@relay-control/unit-client";
import {
  effectiveTimeoutSec,
  type ChannelConfig,
  type ChannelSettings,
  type StateReason,
  type WallTime,
} from "@relay-control/unit-protocol";

import { IconCaption } from "@/components/ui/icon-caption";
import { Typography } from "@/components/ui/typography";
import type { UnitProps } from "@/components/unit/unit-layout";
import { UnseenResultMark } from "@/components/unit/unseen-result-mark";
import { useSecondsLeft } from "@/hooks/use-seconds-left";
import { useTimeFormat } from "@/hooks/use-time-format";
import type { TimeFormat } from "@/lib/time-format";
import { untilText } from "@/lib/until-text";
import { useUnit } from "@/state/units";

function reasonText(
  t: TFunction,
  format: TimeFormat,
  reason: StateReason,
  now: WallTime | null,
): string {
  switch (reason.kind) {
    case "steady":
    case "switching":
      return t(`reason.${reason.cause}`);
    case "onUntil":
      // A window is shorter than a day, so its end needs no weekday.
      return t("reason.until", { time: format.unitTime(reason.until, false) });
    case "outsideSchedule":
      return reason.until === null
        ? t("reason.outsideSchedule")
        : t("reason.outsideScheduleUntil", { time: untilText(t, format, reason.until, now) });
  }
}

/** What a hold has taken off the unit. The timeout comes first: only a hold cut short lacks it. */
function liftedBy(held: ChannelConfig, normal: ChannelSettings): "timeout" | "mode" | "schedule" {
  if (effectiveTimeoutSec(held) !== effectiveTimeoutSec({ ...held, ...normal })) return "timeout";
  return normal.mode === "MANUAL" ? "schedule" : "mode";
}

function Countdown({ view: { switchesAt, reason } }: { view: ChannelView }): ReactNode {
  const { t } = useTranslation();
  const seconds = useSecondsLeft(switchesAt);
  // Without a reason, the schedule or an unknown input may yet keep the switch from happening.
  const direction = reason?.kind === "switching" ? (reason.on ? "on" : "off") : "unknown";
  return (
    <Typography variant="caption" tone="warning">
      {/* At zero only the unit can say that it has switched. */}
      {seconds === 0 ? t("tile.due") : `${t(`tile.switchesIn.${direction}`)} `}
      {seconds > 0 && (
        <Typography testID="countdown" variant="caption" tone="warning">
          {t("common.seconds", { seconds })}
        </Typography>
      )}
    </Typography>
  );
}

type TileStatusProps = UnitProps & { view: ChannelView; unseen: ActionResult | undefined };

/** What comes after the contact. It has room for two lines, so that the tile keeps its height. */
export function TileStatus({ id, view, unseen }: TileStatusProps): ReactNode {
  const { t } = useTranslation();
  const format = useTimeFormat();
  const { isLive, state, reason, config, hold, switchesAt, activity } = view;
  const why = useUnit(
    id,
    ({ status }) => reason && reasonText(t, format, reason, status?.time ?? null),
  );

  const detail = (): ReactNode => {
    if (activity?.isSending) return <IconCaption text={t("tile.sending")} />;
    if (!isLive) return state && <IconCaption text={t("dashboard.lastKnown")} />;
    if (switchesAt === null) {
      const text = hold && config ? t(`hold.lifted.${liftedBy(config, hold.normal)}`) : why;
      return !unseen && text && <IconCaption text={text} />;
    }
    return (
      <>
        <IconCaption icon="pending" tone="warning" text={t("state.PENDING")} />
        <Countdown view={view} />
      </>
    );
  };
  return (
    <View className="min-h-8">
      {hold && (
        <IconCaption icon="locked" tone="warning" text={t(`hold.held.${hold.on ? "on" : "off"}`)} />
      )}
      {detail()}
      {unseen && <UnseenResultMark result={unseen} />}
    </View>
  );
}
