import { expect, test } from "./support/fixtures";

test("eight digits for a new PIN get a message, and none is dropped unseen", async ({ app }) => {
  await app.open("/setup");
  await app.press(/Relay-A001/);
  for (const digit of "12345678") await app.press(digit);
  await expect(app.text("A PIN has at most 6 digits.")).toBeVisible();
  await expect(app.page.getByLabel("8 digits entered")).toBeVisible();
  await expect(app.button("Confirm")).toBeDisabled();
  await app.press("Delete last digit");
  await app.press("Delete last digit");
  await app.press("Confirm");
  await app.typePin("123456");
  await expect.poll(() => app.unit().pin).toBe("123456");
});

test("the keypad is all in view at 320×568 in Spanish", async ({ app, page }, testInfo) => {
  const expectInView = async (name: string, landmark: string) => {
    await expect(app.text(landmark)).toBeInViewport({ ratio: 1 });
    for (const key of [..."1234567890", "Confirmar"]) {
      await expect(app.button(key), `${key} in ${name}`).toBeInViewport({ ratio: 1 });
    }
    await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
  };
  await app.addUnit({ channels: { 1: { mode: "MANUAL" } } }, 1, "Bomba del pozo de la granja sur");
  await app.open("/settings");
  await app.choose("Español");
  await page.setViewportSize({ width: 320, height: 568 });

  await app.open("/setup");
  await app.press(/Relay-A002/);
  await expectInView("setup", "Crea un PIN");

  await app.open();
  await app.press(/Bomba/);
  await app.tile(1).getByRole("switch").click();
  await expectInView("sheet", "Introduce el PIN");
  app.control({ failNext: { op: "auth", err: "LOCKED" } });
  for (const key of [..."0000", "Confirmar"]) await app.press(key);
  await expect(app.text("Bloqueada")).toBeVisible();
  await expectInView("locked", "Introduce el PIN");
});
