import { expect, test } from "vitest";

import { toWireChannel } from "@relay-control/unit-protocol";

import FORMAT_1 from "./fixtures/storage-format-1.json";
import { dashboard, newRig, PIN } from "./support/rig";
import { setupAt } from "./support/setup-rig";

const PUMP_HOUSE = "7c1e9a52-3b0d-4f6a-9c1b-2d5e8f0a4b63";
const BARN = "0f4d2c88-61aa-4e07-b3d9-95c7e1a20d14";
const NEWER = '{"format":2,"data":{"kept":"as it is"}}';

/** Launches on the fixture, with some of its keys overwritten. */
function launch(texts = {}) {
  const rig = newRig();
  const { phone } = rig;
  for (const [key, entry] of Object.entries(FORMAT_1)) {
    phone.storage.write(key, texts[key] ?? JSON.stringify(entry));
  }
  rig.control({ pin: PIN });
  phone.relaunch();
  const usePumpHouse = async () => {
    const unit = phone.client.unit(PUMP_HOUSE);
    unit.watch("open");
    await rig.time.pass(1000);
    return unit.snapshot.get();
  };
  return { ...rig, client: phone.client, usePumpHouse };
}

test("format 1 opens, oldest unit first", async () => {
  const { client, usePumpHouse } = launch();
  expect(client.unitIds.get()).toEqual([PUMP_HOUSE, BARN]);
  expect(client.unreadable.get()).toEqual({ damaged: 0, newer: 0 });
  const { record, channels } = client.unit(PUMP_HOUSE).snapshot.get();
  expect(record).toEqual(FORMAT_1[`unit/${PUMP_HOUSE}`].data);
  expect(channels.map(({ config }) => toWireChannel(config))).toEqual(
    FORMAT_1[`channels/${PUMP_HOUSE}`].data.channels,
  );
  expect((await usePumpHouse()).connection).toBe("live");
});

const barnWith = (fields, format = 1) =>
  JSON.stringify({ format, data: { ...FORMAT_1[`unit/${BARN}`].data, ...fields } });

test.each([
  ["", "damaged"],
  ['{"format":1,"data":{"id":', "damaged"],
  ["null", "damaged"],
  [barnWith({ mac: 7 }), "damaged"],
  [barnWith({ id: PUMP_HOUSE }), "damaged"],
  [barnWith({}, 0), "damaged"],
  [NEWER, "newer"],
])("an unreadable record (%#) hides no other, and is left alone", async (text, kind) => {
  const { client, phone, usePumpHouse } = launch({ [`unit/${BARN}`]: text });
  expect(client.unitIds.get()).toEqual([PUMP_HOUSE]);
  expect(client.unreadable.get()).toEqual({ damaged: 0, newer: 0, [kind]: 1 });
  expect((await usePumpHouse()).record.name).toBe("Pump house");
  expect(phone.storage.read(`unit/${BARN}`)).toBe(text);
});

test.each([
  ["{", expect.stringContaining("Channel 2")],
  [NEWER, NEWER],
])("with the cache %s, the config comes from the unit", async (text, storedAfter) => {
  const key = `channels/${PUMP_HOUSE}`;
  const { client, phone, usePumpHouse } = launch({ [key]: text });
  expect(client.unit(PUMP_HOUSE).snapshot.get().channels[1].config).toBeNull();
  expect((await usePumpHouse()).channels[1].config.name).toBe("Channel 2");
  expect(phone.storage.read(key)).toEqual(storedAfter);
});

function fillDisk({ storage }) {
  storage.write = () => {
    throw new Error("No space left");
  };
}

test("a full disk fails a rename, and does not stop control", async () => {
  const { phone, unit, save, outcome } = await dashboard();
  const { name } = unit.record;
  fillDisk(phone);
  expect(() => unit.rename("Barn")).toThrow("could not store");
  expect(unit.record.name).toBe(name);
  expect(await outcome(save(1, { mode: "ALWAYS" }))).toBe("done");
});

test("a full disk fails setup's last step, which can be tried again", async () => {
  const { phone, setup } = await setupAt("name");
  fillDisk(phone);
  expect(() => setup.finish("Barn")).toThrow("could not store");
  expect(phone.client.unitIds.get()).toEqual([]);
  delete phone.storage.write;
  expect([setup.finish("Barn")]).toEqual(phone.client.unitIds.get());
});

function failOn({ storage }, method, prefix) {
  const working = storage[method].bind(storage);
  storage[method] = (key, ...rest) => {
    if (key.startsWith(prefix)) throw new Error("I/O error");
    return working(key, ...rest);
  };
  return () => delete storage[method];
}

test("a cache that the storage refuses to read is skipped", async () => {
  const { phone } = launch();
  failOn(phone, "read", `channels/${PUMP_HOUSE}`);
  phone.relaunch();
  expect(phone.client.unitIds.get()).toEqual([PUMP_HOUSE, BARN]);
  expect(phone.log).toMatchObject([{ kind: "storage", operation: "read" }]);
});

test("a delete that the storage refuses keeps the record, and says so", async () => {
  const { phone, unit, control, outcome } = await dashboard();
  control({ wifi: "down", bluetooth: "away" });
  const mend = failOn(phone, "remove", "unit/");
  expect(await outcome(phone.client.deleteUnit(unit.record.id))).toBe("notStored");
  expect(phone.client.unitIds.get()).toEqual([unit.record.id]);
  mend();
  expect(await outcome(phone.client.deleteUnit(unit.record.id))).toBe("pinKept");
  expect(phone.storage.keys()).toEqual([]);
});

test("damaged records can be discarded, and those of a newer version stay", () => {
  const { client, phone } = launch({ [`unit/${BARN}`]: NEWER, [`unit/${PUMP_HOUSE}`]: "{" });
  expect(client.discardDamaged()).toBe(true);
  expect(client.unreadable.get()).toEqual({ damaged: 0, newer: 1 });
  expect(phone.storage.keys().filter((key) => key.includes(PUMP_HOUSE))).toEqual([]);
  expect(phone.storage.read(`unit/${BARN}`)).toBe(NEWER);
});

test("a record that can be read again is taken in, not discarded", () => {
  const { phone } = launch();
  const mend = failOn(phone, "read", `unit/${BARN}`);
  phone.relaunch();
  expect(phone.client.unreadable.get().damaged).toBe(1);
  mend();
  phone.client.discardDamaged();
  expect(phone.client.unitIds.get()).toEqual([PUMP_HOUSE, BARN]);
});
