import { HOME_NETWORK } from "@relay-control/unit-stand-in";

import { PIN } from "./support/app";
import { expect, test } from "./support/fixtures";

for (const pin of [undefined, PIN]) {
  test(`a whole setup on the minimal firmware, ${pin ? "with a PIN" : "fresh"}`, async ({
    app,
  }) => {
    app.control({ firmware: "minimal", pin });
    await app.beginSetup();
    await expect(app.button("Keep current network")).toHaveCount(pin ? 1 : 0);
    await app.join();
    await expect(app.text(/^Reachable$/)).toBeVisible();
    await app.nameUnit();
    await expect(app.tile(4)).toContainText("Channel 4");
    expect(app.unit()).toMatchObject({ pin: PIN, triesLeft: 5, ssid: "Workshop" });
  });
}

test("field case 11: a name that is not UTF-8 says why it can't be joined", async ({
  app,
  page,
}) => {
  const raw = { ssid: "raw", ssidHex: "B2E2CAD4", rssi: -40, password: "x" };
  app.control({ networks: [raw, HOME_NETWORK] });
  await app.beginSetup();
  const row = page.getByTestId("network").filter({ hasText: "its name is not valid text" });
  await expect(row).toBeVisible();
  await expect(row.getByRole("button")).toHaveCount(0);
  await app.join();
  await app.nameUnit();
});

test("a config that can't be read names its field, and a busy unit is called busy", async ({
  app,
}) => {
  app.control({ replyPatch: [{ op: "getConfig", path: "ch[1].mode", value: "ECO" }] });
  await app.open("/setup");
  await app.press(/Relay-A001/);
  await expect(app.text("doesn't understand this firmware")).toBeVisible();
  await expect(app.text(/getConfig\s+Field: ch\[1]\.mode/)).toHaveCSS("user-select", "text");
  await expect(app.text("range")).toBeHidden();
  for (const _ of [1, 2]) app.control({ failNext: { op: "getConfig", err: "BUSY" } });
  await app.press("Try again");
  await expect(app.text("Relay-A001 is busy")).toBeVisible();
  app.control({ replyPatch: [] });
  await app.press("Try again");
  await app.typePin();
  await app.typePin();
  await app.join();
  await app.nameUnit();
});
