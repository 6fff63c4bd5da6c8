const SECOND_MS = 1000;
/** A window this much wider than the round trip is not worth another poll. */
const GOOD_ENOUGH_MS = 10;

type Timing = { sentAt: number; receivedAt: number };

/**
 * When a pending channel will switch, on the phone's clock. The unit gives whole seconds, so one reply
 * gives a window a second wide, and replies at other phases narrow it.
 */
export type Countdown = {
  earliest: number;
  latest: number;
  /** What the tile counts down to. Rounding never moves it later. */
  shownEnd: number;
  /** False once the window is narrow, or just after the unit contradicted it. */
  worthNarrowing: boolean;
  roundTripMs: number;
};

export function trackCountdown(
  previous: Countdown | undefined,
  secondsLeft: number,
  { sentAt, receivedAt }: Timing,
): Countdown {
  const roundTripMs = receivedAt - sentAt;
  const seconds = Math.max(1, secondsLeft);
  const seen = {
    earliest: sentAt + (seconds - 1) * SECOND_MS,
    latest: receivedAt + seconds * SECOND_MS,
  };
  const earliest = Math.max(seen.earliest, previous?.earliest ?? -Infinity);
  const latest = Math.min(seen.latest, previous?.latest ?? Infinity);
  const agrees = earliest < latest;
  const window = agrees ? { earliest, latest } : seen;
  // Under a second of disagreement is drift. More is a countdown that was restarted or lengthened.
  const keptEnd =
    previous && seen.earliest - previous.shownEnd < SECOND_MS ? previous.shownEnd : Infinity;
  return {
    ...window,
    shownEnd: Math.min(window.latest, keptEnd),
    worthNarrowing: agrees && latest - earliest > roundTripMs * 1.5 + GOOD_ENOUGH_MS,
    roundTripMs,
  };
}

/** The best time for a poll after `now` and no later than `due`. */
export function bestPollTime(countdown: Countdown, now: number, due: number): number {
  const { earliest, latest, shownEnd, worthNarrowing, roundTripMs } = countdown;
  // A reply taken a whole number of seconds before the middle of the window halves it.
  const middle = (earliest + latest - roundTripMs) / 2;
  const halving = middle - Math.max(0, Math.ceil((middle - due) / SECOND_MS)) * SECOND_MS;
  // `latest` includes a reply's way back, so a request this much sooner will as a rule see the switch.
  const likely = Math.ceil(latest - roundTripMs / 2);
  const times = [likely, shownEnd, latest, ...(worthNarrowing ? [Math.round(halving)] : [])];
  return Math.min(due, ...times.filter((time) => time > now));
}
