import type { Cancel, Clock } from "@relay-control/unit-protocol";

import { RecentLog } from "../model/recent-log";

export type RadioReport = {
  connectsStarted: number;
  /** Open or opening. */
  mostConnections: number;
  mostOpening: number;
  scansStarted: number;
  /** The last 500, oldest first. */
  scanStartTimes: number[];
  /** Time in which at least one scan ran or one connection was opening. */
  busyMs: number;
};

/** Counts what a phone asks of its radio. */
export class RadioUsage {
  private readonly counts = {
    connectsStarted: 0,
    mostConnections: 0,
    mostOpening: 0,
    scansStarted: 0,
  };
  private readonly scanStarts = new RecentLog<number>();
  private readonly running = new Set<{ kind: "scan" | "connect" }>();
  private busyMs = 0;
  private countedTo = 0;

  constructor(private readonly clock: Clock) {}

  report(): RadioReport {
    this.countBusyTime();
    return { ...this.counts, scanStartTimes: [...this.scanStarts.entries], busyMs: this.busyMs };
  }

  /** Counts as busy until the returned function is called. */
  startScan(): Cancel {
    this.counts.scansStarted += 1;
    this.scanStarts.add(this.clock.now());
    return this.start("scan");
  }

  /** The same for a connection that is opening. `connections` includes it. */
  startConnect(connections: number): Cancel {
    const finish = this.start("connect");
    const opening = [...this.running].filter(({ kind }) => kind === "connect").length;
    this.counts.connectsStarted += 1;
    this.counts.mostConnections = Math.max(this.counts.mostConnections, connections);
    this.counts.mostOpening = Math.max(this.counts.mostOpening, opening);
    return finish;
  }

  private start(kind: "scan" | "connect"): Cancel {
    const task = { kind };
    this.countBusyTime();
    this.running.add(task);
    return () => {
      this.countBusyTime();
      this.running.delete(task);
    };
  }

  private countBusyTime(): void {
    const now = this.clock.now();
    if (this.running.size > 0) this.busyMs += now - this.countedTo;
    this.countedTo = now;
  }
}
