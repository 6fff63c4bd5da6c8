import { observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";

import type { ChannelEdits } from "@/lib/channel-draft";

const NO_EDITS: ChannelEdits = {};

/** Shared by a channel's editor and its schedule editor, which are saved together. */
const edits$ = observable<Record<string, ChannelEdits>>({});

export type ChannelRef = { id: string; channel: number };

function keyOf({ id, channel }: ChannelRef): string {
  return `${id}/${channel}`;
}

export function editChannel(ref: ChannelRef, change: ChannelEdits): void {
  edits$[keyOf(ref)]!.set((edits) => ({ ...edits, ...change }));
}

export function discardEdits(ref: ChannelRef): void {
  edits$[keyOf(ref)]!.delete();
}

export function useChannelEdits(ref: ChannelRef): ChannelEdits {
  return useSelector(() => edits$[keyOf(ref)]!.get() ?? NO_EDITS);
}
