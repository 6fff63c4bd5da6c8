import { expect, test } from "vitest";

import { dashboard, newRig, PIN } from "./support/rig";
import { HOME } from "./support/setup-rig";

const FARM = ["Farmhouse", "orchard-gate-7"];
const TO_FARM = { type: "changeWifi", ssid: "Farmhouse" };

async function atTheList(rig) {
  const join = rig.unit.changeWifi();
  const wifi = () => join.state.get();
  await rig.phone.enterPin(PIN);
  await rig.time.until(() => wifi().phase === "choosing");
  return { ...rig, join, wifi };
}

test.each([
  ["off", ({ phone }, isBack) => phone.radio.setState(isBack ? "ready" : "off")],
  ["denied", ({ phone }, isBack) => phone.radio.setState(isBack ? "ready" : "denied")],
  ["away", ({ control }, isBack) => control({ bluetooth: isBack ? "up" : "away" })],
])("Bluetooth that is %s is told before any PIN is asked", async (bluetooth, move) => {
  const rig = await dashboard();
  const prompts = [];
  rig.phone.client.pinPrompter.prompt.subscribe((prompt) => prompts.push(prompt));
  move(rig, false);
  const join = rig.unit.changeWifi();
  await rig.time.until(() => join.state.get().phase === "blocked", 7000);
  expect([join.state.get().failure, prompts]).toEqual([{ kind: "unreachable", bluetooth }, []]);
  move(rig, true);
  void join.rescan();
  await rig.time.until(() => rig.prompt()?.purpose.type === "changeWifi", 3000);
});

test.each(["standard", "minimal"])("a %s unit with no PIN needs setup", async (firmware) => {
  const { unit, control, time, prompt, view } = await dashboard({ firmware, token: false });
  control({ pin: null });
  const join = unit.changeWifi();
  await time.until(() => join.state.get().phase === "blocked", 3000);
  expect([join.state.get().failure, prompt()]).toEqual([{ kind: "needsSetup" }, null]);
  expect(view().connection).toBe("needsSetup");
});

test.each(["standard", "minimal"])(
  "on %s firmware it ends with the LAN check",
  async (firmware) => {
    const { join, wifi, control, time, results, view } = await atTheList(
      await dashboard({ firmware }),
    );
    control({ wifi: "silent" });
    await time.finish(join.join(...FARM));
    await time.until(() => wifi().lan !== "checking");
    expect([wifi().lan, results(), view().ssid]).toEqual(["noAnswer", [], "Farmhouse"]);
    control({ wifi: "up" });
    await time.until(() => wifi().lan === "reached");
    expect(results()).toMatchObject([{ action: TO_FARM, outcome: "done" }]);
  },
);

test.each([
  [{}, FARM[1], { outcome: "done" }],
  [{}, "wrong", { outcome: "refused", joinProblem: "WRONG_PASSWORD" }],
  [{ joinDropsBluetoothMs: 300 }, "wrong", { outcome: "unconfirmed" }],
  [{ wifi: "silent" }, FARM[1], { outcome: "partial", joinProblem: "notReachable" }],
  [{ joinDropsBluetoothMs: 300, firmware: "minimal" }, FARM[1], { outcome: "unconfirmed" }],
])(
  "a join that outlives its screen, with %j and %s, ends as %j",
  async (controls, pass, ending) => {
    const rig = await atTheList(await dashboard({ firmware: controls.firmware ?? "standard" }));
    const { join, time, results, unit, look, prompt } = rig;
    rig.control(controls);
    void join.join(FARM[0], pass);
    await time.pass(200);
    join.close();
    rig.leave();
    await time.until(() => results().length > 0);
    await time.pass(61_000);
    expect(results()).toMatchObject([{ ...ending, action: TO_FARM, unitId: unit.record.id }]);
    expect([look().bluetoothConnected, prompt(), time.pendingTimers]).toEqual([false, null, 0]);
  },
);

test("its unconfirmed result is settled once the unit is in range again", async () => {
  const { join, time, control, results, world, view } = await atTheList(await dashboard());
  void join.join(...FARM);
  await time.pass(500);
  join.close();
  control({ bluetooth: "away" });
  world.site.assign(world.site.unit(1), { ip: "10.1.1.4", port: 80 });
  await time.until(() => results().length > 0);
  expect(results()).toMatchObject([{ outcome: "unconfirmed", failure: { bluetooth: "away" } }]);
  control({ bluetooth: "up" });
  await time.until(() => results()[0].outcome === "done", 15_000);
  expect(view()).toMatchObject({ ssid: "Farmhouse", record: { ip: "10.1.1.4" } });
});

test("a failure that the screen has shown is not listed again", async () => {
  const { join, time, results } = await atTheList(await dashboard());
  await time.finish(join.join(FARM[0], "wrong"));
  join.close();
  await time.pass(5000);
  expect(results()).toEqual([]);
});

test("it gives a Bluetooth-only unit a network", async () => {
  const rig = newRig();
  const unit = await rig.phone.addUnit(rig.world.site.unit(1), PIN, { bluetoothOnly: true });
  unit.watch("open");
  const { join, time } = await atTheList({ ...rig, unit });
  await time.finish(join.join(...HOME));
  await time.until(() => unit.snapshot.get().link === "wifi", 4000);
  expect(unit.snapshot.get()).toMatchObject({ isBluetoothOnly: false, ssid: "Workshop" });
});
