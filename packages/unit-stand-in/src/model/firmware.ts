import { MAX_TIMEOUT_SEC } from "@relay-control/unit-protocol";

export const FIRMWARES = ["standard", "bare", "newer", "minimal"] as const;
export type Firmware = (typeof FIRMWARES)[number];

export const LONGEST_KNOB_SEC = 3600;

export function maxKnobSec(firmware: Firmware): number {
  return firmware === "minimal" ? LONGEST_KNOB_SEC : MAX_TIMEOUT_SEC;
}
