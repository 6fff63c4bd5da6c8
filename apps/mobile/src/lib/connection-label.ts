import type { ConnectionStatus, UnitSnapshot } from "@relay-control/unit-client";

/** The word for how a unit stands. `notConnected` is offline through no fault. */
export type ConnectionLabel = ConnectionStatus | "busy" | "notConnected" | "nearby" | "bluetooth";

export function connectionLabel(unit: UnitSnapshot): ConnectionLabel {
  if (unit.link === "bluetooth") return "bluetooth";
  if (unit.connection !== "offline" && unit.connection !== "checking") return unit.connection;
  if (unit.wifiProblem === "busy" || unit.bluetooth === "busy") return "busy";
  if (unit.isNearby) return "nearby";
  return unit.connection === "offline" && !unit.isFault ? "notConnected" : unit.connection;
}
