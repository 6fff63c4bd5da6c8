import type { AppDriver } from "../app/app-driver";
import { answerPinSheet } from "../app/pin-sheet";
import { checkNearby, dismissResult, UnitTaps } from "../app/unit-taps";
import { addUnit, changeWifi, type UserFlow } from "../app/user-flows";
import type { TrackedPhone } from "../records/tracked-phone";
import type { TrackedUnit } from "../records/tracked-unit";
import { PINS } from "../run-context";
import { ChannelMoves, type OnIntent } from "./channel-moves";
import { BUSY_CHANNELS } from "./random-changes";

const DASHBOARD_MOVES = {
  wait: 80,
  save: 16,
  switch: 20,
  shortcut: 10,
  release: 14,
  copy: 2,
  goElsewhere: 6,
  dismiss: 4,
  reload: 1,
  reset: 1,
  changePin: 1,
  changeWifi: 1,
  rename: 1,
  delete: 1,
  relaunch: 2,
};

/** Someone with a phone, who taps at random but only on what a screen would offer. */
export class User {
  readonly phone: TrackedPhone;
  screen: TrackedUnit | "devices" | "none" = "none";
  /** Hears which writes the next tap is likely to cause, so that a fault can lie in wait. */
  onIntent: OnIntent = () => {};
  private flow: UserFlow | null = null;
  /** What the user has in mind for the next moves, such as a second tap. */
  private plans: (() => void)[] = [];

  constructor(readonly app: AppDriver) {
    this.phone = app.phone;
  }

  get isIdle(): boolean {
    const { client, nearbyRound } = this.app;
    return (
      this.phone.running.size === 0 &&
      !this.flow &&
      !nearbyRound &&
      !client.pinPrompter.prompt.get()
    );
  }

  show(screen: User["screen"]): void {
    this.screen = typeof screen === "string" || this.app.view(screen) ? screen : "devices";
    const name = typeof this.screen === "string" ? this.screen : this.screen.name;
    this.phone.run.trace?.(`${this.phone.name} opens ${name}`);
    this.plans = [];
    this.app.show(this.screen);
  }

  /** Without `mayBegin`, it only sees through or backs out of what is already running. */
  move(mayBegin: boolean): void {
    const { app, phone, screen } = this;
    const { random } = phone.run;
    if (!phone.device.foreground.isOn || answerPinSheet(app, app.client.pinPrompter)) return;
    if (this.flow) {
      if (mayBegin && !random.chance(2) && this.flow.move()) return;
      phone.run.trace?.(`${phone.name} leaves its flow`);
      this.flow.leave();
      this.flow = null;
    } else if (!mayBegin) return;
    else if (typeof screen === "string") this.useTabs();
    else if (!app.view(screen)) this.show("devices");
    else (this.plans.shift() ?? (() => this.useDashboard(screen)))();
  }

  private useTabs(): void {
    const { random } = this.phone.run;
    if (this.screen === "devices" && random.chance(40)) checkNearby(this.app);
    else if (random.chance(this.app.units.length > 3 ? 6 : 20)) this.goElsewhere();
  }

  private goElsewhere(): void {
    const { app } = this;
    const { random } = this.phone.run;
    const unit = random.chance(50) ? app.units[0]! : random.pick(app.units);
    if (random.chance(30)) return this.show(random.pick(["devices", "devices", "none"] as const));
    if ((app.view(unit)?.connection ?? "needsSetup") !== "needsSetup") return this.show(unit);
    this.show("none");
    this.flow = addUnit(app, unit, () => this.show(unit));
  }

  private useDashboard(unit: TrackedUnit): void {
    const { app, phone } = this;
    const { random } = phone.run;
    const taps = new UnitTaps(app, unit);
    const { remedy } = app.view(unit)!;
    if (remedy === "enterPin" && random.chance(30)) return taps.connect();
    if ((remedy === "retryPairing" || remedy === "tryAgain") && random.chance(10)) {
      return taps.retry();
    }

    const channels = new ChannelMoves(app, unit, this.onIntent);
    const index = random.pick(BUSY_CHANNELS);
    const isRunning = (kind: string): boolean =>
      [...phone.running].some((action) => action.unit === unit && action.goal.kind === kind);
    const runningBefore = phone.running.size;
    const move = random.weighted(DASHBOARD_MOVES);
    switch (move) {
      case "save":
      case "switch":
      case "shortcut":
      case "release":
        channels[move](index);
        this.plans = channels.secondThoughts(move, index);
        break;
      case "copy":
        channels.copy();
        break;
      case "goElsewhere":
        return this.goElsewhere();
      case "dismiss":
        return dismissResult(app);
      case "reload":
        return taps.reload();
      case "reset":
        this.onIntent(unit, ["resetChannels"]);
        taps.resetAll();
        break;
      case "changePin":
        if (isRunning("changePin")) return;
        this.onIntent(unit, ["setPin"]);
        taps.changePin(random.pick(PINS.filter((pin) => pin !== unit.device.access.pin)));
        break;
      case "changeWifi":
        return void (this.flow = changeWifi(app, unit));
      case "rename":
        return taps.rename(`${unit.device.advertisedName} no. ${random.between(1, 99)}`);
      case "delete":
        if (isRunning("delete")) return;
        this.onIntent(unit, ["factoryForget"]);
        taps.delete(random.chance(25));
        break;
      case "relaunch":
        return this.relaunch();
    }
    if (phone.running.size === runningBefore) this.plans = [];
    else if (random.chance(15)) this.plans.push(() => this.goElsewhere());
    else if (random.chance(4)) this.plans.push(() => this.relaunch());
  }

  private relaunch(): void {
    this.phone.run.trace?.(`${this.phone.name} relaunches`);
    this.app.relaunch();
    this.show(this.screen);
  }
}
