import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { twJoin } from "tailwind-merge";

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "@relay-control/unit-protocol";

import { ConfirmRow } from "@/components/ui/confirm-row";
import { Announcement } from "@/components/ui/announcement";
import { Glyph } from "@/components/ui/glyph";
import { Words } from "@/components/ui/words";
import { useDigitKeys } from "@/hooks/use-digit-keys";
import { feelTick } from "@/lib/haptics";

const DIGIT_ROWS = ["123", "456", "789"];

type KeyProps = { label: string; disabled: boolean; onPress(): void; children?: ReactNode };

function Key({ label, disabled, onPress, children }: KeyProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={twJoin(
        "min-h-13 flex-1 items-center justify-center rounded-card active:bg-pressed",
        !children && "bg-selected",
        disabled && "opacity-40",
      )}
    >
      {children ?? <Words kind="bigValue">{label}</Words>}
    </Pressable>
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
          className={twJoin(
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
};

/** Hands over a PIN only on Confirm, so that no try is spent on half of one. */
export function Keypad({
  message,
  busy = false,
  locked = false,
  onConfirm,
  onCancel,
}: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const [pin, setPin] = useState("");
  const disabled = busy || locked;
  const canConfirm = !disabled && pin.length >= MIN_PIN_LENGTH;

  const onDigit = (digit: string): void => {
    if (disabled) return;
    feelTick();
    setPin((typed) => (typed + digit).slice(0, MAX_PIN_LENGTH));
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
      <View className="min-h-10 justify-center">{message}</View>
      {DIGIT_ROWS.map((row) => (
        <View key={row} className="flex-row gap-2">
          {Array.from(row, digitKey)}
        </View>
      ))}
      <View className="flex-row gap-2">
        <View className="flex-1" />
        {digitKey("0")}
        <Key label={t("pin.erase")} disabled={pin === ""} onPress={onErase}>
          <Glyph name="erase" size={24} />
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
    <Announcement kind="small" tone="danger" className="text-center">
      {children}
    </Announcement>
  );
}
