import type { TFunction } from "i18next";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PinProblem, PinPrompt } from "@relay-control/unit-client";

import { Typography } from "@/components/ui/typography";
import { useSecondsLeft } from "@/hooks/use-seconds-left";
import { failureText } from "@/lib/failure-text";
import { vibrateError } from "@/lib/haptics";
import { minutesAndSeconds } from "@/lib/time-format";

import { Keypad, KeypadError } from "./keypad";

export function pinProblemText(t: TFunction, problem: PinProblem): string {
  switch (problem.kind) {
    case "wrong":
      return problem.triesLeft === undefined
        ? t("pin.wrong")
        : t("pin.wrongWithTries", { count: problem.triesLeft });
    case "malformed":
    case "samePin":
      return t(`pin.${problem.kind}`);
    case "noAnswer":
    case "refused":
      return `${failureText(t, problem)} ${t("pin.enterAgain")}`;
    default:
      return failureText(t, problem);
  }
}

type PinEntryProps = {
  prompt: PinPrompt;
  onConfirm(pin: string): void;
  onCancel?: () => void;
  onSkip?: () => void;
};

/** A keypad for a PIN that the unit checks, with its verdict. */
export function PinEntry({ prompt, ...actions }: PinEntryProps): ReactNode {
  const { t } = useTranslation();
  const { checking, problem, lockedUntil } = prompt;
  const lockSeconds = useSecondsLeft(lockedUntil);
  const hasFailed = !checking && (problem !== null || lockedUntil !== null);

  useEffect(() => {
    if (hasFailed) vibrateError();
  }, [hasFailed]);

  const renewalHint = prompt.isRenewal && (
    <Typography variant="small" tone="muted" className="text-center">
      {t("pin.renewal")}
    </Typography>
  );
  const message =
    lockSeconds > 0 ? (
      <>
        <KeypadError>{t("pin.locked")}</KeypadError>
        <Typography variant="value" tone="warning" className="text-center">
          {t("pin.lockedFor", { time: minutesAndSeconds(lockSeconds) })}
        </Typography>
      </>
    ) : (
      problem && <KeypadError>{pinProblemText(t, problem)}</KeypadError>
    );
  return (
    <Keypad
      key={prompt.id}
      message={message || renewalHint}
      busy={checking}
      locked={lockSeconds > 0}
      {...actions}
    />
  );
}
