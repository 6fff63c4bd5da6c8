import { cx } from "class-variance-authority";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ChannelView } from "@relay-control/unit-client";

import { Toggle } from "@/components/ui/toggle";
import { Touchable } from "@/components/ui/touchable";
import { Typography } from "@/components/ui/typography";
import type { UnitProps } from "@/components/unit/unit-layout";
import { switchChannel } from "@/state/tile-actions";

import { HoldSheet } from "./hold-sheet";
import { ReleaseSheet } from "./release-sheet";

type TileButtonProps = { label: string; hint: string; disabled?: boolean; onPress(): void };

function TileButton({ label, hint, disabled, onPress }: TileButtonProps): ReactNode {
  return (
    <Touchable
      role="button"
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
      className={cx(
        "flex-1 justify-center bg-selected px-1 active:bg-pressed",
        disabled && "opacity-40",
      )}
    >
      <Typography variant="smallStrong" className="text-center">
        {label}
      </Typography>
    </Touchable>
  );
}

type TileControlsProps = UnitProps & { name: string; view: ChannelView; disabled: boolean };

export function TileControls({ id, name, view, disabled }: TileControlsProps): ReactNode {
  const { t } = useTranslation();
  const { index, config, hold, shortcut, canPreventStart, activity } = view;
  // Fixed by the tap, so a load that switches under the open sheet can't turn Stop into Run.
  const [sheet, setSheet] = useState<"stop" | "run" | "release" | null>(null);
  const close = (): void => setSheet(null);
  const hasSwitch = config?.mode === "MANUAL" && !hold;
  return (
    <View className="min-h-[45px] flex-row gap-px border-t border-hairline">
      {canPreventStart && (
        <TileButton label={t("hold.action.off")} hint={name} onPress={() => setSheet("stop")} />
      )}
      {shortcut && (
        <TileButton
          label={t(`hold.action.${shortcut === "run" ? "on" : "off"}`)}
          hint={name}
          onPress={() => setSheet(shortcut)}
        />
      )}
      {hold && (
        <TileButton
          label={t("hold.release")}
          hint={name}
          disabled={disabled}
          onPress={() => setSheet("release")}
        />
      )}
      {!shortcut && !hold && (
        <Typography variant="caption" tone="muted" className="flex-1 self-center pl-2.5">
          {t(hasSwitch && !disabled ? "tile.switchLabel" : "tile.notLive")}
        </Typography>
      )}
      {hasSwitch && (
        <Toggle
          label={t("tile.switch", { name })}
          on={activity?.switchTo ?? config.manualOn}
          busy={activity !== null}
          disabled={disabled}
          onChange={(on) => switchChannel(id, index, on)}
        />
      )}
      {sheet === "release" && <ReleaseSheet id={id} channel={index} onClose={close} />}
      {(sheet === "stop" || sheet === "run") && (
        <HoldSheet id={id} channel={index} name={name} on={sheet === "run"} onClose={close} />
      )}
    </View>
  );
}
