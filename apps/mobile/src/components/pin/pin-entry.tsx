import type { TFunction } from "i18next";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PinProblem, PinPrompt } from "@relay-control/unit-client";

import { Typography } from "@/components/ui/typography";
import { useSecondsLeft } from "@/hooks/use-seconds-left";
import { vibrateError } from "@/lib/haptics";
import { minutesAndSeconds } from "@/lib/time-format";

import { Keypad, KeypadError } from "./keypad";

export function pinProblemText(t: TFunction, problem: PinProblem): string {
  if (problem.kind === "wrong") {
    return problem.triesLeft === undefined
      ? t("pin.wrong")
      : t("pin.wrongWithTries", { count: problem.triesLeft });
  }
  return problem.kind === "unreachable"
    ? `${t("pin.notSent")} ${t(`bluetooth.${problem.bluetooth}`)}`
    : t(`pin.${problem.kind}`);
}

type PinEntryProps = { prompt: PinPrompt; onConfirm(pin: string): void; onCancel?: () => void };

/** A keypad for a PIN that the unit checks, with its verdict. */
export function PinEntry({ prompt, onConfirm, onCancel }: PinEntryProps): ReactNode {
  const { t } = useTranslation();
  const { checking, problem, lockedUntil } = prompt;
  const lockSeconds = useSecondsLeft(lockedUntil);
  const hasFailed = !checking && (problem !== null || lockedUntil !== null);

  useEffect(() => {
    if (hasFailed) vibrateError();
  }, [hasFailed]);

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
      message={message}
      busy={checking}
      locked={lockSeconds > 0}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
