import type { PinPrompter } from "@relay-control/unit-client";

import { checkLock } from "../checks/screen-checker";
import type { TrackedUnit } from "../records/tracked-unit";
import { PINS } from "../run-context";
import { toTypePin } from "../users/goals";
import type { AppDriver } from "./app-driver";

/**
 * One move at a PIN sheet, if it is open: mostly the right PIN, sometimes another, a pause, Skip
 * or Cancel.
 */
export function answerPinSheet(app: AppDriver, prompter: PinPrompter, unit?: TrackedUnit): boolean {
  const prompt = prompter.prompt.get();
  if (!prompt) return false;
  const { phone } = app;
  const { random, trace, now } = phone.run;
  const { purpose, checking, problem, lockedUntil, canSkip } = prompt;
  if (lockedUntil !== null) checkLock(phone, lockedUntil - app.client.clock.now());
  if (random.chance(checking ? 2 : problem || lockedUntil !== null ? 25 : 4)) {
    const skips = canSkip && random.chance(70);
    trace?.(`${phone.name} ${skips ? "skips" : "cancels"} the PIN sheet for ${purpose.type}`);
    prompter[skips ? "skip" : "cancel"]();
    return true;
  }
  if (checking || random.chance(25)) return true;

  unit ??= app.unitNamed(prompt.unitName);
  const waiting = [...phone.running].filter((action) => action.unit === unit);
  for (const action of waiting) if (action.goal.kind !== "typePin") action.confirmedAt.push(now());
  if (purpose.type === "newPin") {
    void prompter.submit(waiting.find(({ goal }) => goal.newPin)!.goal.newPin!);
    return true;
  }
  const pin = (random.chance(85) && unit.device.access.pin) || random.pick(PINS);
  const goal = toTypePin(pin, purpose.type === "create");
  const round = purpose.type.startsWith("check") ? app.nearbyRound : null;
  // In a round of "Check nearby units", a PIN is for each of its units, until the round ends.
  if (round) {
    for (const one of round.units) app.track(one, goal, () => round.ended);
    void prompter.submit(pin);
  } else app.track(unit, goal, () => prompter.submit(pin));
  return true;
}
