import {
  RelayClient,
  type ActionResult,
  type UnitController,
  type UnitSnapshot,
} from "@relay-control/unit-client";
import type { Cancel } from "@relay-control/unit-protocol";

import { checkScreen } from "../checks/screen-checker";
import type { Outcome } from "../records/tracked-action";
import type { TrackedPhone } from "../records/tracked-phone";
import type { TrackedUnit } from "../records/tracked-unit";
import type { Goal } from "../users/goals";
import { AppProcess } from "./app-process";
import { ResultReader } from "./results";

/** The app as its screens use it: it launches the client, watches units and follows each call. */
export class AppDriver {
  process!: AppProcess;
  client!: RelayClient;
  /** The running round of "Check nearby units". */
  nearbyRound: { units: TrackedUnit[]; ended: Promise<void> } | null = null;
  private results!: ResultReader;
  private stopWatching: Cancel | null = null;
  private closeSheet: Cancel | null = null;
  /** The units whose screens have changed since they were last looked at. */
  private readonly changed = new Set<TrackedUnit>();

  constructor(
    readonly phone: TrackedPhone,
    readonly units: TrackedUnit[],
  ) {
    this.launch();
  }

  /** Each unit's name starts with the one that it advertises. */
  unitNamed(name: string): TrackedUnit {
    return this.units.find(({ device }) => name.startsWith(device.advertisedName))!;
  }

  controller(unit: TrackedUnit): UnitController | undefined {
    const controllers = this.client.unitIds.get().map((id) => this.client.unit(id)!);
    return controllers.find(({ record }) => record.mac === unit.device.mac);
  }

  /** Undefined for a unit that is not saved on this phone. */
  view(unit: TrackedUnit): UnitSnapshot | undefined {
    return this.controller(unit)?.snapshot.get();
  }

  look(units: Iterable<TrackedUnit> = this.units): void {
    if (!this.phone.device.foreground.isOn) return;
    for (const unit of units) {
      const view = this.view(unit);
      if (view) checkScreen(this.phone, unit, view);
      else this.phone.forgetHolds(unit);
    }
  }

  /** A unit's own screens, Devices, or a screen that shows no unit. */
  show(screen: TrackedUnit | "devices" | "none"): void {
    this.stopWatching?.();
    const list = screen === "devices" ? this.client.site.watchList() : null;
    const unit = typeof screen === "string" ? undefined : this.controller(screen);
    this.stopWatching = unit?.watch("open") ?? (list && (() => list.stop()));
  }

  quit(): void {
    const { phone } = this;
    this.process.kill();
    this.closeSheet?.();
    this.closeSheet = this.stopWatching = this.nearbyRound = null;
    for (const action of phone.running) phone.tell(action, "unknown");
    this.client.dispose();
  }

  relaunch(): void {
    this.phone.interrupt("relaunch")();
    this.quit();
    this.launch();
  }

  /** Makes a call into the client. Once the app is killed, its result reaches nobody. */
  track(
    unit: TrackedUnit,
    goal: Goal,
    call: () => Promise<ActionResult | Outcome | null | void>,
  ): void {
    const { phone, process } = this;
    const action = phone.begin(unit, goal);
    call().then(
      (result) => {
        if (process.isKilled) return;
        if (result instanceof Object) this.results.take(action, result);
        else phone.tell(action, result ?? "unknown");
      },
      (error) => {
        phone.run.report("crash", `"${goal.name}" rejected with ${error?.stack}`);
        phone.tell(action, "unknown");
      },
    );
  }

  private launch(): void {
    const { phone } = this;
    const process = (this.process = new AppProcess(phone, this.units));
    const client = (this.client = new RelayClient(process.platform));
    this.results = new ResultReader(phone, client, (name) => this.unitNamed(name));
    client.pinPrompter.prompt.subscribe((prompt) => {
      if (process.isKilled) return;
      this.closeSheet?.();
      this.closeSheet = prompt && phone.interrupt("pinSheet");
    });
    const followed = new WeakSet<UnitController>();
    const followUnits = (): void => {
      for (const unit of this.units) {
        const controller = this.controller(unit);
        if (!controller || followed.has(controller)) continue;
        followed.add(controller);
        controller.snapshot.subscribe(() => this.lookSoon(unit));
      }
    };
    followUnits();
    client.unitIds.subscribe(followUnits);
  }

  /** A screen is drawn once the code that changed it has run. */
  private lookSoon(unit: TrackedUnit): void {
    const isDue = this.changed.size > 0;
    this.changed.add(unit);
    if (isDue) return;
    this.phone.device.time.after(0, () => {
      if (!this.process.isKilled) this.look(this.changed);
      this.changed.clear();
    });
  }
}
