import { useEffect } from "react";

import { toAsciiDigits } from "@/lib/digits";

import type { DigitKeys } from "./use-digit-keys";

export function useDigitKeys({ onDigit, onErase, onConfirm }: DigitKeys): void {
  useEffect(() => {
    const onKey = ({ key, target }: KeyboardEvent): void => {
      const digit = toAsciiDigits(key);
      if (/^\d$/.test(digit)) onDigit(digit);
      else if (key === "Backspace") onErase();
      // On a button, Enter presses that button.
      else if (key === "Enter" && !(target instanceof HTMLButtonElement)) onConfirm();
    };
    addEventListener("keydown", onKey);
    return () => removeEventListener("keydown", onKey);
  }, [onDigit, onErase, onConfirm]);
}
