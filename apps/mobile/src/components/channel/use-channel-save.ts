import { useNavigation } from "expo-router";
import { useState } from "react";

import { changedNothing, type ActionResult } from "@relay-control/unit-client";
import type { ChannelChanges, SavePreview } from "@relay-control/unit-protocol";

import { saveChannel, type ChannelRef } from "@/state/channel-edits";
import { dismissResult } from "@/state/results";

export type ChannelSave = {
  /** It is `saved` only if the save ended well with the editor still in front. */
  phase: "editing" | "saving" | "saved";
  /** The preview that the save under way was agreed to with. */
  shown: SavePreview | null;
  hasTried: boolean;
  start(changes: ChannelChanges, shown: SavePreview | null): Promise<void>;
};

export function useChannelSave(ref: ChannelRef): ChannelSave {
  const navigation = useNavigation();
  const [phase, setPhase] = useState<ChannelSave["phase"]>("editing");
  const [shown, setShown] = useState<SavePreview | null>(null);
  const [last, setLast] = useState<ActionResult | null>(null);

  const start: ChannelSave["start"] = async (changes, preview) => {
    setPhase("saving");
    setShown(preview);
    const result = await saveChannel(ref, changes, preview);
    setPhase(result?.outcome === "done" && navigation.isFocused() ? "saved" : "editing");
    if (!result || result.outcome === "cancelled") return;
    // Trying again answers a failure that was on show, unless the unit may have some of that save.
    const isAnswered = last && (changedNothing(last.outcome) || result.outcome === "done");
    if (isAnswered && last.outcome !== "unconfirmed") dismissResult(last.id);
    setLast(result);
  };
  return { phase, shown, hasTried: last !== null, start };
}
