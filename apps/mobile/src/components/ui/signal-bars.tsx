import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { cx } from "class-variance-authority";

import { Typography } from "./typography";

/** The weakest signal, in dBm, that lights each bar. */
const BAR_THRESHOLDS = [-88, -77, -67, -56];

export function SignalBars({ rssi, dimmed }: { rssi: number; dimmed?: boolean }): ReactNode {
  const { t } = useTranslation();
  const bars = BAR_THRESHOLDS.filter((threshold) => rssi >= threshold).length;
  const lit = dimmed ? "bg-muted" : "bg-ink";
  return (
    <View className="flex-row items-center gap-2">
      <View
        accessible
        role="img"
        aria-label={t("signal.bars", { bars })}
        className="flex-row items-end gap-[2px]"
      >
        {BAR_THRESHOLDS.map((threshold, index) => (
          <View
            key={threshold}
            style={{ height: 5 + index * 3 }}
            className={cx("w-[3px] rounded-[1px]", index < bars ? lit : "bg-outline")}
          />
        ))}
      </View>
      <Typography variant="value" tone={dimmed ? "muted" : "ink"}>
        {t("signal.dbm", { rssi: String(rssi).replace("-", "−") })}
      </Typography>
    </View>
  );
}
