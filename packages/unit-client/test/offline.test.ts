import { expect, test } from "vitest";

import { dashboard, distinct } from "./support/rig";

test.each(["silent", "down"])("the third poll to meet %s Wi-Fi means offline", async (wifi) => {
  const { control, time, http, view, tile, shown } = await dashboard();
  const seenAt = view().status.fetchedAt;
  control({ wifi, bluetooth: "away" });
  await time.until(() => http.length === 3);
  expect(distinct(shown.map(({ connection }) => connection))).toEqual(["live"]);
  await time.until(() => view().connection === "offline", 3001);

  expect(tile(1)).toMatchObject({ state: "ON", reason: null, switchesAt: null });
  expect(view().link).toBeNull();
  expect(seenAt - Date.parse(view().record.lastSeen)).toBeLessThan(60_000);

  control({ wifi: "up", ac: "LOST" });
  await time.until(() => view().connection === "live", 3500);
  expect([tile(1).state, view().link]).toEqual(["OFF", "wifi"]);
});

test("two lost polls, again and again, cause no flicker", async () => {
  const { control, time, shown, http } = await dashboard();
  control({ bluetooth: "away" });
  for (let round = 0; round < 3; round += 1) {
    control({ mishapNext: { op: "status", kind: "lostRequest" } });
    control({ mishapNext: { op: "status", kind: "lostReply" } });
    await time.pass(9500);
  }
  expect(http.filter(({ options }) => options.signal.aborted)).toHaveLength(6);
  expect(distinct(shown.map(({ connection }) => connection))).toEqual(["live"]);
});

test("a countdown is not shown or finished for a unit that has gone", async () => {
  const { control, time, view, tile } = await dashboard({ channels: { 1: { timeoutSec: 20 } } });
  control({ ac: "LOST" });
  await time.until(() => tile(1).state === "PENDING");
  control({ wifi: "silent", bluetooth: "away" });
  await time.pass(30_000);
  expect([view().connection, tile(1).state, tile(1).switchesAt]).toEqual([
    "offline",
    "PENDING",
    null,
  ]);
});

test("after a relaunch the config is there, and no state is until the unit says", async () => {
  const { phone, unit } = await dashboard({ channels: { 1: { name: "Pump" } } });
  phone.relaunch();
  const { connection, status, channels } = phone.client.unit(unit.record.id).snapshot.get();
  expect([connection, status]).toEqual(["checking", null]);
  expect(channels[0]).toMatchObject({ state: null, config: { name: "Pump" } });
});

test.each([
  ["off", ({ phone }) => phone.radio.setState("off")],
  ["denied", ({ phone }) => phone.radio.setState("denied")],
  ["unsupported", ({ phone }) => phone.radio.setState("unsupported")],
  ["away", ({ control }) => control({ bluetooth: "away" })],
  ["pairingRefused", ({ control }) => control({ pairing: "refused" })],
  ["pairingStale", ({ control }) => control({ pairing: "stale" })],
])("Bluetooth that is %s is named, and opens no prompt", async (standing, arrange) => {
  const rig = await dashboard();
  const { control, time, view, phone } = rig;
  const { permissionRequests } = phone.radio;
  arrange(rig);
  control({ wifi: "silent" });
  await time.pass(20_000);
  expect(view()).toMatchObject({ connection: "offline", bluetooth: standing });
  expect([rig.prompt(), phone.radio.permissionRequests]).toEqual([null, permissionRequests]);
});

test("a refused pairing is tried again only when the user asks", async () => {
  const { control, time, view, unit } = await dashboard();
  control({ wifi: "silent", pairing: "refused" });
  await time.until(() => view().bluetooth === "pairingRefused");
  control({ pairing: "quick" });
  await time.pass(30_000);
  expect(view().connection).toBe("offline");
  await unit.retry();
  await time.until(() => view().link === "bluetooth", 3000);
});
