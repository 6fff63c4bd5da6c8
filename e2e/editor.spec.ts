import { expect, test } from "./support/fixtures";
import { holdRequest } from "./support/hold-request";
import { ringTrack, swipe } from "./support/touch";

test.use({ hasTouch: true });

test("a swipe on the ring's track scrolls, and only a tap or the handle moves it", async ({
  app,
  page,
}) => {
  await app.addUnit();
  await app.edit(1);
  const timeout = app.field("Timeout in seconds");
  let at = await ringTrack(page);
  await swipe(page, at(150), at(450));
  await expect(timeout).toHaveValue("0");
  await page.touchscreen.tap(at(150).x, at(150).y);
  await expect(timeout).toHaveValue(/^(149|150|151)$/);
  await swipe(page, at(150), at(200));
  await expect(timeout).toHaveValue(/^(19[89]|20[012])$/);

  await timeout.fill("0");
  await page.setViewportSize({ width: 390, height: 600 });
  at = await ringTrack(page);
  const top = async () => (await page.getByRole("slider").boundingBox())!.y;
  const before = await top();
  await swipe(page, at(100), { x: at(100).x, y: at(100).y + 120 });
  await expect.poll(top).toBeGreaterThan(before + 50);
  await expect(timeout).toHaveValue("0");
});

test("field case 18: a timeout and a PIN typed in Persian digits are taken", async ({
  app,
  page,
}) => {
  await app.addUnitAndRelaunch();
  await app.edit(1);
  await app.field("Timeout in seconds").fill("۴۵");
  await app.press("Save");
  await app.button("1").hover();
  for (const key of "۲۴۶۸") await page.dispatchEvent("body", "keydown", { key });
  await app.press("Confirm");
  await expect(app.tile(1)).toBeVisible();
  expect(app.unit().channels[0].timeoutSec).toBe(45);
});

test("a form that is saving takes no key, even in the focused field", async ({ app, page }) => {
  await app.addUnit();
  await app.edit(1);
  await app.field("Channel name").fill("Pump");
  app.control({ failNext: { op: "setChannel", err: "INVALID" } });
  const write = await holdRequest(page, "setChannel");
  // Unlike a click, this leaves the focus in the field, as a tap does on a phone.
  await app.button("Save").dispatchEvent("click");
  await expect(app.button("Saving…")).toBeVisible();
  await page.keyboard.type("xyz");
  for (const field of ["Channel name", "Timeout in seconds"]) {
    await expect(app.field(field)).not.toBeEditable();
  }
  await expect(page.getByRole("radio", { name: "Always" })).toBeDisabled();
  await expect(page.getByRole("slider")).toBeDisabled();
  write.release();
  await expect(app.results).toContainText(/Not (saved|confirmed)/);
  await expect(app.field("Channel name")).toBeEditable();
  await expect(app.field("Channel name")).toHaveValue("Pump");
});

test("the timeout's hint names both directions, for the ring and the knob", async ({ app }) => {
  await app.addUnit();
  await app.edit(1);
  await expect(app.text(/^Delays both switching on and switching off\.$/)).toBeVisible();
  await app.choose("Physical knob");
  await expect(app.text(/^Delays both .* Turn the knob/)).toBeVisible();
});

test("the seven days are one row of full targets at 360 px", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await app.addUnit();
  await app.edit(1);
  await app.press(/^Schedule/);
  await page.getByRole("switch", { name: "Use a schedule" }).click();
  const days = page.getByRole("checkbox");
  await expect(days).toHaveCount(7);
  const boxes = await Promise.all((await days.all()).map((day) => day.boundingBox()));
  expect(new Set(boxes.map((box) => box!.y)).size).toBe(1);
  expect(Math.min(...boxes.map((box) => box!.width))).toBeGreaterThanOrEqual(44);
});

test("a knob past the ring's end shows its true value", async ({ app, page }) => {
  await app.addUnit();
  app.control({ firmware: "minimal", knobSec: { 1: 1800 } });
  await app.edit(1);
  await app.choose("Physical knob");
  await expect(app.field("Timeout in seconds")).toHaveValue("1800");
  await expect(page.getByRole("slider")).toHaveAttribute("aria-valuemax", "1800");
});

test("a hold and a lost link stay in view on a small screen, with their remedies", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await app.addUnitAndRelaunch();
  await app.button(/^Stop now/, app.tile(1)).click();
  await app.button("Stop now", app.sheet).click();
  await app.typePin();
  await expect(app.tile(1)).toContainText("Held off");
  await app.edit(1);
  await app.button("One second more").scrollIntoViewIfNeeded();
  await expect(app.text("Held off")).toBeInViewport({ ratio: 1 });
  await expect(app.button("Back to normal")).toBeInViewport({ ratio: 1 });
  await app.press("Back to normal");
  await app.button("Back to normal", app.sheet).click();
  await expect(page.getByRole("radio", { name: "AC ON" })).toBeChecked();

  app.control({ wifi: "down" });
  await page.reload();
  await app.button("One second more").scrollIntoViewIfNeeded();
  await expect(app.button("Enter PIN to connect by Bluetooth")).toBeInViewport({ ratio: 1 });
});
