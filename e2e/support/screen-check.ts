import AxeBuilder from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";

/** Runs in the page: words that leave their box or break in two. An ellipsis may shorten a text. */
function overflowingWords() {
  const spills = (word: DOMRect, parent: Element | null): boolean => {
    if (!parent) return false;
    const { left, right, width } = parent.getBoundingClientRect();
    const isOutside = width > 0 && (word.left < left - 1 || word.right > right + 1);
    return isOutside || spills(word, parent.parentElement);
  };
  const found: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const text = walker.currentNode;
    const parent = text.parentElement!;
    if (getComputedStyle(parent).textOverflow === "ellipsis") {
      if (spills(parent.getBoundingClientRect(), parent)) found.push(text.textContent!);
      continue;
    }
    // Word by word, since the space at the end of a line may hang over the edge.
    for (const { 0: word, index } of text.textContent!.matchAll(/\S+/g)) {
      const range = document.createRange();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const box = range.getBoundingClientRect();
      const isBroken = /^\p{L}+$/u.test(word) && range.getClientRects().length > 1;
      if (box.width > 0 && (isBroken || spills(box, parent))) found.push(word);
    }
  }
  return found;
}

/** Saves a picture of the screen, and fails the test softly on overflow or a serious axe finding. */
export async function checkScreen(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(serious, `axe on ${name}`).toEqual([]);
  expect.soft(await page.evaluate(overflowingWords), `overflow on ${name}`).toEqual([]);
}
