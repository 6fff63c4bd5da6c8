import { LOCK_SEC, TOKEN_LIFE_SEC, type Clock } from "@relay-control/unit-protocol";

/** What a unit last said about its PIN: a token, or a lock. Held in memory only. */
export class Session {
  private grant: { token: string; endsAt: number } | null = null;
  private lockEndsAt = 0;

  constructor(private readonly clock: Clock) {}

  get token(): string | undefined {
    return this.grant && this.clock.now() < this.grant.endsAt ? this.grant.token : undefined;
  }

  get tokenLeftMs(): number {
    return Math.max(0, (this.grant?.endsAt ?? 0) - this.clock.now());
  }

  get lockedUntil(): number | null {
    return this.clock.now() < this.lockEndsAt ? this.lockEndsAt : null;
  }

  open(token: string, askedAt: number): void {
    this.grant = { token, endsAt: askedAt + TOKEN_LIFE_SEC * 1000 };
    this.lockEndsAt = 0;
  }

  /** A unit that is locked for longer will say so again. */
  lock(retrySec = LOCK_SEC): void {
    this.lockEndsAt = this.clock.now() + Math.min(retrySec, LOCK_SEC) * 1000;
  }

  /** A refusal of an older token leaves a newer one alone. */
  revoke(token: string | undefined): void {
    if (token === this.grant?.token) this.grant = null;
  }

  clear(): void {
    this.grant = null;
    this.lockEndsAt = 0;
  }
}
