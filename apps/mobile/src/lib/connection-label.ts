import type { ConnectionStatus, UnitSnapshot } from "@relay-control/unit-client";

/** The word for how a unit stands. `notConnected` is offline through no fault. */
export type ConnectionLabel = ConnectionStatus | "busy" | "notConnected" | "nearby" | "bluetooth";

export function connectionLabel(unit: UnitSnapshot): ConnectionLabel {
  if (unit.link === "bluetooth") return "bluetooth";
  if (unit.connection !== "offline" && unit.connection !== "checking") return unit.connection;
  if (unit.wifiProblem === "busy" || unit.bluetooth === "busy") return "busy";
  return unit.connection === "offline" && !unit.isFault ? "notConnected" : unit.connection;
}

/** A row has no banner and no age, so its one word also tells of a missed poll and of range. */
export function rowLabel(unit: UnitSnapshot): ConnectionLabel {
  const hasMissedPoll = unit.link === "wifi" && unit.isOverdue && unit.wifiProblem !== "late";
  const label = hasMissedPoll ? "checking" : connectionLabel(unit);
  const isUnanswered = ["offline", "checking", "notConnected"].includes(label);
  return isUnanswered && unit.isNearby ? "nearby" : label;
}
