import { useEffect } from "react";

import type { DigitKeys } from "./use-digit-keys";

export function useDigitKeys({ onDigit, onErase, onConfirm }: DigitKeys): void {
  useEffect(() => {
    const onKey = ({ key, target }: KeyboardEvent): void => {
      if (/^[0-9]$/.test(key)) onDigit(key);
      else if (key === "Backspace") onErase();
      // On a button, Enter presses that button.
      else if (key === "Enter" && !(target instanceof HTMLButtonElement)) onConfirm();
    };
    addEventListener("keydown", onKey);
    return () => removeEventListener("keydown", onKey);
  }, [onDigit, onErase, onConfirm]);
}
