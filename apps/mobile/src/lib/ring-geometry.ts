import { MAX_TIMEOUT_SEC } from "@relay-control/unit-protocol";

export const RING_SIZE = 236;
export const RING_RADIUS = 96;
export const RING_CENTRE = RING_SIZE / 2;

/** How far from the track, or from the thumb, a finger still counts as on it. */
const REACH = 26;
/** Near the centre a tiny move swings the angle right round. */
const DEAD_CENTRE = 24;
/** A finger that runs past an end has at most this far to come back. */
const OVERRUN_TURNS = 0.2;

export type Point = { x: number; y: number };
/** `turns` is not wrapped, so a drag past either end stays at that end. */
export type RingDrag = { turns: number; fingerAngle: number };

/** Clockwise from the top, from 0 to 1. */
function angleOf({ x, y }: Point): number {
  "worklet";
  return (Math.atan2(x - RING_CENTRE, RING_CENTRE - y) / (2 * Math.PI) + 1) % 1;
}

function distance(a: Point, b: Point): number {
  "worklet";
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function thumbAt(seconds: number): Point {
  "worklet";
  const angle = (seconds / MAX_TIMEOUT_SEC) * 2 * Math.PI;
  return {
    x: RING_CENTRE + RING_RADIUS * Math.sin(angle),
    y: RING_CENTRE - RING_RADIUS * Math.cos(angle),
  };
}

/** Null for a touch that is off the track, and so belongs to the scroll view. */
export function beginDrag(finger: Point, seconds: number): RingDrag | null {
  "worklet";
  if (Math.abs(distance(finger, { x: RING_CENTRE, y: RING_CENTRE }) - RING_RADIUS) > REACH)
    return null;
  const fingerAngle = angleOf(finger);
  const holdsThumb = distance(finger, thumbAt(seconds)) <= REACH;
  return { turns: holdsThumb ? seconds / MAX_TIMEOUT_SEC : fingerAngle, fingerAngle };
}

export function moveDrag(drag: RingDrag, finger: Point): RingDrag {
  "worklet";
  if (distance(finger, { x: RING_CENTRE, y: RING_CENTRE }) < DEAD_CENTRE) return drag;
  const fingerAngle = angleOf(finger);
  const step = fingerAngle - drag.fingerAngle;
  const turns = drag.turns + step - Math.round(step);
  return { turns: Math.min(1 + OVERRUN_TURNS, Math.max(-OVERRUN_TURNS, turns)), fingerAngle };
}

export function clampTimeout(seconds: number): number {
  "worklet";
  return Math.min(MAX_TIMEOUT_SEC, Math.max(0, seconds));
}

export function dragSeconds({ turns }: RingDrag): number {
  "worklet";
  return clampTimeout(Math.round(turns * MAX_TIMEOUT_SEC));
}
