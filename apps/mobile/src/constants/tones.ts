export type Tone = "ink" | "muted" | "ground" | "good" | "warning" | "danger" | "bluetooth";

export const TONE_TEXT: Record<Tone, string> = {
  ink: "text-ink",
  muted: "text-muted",
  ground: "text-ground",
  good: "text-good",
  warning: "text-warning",
  danger: "text-danger",
  bluetooth: "text-bluetooth",
};

export const TONE_BORDER: Record<Tone, string> = {
  ink: "border-outline",
  muted: "border-outline",
  ground: "border-ground",
  good: "border-good/60",
  warning: "border-warning/60",
  danger: "border-danger/60",
  bluetooth: "border-bluetooth/60",
};
