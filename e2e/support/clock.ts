import { expect, type Page } from "@playwright/test";

const TICK_MS = 50;

/** Stops the app's timers until `runFor` or `resume`. The test must have installed `page.clock`. */
export async function pauseClock(page: Page) {
  // Playwright can only pause at a time that is still to come.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
}

/** Moves a paused clock on in small steps, and no further than it takes. */
export async function tickUntil(page: Page, holds: () => Promise<boolean>) {
  const step = async () => (await holds()) || page.clock.runFor(TICK_MS);
  await expect.poll(step, { intervals: [10] }).toBe(true);
}
