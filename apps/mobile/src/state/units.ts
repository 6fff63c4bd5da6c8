import { observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";

import type { ChannelView, UnitSnapshot } from "@relay-control/unit-client";
import type { Cancel } from "@relay-control/unit-protocol";

import { client } from "./client";
import { mirror } from "./mirror";

const unitIds$ = observable<string[]>([]);
/** Each is replaced whole, so that React Compiler sees every change. */
const snapshots$ = observable<Record<string, UnitSnapshot>>({});

mirror(client.unitIds, (ids) => {
  for (const id of ids) {
    const owner = client.unit(id);
    // A deleted unit's last snapshot stays, for the screens that are still sliding away.
    if (owner && !(id in snapshots$.peek()))
      mirror(owner.snapshot, (next) => snapshots$[id]!.set(next));
  }
  unitIds$.set(ids);
});

export const unreadableRecords = client.unreadable;

export function useUnitIds(): string[] {
  return useSelector(() => unitIds$.get() as string[]);
}

/** Renders again only when what `pick` returns is another value. */
export function useUnit<Picked>(id: string, pick: (unit: UnitSnapshot) => Picked): Picked {
  return useSelector(() => pick(snapshots$[id]!.get()));
}

export function watchUnits(ids: string[], attention: "listed" | "open"): Cancel {
  const stops = ids.map((id) => client.unit(id)?.watch(attention));
  return () => stops.forEach((stop) => stop?.());
}

export function useChannel(id: string, channel: number): ChannelView {
  return useUnit(id, (unit) => unit.channels[channel - 1]!);
}
