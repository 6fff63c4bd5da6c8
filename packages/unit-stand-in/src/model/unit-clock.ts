import { localWallTime, type Clock, type WallTime } from "@relay-control/unit-protocol";

/** A unit's two clocks: elapsed time, which only moves forward, and a wall clock that can be set. */
export class UnitClock {
  synced = true;
  private elapsedAtMark = 0;
  private markedAt: number;
  private wallOffset: number;
  private stopped = false;

  constructor(private readonly clock: Clock) {
    this.markedAt = clock.now();
    this.wallOffset = localWallTime(this.markedAt);
  }

  get elapsedMs(): number {
    return this.elapsedAtMark + (this.stopped ? 0 : this.clock.now() - this.markedAt);
  }

  get frozen(): boolean {
    return this.stopped;
  }

  wallAt(elapsedMs: number): WallTime {
    return elapsedMs + this.wallOffset;
  }

  setWall(time: WallTime): void {
    this.wallOffset = time - this.elapsedMs;
  }

  setFrozen(frozen: boolean): void {
    this.elapsedAtMark = this.elapsedMs;
    this.markedAt = this.clock.now();
    this.stopped = frozen;
  }

  advance(ms: number): void {
    this.elapsedAtMark += ms;
  }
}
