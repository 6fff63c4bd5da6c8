import { randomBytes } from "node:crypto";

import { LOCK_SEC, PIN_TRIES, TOKEN_LIFE_SEC } from "@relay-control/unit-protocol";

import type { WireError } from "./replies";
import type { UnitClock } from "./unit-clock";

/** The PIN, its tries and lock, and what a right PIN earns: tokens and Bluetooth admission. */
export class AccessControl {
  pin: string | null = null;
  private wrongTries = 0;
  private lockedUntil = 0;
  private readonly tokenEnds = new Map<string, number>();
  private admitted = new WeakSet<object>();

  constructor(private readonly time: UnitClock) {}

  get lockSecLeft(): number {
    return Math.max(0, Math.ceil((this.lockedUntil - this.time.elapsedMs) / 1000));
  }

  get triesLeft(): number {
    return this.lockSecLeft > 0 ? 0 : PIN_TRIES - this.wrongTries;
  }

  get lockReply(): WireError | null {
    return this.lockSecLeft > 0 ? { err: "LOCKED", retrySec: this.lockSecLeft } : null;
  }

  /** Null for the right PIN. The caller looks at the lock first. */
  check(pin: string): WireError | null {
    if (pin === this.pin) {
      this.wrongTries = 0;
      return null;
    }
    this.wrongTries += 1;
    if (this.wrongTries < PIN_TRIES) return { err: "BAD_PIN", left: this.triesLeft };
    this.wrongTries = 0;
    this.lockedUntil = this.time.elapsedMs + LOCK_SEC * 1000;
    return { err: "LOCKED", retrySec: LOCK_SEC };
  }

  setPin(pin: string | null): void {
    this.pin = pin;
    this.wrongTries = 0;
    this.lockedUntil = 0;
    this.endSessions();
  }

  endSessions(): void {
    this.tokenEnds.clear();
    this.admitted = new WeakSet();
  }

  issueToken(): string {
    for (const token of this.tokenEnds.keys()) {
      if (!this.isLive(token)) this.tokenEnds.delete(token);
    }
    const token = randomBytes(8).toString("hex");
    this.tokenEnds.set(token, this.time.elapsedMs + TOKEN_LIFE_SEC * 1000);
    return token;
  }

  isLive(token: string | undefined): boolean {
    return token !== undefined && (this.tokenEnds.get(token) ?? 0) > this.time.elapsedMs;
  }

  admit(connection: object): void {
    this.admitted.add(connection);
  }

  hasAdmitted(connection: object): boolean {
    return this.admitted.has(connection);
  }
}
