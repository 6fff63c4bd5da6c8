import { VirtualTime } from "@relay-control/simulation";
import { decodeText, encodeText, NO_SCHEDULE } from "@relay-control/unit-protocol";

import { applyControls, inspect, Site } from "../../src";
import { deliver } from "../../src/model/delivery";

export const PIN = "2468";
export const OK = { ok: true };
export const INVALID = { err: "INVALID" };
export const BAD_TOKEN = { err: "BAD_TOKEN" };

export const setChannel = (fields) => ({
  op: "setChannel",
  ch: 2,
  mode: "AC_OFF",
  timeoutSource: "VIRTUAL",
  timeoutSec: 0,
  schedule: NO_SCHEDULE,
  ...fields,
});

/** One unit under virtual time, spoken to in raw JSON. */
export function unitRig(controls = { pin: PIN }) {
  const time = new VirtualTime();
  const site = new Site(time, [{ ip: "192.168.1.11", port: 80 }]);
  const unit = site.unit(1);
  const control = (more) => applyControls(site, unit, more);
  const speaker = (origin) => async (request) => {
    const text = typeof request === "string" ? request : JSON.stringify(request);
    const reply = await time.finish(deliver(unit, encodeText(text), origin));
    return reply === "nothing" ? reply : JSON.parse(decodeText(reply));
  };
  const wifi = speaker("wifi");
  control(controls);
  return {
    time,
    site,
    unit,
    control,
    wifi,
    look: () => inspect(unit),
    connect: () => speaker({ drop() {} }),
    signIn: async () => (await wifi({ op: "auth", pin: PIN })).token,
  };
}
