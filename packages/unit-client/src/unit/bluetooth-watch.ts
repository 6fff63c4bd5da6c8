import { isRefusal, type Cancel, type Clock, type UnitAddress } from "@relay-control/unit-protocol";

import { BluetoothRoute, type Contact } from "../access/bluetooth-route";
import { bluetoothProblemOf } from "../access/unreached";
import { Beat } from "../support/beat";
import type { BluetoothStanding } from "./snapshot";
import { StatusReader } from "./status-reader";
import type { UnitState } from "./unit-state";

const RETRY_MS = 1000;
/** Between looks at a unit that is nearby but of no use to us, it is left free for other phones. */
const LOOK_AGAIN_MS = 8000;
/** While the unit is on a network, its config may bring the address that Wi-Fi is missing. */
const ADDRESS_CHECK_POLLS = 2;

export type BluetoothWatchHost = { contact(): Contact; onAddress(address: UnitAddress): void };

/** Polls one unit over Bluetooth while Wi-Fi can't, or finds out why it can't either. */
export class BluetoothWatch {
  readonly route: BluetoothRoute;
  private readonly beat: Beat;
  private readonly reader: StatusReader;
  private letGo: Cancel | null = null;
  /** Trying again would raise the pairing dialog again, so it waits for the user. */
  private pairingProblem: BluetoothStanding | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly state: UnitState,
    private readonly host: BluetoothWatchHost,
  ) {
    this.route = new BluetoothRoute(clock, {
      contact: host.contact,
      mac: () => state.stored.record.mac,
      onConfig: (config) => {
        const { ip, port } = config.reply;
        state.takeConfig(config);
        if (ip !== null) host.onAddress({ ip, port });
      },
    });
    this.beat = new Beat(clock, () => this.poll());
    this.reader = new StatusReader(this.route, state, clock, () => this.beat.isOn);
  }

  setOn(on: boolean): void {
    if (on === this.beat.isOn) return;
    this.reader.recheck();
    this.beat.setOn(on);
    this.show("searching");
  }

  kick(): void {
    this.beat.kick();
  }

  /** The user asked, so even a refused pairing is tried again. */
  retry(): void {
    this.pairingProblem = null;
    if (this.state.bluetooth !== "connected") this.show("searching");
    this.kick();
  }

  private async poll(): Promise<number> {
    const { state, clock } = this;
    const { line, session } = this.host.contact();
    if (this.pairingProblem && !line.isAdmitted) return Infinity;
    this.pairingProblem = null;
    const startedAt = clock.now();
    const wasConnected = state.bluetooth === "connected";
    const letGoOfFormer = this.letGo;
    this.letGo = line.hold(() => this.takeLoss());
    letGoOfFormer?.();
    try {
      const mayHaveMoved =
        state.status?.summary.rssi !== null && state.wifiProblem !== "phoneOffWifi";
      await this.reader.poll(mayHaveMoved ? ADDRESS_CHECK_POLLS : Infinity);
      this.show(state.isFactoryFresh ? null : "connected");
      return state.isFactoryFresh ? LOOK_AGAIN_MS : this.reader.restAfter(startedAt);
    } catch (error) {
      this.reader.recheck();
      if (isRefusal(error, "BAD_TOKEN")) {
        state.isFactoryFresh = false;
        // The read went without the token, which may yet admit us.
        if (session.token) return 0;
        this.show("needsPin");
        return LOOK_AGAIN_MS;
      }
      // A refusal leaves the connection up, and with it an admission that only a PIN could renew.
      if (line.isAdmitted) return this.reader.restAfter(startedAt);
      const problem = bluetoothProblemOf(error);
      if (problem === "pairingRefused" || problem === "pairingStale") this.pairingProblem = problem;
      this.show(wasConnected ? "searching" : problem);
      return wasConnected ? 0 : RETRY_MS;
    }
  }

  /** Reconnects at once, where the next poll would find out up to 3 s later. */
  private takeLoss(): void {
    if (this.state.bluetooth !== "connected") return;
    this.show("searching");
    this.kick();
  }

  private show(standing: BluetoothStanding | null): void {
    const { isOn } = this.beat;
    const needsLine = standing === "connected" || standing === "searching";
    if (!isOn || !needsLine) this.letGo?.();
    this.state.bluetooth = isOn ? (this.pairingProblem ?? standing) : null;
    this.state.publish();
  }
}
