import { AppState } from "react-native";

import type { Foreground } from "@relay-control/unit-client";

export const foreground: Foreground = {
  // iOS is "inactive" under a system prompt, with the screen still showing.
  isActive: () => AppState.currentState !== "background",
  onChange(listener) {
    const subscription = AppState.addEventListener("change", listener);
    return () => subscription.remove();
  },
};
