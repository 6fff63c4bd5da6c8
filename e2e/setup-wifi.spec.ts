import { PIN, type App } from "./support/app";
import { expect, test } from "./support/fixtures";

const FARM = ["orchard-gate-7", "Farmhouse"] as const;

/** Keeps the unit's next join under way until the returned function is called. */
function holdJoin(app: App) {
  const { wifi } = app.standIn.site.unit(1);
  const join = wifi.join.bind(wifi);
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  wifi.join = (ssid, pass) => released.then(() => join(ssid, pass));
  return release;
}

async function openChangeWifi(app: App) {
  await app.press("Device settings");
  await app.press("Change Wi-Fi");
}

test("a unit is set up, configured and switched with no network in range", async ({
  app,
  page,
}) => {
  app.standIn.site.lan.set({ router: false });
  const posts: string[] = [];
  page.on("request", (request) => request.url().endsWith("/rpc") && posts.push(request.url()));
  await app.beginSetup();
  await expect(app.text("No networks listed")).toBeVisible();
  await expect(app.text("clock may never sync")).toBeVisible();
  await app.press("Use Bluetooth only");
  await app.press("Save");
  await expect(app.link).toHaveText("Bluetooth");
  await app.edit(1);
  await app.choose("Manual");
  await app.press("Save");
  const toggle = app.tile(1).getByRole("switch");
  await expect(toggle).toBeVisible();
  const wasOn = app.unit().relays[0];
  await toggle.click();
  await expect(app.state(1)).toHaveText(wasOn ? "Off" : "On");
  expect([app.unit().relays[0], posts]).toEqual([!wasOn, []]);

  app.standIn.site.lan.set({ router: true });
  await openChangeWifi(app);
  await app.typePin();
  await app.join();
  await expect(app.text("Wi-Fi networkWorkshop")).toBeVisible();
  await expect(app.button("Change Wi-Fi")).toBeVisible();
  await app.press("Back");
  await expect(app.link).toHaveText("Wi-Fi");
});

test("a wrong password that a drop hides gets a hint, and another network a clean form", async ({
  app,
  page,
}) => {
  await page.clock.install();
  app.control({ pin: PIN, joinDropsBluetoothMs: 300 });
  await app.beginSetup();
  await app.join("not-the-one");
  await expect.poll(() => app.unit().received.slice(-2)).toEqual(["wifiSet", "getConfig"]);
  await page.clock.fastForward(30_000);
  await expect(app.text(/Not confirmed.*“Workshop” before.*Check the password/)).toBeVisible();
  await app.press(/^Farmhouse/);
  await expect(app.field("Password")).toHaveValue("");
  await expect(app.text("Not confirmed")).toBeHidden();
});

test("a network that the phone can't reach leads back to the list, and is checked on", async ({
  app,
}) => {
  app.standIn.site.lan.set({ phoneWifi: false });
  await app.beginSetup();
  await app.join();
  await app.field("Unit name").fill("Barn");
  await expect(app.text("Not reachable")).toBeVisible();
  await app.press("Choose another network");
  await app.join(...FARM);
  await expect(app.text("Not reachable")).toBeVisible();
  await expect(app.field("Unit name")).toHaveValue("Barn");
  app.standIn.site.lan.set({ phoneWifi: true });
  await expect(app.text(/^Reachable$/)).toBeVisible();
});

test("a unit that is reset at the Wi-Fi step is set up again", async ({ app }) => {
  await app.beginSetup();
  app.control({ reset: true });
  await app.join();
  await expect(app.text("Relay-A001 needs to be set up again")).toBeVisible();
  await app.press("Set up again");
  await expect(app.text("Create a PIN")).toBeVisible();
});

test("Back during a join asks, and its result shows on another screen", async ({ app, page }) => {
  await app.addUnit();
  await openChangeWifi(app);
  await app.typePin();
  const release = holdJoin(app);
  await app.join("not-the-one", "Farmhouse");
  await app.press("Back");
  await expect(app.sheet).toContainText("Still joining");
  await app.press("Leave anyway");
  await expect(app.button("Change Wi-Fi")).toBeVisible();
  await app.press("Back");
  release();
  await expect(page.getByTestId("result")).toContainText(
    "Wi-Fi not changed · BarnWrong password for “Farmhouse”.",
  );
  await expect(app.tile(1)).toBeVisible();
});

test("Change Wi-Fi says when the phone can't reach the new network", async ({ app, page }) => {
  await app.addUnit();
  await openChangeWifi(app);
  await app.typePin();
  app.standIn.site.lan.set({ phoneWifi: false });
  await app.join(...FARM);
  await expect(app.text("Not reachable")).toBeVisible();
  await expect(page.getByTestId("result")).toHaveCount(0);
  await app.press("Done");
  await expect(app.button("Change Wi-Fi")).toBeVisible();
  await expect(app.text("Wi-Fi networkFarmhouse")).toBeVisible();
});

test("Change Wi-Fi tells what is in its way before it asks for the PIN", async ({ app }) => {
  await app.addUnit();
  app.standIn.radio.setState("denied");
  await openChangeWifi(app);
  await expect(app.button("Open Settings")).toBeVisible();
  app.standIn.radio.setState("off");
  await app.press("Try again");
  await expect(app.text("Turn on Bluetooth")).toBeVisible();
  app.standIn.radio.setState("ready");
  app.control({ pin: null });
  await app.press("Try again");
  await expect(app.text("Barn needs to be set up again")).toBeVisible();
  await expect(app.sheet).toBeHidden();

  await app.press("Set up again");
  await app.press(/^Barn Already added/);
  await app.typePin();
  await app.typePin();
  await app.press("Keep current network");
  await app.press("Save");
  await expect(app.tile(1).filter({ visible: true })).toBeVisible();
  await expect(app.tile(1)).toHaveCount(1);
  await app.press("Back");
  await expect(app.button("Add unit")).toBeVisible();
});

test("a setup that is begun at Change Wi-Fi and then left returns to the settings", async ({
  app,
}) => {
  await app.addUnit();
  await app.press("Device settings");
  app.control({ pin: null });
  await app.press("Change Wi-Fi");
  await expect(app.text("Barn needs to be set up again")).toBeVisible();
  await app.press("Set up again");
  await app.press(/^Barn Already added/);
  await app.typePin();
  await app.typePin();
  await expect(app.button("Keep current network")).toBeVisible();
  await app.press("Back");
  await app.press("Leave");
  await expect(app.button("Change Wi-Fi")).toBeVisible();
  await expect(app.text("has no PIN")).toBeHidden();
});
