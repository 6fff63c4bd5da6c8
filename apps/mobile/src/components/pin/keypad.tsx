import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { cx } from "class-variance-authority";

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "@relay-control/unit-protocol";

import { ConfirmRow } from "@/components/ui/confirm-row";
import { Announcement } from "@/components/ui/announcement";
import { useIsReadOnly } from "@/components/ui/read-only";
import { SvgIcon } from "@/components/ui/svg-icon";
import { Touchable } from "@/components/ui/touchable";
import { Typography } from "@/components/ui/typography";
import { useDigitKeys } from "@/hooks/use-digit-keys";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { vibrateTick } from "@/lib/haptics";

const DIGIT_ROWS = ["123", "456", "789"];
/** Digits past the limit are shown and must be deleted, so that no PIN is cut short unseen. */
const MAX_TYPED_LENGTH = MAX_PIN_LENGTH + 4;

type KeyProps = { label: string; disabled: boolean; onPress(): void; children?: ReactNode };

function Key({ label, disabled, onPress, children }: KeyProps): ReactNode {
  const isShort = useIsShortScreen();
  return (
    <Touchable
      repeatable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={cx(
        "flex-1 items-center justify-center rounded-card active:bg-pressed",
        isShort ? "min-h-[44px]" : "min-h-13",
        !children && "bg-selected",
        disabled && "opacity-40",
      )}
    >
      {children ?? <Typography variant="bigValue">{label}</Typography>}
    </Touchable>
  );
}

function Dots({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t("pin.digits", { count })}
      className="flex-row justify-center gap-3 py-1"
    >
      {Array.from({ length: Math.max(count, MIN_PIN_LENGTH) }, (_, index) => (
        <View
          key={index}
          className={cx(
            "size-3.5 rounded-full border",
            index < count ? "border-ink bg-ink" : "border-muted",
          )}
        />
      ))}
    </View>
  );
}

type KeypadProps = {
  /** Between the dots and the keys. */
  message: ReactNode;
  busy?: boolean;
  locked?: boolean;
  onConfirm(pin: string): void;
  onCancel?: () => void;
  onSkip?: () => void;
};

/** Hands over a PIN only on Confirm, so that no try is spent on half of one. */
export function Keypad({
  message,
  busy = false,
  locked = false,
  onConfirm,
  onCancel,
  onSkip,
}: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const [pin, setPin] = useState("");
  const disabled = useIsReadOnly() || busy || locked;
  const isTooLong = pin.length > MAX_PIN_LENGTH;
  const canConfirm = !disabled && !isTooLong && pin.length >= MIN_PIN_LENGTH;

  const onDigit = (digit: string): void => {
    if (disabled) return;
    vibrateTick();
    setPin((typed) => (typed + digit).slice(0, MAX_TYPED_LENGTH));
  };
  const onErase = (): void => setPin((typed) => typed.slice(0, -1));
  const confirm = (): void => {
    if (!canConfirm) return;
    setPin("");
    onConfirm(pin);
  };
  useDigitKeys({ onDigit, onErase, onConfirm: confirm });

  const digitKey = (digit: string): ReactNode => (
    <Key key={digit} label={digit} disabled={disabled} onPress={() => onDigit(digit)} />
  );
  return (
    <View className="gap-2">
      <Dots count={pin.length} />
      <View className="min-h-10 justify-center">
        {isTooLong ? (
          <KeypadError>{t("pin.tooLong", { max: MAX_PIN_LENGTH })}</KeypadError>
        ) : (
          message
        )}
      </View>
      {DIGIT_ROWS.map((row) => (
        <View key={row} className="flex-row gap-2">
          {Array.from(row, digitKey)}
        </View>
      ))}
      <View className="flex-row gap-2">
        {onSkip ? (
          <Key label={t("pin.skip")} disabled={busy} onPress={onSkip}>
            <Typography variant="strong">{t("pin.skip")}</Typography>
          </Key>
        ) : (
          <View className="flex-1" />
        )}
        {digitKey("0")}
        <Key label={t("pin.erase")} disabled={pin === ""} onPress={onErase}>
          <SvgIcon name="erase" size={24} />
        </Key>
      </View>
      <View className="pt-2">
        <ConfirmRow
          label={busy ? t("pin.checking") : t("pin.confirm")}
          busy={busy}
          disabled={!canConfirm}
          onPress={confirm}
          onCancel={onCancel}
        />
      </View>
    </View>
  );
}

export function KeypadError({ children }: { children: string }): ReactNode {
  return (
    <Announcement selectable variant="small" tone="danger" className="text-center">
      {children}
    </Announcement>
  );
}
