import { expect, test } from "./support/fixtures";
import { holdRequest } from "./support/hold-request";

const manual = (name: string, manualOn = false) => ({ name, mode: "MANUAL", manualOn }) as const;
const LOADS = { channels: { 1: manual("Pump"), 2: manual("Fan"), 3: manual("Heater", true) } };

test("a result names unit A under unit B", async ({ app, page }) => {
  await app.addUnit({}, 2, "Shed");
  await app.addUnit({ channels: { 1: manual("Pump") } });
  await app.press("Device settings");
  const reset = await holdRequest(page, "resetChannels");
  await app.press(/^Reset channels/);
  await app.press("Reset all six");
  await app.typePin();
  for (const button of ["Back", "Back", /Shed/, "Device settings"]) await app.press(button);
  reset.release();
  await expect(app.results).toHaveText("All six channels are reset · Barn");
  await expect(app.text(app.unit(2).mac)).toBeVisible();
});

test("two warnings stand until each is dismissed, and a plain success says nothing", async ({
  app,
}) => {
  await app.addUnit(LOADS);
  for (const channel of [1, 2]) {
    app.control({ mishapNext: { op: "setManual", kind: "notApplied" } });
    await app.tile(channel).getByRole("switch").click();
  }
  await expect.poll(() => app.unit().received.filter((op) => op === "setManual")).toHaveLength(2);
  await app.tile(3).getByRole("switch").click();
  await expect(app.state(3)).toHaveText("Off");
  await expect(app.results).toHaveText([/Not confirmed/, /Not confirmed/]);

  await app.press("Back");
  await app.button("Dismiss", app.results.filter({ hasText: "Pump · Barn" })).click();
  await expect(app.results).toHaveText([/Not confirmed · Fan · Barn/]);
});

test("many results move no tile on a small screen, and a sheet has them all", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await app.addUnit(LOADS);
  const pump = app.tile(1).getByRole("switch");
  const place = await pump.boundingBox();
  for (const count of [1, 2, 3, 4]) {
    app.control({ failNext: { op: "setManual", err: "INVALID" } });
    await pump.click();
    await expect(
      count > 2 ? app.button(new RegExp(`^${count - 2} more`)) : app.results.nth(count - 1),
    ).toBeVisible();
  }
  expect(await pump.boundingBox()).toEqual(place);
  await expect(app.button(/^Stop now/, app.tile(4))).toBeInViewport({ ratio: 1 });
  await app.press("2 more results");
  await expect(app.sheet.getByTestId("result")).toHaveCount(4);
  await app.press("Dismiss all");
  await expect(app.results).toHaveCount(0);
});

test("a switch whose channel left Manual under the PIN sheet says so", async ({ app }) => {
  await app.addUnitAndRelaunch(LOADS);
  await app.tile(3).getByRole("switch").click();
  await expect(app.sheet).toContainText("Turn Heater off · Barn");
  await expect(app.tile(3)).not.toContainText("Sending…");
  app.control({ channels: { 3: { mode: "ALWAYS" } } });
  await app.typePin();
  await expect(app.results).toContainText(/No longer Manual · Heater · Barn.*Heater is on now/);
  expect(app.unit().received).not.toContain("setManual");
});
