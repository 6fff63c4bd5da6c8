import { PIN } from "./support/app";
import { expect, test } from "./support/fixtures";
import { holdRequest } from "./support/hold-request";

const PUMP_ON = { channels: { 1: { name: "Pump", mode: "MANUAL", manualOn: true } } } as const;
const WEEKEND = { enabled: true, days: 0b110_0000, start: "08:00", end: "09:00" };

test("a rename does not restart a pump that was stopped under the PIN sheet", async ({ app }) => {
  await app.addUnitAndRelaunch(PUMP_ON);
  await app.edit(1);
  await app.field("Channel name").fill("Well");
  await app.press("Save");
  await expect(app.sheet).toContainText("Save Pump · Barn");
  app.control({ channels: { 1: { manualOn: false } } });
  await app.typePin();
  await expect(app.results).toHaveText("Saved · Well · Barn");
  await expect(app.state(1)).toHaveText("Off");
  expect(app.unit().channels[0]).toMatchObject({ name: "Well", manualOn: false });
  expect(app.unit().received).not.toContain("setManual");
  await expect(app.results).toHaveCount(0);
});

test("a save keeps another phone's fields, in the schedule and where one was put back", async ({
  app,
  page,
}) => {
  await app.addUnitAndRelaunch({
    channels: { 1: { schedule: WEEKEND } },
    time: "2026-03-02T12:00:00",
  });
  await app.edit(1);
  await app.field("Timeout in seconds").fill("45");
  await app.field("Timeout in seconds").fill("0");
  await app.press(/^Schedule/);
  await page.getByRole("checkbox", { name: "Friday" }).click();
  await app.press("Done");
  await app.press("Save");
  app.control({ channels: { 1: { timeoutSec: 20, schedule: { ...WEEKEND, end: "11:00" } } } });
  await app.typePin();
  await expect(app.tile(1)).toBeVisible();
  expect(app.unit().channels[0]).toMatchObject({
    timeoutSec: 20,
    schedule: { days: 0b111_0000, end: "11:00" },
  });
});

test("a save that would belie its preview is held back, with the draft kept", async ({
  app,
  page,
}) => {
  await app.addUnitAndRelaunch();
  await app.edit(1);
  await app.choose("AC OFF");
  await expect(page.getByTestId("preview")).toHaveText("Saving turns Channel 1 off now.");
  await app.press("Save");
  app.control({ ac: "LOST" });
  await app.typePin();
  await expect(app.results).toContainText(/Not saved · Channel 1 · Barn.*new preview/);
  await expect(page.getByTestId("preview")).toHaveText("Saving turns Channel 1 on now.");
  expect(app.unit().received).not.toContain("setChannel");
  await app.press("Save");
  await expect(app.state(1)).toHaveText("On");
  await expect(app.text("Not saved")).toBeHidden();
});

test("a save that stops halfway is partly saved, and says what the load does", async ({
  app,
  page,
}) => {
  await app.addUnit(PUMP_ON);
  await app.edit(1);
  await app.field("Channel name").fill("Well");
  await page.getByRole("switch", { name: "Load on" }).click();
  app.control({ failNext: { op: "setChannel", err: "BAD_TOKEN" } });
  await app.press("Save");
  await expect(app.sheet).toContainText("needs the PIN again");
  await app.press("Cancel");
  await expect(app.results).toContainText(/Partly saved · Pump · Barn.*Pump is off now/);
  await expect(app.field("Channel name")).toHaveValue("Well");

  app.control({ channels: { 1: { manualOn: true } } });
  await expect(app.results).toContainText("Pump is on now");
  await expect(page.getByRole("switch", { name: "Load on" })).toBeChecked();
});

test("a save that lands late ends as saved, and leaves no draft behind", async ({ app, page }) => {
  await app.addUnit();
  await app.edit(1);
  await app.field("Timeout in seconds").fill("45");
  app.control({ mishapNext: { op: "setChannel", kind: "notApplied" } });
  await app.press("Save");
  await expect(app.results).toContainText("Not confirmed");
  // It lands when the test says, not when a timer does.
  app.control({ channels: { 1: { timeoutSec: 45 } } });
  await expect(app.results).toHaveText("Saved · Channel 1 · Barn");
  await expect(page.getByTestId("preview")).toHaveText("The unit has these settings.");

  app.control({ channels: { 1: { timeoutSec: 90 } } });
  await expect(app.field("Timeout in seconds")).toHaveValue("90");
  await app.press("Back");
  await expect(app.tile(1)).toBeVisible();
});

test("a save that was left goes on, and does not bring the user back", async ({ app, page }) => {
  await app.addUnit();
  await app.edit(1);
  await app.field("Channel name").fill("Pump");
  const write = await holdRequest(page, "setChannel");
  await app.press("Save");
  await app.press("Back");
  await app.press("Leave anyway");
  await app.edit(2);
  write.release();
  await expect(app.results).toContainText(/^Saved · .* · Barn/);
  await expect(app.field("Channel name")).toHaveValue("Channel 2");
  expect(app.unit().channels[0].name).toBe("Pump");
});

test("a name that can't be sent back, or that is only translated, is not sent", async ({
  app,
  page,
}) => {
  const writes: string[] = [];
  page.on("request", (request) =>
    writes.push(...(request.postData()?.match(/.*setChannel.*/) ?? [])),
  );
  const name = "Bomba del pozo de la granja sur \uFFFD";
  await app.addUnit({ replyPatch: [{ op: "getConfig", path: "ch[0].name", value: name }] });
  await app.open("/settings");
  await app.choose("Español");
  await app.open();
  await app.press(/Barn/);
  for (const [index, shown] of [name, "Canal 2"].entries()) {
    await app
      .tile(index + 1)
      .getByRole("button")
      .first()
      .click();
    await expect(app.field("Nombre del canal")).toHaveValue(shown);
    await app.field("Retardo en segundos").fill("5");
    await app.press("Guardar");
    if (index === 0) for (const key of [...PIN, "Confirmar"]) await app.press(key);
  }
  await expect.poll(() => app.unit().channels[1].timeoutSec).toBe(5);
  expect(writes.map((write) => JSON.parse(write).name)).toEqual([undefined, undefined]);
});

test("on Saturday after the window, the preview says next Saturday", async ({ app, page }) => {
  const schedule = { ...WEEKEND, days: 0b010_0000 };
  await app.addUnit({ frozen: true, time: "2026-03-07T09:30:00", channels: { 1: { schedule } } });
  await app.edit(1);
  await app.choose("Always");
  await expect(page.getByTestId("preview")).toContainText("off until next Saturday 08:00");
});

test("Copy from fills the draft from an offline unit's channel, name aside", async ({ app }) => {
  const light = { name: "Exit light", mode: "AC_OFF", timeoutSec: 12, schedule: WEEKEND } as const;
  await app.addUnit({ channels: { 4: light } }, 2, "Shed");
  app.control({ wifi: "down", bluetooth: "away" }, 2);
  await app.addUnit();
  await app.edit(1);
  await app.press("Copy from…");
  await app.press(/^Exit light/);
  await expect(app.field("Timeout in seconds")).toHaveValue("12");
  expect(app.unit().received).not.toContain("setChannel");
  await app.press("Save");
  await expect(app.tile(1)).toBeVisible();
  expect(app.unit().channels[0]).toMatchObject({ ...light, name: "Channel 1" });
});
