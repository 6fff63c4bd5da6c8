import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PinPrompt } from "@relay-control/unit-client";

import { Sheet } from "@/components/ui/sheet";
import { Typography } from "@/components/ui/typography";
import { pinActionText, pinUnitsText } from "@/lib/pin-purpose-text";
import { cancelPin, skipPin, submitPin, usePinPrompt } from "@/state/pin-prompt";

import { Keypad, KeypadError } from "./keypad";
import { PinEntry, pinProblemText } from "./pin-entry";
import { useRepeatedPin } from "./use-repeated-pin";

type PromptProps = { prompt: PinPrompt };

function Purpose({ prompt }: PromptProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Typography testID="pin-purpose" className="-mt-3 text-center">
      {pinActionText(t, prompt.purpose)}
      <Typography tone="muted">{` · ${pinUnitsText(t, prompt)}`}</Typography>
    </Typography>
  );
}

function CheckedPinSheet({ prompt }: PromptProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("pin.enter")} onDismiss={cancelPin}>
      <Purpose prompt={prompt} />
      <PinEntry
        prompt={prompt}
        onConfirm={submitPin}
        onCancel={cancelPin}
        onSkip={prompt.canSkip ? skipPin : undefined}
      />
    </Sheet>
  );
}

function NewPinSheet({ prompt }: PromptProps): ReactNode {
  const { t } = useTranslation();
  const refusal = prompt.problem && pinProblemText(t, prompt.problem);
  const { isRepeating, error, take } = useRepeatedPin(submitPin, refusal);
  return (
    <Sheet title={t(isRepeating ? "pin.repeat" : "pin.newPin")} onDismiss={cancelPin}>
      <Purpose prompt={prompt} />
      <Keypad
        message={error && <KeypadError>{error}</KeypadError>}
        busy={prompt.checking}
        onConfirm={take}
        onCancel={cancelPin}
      />
    </Sheet>
  );
}

/** Open while the client waits for a PIN. Each question gets a new sheet, with no digits in it. */
export function PinSheet(): ReactNode {
  const prompt = usePinPrompt();
  if (!prompt) return null;
  const PromptSheet = prompt.purpose.type === "newPin" ? NewPinSheet : CheckedPinSheet;
  return <PromptSheet key={prompt.id} prompt={prompt} />;
}
