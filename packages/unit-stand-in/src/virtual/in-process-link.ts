import {
  LinkFault,
  MAX_REPLY_BYTES,
  readReply,
  REPLY_DEADLINE_MS,
  sleep,
  utf8Length,
  type UnitLink,
} from "@relay-control/unit-protocol";

import { deliver, deliverOverWifi } from "../model/delivery";
import type { Origin, SimulatedUnit } from "../model/simulated-unit";

/** A link with no wire. The unit takes it for Wi-Fi, or for one Bluetooth connection. */
export function inProcessLink(unit: SimulatedUnit, posingAs: "wifi" | "bluetooth"): UnitLink {
  const origin: Origin = posingAs === "wifi" ? "wifi" : { drop: () => {} };
  return {
    async send(request) {
      const isInReach = origin === "wifi" ? unit.network : unit.conditions.bluetooth === "up";
      if (!isInReach) throw new LinkFault("dropped");
      const text = JSON.stringify(request);
      const delivery = await (origin === "wifi"
        ? deliverOverWifi(unit, text)
        : deliver(unit, text, origin));
      if (delivery === "nothing") {
        await sleep(unit.clock, REPLY_DEADLINE_MS);
        throw new LinkFault("silence");
      }
      if (delivery === "endless" || utf8Length(delivery.text) > MAX_REPLY_BYTES) {
        throw new LinkFault("badReply");
      }
      return readReply(request, delivery.text);
    },
  };
}
