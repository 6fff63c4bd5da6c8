import { observable, opaqueObject } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";

import type { ChannelView, UnitSnapshot } from "@relay-control/unit-client";
import type { Cancel } from "@relay-control/unit-protocol";

import { client } from "./client";
import { mirror } from "./mirror";

const unitIds$ = observable<string[]>([]);
/** Each is replaced whole, so that React Compiler sees every change, and is not compared again. */
const snapshots$ = observable<Record<string, UnitSnapshot>>({});

mirror(client.unitIds, (ids) => {
  for (const id of ids) {
    const unit = client.unit(id);
    // A deleted unit's last snapshot stays, for the screens that are still sliding away.
    if (unit && !(id in snapshots$.peek()))
      mirror(unit.snapshot, (next) => snapshots$[id]!.set(opaqueObject(next)));
  }
  unitIds$.set(ids);
});

export function useUnitIds(): string[] {
  return useSelector(() => unitIds$.get() as string[]);
}

/** Renders again only when what `pick` returns is another value. */
export function useUnit<Picked>(id: string, pick: (unit: UnitSnapshot) => Picked): Picked {
  return useSelector(() => pick(snapshots$[id]!.get()));
}

export function watchOpenUnit(id: string): Cancel | undefined {
  return client.unit(id)?.watch("open");
}

export function useChannel(id: string, channel: number): ChannelView {
  return useUnit(id, (unit) => unit.channels[channel - 1]!);
}

export function retryConnection(id: string): void {
  void client.unit(id)?.retry();
}

export function connectByBluetooth(id: string): void {
  void client.unit(id)?.pin.connect();
}
