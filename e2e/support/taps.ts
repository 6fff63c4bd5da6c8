import type { Page } from "@playwright/test";

/** Counts taps in the page itself. Each call of the result gives those since the last, or the launch. */
export async function countTaps(page: Page) {
  await page.addInitScript(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => (window.taps += 1), true);
  });
  return () =>
    page.evaluate(() => {
      const { taps } = window;
      window.taps = 0;
      return taps;
    });
}
