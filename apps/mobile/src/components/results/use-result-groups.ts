import { usePathname } from "expo-router";
import { useTranslation } from "react-i18next";

import { needsAttention, type ActionResult } from "@relay-control/unit-client";

import {
  isTileAction,
  loadStateOf,
  resultMessage,
  type LoadState,
  type ResultMessage,
} from "@/lib/result-text";
import { dismissResult, useResults } from "@/state/results";
import { useUnit } from "@/state/units";

/** The results of one action. */
export type ResultGroup = {
  id: number;
  results: ActionResult[];
  isSuccess: boolean;
  /** A tile on the screen in front already shows this success. */
  isEvident: boolean;
};

export type GroupProps = { group: ResultGroup };

/** Newest first. */
export function useResultGroups(): ResultGroup[] {
  const all = useResults();
  const pathname = usePathname();
  return [...new Set(all.map(({ groupId }) => groupId))].reverse().map((id) => {
    const results = all.filter(({ groupId }) => groupId === id);
    const { action, unitId } = results[0]!;
    const isSuccess = !results.some(needsAttention);
    return {
      id,
      results,
      isSuccess,
      isEvident: isSuccess && isTileAction(action) && pathname === `/unit/${unitId}`,
    };
  });
}

/** It follows the loads that it speaks of. */
export function useResultMessage({ results }: ResultGroup): ResultMessage {
  const { t } = useTranslation();
  // As one string, so that a poll which changes none of them renders nothing.
  const loads = useUnit(results[0]!.unitId, ({ channels }) =>
    results
      .map(({ action }) =>
        action.channel ? loadStateOf(channels[action.channel.index - 1]!) : "unknown",
      )
      .join(),
  );
  return resultMessage(t, results, loads.split(",") as LoadState[]);
}

export function dismissGroup({ results }: ResultGroup): void {
  for (const { id } of results) dismissResult(id);
}
