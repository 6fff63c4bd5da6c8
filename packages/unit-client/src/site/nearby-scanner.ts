import {
  MINUTE_MS,
  type Advertisement,
  type Cancel,
  type Clock,
  type Radio,
  type RadioState,
  type ScanFault,
} from "@relay-control/unit-protocol";

import type { CancelScope } from "../async/cancel-scope";
import { Poller } from "../async/poller";
import type { BluetoothPool } from "../transport/bluetooth-pool";

const SCAN_MS = 3000;
/**
 * Sightings are told in batches, since the connection that one may start ends the scan. A scan also
 * lasts this long for the units that are about to be asked for, as the next one must wait.
 */
const FIRST_BATCH_MS = 1000;
const QUICK_INTERVAL_MS = 8000;
/** For when a unit has been missing for `QUICK_FOR_MS`, which keeps the radio idle 85% of the time. */
const SLOW_INTERVAL_MS = 20_000;
const QUICK_FOR_MS = 2 * MINUTE_MS;
/** Until a scan says otherwise. The limit on scans can hold the next one back for nearly as long. */
const SIGHTING_LASTS_MS = 25_000;
/** No event tells of a permission or of location services, so the radio is asked again. */
const RADIO_CHECK_MS = 1000;
/** Android refuses a sixth scan in 30 s. One is left for setup. */
const LIMIT_WINDOW_MS = 30_000;
const MOST_SCANS_IN_WINDOW = 4;

/** Whether a unit is in range, or why that can't be told. */
export type Presence =
  | "nearby"
  | "away"
  | "scanFailed"
  | "scanDelayed"
  | Exclude<RadioState, "ready">;

type ScanEnding = ScanFault | "timeUp" | "cutShort";

/** What each ending says of a unit that was not seen. Android's count of scans outlives a launch. */
const VERDICTS: Record<ScanEnding, Presence | null> = {
  timeUp: "away",
  failed: "scanFailed",
  tooOften: "scanDelayed",
  cutShort: null,
};

type Watcher = { bleId: string; since: number; onPresence(presence: Presence): void };

type NearbyScannerHost = {
  clock: Clock;
  radio: Radio;
  scope: CancelScope;
  pool: BluetoothPool;
  report(operation: string, error: unknown): void;
};

/** Looks for all the saved units that Wi-Fi can't reach, with one short scan now and then. */
export class NearbyScanner {
  private readonly watchers = new Set<Watcher>();
  private readonly seenAt = new Map<string, number>();
  private readonly poller: Poller;
  private startTimes: number[] = [];
  private isScanning = false;
  private foregroundScans = 0;
  private lastNewsAt = -Infinity;

  constructor(private readonly host: NearbyScannerHost) {
    this.poller = new Poller(
      host.scope,
      (scope) => this.look(scope),
      (error) => host.report("scan", error),
    );
  }

  /** Tells of the unit after each scan, until cancelled. */
  watch(bleId: string, onPresence: Watcher["onPresence"]): Cancel {
    const { clock, scope } = this.host;
    const watcher = { bleId, since: clock.now(), onPresence };
    this.watchers.add(watcher);
    this.lastNewsAt = clock.now();
    const isFresh = this.wasSeenWithin(bleId, QUICK_INTERVAL_MS);
    const isNearby = this.wasSeenWithin(bleId, SIGHTING_LASTS_MS);
    const stopTelling = isNearby ? scope.after(0, () => onPresence("nearby")) : null;
    if (!isFresh && !this.isScanning) this.poller.runNow();
    this.update();
    return () => {
      stopTelling?.();
      this.watchers.delete(watcher);
      this.update();
    };
  }

  /** A connection has shown it, which is newer than any scan. */
  note(bleId: string, isNearby: boolean): void {
    this.seenAt.set(bleId, isNearby ? this.host.clock.now() : -Infinity);
  }

  /** A scan that the user is watching. The radio runs one at a time, so this one goes first. */
  scanInForeground(
    onFound: (unit: Advertisement) => void,
    onFault: (fault: ScanFault) => void,
  ): Cancel {
    const scan = this.host.scope.child();
    this.foregroundScans += 1;
    this.update();
    scan.onCancel(this.startScan(onFound, onFault));
    scan.onCancel(() => {
      this.foregroundScans -= 1;
      this.update();
    });
    return () => scan.cancel();
  }

