import type { TFunction } from "i18next";

import type { ActionResult, Obstacle, WifiFailure } from "@relay-control/unit-client";

import { failureText } from "./failure-text";
import { visibleSsid } from "./visible-ssid";

export function currentNetworkText(t: TFunction, ssid: string | null | undefined): string {
  return ssid ? t("wifi.current", { ssid: visibleSsid(ssid) }) : t("wifi.currentUnnamed");
}

export function obstacleText(t: TFunction, obstacle: Obstacle): string {
  return obstacle.kind === "needsPin" ? t("wifi.failure.needsPin") : failureText(t, obstacle);
}

/** `ssid` is the network that was tried. */
export function wifiFailureText(t: TFunction, failure: WifiFailure, ssid = ""): string {
  const names = { ssid: visibleSsid(ssid) };
  switch (failure.kind) {
    case "WRONG_PASSWORD":
    case "NOT_FOUND":
    case "TIMEOUT":
    case "noAddress":
    case "needsSetup":
      return t(`wifi.failure.${failure.kind}`, names);
    case "unconfirmed":
      return failure.obstacle
        ? `${t("wifi.failure.unknown", names)} ${obstacleText(t, failure.obstacle)}`
        : t("wifi.failure.unconfirmed", names);
    default:
      return failureText(t, failure);
  }
}

/** What is particular to a join in its result. Null where the wording of any action serves. */
export function joinResultText(t: TFunction, result: ActionResult): string | null {
  const { action, outcome, failure, joinProblem } = result;
  if (action.type !== "changeWifi") return null;
  if (outcome === "done") return currentNetworkText(t, action.ssid);
  if (joinProblem === "notReachable") {
    return `${currentNetworkText(t, action.ssid)} ${t("wifi.notReachable")}`;
  }
  if (joinProblem) return wifiFailureText(t, { kind: joinProblem }, action.ssid);
  if (outcome !== "unconfirmed") return null;
  return wifiFailureText(t, { kind: outcome, obstacle: failure ?? null }, action.ssid);
}
