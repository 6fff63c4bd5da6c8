import { VirtualTime } from "@relay-control/simulation";
import {
  applyControls,
  inspect,
  Site,
  TYPICAL_LINK,
  virtualFetch,
} from "@relay-control/unit-stand-in";

import { checkUnit } from "../../src/check-unit";
import { RecordingLink } from "../../src/recording-link";

export const PIN = "2468";
export const PUMP = {
  name: "Pump",
  mode: "AC_OFF",
  manualOn: true,
  timeoutSec: 120,
  schedule: { enabled: true, days: 31, start: "06:00", end: "21:30" },
};

/** The check against two units under virtual time. It opens no socket. */
export function checkRig(controls = {}) {
  const time = new VirtualTime();
  const addresses = [11, 12].map((host) => ({ ip: `192.168.1.${host}`, port: 80 }));
  const site = new Site(time, addresses);
  const control = (more, n = 1) => applyControls(site, site.unit(n), more);
  control({ pin: PIN, time: "2026-03-02T12:00:00", channels: { 2: PUMP }, advanceSec: 600 });
  control({ pin: PIN }, 2);
  control(controls);

  const interruption = new AbortController();
  async function run({ fetch = (send) => send, ...options } = {}) {
    const lines = [];
    const checked = checkUnit({
      link: new RecordingLink(addresses[0], fetch(virtualFetch(site, TYPICAL_LINK)), time),
      askPin: async () => PIN,
      print: (line) => lines.push(line),
      signal: interruption.signal,
      ...options,
    });
    const exitCode = await time.finish(checked, 300_000);
    const marked = (verdict) =>
      lines.filter((line) => line.startsWith(verdict)).map((line) => line.slice(7));
    return { exitCode, text: lines.join("\n"), copes: marked("copes"), failures: marked("FAIL") };
  }
  return {
    time,
    control,
    run,
    interruption,
    unit: site.unit(1),
    look: (n = 1) => inspect(site.unit(n)),
  };
}
