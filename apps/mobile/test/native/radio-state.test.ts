import { describe, expect, test } from "vitest";

import { bootPhone } from "./support/boot-phone";
import { ANDROID_11, ANDROID_14, ANDROIDS, IOS, MODELS } from "./support/models";

async function boot(model) {
  const phone = await bootPhone(model);
  const { time, links } = phone;
  return {
    ...phone,
    state: () => time.finish(links.radio.state()),
    requestPermission: () => time.finish(links.radio.requestPermission(), 120_000),
  };
}

describe.each(MODELS)("the radio's state on $name", (model) => {
  test("Bluetooth starts only when it is first needed", async () => {
    const { time, ble, state } = await boot(model);
    await time.pass(1000);
    expect(ble.isStarted).toBe(false);
    expect(await state()).toBe("ready");
    expect(ble.isStarted).toBe(true);
  });

  test("follows the switch, and leaves no listener behind", async () => {
    const { ble, events, state } = await boot(model);
    ble.setPower("PoweredOff");
    expect(await state()).toBe("off");
    ble.setPower("PoweredOn");
    expect(await state()).toBe("ready");
    expect(events.listenerCount("StateChangeEvent")).toBe(0);
  });

  test("waits through a reset, but not for ever", async () => {
    const { time, ble, state } = await boot(model);
    ble.setPower("Resetting");
    expect(await state()).toBe("off");
    time.after(500, () => ble.setPower("PoweredOn"));
    expect(await state()).toBe("ready");
  });

  test("a phone without Bluetooth says so", async () => {
    const { ble, state } = await boot(model);
    ble.setPower("Unsupported");
    expect(await state()).toBe("unsupported");
  });

  test.each([
    ["allow", "ready"],
    ["deny", "denied"],
    ["never", "denied"],
  ] as const)("the answer %s to the prompt leaves it %s", async (answer, expected) => {
    const { settings, state, requestPermission } = await boot(model);
    Object.assign(settings, { isBluetoothAllowed: null, answer });
    await requestPermission();
    expect(await state()).toBe(expected);
    expect(settings.prompts).toBe(1);
  });
});

describe.each(ANDROIDS)("permissions on $name", (model) => {
  test("reading the state raises no prompt", async () => {
    const { settings, state } = await boot(model);
    settings.isBluetoothAllowed = null;
    expect(await state()).toBe("denied");
    expect(settings.prompts).toBe(0);
  });

  test("a system that fails or never answers makes neither call reject or hang", async () => {
    const { settings, state, requestPermission } = await boot(model);
    for (const broken of [
      () => Promise.reject(new Error("Detached")),
      () => new Promise(() => {}),
    ]) {
      Object.assign(settings.permissionsAndroid, { check: broken, requestMultiple: broken });
      expect(await requestPermission()).toBeUndefined();
      expect(await state()).toBe("unsupported");
    }
  });
});

test.each([
  [ANDROID_11, ["android.permission.ACCESS_FINE_LOCATION"]],
  [ANDROID_14, ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]],
])("$name is asked for its own permissions", async (model, expected) => {
  const { settings, requestPermission } = await boot(model);
  await requestPermission();
  expect(settings.requested).toEqual(expected);
});

describe("location services", () => {
  test("Android 11 reports them off, still connects by id, and recovers", async () => {
    const { settings, networks, state, openLink } = await boot(ANDROID_11);
    settings.isLocationOn = false;
    expect(await state()).toBe("locationOff");
    expect((await openLink()).isClosed).toBe(false);
    settings.isLocationOn = true;
    networks.setWifi(null);
    expect(await state()).toBe("ready");
  });

  test.each([IOS, ANDROID_14])("$name has no need of them", async (model) => {
    const { settings, state } = await boot(model);
    settings.isLocationOn = false;
    expect(await state()).toBe("ready");
  });
});
