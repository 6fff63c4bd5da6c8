import { POLL_INTERVAL_MS, type Cancel, type Clock } from "@relay-control/unit-protocol";

const MISSES_TO_OFFLINE = 3;
/** Retries and read-backs can fail in a burst, which is worth one missed poll. */
const MISS_SPACING_MS = POLL_INTERVAL_MS - 500;
/** Polls can also be held up without failing. Three failures take a little less than this. */
const LIVE_FOR_MS = 14_000;

/** Whether the last status may be shown as the present one. */
export class Liveness {
  private verdict: "checking" | "live" | "offline" = "checking";
  private watched = false;
  private misses = 0;
  private missedAt = -Infinity;
  private heardAt = -Infinity;
  private stopLapse: Cancel | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onLapse: () => void,
  ) {}

  get standing(): "checking" | "live" | "offline" {
    return this.watched ? this.verdict : "checking";
  }

  setWatched(watched: boolean): void {
    const isStale = Math.abs(this.clock.now() - this.heardAt) > POLL_INTERVAL_MS;
    if (watched && !this.watched && isStale) this.verdict = "checking";
    this.watched = watched;
    this.timeLapse();
  }

  /** The unit has answered a poll that was sent at `askedAt`. */
  heard(askedAt: number): void {
    // A status can wait long for the config that goes with it.
    if (this.clock.now() - askedAt >= LIVE_FOR_MS) return;
    this.verdict = "live";
    this.heardAt = askedAt;
    this.misses = 0;
    this.missedAt = -Infinity;
    this.timeLapse();
  }

  missed(): void {
    if (Math.abs(this.clock.now() - this.missedAt) >= MISS_SPACING_MS) {
      this.misses += 1;
      this.missedAt = this.clock.now();
    }
    // The allowance keeps a live screen from flickering. With nothing live, one miss is the answer.
    if (this.verdict === "checking" || this.misses >= MISSES_TO_OFFLINE) this.verdict = "offline";
  }

  private timeLapse(): void {
    this.stopLapse?.();
    if (this.standing !== "live") return;
    const leftMs = Math.min(LIVE_FOR_MS, this.heardAt + LIVE_FOR_MS - this.clock.now());
    this.stopLapse = this.clock.after(Math.max(0, leftMs), () => {
      if (this.verdict === "live") this.verdict = "checking";
      this.onLapse();
    });
  }
}
