import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { Portal } from "@rn-primitives/portal";
import { useEffect, useId, type ReactNode } from "react";
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { registerSheet } from "@/state/open-sheets";

import { Words } from "./words";

const OPENING = { duration: 180 };

type SheetProps = { title: string; text?: string; onDismiss(): void; children: ReactNode };

// The library's own background and handle carry English labels for screen readers.
function SheetBackground(): ReactNode {
  return <View className="absolute inset-0 rounded-t-sheet border border-hairline bg-card" />;
}

function SheetHandle(): ReactNode {
  return <View className="my-2 h-1 w-9 self-center rounded-full bg-outline" />;
}

/**
 * The one sheet. It is open for as long as it is rendered, which avoids the library's modal and
 * its `present` that stays dead after an early `dismiss`.
 */
export function Sheet({ title, text, onDismiss, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const name = useId();

  useEffect(() => {
    Keyboard.dismiss();
    return registerSheet();
  }, []);
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <Portal name={name}>
      <View
        key={name}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onDismiss()}
          className="absolute inset-0 bg-scrim/60"
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={OPENING}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose
          overDragResistanceFactor={0}
          enableContentPanningGesture={false}
          topInset={insets.top}
          onClose={onDismiss}
        >
          <BottomSheetScrollView>
            <View
              className="w-full max-w-xl gap-4 self-center px-gutter pt-1"
              style={{ paddingBottom: insets.bottom + 16 }}
            >
              <View className="gap-1">
                <Words role="heading" aria-level={2} kind="title" className="text-center">
                  {title}
                </Words>
                {text !== undefined && (
                  <Words kind="small" tone="muted" className="text-center">
                    {text}
                  </Words>
                )}
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}
