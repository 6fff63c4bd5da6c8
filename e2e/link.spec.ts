import type { Route } from "@playwright/test";

import { pauseClock } from "./support/clock";
import { expect, test } from "./support/fixtures";

const MANUAL = { channels: { 1: { mode: "MANUAL" } } } as const;

test("acceptance 10: a silent unit gets the banner and disabled controls", async ({ app }) => {
  await app.addUnit(MANUAL);
  app.control({ wifi: "silent", bluetooth: "away" });
  await expect(app.text(/Last seen \d\d:\d\d/)).toBeVisible();
  await expect(app.tile(1).getByRole("switch")).toBeDisabled();
  await expect(app.tile(2).getByRole("button")).toBeDisabled();
});

test("outage: control goes on over Bluetooth, then returns to Wi-Fi at a new address", async ({
  app,
  page,
  request,
}) => {
  const origins = new Set<string>();
  page.on("request", (sent) => origins.add(new URL(sent.url()).host));
  page.on("websocket", (socket) => origins.add(new URL(socket.url()).host));
  await app.addUnit(MANUAL);
  const firstPort = app.unit().address.port;
  app.control({ advanceSec: 301, wifi: "silent", ac: "LOST" });
  await expect(app.text("The unit is nearby.")).toBeVisible();
  await expect(app.sheet).toHaveCount(0);
  await app.press("Enter PIN to connect by Bluetooth");
  await app.typePin();
  await expect(app.link).toHaveText("Bluetooth");
  await expect(app.text("AC lost")).toBeVisible();
  await app.tile(1).getByRole("switch").click();
  await expect(app.state(1)).toHaveText("On");
  expect(app.unit().relays[0]).toBe(true);

  await request.post(`${app.standIn.controlUrl}/units/1`, {
    data: { newAddress: true, wifi: "up" },
  });
  await expect(app.link).toHaveText("Wi-Fi");
  await expect.poll(() => app.unit().bluetoothConnected).toBe(false);

  // Nothing in the whole run went anywhere else.
  const ours = [app.standIn.appUrl!, app.standIn.controlUrl].map((url) => new URL(url).host);
  const units = [firstPort, app.unit().address.port].map((port) => `127.0.0.1:${port}`);
  expect(origins).toEqual(new Set([...ours, ...units]));
});

test("field case 1: after an address swap the other unit gets no PIN and no change", async ({
  app,
}) => {
  await app.addUnit({ ac: "LOST", ...MANUAL }, 2, "Yard");
  await app.addUnitAndRelaunch(MANUAL);
  const before = app.unit(2).received.length;
  app.control({ swapAddressWith: 2 });
  await app.tile(1).getByRole("switch").click();
  await app.typePin();
  await expect(app.state(1)).toHaveText("On");
  await expect(app.page.getByTestId("status")).toContainText("AC present");
  expect([app.unit(1).relays[0], app.unit(2).relays[0]]).toEqual([true, false]);
  expect(
    app
      .unit(2)
      .received.slice(before)
      .filter((op) => op !== "status" && op !== "getConfig"),
  ).toEqual([]);
});

test("field case 2: slow replies never overlap, and a save is confirmed", async ({ app, page }) => {
  await page.clock.install();
  await app.addUnit({ frozen: true });
  await app.edit(1);
  await app.choose("Always");
  app.control({ bluetooth: "away" });

  // Time moves only from here, so each reply takes the app 2.5 s on a machine of any speed.
  await pauseClock(page);
  const waiting: Route[] = [];
  await page.route("**/rpc", (route) => void waiting.push(route));
  const tickUntil = (stepMs: number, holds: () => Promise<boolean> | boolean) =>
    expect.poll(() => page.clock.runFor(stepMs).then(holds), { intervals: [20] }).toBe(true);
  await tickUntil(100, () => waiting.length > 0);
  await app.press("Save");
  const sent: string[] = [];
  while (!(await app.tile(1).isVisible())) {
    await page.clock.runFor(2500);
    expect(waiting).toHaveLength(1);
    const route = waiting.pop()!;
    sent.push(route.request().postDataJSON().op);
    await route.continue();
    await tickUntil(1, async () => waiting.length > 0 || app.tile(1).isVisible());
  }
  await expect(app.tile(1)).toContainText("Always");
  await expect(app.link).toHaveText("Wi-Fi");
  expect(sent.slice(0, 3)).toContain("setChannel");
  expect(sent.slice(1, sent.indexOf("setChannel"))).not.toContain("status");
});

test("field case 3: a newer firmware's extra fields and junk countdowns are ignored", async ({
  app,
  page,
}) => {
  await app.addUnit({ firmware: "newer", ac: "LOST" });
  await expect(page.getByTestId("state")).toHaveText(Array(6).fill("Off"));
  await expect(page.getByTestId("countdown")).toHaveCount(0);
  await expect(app.tile(1)).toContainText("Off · power lost");
});

test("field case 4: a state is marked as last known until a good reply replaces it", async ({
  app,
}) => {
  await app.addUnit();
  app.control({ wifi: "silent", bluetooth: "away", ac: "LOST" });
  await expect(app.tile(1)).toContainText("Last known");
  await expect(app.state(1)).toHaveText("On");
  app.control({ wifi: "up" });
  await expect(app.state(1)).toHaveText("Off");
  await expect(app.tile(1)).not.toContainText("Last known");
});

test("a unit that was made factory-fresh is set up again under the same record", async ({
  app,
}) => {
  await app.addUnit();
  app.control({ reset: true });
  await app.press("Set up again");
  await app.press(/Already added/);
  await app.typePin("1111");
  await app.typePin("1111");
  await app.join();
  await expect(app.field("Unit name")).toHaveValue("Barn");
  await app.nameUnit();
  await app.press("Back");
  await expect(app.text("1 unit")).toBeVisible();
});
