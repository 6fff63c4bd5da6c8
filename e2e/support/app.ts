import { expect, type Locator, type Page } from "@playwright/test";

import {
  applyControls,
  HOME_NETWORK,
  inspect,
  type Controls,
  type RunningStandIn,
} from "@relay-control/unit-stand-in";

export const PIN = "2468";

/** The real screens on one side, and the stand-in on the other. */
export class App {
  constructor(
    readonly page: Page,
    readonly standIn: RunningStandIn,
  ) {}

  control(controls: Controls, unit = 1) {
    applyControls(this.standIn.site, this.standIn.site.unit(unit), controls);
  }
  unit(number = 1) {
    return inspect(this.standIn.site.unit(number));
  }
  open(path = "/") {
    return this.page.goto(this.standIn.appUrl + path);
  }
  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }
  button(name: string | RegExp, scope: Page | Locator = this.page) {
    return scope.getByRole("button", { name, exact: true });
  }
  field(name: string | RegExp) {
    return this.page.getByLabel(name, { exact: true }).filter({ visible: true });
  }
  tile(channel: number) {
    return this.page.getByTestId(`tile-${channel}`);
  }
  state(channel: number) {
    return this.tile(channel).getByTestId("state");
  }
  get link() {
    return this.page.getByTestId("link");
  }
  get results() {
    return this.page.getByTestId("results").getByTestId("result");
  }
  get sheet() {
    return this.page.getByRole("dialog");
  }
  stored() {
    return this.page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }));
  }
  press(name: string | RegExp) {
    return this.button(name).click();
  }
  /** With the clock paused, moves it just past the guard against double taps. */
  async pressWhilePaused(name: string | RegExp) {
    await this.press(name);
    await this.page.clock.runFor(360);
  }
  choose(name: string) {
    return this.page.getByRole("radio", { name, exact: true }).click();
  }
  async typePin(pin = PIN) {
    for (const digit of pin) await this.press(digit);
    await this.press("Confirm");
  }
  async edit(channel: number) {
    await this.tile(channel).getByRole("button").first().click();
    await expect(this.field("Channel name")).toBeVisible();
  }
  /** Needs a live token. */
  async stopNow(channel: number) {
    await this.button("Stop now", this.tile(channel)).click();
    await this.button("Stop now", this.sheet).click();
    await expect(this.button("Back to normal", this.tile(channel))).toBeVisible();
  }

  /** From Devices to the Wi-Fi step. */
  async beginSetup(unit = 1, pin = PIN) {
    const isFresh = this.unit(unit).pin === null;
    await this.open();
    await this.press("Add unit");
    await this.press(new RegExp(this.unit(unit).name));
    await this.typePin(pin);
    if (isFresh) await this.typePin(pin);
    await expect(this.button("Scan again")).toBeEnabled();
  }
  async join(password = HOME_NETWORK.password, ssid = HOME_NETWORK.ssid) {
    await this.page.getByTestId("network").filter({ hasText: ssid }).first().click();
    await this.field("Password").fill(password);
    await this.press("Join");
  }
  async nameUnit(name = "Barn") {
    await this.field("Unit name").fill(name);
    await this.press("Save");
    await expect(this.link).toHaveText("Wi-Fi");
  }
  /** Ends on the Dashboard, with a live token. */
  async addUnit(controls: Controls = {}, unit = 1, name = "Barn") {
    this.control({ pin: PIN, ...controls }, unit);
    await this.beginSetup(unit);
    await this.press("Keep current network");
    await this.nameUnit(name);
  }
  /** The same after a relaunch, which forgets the token. */
  async addUnitAndRelaunch(controls: Controls = {}) {
    await this.addUnit(controls);
    await this.open();
    await this.press(/Barn/);
    await expect(this.link).toHaveText("Wi-Fi");
  }
}
