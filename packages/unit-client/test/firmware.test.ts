import { describe, expect, test } from "vitest";

import { copyChanges } from "../src";
import { dashboard, dashboardOver, distinct, manual, PIN } from "./support/rig";

const patch = (op, path, value) => ({ replyPatch: [{ op, path, value }] });

describe.each(["wifi", "bluetooth"])("over %s", (link) => {
  test.each([
    ["getConfig", "ch[1].mode", "ECO"],
    ["status", "ch[0].s", "BLINK"],
  ])(
    "a %s with an unreadable %s is its own state, and is seldom retried",
    async (op, field, value) => {
      const { control, time, view, look, shown, phone, unit } = await dashboardOver(link);
      control({ ...patch(op, field, value), channels: { 2: { timeoutSec: 1 } } });
      await time.until(() => view().connection === "notUnderstood", 3500);
      shown.length = 0;
      await time.pass(60_000);
      const before = look().received.length;
      await time.pass(60_000);
      expect(look().received.length - before).toBeLessThanOrEqual(8);
      expect(distinct([...shown, view()].map(({ connection }) => connection))).toEqual([
        "notUnderstood",
      ]);
      expect(view()).toMatchObject({ unreadable: { operation: op, field }, isFault: false });
      expect(view().channels.some(({ isLive }) => isLive)).toBe(false);
      expect(phone.log[0]).toEqual({ kind: "unreadableReply", operation: op, details: [field] });

      control({ replyPatch: [] });
      await unit.retry();
      await time.until(() => view().connection === "live", 1000);
    },
  );

  test("a unit that stays busy is called busy", async () => {
    const { control, time, view } = await dashboardOver(link);
    for (let n = 0; n < 12; n += 1) control({ failNext: { op: "status", err: "BUSY" } });
    await time.until(() => view().connection === "offline", 15_000);
    expect(link === "wifi" ? view().wifiProblem : view().bluetooth).toBe("busy");
    await time.until(() => view().connection === "live", 15_000);
  });

  test("a PIN may take 8 s to check", async () => {
    const { control, unit, phone, outcome } = await dashboardOver(link);
    control({ mishapNext: { op: "auth", kind: "lateReply", delayMs: 7500 } });
    const resetting = unit.channels.resetAll();
    await phone.enterPin(PIN);
    expect(await outcome(resetting)).toBe("done");
  });

  describe("the minimal firmware", () => {
    const minimal = (options) => dashboardOver(link, { firmware: "minimal", ...options });

    test("takes a save but not its name, which is all that is said", async () => {
      const { save, outcome, look } = await minimal();
      expect(await outcome(save(1, { name: "Pump", timeoutSec: 9 }), 1000)).toBe("nameNotKept");
      expect(look().channels[0].timeoutSec).toBe(9);
    });

    test("is reset, although it blanks the schedules", async () => {
      const { unit, phone, outcome } = await minimal({ channels: { 1: { mode: "ALWAYS" } } });
      const resetting = unit.channels.resetAll();
      await phone.enterPin(PIN);
      expect(await outcome(resetting, 1000)).toBe("done");
    });

    test("changes its PIN", async () => {
      const { unit, phone, outcome, look, time, view } = await minimal();
      const changing = unit.pin.change();
      await phone.enterPin(PIN);
      await phone.enterPin("1357");
      expect([await outcome(changing), look().pin]).toEqual(["done", "1357"]);
      await time.pass(20_000);
      expect(view().link).toBe(link);
    });

    test.each([null, "notApplied"])(
      "confirms a delete by its token being refused, after %s",
      async (kind) => {
        const { control, unit, phone, outcome, look } = await minimal();
        if (kind) control({ mishapNext: { op: "factoryForget", kind } });
        const deleting = phone.client.deleteUnit(unit.record.id);
        await phone.enterPin(PIN);
        expect([await outcome(deleting), look().pin]).toEqual(["done", null]);
      },
    );
  });
});

test("a unit that hangs up before auth is nearby, not out of range, and is then left alone", async () => {
  const { control, time, view, phone, shown } = await dashboard({ firmware: "minimal" });
  control({ wifi: "down" });
  await time.until(() => view().remedy === "enterPin", 6000);
  const { connectsStarted } = phone.radio.report();
  await time.pass(120_000);
  expect(phone.radio.report().connectsStarted).toBe(connectsStarted);
  expect(shown.map(({ bluetooth }) => bluetooth)).not.toContain("away");
});

test("a token goes only to an address that has just shown the saved mac", async () => {
  const { control, unit, outcome, count, look } = await dashboard({
    units: 2,
    firmware: "minimal",
    channels: { 1: manual(false) },
  });
  control({ swapAddressWith: 2 });
  expect(await outcome(unit.channels.switchManual(1, true))).toBe("done");
  expect([count("setManual", 2), look().relays[0]]).toEqual([0, true]);
});

test.each(["x".repeat(30), "Caf\uFFFD"])(
  "the name %s is shown, and never sent back",
  async (name) => {
    const { tile, save, outcome, http } = await dashboard(patch("getConfig", "ch[0].name", name));
    expect([tile(1).config.name, copyChanges(tile(1)).name]).toEqual([name, undefined]);
    expect(await outcome(save(1, { timeoutSec: 9 }))).toBe("done");
    expect(http.flatMap((request) => request.name ?? [])).toEqual([]);
  },
);

test("a config with no address yet keeps the good one", async () => {
  const { control, time, view } = await dashboardOver("bluetooth");
  control(patch("getConfig", "ip", "0.0.0.0"));
  await time.pass(30_000);
  expect(view().record.ip).toBe("192.168.1.11");
});

test("a knob past 600 s and a unit with no clock stay live", async () => {
  const { tile, view } = await dashboard({
    firmware: "minimal",
    knobSec: { 1: 900 },
    ...patch("status", "time", null),
  });
  expect([tile(1).config.knobSec, tile(1).isLive, view().status.time]).toEqual([900, true, null]);
});

test("a whole reply that is not JSON is not understood", async () => {
  const { tap, time, view } = await dashboard();
  tap.fetch = async () => new Response('{"ac":"LOST","rssi":nan,"ch":[]}');
  await time.until(() => view().connection === "notUnderstood", 3100);
  expect(view().unreadable).toEqual({ operation: "status", field: "(reply)" });
});

test.each(["standard", "bare"])(
  "a knob that wavers on %s firmware adds no polls",
  async (firmware) => {
    const { control, tap, time, count, shown } = await dashboard({
      firmware,
      channels: { 1: { timeoutSource: "KNOB" } },
    });
    let requests = 0;
    tap.fetch = (_, send) => {
      control({ knobSec: { 1: 44 + ((requests += 1) % 3) } });
      return send();
    };
    await time.pass(60_000);
    expect([count("status"), distinct(shown.map(({ channels }) => channels[0].isLive))]).toEqual([
      20,
      [true],
    ]);
  },
);

test.each([true, false])(
  "any refusal before auth offers the PIN, with a token: %s",
  async (token) => {
    const { control, time, view, shown, count } = await dashboard({ token });
    control({ wifi: "down" });
    for (let n = 0; n < 50; n += 1) control({ failNext: { op: "status", err: "INVALID" } });
    await time.pass(120_000);
    expect([view().remedy, count("status")]).toEqual(["enterPin", 1]);
    expect(shown.map(({ bluetooth }) => bluetooth)).not.toContain("away");
  },
);
