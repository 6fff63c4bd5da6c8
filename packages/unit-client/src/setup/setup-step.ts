import type { UnitAddress } from "@relay-control/unit-protocol";

import type { Failure } from "../errors";
import type { LanStatus } from "./lan-check";
import type { FoundUnit } from "./unit-scan";

/** A saved unit whose channels could be copied. It is suggested for a new unit in a series. */
export type CopyOffer = { sourceId: string; sourceName: string; isSuggested: boolean };

export type SetupStep =
  | { name: "scan" }
  /** With no problem and no prompt, it is still connecting. */
  | { name: "pin"; unit: FoundUnit; problem: Failure | null }
  | { name: "wifi"; unit: FoundUnit }
  | {
      name: "name";
      unit: FoundUnit;
      /** These three are null for Bluetooth only, which has no LAN to check. */
      address: UnitAddress | null;
      ssid: string | null;
      lan: LanStatus | null;
      /** Its id and its address on this phone, if it is being added again. */
      saved: { id: string; ip: string | null } | null;
      copy: CopyOffer | null;
    }
  | { name: "saved"; unitId: string };
