import { expect, test, vi } from "vitest";

import { Suspension } from "@relay-control/simulation";
import { previewChanges } from "@relay-control/unit-client";
import { HOME_NETWORK } from "@relay-control/unit-stand-in";

import { bootPhone } from "./support/boot-phone";
import { ANDROID_14, MODELS, MODELS_AT_EACH_MTU } from "./support/models";

const PIN = "0042";

async function setUpUnit({ world, time, links, foreground }, clock = time) {
  const phone = world.newPhone((platform) => ({ ...platform, ...links, foreground, clock }));
  const setup = phone.client.startSetup();
  await time.until(() => setup.scan.state.get().units[0]?.name);
  void setup.choose(setup.scan.state.get().units[0]);
  await time.until(() => setup.pinPrompter.prompt.get() !== null);
  void setup.pinPrompter.submit(PIN);
  await time.until(() => setup.wifi?.state.get().phase === "choosing");
  void setup.wifi.join(HOME_NETWORK.ssid, HOME_NETWORK.password);
  await time.until(() => setup.step.get().lan === "reached");
  return { phone, controller: phone.client.unit(setup.finish("Pump house")) };
}

test.each(MODELS_AT_EACH_MTU)("a new user sets up a unit on $label", async ({ model, mtu }) => {
  const booted = await bootPhone(model);
  const { world, time, settings, ble, unit, unitId } = booted;
  settings.isBluetoothAllowed = null;
  ble.failingConnects = model.os === "android" ? 2 : 0;
  world.control(1, { maxMtu: mtu, pairing: "slow" });

  const { controller } = await setUpUnit(booted);
  await time.pass(1000);

  expect(controller.record).toMatchObject({ bleId: unitId, mac: unit.mac, ip: unit.address.ip });
  expect(world.inspect(1)).toMatchObject({
    pin: PIN,
    ssid: HOME_NETWORK.ssid,
    bluetoothConnected: false,
  });
  expect(settings.prompts).toBe(1);
  expect(ble).toMatchObject({ isScanning: false, connectedWhileScanning: false });
});

test.each(MODELS)("$name goes on over Bluetooth while the router is dead", async (model) => {
  const booted = await bootPhone(model);
  const { world, time, networks, routes } = booted;
  const { controller } = await setUpUnit(booted);
  const linkIs = (link) => () => controller.snapshot.get().link === link;
  controller.watch("open");
  await time.until(linkIs("wifi"));

  networks.setWifi(null);
  await time.until(linkIs("bluetooth"));
  await time.until(() => controller.snapshot.get().isConfigCurrent);
  const changes = { mode: "AC_OFF" } as const;
  await time.finish(
    controller.channels.save(2, changes, previewChanges(controller.snapshot.get(), 2, changes)),
  );
  expect(world.inspect(1).relays).toEqual([true, false, true, true, true, true]);

  networks.setWifi({ ip: "192.168.1.77", hasInternet: false });
  await time.until(linkIs("wifi"));
  await time.until(() => !world.inspect(1).bluetoothConnected);
  expect(new Set(routes)).toEqual(new Set(["wifi"]));
});

test.each([
  { hasToken: true, pairingDelayMs: 0 },
  { hasToken: true, pairingDelayMs: 17_000 },
  { hasToken: false, pairingDelayMs: 0 },
  { hasToken: false, pairingDelayMs: 17_000 },
])(
  "a saved unit's pairing survives Android's dialog, which stops the app's timers: %o",
  async ({ hasToken, pairingDelayMs }) => {
    const booted = await bootPhone(ANDROID_14);
    const { world, time, networks, foreground, settings } = booted;
    const timers = new Suspension(time);
    foreground.onChange(() => (foreground.isActive() ? timers.resume() : timers.suspend()));
    const { phone, controller } = await setUpUnit(booted, timers.adapt(booted.links).clock);
    if (!hasToken) phone.relaunch();
    const unit = phone.client.unit(controller.record.id);
    unit.watch("open");
    await time.until(
      () => unit.snapshot.get().link === "wifi" && !world.inspect(1).bluetoothConnected,
    );

    const askToPair = settings.askToPair.bind(settings);
    // A pairing that got through is kept, so only one that was cut off raises a second dialog.
    const dialog = vi
      .spyOn(settings, "askToPair")
      .mockImplementation((pair) =>
        askToPair(pair).then(() => world.control(1, { pairing: "quick" })),
      );
    settings.pairingDelayMs = pairingDelayMs;
    world.control(1, { pairing: "slow" });
    networks.setWifi(null);
    if (!hasToken) {
      await time.until(() => unit.snapshot.get().remedy === "enterPin");
      void unit.pin.connect();
      await phone.enterPin(PIN);
    }

    await time.until(() => unit.snapshot.get().link === "bluetooth");
    await time.pass(10_000);
    expect(unit.snapshot.get().link).toBe("bluetooth");
    expect(dialog).toHaveBeenCalledOnce();
  },
);
