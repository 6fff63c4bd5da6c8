import {
  LinkFault,
  sleep,
  type Cancel,
  type Clock,
  type Radio,
} from "@relay-control/unit-protocol";

import { BluetoothLink } from "../links/bluetooth-link";
import { Lane } from "../support/lane";
import { isCalledOff, type SendOptions } from "./route";
import { bluetoothProblemOf, Unreached } from "./unreached";

const CONNECT_TRIES = 3;
const RECONNECT_PAUSE_MS = 300;

export type OpenLine = {
  link: BluetoothLink;
  /** A reply has come, so notifications work and any pairing is over. */
  answered: boolean;
  admitted: boolean;
};

/**
 * The one connection to a unit that all parts of the app share. It opens on first use and lasts
 * only while somebody holds it, because a connected unit is invisible to other phones.
 */
export class BluetoothLine {
  private readonly lane: Lane;
  private current: OpenLine | null = null;
  private readonly holders = new Set<{ onLost?: () => void }>();

  constructor(
    private readonly radio: Radio,
    private readonly bleId: string,
    private readonly clock: Clock,
  ) {
    this.lane = new Lane(clock);
  }

  get isAdmitted(): boolean {
    return this.current?.admitted === true;
  }

  /** Allows a connection. It does not open one. */
  hold(onLost?: () => void): Cancel {
    const holder = { onLost };
    this.holders.add(holder);
    return () => {
      if (this.holders.delete(holder) && this.holders.size === 0) this.hangUp();
    };
  }

  /** Ends the connection, or the attempt at one, under any request that is waiting on it. */
  hangUp(): void {
    this.current?.link.close();
  }

  use<Result>(options: SendOptions, job: (line: OpenLine) => Promise<Result>): Promise<Result> {
    return this.lane.run(options.priority ?? "urgent", async () =>
      job(this.current ?? (await this.connect(options))),
    );
  }

  private async connect(options: SendOptions): Promise<OpenLine> {
    const isNeeded = (): boolean => this.holders.size > 0 && !isCalledOff(options);
    for (let tries = 1; ; tries += 1) {
      const state = await this.radio.state();
      if (state !== "ready" && state !== "locationOff") throw new Unreached(state);
      if (!isNeeded()) throw new Unreached();
      const link = new BluetoothLink(this.radio, this.bleId, this.clock, () => this.takeLoss());
      const line = (this.current = { link, answered: false, admitted: false });
      try {
        await link.open();
        return line;
      } catch (error) {
        // Android often fails a first connect at once. Silence means that the unit is not there.
        const isPassing = error instanceof LinkFault && error.kind === "dropped";
        if (!isPassing || !isNeeded() || tries === CONNECT_TRIES) {
          throw new Unreached(bluetoothProblemOf(error));
        }
        await sleep(this.clock, RECONNECT_PAUSE_MS);
      }
    }
  }

  private takeLoss(): void {
    this.current = null;
    // A holder may renew its hold on hearing of it.
    for (const { onLost } of Array.from(this.holders)) onLost?.();
  }
}
