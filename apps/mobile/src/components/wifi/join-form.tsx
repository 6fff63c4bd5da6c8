import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { validateSsid, validateWifiPassword } from "@relay-control/unit-client";
import {
  MAX_SSID_BYTES,
  MAX_WIFI_PASSWORD_BYTES,
  type WifiNetwork,
} from "@relay-control/unit-protocol";

import { ConfirmRow } from "@/components/ui/confirm-row";
import { IconButton } from "@/components/ui/icon-button";
import { Typography } from "@/components/ui/typography";
import { VerbatimField } from "@/components/ui/verbatim-field";
import { visibleSsid } from "@/lib/visible-ssid";

export type JoinTarget = WifiNetwork | "hidden";

type JoinFormProps = {
  target: JoinTarget;
  onJoin(ssid: string, password: string): void;
  onCancel(): void;
};

/** The password lives in this component alone, and goes when it does. */
export function JoinForm({ target, onJoin, onCancel }: JoinFormProps): ReactNode {
  const { t } = useTranslation();
  const [typedSsid, setTypedSsid] = useState("");
  const [password, setPassword] = useState("");
  const [isRevealed, setIsRevealed] = useState(false);
  const [wasTried, setWasTried] = useState(false);
  const isHidden = target === "hidden";
  const ssid = isHidden ? typedSsid : target.ssid;
  const nameProblem = validateSsid(ssid);
  const passwordProblem = validateWifiPassword(password, !isHidden && target.secured);
  const isShown = (problem: string | null): boolean => problem !== "empty" || wasTried;

  const join = (): void => {
    setWasTried(true);
    if (!nameProblem && !passwordProblem) onJoin(ssid, password);
  };
  const nameError =
    nameProblem && isShown(nameProblem)
      ? t(`wifi.ssid.${nameProblem}`, { max: MAX_SSID_BYTES })
      : null;
  return (
    <>
      {isHidden ? (
        <VerbatimField
          label={t("wifi.ssid.label")}
          value={typedSsid}
          error={nameError}
          onChangeText={setTypedSsid}
        />
      ) : (
        <Typography variant="strong">
          {nameError ?? t("wifi.joinNamed", { ssid: visibleSsid(ssid) })}
        </Typography>
      )}
      {(isHidden || target.secured) && (
        <VerbatimField
          label={isHidden ? t("wifi.password.optional") : t("wifi.password.label")}
          value={password}
          error={
            passwordProblem && isShown(passwordProblem)
              ? t(`wifi.password.${passwordProblem}`, { max: MAX_WIFI_PASSWORD_BYTES })
              : null
          }
          secureTextEntry={!isRevealed}
          importantForAutofill="no"
          onChangeText={setPassword}
          onSubmitEditing={join}
          accessory={
            <IconButton
              bare
              repeatable
              icon={isRevealed ? "hide" : "show"}
              label={isRevealed ? t("wifi.password.hide") : t("wifi.password.show")}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          }
        />
      )}
      <ConfirmRow label={t("wifi.join")} onPress={join} onCancel={onCancel} />
    </>
  );
}
