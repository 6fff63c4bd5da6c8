import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactNode } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ReadOnly } from "./read-only";
import { Touchable } from "./touchable";
import { Typography } from "./typography";

/** Reanimated skips it when the phone asks for reduced motion. */
export const SHEET_SLIDE = { duration: 180 };

export type SheetProps = { title: string; text?: string; onDismiss(): void; children: ReactNode };

// The library's own background and handle carry English labels for screen readers.
function SheetBackground(): ReactNode {
  return <View className="absolute inset-0 rounded-t-sheet border border-hairline bg-card" />;
}

function SheetHandle(): ReactNode {
  return <View className="my-2 h-1 w-9 self-center rounded-full bg-outline" />;
}

/** Draws a sheet. One that is no longer open slides away, and takes no input meanwhile. */
export function SheetView(props: SheetProps & { isOpen: boolean }): ReactNode {
  const { title, text, onDismiss, isOpen, children } = props;
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  // From -1, closed, to 0, open.
  const position = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: position.get() + 1 }));

  useEffect(() => {
    if (!isOpen) sheet.current?.close();
  }, [isOpen]);
  useEffect(() => {
    if (Platform.OS !== "android" || !isOpen) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onDismiss]);

  return (
    <ReadOnly when={!isOpen}>
      <View
        role="dialog"
        aria-modal={isOpen}
        aria-hidden={!isOpen}
        aria-label={title}
        {...{ inert: !isOpen }}
        onAccessibilityEscape={onDismiss}
        style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? "auto" : "none" }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Touchable aria-hidden tabIndex={-1} onPress={onDismiss} className="flex-1 bg-scrim/60" />
        </Animated.View>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={position}
          animationConfigs={SHEET_SLIDE}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose
          overDragResistanceFactor={0}
          enableContentPanningGesture={false}
          topInset={insets.top}
          onClose={isOpen ? onDismiss : undefined}
        >
          <BottomSheetScrollView>
            <View
              className="w-full max-w-xl gap-4 self-center px-gutter pt-1"
              style={{ paddingBottom: insets.bottom + 16 }}
            >
              <View className="gap-1">
                <Typography role="heading" aria-level={2} variant="title" className="text-center">
                  {title}
                </Typography>
                {text !== undefined && (
                  <Typography variant="small" tone="muted" className="text-center">
                    {text}
                  </Typography>
                )}
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </ReadOnly>
  );
}
