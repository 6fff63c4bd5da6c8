import type { SetupFlow, UnitOwner, WifiJoin } from "@relay-control/unit-client";
import type { SimulatedUnit } from "@relay-control/unit-stand-in";

import type { PhoneJudge } from "./phone-judge";
import { answerPinSheet } from "./pin-typist";
import type { Scene } from "./scene";
import { toJoin } from "./wish";

/** A walk through several screens, one move at a time. */
export type Errand = {
  unit: SimulatedUnit;
  /** False once there is nothing left to do. */
  move(): boolean;
  leave(): void;
};

function pickNetwork(
  { dice }: Scene,
  judge: PhoneJudge,
  unit: SimulatedUnit,
  wifi: WifiJoin,
): void {
  if (wifi.state.get().phase !== "choosing") return;
  if (dice.chance(30)) return wifi.keepCurrentNetwork();
  const { ssid, password } = dice.pick(unit.station.accessPoints);
  const pass = dice.chance(80) ? password : "not-the-password";
  const wish = judge.open(unit, toJoin(ssid, pass));
  void wifi
    .join(ssid, pass)
    .then(() => judge.close(wish, wifi.state.get().phase === "joined" ? "done" : "failed"));
}

export function changeWifi(
  scene: Scene,
  judge: PhoneJudge,
  unit: SimulatedUnit,
  owner: UnitOwner,
): Errand {
  const wifi = owner.changeWifi();
  return {
    unit,
    move() {
      pickNetwork(scene, judge, unit, wifi);
      return !["joined", "abandoned"].includes(wifi.state.get().phase);
    },
    leave: () => wifi.close(),
  };
}

export function addUnit(
  scene: Scene,
  judge: PhoneJudge,
  unit: SimulatedUnit,
  setup: SetupFlow,
  onAdded: () => void,
): Errand {
  const move = (): boolean => {
    const step = setup.step.get();
    const prompt = setup.pinDesk.prompt.get();
    const found = setup.scan.state.get().units.find(({ id }) => id === unit.bleId);
    if (prompt) answerPinSheet(scene, judge, setup.pinDesk, prompt, unit);
    else if (step.name === "scan" && found) void setup.choose(found);
    else if (step.name === "pin" && step.problem) setup.backToScan();
    else if (step.name === "wifi") pickNetwork(scene, judge, unit, setup.wifi!);
    else if (step.name === "name") {
      setup.finish(unit.advertisedName);
      onAdded();
      return false;
    }
    return true;
  };
  return { unit, move, leave: () => setup.close() };
}
