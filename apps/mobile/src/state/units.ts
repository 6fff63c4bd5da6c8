import { observable, opaqueObject } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";

import type { ChannelView, UnitSnapshot } from "@relay-control/unit-client";
import { systemClock, type Cancel } from "@relay-control/unit-protocol";

import { client } from "./client";
import { mirror } from "./mirror";

const SCREENFUL = 10;
const SCREENFUL_GAP_MS = 400;

const unitIds$ = observable<string[]>([]);
/** Each is replaced whole, so that React Compiler sees every change, and is not compared again. */
const snapshots$ = observable<Record<string, UnitSnapshot>>({});

mirror(client.unitIds, (ids) => {
  for (const id of ids) {
    const owner = client.unit(id);
    // A deleted unit's last snapshot stays, for the screens that are still sliding away.
    if (owner && !(id in snapshots$.peek()))
      mirror(owner.snapshot, (next) => snapshots$[id]!.set(opaqueObject(next)));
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

export function watchOpenUnit(id: string): Cancel | undefined {
  return client.unit(id)?.watch("open");
}

/** Starts a screenful at a time, so that a long list does not hold up its first rows. */
export function watchListedUnits(ids: string[]): Cancel {
  const stops: (Cancel | undefined)[] = [];
  const startFrom = (first: number): void => {
    const next = first + SCREENFUL;
    for (const id of ids.slice(first, next)) stops.push(client.unit(id)?.watch("listed"));
    if (next < ids.length) stops.push(systemClock.after(SCREENFUL_GAP_MS, () => startFrom(next)));
  };
  startFrom(0);
  return () => stops.forEach((stop) => stop?.());
}

export function useChannel(id: string, channel: number): ChannelView {
  return useUnit(id, (unit) => unit.channels[channel - 1]!);
}
