import type { WifiJoin } from "@relay-control/unit-client";

import type { TrackedUnit } from "../records/tracked-unit";
import { toJoin } from "../users/goals";
import type { AppDriver } from "./app-driver";
import { answerPinSheet } from "./pin-sheet";

/** A walk through several screens, one move at a time. */
export type UserFlow = {
  /** False once there is nothing left to do. */
  move(): boolean;
  leave(): void;
};

function pickNetwork(app: AppDriver, unit: TrackedUnit, wifi: WifiJoin): void {
  const { random } = app.phone.run;
  if (wifi.state.get().phase !== "choosing") return;
  if (random.chance(30)) return wifi.keepCurrentNetwork();
  const { ssid, password } = random.pick(unit.device.wifi.accessPoints);
  const pass = random.chance(75) ? password : "not-the-password";
  app.track(unit, toJoin(ssid, pass), async () => {
    await wifi.join(ssid, pass);
    return wifi.state.get().phase === "joined" ? "done" : "unknown";
  });
}

export function changeWifi(app: AppDriver, unit: TrackedUnit): UserFlow {
  const wifi = app.controller(unit)!.changeWifi();
  return {
    move() {
      pickNetwork(app, unit, wifi);
      return !["joined", "abandoned", "blocked"].includes(wifi.state.get().phase);
    },
    leave: () => wifi.close(),
  };
}

export function addUnit(app: AppDriver, unit: TrackedUnit, onAdded: () => void): UserFlow {
  const { process, phone } = app;
  process.isInSetup = true;
  const setup = app.client.startSetup();
  const isBluetoothOnly = phone.run.random.chance(25);
  const finish = (): string => setup.finish(unit.device.advertisedName);
  const move = (): boolean => {
    if (answerPinSheet(app, setup.pinPrompter, unit)) return true;
    const step = setup.step.get();
    const found = setup.scan.state.get().units.find(({ id }) => id === unit.device.bleId);
    if (step.name === "scan" && found) void setup.choose(found);
    else if (step.name === "pin" && step.problem) setup.backToScan();
    else if (step.name === "wifi" && isBluetoothOnly) setup.useBluetoothOnly();
    else if (step.name === "wifi") pickNetwork(app, unit, setup.wifi!);
    else if (step.name === "name" && process.allowingStorageFaults(finish)) {
      onAdded();
      return false;
    }
    return true;
  };
  const leave = (): void => {
    setup.close();
    process.isInSetup = false;
  };
  return { move, leave };
}
