import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Keypad, KeypadError } from "./keypad";
import { KeypadPanel } from "./keypad-panel";
import { useRepeatedPin } from "./use-repeated-pin";

type NewPinEntryProps = { busy: boolean; error?: string | null; onChosen(pin: string): void };

/** A page's worth of keypad, which takes a unit's first PIN twice. */
export function NewPinEntry({ busy, error: refusal, onChosen }: NewPinEntryProps): ReactNode {
  const { t } = useTranslation();
  const { isRepeating, error, take } = useRepeatedPin(onChosen, refusal);
  return (
    <KeypadPanel
      title={isRepeating || busy ? t("pin.repeat") : t("pin.create")}
      text={t("pin.purpose.create")}
    >
      <Keypad message={error && <KeypadError>{error}</KeypadError>} busy={busy} onConfirm={take} />
    </KeypadPanel>
  );
}
