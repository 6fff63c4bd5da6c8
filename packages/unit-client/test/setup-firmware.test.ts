import { expect, test } from "vitest";

import { validateSsid } from "../src";
import { newRig, PIN } from "./support/rig";
import { HOME, setupAt, UNCONFIRMED } from "./support/setup-rig";

const without = (op, ...paths) => paths.map((path) => ({ op, path }));
/** Leaves `{}` of the answer to a join that succeeds. */
const BARE_JOIN = without("wifiSet", "wifi", "ip", "port");

async function finished(controls) {
  const rig = await setupAt("name", controls);
  expect(rig.step().lan).toBe("reached");
  const unit = rig.phone.client.unit(rig.setup.finish("Barn"));
  return { ...rig, unit };
}

test("field case 11: a name that is not UTF-8 can't be joined, and the others can", async () => {
  const networks = [
    { ssid: "raw", ssidHex: "B2E2CAD4", rssi: -40, password: "x" },
    { ssid: HOME[0], rssi: -50, password: HOME[1] },
  ];
  const { wifi, join, count, step } = await setupAt("wifi", { networks });
  const names = wifi().networks.map(({ ssid }) => ssid);
  expect(names.map(validateSsid)).toEqual(["undecoded", null]);
  await join(names[0], "x");
  expect(count("wifiSet")).toBe(0);
  await join(...HOME);
  expect(step().name).toBe("name");
});

test("field case 12: setup finishes though a channel's name is null", async () => {
  const { unit } = await finished({
    replyPatch: [{ op: "getConfig", path: "ch[3].name", value: null }],
  });
  expect(unit.snapshot.get().channels[3].config.name).toBe("Channel 4");
});

test("field case 14: a MAC without colons is the unit that is saved with them", async () => {
  const rig = await finished({});
  const replyPatch = [{ op: "getConfig", path: "mac", value: "02524c00a001" }];
  const { setup, step } = await setupAt("name", { replyPatch }, rig);
  expect(step().lan).toBe("reached");
  expect([setup.finish("Shed")]).toEqual(rig.phone.client.unitIds.get());
  expect(rig.unit.record).toMatchObject({ name: "Shed", mac: "02:52:4C:00:A0:01" });
});

test.each(["standard", "minimal"])(
  "field case 16: on %s firmware, 0.0.0.0 is never shown and the real address is saved",
  async (firmware) => {
    const rig = await setupAt("wifi", { firmware, addressDelayMs: 2500 });
    const { setup, join, time, step, look, phone } = rig;
    const shown = [];
    setup.step.subscribe(({ address, lan }) => shown.push([address?.ip, lan]));
    await join(...HOME);
    await time.until(() => step().lan !== "checking");
    const { ip } = look().address;
    expect(shown).toEqual([
      [ip, "checking"],
      [ip, "reached"],
    ]);
    const unit = phone.client.unit(setup.finish("Barn"));
    expect(unit.snapshot.get()).toMatchObject({ ssid: "Workshop", record: { ip } });
  },
);

test("an address that takes longer than the wait is told, and then taken", async () => {
  const { join, wifi, time, step } = await setupAt("wifi", { addressDelayMs: 40_000 });
  await join(...HOME);
  expect(wifi().failure).toEqual({ kind: "noAddress" });
  await time.until(() => step().name === "name", 20_000);
});

test.each([23, 185])("field case 17: a NUL after each line, at MTU %i", async (maxMtu) => {
  const { unit, look } = await finished({ trailingNul: true, maxMtu });
  expect([unit.record.ip, look().pin]).toEqual([look().address.ip, PIN]);
});

test.each([
  ["fresh", {}],
  ["with a PIN", { pin: PIN }],
])("the minimal firmware is set up %s, with no wrong try", async (_, controls) => {
  const { unit, look } = await finished({ firmware: "minimal", ...controls });
  expect(look()).toMatchObject({ pin: PIN, triesLeft: 5, mac: unit.record.mac });
});

test("a minimal unit that this phone is connected to is asked for its PIN, not a new one", async () => {
  const rig = await setupAt("wifi", { firmware: "minimal" });
  const { setup, step, time, pinPrompt, phone } = rig;
  const { unit: found } = step();
  setup.useBluetoothOnly();
  phone.client.unit(setup.save("Barn")).watch("open");
  await time.pass(5000);
  void setup.choose(found);
  await time.until(() => pinPrompt() !== null);
  expect(pinPrompt().purpose.type).toBe("setup");
});

