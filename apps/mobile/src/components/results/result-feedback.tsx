import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { vibrateError, vibrateSuccess } from "@/lib/haptics";

import {
  dismissGroup,
  useResultGroups,
  useResultMessage,
  type GroupProps,
} from "./use-result-groups";

const SUCCESS_SHOWN_MS = 5000;

function GroupFeedback({ group }: GroupProps): ReactNode {
  const { title, detail } = useResultMessage(group);
  const { results, isSuccess, isEvident } = group;
  // Such a warning ends up to a minute later, when its success is no news and may be outdated.
  const [wasDone] = useState(results.every(({ outcome }) => outcome === "done") && !isSuccess);
  const isLifted = wasDone && isSuccess;
  const dismiss = useEffectEvent(() => dismissGroup(group));

  useEffect(() => {
    // Queued, so that one result does not cut off another. Browsers lack it, and read the alert.
    const spoken = `${title}. ${detail}`.trim();
    if (!isLifted) AccessibilityInfo.announceForAccessibilityWithOptions?.(spoken, { queue: true });
  }, [title, detail, isLifted]);
  useEffect(() => {
    if (!isSuccess) vibrateError();
    else if (!isLifted) vibrateSuccess();
  }, [isSuccess, isLifted]);
  useEffect(() => {
    if (!isSuccess) return;
    if (isEvident || isLifted) return dismiss();
    const timer = setTimeout(dismiss, SUCCESS_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [isSuccess, isEvident, isLifted]);

  return null;
}

/** Speaks each result and lets it be felt, once, whichever screens come and go. Clears successes. */
export function ResultFeedback(): ReactNode {
  return useResultGroups().map((group) => <GroupFeedback key={group.id} group={group} />);
}
