import { test as base, expect } from "@playwright/test";

import { startStandIn, type Firmware } from "@relay-control/unit-stand-in";

import { App } from "./app";

export type Options = { units: number; firmware: Firmware };

export const test = base.extend<Options & { app: App }>({
  units: [2, { option: true }],
  firmware: ["standard", { option: true }],
  app: async ({ page, units, firmware }, provide) => {
    const standIn = await startStandIn({ host: "127.0.0.1", port: 0, units, appPort: 0 });
    const crashes: string[] = [];
    page.on("pageerror", (error) => crashes.push(error.message));
    page.on(
      "console",
      (line) => line.text().startsWith("[unexpected]") && crashes.push(line.text()),
    );
    const app = new App(page, standIn);
    for (let unit = 1; unit <= units; unit += 1) app.control({ firmware }, unit);
    await provide(app);
    await page.close();
    await standIn.stop();
    expect(crashes).toEqual([]);
  },
});

export { expect };
