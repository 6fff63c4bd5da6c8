import { POLL_INTERVAL_MS, type Cancel } from "@relay-control/unit-protocol";

import type { CancelScope } from "../async/cancel-scope";
import { Store, type Readable } from "../async/store";
import type { ClientContext } from "../context";
import type { SavedUnit } from "../storage/unit-records";
import { tryToStore } from "../storage/versioned-storage";
import { LIVE_FOR_MS } from "./liveness";
import { initialState, reduce } from "./reducer";
import { selectSnapshot } from "./select-snapshot";
import type { UnitSnapshot } from "./snapshot";
import type { UnitEvent, UnitState } from "./unit-state";

type Listener = (state: UnitState, before: UnitState) => void;

const SAVED_PARTS = ["record", "cache", "holds"] as const;

/** When the status stops being live. Unwatched, it has only a short break left in it. */
function expiryOf({ liveness, watchLevel }: UnitState): number | null {
  if (liveness.verdict !== "live") return null;
  return liveness.heardAt + (watchLevel === "none" ? POLL_INTERVAL_MS : LIVE_FOR_MS);
}

/** Holds one unit's state: it runs each event through the reducer, stores and publishes. */
export class UnitStore {
  private current: UnitState;
  /** What the storage holds, which lags behind while it refuses. */
  private readonly written: Partial<SavedUnit>;
  private readonly published: Store<UnitSnapshot>;
  private readonly listeners = new Set<Listener>();
  private readonly unannounced: Parameters<Listener>[] = [];
  private stopExpiry: Cancel | null = null;

  constructor(
    private readonly context: Pick<ClientContext, "clock" | "wallClock" | "records">,
    private readonly scope: CancelScope,
    saved: SavedUnit,
  ) {
    this.current = initialState(saved);
    this.written = { ...saved };
    this.published = new Store(selectSnapshot(this.current));
  }

  get state(): UnitState {
    return this.current;
  }

  get snapshot(): Readable<UnitSnapshot> {
    return this.published;
  }

  subscribe(listener: Listener): Cancel {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** The unit is the authority on all of this, so a full disk does not stop control of it. */
  dispatch(event: UnitEvent): void {
    // Every hold starts with a read, so none is written over those that could not be loaded.
    const holds =
      event.type === "read" && this.context.records.retryHolds(this.current.saved.record.id);
    if (holds) this.dispatch({ type: "holdsLoaded", holds });
    this.advance(this.reduced(event));
  }

  /** For what must be stored. Throws a `StorageError`, and changes nothing, if it can't be. */
  commit(event: UnitEvent, part: keyof SavedUnit): void {
    const next = this.reduced(event);
    this.write(next.saved, part);
    this.advance(next);
  }

  private reduced(event: UnitEvent): UnitState {
    const { clock, wallClock } = this.context;
    return reduce(this.current, event, { now: clock.now(), wallNow: wallClock.now() });
  }

  private write(saved: SavedUnit, part: keyof SavedUnit): void {
    if (this.scope.isCancelled) return;
    this.context.records.save(saved, part);
    Object.assign(this.written, { [part]: saved[part] });
  }

  private advance(next: UnitState): void {
    const before = this.current;
    if (next === before) return;
    this.current = next;
    for (const part of next.saved === before.saved ? [] : SAVED_PARTS) {
      if (next.saved[part] !== this.written[part]) tryToStore(() => this.write(next.saved, part));
    }
    // Timed once for each status: the clock may be set back meanwhile, and a timer is not.
    if (expiryOf(next) !== expiryOf(before)) this.timeExpiry();
    // A listener may dispatch in turn, and each must still hear of every step in order.
    if (this.unannounced.push([next, before]) > 1) return;
    try {
      for (const step of this.unannounced) {
        for (const listener of this.listeners) listener(...step);
      }
    } finally {
      this.unannounced.length = 0;
    }
    this.published.set(selectSnapshot(this.current, this.published.get()));
  }

  private timeExpiry(): void {
    const expiresAt = expiryOf(this.current);
    this.stopExpiry?.();
    if (expiresAt === null) return;
    const leftMs = Math.max(0, expiresAt - this.context.clock.now());
    this.stopExpiry = this.scope.after(leftMs, () => this.dispatch({ type: "statusExpired" }));
  }
}
