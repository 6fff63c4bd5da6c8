import { PortalHost } from "@rn-primitives/portal";
import { useFonts } from "expo-font";
import { DarkTheme, SplashScreen, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { PinSheet } from "@/components/pin/pin-sheet";
import { ResultBar } from "@/components/results/result-bar";
import { ResultFeedback } from "@/components/results/result-feedback";
import { DoubleTapGuardProvider } from "@/components/ui/double-tap-guard";
import { PageNoticeContext } from "@/components/ui/page";
import { SheetProvider } from "@/components/ui/sheet";
import { FONT_FILES } from "@/constants/fonts";
import { useColor } from "@/hooks/use-color";
import "@/state/preferences";

import { ScreenStack } from "./screen-stack";

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactNode {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const background = useColor("ground");
  const isReady = hasFonts || fontError !== null;

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, overflow: "hidden" }}>
      <KeyboardProvider>
        <ThemeProvider value={{ ...DarkTheme, colors: { ...DarkTheme.colors, background } }}>
          <StatusBar style="light" />
          <DoubleTapGuardProvider>
            <SheetProvider>
              <PageNoticeContext value={<ResultBar />}>
                <ScreenStack />
              </PageNoticeContext>
              <ResultFeedback />
              <PinSheet />
            </SheetProvider>
            <PortalHost />
          </DoubleTapGuardProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
