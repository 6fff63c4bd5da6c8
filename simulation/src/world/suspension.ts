import type { ClientPlatform } from "@relay-control/unit-client";
import type { Cancel, Clock, Radio } from "@relay-control/unit-protocol";

/** Freezes an app as a phone does in the background: timers and replies wait, and time goes on. */
export class Suspension {
  /** The app's timers that have neither run nor been cancelled. */
  readonly timers = new Set<object>();
  private held: (() => void)[] | null = null;

  constructor(private readonly time: Clock) {}

  suspend(): void {
    this.held ??= [];
  }

  resume(): void {
    for (const event of this.held ?? []) this.time.after(0, () => this.whenAwake(event));
    this.held = null;
  }

  /** For `World.newPhone`. */
  readonly adapt = (platform: ClientPlatform): ClientPlatform => ({
    ...platform,
    clock: { now: () => this.time.now(), after: (ms, run) => this.after(ms, run) },
    fetch: (url, options) => this.onceAwake(platform.fetch(url, options)),
    radio: this.adaptRadio(platform.radio),
  });

  private after(ms: number, run: () => void): Cancel {
    const timer = {};
    this.timers.add(timer);
    const stop = this.time.after(ms, () =>
      this.whenAwake(() => this.timers.delete(timer) && run()),
    );
    return () => {
      this.timers.delete(timer);
      stop();
    };
  }

  private adaptRadio(radio: Radio): Radio {
    return {
      state: () => radio.state(),
      requestPermission: () => radio.requestPermission(),
      scan: (onFound, onFault) => radio.scan(onFound, onFault),
      connect: (id, onLost) => {
        let isClosed = false;
        const connection = radio.connect(id, () => this.whenAwake(() => isClosed || onLost()));
        return {
          opened: this.onceAwake(connection.opened),
          requestMtu: (wanted) => this.onceAwake(connection.requestMtu(wanted)),
          listen: (onChunk) => connection.listen((chunk) => this.whenAwake(() => onChunk(chunk))),
          write: (chunk) => this.onceAwake(connection.write(chunk)),
          close: () => {
            isClosed = true;
            connection.close();
          },
        };
      },
    };
  }

  private whenAwake(event: () => void): void {
    if (this.held) this.held.push(event);
    else event();
  }

  private onceAwake<Result>(work: Promise<Result>): Promise<Result> {
    return work.finally(() => new Promise<void>((wake) => this.whenAwake(wake)));
  }
}
