import type { Reach } from "@relay-control/unit-client";
import type { AcState, ChannelState } from "@relay-control/unit-protocol";

import type { GlyphName } from "@/components/ui/glyph";

import type { Tone } from "./tones";

type Look = { tone: Tone; glyph: GlyphName };

export const AC_LOOKS: Record<AcState, Look> = {
  PRESENT: { tone: "good", glyph: "mains" },
  LOST: { tone: "danger", glyph: "mainsLost" },
  UNKNOWN: { tone: "muted", glyph: "unknown" },
};

export const CHANNEL_LOOKS: Record<ChannelState | "UNKNOWN", Look> = {
  ON: { tone: "good", glyph: "channelOn" },
  OFF: { tone: "ink", glyph: "channelOff" },
  PENDING: { tone: "warning", glyph: "pending" },
  UNKNOWN: { tone: "muted", glyph: "unknown" },
};

export const REACH_LOOKS: Record<Reach, { tone: Tone; dot: string }> = {
  live: { tone: "good", dot: "bg-good" },
  offline: { tone: "danger", dot: "bg-danger" },
  needsSetup: { tone: "warning", dot: "bg-warning" },
  checking: { tone: "muted", dot: "bg-muted" },
};
