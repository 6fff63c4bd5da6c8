import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { vibrateError } from "@/lib/haptics";

import { Keypad, KeypadError } from "./keypad";
import { KeypadPanel } from "./keypad-panel";

type NewPinEntryProps = { busy: boolean; error?: string | null; onChosen(pin: string): void };

/** Takes a new PIN twice. */
export function NewPinEntry({ busy, error, onChosen }: NewPinEntryProps): ReactNode {
  const { t } = useTranslation();
  const [first, setFirst] = useState<string | null>(null);
  const [didDiffer, setDidDiffer] = useState(false);

  const take = (pin: string): void => {
    const differs = first !== null && pin !== first;
    setFirst(first === null ? pin : null);
    setDidDiffer(differs);
    if (differs) vibrateError();
    else if (first !== null) onChosen(pin);
  };
  const message = didDiffer ? t("pin.mismatch") : first === null && error;
  return (
    <KeypadPanel
      title={first === null && !busy ? t("pin.create") : t("pin.repeat")}
      text={t("pin.purpose.create")}
    >
      <Keypad
        message={message ? <KeypadError>{message}</KeypadError> : null}
        busy={busy}
        onConfirm={take}
      />
    </KeypadPanel>
  );
}
