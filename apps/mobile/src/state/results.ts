import { observable, opaqueObject } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";

import { needsAttention, type ActionResult } from "@relay-control/unit-client";

import { client } from "./client";
import { mirror } from "./mirror";

const results$ = observable<{ list: ActionResult[] }>({ list: [] });

mirror(client.results, (list) => results$.set(opaqueObject({ list })));

/** Oldest first. */
export function useResults(): ActionResult[] {
  return useSelector(() => results$.get().list);
}

/** The latest result that the user has yet to see, of a unit or of one of its channels. */
export function useUnseenResult(unitId: string, index?: number): ActionResult | undefined {
  const isAbout = ({ unitId: id, action }: ActionResult): boolean =>
    id === unitId && (index === undefined || action.channel?.index === index);
  return useSelector(() => results$.get().list.filter(needsAttention).filter(isAbout).at(-1));
}

export function dismissResult(id: number): void {
  client.results.dismiss(id);
}
