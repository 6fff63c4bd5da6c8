import { describe, expect, test } from "vitest";

import { dashboard, distinct, FIRMWARES, PIN } from "./support/rig";

const MANUAL_OFF = { channels: { 1: { mode: "MANUAL" } } };

describe.each(FIRMWARES)("on %s firmware", (firmware) => {
  /** Two units with one PIN. The second has lost its power, so their states can be told apart. */
  async function neighbours(options) {
    const rig = await dashboard({ units: 2, firmware, ...MANUAL_OFF, ...options });
    rig.control({ firmware, ac: "LOST", ...MANUAL_OFF }, 2);
    return rig;
  }

  test("another unit's state is never shown as ours, and ours is found again", async () => {
    const { control, time, shown, view, look } = await neighbours();
    control({ swapAddressWith: 2 });
    await time.pass(20_000);
    expect(distinct(shown.map(({ status }) => status.ac))).toEqual(["PRESENT"]);
    expect(view()).toMatchObject({ connection: "live", link: "wifi", record: look().address });
  });

  test("a stranger that looks just like ours is found out at the next poll", async () => {
    const { control, time, view, phone, units, outcome } = await neighbours();
    control({ ac: "PRESENT", wifi: "down", bluetooth: "away" }, 2);
    await outcome(phone.client.deleteUnit(units[1].record.id));
    control({ wifi: "up" }, 2);
    control({ swapAddressWith: 2, bluetooth: "away" });
    await time.until(() => view().wifiProblem === "otherUnit", 3200);
    await time.until(() => view().connection === "offline", 10_000);
  });

  test("a PIN typed after a swap goes to our unit alone", async () => {
    const { control, unit, phone, look, count, outcome } = await neighbours({ token: false });
    const switching = unit.channels.switchManual(1, true);
    control({ swapAddressWith: 2 });
    await phone.enterPin(PIN);
    expect(await outcome(switching)).toBe("done");
    expect([count("auth", 2), count("setManual", 2)]).toEqual([0, 0]);
    expect([look(1).relays[0], look(2).relays[0]]).toEqual([true, false]);
  });

  test("a change sent in the instant of a swap names our unit, and ends there", async () => {
    const { control, unit, look, http, outcome } = await neighbours();
    control({ swapAddressWith: 2 });
    expect(await outcome(unit.channels.switchManual(1, true))).toBe("done");
    expect([look(1).relays[0], look(2).relays[0]]).toEqual([true, false]);
    const macs = http.filter(({ token }) => token).map(({ mac }) => mac);
    expect(distinct(macs)).toEqual([look(1).mac]);
  });

  test("a change finds out that the unit has lost its PIN", async () => {
    const { control, view, unit, phone, outcome } = await neighbours();
    control({ pin: null });
    const switching = unit.channels.switchManual(1, true);
    // Without `hasPin` in the config, only the answer to a PIN tells.
    if (firmware === "minimal") await phone.enterPin(PIN);
    expect([await outcome(switching), view().connection]).toEqual(["needsSetup", "needsSetup"]);
  });
});

describe.each(["standard", "bare"])("with `hasPin` in the %s config", (firmware) => {
  const neighbours = () => dashboard({ units: 2, firmware, ...MANUAL_OFF });

  test("a unit made factory-fresh since the last look needs setup", async () => {
    const { control, time, view, unit, prompt, count, phone, outcome } = await neighbours();
    phone.foreground.set(false);
    control({ pin: null });
    phone.foreground.set(true);
    await time.until(() => view().connection === "needsSetup", 500);
    expect(await outcome(unit.channels.switchManual(1, true))).toBe("needsSetup");
    expect([prompt(), count("auth")]).toEqual([null, 0]);
  });

  test("so does one that was reset off its network", async () => {
    const { control, time, view } = await neighbours();
    control({ reset: true, firmware });
    await time.pass(15_000);
    expect(view().connection).toBe("needsSetup");
  });
});
