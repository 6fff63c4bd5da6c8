import { describe, expect, test } from "vitest";

import { SERVICE_UUID } from "@relay-control/unit-protocol";

import { bootPhone } from "./support/boot-phone";
import { ANDROID_11, ANDROIDS, MODELS } from "./support/models";

const LOW_LATENCY = 2;

async function boot(model) {
  const phone = await bootPhone(model, { units: 2 });
  const { time, links } = phone;
  await time.finish(links.radio.state());
  const scan = async () => {
    const found = [];
    const faults = [];
    const stop = links.radio.scan(
      (unit) => found.push(unit),
      (fault) => faults.push(fault),
    );
    await time.pass(1000);
    return { found, faults, stop };
  };
  return { ...phone, scan };
}

describe.each(MODELS)("scanning on $name", (model) => {
  test("reports each unit again and again, by the name that it advertises", async () => {
    const { world, ble, scan } = await boot(model);
    const { found } = await scan();
    expect(ble.scanOptions).toMatchObject({ uuids: [SERVICE_UUID], scanMode: LOW_LATENCY });
    for (const unit of world.site.units) {
      const sightings = found.filter(({ id }) => id === ble.idOf(unit));
      expect(sightings.slice(0, 2)).toEqual([
        { id: ble.idOf(unit), name: null, rssi: expect.any(Number) },
        { id: ble.idOf(unit), name: unit.advertisedName, rssi: expect.any(Number) },
      ]);
    }
  });

  test("stops when cancelled", async () => {
    const { time, ble, scan } = await boot(model);
    const { found, stop } = await scan();
    stop();
    found.length = 0;
    await time.pass(1000);
    expect(found).toEqual([]);
    expect(ble.isScanning).toBe(false);
  });

  test("a second scan replaces the first, whose late cancel changes nothing", async () => {
    const { time, events, ble, scan } = await boot(model);
    const first = await scan();
    await scan();
    first.stop();
    await time.pass(10);
    expect(events.listenerCount("ScanEvent")).toBe(1);
    expect(ble.isScanning).toBe(true);
  });

  test("ends with one fault when Bluetooth goes off", async () => {
    const { time, events, ble, scan } = await boot(model);
    const { faults } = await scan();
    ble.setPower("PoweredOff");
    await time.pass(1000);
    expect(faults).toEqual(["failed"]);
    expect(events.listenerCount("ScanEvent")).toBe(0);
  });
});

describe.each(ANDROIDS)("refused scans on $name", (model) => {
  test("the sixth in 30 s is too often, and a later one works", async () => {
    const { time, scan } = await boot(model);
    const faults = [];
    for (let count = 0; count < 6; count += 1) faults.push((await scan()).faults);
    expect(faults).toEqual([[], [], [], [], [], ["tooOften"]]);
    await time.pass(30_000);
    expect((await scan()).found).not.toEqual([]);
  });

  test("another failure to start is not blamed on that", async () => {
    const { ble, scan } = await boot(model);
    ble.air.scanFault = "failed";
    expect((await scan()).faults).toEqual(["failed"]);
  });
});

test("Android 11 fails a scan while location services are off", async () => {
  const { settings, scan } = await boot(ANDROID_11);
  settings.isLocationOn = false;
  expect((await scan()).faults).toEqual(["failed"]);
});
