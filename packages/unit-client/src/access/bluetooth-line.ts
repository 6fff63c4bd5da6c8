import {
  LinkFault,
  sleep,
  type Cancel,
  type Clock,
  type Radio,
} from "@relay-control/unit-protocol";

import { BluetoothLink } from "../links/bluetooth-link";
import { Lane, type Priority } from "../support/lane";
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
 * The one connection to a unit that all parts of the app share. It opens on first use and closes
 * when nobody holds it, because a connected unit is invisible to other phones.
 */
export class BluetoothLine {
  private readonly lane: Lane;
  private current: OpenLine | null = null;
  private holds = 0;

  constructor(
    private readonly radio: Radio,
    private readonly bleId: string,
    private readonly clock: Clock,
  ) {
    this.lane = new Lane(clock);
  }

  get isAdmitted(): boolean {
    return this.current !== null && this.current.admitted && !this.current.link.isClosed;
  }

  /** Keeps a connection open. It does not open one. */
  hold(): Cancel {
    let held = true;
    this.holds += 1;
    return () => {
      if (held && (this.holds -= 1) === 0) this.hangUp();
      held = false;
    };
  }

  /** Ends the connection under any request that is waiting on it. */
  hangUp(): void {
    this.current?.link.close();
    this.current = null;
  }

  use<Result>(priority: Priority, job: (line: OpenLine) => Promise<Result>): Promise<Result> {
    const release = this.hold();
    return this.lane.run(priority, async () => job(await this.connected())).finally(release);
  }

  private async connected(): Promise<OpenLine> {
    if (this.current && !this.current.link.isClosed) return this.current;
    for (let tries = 1; ; tries += 1) {
      const state = await this.radio.state();
      if (state !== "ready" && state !== "locationOff") throw new Unreached(state);
      const link = new BluetoothLink(this.radio, this.bleId, this.clock);
      try {
        await link.open();
        return (this.current = { link, answered: false, admitted: false });
      } catch (error) {
        // Android often fails a first connect at once. Silence means that the unit is not there.
        const isPassing = error instanceof LinkFault && error.kind === "dropped";
        if (!isPassing || tries === CONNECT_TRIES) throw new Unreached(bluetoothProblemOf(error));
        await sleep(this.clock, RECONNECT_PAUSE_MS);
      }
    }
  }
}
