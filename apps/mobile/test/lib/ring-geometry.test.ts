import fc from "fast-check";
import { expect, test } from "vitest";

import { MAX_TIMEOUT_SEC } from "@relay-control/unit-protocol";

import {
  beginDrag,
  dragSeconds,
  moveDrag,
  RING_CENTRE,
  secondsAt,
  thumbAt,
} from "@/lib/ring-geometry";

const CENTRE = { x: RING_CENTRE, y: RING_CENTRE };

/** The value after each move of a finger that takes the thumb and follows the track. */
function dragFrom(start: number, steps: number[]): number[] {
  let finger = start;
  let drag = beginDrag(thumbAt(start), start);
  return steps.map((step) => {
    finger += step;
    drag = moveDrag(drag, thumbAt(finger));
    return dragSeconds(drag);
  });
}

test("a continuous drag never moves the value further than the finger, so it never wraps", () => {
  const starts = fc.integer({ min: 0, max: MAX_TIMEOUT_SEC });
  const drags = fc.array(fc.integer({ min: -100, max: 100 }), { minLength: 30, maxLength: 100 });
  fc.assert(
    fc.property(starts, drags, (start, steps) => {
      const values = [start, ...dragFrom(start, steps)];
      for (const [at, step] of steps.entries()) {
        expect(Math.abs(values[at + 1]! - values[at]!)).toBeLessThanOrEqual(Math.abs(step));
      }
    }),
    { seed: 600, numRuns: 300 },
  );
});

test("a drag past an end stays at that end until the finger is back", () => {
  expect(dragFrom(580, [10, 20, 20, -20, -20])).toEqual([590, 600, 600, 600, 590]);
  expect(dragFrom(20, [-10, -20, -20, 20, 20])).toEqual([10, 0, 0, 0, 10]);
});

test("a point on the track has the value there, and one off it has none", () => {
  expect(secondsAt(thumbAt(300))).toBe(300);
  expect(secondsAt(CENTRE)).toBeNull();
  expect(secondsAt({ x: 0, y: 0 })).toBeNull();
});

test("taking the handle off centre leaves the value alone", () => {
  expect(dragSeconds(beginDrag(thumbAt(320), 300))).toBe(300);
});

test("a finger at the centre leaves the value alone", () => {
  expect(dragSeconds(moveDrag(beginDrag(thumbAt(150), 150), CENTRE))).toBe(150);
});
