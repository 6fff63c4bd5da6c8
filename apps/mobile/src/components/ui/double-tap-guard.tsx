import { createContext, use, useEffect, useRef, useState, type ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";

const DOUBLE_TAP_MS = 350;
/** The two halves of a double tap land within about a fingertip of each other. */
const BLOCKED_SIZE = 56;

type Tap = { x: number; y: number; at: number };

type DoubleTapGuard = {
  recordTap(event?: GestureResponderEvent): void;
  /** Covers the place of a tap that has only just happened, so that a second one hits nothing. */
  blockSecondTap(): void;
};

const GuardContext = createContext<DoubleTapGuard>({ recordTap() {}, blockSecondTap() {} });

export function useDoubleTapGuard(): DoubleTapGuard {
  return use(GuardContext);
}

/** Keeps the second half of a double tap off whatever the first half put under the finger. */
export function DoubleTapGuardProvider({ children }: { children: ReactNode }): ReactNode {
  const lastTap = useRef<Tap | null>(null);
  const [blocked, setBlocked] = useState<Tap | null>(null);
  const [guard] = useState<DoubleTapGuard>(() => ({
    recordTap(event) {
      // A press by keyboard or screen reader has no position.
      const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
      lastTap.current = x && y ? { x, y, at: Date.now() } : null;
    },
    blockSecondTap() {
      const tap = lastTap.current;
      if (tap && Date.now() - tap.at < DOUBLE_TAP_MS) setBlocked({ ...tap });
    },
  }));

  // Timed from the render, so that a slow one does not use the time up.
  useEffect(() => {
    if (!blocked) return;
    const timer = setTimeout(() => setBlocked(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [blocked]);

  return (
    <GuardContext value={guard}>
      {children}
      {blocked && (
        <View
          aria-hidden
          testID="double-tap-guard"
          collapsable={false}
          style={{
            position: "absolute",
            left: blocked.x - BLOCKED_SIZE / 2,
            top: blocked.y - BLOCKED_SIZE / 2,
            width: BLOCKED_SIZE,
            height: BLOCKED_SIZE,
          }}
        />
      )}
    </GuardContext>
  );
}
