import type { Outcome, RelayClient, UnitOwner } from "@relay-control/unit-client";
import type { Cancel } from "@relay-control/unit-protocol";
import type { SimulatedUnit } from "@relay-control/unit-stand-in";

import { addUnit, changeWifi, type Errand } from "./errands";
import type { PhoneJudge } from "./phone-judge";
import { answerPinSheet } from "./pin-typist";
import { BUSY_CHANNELS, randomSettings } from "./random-settings";
import { PINS, type Scene } from "./scene";
import {
  TO_CONNECT,
  TO_DELETE,
  TO_RESET,
  toChangePin,
  toSave,
  toSwitch,
  type Aim,
  type Wish,
} from "./wish";

const DASHBOARD_MOVES = {
  wait: 60,
  save: 16,
  switch: 14,
  goElsewhere: 8,
  reload: 2,
  reset: 2,
  changePin: 2,
  changeWifi: 1,
  rename: 1,
  delete: 1,
  relaunch: 1,
};

/** Someone with a phone, who taps at random but only on what a screen would offer. */
export class User {
  /** The unit whose Dashboard is open. Null on Devices. */
  openUnit: SimulatedUnit | null = null;
  private watches: Cancel[] = [];
  private errand: Errand | null = null;
  private readonly switches = new Map<Promise<Outcome>, Wish>();

  constructor(
    private readonly scene: Scene,
    readonly judge: PhoneJudge,
  ) {
    this.watchPinSheet();
  }

  private get client(): RelayClient {
    return this.judge.phone.client;
  }

  get owners(): UnitOwner[] {
    return this.client.unitIds.get().map((id) => this.client.unit(id)!);
  }

  get isIdle(): boolean {
    return this.judge.wishes.size === 0 && !this.errand && !this.client.pinDesk.prompt.get();
  }

  ownerOf(unit: SimulatedUnit | null): UnitOwner | undefined {
    return this.owners.find(({ record }) => record.mac === unit?.mac);
  }

  /** A Dashboard, or Devices for null. */
  show(unit: SimulatedUnit | null): void {
    const opened = this.ownerOf(unit);
    this.scene.note(`${this.judge.name} opens ${opened ? `unit ${unit?.number}` : "Devices"}`);
    this.closeScreens();
    this.judge.look(this.owners);
    this.openUnit = opened ? unit : null;
    this.watches = opened ? [opened.watch("open")] : this.owners.map((one) => one.watch("listed"));
  }

  closeScreens(): void {
    for (const stopWatching of this.watches) stopWatching();
    this.watches = [];
  }

  /** Without `mayBegin`, it only sees through or backs out of what is already running. */
  move(mayBegin: boolean): void {
    const { scene, judge, client, openUnit } = this;
    if (!judge.phone.foreground.isOn) return;
    const prompt = client.pinDesk.prompt.get();
    const owner = this.ownerOf(openUnit);
    if (prompt) {
      const { units } = scene.world.site;
      const unit = units.find(({ advertisedName }) => prompt.unitName.startsWith(advertisedName))!;
      answerPinSheet(scene, judge, client.pinDesk, prompt, unit);
    } else if (this.errand) {
      if (mayBegin && !scene.dice.chance(2) && this.errand.move()) return;
      judge.excuseDelay();
      this.errand.leave();
      this.errand = null;
    } else if (mayBegin && openUnit && owner) this.useDashboard(openUnit, owner);
    else if (mayBegin && scene.dice.chance(25)) this.goElsewhere();
  }

  private watchPinSheet(): void {
    this.client.pinDesk.prompt.subscribe(() => this.judge.excuseDelay());
  }

  private goElsewhere(): void {
    const { scene, judge } = this;
    const unit = scene.world.site.unit(scene.dice.pick([1, 1, 1, 2, 3]));
    const owner = this.ownerOf(unit);
    if (scene.dice.chance(20)) return this.show(null);
    if (owner && owner.snapshot.get().reach !== "needsSetup") return this.show(unit);
    this.show(null);
    this.errand = addUnit(scene, judge, unit, this.client.startSetup(), () => this.show(unit));
  }

  private useDashboard(unit: SimulatedUnit, owner: UnitOwner): void {
    const { scene, judge } = this;
    const { dice } = scene;
    const { reach, bluetooth } = owner.snapshot.get();
    const channel = dice.pick(BUSY_CHANNELS);
    if (bluetooth === "needsPin" && dice.chance(30)) {
      return this.ask(unit, TO_CONNECT, () => owner.pin.connect());
    }
    if (bluetooth === "pairingRefused" && dice.chance(30)) return void owner.retryBluetooth();

    switch (dice.weighted(DASHBOARD_MOVES)) {
      case "save": {
        const wanted = randomSettings(dice);
        return this.ask(unit, toSave(channel, wanted), () => owner.channels.save(channel, wanted));
      }
      case "switch":
        return reach === "live" ? this.tapSwitch(unit, owner, channel) : undefined;
      case "goElsewhere":
        return this.goElsewhere();
      case "reload":
        return owner.reload();
      case "reset":
        return this.ask(unit, TO_RESET, () => owner.channels.resetAll());
      case "changePin": {
        const pin = dice.pick(PINS);
        return this.ask(unit, toChangePin(pin), () => owner.pin.change(pin));
      }
      case "changeWifi":
        return void (this.errand = changeWifi(scene, judge, unit, owner));
      case "rename":
        return owner.rename(`${unit.advertisedName} no. ${dice.between(1, 99)}`);
      case "delete":
        if ([...judge.wishes].some((wish) => wish.unit === unit && wish.aim === TO_DELETE)) return;
        return this.ask(unit, TO_DELETE, async () => {
          const fate = await this.client.deleteUnit(owner.record.id);
          return fate === "forgotten" ? "done" : (fate ?? "cancelled");
        });
      case "relaunch":
        judge.relaunch();
        this.watchPinSheet();
        return this.show(unit);
    }
  }

  private ask(unit: SimulatedUnit, aim: Aim, act: () => Promise<string>): void {
    const wish = this.judge.open(unit, aim);
    void act().then((outcome) => this.judge.close(wish, outcome));
  }

  /** Taps that share an outcome are one wish, for the state of the last. */
  private tapSwitch(unit: SimulatedUnit, owner: UnitOwner, channel: number): void {
    const { judge, switches } = this;
    const on = this.scene.dice.chance(50);
    const outcome = owner.channels.switchManual(channel, on);
    const running = switches.get(outcome);
    if (running) return judge.repeat(running, toSwitch(channel, on, false));
    const wish = judge.open(unit, toSwitch(channel, on, true));
    switches.set(outcome, wish);
    void outcome.then((result) => judge.close(wish, result));
  }
}
