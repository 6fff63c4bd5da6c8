import { describe, expect, test } from "vitest";

import { dashboard, PIN, TOKEN_LIFE_MS } from "./support/rig";

const EDIT = { name: "Pump" };

describe.each([
  ["Wi-Fi", "up"],
  ["Bluetooth", "down"],
])("a PIN over %s", (_, wifi) => {
  async function asking() {
    const rig = await dashboard({ token: false });
    rig.control({ wifi });
    await rig.time.pass(15_000);
    const saving = rig.save(1, EDIT);
    await rig.time.until(() => rig.prompt() !== null);
    return { ...rig, saving };
  }

  test("counts down five tries to a lock, and applies nothing", async () => {
    const { phone, prompt, time, count } = await asking();
    for (const triesLeft of [4, 3, 2, 1]) {
      await phone.enterPin("0000");
      expect(prompt().problem).toEqual({ kind: "wrong", triesLeft });
    }
    await phone.enterPin("0000");
    expect(prompt().lockedUntil).toBe(time.now() + 300_000);
    await phone.enterPin(PIN);
    await time.pass(310_000);
    expect([count("auth"), count("setChannel")]).toEqual([5, 0]);
  });

  test.each(["lostReply", "cutReply"])("is not sent again after a %s", async (kind) => {
    const { phone, prompt, time, control, look, count } = await asking();
    control({ mishapNext: { op: "auth", kind } });
    await phone.enterPin("0000");
    await time.pass(60_000);
    expect([prompt().problem, count("auth")]).toEqual([{ kind: "noAnswer" }, 1]);
    expect(look().triesLeft).toBe(4);
  });

  test("serves further changes for five minutes", async () => {
    const { phone, time, saving, save, prompt, count, outcome } = await asking();
    await phone.enterPin(PIN);
    expect(await outcome(saving)).toBe("done");
    await time.pass(TOKEN_LIFE_MS - 5000);
    expect([await outcome(save(2, EDIT)), count("auth")]).toEqual(["done", 1]);
    await time.pass(5000);
    void save(3, EDIT);
    await time.until(() => prompt() !== null, 100);
  });

  test("is not sent in part, and Cancel sends nothing", async () => {
    const { phone, prompt, time, saving, count, outcome } = await asking();
    await phone.enterPin("246");
    expect(prompt().problem).toEqual({ kind: "malformed" });
    phone.client.pinPrompter.cancel();
    expect(await outcome(saving)).toBe("cancelled");
    await time.pass(30_000);
    expect([count("auth"), count("setChannel")]).toEqual([0, 0]);
  });
});

test("a lock counts from the unit's figure, and outlasts the sheet", async () => {
  const { save, phone, prompt, time, control, outcome } = await dashboard({ token: false });
  control({ failNext: { op: "auth", err: "LOCKED", retrySec: 42 } });
  void save(1, EDIT);
  await phone.enterPin(PIN);
  const lockedUntil = time.now() + 42_000;
  phone.client.pinPrompter.cancel();
  await time.pass(10_000);
  const saving = save(1, EDIT);
  await time.until(() => prompt() !== null);
  expect(prompt().lockedUntil).toBe(lockedUntil);
  await time.pass(32_000);
  await phone.enterPin(PIN);
  expect(await outcome(saving)).toBe("done");
});

test("a lock with no figure lasts five minutes", async () => {
  const { save, phone, prompt, time, tap } = await dashboard({ token: false });
  tap.fetch = async ({ op }, send) => (op === "auth" ? Response.json({ err: "LOCKED" }) : send());
  void save(1, EDIT);
  await phone.enterPin(PIN);
  expect(prompt().lockedUntil).toBe(time.now() + 300_000);
});

test("Cancel while the PIN is being checked sends no change", async () => {
  const { save, phone, time, count, prompt } = await dashboard({ token: false });
  const saving = save(1, EDIT);
  await time.until(() => prompt() !== null);
  void phone.client.pinPrompter.submit(PIN);
  await time.until(() => count("auth") === 1);
  phone.client.pinPrompter.cancel();
  await time.pass(30_000);
  expect([(await saving).outcome, count("setChannel")]).toEqual(["cancelled", 0]);
});

test("a double tap on confirm spends one try", async () => {
  const { save, phone, time, look, prompt } = await dashboard({ token: false });
  void save(1, EDIT);
  await time.until(() => prompt() !== null);
  await time.finish(
    Promise.all(["0000", "0000"].map((pin) => phone.client.pinPrompter.submit(pin))),
  );
  expect(look().triesLeft).toBe(4);
});
