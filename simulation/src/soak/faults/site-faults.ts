import type { Cancel, Operation } from "@relay-control/unit-protocol";
import { MISHAP_KINDS, type Controls, type Mishap } from "@relay-control/unit-stand-in";

import type { TrackedPhone } from "../records/tracked-phone";
import type { TrackedUnit } from "../records/tracked-unit";
import { LATEST_DELIVERY_MS, PINS, type RunContext } from "../run-context";
import type { LastingFaults } from "./lasting-faults";

const FAULTS = {
  mishap: 20,
  busy: 5,
  restart: 3,
  swap: 4,
  wifiLost: 5,
  routerStalls: 1,
  routerDies: 1,
  slowWifi: 2,
  bluetoothDrop: 4,
  bluetoothAway: 2,
  pairingRefused: 1,
  mains: 3,
  knob: 1,
  jitteryKnob: 1,
  tokensExpire: 1,
  lock: 1,
};
const JITTER_MS = 100;
const WRITES = ["setChannel", "setManual", "resetChannels", "factoryForget", "setPin"];
/** Undefined stands for the next request of any kind. */
const OPERATIONS = [undefined, undefined, "status", "getConfig", "auth", "auth", ...WRITES];
const WRITE_FAULTS = {
  lateRequest: 5,
  lostReply: 2,
  lostRequest: 1,
  notApplied: 2,
  BAD_TOKEN: 1,
  BUSY: 1,
};

/** Makes things go wrong with the units, their messages and the router. */
export class SiteFaults {
  private isRouterDeadForGood = false;
  private endOutage: Cancel | null = null;

  constructor(
    private readonly run: RunContext,
    private readonly units: TrackedUnit[],
    private readonly phones: TrackedPhone[],
    private readonly lasting: LastingFaults,
  ) {}

  /** As when the mains fails: the one fault that outlasts the others. */
  killRouterForGood(): void {
    this.isRouterDeadForGood = true;
    this.setRouter(false);
  }

  /** Lies in wait for a write that is about to be sent. */
  strikeWrite(unit: TrackedUnit, op: Operation): void {
    const kind = this.run.random.weighted(WRITE_FAULTS);
    if (kind === "BUSY") this.makeBusy(unit, op);
    else if (kind === "BAD_TOKEN") this.control(unit, { failNext: { op, err: kind } });
    else this.queueMishap(unit, kind, op);
  }

  strike(): void {
    const { random } = this.run;
    const unit = random.chance(30) ? this.units[0]! : random.pick(this.units);
    const set = (controls: Controls): void => this.control(unit, controls);
    const setFor = (fault: Controls, cure: Controls): void => {
      set(fault);
      this.lasting.add(() => set(cure));
    };

    switch (random.weighted(FAULTS)) {
      case "mishap": {
        const kind = random.pick(MISHAP_KINDS);
        return this.queueMishap(
          unit,
          kind,
          random.pick(kind === "notApplied" ? WRITES : OPERATIONS),
        );
      }
      case "busy":
        return this.makeBusy(unit, random.pick(OPERATIONS) ?? "status");
      case "restart":
        return set({ restart: true });
      case "swap": {
        const other = random.pick(this.units.filter((one) => one !== unit));
        set({ swapAddressWith: other.device.number });
        return other.record(null);
      }
      case "wifiLost":
        return setFor({ wifi: random.pick(["silent", "down"] as const) }, { wifi: "up" });
      case "routerStalls":
        this.controlAll({ wifi: "silent" });
        return this.lasting.add(() => this.controlAll({ wifi: "up" }));
      case "routerDies":
        this.setRouter(false);
        return this.lasting.add(() => this.setRouter(!this.isRouterDeadForGood));
      case "slowWifi":
        return setFor({ httpDelayMs: random.between(300, 2800) }, { httpDelayMs: 0 });
      case "bluetoothDrop":
        this.run.trace?.(`${unit.name} drops Bluetooth`);
        return unit.device.peer?.drop();
      case "bluetoothAway":
        return setFor({ bluetooth: "away" }, { bluetooth: "up" });
      case "pairingRefused":
        return setFor({ pairing: "refused" }, { pairing: "quick" });
      case "mains":
        return set({ ac: unit.state.acPresent ? "LOST" : "PRESENT" });
      case "knob":
        return set({ knobSec: { 1: random.between(0, 9) } });
      case "jitteryKnob":
        return this.jitter(unit);
      case "tokensExpire":
        return set({ advanceSec: 300 });
      case "lock":
        return this.lock(unit);
    }
  }

  dropQueued(): void {
    for (const { device } of this.units) {
      device.queuedMishaps.length = 0;
      device.queuedErrors.length = 0;
    }
  }

  private setRouter(isUp: boolean): void {
    this.run.trace?.(`the router is ${isUp ? "up" : "dead"}`);
    this.endOutage?.();
    const ends = isUp ? [] : this.phones.map((phone) => phone.interrupt("noRouter"));
    this.endOutage = () => ends.forEach((end) => end());
    this.run.world.site.lan.set({ router: isUp });
  }

  /** A worn knob, on a channel that nobody uses, reads differently from moment to moment. */
  private jitter(unit: TrackedUnit): void {
    this.run.trace?.(`${unit.name}'s knob 6 jitters`);
    const step = (): void => {
      unit.device.relays.reconfigure((config) =>
        config.index === 6 ? { ...config, knobSec: (config.knobSec + 1) % 5 } : config,
      );
      unit.record(null);
      stop = this.run.world.time.after(JITTER_MS, step);
    };
    let stop = this.run.world.time.after(0, step);
    this.lasting.add(() => stop(), 8000);
  }

  /** Someone with a third phone guesses until the unit locks. */
  private lock({ name, device: { access } }: TrackedUnit): void {
    this.run.trace?.(`${name} is locked by wrong PINs`);
    const wrong = PINS.find((pin) => pin !== access.pin)!;
    while (access.pin !== null && !access.lockReply) access.check(wrong);
  }

  private queueMishap(unit: TrackedUnit, kind: Mishap["kind"], op: string | undefined): void {
    const delayMs = this.run.random.between(200, LATEST_DELIVERY_MS);
    if (kind === "lateRequest") unit.delays.add(delayMs);
    this.control(unit, { mishapNext: { kind, op, delayMs } });
  }

  private makeBusy(unit: TrackedUnit, op: string): void {
    for (let times = this.run.random.between(1, 2); times > 0; times -= 1) {
      this.control(unit, { failNext: { op, err: "BUSY" } });
    }
  }

  private controlAll(controls: Controls): void {
    for (const unit of this.units) this.control(unit, controls);
  }

  private control(unit: TrackedUnit, controls: Controls): void {
    this.run.trace?.(`${unit.name} gets ${JSON.stringify(controls)}`);
    this.run.world.control(unit.device.number, controls);
    unit.record(null);
  }
}
