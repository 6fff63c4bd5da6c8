import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/ui/sheet";
import { cancelPin, submitPin, usePinPrompt } from "@/state/pin-prompt";

import { PinEntry } from "./pin-entry";

/** Open for as long as the client is waiting for a PIN. */
export function PinSheet(): ReactNode {
  const { t } = useTranslation();
  const prompt = usePinPrompt();
  if (!prompt) return null;
  return (
    <Sheet
      title={t("pin.enter")}
      text={t(`pin.purpose.${prompt.purpose.type}`, { name: prompt.unitName })}
      onDismiss={cancelPin}
    >
      <PinEntry prompt={prompt} onConfirm={submitPin} onCancel={cancelPin} />
    </Sheet>
  );
}
