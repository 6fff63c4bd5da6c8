import { describe, expect, test } from "vitest";

import { dashboard, newRig, PIN } from "./support/rig";
import { expectNothingLeft, HOME, setupAt } from "./support/setup-rig";

test("finishing saves the unit, which is then live over Wi-Fi", async () => {
  const { setup, phone, time, look } = await setupAt("name");
  expect([phone.storage.keys(), look().bluetoothConnected]).toEqual([[], false]);
  const unit = phone.client.unit(setup.finish(" Pump house "));
  const { mac, bleId, address } = look();
  expect(unit.record).toMatchObject({ name: "Pump house", mac, bleId, ...address });
  unit.watch("listed");
  await time.until(() => unit.snapshot.get().link === "wifi", 500);
});

test("a name takes 1 to 32 characters", async () => {
  const { setup, phone } = await setupAt("name");
  for (const name of [" ", "x".repeat(33)]) expect(() => setup.finish(name)).toThrow(RangeError);
  expect(phone.client.unit(setup.finish("💡".repeat(32))).record.name).toBe("💡".repeat(32));
});

test.each([
  [{ mishapNext: { op: "getConfig", kind: "lostRequest" } }, "reached"],
  [{ wifi: "silent" }, "noAnswer"],
  [{ reportedIp: "203.0.113.5" }, "notLocal"],
])("with %j the first Wi-Fi request ends as %s, and setup can finish", async (controls, lan) => {
  const { setup, control, join, time, step, phone } = await setupAt("wifi");
  control(controls);
  await join(...HOME);
  await time.until(() => step().lan !== "checking");
  expect(step().lan).toBe(lan);
  expect([setup.finish("Barn")]).toEqual(phone.client.unitIds.get());
});

test("adding a saved unit again updates its one record", async () => {
  const rig = await dashboard({ level: "listed" });
  const { id, addedAt, name } = rig.unit.record;
  rig.control({ pin: null });
  rig.world.site.assign(rig.world.site.unit(1), { ip: "10.0.0.8", port: 80 });
  const { setup, step } = await setupAt("name", {}, rig);
  expect(step().savedName).toBe(name);
  setup.finish("Barn");
  await rig.time.until(() => rig.view().link === "wifi", 4000);
  rig.phone.relaunch();
  expect(rig.phone.client.unitIds.get()).toEqual([id]);
  expect(rig.phone.client.unit(id).record).toMatchObject({ name: "Barn", ip: "10.0.0.8", addedAt });
});

describe("leaving", () => {
  /** Each starts something from a step, and leaves it running. */
  const MOMENTS = [
    ["scan", "scanning", () => {}],
    ["scan", "connecting", ({ setup, found }) => setup.choose(found()[0])],
    ["pin", "typing", () => {}],
    ["pin", "sending the PIN", ({ setup }) => setup.pinPrompter.submit(PIN)],
    ["wifi", "choosing", () => {}],
    ["wifi", "rescanning", ({ setup }) => setup.wifi.rescan()],
    ["wifi", "joining", ({ setup }) => setup.wifi.join(...HOME)],
    [
      "wifi",
      "asking for the PIN again",
      ({ setup, control }) => {
        control({ advanceSec: 300 });
        return setup.wifi.join(...HOME);
      },
    ],
    ["name", "naming", () => {}],
  ];

  test.each(MOMENTS)("%s while %s leaves nothing, and setup runs again", async (at, _, begin) => {
    for (const afterMs of [0, 70, 140, 400]) {
      const rig = await setupAt(at);
      void begin(rig);
      await rig.time.pass(afterMs);
      rig.setup.close();
      const { received } = rig.look();
      await expectNothingLeft(rig);
      expect(rig.look().received).toEqual(received);

      const unit = await rig.phone.addUnit(rig.world.site.unit(1), PIN);
      expect(unit.record.ip).toBe("192.168.1.11");
    }
  });
});

test("no PIN, token or Wi-Fi password is ever written, or put in a URL", async () => {
  const rig = newRig();
  const { phone, time, http } = rig;
  const [firstPin, secondPin] = ["905173", "618290"];
  const secrets = [firstPin, secondPin, HOME[1]];
  const written = [];
  const write = phone.storage.write.bind(phone.storage);
  phone.storage.write = (key, value) => write(key, value, written.push(key, value));
  rig.world.site.unit(1).onExchange = (_, { token }) => token && secrets.push(token);

  const unit = await phone.addUnit(rig.world.site.unit(1), firstPin);
  unit.watch("open");
  const changing = unit.pin.change(secondPin);
  await phone.enterPin(firstPin);
  expect(await outcome(changing)).toBe("done");
  await outcome(unit.channels.switchManual(1, true));
  await time.pass(120_000);

  // A random id could hold six such digits.
  const exposed = JSON.stringify([written, http.map(({ url }) => url), unit.snapshot.get()])
    .split(unit.record.id)
    .join();
  expect([secrets.length, written.length > 0]).toEqual([6, true]);
  expect(secrets.filter((secret) => exposed.includes(secret))).toEqual([]);
});
