import {
  isRefusal,
  UnitRefusal,
  type Cancel,
  type Operation,
  type RequestOf,
  type UnitAddress,
} from "@relay-control/unit-protocol";

import type { Contact } from "../access/bluetooth-route";
import { isCalledOff, type Exchange, type Route, type SendOptions } from "../access/route";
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
  private reach(options: SendOptions): Promise<Route> {
    return this.onFirstWorkingRoute(options, (route, raced) =>
      route.prepare(raced).then(() => route),
    );
  }

  readConfig(options: SendOptions): Promise<Exchange<"getConfig">> {
    return this.onFirstWorkingRoute(options, (route, raced) =>
      route.send({ op: "getConfig" }, raced),
    ).catch((error: unknown) => {
      // Only a unit with a PIN guards its config.
      if (isRefusal(error, "BAD_TOKEN")) this.state.isFactoryFresh = false;
      throw error;
    });
  }

  /** Sends on one link only. It tries again just when the first try certainly did nothing. */
  async deliver<Op extends Operation>(
    request: RequestOf<Op>,
    asked: SendOptions,
  ): Promise<Exchange<Op>> {
    const options = { ...asked, isWanted: () => !this.state.isRetired && !isCalledOff(asked) };
    const route = await this.reach(options);
    return route.send<Op>(request, options).catch(async (error: unknown) => {
      if (!(error instanceof Unreached) || isCalledOff(options)) throw error;
      return (await this.reach(options)).send<Op>(request, options);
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
  private onFirstWorkingRoute<Result>(
    options: SendOptions,
    attempt: (route: Route, raced: SendOptions) => Promise<Result>,
  ): Promise<Result> {
    const { state, wifi, bluetooth } = this;
    if (state.wifiProblem !== null && this.contact.line.isAdmitted) {
      return attempt(bluetooth.route, options);
    }

    let isDecided = false;
    let stopListening: Cancel | undefined;
    const raced = { ...options, isWanted: () => !isDecided && !isCalledOff(options) };
    const viaWifi = attempt(wifi.route, raced);
    const viaBluetooth = new Promise<unknown>((start, skip) => {
      stopListening = state.snapshot.subscribe(({ wifiProblem }) => wifiProblem && start(null));
      if (state.wifiProblem !== null) start(null);
      // A unit that refuses has been reached, and would say the same over Bluetooth.
      viaWifi.catch((error: unknown) => (error instanceof UnitRefusal ? skip(error) : start(null)));
    }).then(() => attempt(bluetooth.route, raced));

    return Promise.any([viaWifi, viaBluetooth])
      .catch(({ errors: [, error] }: AggregateError) => {
        throw error instanceof Unreached || error instanceof UnitRefusal ? error : new Unreached();
      })
      .finally(() => {
        isDecided = true;
        stopListening?.();
      });
  }
}
