import type { ReactNode } from "react";
import { cx } from "class-variance-authority";

import { SvgIcon, type SvgIconName } from "./svg-icon";
import { Touchable } from "./touchable";

type IconButtonProps = {
  icon: SvgIconName;
  label: string;
  onPress(): void;
  disabled?: boolean;
  /** No circle, for use inside a field or a banner. */
  bare?: boolean;
  /** For a button that people tap several times in a row. */
  repeatable?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  bare,
  repeatable,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      repeatable={repeatable}
      onPress={onPress}
      className={cx(
        "size-[44px] items-center justify-center rounded-full active:bg-pressed",
        !bare && "border border-hairline bg-card",
        disabled && "opacity-40",
      )}
    >
      <SvgIcon name={icon} size={20} />
    </Touchable>
  );
}
