import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { CrashScreen } from "./error-screen";

export function ScreenStack(): ReactNode {
  return (
    <Stack
      // Only from the edge, so that dragging the ring never goes back.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      unstable_screenErrorBoundary={CrashScreen}
    />
  );
}
