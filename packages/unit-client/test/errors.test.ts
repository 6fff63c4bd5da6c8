import { expect, onTestFinished, test } from "vitest";

import { World } from "@relay-control/simulation";

import { dashboard, PIN } from "./support/rig";

/** A phone whose log is only collected, and whose check of the network can be made to throw. */
async function faultyPhone() {
  const world = new World();
  const log = [];
  const fault = { isOn: false };
  const phone = world.newPhone((platform) => ({
    ...platform,
    log: (entry) => log.push(entry),
    network: {
      ...platform.network,
      async ensureWifi() {
        if (fault.isOn) throw new TypeError(`No such thing as ${PIN}`);
        return true;
      },
    },
  }));
  world.control(1, { pin: PIN });
  const unit = await phone.addUnit(world.site.unit(1), PIN);
  unit.watch("open");
  await world.time.pass(1000);
  return { world, time: world.time, unit, log, fault };
}

test("a fault in the app is logged without its message, and is not called unreachable", async () => {
  const { time, unit, log, fault } = await faultyPhone();
  fault.isOn = true;
  const { outcome } = await time.finish(unit.channels.save(1, { name: "Pump" }, null));
  expect([outcome, log[0].kind, log[0].details[0]]).toEqual([
    "appError",
    "unexpected",
    "TypeError",
  ]);
  expect(JSON.stringify(log)).not.toContain("No such thing");
});

test("polling logs such a fault, stops calling the unit live, and carries on", async () => {
  const { world, time, unit, log, fault } = await faultyPhone();
  fault.isOn = true;
  await time.pass(15_000);
  expect([unit.snapshot.get().connection, log[0].operation]).toEqual(["checking", "poll"]);
  fault.isOn = false;
  world.control(1, { ac: "LOST" });
  await time.until(() => unit.snapshot.get().status.ac === "LOST", 3500);
});

test("Delete asks for the PIN over Bluetooth when Wi-Fi is silent, whatever Promise.any does", async () => {
  // Hermes lists its errors in the order of rejection.
  const { any } = Promise;
  Promise.any = (all) =>
    any
      .call(Promise, all)
      .catch((error) => Promise.reject(new AggregateError(error.errors.reverse())));
  onTestFinished(() => void (Promise.any = any));
  const { control, unit, phone, outcome, look } = await dashboard({ token: false });
  control({ wifi: "silent" });
  const deleting = phone.client.deleteUnit(unit.record.id);
  await phone.enterPin(PIN);
  expect([await outcome(deleting), look().pin]).toEqual(["done", null]);
});