test.each(["INVALID", "BAD_PIN", "LOCKED", "AUTH_FIRST"])(
  "a unit that says %s to whatever comes before auth is asked for its PIN",
  async (err) => {
    const rig = newRig(1, (platform) => ({ ...platform, radio: respelling(platform.radio, err) }));
    const { time, pinPrompt, typePin, control, setup, phone, step } = await setupAt(
      "pin",
      { pin: PIN },
      rig,
    );
    expect(pinPrompt().purpose.type).toBe("setup");
    if (err === "LOCKED") await time.pass(300_000);
    await typePin(PIN);
    control({ restart: true });
    const joining = setup.wifi.join(...HOME);
    if (err === "LOCKED") await time.pass(301_000);
    await phone.enterPin(PIN);
    await time.finish(joining);
    expect(step().name).toBe("name");
  },
);

/** A radio whose units say `err` in place of BAD_TOKEN. */
function respelling(radio, err) {
  const respell = (chunk) => Buffer.from(Buffer.from(chunk).toString().replace("BAD_TOKEN", err));
  return Object.assign(Object.create(radio), {
    connect(id, onLost) {
      const connection = radio.connect(id, onLost);
      const listen = connection.listen.bind(connection);
      connection.listen = (onChunk) => listen((chunk) => onChunk(respell(chunk)));
      return connection;
    },
  });
}

test("a config with no ssid and no hasPin serves a fresh unit, and then as one with a PIN", async () => {
  const replyPatch = without("getConfig", "ssid", "hasPin");
  const rig = await finished({ replyPatch });
  const { wifi, setup, step, look } = await setupAt("wifi", {}, rig);
  expect(wifi().current).toEqual({ ssid: null, address: look().address });
  setup.wifi.keepCurrentNetwork();
  expect([step().name, rig.count("setPin")]).toEqual(["name", 1]);
});

test("a unit whose first PIN is invalid to it is asked for the one that it has", async () => {
  const { pinPrompt } = await setupAt("wifi", { failNext: { op: "setPin", err: "INVALID" } });
  expect(pinPrompt()).toMatchObject({ purpose: { type: "setup" }, problem: null });
});

test.each(["standard", "minimal"])(
  "on %s firmware, {} for wifiSet is read back",
  async (firmware) => {
    const { unit, look, count } = await finished({ firmware, replyPatch: BARE_JOIN });
    expect([unit.record.ip, count("wifiSet")]).toEqual([look().address.ip, 1]);

    const replyPatch = without("wifiSet", "wifi", "reason");
    const { join, wifi } = await setupAt("wifi", { firmware, pin: PIN, replyPatch });
    await join("Farmhouse", "wrong");
    expect(wifi().failure).toEqual(UNCONFIRMED);
  },
);

test.each([
  ["getConfig", "ch[1].mode", {}],
  ["getConfig", "mac", { pin: PIN }],
  ["auth", "token", { pin: PIN }],
])("an unreadable %s %s is named, and frees the unit", async (operation, field, controls) => {
  const { setup, found, control, time, step, pinPrompt, look } = await setupAt("scan");
  control({ ...controls, replyPatch: [{ op: operation, path: field, value: 7 }] });
  const choosing = setup.choose(found()[0]);
  if (controls.pin) {
    await time.until(() => pinPrompt() !== null);
    void setup.pinPrompter.submit(PIN);
  }
  await time.finish(choosing);
  expect(step().problem).toEqual({ kind: "notUnderstood", operation, field });
  expect(look().bluetoothConnected).toBe(false);
});

test("an unreadable or a busy scan is called that", async () => {
  const { wifi, setup, control, time } = await setupAt("wifi", {
    replyPatch: without("wifiScan", "networks"),
  });
  expect(wifi().failure).toEqual({
    kind: "notUnderstood",
    operation: "wifiScan",
    field: "networks",
  });
  for (const _ of [1, 2]) control({ failNext: { op: "wifiScan", err: "BUSY" } });
  await time.finish(setup.wifi.rescan());
  expect(wifi().failure).toEqual({ kind: "busy" });
});
