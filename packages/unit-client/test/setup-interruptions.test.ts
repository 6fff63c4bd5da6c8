import { expect, test } from "vitest";

import { PIN } from "./support/rig";
import { expectNothingLeft, HOME, setupAt, UNCONFIRMED } from "./support/setup-rig";

test.each(["standard", "minimal"])(
  "on %s firmware, a wrong password for the unit's own network is no success after a drop",
  async (firmware) => {
    const controls = { pin: PIN, firmware, joinDropsBluetoothMs: 500, joinMs: 6000 };
    const { setup, wifi, step, time, phone } = await setupAt("wifi", controls);
    const joining = setup.wifi.join("Workshop", "wrong");
    if (firmware === "minimal") await phone.enterPin(PIN);
    await time.finish(joining);
    await time.pass(60_000);
    expect([step().name, wifi().failure]).toEqual(["wifi", UNCONFIRMED]);
    expect(wifi().current).not.toBeNull();
  },
);

test.each([
  ["away", ({ control }, isBack) => control({ bluetooth: isBack ? "up" : "away" })],
  ["off", ({ phone }, isBack) => phone.radio.setState(isBack ? "ready" : "off")],
])("Bluetooth that is %s during a join is told, and then the new network", async (why, move) => {
  const rig = await setupAt("wifi", { pin: PIN, joinMs: 6000 });
  const { setup, time, wifi, step, world } = rig;
  const obstacle = { kind: "unreachable", bluetooth: why };
  const joining = setup.wifi.join("Farmhouse", "orchard-gate-7");
  await time.pass(1000);
  move(rig, false);
  world.site.assign(world.site.unit(1), { ip: "10.1.1.4", port: 80 });
  await time.pass(10_000);
  expect(wifi().attempt.obstacle).toEqual(obstacle);
  await time.finish(joining);
  await time.pass(60_000);
  setup.wifi.keepCurrentNetwork();
  expect(wifi()).toMatchObject({ current: null, failure: { kind: "unconfirmed", obstacle } });

  move(rig, true);
  await time.until(() => step().name === "name", 10_000);
  expect(step()).toMatchObject({ ssid: "Farmhouse", address: { ip: "10.1.1.4" } });
});

test.each(["standard", "minimal"])(
  "a unit on %s firmware that is reset at this step needs setup, and no PIN is asked",
  async (firmware) => {
    for (const wipe of [{ reset: true, firmware }, { pin: null }]) {
      const rig = await setupAt("wifi", { firmware });
      const { setup, control, join, wifi, prompt, pinPrompt, step, time } = rig;
      control(wipe);
      await join(...HOME);
      expect(wifi()).toMatchObject({ phase: "blocked", failure: { kind: "needsSetup" } });
      expect(prompt()).toBeNull();
      void setup.choose(step().unit);
      await time.until(() => pinPrompt()?.purpose.type === "create");
    }
  },
);

test("a unit that is reset under the PIN sheet needs setup too", async () => {
  const { setup, control, wifi, prompt, phone, time } = await setupAt("wifi");
  control({ restart: true });
  const joining = setup.wifi.join(...HOME);
  await time.until(() => prompt() !== null);
  control({ reset: true });
  await phone.enterPin(PIN);
  await time.finish(joining);
  expect([wifi().failure, prompt()]).toEqual([{ kind: "needsSetup" }, null]);
});

test.each([
  ["choosing", () => {}],
  ["scanning", (wifi) => wifi.rescan()],
])("in the background the connection is let go while %s", async (_, begin) => {
  const { setup, phone, time, look, wifi, join, step } = await setupAt("wifi");
  void begin(setup.wifi);
  await time.pass(20);
  phone.foreground.set(false);
  await time.pass(0);
  expect(look().bluetoothConnected).toBe(false);
  await time.pass(60_000);
  expect(phone.radio.connectionCount).toBe(0);
  phone.foreground.set(true);
  await time.until(() => wifi().phase === "choosing");
  expect(wifi().failure).toBeNull();
  await join(...HOME);
  expect(step().name).toBe("name");
});

test("a join keeps its connection in the background, until it ends", async () => {
  const { setup, phone, time, look, wifi } = await setupAt("wifi", { joinMs: 6000 });
  const joining = setup.wifi.join("Workshop", "wrong");
  phone.foreground.set(false);
  await time.pass(5000);
  expect(look().bluetoothConnected).toBe(true);
  await time.finish(joining);
  expect([wifi().failure.kind, look().bluetoothConnected]).toEqual(["WRONG_PASSWORD", false]);
});

test.each([
  [HOME[1], { outcome: "done" }],
  ["wrong", { outcome: "refused", joinProblem: "WRONG_PASSWORD" }],
])(
  "leaving setup during a join with %s lists its result, and leaves nothing",
  async (pass, end) => {
    const rig = await setupAt("wifi");
    void rig.setup.wifi.join("Workshop", pass);
    await rig.time.pass(400);
    rig.setup.close();
    await rig.time.until(() => rig.results().length > 0);
    const action = { type: "changeWifi", ssid: "Workshop" };
    expect(rig.results()).toMatchObject([{ ...end, action, unitName: "Relay-A001" }]);
    await expectNothingLeft(rig);
  },
);

test.each(["up", "down"])(
  "with no name and Wi-Fi %s, a new address proves no join",
  async (was) => {
    const controls = { pin: PIN, firmware: "minimal", joinDropsBluetoothMs: 500, wifi: was };
    const { setup, wifi, time, phone, world, control } = await setupAt("wifi", controls);
    const joining = setup.wifi.join("Farmhouse", "wrong");
    await phone.enterPin(PIN);
    world.site.assign(world.site.unit(1), { ip: "192.168.1.40", port: 80 });
    control({ wifi: "up" });
    await time.finish(joining);
    await time.pass(1000);
    const current = { ssid: null, address: { ip: "192.168.1.40" } };
    expect(wifi()).toMatchObject({ failure: UNCONFIRMED, current });
  },
);

test("field case 10: a fresh unit on the minimal firmware is found to have joined", async () => {
  const controls = { firmware: "minimal", joinDropsBluetoothMs: 2000, joinMs: 6000 };
  const { setup, step, time, phone, look } = await setupAt("wifi", controls);
  const joining = setup.wifi.join(...HOME);
  await phone.enterPin(PIN);
  await time.finish(joining);
  expect(step()).toMatchObject({ name: "name", address: look().address });
});
