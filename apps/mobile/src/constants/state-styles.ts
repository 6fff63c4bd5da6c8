import type { ConnectionStatus } from "@relay-control/unit-client";
import type { AcState, ChannelState } from "@relay-control/unit-protocol";

import type { SvgIconName } from "@/components/ui/svg-icon";

import type { Tone } from "./tones";

type StateStyle = { tone: Tone; icon: SvgIconName };

export const AC_STYLES: Record<AcState, StateStyle> = {
  PRESENT: { tone: "good", icon: "mains" },
  LOST: { tone: "danger", icon: "mainsLost" },
  UNKNOWN: { tone: "muted", icon: "unknown" },
};

export const CHANNEL_STYLES: Record<ChannelState | "UNKNOWN", StateStyle> = {
  ON: { tone: "good", icon: "channelOn" },
  OFF: { tone: "ink", icon: "channelOff" },
  PENDING: { tone: "warning", icon: "pending" },
  UNKNOWN: { tone: "muted", icon: "unknown" },
};

export const CONNECTION_STYLES: Record<ConnectionStatus, { tone: Tone; dot: string }> = {
  live: { tone: "good", dot: "bg-good" },
  offline: { tone: "danger", dot: "bg-danger" },
  needsSetup: { tone: "warning", dot: "bg-warning" },
  notUnderstood: { tone: "warning", dot: "bg-warning" },
  checking: { tone: "muted", dot: "bg-muted" },
};
