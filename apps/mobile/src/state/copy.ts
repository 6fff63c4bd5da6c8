import { useEffect, useState } from "react";

import { hasTaken, type ActionResult, type PreviewedChanges } from "@relay-control/unit-client";
import type { Cancel } from "@relay-control/unit-protocol";

import { client } from "./client";

export type CopyProgress = {
  /** By channel, how its latest copy stands. */
  results: Partial<Record<number, ActionResult>>;
  /** `copied` means that the last try brought every channel that it was given. */
  phase: "choosing" | "copying" | "copied";
  copy(sourceName: string, channels: PreviewedChanges[]): Promise<void>;
};

export function hasArrived(result: ActionResult | undefined): boolean {
  return result !== undefined && hasTaken(result.outcome);
}

/** Another phone may have changed the source since this one last showed it. It asks for no PIN. */
export function watchCopySource(id: string): Cancel | undefined {
  const unit = client.unit(id);
  const stop = unit?.watch("listed");
  unit?.reload();
  return stop;
}

/** A copy onto one unit and its retries, for as long as their screen is open. */
export function useCopyProgress(targetId: string): CopyProgress {
  const [ended, setEnded] = useState<ActionResult[]>([]);
  const [phase, setPhase] = useState<CopyProgress["phase"]>("choosing");

  // A later read may settle a result, and the client's list drops one that has been seen.
  useEffect(
    () =>
      client.results.subscribe((listed) =>
        setEnded((all) => all.map((own) => listed.find(({ id }) => id === own.id) ?? own)),
      ),
    [],
  );

  const results = Object.fromEntries(ended.map((one) => [one.action.channel!.index, one]));
  const copy: CopyProgress["copy"] = async (sourceName, channels) => {
    setPhase("copying");
    const latest = (await client.unit(targetId)?.channels.copy(sourceName, channels)) ?? [];
    const tried = latest.filter(({ outcome }) => outcome !== "cancelled");
    // The retry's own results take their place.
    if (tried.length > 0) for (const { id } of ended) client.results.dismiss(id);
    setEnded((all) => [...all, ...tried]);
    setPhase(tried.filter(hasArrived).length === channels.length ? "copied" : "choosing");
  };
  return { results, phase, copy };
}
