import { observable, opaqueObject } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";

import type { ActionResult } from "@relay-control/unit-client";
import type { ChannelChanges, SavePreview } from "@relay-control/unit-protocol";

import { NO_EDITS, type ChannelEdits } from "@/lib/channel-draft";

import { client } from "./client";

/** Shared by a channel's editor and the screens that it opens, which are saved together. */
const edits$ = observable<Record<string, ChannelEdits>>({});

export type ChannelRef = { id: string; channel: number };

function keyOf({ id, channel }: ChannelRef): string {
  return `${id}/${channel}`;
}

export function updateEdits(ref: ChannelRef, update: (edits: ChannelEdits) => ChannelEdits): void {
  const entry$ = edits$[keyOf(ref)]!;
  entry$.set(opaqueObject({ ...update(entry$.peek() ?? NO_EDITS) }));
}

export function useChannelEdits(ref: ChannelRef): ChannelEdits {
  return useSelector(() => edits$[keyOf(ref)]!.get() ?? NO_EDITS);
}

/** Has the unit's settings read anew. Returns what ends the editing, and drops what is unsaved. */
export function beginEditing(ref: ChannelRef): () => void {
  client.unit(ref.id)?.reload();
  return () => edits$[keyOf(ref)]!.delete();
}

export async function saveChannel(
  { id, channel }: ChannelRef,
  changes: ChannelChanges,
  shown: SavePreview | null,
): Promise<ActionResult | undefined> {
  return client.unit(id)?.channels.save(channel, changes, shown);
}