  private wasSeenWithin(bleId: string, ms: number): boolean {
    return this.host.clock.now() - (this.seenAt.get(bleId) ?? -Infinity) < ms;
  }

  private update(): void {
    this.poller.setRunning(this.watchers.size > 0 && this.foregroundScans === 0);
  }

  private startScan(...listeners: Parameters<Radio["scan"]>): Cancel {
    this.startTimes = [...this.startTimes, this.host.clock.now()].slice(-MOST_SCANS_IN_WINDOW);
    return this.host.radio.scan(...listeners);
  }

  private get waitMs(): number {
    const { clock, pool } = this.host;
    if (pool.isOpening.get()) return RADIO_CHECK_MS / 4;
    const [oldest = 0] = this.startTimes;
    const isAtLimit = this.startTimes.length === MOST_SCANS_IN_WINDOW;
    // Scans in a burst would use up the limit, and leave a long blind stretch.
    const spacedAt = (this.startTimes.at(-1) ?? -Infinity) + SCAN_MS;
    return Math.max(spacedAt, isAtLimit ? oldest + LIMIT_WINDOW_MS : 0) - clock.now();
  }

  private tell(presenceOf: (watcher: Watcher) => Presence | null): void {
    for (const watcher of Array.from(this.watchers)) {
      const presence = this.watchers.has(watcher) && presenceOf(watcher);
      if (presence) watcher.onPresence(presence);
    }
  }

  private async look(scope: CancelScope): Promise<number> {
    const { clock, radio, pool } = this.host;
    const state = await scope.race(radio.state());
    if (state !== "ready") {
      this.lastNewsAt = clock.now();
      this.seenAt.clear();
      this.tell(() => state);
      return RADIO_CHECK_MS;
    }
    if (this.waitMs > 0) return Math.min(this.waitMs, RADIO_CHECK_MS);

    const startedAt = clock.now();
    for (const bleId of pool.connectedIds) this.note(bleId, true);
    const isSeen = ({ bleId }: Watcher): boolean => (this.seenAt.get(bleId) ?? -1) >= startedAt;
    this.isScanning = true;
    const ending = await scope
      .run((scanScope) => this.scan(scanScope, isSeen))
      .finally(() => (this.isScanning = false));

    const isAnyMissing = ![...this.watchers].every(isSeen);
    if (!isAnyMissing) this.lastNewsAt = clock.now();
    if (ending === "timeUp") {
      for (const [bleId, at] of this.seenAt) if (at < startedAt) this.seenAt.delete(bleId);
    }
    this.tell((watcher) => {
      if (isSeen(watcher)) return "nearby";
      const isDue = watcher.since <= startedAt + FIRST_BATCH_MS;
      const isAnswered =
        ending === "timeUp" || !this.wasSeenWithin(watcher.bleId, SIGHTING_LASTS_MS);
      return isDue && isAnswered ? VERDICTS[ending] : null;
    });
    // A radio that is turned off also fails its scan, which the next look tells apart.
    if (ending === "failed" && (await radio.state()) !== "ready") return 0;
    const isSlow = clock.now() - this.lastNewsAt > QUICK_FOR_MS;
    return startedAt + (isSlow ? SLOW_INTERVAL_MS : QUICK_INTERVAL_MS) - clock.now();
  }

  private scan(scope: CancelScope, isSeen: (watcher: Watcher) => boolean): Promise<ScanEnding> {
    return new Promise((resolve) => {
      let mayEnd = false;
      const areAllSeen = (): boolean => [...this.watchers].every(isSeen);
      const tellSeen = (): void => {
        this.tell((one) => (isSeen(one) ? "nearby" : null));
        if (mayEnd && areAllSeen()) resolve("cutShort");
      };
      const onFound = ({ id }: Advertisement): void => {
        this.note(id, true);
        if (areAllSeen()) tellSeen();
      };
      const radioScan = scope.child();
      radioScan.onCancel(this.startScan(onFound, resolve));
      // Android fails connections that start during a scan.
      const stopForConnection = (): void => {
        radioScan.cancel();
        resolve("cutShort");
      };
      scope.onCancel(this.host.pool.isOpening.subscribe(stopForConnection));
      scope.after(FIRST_BATCH_MS, () => {
        mayEnd = true;
        tellSeen();
      });
      scope.after(SCAN_MS, () => resolve("timeUp"));
    });
  }
}
