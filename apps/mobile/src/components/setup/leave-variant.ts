import type { FoundUnit } from "@relay-control/unit-client";

type LeaveVariant = "setup" | "setupJoining" | "setupAgain" | "joining";

/** Leaving setup costs a new unit its place on this phone. A saved one keeps it. */
export function leaveVariant({ savedName }: FoundUnit, isJoining: boolean): LeaveVariant {
  if (savedName === null) return isJoining ? "setupJoining" : "setup";
  return isJoining ? "joining" : "setupAgain";
}
