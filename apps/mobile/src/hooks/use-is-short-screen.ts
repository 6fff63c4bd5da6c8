import { useWindowDimensions } from "react-native";

/** In points at the normal text size. */
const SHORT_BELOW = 720;

/** Whether a keypad has to be compact to be all in view. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_BELOW;
}
