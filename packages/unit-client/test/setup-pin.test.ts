import { expect, test } from "vitest";

import { PIN } from "./support/rig";
import { setupAt } from "./support/setup-rig";

test("a factory-fresh unit is read first, and gets a new PIN with its zeros", async () => {
  const { pinPrompt, typePin, look, step } = await setupAt("pin");
  expect([pinPrompt().purpose.type, look().received]).toEqual(["create", ["getConfig"]]);
  await typePin("0042");
  expect([look().pin, step().name]).toEqual(["0042", "wifi"]);
});

test("a unit with a PIN asks for it, shows the tries left, and locks", async () => {
  const { pinPrompt, typePin, time, step } = await setupAt("pin", { pin: PIN });
  expect(pinPrompt().purpose.type).toBe("setup");
  for (const triesLeft of [4, 3, 2, 1]) {
    await typePin("0000");
    expect(pinPrompt().problem).toEqual({ kind: "wrong", triesLeft });
  }
  await typePin("0000");
  expect(pinPrompt().lockedUntil).toBe(time.now() + 300_000);
  await time.pass(300_000);
  await typePin(PIN);
  expect(step().name).toBe("wifi");
});

test("a first PIN whose reply is lost is found to have taken", async () => {
  const { step, count } = await setupAt("wifi", {
    mishapNext: { op: "setPin", kind: "lostReply" },
  });
  expect([step().name, count("setPin")]).toEqual(["wifi", 1]);
});

test.each(["lostRequest", "notApplied"])("after a %s it is asked for anew", async (kind) => {
  const { pinPrompt, typePin, look } = await setupAt("wifi", {
    mishapNext: { op: "setPin", kind },
  });
  expect([pinPrompt().purpose.type, look().pin]).toEqual(["create", null]);
  expect(pinPrompt().problem).not.toBeNull();
  await typePin(PIN);
  expect(look().pin).toBe(PIN);
});

test("if it took and the auth is lost, the user enters it", async () => {
  const { pinPrompt, count } = await setupAt("wifi", {
    mishapNext: { op: "auth", kind: "lostReply" },
  });
  expect(pinPrompt()).toMatchObject({ purpose: { type: "setup" }, problem: { kind: "noAnswer" } });
  expect(count("auth")).toBe(1);
});

test.each([
  [null, "1357", "setup"],
  ["1357", null, "create"],
])("a PIN that goes from %s to %s meanwhile turns the step to %s", async (was, now, purpose) => {
  const { control, typePin, pinPrompt, look } = await setupAt("pin", { pin: was });
  control({ pin: now });
  await typePin(PIN);
  expect([pinPrompt().purpose.type, look().pin, look().triesLeft]).toEqual([purpose, now, 5]);
});

test.each([
  { pairing: "slow" },
  { maxMtu: 23 },
  { maxMtu: 517 },
  { mishapNext: { kind: "lostReply" } },
])("setup gets through %j", async (controls) => {
  expect((await setupAt("name", controls)).step().lan).toBe("reached");
});

test.each([
  [{ bluetooth: "away" }, "away"],
  [{ pairing: "refused" }, "pairingRefused"],
  [{ pairing: "stale" }, "pairingStale"],
])("with %j the step says %s, and can be tried again", async (controls, problem) => {
  const { setup, found, control, time, step, phone, pinPrompt } = await setupAt("scan");
  control(controls);
  await time.finish(setup.choose(found()[0]));
  expect([step().problem, phone.radio.connectionCount]).toEqual([
    { kind: "unreachable", bluetooth: problem },
    0,
  ]);
  control({ reset: true });
  void setup.choose(step().unit);
  await time.until(() => pinPrompt() !== null, 3000);
});

test("Cancel goes back to the scan, and frees the unit", async () => {
  const { setup, time, step, found, look } = await setupAt("pin");
  setup.pinPrompter.cancel();
  await time.pass(1000);
  expect([step().name, found().length, look().bluetoothConnected]).toEqual(["scan", 1, false]);
});

test("a busy unit is called busy, and is not asked for a PIN", async () => {
  const { setup, found, control, time, step, pinPrompt } = await setupAt("scan");
  for (const _ of [1, 2]) control({ failNext: { op: "getConfig", err: "BUSY" } });
  await time.finish(setup.choose(found()[0]));
  expect([step().problem, pinPrompt()]).toEqual([{ kind: "busy" }, null]);
});

test("a PIN step that waited in the background is there on return", async () => {
  const { phone, time, look, pinPrompt, typePin, step } = await setupAt("pin");
  phone.foreground.set(false);
  await time.pass(120_000);
  expect(look().bluetoothConnected).toBe(false);
  phone.foreground.set(true);
  await time.until(() => pinPrompt() !== null, 3000);
  await typePin(PIN);
  expect(step().name).toBe("wifi");
});
