import { useEffect, type ComponentProps, type ReactNode } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { Words } from "./words";

type AnnouncementProps = ComponentProps<typeof Words> & { children: string };

/** Text that a screen reader speaks when it appears or changes. */
export function Announcement(props: AnnouncementProps): ReactNode {
  const { children } = props;
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return <Words role="alert" aria-live="polite" {...props} />;
}
