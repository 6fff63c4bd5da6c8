import { describe, expect, test } from "vitest";

import { previewChanges } from "../src";
import { dashboard, dashboardOver, distinct, PIN } from "./support/rig";

const STANDBY = { mode: "AC_OFF", timeoutSec: 45 };

describe.each(["wifi", "bluetooth"])("a save over %s", (link) => {
  test("follows a read, and is read back with the state, and cached", async () => {
    const { save, time, look, tile, stored, shown, outcome } = await dashboardOver(link);
    const before = look().received.length;
    const saving = save(2, { ...STANDBY, name: "  Sump   pump " });
    await time.until(() => look().channels[1].mode === "AC_OFF");
    expect(distinct(shown.map(({ channels }) => channels[1].config.mode))).not.toContain("AC_OFF");
    expect(stored()).not.toContain("AC_OFF");

    expect(await outcome(saving)).toBe("done");
    await time.until(() => tile(2).state === "PENDING", 200);
    expect(look().received.slice(before)).toEqual([
      "getConfig",
      "setChannel",
      "status",
      "getConfig",
    ]);
    expect(tile(2).config).toMatchObject({ ...STANDBY, name: "Sump pump" });
    expect(stored()).toContain("Sump pump");
  });

  test.each(["lostReply", "cutReply"])("succeeds through a %s, sent once", async (kind) => {
    const { save, control, count, outcome } = await dashboardOver(link);
    control({ mishapNext: { op: "setChannel", kind } });
    expect([await outcome(save(2, STANDBY), 8000), count("setChannel")]).toEqual(["done", 1]);
  });

  test.each(["notApplied", "lostRequest"])("is unconfirmed in 8 s after %s", async (kind) => {
    const { save, time, control, look, tile, stored, count, outcome } = await dashboardOver(link);
    control({
      mishapNext: { op: "setChannel", kind },
      ...(link === "wifi" && { bluetooth: "away" }),
    });
    expect(await outcome(save(2, STANDBY), 8001)).toBe("unconfirmed");
    const reads = count("getConfig");
    await time.until(() => count("getConfig") > reads, 1000);
    await time.pass(60_000);
    expect([look().channels[1].mode, tile(2).config.mode]).toEqual(["AC_ON", "AC_ON"]);
    expect(stored()).not.toContain("AC_OFF");
  });

  test.each([
    [1, "done"],
    [2, "busy"],
  ])("that meets BUSY %i times retries once after 1 s, and is %s", async (times, expected) => {
    const { save, time, control, count, outcome } = await dashboardOver(link);
    for (let n = 0; n < times; n += 1) control({ failNext: { op: "setChannel", err: "BUSY" } });
    const saving = save(2, STANDBY);
    await time.until(() => count("setChannel") === 1);
    const pauseMs = await time.until(() => count("setChannel") === 2);
    expect(pauseMs).toBeGreaterThanOrEqual(1000);
    expect(pauseMs).toBeLessThan(1500);
    expect(await outcome(saving)).toBe(expected);
    await time.pass(30_000);
    expect(count("setChannel")).toBe(2);
  });

  test("that meets BAD_TOKEN asks for the PIN once, and is kept", async () => {
    const { save, control, phone, prompt, look, count, outcome } = await dashboardOver(link);
    control({ restart: true });
    const saving = save(2, STANDBY);
    await phone.enterPin(PIN);
    expect([await outcome(saving), prompt(), count("auth")]).toEqual(["done", null, 1]);
    expect(look().channels[1]).toMatchObject(STANDBY);
  });

  test("that meets INVALID is refused", async () => {
    const { save, control, count, outcome } = await dashboardOver(link);
    control({ failNext: { op: "setChannel", err: "INVALID" } });
    expect([await outcome(save(2, STANDBY)), count("setChannel")]).toEqual(["refused", 1]);
  });
});

test("a refused token is never sent again", async () => {
  const { save, time, control, phone, http, prompt, outcome } = await dashboard();
  control({ restart: true });
  void save(2, STANDBY);
  await time.until(() => prompt() !== null);
  phone.client.pinPrompter.cancel();
  const saving = save(2, STANDBY);
  await phone.enterPin(PIN);
  await outcome(saving);
  const tokens = http.flatMap(({ token }) => token ?? []);
  expect(distinct(tokens)).toEqual([tokens[0], tokens[1]]);
  expect(tokens).toHaveLength(2);
});

test("a save that found no link never fires later", async () => {
  const { save, time, control, count, outcome } = await dashboard();
  control({ wifi: "silent", bluetooth: "away" });
  await time.pass(15_000);
  expect(await outcome(save(2, STANDBY), 10_001)).toBe("unreachable");
  control({ wifi: "up", bluetooth: "up" });
  await time.pass(60_000);
  expect(count("setChannel")).toBe(0);
});

test("two saves to one channel run in the order asked", async () => {
  const { save, time, look } = await dashboard();
  const results = await time.finish(
    Promise.all([save(1, { timeoutSec: 5 }), save(1, { timeoutSec: 9 })]),
  );
  expect(results.map(({ outcome }) => outcome)).toEqual(["done", "done"]);
  expect(look().channels[0].timeoutSec).toBe(9);
});

test.each([{ name: "  " }, { name: "x".repeat(21) }, { scheduleEnabled: true, days: 0 }])(
  "a draft with %j is invalid, and not sent",
  async (edit) => {
    const { save, count, outcome } = await dashboard();
    expect([await outcome(save(2, edit)), count("setChannel")]).toEqual(["invalid", 0]);
  },
);

test("a draft is previewed only while the unit is live", async () => {
  const { view, control, time } = await dashboard();
  const preview = () => previewChanges(view(), 2, STANDBY);
  expect(preview()).toMatchObject({ kind: "switches", on: false, inSec: 45 });
  control({ wifi: "silent", bluetooth: "away" });
  await time.pass(15_000);
  expect(preview()).toBeNull();
});
