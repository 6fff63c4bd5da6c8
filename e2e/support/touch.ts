import type { Locator, Page } from "@playwright/test";

import { pauseClock } from "./clock";

const DOUBLE_TAP_GAP_MS = 120;
const RING_RADIUS = 96;

type Point = { x: number; y: number };

/** Waits until the target can be tapped, as a click would. */
async function centreOf(target: Locator): Promise<Point> {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Two taps in one place. The test must have installed `page.clock`. */
export async function doubleTap(target: Locator) {
  const page = target.page();
  const { x, y } = await centreOf(target);
  // Holding the page's clock keeps a slow machine from stretching the gap.
  await pauseClock(page);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(DOUBLE_TAP_GAP_MS);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
}

export async function swipe(page: Page, from: Point, to: Point) {
  const STEPS = 10;
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints: Point[]) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", from);
  for (let step = 1; step <= STEPS; step += 1) {
    const along = (axis: "x" | "y") => from[axis] + ((to[axis] - from[axis]) * step) / STEPS;
    await touch("touchMove", { x: along("x"), y: along("y") });
  }
  await touch("touchEnd");
}

/** Where each number of seconds lies on the screen, once the ring can be touched. */
export async function ringTrack(page: Page): Promise<(seconds: number) => Point> {
  const ring = page.getByRole("slider", { name: "Timeout" });
  await ring.scrollIntoViewIfNeeded();
  await page.getByTestId("ring-handle").hover();
  await page.getByTestId("double-tap-guard").waitFor({ state: "detached" });
  const { x, y, width } = (await ring.boundingBox())!;
  return (seconds) => {
    const angle = (seconds / 600) * 2 * Math.PI;
    return {
      x: x + width / 2 + RING_RADIUS * Math.sin(angle),
      y: y + width / 2 - RING_RADIUS * Math.cos(angle),
    };
  };
}
