import type { Page } from "@playwright/test";

/** Stops the app's timers until `runFor` or `resume`. The test must have installed `page.clock`. */
export async function pauseClock(page: Page) {
  // Playwright can only pause at a time that is still to come.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
}
