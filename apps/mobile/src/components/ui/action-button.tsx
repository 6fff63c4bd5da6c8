import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { twJoin } from "tailwind-merge";

import type { Tone } from "@/constants/tones";

import { Glyph, type GlyphName } from "./glyph";
import { Spinner } from "./spinner";
import { Words } from "./words";

const buttonStyle = cva(
  "min-h-12 flex-row items-center justify-center gap-2 rounded-card px-4 py-2",
  {
    variants: {
      kind: {
        main: "bg-ink active:bg-muted",
        plain: "border border-hairline bg-selected active:bg-pressed",
        destructive: "border border-danger/60 bg-danger/5 active:bg-danger/20",
      },
    },
  },
);

const LABEL_TONES = { main: "ground", plain: "ink", destructive: "danger" } satisfies Record<
  string,
  Tone
>;

export type ActionButtonProps = {
  label: string;
  onPress(): void;
  kind?: keyof typeof LABEL_TONES;
  glyph?: GlyphName;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
};

export function ActionButton(props: ActionButtonProps): ReactNode {
  const { label, onPress, kind = "main", glyph, disabled = false, busy = false, className } = props;
  const tone = LABEL_TONES[kind];
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={twJoin(buttonStyle({ kind }), disabled && !busy && "opacity-40", className)}
    >
      {busy ? <Spinner tone={tone} /> : glyph && <Glyph name={glyph} tone={tone} />}
      <Words kind="strong" tone={tone} className="shrink text-center">
        {label}
      </Words>
    </Pressable>
  );
}
