import { POLL_INTERVAL_MS, type Clock } from "@relay-control/unit-protocol";

const MISSES_TO_OFFLINE = 3;
/** Retries and read-backs can fail in a burst, which is worth one missed poll. */
const MISS_SPACING_MS = POLL_INTERVAL_MS - 500;

/** Whether the last status may be shown as the present one. */
export class Liveness {
  private verdict: "checking" | "live" | "offline" = "checking";
  private watched = false;
  private misses = 0;
  private missedAt = -Infinity;
  private heardAt = -Infinity;

  constructor(private readonly clock: Clock) {}

  get standing(): "checking" | "live" | "offline" {
    return this.watched ? this.verdict : "checking";
  }

  setWatched(watched: boolean): void {
    const isStale = Math.abs(this.clock.now() - this.heardAt) > POLL_INTERVAL_MS;
    if (watched && !this.watched && isStale) this.verdict = "checking";
    this.watched = watched;
  }

  heard(): void {
    this.verdict = "live";
    this.heardAt = this.clock.now();
    this.misses = 0;
    this.missedAt = -Infinity;
  }

  missed(): void {
    if (Math.abs(this.clock.now() - this.missedAt) >= MISS_SPACING_MS) {
      this.misses += 1;
      this.missedAt = this.clock.now();
    }
    // The allowance keeps a live screen from flickering. With nothing live, one miss is the answer.
    if (this.verdict === "checking" || this.misses >= MISSES_TO_OFFLINE) this.verdict = "offline";
  }
}
