import type { Page } from "@playwright/test";

/** Keeps the next such request in the browser until `release`, however slow the test runs. */
export async function holdRequest(page: Page, op: string) {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route("**/rpc", async (route) => {
    const request = route.request();
    if (!request.postData()?.includes(`"op":"${op}"`)) return route.fallback();
    await released;
    // The app may have given up on it by now, which does not stop a request that is on its way.
    const reply = await fetch(request.url(), { method: "POST", body: request.postData() });
    await route.fulfill({ headers: Object.fromEntries(reply.headers), body: await reply.text() });
  });
  return { release };
}
