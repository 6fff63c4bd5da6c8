import { expect, test } from "vitest";

import { dashboard, dashboardOver, distinct, PIN, TOKEN_LIFE_MS } from "./support/rig";

test("with a live token, Bluetooth takes over before a third failure, with no tap", async () => {
  const { control, time, view, tile, http, shown, count } = await dashboard();
  control({ wifi: "silent", ac: "LOST" });
  await time.until(() => view().link === "bluetooth");
  expect(http.length).toBeLessThan(3);
  expect([tile(1).state, count("auth")]).toEqual(["OFF", 0]);
  await time.pass(30_000);
  expect(distinct(shown.map(({ connection }) => connection))).toEqual(["live"]);
});

test("a phone that loses Wi-Fi goes to Bluetooth at once, and sends no HTTP", async () => {
  const { phone, time, view, http } = await dashboard();
  phone.wifi.set(false);
  await time.until(() => view().link === "bluetooth", 1500);
  await time.pass(10_000);
  expect([http, view().wifiProblem]).toEqual([[], "phoneOffWifi"]);
});

test("Wi-Fi's return is noticed, and the Bluetooth link is let go", async () => {
  const { control, time, view, look } = await dashboardOver("bluetooth");
  control({ wifi: "up" });
  await time.pass(3500);
  expect(view()).toMatchObject({ link: "wifi", bluetooth: null, wifiProblem: null });
  expect(look().bluetoothConnected).toBe(false);
});

test("without a token the unit is only nearby, until the user gives the PIN", async () => {
  const { control, time, view, tile, prompt, unit, phone } = await dashboard({ token: false });
  control({ wifi: "silent", ac: "LOST" });
  await time.pass(20_000);
  expect(view()).toMatchObject({ connection: "offline", bluetooth: "needsPin" });
  expect([tile(1).state, prompt()]).toEqual(["ON", null]);

  void unit.pin.connect();
  await phone.enterPin(PIN);
  await time.until(() => view().link === "bluetooth", 2000);
  expect(tile(1).state).toBe("OFF");
});

test("an admitted connection reads past the token's life, and a change asks again", async () => {
  const { time, shown, save, phone, look, outcome } = await dashboardOver("bluetooth");
  shown.length = 0;
  await time.pass(TOKEN_LIFE_MS + 10_000);
  expect(distinct(shown.map(({ link }) => link))).toEqual(["bluetooth"]);
  const saving = save(1, { mode: "AC_OFF" });
  await phone.enterPin(PIN);
  expect([await outcome(saving), look().relays[0]]).toEqual(["done", false]);
});

test("a dropped connection comes back by itself while the token lives", async () => {
  const { control, time, view } = await dashboardOver("bluetooth");
  control({ bluetooth: "away" });
  await time.until(() => view().connection === "offline", 15_000);
  control({ bluetooth: "up" });
  await time.until(() => view().link === "bluetooth", 5000);
});

test.each([
  ["the background", ({ phone }) => phone.foreground.set(false)],
  ["leaving the Dashboard", ({ leave }) => leave()],
])("%s frees the unit for other phones", async (_, happen) => {
  const rig = await dashboardOver("bluetooth");
  happen(rig);
  await rig.time.pass(2000);
  expect(rig.look().bluetoothConnected).toBe(false);
});

test("a new address is learnt over Bluetooth, and stored", async () => {
  const { world, time, view, stored } = await dashboard();
  world.site.assign(world.site.unit(1), { ip: "192.168.1.77", port: 8080 });
  await time.until(() => view().record.ip === "192.168.1.77", 10_000);
  await time.pass(7000);
  expect(view()).toMatchObject({ link: "wifi", bluetooth: null, record: { port: 8080 } });
  expect(stored()).toContain("192.168.1.77");
});

test("so is one that the unit gets when the router comes back", async () => {
  const { world, time, view, control } = await dashboardOver("bluetooth");
  await time.pass(TOKEN_LIFE_MS);
  world.site.assign(world.site.unit(1), { ip: "10.0.0.5", port: 80 });
  control({ wifi: "up" });
  await time.until(() => view().link === "wifi", 15_000);
  expect(view().record.ip).toBe("10.0.0.5");
});
