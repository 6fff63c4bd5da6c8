import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedProps, useSharedValue } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";

import { MAX_TIMEOUT_SEC } from "@relay-control/unit-protocol";

import { useColor } from "@/hooks/use-color";
import {
  beginDrag,
  clampTimeout,
  dragSeconds,
  moveDrag,
  RING_CENTRE,
  RING_RADIUS,
  RING_SIZE,
  thumbAt,
  type RingDrag,
} from "@/lib/ring-geometry";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const TRACK = { cx: RING_CENTRE, cy: RING_CENTRE, r: RING_RADIUS, strokeWidth: 12, fill: "none" };

type RingDialProps = {
  seconds: number;
  readOnly: boolean;
  /** For each whole second that a drag passes. */
  onDrag(seconds: number): void;
  onRelease(seconds: number): void;
};

/** The ring itself. A drag is followed and drawn on the UI thread, with no render. */
export function RingDial({ seconds, readOnly, onDrag, onRelease }: RingDialProps): ReactNode {
  const trackColor = useColor("selected");
  const fillColor = useColor(readOnly ? "muted" : "ink");
  const cardColor = useColor("card");
  const shown = useSharedValue(clampTimeout(seconds));
  const drag = useSharedValue<RingDrag | null>(null);

  useEffect(() => {
    if (drag.get() === null) shown.set(clampTimeout(seconds));
  }, [seconds, shown, drag]);

  const follow = (next: RingDrag): void => {
    "worklet";
    drag.set(next);
    const value = dragSeconds(next);
    if (value === shown.get()) return;
    shown.set(value);
    scheduleOnRN(onDrag, value);
  };
  const gesture = Gesture.Pan()
    .enabled(!readOnly)
    .manualActivation(true)
    .onTouchesDown(({ allTouches: [finger] }, state) => {
      if (drag.get() !== null) return;
      const begun = finger && beginDrag(finger, shown.get());
      if (!begun) return state.fail();
      state.activate();
      follow(begun);
    })
    .onTouchesMove(({ allTouches: [finger] }) => {
      const current = drag.get();
      if (current && finger) follow(moveDrag(current, finger));
    })
    .onFinalize(() => {
      if (drag.get() === null) return;
      drag.set(null);
      scheduleOnRN(onRelease, shown.get());
    });

  const arc = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - shown.get() / MAX_TIMEOUT_SEC),
  }));
  const thumb = useAnimatedProps(() => {
    const { x, y } = thumbAt(shown.get());
    return { cx: x, cy: y };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ width: RING_SIZE, height: RING_SIZE }}>
        <Svg aria-hidden width={RING_SIZE} height={RING_SIZE}>
          <Circle {...TRACK} stroke={trackColor} />
          <AnimatedCircle
            {...TRACK}
            stroke={fillColor}
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${RING_CENTRE} ${RING_CENTRE})`}
            animatedProps={arc}
          />
          <AnimatedCircle
            r={readOnly ? 6 : 16}
            fill={fillColor}
            stroke={cardColor}
            strokeWidth={readOnly ? 0 : 4}
            animatedProps={thumb}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
