import { expect, test } from "vitest";

import { distinct, newRig, PIN } from "./support/rig";

function scanning({ phone }) {
  const { scan } = phone.client.startSetup();
  const states = [];
  scan.state.subscribe((state) => states.push(state));
  return { scan, states, state: () => scan.state.get() };
}

test.each(["denied", "off", "unsupported", "locationOff"])(
  "a radio that is %s is named, and the scan starts once that is mended",
  async (condition) => {
    const rig = newRig();
    rig.phone.radio.setState(condition);
    const { state } = scanning(rig);
    await rig.time.pass(20_000);
    expect(state()).toEqual({ phase: condition, units: [] });
    rig.phone.radio.setState("ready");
    await rig.time.pass(1000);
    expect(state()).toMatchObject({ phase: "scanning", units: [{ name: rig.look().name }] });
    expect(rig.phone.radio.permissionRequests).toBe(1);
  },
);

test("Bluetooth turned off during a scan reads as off, not as a failure", async () => {
  const rig = newRig();
  const { states } = scanning(rig);
  await rig.time.pass(1100);
  rig.phone.radio.setState("off");
  await rig.time.pass(1000);
  expect(distinct(states.map(({ phase }) => phase))).toEqual(["scanning", "off"]);
});

test("an empty scan ends at 15 s, and Retry looks again", async () => {
  const rig = newRig();
  rig.control({ bluetooth: "away" });
  const { scan, state } = scanning(rig);
  expect(await rig.time.until(() => state().phase === "finished")).toBe(15_000);
  rig.control({ bluetooth: "up" });
  await rig.time.pass(5000);
  expect(state().units).toEqual([]);
  await scan.start();
  await rig.time.until(() => state().units.length === 1, 1000);
});

test.each(["tooOften", "failed"])("a scan refused as %s says so, and stays so", async (fault) => {
  const rig = newRig();
  rig.phone.radio.scanFault = fault;
  const { state } = scanning(rig);
  await rig.time.pass(20_000);
  expect(state().phase).toBe(fault);
});

test("rows keep their places as signals wander and stronger units turn up", async () => {
  const rig = newRig(3);
  rig.control({ bluetooth: "away" });
  const { states } = scanning(rig);
  await rig.time.pass(3000);
  rig.control({ bluetooth: "up" });
  await rig.time.pass(12_000);
  const orders = states.map(({ units }) => units.map(({ id }) => id.at(-1)).join(""));
  expect(distinct(orders)).toEqual(["", "2", "23", "231"]);
});

test("new units come first, saved ones have their own names, and a latecomer moves no row", async () => {
  const rig = newRig(4);
  const { phone, world, time, control } = rig;
  await phone.addUnit(world.site.unit(1), PIN, { name: "Barn" });
  for (const number of [3, 4]) control({ bluetooth: "away" }, number);
  const { states } = scanning(rig);
  await time.pass(900);
  control({ bluetooth: "up" }, 3);
  await time.pass(5000);
  control({ bluetooth: "up" }, 4);
  await time.pass(1000);
  const orders = states.map(({ units }) => units.map(({ id }) => id.at(-1)).join(""));
  expect(distinct(orders)).toEqual(["", "2", "23", "231", "2314"]);
  expect(states.at(-1).units.map(({ savedName }) => savedName)).toEqual([null, null, "Barn", null]);
});
