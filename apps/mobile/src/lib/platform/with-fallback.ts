import type { Clock } from "@relay-control/unit-protocol";

/** The result of a native call, or `otherwise` if that call fails or takes longer than `ms`. */
export function withFallback<Result>(
  clock: Clock,
  ms: number,
  call: Promise<Result>,
  otherwise: Result,
): Promise<Result> {
  return new Promise((resolve) => {
    const stopTimer = clock.after(ms, () => resolve(otherwise));
    call.then(resolve, () => resolve(otherwise)).finally(stopTimer);
  });
}
