import { expect, test } from "./support/fixtures";
import { recordRenders } from "./support/renders";
import { ringTrack } from "./support/touch";

const TILES = "[data-testid^=tile-]";

test("an unchanged poll renders no tile", async ({ app, page }) => {
  const renders = await recordRenders(page);
  const polls = () => app.unit().received.filter((op) => op === "status").length;
  await app.addUnit();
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
  await app.addUnit({ frozen: true });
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

test("the Dashboard fits a 390×844 screen", async ({ app }) => {
  await app.addUnit();
  await expect(app.tile(6)).toBeInViewport({ ratio: 1 });
});
