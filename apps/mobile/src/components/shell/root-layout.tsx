import { PortalHost } from "@rn-primitives/portal";
import { useFonts } from "expo-font";
import { DarkTheme, SplashScreen, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { PinSheet } from "@/components/pin/pin-sheet";
import { FONT_FILES } from "@/constants/fonts";
import { useColor } from "@/hooks/use-color";
import { useIsSheetOpen } from "@/state/open-sheets";
import "@/state/preferences";

import { CrashScreen } from "./dead-ends";

void SplashScreen.preventAutoHideAsync();

/** Keeps screen readers and the keyboard's focus inside an open sheet. */
function BehindSheets({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useIsSheetOpen();
  return (
    <View
      aria-hidden={isCovered}
      {...{ inert: isCovered }}
      collapsable={false}
      className="flex-1 bg-ground"
    >
      {children}
    </View>
  );
}

export function RootLayout(): ReactNode {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const background = useColor("ground");
  const isReady = hasFonts || fontError !== null;

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <ThemeProvider value={{ ...DarkTheme, colors: { ...DarkTheme.colors, background } }}>
          <StatusBar style="light" />
          <BehindSheets>
            <Stack
              // Only from the edge, so that dragging the ring never goes back.
              screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
              unstable_screenErrorBoundary={CrashScreen}
            />
          </BehindSheets>
          <PinSheet />
          <PortalHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
