// The acceptance checks run on the minimal firmware too: see the projects in playwright.config.ts.
import { expect, test } from "./support/fixtures";

test.describe("on the minimal firmware", () => {
  test.use({ firmware: "minimal" });

  test("a unit that takes a save but not its name says just that", async ({ app, page }) => {
    await app.addUnit();
    await app.edit(2);
    await app.field("Channel name").fill("Pump");
    await app.choose("Always");
    await app.press("Save");

    const result = page.getByTestId("result");
    await expect(result).toContainText("The unit took the settings, but not the name.");
    await expect(result).not.toContainText(/Not confirmed|Not saved|Partly/);
    expect(app.unit().channels[1]).toMatchObject({ name: "Channel 2", mode: "ALWAYS" });
  });

  test("Device settings says which facts the unit does not report", async ({ app }) => {
    await app.addUnitAndRelaunch();
    await app.press("Device settings");
    await expect(app.text("Wi-Fi networkNot known")).toBeVisible();
    await expect(app.text("FirmwareNot known")).toBeVisible();
  });
});

test("a reply that is not understood names its operation and field, and no tile stays live", async ({
  app,
  page,
}) => {
  await app.addUnit({ channels: { 1: { mode: "MANUAL" } } });
  const controls = page
    .getByTestId(/^tile-/)
    .getByRole("switch")
    .or(app.button(/^(Stop|Run) now/));
  const liveControls = controls.and(page.locator(":not([aria-disabled=true])"));
  await expect(liveControls).toHaveCount(6);
  app.control({
    channels: { 2: { mode: "ALWAYS" } },
    replyPatch: [{ op: "getConfig", path: "ch[1].mode", value: "ECO" }],
  });

  const banner = page.getByTestId("link-banner");
  await expect(banner).toContainText("doesn't understand");
  await expect(banner).not.toContainText("range");
  for (const text of ["getConfig", "ch[1].mode"]) {
    await expect(banner.getByText(text)).toHaveCSS("user-select", "text");
  }
  await expect(liveControls).toHaveCount(0);
  await expect(app.text("Last known")).toBeVisible();

  app.control({ replyPatch: [] });
  await app.press("Try again");
  await expect(app.tile(2)).toContainText("Always");
  await expect(liveControls).toHaveCount(6);
});
