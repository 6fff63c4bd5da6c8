import { expect, test } from "./support/fixtures";
import { ringTrack } from "./support/touch";

test("acceptance 5: an AC OFF channel counts down and lights when the mains is cut", async ({
  app,
  context,
}) => {
  await app.addUnit({ frozen: true });
  await app.edit(2);
  await app.choose("AC OFF");
  await app.field("Timeout in seconds").fill("10");
  await expect(app.text("Saving turns Channel 2 off in 10 s.")).toBeVisible();
  await app.press("Save");
  await expect(app.tile(2)).toContainText("Pending");
  app.control({ advanceSec: 10 });
  await expect(app.state(2)).toHaveText("Off");

  const controls = await context.newPage();
  await controls.goto(app.standIn.controlUrl);
  const unit = controls.getByRole("region", { name: "Unit 1" });
  await expect(unit.getByLabel("Lamp 2 dark")).toBeVisible();
  await unit.getByRole("button", { name: "Cut the mains" }).click();
  await expect(app.tile(2)).toContainText("Pending");
  await expect(app.state(2)).toHaveText("Off");
  const countdown = app.tile(2).getByTestId("countdown");
  await expect(countdown).toHaveText(/^(10|[7-9]) s$/);
  app.control({ advanceSec: 7 });
  await expect(countdown).toHaveText(/^[1-3] s$/);
  expect(app.unit().relays[1]).toBe(false);
  app.control({ advanceSec: 3 });
  await expect(app.state(2)).toHaveText("On");
  await expect(unit.getByLabel("Lamp 2 lit")).toBeVisible();
});

test("acceptance 6: the ring is dragged to 45 s and saved with the PIN", async ({ app, page }) => {
  await app.addUnitAndRelaunch();
  await app.edit(1);
  const ring = page.getByRole("slider", { name: "Timeout" });
  const at = await ringTrack(page);
  const moveTo = (seconds: number) => page.mouse.move(at(seconds).x, at(seconds).y);
  await moveTo(0);
  await page.mouse.down();
  for (const seconds of [-10, -30]) await moveTo(seconds);
  await expect(app.field("Timeout in seconds")).toHaveValue("0");
  for (const seconds of [0, 15, 30, 45]) await moveTo(seconds);
  await expect(app.field("Timeout in seconds")).toHaveValue("45");
  await page.mouse.up();
  await app.press("Save");
  await app.typePin();
  await app.edit(1);
  await expect(ring).toHaveAttribute("aria-valuenow", "45");
  expect(app.unit().channels[0].timeoutSec).toBe(45);
});

test("acceptance 7: five wrong PINs lock the unit and apply nothing", async ({ app, page }) => {
  await page.clock.install();
  await app.addUnitAndRelaunch({ frozen: true });
  await app.edit(1);
  await app.choose("AC OFF");
  await app.press("Save");
  for (const left of [4, 3, 2, 1]) {
    await app.typePin("0000");
    await expect(app.sheet).toContainText(`${left} attempt`);
  }
  await app.typePin("0000");
  await expect(app.sheet).toContainText(/Try again in (5:00|4:\d\d)/);
  app.control({ advanceSec: 120 });
  await page.clock.fastForward(120_000);
  await expect(app.sheet).toContainText(/Try again in (3:00|2:\d\d)/);
  await app.press("Cancel");
  await app.press("Save");
  await expect(app.sheet).toContainText(/Try again in [12]:\d\d/);
  await expect(app.button("1")).toBeDisabled();
  expect(app.unit().received).not.toContain("setChannel");
});

test("acceptance 8: a schedule with no days can't be saved", async ({ app, page }) => {
  await app.addUnit();
  await app.edit(1);
  await app.press(/^Schedule/);
  await page.getByRole("switch", { name: "Use a schedule" }).click();
  for (const day of await page.getByRole("checkbox").all()) await day.click();
  await expect(app.text("Pick at least one day")).toBeVisible();
  await expect(app.button("Done")).toBeDisabled();
  await page.getByRole("checkbox", { name: "Monday" }).click();
  await app.field("End").fill("08:00");
  await expect(app.text("Start and end must be different")).toBeVisible();
  await expect(app.button("Done")).toBeDisabled();
});

test("acceptance 9: Monday's overnight window holds on Tuesday at 01:00", async ({ app, page }) => {
  await app.addUnit({ time: "2026-03-02T12:00:00" });
  await app.edit(3);
  await app.choose("Always");
  await app.press(/^Schedule/);
  await page.getByRole("switch", { name: "Use a schedule" }).click();
  for (const day of (await page.getByRole("checkbox").all()).slice(1)) await day.click();
  await app.field("Start").fill("22:00");
  await app.field("End").fill("02:00");
  await expect(page.getByTestId("week-1").getByTestId("window")).toHaveCount(1);
  await app.press("Done");
  await expect(app.text("Saving turns Channel 3 off now.")).toBeVisible();
  await app.press("Save");
  await expect(app.tile(3)).toContainText("Mon 22:00");
  app.control({ time: "2026-03-03T01:00:00" });
  await expect(app.state(3)).toHaveText("On");
  await expect(app.tile(3)).toContainText("Until 02:00");
  expect(app.unit().relays[2]).toBe(true);
});

test("field case 5: an acknowledged change that did nothing is not confirmed", async ({ app }) => {
  await app.addUnit({ channels: { 1: { mode: "MANUAL" } } });
  app.control({ mishapNext: { op: "setManual", kind: "notApplied" } });
  await app.tile(1).getByRole("switch").click();
  await expect(app.tile(1)).toContainText("Sending…");
  await expect(app.results).toContainText("Not confirmed · Channel 1 · Barn");
  await expect(app.state(1)).toHaveText("Off");
  await expect(app.tile(1).getByRole("switch")).not.toBeChecked();
  expect(await app.stored()).not.toMatch(/manualOn\\*":true/);
});

test("field case 6: a restart asks for the PIN once and keeps the draft", async ({ app, page }) => {
  const tokens: string[] = [];
  page.on("request", (request) =>
    tokens.push(...(request.postData()?.match(/"token":"\w+"/) ?? [])),
  );
  await app.addUnit();
  await app.edit(1);
  await app.field("Channel name").fill("  Bomba ñ 💧 ");
  app.control({ restart: true });
  await app.press("Save");
  await expect(app.sheet).toHaveCount(1);
  await app.typePin();
  await expect(app.tile(1)).toBeVisible();
  expect(app.unit().channels[0].name).toBe("Bomba ñ 💧");
  expect(tokens).toHaveLength(2);
  expect(tokens[1]).not.toBe(tokens[0]);
});

test("leaving unsaved edits asks first, and the ring follows the knob", async ({ app }) => {
  await app.addUnit();
  await app.edit(1);
  await app.field("Timeout in seconds").fill("30");
  await app.choose("Physical knob");
  app.control({ knobSec: { 1: 120 } });
  await expect(app.field("Timeout in seconds")).toHaveValue("120");
  await app.press("Back");
  await app.press("Keep editing");
  await app.choose("Virtual ring");
  await expect(app.field("Timeout in seconds")).toHaveValue("30");
  await app.press("Back");
  await app.press("Discard");
  await expect(app.tile(1)).toBeVisible();
  expect(app.unit().received).not.toContain("setChannel");
});
