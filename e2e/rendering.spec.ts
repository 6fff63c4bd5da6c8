import { expect, test } from "./support/fixtures";
import { recordRenders } from "./support/renders";
import { openSavedUnit } from "./support/saved-units";
import { ringTrack } from "./support/touch";

const TILES = "[data-testid^=tile-]";
const NOON = "2026-03-02T12:00:00";
const schedule = { enabled: true, days: 0b101_0101, start: "08:00", end: "18:00" };
/** A schedule of two lines makes a row of tiles its tallest. */
const SCHEDULED = Object.fromEntries([2, 3, 4, 5, 6].map((channel) => [channel, { schedule }]));

test("an unchanged poll renders no tile", async ({ app, page }) => {
  const renders = await recordRenders(page);
  const polls = () => app.unit().received.filter((op) => op === "status").length;
  await openSavedUnit(app, { time: NOON, channels: SCHEDULED });
  await expect.poll(polls).toBeGreaterThan(polls());
  await renders.clear();
  await expect.poll(polls).toBeGreaterThan(polls() + 1);
  expect(await renders.count(TILES)).toBe(0);

  app.control({ ac: "LOST" });
  await expect(app.state(1)).toHaveText("Off");
  expect(await renders.count(TILES)).toBeGreaterThan(0);
});

test("a drag renders only the ring's readout", async ({ app, page }) => {
  const renders = await recordRenders(page);
  await openSavedUnit(app, { frozen: true });
  await app.edit(1);
  const at = await ringTrack(page);
  await page.mouse.move(at(0).x, at(0).y);
  await page.mouse.down();
  await expect(app.button("One second less")).toBeDisabled();
  await renders.clear();
  await page.mouse.move(at(150).x, at(150).y, { steps: 20 });
  await expect(app.field("Timeout in seconds")).toHaveValue("150");
  const ofReadout = await renders.count("[aria-label='Timeout in seconds']");
  expect(ofReadout).toBeGreaterThan(0);
  expect(await renders.count("*")).toBe(ofReadout);
});

test("the Dashboard fits a 390×844 screen", async ({ app, page }) => {
  await page.clock.install({ time: NOON });
  await openSavedUnit(app, { time: NOON, channels: SCHEDULED });
  await expect(app.tile(6)).toContainText("Mon Wed Fri Sun");
  await expect(app.tile(6)).toBeInViewport({ ratio: 1 });
});
