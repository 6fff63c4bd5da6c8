import { observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";

import type { UnitListPoller, SiteStatus, UnreadableRecords } from "@relay-control/unit-client";

import { client } from "./client";
import { mirror } from "./mirror";

const unreadable$ = observable(client.unreadable.get());
const site$ = observable(client.site.status.get());

mirror(client.unreadable, (unreadable) => unreadable$.set(unreadable));
mirror(client.site.status, (status) => site$.set(status));

export function useUnreadableRecords(): UnreadableRecords {
  return useSelector(unreadable$);
}

/** False if the phone's storage refused. */
export function discardDamagedRecords(): boolean {
  return client.discardDamaged();
}

export function useSite<Picked>(pick: (site: SiteStatus) => Picked): Picked {
  return useSelector(() => pick(site$.get()));
}

export function watchList(): UnitListPoller {
  return client.site.watchList();
}

export function checkNearbyUnits(): void {
  void client.site.checkNearby();
}

export function requestBluetooth(): Promise<void> {
  return client.site.requestBluetooth();
}
