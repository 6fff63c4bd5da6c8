import { MAX_TIMEOUT_SEC } from "@relay-control/unit-protocol";

export const RING_SIZE = 236;
export const RING_RADIUS = 96;
export const RING_CENTRE = RING_SIZE / 2;
/** The square around the thumb in which a drag can start. */
export const HANDLE_SIZE = 48;

/** How far from the track a tap still counts as on it. */
const TRACK_MARGIN = 22;
/** A finger that moves further than this is swiping. */
const TAP_SLOP = 8;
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

export function isTap(start: Point, end: Point): boolean {
  return distance(start, end) <= TAP_SLOP;
}

/** Null for a point that is off the track. */
export function secondsAt(point: Point): number | null {
  const offTrack = Math.abs(distance(point, { x: RING_CENTRE, y: RING_CENTRE }) - RING_RADIUS);
  return offTrack > TRACK_MARGIN ? null : Math.round(angleOf(point) * MAX_TIMEOUT_SEC);
}

/** Taking the handle off centre does not move it. */
export function beginDrag(finger: Point, seconds: number): RingDrag {
  "worklet";
  return { turns: seconds / MAX_TIMEOUT_SEC, fingerAngle: angleOf(finger) };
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
