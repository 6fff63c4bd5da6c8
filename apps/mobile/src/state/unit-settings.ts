import type { ActionResult } from "@relay-control/unit-client";

import { client } from "./client";

/** Throws if the phone could not store the name. */
export function renameUnit(id: string, name: string): void {
  client.unit(id)?.rename(name);
}

/** The PIN sheet asks for the current PIN, and then twice for the new one. */
export async function changePin(id: string): Promise<void> {
  await client.unit(id)?.pin.change();
}

export async function resetChannels(id: string): Promise<void> {
  await client.unit(id)?.channels.resetAll();
}

export function deleteUnit(id: string, keepsPin: boolean): Promise<ActionResult | null> {
  return client.deleteUnit(id, { keepsPin });
}

/** Removes the unit from this phone without a word to it. */
export function removeUnit(id: string): void {
  client.removeUnit(id);
}
