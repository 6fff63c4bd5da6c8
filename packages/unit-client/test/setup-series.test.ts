import { expect, test } from "vitest";

import { newRig, PIN } from "./support/rig";
import { HOME, setupAt } from "./support/setup-rig";

const PUMP = { channels: { 2: { name: "Pump", mode: "MANUAL" } } };

/** Unit 1 is saved as "Barn", and setup goes on. */
async function series({ first = {}, second = {}, isBluetoothOnly = false } = {}) {
  const rig = await setupAt(isBluetoothOnly ? "wifi" : "name", first, newRig(3));
  const { setup, time, found, pinPrompt, step, wifi } = rig;
  if (isBluetoothOnly) setup.useBluetoothOnly();
  const firstId = setup.save("Barn");
  rig.control(second, 2);
  const chooseUnit = async (number) => {
    const row = () => found().find(({ id }) => id === `stand-in-${number}`);
    setup.backToScan();
    await time.until(row);
    void setup.choose(row());
    await time.until(pinPrompt);
  };
  const repeat = async () => {
    await time.finish(setup.repeatPinAndNetwork());
    await time.until(() => pinPrompt() || step().name === "name" || wifi()?.phase === "choosing");
  };
  await chooseUnit(2);
  return { ...rig, firstId, chooseUnit, repeat, offer: () => setup.repeatOffer.get() };
}

test.each([{}, { firmware: "minimal" }, { pin: PIN }])(
  "one tap gives the next units (%j) the same PIN and network, and nothing is stored",
  async (second) => {
    const { setup, offer, repeat, chooseUnit, look, count, stored } = await series({ second });
    expect(offer()).toEqual({ unitName: "Barn", network: { ssid: "Workshop" } });
    await repeat();
    setup.save("Shed");
    await chooseUnit(3);
    await repeat();
    for (const number of [2, 3]) expect(look(number)).toMatchObject({ pin: PIN, ssid: "Workshop" });
    expect([count("wifiScan", 3), count("wifiSet", 2)]).toEqual([0, second.pin ? 0 : 1]);
    expect(stored()).not.toMatch(new RegExp(`"${PIN}|${HOME[1]}`));
  },
);

test("Bluetooth only is repeated too", async () => {
  const { repeat, step, look } = await series({ isBluetoothOnly: true });
  await repeat();
  expect([step().name, step().address, look(2).pin]).toEqual(["name", null, PIN]);
});

test("a unit with another PIN costs one try, and is not moved to the network unasked", async () => {
  const { setup, repeat, pinPrompt, typePin, count, time, step } = await series({
    second: { pin: "1357", wifi: "down" },
  });
  await repeat();
  expect(pinPrompt().problem).toEqual({ kind: "wrong", triesLeft: 4 });
  await typePin("1357");
  expect(count("wifiSet", 2)).toBe(0);
  setup.repeatNetwork();
  await time.until(() => step().name === "name");
});

test.each([
  ["came with", { pin: "1357" }, "Barn", PIN],
  ["came with, on minimal firmware", { pin: "1357", firmware: "minimal" }, "Barn", PIN],
  ["was given", {}, "Shed", "1357"],
])("after another PIN that a unit %s", async (_, second, unitName, pin) => {
  const { setup, typePin, time, wifi, step, chooseUnit, offer, repeat, look } = await series({
    second,
  });
  await typePin("1357");
  await time.until(() => wifi()?.phase === "choosing");
  if (second.pin) setup.wifi.keepCurrentNetwork();
  else setup.repeatNetwork();
  await time.until(() => step().name === "name");
  setup.save("Shed");
  await chooseUnit(3);
  expect(offer()).toEqual({ unitName, network: { ssid: "Workshop" } });
  await repeat();
  expect(look(3)).toMatchObject({ pin, ssid: "Workshop" });
});

test("a network that this unit can't see is told, above the ones that it can", async () => {
  const networks = [{ ssid: "Yard", rssi: -50, password: "" }];
  const { repeat, wifi, time } = await series({ second: { networks } });
  await repeat();
  await time.until(() => wifi().networks.length === 1);
  expect(wifi()).toMatchObject({ failure: { kind: "NOT_FOUND" }, attempt: { ssid: "Workshop" } });
});

test.each([
  [299_000, true],
  [300_000, false],
])("after %i ms in the background, the secrets are kept: %s", async (awayMs, isKept) => {
  const { setup, phone, time, offer, pinPrompt, look } = await series();
  phone.foreground.set(false);
  await time.pass(awayMs);
  phone.foreground.set(true);
  await time.until(pinPrompt);
  await time.finish(setup.repeatPinAndNetwork());
  expect([offer() !== null, look(2).pin]).toEqual([isKept, isKept ? PIN : null]);
});

test("they also go in an app that was frozen meanwhile, and the Wi-Fi step starts over", async () => {
  const { phone, phoneClock, time, offer, typePin, pinPrompt } = await series();
  await typePin(PIN);
  phone.foreground.set(false);
  phoneClock.offsetMs += 300_000;
  phone.foreground.set(true);
  expect(offer()).toBeNull();
  await time.until(pinPrompt, 3000);
});

test("they go when setup is left", async () => {
  const { setup, offer, phone } = await series();
  setup.close();
  expect([offer(), phone.client.startSetup().repeatOffer.get()]).toEqual([null, null]);
});

test("the last configured unit's channels are offered, and none is written unasked", async () => {
  const { setup, repeat, step, firstId, chooseUnit, count } = await series({ first: PUMP });
  const copy = { sourceId: firstId, sourceName: "Barn", isSuggested: true };
  await repeat();
  expect(step().copy).toEqual(copy);
  setup.save("Left as it came");
  await chooseUnit(3);
  await repeat();
  expect(step().copy).toEqual(copy);
  expect(count("setChannel", 2) + count("setManual", 2)).toBe(0);
});

test.each([
  ["factory settings", {}, PUMP],
  ["the same settings", PUMP, PUMP],
])("no copy of %s is offered", async (_, first, second) => {
  const { repeat, step } = await series({ first, second });
  await repeat();
  expect(step().copy).toBeNull();
});

test("a new run of setup offers the copy without suggesting it", async () => {
  const rig = await series({ first: PUMP });
  rig.setup.close();
  const { step } = await setupAt("name", {}, rig);
  expect(step().copy).toEqual({ sourceId: rig.firstId, sourceName: "Barn", isSuggested: false });
});
