import { useEffect, type ComponentProps, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { Typography } from "./typography";

type AnnouncementProps = ComponentProps<typeof Typography> & { children: string };

/** Text that a screen reader speaks when it appears or changes. */
export function Announcement(props: AnnouncementProps): ReactNode {
  const { children } = props;
  // Phones ignore `aria-live` on text, and browsers ignore this call.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return <Typography role="alert" aria-live="polite" {...props} />;
}
