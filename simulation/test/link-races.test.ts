import { expect, test } from "vitest";

import { factorySettings } from "@relay-control/unit-protocol";

import { openDashboard } from "./open-dashboard";

function record(owner, pick) {
  const seen = new Set();
  owner.snapshot.subscribe((snapshot) => seen.add(pick(snapshot)));
  return seen;
}

test("a Bluetooth drop shows at once, and is mended before the next poll is due", async () => {
  const { world, time, shown, moveToBluetooth } = await openDashboard();
  await moveToBluetooth();
  world.site.unit(1).peer.drop();

  expect(shown().bluetooth).toBe("searching");
  expect(await time.until(() => shown().bluetooth === "connected")).toBeLessThan(1500);
});

test("going to the background gives up a Bluetooth connection that is still opening", async () => {
  const { world, time, phone } = await openDashboard();
  world.control(1, { wifi: "silent" });
  await time.until(() => phone.radio.connectionCount === 1);
  phone.foreground.set(false);
  await time.pass(0);
  expect(phone.radio.connectionCount).toBe(0);
});

test("a poll that sat out a suspension does not make the unit look offline", async () => {
  const { world, time, owner, shown, suspendFor } = await openDashboard();
  world.control(1, { mishapNext: { kind: "lostReply" } });
  owner.reload();
  await time.pass(10);
  const reaches = record(owner, ({ reach }) => reach);
  await suspendFor(60_000);
  await time.until(() => shown().reach === "live");
  expect([...reaches]).toEqual(["checking", "live"]);
});

test("a reply that sat out a suspension does not slow the next failover", async () => {
  const { world, time, owner, shown, suspendFor } = await openDashboard();
  owner.reload();
  await time.pass(10);
  await suspendFor(60_000);
  await time.pass(500);
  world.control(1, { wifi: "silent" });
  expect(await time.until(() => shown().link === "bluetooth")).toBeLessThan(4500);
});

test("a status with no mac is not vouched for by a config from another address", async () => {
  const scene = await openDashboard({ units: 2, controls: { firmware: "bare" } });
  const { world, time, owner, owners, shown } = scene;
  const states = record(owner, ({ channels }) => channels[0].state);
  world.control(2, { ac: "LOST", swapAddressWith: 1 });
  // The second unit's owner finds the swap while the first one's status is still out.
  owners[1].watch("listed");
  await time.pass(90);
  owner.reload();
  await time.pass(10_000);

  expect(shown().record.ip).toBe(world.inspect(1).address.ip);
  expect([...states]).toEqual(["ON"]);
});

test("two listed units that swap addresses are both found again", async () => {
  const { world, time, owners, leave } = await openDashboard({ units: 2 });
  leave();
  await time.pass(5000);
  for (const owner of owners) owner.watch("listed");
  await time.pass(1000);
  world.control(1, { swapAddressWith: 2 });
  await time.pass(20_000);
  expect(owners.map(({ snapshot }) => snapshot.get().reach)).toEqual(["live", "live"]);
});

test("a status is not shown as live for long while changes keep the polls out", async () => {
  const { world, time, owner, shown } = await openDashboard();
  world.control(1, { httpDelayMs: 300 });
  const { fetchedAt } = shown().status;
  const saveAgainAndAgain = async () => {
    while (time.now() - fetchedAt < 20_000) await owner.channels.save(1, factorySettings(1));
  };
  void saveAgainAndAgain();
  await time.pass(100);
  owner.reload();
  await time.pass(15_000);
  expect(shown()).toMatchObject({ reach: "checking", status: { fetchedAt } });
  await time.until(() => shown().reach === "live");
});

test("a status that waited out a suspension for its config is not shown as live", async () => {
  const { world, time, owner, suspendFor } = await openDashboard();
  world.control(1, { knobSec: { 1: 5 } });
  owner.reload();
  await time.pass(world.link.httpRequestMs + 10);
  const ages = record(owner, ({ reach, status }) =>
    reach === "live" ? time.now() - status.fetchedAt : 0,
  );
  await suspendFor(60_000);
  await time.pass(1000);
  expect(Math.max(...ages)).toBeLessThan(1000);
});
