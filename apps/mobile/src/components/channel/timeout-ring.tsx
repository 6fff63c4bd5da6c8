import type { Observable } from "@legendapp/state";
import { useObservable, useSelector } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type AccessibilityActionEvent } from "react-native";
import { cx } from "class-variance-authority";

import { MAX_TIMEOUT_SEC } from "@relay-control/unit-protocol";

import { BaseInput } from "@/components/ui/base-input";
import { IconButton } from "@/components/ui/icon-button";
import { useIsReadOnly } from "@/components/ui/read-only";
import { Typography } from "@/components/ui/typography";
import { vibrateTick } from "@/lib/haptics";
import { clampTimeout } from "@/lib/ring-geometry";

import { RingDial } from "./ring-dial";

/** A screen reader's swipe moves this far. The − and + buttons take it from there. */
const SWIPE_STEP_SEC = 5;
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type TimeoutRingProps = {
  seconds: number;
  /** As typed, which may not be a timeout yet. */
  text: string;
  readOnly: boolean;
  onChange(text: string): void;
};

type ReadoutProps = Omit<TimeoutRingProps, "seconds"> & { dragged$: Observable<number | null> };

/** The only part that renders during a drag. */
function RingReadout({ text, readOnly, onChange, dragged$ }: ReadoutProps): ReactNode {
  const { t } = useTranslation();
  const dragged = useSelector(dragged$);
  return (
    <BaseInput
      aria-label={t("timeout.typed")}
      value={dragged === null ? text : String(dragged)}
      readOnly={readOnly}
      inputMode="numeric"
      maxFontSizeMultiplier={1.3}
      selectTextOnFocus
      onChangeText={onChange}
      className={cx(
        "min-h-[52px] w-[104px] rounded-card p-0 text-center font-value text-[36px] text-ink",
        !readOnly && "bg-selected",
      )}
    />
  );
}

export function TimeoutRing({ seconds, text, readOnly, onChange }: TimeoutRingProps): ReactNode {
  const { t } = useTranslation();
  const disabled = useIsReadOnly();
  const dragged$ = useObservable<number | null>(null);

  const step = (by: number): void => {
    vibrateTick();
    onChange(String(clampTimeout(seconds + by)));
  };
  const onDrag = (value: number): void => {
    vibrateTick();
    dragged$.set(value);
  };
  const onDialChange = (value: number): void => {
    onChange(String(value));
    dragged$.set(null);
  };
  const onAdjust = ({ nativeEvent }: AccessibilityActionEvent): void => {
    if (readOnly || disabled) return;
    step(nativeEvent.actionName === "increment" ? SWIPE_STEP_SEC : -SWIPE_STEP_SEC);
  };

  return (
    <View className="items-center">
      <View className="items-center justify-center">
        <View
          accessible
          // iOS does not know `role="slider"`, which would also override this.
          accessibilityRole="adjustable"
          aria-label={t("timeout.title")}
          aria-disabled={readOnly || disabled}
          aria-valuemin={0}
          // A knob can go further than the ring.
          aria-valuemax={Math.max(MAX_TIMEOUT_SEC, seconds)}
          aria-valuenow={seconds}
          aria-valuetext={t("timeout.spoken", { count: seconds })}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={onAdjust}
        >
          <RingDial
            seconds={seconds}
            readOnly={readOnly}
            disabled={disabled}
            onDrag={onDrag}
            onChange={onDialChange}
          />
        </View>
        <View className="absolute items-center gap-1 pt-4">
          <RingReadout text={text} readOnly={readOnly} onChange={onChange} dragged$={dragged$} />
          <Typography aria-hidden variant="smallValue" tone="muted" maxFontSizeMultiplier={1.3}>
            {t("timeout.unit")}
          </Typography>
        </View>
      </View>
      {!readOnly && (
        <>
          <View className="absolute bottom-0 left-0">
            <IconButton
              repeatable
              icon="minus"
              label={t("timeout.less")}
              disabled={seconds === 0}
              onPress={() => step(-1)}
            />
          </View>
          <View className="absolute right-0 bottom-0">
            <IconButton
              repeatable
              icon="add"
              label={t("timeout.more")}
              disabled={seconds === MAX_TIMEOUT_SEC}
              onPress={() => step(1)}
            />
          </View>
        </>
      )}
    </View>
  );
}
