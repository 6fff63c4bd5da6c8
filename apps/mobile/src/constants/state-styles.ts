import type { AcState } from "@relay-control/unit-protocol";

import type { SvgIconName } from "@/components/ui/svg-icon";
import type { ConnectionLabel } from "@/lib/connection-label";

import type { Tone } from "./tones";

type StateStyle = { tone: Tone; icon: SvgIconName };

export const AC_STYLES: Record<AcState, StateStyle> = {
  PRESENT: { tone: "good", icon: "mains" },
  LOST: { tone: "danger", icon: "mainsLost" },
  UNKNOWN: { tone: "muted", icon: "unknown" },
};

export const CONNECTION_STYLES: Record<ConnectionLabel, { tone: Tone; dot: string }> = {
  live: { tone: "good", dot: "bg-good" },
  bluetooth: { tone: "bluetooth", dot: "bg-bluetooth" },
  nearby: { tone: "bluetooth", dot: "border border-bluetooth" },
  offline: { tone: "danger", dot: "bg-danger" },
  needsSetup: { tone: "warning", dot: "bg-warning" },
  notUnderstood: { tone: "warning", dot: "bg-warning" },
  busy: { tone: "warning", dot: "bg-warning" },
  notConnected: { tone: "muted", dot: "border border-muted" },
  checking: { tone: "muted", dot: "bg-muted" },
};
