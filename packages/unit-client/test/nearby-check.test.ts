import { describe, expect, test } from "vitest";

import { PIN } from "./support/rig";
import { devices, outage, triesUsed } from "./support/site-rig";

describe("checking nearby units", () => {
  test.each(["standard", "minimal"])(
    "one PIN reads six %s units, with one auth each",
    async (firmware) => {
      const { time, phone, rows, control, prompt, count, units, stored } = await outage(6, {
        firmware,
      });
      for (const number of [2, 5]) control({ ac: "LOST" }, number);
      const checking = phone.client.site.checkNearby();
      await time.pass(3000);
      expect(prompt().purpose.unitNames).toEqual(units.map(({ record }) => record.name));
      await phone.enterPin(PIN);
      await time.finish(checking);
      await time.pass(500);
      expect(
        rows()
          .map(({ record }) => record.lastAc[0])
          .join(""),
      ).toBe("PLPPLP");
      expect([1, 2, 3, 4, 5, 6].map((number) => count("auth", number))).toEqual(Array(6).fill(1));
      expect(phone.radio.report()).toMatchObject({ mostConnections: 4, mostOpening: 1 });
      expect([prompt(), stored().includes(`"${PIN}"`)]).toEqual([null, false]);
    },
  );

  test("units that hang up before auth cost two more connections in all, not two each", async () => {
    const rig = await devices(6, { firmware: "minimal", token: false });
    const { time, phone, status, killRouter, control } = rig;
    control({ firmware: "standard" }, 6);
    await time.pass(3000);
    // Setup has already met the hang-ups.
    phone.relaunch();
    phone.client.site.watchList();
    killRouter();
    await time.until(() => status().needPinIds.length === 6, 15_000);
    const before = phone.radio.report().connectsStarted;
    const { received } = rig.world.site.unit(6);
    received.entries.length = 0;
    const checking = phone.client.site.checkNearby();
    await phone.enterPin(PIN);
    await time.finish(checking);
    expect(phone.radio.report().connectsStarted - before).toBe(8);
    // Another firmware still gets the read that is safe to lose.
    expect(received.entries.slice(0, 2)).toEqual(["status", "auth"]);
  });

  test("a mistyped PIN costs one try in all, and the right one goes on to the rest", async () => {
    const rig = await outage(3);
    const checking = rig.phone.client.site.checkNearby();
    await rig.phone.enterPin("0000");
    await rig.time.pass(5000);
    expect(rig.prompt()).toMatchObject({ canSkip: true, problem: { kind: "wrong", triesLeft: 4 } });
    expect(triesUsed(rig)).toEqual([1, 0, 0]);
    await rig.phone.enterPin(PIN);
    await rig.time.finish(checking);
    await rig.time.until(() => rig.rows().every(({ link }) => link), 1000);
  });

  test("skipping after a PIN that no unit took asks anew for the rest", async () => {
    const rig = await outage(3);
    void rig.phone.client.site.checkNearby();
    await rig.phone.enterPin("0000");
    await rig.time.until(() => rig.prompt()?.canSkip);
    rig.phone.client.pinPrompter.skip();
    await rig.time.pass(5000);
    expect([rig.prompt().purpose.unitNames.length, triesUsed(rig)]).toEqual([2, [1, 0, 0]]);
  });

  test("a unit with its own PIN is asked for it, and the site's goes on to the rest", async () => {
    const rig = await outage(3);
    rig.control({ pin: "1357" }, 2);
    const checking = rig.phone.client.site.checkNearby();
    await rig.phone.enterPin(PIN);
    await rig.time.until(() => rig.prompt()?.unitName === rig.units[1].record.name);
    expect(rig.count("auth", 3)).toBe(0);
    await rig.phone.enterPin("1357");
    await rig.time.finish(checking);
    expect([rig.count("auth", 3), triesUsed(rig)]).toEqual([1, [0, 0, 0]]);
  });

  test("a unit that has gone is passed over, and told of until it answers", async () => {
    const { time, phone, rows, control, results, units, world } = await outage(3);
    control({ bluetooth: "away" }, 2);
    const checking = phone.client.site.checkNearby();
    await phone.enterPin(PIN);
    await time.finish(checking);
    await time.pass(500);
    expect(rows().map(({ link }) => link)).toEqual(["bluetooth", null, "bluetooth"]);
    expect(results()).toMatchObject([{ unitId: units[1].record.id, outcome: "unreachable" }]);
    world.site.lan.set({ router: true });
    await time.until(() => rows()[1].link === "wifi", 4000);
    expect(results()).toEqual([]);
  });

  test.each([
    ["Cancel", ({ phone }) => phone.client.pinPrompter.cancel()],
    ["the router's return", ({ world }) => world.site.lan.set({ router: true })],
  ])("%s ends the round, and frees the units", async (_, happen) => {
    const rig = await outage(3);
    const checking = rig.phone.client.site.checkNearby();
    await rig.time.pass(4000);
    expect(rig.phone.radio.connectionCount).toBe(3);
    happen(rig);
    await rig.time.finish(checking, 4000);
    expect([rig.phone.radio.connectionCount, rig.prompt(), rig.status().isChecking]).toEqual([
      0,
      null,
      false,
    ]);
  });
});
