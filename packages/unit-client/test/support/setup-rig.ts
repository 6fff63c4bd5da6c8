import { expect } from "vitest";

import { newRig, PIN } from "./rig";

export const HOME = ["Workshop", "relay-demo-1"];
export const UNCONFIRMED = { kind: "unconfirmed", obstacle: null };

const STEPS = ["scan", "pin", "wifi", "name"];

/** Setup of unit 1, taken as far as `stopAt` by a user who makes no mistake. */
export async function setupAt(stopAt, controls = {}, rig = newRig()) {
  const { time, phone } = rig;
  rig.control(controls);
  const setup = phone.client.startSetup();
  const step = () => setup.step.get();
  const wifi = () => setup.wifi?.state.get();
  const pinPrompt = () => setup.pinPrompter.prompt.get();
  const found = () => setup.scan.state.get().units;
  const typePin = async (pin) => {
    await time.finish(setup.pinPrompter.submit(pin));
    await time.until(() => pinPrompt() !== null || step().problem || wifi()?.phase === "choosing");
  };
  const join = (ssid, password) => time.finish(setup.wifi.join(ssid, password));

  const moves = [
    () => time.until(() => found().length > 0),
    async () => {
      void setup.choose(found()[0]);
      await time.until(() => pinPrompt() !== null);
    },
    () => typePin(PIN),
    async () => {
      await join(...HOME);
      await time.until(() => step().lan !== "checking");
    },
  ];
  for (const move of moves.slice(0, STEPS.indexOf(stopAt) + 1)) await move();
  return { ...rig, setup, step, wifi, pinPrompt, found, typePin, join };
}

export async function expectNothingLeft({ time, phone, prompt }) {
  await time.pass(0);
  expect(phone.radio.connectionCount).toBe(0);
  await time.pass(60_000);
  expect([phone.radio.connectionCount, time.pendingTimers, prompt()]).toEqual([0, 0, null]);
  expect([phone.storage.keys(), phone.client.unitIds.get()]).toEqual([[], []]);
}
