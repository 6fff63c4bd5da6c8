import type { Page } from "@playwright/test";

import { pauseClock } from "./support/clock";
import { expect, test } from "./support/fixtures";

const FRAME_MS = 16;

/** How many places an element is seen in, frame by frame, after `act`. */
async function countPositions(page: Page, selector: string, act: () => Promise<void>) {
  await pauseClock(page);
  await act();
  const positions = new Set<string | null>();
  for (let frame = 0; frame < 25; frame += 1) {
    await page.clock.runFor(FRAME_MS);
    const box = await page.evaluate(
      (wanted) => JSON.stringify(document.querySelector(wanted)?.getBoundingClientRect()),
      selector,
    );
    if (box) positions.add(box);
  }
  await page.clock.resume();
  return positions.size;
}

for (const [reducedMotion, slides] of [
  ["no-preference", true],
  ["reduce", false],
] as const) {
  test(`switches and sheets ${slides ? "slide" : "jump"} with motion set to ${reducedMotion}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.clock.install();
    await app.addUnit();
    await app.edit(1);
    await app.choose("Manual");
    const click = (name: string) => () =>
      page.getByLabel(name).or(app.button(name)).last().dispatchEvent("click");
    const counts = [
      await countPositions(page, "[data-testid=switch-thumb]", click("Load on")),
      await countPositions(page, "[role=dialog] h2", click("Back")),
      await countPositions(page, "[role=dialog] h2", click("Keep editing")),
    ];
    expect(counts.map((count) => count > 4)).toEqual([slides, slides, slides]);
  });
}
