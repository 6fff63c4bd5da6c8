import type { Foreground } from "../platform";
import { CancelledError, type CancelScope } from "./cancel-scope";

export async function untilActive(scope: CancelScope, foreground: Foreground): Promise<void> {
  if (foreground.isActive()) return;
  await scope.run(
    (waiting) =>
      new Promise<void>((resolve) => {
        waiting.onCancel(foreground.onChange(() => foreground.isActive() && resolve()));
      }),
  );
}

/** For work that is safe to repeat: it stops when the app leaves, and starts over when it returns. */
export async function whileActive<Result>(
  scope: CancelScope,
  foreground: Foreground,
  work: (scope: CancelScope) => Promise<Result>,
): Promise<Result> {
  for (;;) {
    await untilActive(scope, foreground);
    try {
      return await scope.run((active) => {
        active.onCancel(foreground.onChange(() => foreground.isActive() || active.cancel()));
        return work(active);
      });
    } catch (error) {
      if (!(error instanceof CancelledError) || scope.isCancelled) throw error;
    }
  }
}
