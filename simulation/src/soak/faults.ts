import type { Cancel } from "@relay-control/unit-protocol";
import { MISHAP_KINDS, type Controls } from "@relay-control/unit-stand-in";

import type { PhoneJudge } from "./phone-judge";
import type { Scene } from "./scene";
import { LATEST_DELIVERY_MS } from "./unit-judge";

const FAULTS = {
  mishap: 24,
  busy: 5,
  restart: 3,
  swap: 4,
  wifiLost: 5,
  routerLost: 2,
  slowWifi: 1,
  bluetoothDrop: 4,
  bluetoothAway: 2,
  pairingRefused: 1,
  mains: 3,
  knob: 1,
  tokensExpire: 1,
  phoneOffWifi: 2,
  phoneRadioOff: 1,
  background: 5,
};
const WRITES = ["setChannel", "setManual", "resetChannels", "factoryForget", "setPin"];
/** Undefined stands for the next request of any kind. */
const OPERATIONS = [undefined, undefined, "status", "getConfig", "auth", "auth", ...WRITES];

/** Makes things go wrong at random. A lasting fault ends by itself, or when all are ended. */
export class Faults {
  private readonly lasting = new Set<Cancel>();
  private usualWifi: "up" | "silent" = "up";

  constructor(
    private readonly scene: Scene,
    private readonly phones: PhoneJudge[],
  ) {}

  get hasRouter(): boolean {
    return this.usualWifi === "up";
  }

  /** As when the mains fails: the one fault that outlasts the others. */
  killRouterForGood(): void {
    this.usualWifi = "silent";
    this.controlAll({ wifi: "silent" });
  }

  strike(): void {
    const { world, dice } = this.scene;
    const unit = world.site.unit(dice.pick([1, 1, 2, 3]));
    const judge = dice.pick(this.phones);
    const { wifi, radio } = judge.phone;
    const set = (controls: Controls): void => this.control(unit.number, controls);
    const setFor = (fault: Controls, cure: Controls): void => {
      set(fault);
      this.endLater(() => set(cure));
    };

    const fault = dice.weighted(FAULTS);
    this.scene.note(`fault ${fault} (unit ${unit.number} or ${judge.name})`);
    switch (fault) {
      case "mishap": {
        const kind = dice.pick(MISHAP_KINDS);
        const op = dice.pick(kind === "notApplied" ? WRITES : OPERATIONS);
        return set({ mishapNext: { kind, op, delayMs: dice.between(200, LATEST_DELIVERY_MS) } });
      }
      case "busy": {
        const failNext = { op: dice.pick(OPERATIONS) ?? "status", err: "BUSY" } as const;
        for (let times = dice.between(1, 2); times > 0; times -= 1) set({ failNext });
        return;
      }
      case "restart":
        return set({ restart: true });
      case "swap":
        return set({ swapAddressWith: ((unit.number + dice.between(0, 1)) % 3) + 1 });
      case "wifiLost":
        // A join cures `down`, which would bring a dead router back.
        if (!this.hasRouter) return;
        set({ wifi: dice.pick(["silent", "down"] as const) });
        return this.endLater(() => set({ wifi: this.usualWifi }));
      case "routerLost":
        this.controlAll({ wifi: "silent" });
        return this.endLater(() => this.controlAll({ wifi: this.usualWifi }));
      case "slowWifi":
        return setFor({ httpDelayMs: dice.between(300, 2800) }, { httpDelayMs: 0 });
      case "bluetoothDrop":
        return unit.peer?.drop();
      case "bluetoothAway":
        return setFor({ bluetooth: "away" }, { bluetooth: "up" });
      case "pairingRefused":
        return setFor({ pairing: "refused" }, { pairing: "quick" });
      case "mains":
        return set({ ac: unit.relays.ac === "PRESENT" ? "LOST" : "PRESENT" });
      case "knob":
        return set({ knobSec: { 1: dice.between(0, 9) } });
      case "tokensExpire":
        return set({ advanceSec: 300 });
      case "phoneOffWifi":
        wifi.set(false);
        return this.endLater(() => wifi.set(true));
      case "phoneRadioOff":
        radio.setState("off");
        return this.endLater(() => radio.setState("ready"));
      case "background":
        return this.sendToBackground(judge);
    }
  }

  endAll(): void {
    for (const end of this.lasting) end();
    for (const unit of this.scene.world.site.units) {
      unit.plannedMishaps.length = 0;
      unit.plannedErrors.length = 0;
    }
  }

  private controlAll(controls: Controls): void {
    for (const { number } of this.scene.world.site.units) this.control(number, controls);
  }

  private control(unit: number, controls: Controls): void {
    this.scene.note(`unit ${unit} gets ${JSON.stringify(controls)}`);
    this.scene.world.control(unit, controls);
  }

  private sendToBackground(judge: PhoneJudge): void {
    const { foreground } = judge.phone;
    if (!foreground.isOn) return;
    foreground.set(false);
    if (this.scene.dice.chance(70)) judge.suspension.suspend();
    this.endLater(() => {
      this.scene.note(`${judge.name} returns`);
      judge.excuseDelay();
      judge.suspension.resume();
      foreground.set(true);
    }, 60_000);
  }

  private endLater(cure: () => void, longestMs = 40_000): void {
    const { world, dice } = this.scene;
    const end = (): void => {
      this.lasting.delete(end);
      stopTimer();
      cure();
    };
    const stopTimer = world.time.after(dice.acrossScales(500, longestMs), end);
    this.lasting.add(end);
  }
}
