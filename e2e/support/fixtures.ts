import { test as base, expect } from "@playwright/test";

import { startStandIn } from "@relay-control/unit-stand-in";

import { App } from "./app";

export const test = base.extend<{ app: App; units: number }>({
  units: [2, { option: true }],
  app: async ({ page, units }, provide) => {
    const standIn = await startStandIn({ host: "127.0.0.1", port: 0, units, appPort: 0 });
    const crashes: string[] = [];
    page.on("pageerror", (error) => crashes.push(error.message));
    page.on(
      "console",
      (line) => line.text().startsWith("[unexpected]") && crashes.push(line.text()),
    );
    await provide(new App(page, standIn));
    await page.close();
    await standIn.stop();
    expect(crashes).toEqual([]);
  },
});

export { expect };
