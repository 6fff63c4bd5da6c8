import { expect, test } from "./support/fixtures";

test("acceptance 1: a fresh install is empty", async ({ app }) => {
  await app.open();
  await expect(app.text("No units yet")).toBeVisible();
  await expect(app.button("Add unit")).toBeVisible();
  expect(app.unit().received).toEqual([]);
});

test("acceptance 2: a denied permission is explained, and the scan goes on once mended", async ({
  app,
}) => {
  app.standIn.radio.setState("denied");
  await app.open();
  await app.press("Add unit");
  await expect(app.text("Bluetooth permission needed")).toBeVisible();
  await expect(app.button("Open Settings")).toBeVisible();
  for (const [state, title] of [
    ["off", "Bluetooth is off"],
    ["locationOff", "Location is off"],
    ["unsupported", "No Bluetooth here"],
    ["ready", "Relay-A001"],
  ] as const) {
    app.standIn.radio.setState(state);
    await expect(app.text(title)).toBeVisible();
  }
});

test("acceptance 3: a factory-fresh unit is set up and listed as online", async ({ app }) => {
  await app.beginSetup(1, "1234");
  await app.join();
  await app.nameUnit();
  await app.press("Back");
  await expect(app.button(/Barn/)).toContainText("Online");
  await expect(app.button(/Barn/)).toContainText("127.0.0.1");
  expect(app.unit()).toMatchObject({ pin: "1234", ssid: "Workshop", bluetoothConnected: false });
});

test("acceptance 4: a wrong Wi-Fi password leaves the list there", async ({ app, page }) => {
  await app.beginSetup();
  await app.join("not-the-one");
  await expect(app.text("Wrong password for “Workshop”.")).toBeVisible();
  await expect(page.getByTestId("network")).toHaveCount(3);
  expect(app.unit().ssid).toBeNull();
  await app.join();
  await app.nameUnit();
});

test("a scan that finds nothing offers Retry", async ({ app, page }) => {
  await page.clock.install();
  for (const unit of [1, 2]) app.control({ bluetooth: "away" }, unit);
  await app.open("/setup");
  await expect.poll(() => app.standIn.radio.report().scansStarted).toBe(1);
  await page.clock.fastForward(15_000);
  await expect(app.text("power-cycle the unit")).toBeVisible();
  app.control({ bluetooth: "up" });
  await app.press("Retry");
  await expect(app.text("Relay-A001")).toBeVisible();
});

test("leaving setup keeps no record and no connection", async ({ app }) => {
  await app.beginSetup();
  await app.press("Back");
  await app.press("Leave");
  await expect(app.text("No units yet")).toBeVisible();
  await expect.poll(() => app.unit().bluetoothConnected).toBe(false);
  expect(await app.stored()).not.toContain("unit/");
});

test("field case 7: names that differ by a space are told apart and sent exactly", async ({
  app,
  page,
}) => {
  app.control({
    networks: [
      { ssid: "Barn ", rssi: -50, password: "one" },
      { ssid: "Barn", rssi: -60, password: "two" },
    ],
  });
  await app.beginSetup();
  const rows = page.getByTestId("network");
  for (const [shown, ssid] of [
    ["Barn␣", "Barn "],
    ["Barn", "Barn"],
  ]) {
    await rows.getByText(shown, { exact: true }).click();
    await app.field("Password").fill("wrong");
    await app.press("Join");
    await expect(app.text(`Wrong password for “${shown}”.`)).toBeVisible();
    expect(app.unit().lastJoin?.ssid).toBe(ssid);
  }
});

test("field case 8: one row per name and security, and none blank", async ({ app, page }) => {
  const secured = [-80, -48, -66].map((rssi) => ({ ssid: "Yard", rssi, password: "secret" }));
  app.control({
    networks: [
      ...secured,
      { ssid: "Yard", rssi: -70, password: "" },
      { ssid: "", rssi: -40, password: "" },
    ],
  });
  await app.beginSetup();
  const rows = page.getByTestId("network");
  await expect(rows).toHaveCount(2);
  await expect(rows.filter({ hasText: "Secured" })).toContainText("−48 dBm");
  await expect(rows.filter({ hasText: "Open" })).toContainText("Yard");
});

test("field case 9: a password arrives byte for byte, and no secret is stored, logged or in a URL", async ({
  app,
  page,
}) => {
  const password = ' p"u\\m+p=&;7* ';
  const traces: string[] = [];
  const tokens: string[] = [];
  page.on("console", (message) => traces.push(message.text()));
  page.on("request", (request) => traces.push(decodeURIComponent(request.url())));
  page.on("framenavigated", (frame) => traces.push(decodeURIComponent(frame.url())));
  app.standIn.site.unit(1).onExchange = (_request, reply) => {
    if ("token" in reply) tokens.push(String(reply.token));
  };
  app.control({ networks: [{ ssid: "Workshop", rssi: -50, password }] });
  await app.beginSetup(1, "908172");
  await app.join(password);
  await app.nameUnit();
  await app.edit(1);
  await app.choose("Always");
  await app.press("Save");
  await expect(app.tile(1)).toContainText("Always");

  expect(app.unit().lastJoin?.pass).toBe(password);
  expect(tokens).not.toEqual([]);
  const everything = [...traces, await app.stored()].join("\n");
  for (const secret of ["p=&;7*", "908172", ...tokens]) expect(everything).not.toContain(secret);
});

test("field case 10: setup finishes though Bluetooth drops during the join", async ({ app }) => {
  app.control({ joinMs: 6000, joinDropsBluetoothMs: 2000 });
  await app.beginSetup();
  await app.join();
  await app.nameUnit();
  expect(app.unit().received.filter((op) => op === "wifiSet")).toHaveLength(1);
});
