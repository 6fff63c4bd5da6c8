import { useEffect, useRef, type ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";

import { MAX_TIMEOUT_SEC } from "@relay-control/unit-protocol";

import { useColor } from "@/hooks/use-color";
import {
  beginDrag,
  clampTimeout,
  dragSeconds,
  HANDLE_SIZE,
  isTap,
  moveDrag,
  RING_CENTRE,
  RING_RADIUS,
  RING_SIZE,
  secondsAt,
  thumbAt,
  type Point,
  type RingDrag,
} from "@/lib/ring-geometry";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const TRACK = { cx: RING_CENTRE, cy: RING_CENTRE, r: RING_RADIUS, strokeWidth: 12, fill: "none" };
const HANDLE = { position: "absolute", width: HANDLE_SIZE, height: HANDLE_SIZE } as const;

/** Takes a tap on the track. A finger that moves is left to the scroll view. */
function TrackTaps({ onTap }: { onTap(seconds: number): void }): ReactNode {
  const touch = useRef<{ start: Point; seconds: number } | null>(null);
  const begin = ({ nativeEvent: event }: GestureResponderEvent): void => {
    const seconds = secondsAt({ x: event.locationX, y: event.locationY });
    const start = { x: event.pageX, y: event.pageY };
    touch.current = seconds === null ? null : { start, seconds };
  };
  const move = ({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent): void => {
    if (touch.current && !isTap(touch.current.start, { x, y })) touch.current = null;
  };
  const end = (): void => {
    if (touch.current) onTap(touch.current.seconds);
  };
  return (
    <View
      className="absolute inset-0"
      onStartShouldSetResponder={() => true}
      onResponderGrant={begin}
      onResponderMove={move}
      onResponderRelease={end}
    />
  );
}

type RingDialProps = {
  seconds: number;
  /** Drawn without a handle. */
  readOnly: boolean;
  /** Keeps its look, and takes no touch. */
  disabled: boolean;
  /** For each whole second that a drag passes. */
  onDrag(seconds: number): void;
  /** At the end of a drag, or for a tap. */
  onChange(seconds: number): void;
};

/** The ring itself. A drag of its handle is followed and drawn on the UI thread, with no render. */
export function RingDial(props: RingDialProps): ReactNode {
  const { seconds, readOnly, disabled, onDrag, onChange } = props;
  const trackColor = useColor("selected");
  const fillColor = useColor(readOnly ? "muted" : "ink");
  const cardColor = useColor("card");
  const shown = useSharedValue(clampTimeout(seconds));
  const drag = useSharedValue<RingDrag | null>(null);
  // The ring's corner on the screen. The handle moves, so a drag can't be measured from that.
  const origin = useSharedValue<Point>({ x: 0, y: 0 });

  useEffect(() => {
    if (drag.get() === null) shown.set(clampTimeout(seconds));
  }, [seconds, shown, drag]);

  const gesture = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ x, y, absoluteX, absoluteY }) => {
      "worklet";
      const thumb = thumbAt(shown.get());
      const finger = { x: thumb.x + x - HANDLE_SIZE / 2, y: thumb.y + y - HANDLE_SIZE / 2 };
      origin.set({ x: absoluteX - finger.x, y: absoluteY - finger.y });
      drag.set(beginDrag(finger, shown.get()));
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      "worklet";
      const current = drag.get();
      if (!current) return;
      const { x, y } = origin.get();
      const next = moveDrag(current, { x: absoluteX - x, y: absoluteY - y });
      drag.set(next);
      const value = dragSeconds(next);
      if (value === shown.get()) return;
      shown.set(value);
      scheduleOnRN(onDrag, value);
    })
    .onFinalize(() => {
      "worklet";
      if (drag.get() === null) return;
      drag.set(null);
      scheduleOnRN(onChange, shown.get());
    });

  const arc = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - shown.get() / MAX_TIMEOUT_SEC),
  }));
  const thumb = useAnimatedProps(() => {
    const { x, y } = thumbAt(shown.get());
    return { cx: x, cy: y };
  });
  const handle = useAnimatedStyle(() => {
    const { x, y } = thumbAt(shown.get());
    return {
      transform: [{ translateX: x - HANDLE_SIZE / 2 }, { translateY: y - HANDLE_SIZE / 2 }],
    };
  });

  return (
    <View style={{ width: RING_SIZE, height: RING_SIZE }}>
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
      {!readOnly && !disabled && (
        <>
          <TrackTaps onTap={onChange} />
          <GestureDetector gesture={gesture}>
            <Animated.View testID="ring-handle" collapsable={false} style={[HANDLE, handle]} />
          </GestureDetector>
        </>
      )}
    </View>
  );
}
