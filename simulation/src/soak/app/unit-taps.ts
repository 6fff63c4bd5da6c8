// What a user can tap on a unit's screens and on Devices, as calls into the client.
import {
  copyChanges,
  previewChanges,
  previewRelease,
  type UnitController,
} from "@relay-control/unit-client";
import type { ChannelChanges } from "@relay-control/unit-protocol";

import type { TrackedUnit } from "../records/tracked-unit";
import * as goals from "../users/goals";
import type { AppDriver } from "./app-driver";

/** The taps on one unit's screens. */
export class UnitTaps {
  private readonly controller: UnitController;

  constructor(
    private readonly app: AppDriver,
    private readonly unit: TrackedUnit,
  ) {
    this.controller = app.controller(unit)!;
  }

  save(index: number, changes: ChannelChanges): void {
    const { channels, snapshot } = this.controller;
    const preview = previewChanges(snapshot.get(), index, changes);
    this.app.track(this.unit, goals.toSave("save", index, changes, preview), () =>
      channels.save(index, changes, preview),
    );
  }

  switchManual(index: number, on: boolean): void {
    const { channels } = this.controller;
    this.app.track(this.unit, goals.toSwitch(index, on), () => channels.switchManual(index, on));
  }

  hold(index: number, on: boolean): void {
    const goal = goals.toHold(index, on);
    this.app.track(this.unit, goal, () => this.controller.channels.hold(index, on));
  }

  release(index: number): void {
    const { channels, snapshot } = this.controller;
    const preview = previewRelease(snapshot.get(), index);
    const goal = goals.toRelease(index, preview);
    this.app.track(this.unit, goal, () => channels.release(index, preview));
  }

  copyFrom(source: TrackedUnit, indexes: number[]): void {
    const { channels, snapshot } = this.controller;
    const from = this.app.view(source);
    const copies = indexes.flatMap((index) => {
      const changes = from && copyChanges(from.channels[index - 1]!);
      return changes
        ? { index, changes, shown: previewChanges(snapshot.get(), index, changes) }
        : [];
    });
    if (!from || copies.length === 0) return;
    let results: ReturnType<typeof channels.copy> | undefined;
    copies.forEach(({ index, changes, shown }, at) => {
      this.app.track(this.unit, goals.toSave("copy", index, changes, shown), async () => {
        results ??= channels.copy(from.record.name, copies);
        return (await results)[at];
      });
    });
  }

  resetAll(): void {
    this.app.track(this.unit, goals.TO_RESET, () => this.controller.channels.resetAll());
  }

  changePin(newPin: string): void {
    this.app.track(this.unit, goals.toChangePin(newPin), () => this.controller.pin.change());
  }

  connect(): void {
    this.app.track(this.unit, goals.TO_CONNECT, () => this.controller.pin.connect());
  }

  delete(keepsPin: boolean): void {
    this.app.track(this.unit, goals.toDelete(keepsPin), () =>
      this.app.client.deleteUnit(this.controller.record.id, { keepsPin }),
    );
  }

  reload(): void {
    this.controller.reload();
  }

  retry(): void {
    void this.controller.retry();
  }

  rename(name: string): void {
    this.app.process.allowingStorageFaults(() => this.controller.rename(name));
  }
}

/** "Check nearby units", if Devices offers it. */
export function checkNearby(app: AppDriver): void {
  const { client, phone } = app;
  const { needPinIds } = client.site.status.get();
  if (needPinIds.length === 0 || app.nearbyRound) return;
  const units = needPinIds.map((id) => app.unitNamed(client.unit(id)!.record.name));
  phone.run.trace?.(`${phone.name} checks ${units.map(({ name }) => name).join(", ")}`);
  const round = { units, ended: client.site.checkNearby() };
  app.nearbyRound = round;
  void round.ended.then(() => app.nearbyRound === round && (app.nearbyRound = null));
}

/** The user reads a result, and puts it away. */
export function dismissResult({ client, phone }: AppDriver): void {
  const results = client.results.get();
  if (results.length > 0) client.results.dismiss(phone.run.random.pick(results).id);
}
