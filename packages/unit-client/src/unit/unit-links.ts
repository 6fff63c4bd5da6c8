import type { Cancel, Operation, RequestOf, UnitAddress } from "@relay-control/unit-protocol";

import type { Contact } from "../access/bluetooth-route";
import type { Exchange, Route, SendOptions } from "../access/route";
import { Unreached } from "../access/unreached";
import type { ClientContext } from "../context";
import { BluetoothWatch } from "./bluetooth-watch";
import type { UnitState } from "./unit-state";
import { WifiWatch } from "./wifi-watch";

/** `listed` polls over Wi-Fi alone. `open` also falls back to Bluetooth. */
export type Attention = "none" | "listed" | "open";

/** An admission without a token takes a PIN to regain, so Wi-Fi must first look steady. */
const GOOD_POLLS_TO_TRUST_WIFI = 2;

/** Chooses between a unit's two links, for polls and for what the user asks. */
export class UnitLinks {
  readonly wifi: WifiWatch;
  readonly bluetooth: BluetoothWatch;
  private attention: Attention = "none";

  constructor(
    private readonly context: ClientContext,
    private readonly state: UnitState,
    onStranger: (mac: string, address: UnitAddress) => void,
  ) {
    this.wifi = new WifiWatch(context.lan, state, {
      session: () => this.contact.session,
      onHealthChange: () => this.steerBluetooth(),
      onStranger,
    });
    this.bluetooth = new BluetoothWatch(context.clock, state, {
      contact: () => this.contact,
      onAddress: (address) => this.wifi.moveTo(address),
    });
  }

  get contact(): Contact {
    return this.context.contactFor(this.state.stored.record.bleId);
  }

  setAttention(attention: Attention): void {
    const isWaking = this.attention === "none" && attention !== "none";
    this.attention = attention;
    if (isWaking) this.wifi.startAfresh();
    this.state.liveness.setWatched(attention !== "none");
    this.state.publish();
    this.wifi.beat.setOn(attention !== "none");
    this.steerBluetooth();
  }

  pollNow(): void {
    this.wifi.beat.kick();
    this.bluetooth.kick();
  }

  /** Resolves with a link on which the unit has just answered. */
  reach(): Promise<Route> {
    return this.onFirstWorkingRoute((route) => route.prepare().then(() => route));
  }

  readConfig(options: SendOptions): Promise<Exchange<"getConfig">> {
    return this.onFirstWorkingRoute((route) => route.send({ op: "getConfig" }, options));
  }

  /** Sends on one link only. It tries again just when the first try certainly did nothing. */
  async deliver<Op extends Operation>(
    request: RequestOf<Op>,
    options: SendOptions,
  ): Promise<Exchange<Op>> {
    const route = await this.reach();
    return route.send<Op>(request, options).catch(async (error: unknown) => {
      if (!(error instanceof Unreached) || options.deadline?.isOver) throw error;
      return (await this.reach()).send<Op>(request, options);
    });
  }

  private steerBluetooth(): void {
    const { state, wifi } = this;
    const keepsAdmission =
      state.bluetooth === "connected" &&
      this.contact.session.token === undefined &&
      wifi.goodPollsInARow < GOOD_POLLS_TO_TRUST_WIFI;
    this.bluetooth.setOn(
      this.attention === "open" && (state.wifiProblem !== null || keepsAdmission),
    );
  }

  /** Wi-Fi goes first, and Bluetooth joins in once Wi-Fi looks bad. So `attempt` may run twice. */
  private onFirstWorkingRoute<Result>(attempt: (route: Route) => Promise<Result>): Promise<Result> {
    const { state, wifi, bluetooth } = this;
    if (state.wifiProblem !== null && this.contact.line.isAdmitted) return attempt(bluetooth.route);

    let stopListening: Cancel | undefined;
    const viaWifi = attempt(wifi.route);
    const viaBluetooth = new Promise<unknown>((start) => {
      stopListening = state.snapshot.subscribe(({ wifiProblem }) => wifiProblem && start(null));
      if (state.wifiProblem !== null) start(null);
      viaWifi.catch(start);
    }).then(() => attempt(bluetooth.route));

    return Promise.any([viaWifi, viaBluetooth])
      .catch(({ errors: [, error] }: AggregateError) => {
        throw error instanceof Unreached ? error : new Unreached();
      })
      .finally(stopListening);
  }
}
