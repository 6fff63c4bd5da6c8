import { cva, cx } from "class-variance-authority";
import type { ReactNode } from "react";

import type { Tone } from "@/constants/tones";

import { SvgIcon, type SvgIconName } from "./svg-icon";
import { Spinner } from "./spinner";
import { Touchable } from "./touchable";
import { Typography } from "./typography";

const buttonStyle = cva(
  "min-h-12 flex-row items-center justify-center gap-2 rounded-card px-4 py-2",
  {
    variants: {
      variant: {
        primary: "bg-ink active:bg-muted",
        secondary: "border border-hairline bg-selected active:bg-pressed",
        destructive: "border border-danger/60 bg-danger/5 active:bg-danger/20",
      },
    },
  },
);

const LABEL_TONES = { primary: "ground", secondary: "ink", destructive: "danger" } satisfies Record<
  string,
  Tone
>;

export type ActionButtonProps = {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_TONES;
  icon?: SvgIconName;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
};

export function ActionButton(props: ActionButtonProps): ReactNode {
  const {
    label,
    onPress,
    variant = "primary",
    icon,
    disabled = false,
    busy = false,
    className,
  } = props;
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={cx(buttonStyle({ variant }), disabled && !busy && "opacity-40", className)}
    >
      {busy ? <Spinner tone={tone} /> : icon && <SvgIcon name={icon} tone={tone} />}
      <Typography variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Typography>
    </Touchable>
  );
}
