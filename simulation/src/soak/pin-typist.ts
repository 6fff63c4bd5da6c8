import type { PinDesk, PinPrompt } from "@relay-control/unit-client";
import type { SimulatedUnit } from "@relay-control/unit-stand-in";

import type { PhoneJudge } from "./phone-judge";
import { PINS, type Scene } from "./scene";
import { toTryPin } from "./wish";

/** One move at an open PIN sheet: mostly the right PIN, sometimes another, sometimes Cancel. */
export function answerPinSheet(
  { dice }: Scene,
  judge: PhoneJudge,
  desk: PinDesk,
  prompt: PinPrompt,
  unit: SimulatedUnit,
): void {
  if (dice.chance(prompt.checking ? 2 : prompt.problem || prompt.lockedUntil ? 30 : 6)) {
    judge.excuseDelay();
    return desk.cancel();
  }
  if (prompt.checking) return;
  const pin = (dice.chance(85) && unit.guard.pin) || dice.pick(PINS);
  judge.renew(unit, 1);
  const typed = judge.open(unit, toTryPin(pin, prompt.purpose === "create"));
  // The sheet closes in the instant of the verdict, before the waiting action moves on.
  const stopWaiting = desk.prompt.subscribe(() => {
    if (desk.prompt.get()?.checking) return;
    stopWaiting();
    judge.close(typed, "answered");
    judge.renew(unit, 0);
  });
  void desk.submit(pin).then(() => {
    stopWaiting();
    if (judge.wishes.has(typed)) judge.close(typed, "answered");
  });
}
