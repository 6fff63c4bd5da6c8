export type Cancel = () => void;

/** Time as the client and the stand-in see it, so that both can run under virtual time. */
export interface Clock {
  /** Milliseconds since 1970. It keeps counting while the phone sleeps; timers do not. */
  now(): number;
  after(ms: number, run: () => void): Cancel;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

export function sleep(clock: Clock, ms: number): Promise<void> {
  return new Promise((resolve) => clock.after(ms, resolve));
}
