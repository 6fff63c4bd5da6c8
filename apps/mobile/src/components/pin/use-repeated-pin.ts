import { useState } from "react";
import { useTranslation } from "react-i18next";

import { vibrateError } from "@/lib/haptics";

type RepeatedPin = { isRepeating: boolean; error: string | null; take(pin: string): void };

/** Takes a new PIN twice. `refusal` is why the last one chosen would not do. */
export function useRepeatedPin(
  onChosen: (pin: string) => void,
  refusal?: string | null,
): RepeatedPin {
  const { t } = useTranslation();
  const [first, setFirst] = useState<string | null>(null);
  const [didDiffer, setDidDiffer] = useState(false);
  const isRepeating = first !== null;
  return {
    isRepeating,
    error: didDiffer ? t("pin.mismatch") : (!isRepeating && refusal) || null,
    take(pin) {
      const differs = isRepeating && pin !== first;
      setFirst(isRepeating ? null : pin);
      setDidDiffer(differs);
      if (differs) vibrateError();
      else if (isRepeating) onChosen(pin);
    },
  };
}
