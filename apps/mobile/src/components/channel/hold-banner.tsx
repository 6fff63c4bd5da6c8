import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ReleaseSheet } from "@/components/dashboard/release-sheet";
import { ActionButton } from "@/components/ui/action-button";
import { Banner } from "@/components/ui/banner";
import { Typography } from "@/components/ui/typography";
import type { ChannelRef } from "@/state/channel-edits";
import { useUnit } from "@/state/units";

/** Says that the settings below are a hold's, not the channel's normal ones. */
export function HoldBanner({ id, channel }: ChannelRef): ReactNode {
  const { t } = useTranslation();
  const hold = useUnit(id, (unit) => unit.channels[channel - 1]!.hold);
  const isLive = useUnit(id, (unit) => unit.connection === "live");
  const [isReleasing, setIsReleasing] = useState(false);
  if (!hold) return null;
  const held = t(`hold.held.${hold.on ? "on" : "off"}`);
  if (!isLive) return <Banner tone="warning" text={held} />;
  return (
    <Banner
      tone="warning"
      text={held}
      accessory={
        <View className="-my-1 -mr-2 shrink">
          <ActionButton
            variant="secondary"
            label={t("hold.release")}
            onPress={() => setIsReleasing(true)}
          />
        </View>
      }
    >
      <Typography variant="small" tone="muted">
        {t("channel.heldHint", { mode: t(`mode.${hold.normal.mode}.name`) })}
      </Typography>
      {isReleasing && (
        <ReleaseSheet id={id} channel={channel} onClose={() => setIsReleasing(false)} />
      )}
    </Banner>
  );
}
