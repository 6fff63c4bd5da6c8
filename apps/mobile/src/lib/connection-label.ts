import type { ConnectionStatus, UnitSnapshot } from "@relay-control/unit-client";

/** The word for how a unit stands. `notConnected` is offline through no fault. */
export type ConnectionLabel = ConnectionStatus | "busy" | "notConnected" | "nearby" | "bluetooth";

export function connectionLabel(unit: UnitSnapshot): ConnectionLabel {
  if (unit.link === "bluetooth") return "bluetooth";
  if (unit.connection !== "offline" && unit.connection !== "checking") return unit.connection;
  if (unit.wifiProblem === "busy" || unit.bluetooth === "busy") return "busy";
  return unit.connection === "offline" && !unit.isFault ? "notConnected" : unit.connection;
}

/** A slow reply is none, nor is a row's wait for its turn at a Bluetooth connection. */
function hasLostLink({ link, isOverdue, wifiProblem, bluetooth }: UnitSnapshot): boolean {
  return isOverdue && (link === "wifi" ? wifiProblem !== "late" : bluetooth !== "nearby");
}

/** A row has no banner and no age, so its one word also tells of a missed poll and of range. */
export function rowLabel(unit: UnitSnapshot): ConnectionLabel {
  const label = hasLostLink(unit) ? "checking" : connectionLabel(unit);
  const isUnanswered = ["offline", "checking", "notConnected"].includes(label);
  return isUnanswered && (unit.isNearby || unit.remedy === "enterPin") ? "nearby" : label;
}
