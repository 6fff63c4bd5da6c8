import type { AppDriver } from "../app/app-driver";
import type { Interruption } from "../records/tracked-phone";
import type { LastingFaults } from "./lasting-faults";

const FAULTS = { offWifi: 2, radioOff: 1, background: 4, clock: 2, storage: 3 };
const CLOCK_STEPS_MS = [-3_600_000, -90_000, -5000, 5000, 90_000, 3_600_000];
const LONGEST_BACKGROUND_MS = 150_000;

/** Makes one thing go wrong with a phone. */
export function strikePhone(app: AppDriver, lasting: LastingFaults): void {
  const { phone } = app;
  const { random, trace } = phone.run;
  const { wifi, radio, foreground } = phone.device;
  const fault: Interruption["kind"] = random.weighted(FAULTS);
  const isOngoing = phone.interruptions.some(
    ({ kind, until }) => kind === fault && until === Infinity,
  );
  if (isOngoing) return;

  trace?.(`${phone.name} has the fault ${fault}`);
  const end = phone.interrupt(fault);
  const cureLater = (cure: () => void, longestMs?: number): void =>
    lasting.add(() => {
      trace?.(`${phone.name}'s fault ${fault} ends`);
      end();
      cure();
    }, longestMs);

  switch (fault) {
    case "offWifi":
      wifi.set(false);
      return cureLater(() => wifi.set(true));
    case "radioOff":
      radio.setState("off");
      return cureLater(() => radio.setState("ready"));
    case "background":
      foreground.set(false);
      if (random.chance(70)) app.process.suspension.suspend();
      return cureLater(() => {
        app.process.suspension.resume();
        foreground.set(true);
      }, LONGEST_BACKGROUND_MS);
    case "clock":
      phone.clockOffsetMs += random.pick(CLOCK_STEPS_MS);
      trace?.(`${phone.name}'s clock is ${phone.clockOffsetMs} ms ahead`);
      return end();
    case "storage":
      phone.storageFailures[random.pick(["read", "write", "remove"] as const)] = random.pick([
        30, 100,
      ]);
      return cureLater(() => (phone.storageFailures = { read: 0, write: 0, remove: 0 }));
  }
}
