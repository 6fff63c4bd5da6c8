import type { Page } from "@playwright/test";

/** Records, through React's DevTools hook, the first element of each component that renders. */
export async function recordRenders(page: Page) {
  await page.addInitScript(() => {
    const PERFORMED_WORK = 1;
    const visit = (fiber) => {
      if (fiber.flags & PERFORMED_WORK) {
        let host = fiber;
        while (host && !(host.stateNode instanceof Element)) host = host.child;
        if (host) window.rendered.push(host.stateNode);
      }
      if (fiber.child === fiber.alternate?.child) return;
      for (let child = fiber.child; child; child = child.sibling) visit(child);
    };
    window.rendered = [];
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_id, root) => visit(root.current),
    };
  });
  return {
    clear: () => page.evaluate(() => void (window.rendered = [])),
    count: (selector: string) =>
      page.evaluate(
        (wanted) => window.rendered.filter((node) => node.closest(wanted)).length,
        selector,
      ),
  };
}
