import { observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";

import type { ListWatcher, UnreadableRecords } from "@relay-control/unit-client";

import { client } from "./client";
import { mirror } from "./mirror";

const unreadable$ = observable(client.unreadable.get());

mirror(client.unreadable, (unreadable) => unreadable$.set(unreadable));

export function useUnreadableRecords(): UnreadableRecords {
  return useSelector(unreadable$);
}

export function watchList(): ListWatcher {
  return client.site.watchList();
}
