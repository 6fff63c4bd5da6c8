import { expect, type Page, type Route } from "@playwright/test";

import { pauseClock, tickUntil } from "./clock";

/**
 * Holds every request to a unit, and moves the app's clock only by hand, so that a reply takes as
 * long on a machine of any speed. The test must have installed `page.clock`.
 */
export async function slowLink(page: Page) {
  await pauseClock(page);
  const waiting: Route[] = [];
  await page.route("**/rpc", (route) => void waiting.push(route));
  return {
    /** Lets time pass until the app has sent a request, or until `isDone`. */
    nextRequest: (isDone = async () => false) =>
      tickUntil(page, async () => waiting.length > 0 || isDone()),
    /** Returns the request's `op`. It fails if a second request went out meanwhile. */
    async answerAfter(delayMs: number): Promise<string> {
      await page.clock.runFor(delayMs);
      expect(waiting).toHaveLength(1);
      const route = waiting.pop()!;
      await route.continue();
      await route.request().response();
      return route.request().postDataJSON().op;
    },
  };
}
