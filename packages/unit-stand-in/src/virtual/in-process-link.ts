import {
  decodeText,
  encodeText,
  LinkError,
  MAX_REPLY_BYTES,
  readReply,
  REPLY_DEADLINE_MS,
  sleep,
  type UnitLink,
} from "@relay-control/unit-protocol";

import { deliver, deliverOverWifi } from "../model/delivery";
import type { Origin, SimulatedUnit } from "../model/simulated-unit";

/** A link with no wire. The unit takes it for Wi-Fi, or for one Bluetooth connection. */
export function inProcessLink(unit: SimulatedUnit, posingAs: "wifi" | "bluetooth"): UnitLink {
  let wasDropped = false;
  const origin: Origin = posingAs === "wifi" ? "wifi" : { drop: () => void (wasDropped = true) };
  return {
    async send(request) {
      const isInReach =
        origin === "wifi" ? unit.isReachableOverWifi : unit.conditions.bluetooth === "up";
      if (!isInReach) throw new LinkError("dropped");
      const message = encodeText(JSON.stringify(request));
      wasDropped = false;
      const delivery = await (origin === "wifi"
        ? deliverOverWifi(unit, message)
        : deliver(unit, message, origin));
      if (wasDropped) throw new LinkError("dropped");
      if (delivery === "nothing") {
        await sleep(unit.clock, REPLY_DEADLINE_MS);
        throw new LinkError("silence");
      }
      if (delivery === "endless" || delivery.length > MAX_REPLY_BYTES) {
        throw new LinkError("badReply");
      }
      return readReply(request, decodeText(delivery));
    },
  };
}
