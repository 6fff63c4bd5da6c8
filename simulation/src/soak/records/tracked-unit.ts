import { isDeepStrictEqual } from "node:util";

import {
  changesBetween,
  gateAt,
  isRead,
  targetOf,
  type ChannelChanges,
  type ChannelConfig,
  type ChannelSettings,
  type UnitRequest,
} from "@relay-control/unit-protocol";
import type { SimulatedUnit } from "@relay-control/unit-stand-in";

import { LATEST_DELIVERY_MS, type RunContext } from "../run-context";
import type { Exchange } from "./exchange";

/** What a unit held for a stretch of time. */
export type UnitState = {
  from: number;
  until: number;
  configs: ChannelConfig[];
  acPresent: boolean;
  /** The request that brought it about. Null if a fault did. */
  cause: Exchange | null;
};

/** One step in a channel's history. `place` is that of `state` among the unit's states. */
export type ChannelChange = {
  place: number;
  state: UnitState;
  changes: ChannelChanges;
  /** What those fields were before. */
  replaced: ChannelChanges;
};

/** A request that a unit has just dealt with. */
export type Landing = {
  exchange: Exchange;
  err: string | null;
  before: UnitState;
  after: UnitState;
  /** The relays that it moved in that instant. */
  moves: { ch: number; closed: boolean }[];
};

/** Spelt out, since it runs for every tile that is drawn. */
export function isSameSettings(a: ChannelSettings, b: ChannelSettings): boolean {
  return (
    a.name === b.name &&
    a.mode === b.mode &&
    a.manualOn === b.manualOn &&
    a.timeoutSource === b.timeoutSource &&
    a.timeoutSec === b.timeoutSec &&
    a.schedule.enabled === b.schedule.enabled &&
    a.schedule.days === b.schedule.days &&
    a.schedule.start === b.schedule.start &&
    a.schedule.end === b.schedule.end
  );
}

export function isSameConfig(a: ChannelConfig, b: ChannelConfig): boolean {
  return a.knobSec === b.knobSec && isSameSettings(a, b);
}

/** It may still arrive. A read that was given its twin's reply may itself have been held up. */
function isOpen({ request, handled, answer }: Exchange): boolean {
  return !handled || (isRead(request) && !answer);
}

/** A stand-in unit, with a record of all that it held and was sent. The checks' ground truth. */
export class TrackedUnit {
  readonly states: UnitState[] = [];
  readonly tokens = new Set<string>();
  /** Each delay that a fault has ordered, which tells a late request from its twin. */
  readonly delays = new Set([0]);
  /** When the router last gave it another address. */
  movedAt = -Infinity;
  onLanding: (landing: Landing) => void = () => {};
  private inbound: Exchange[] = [];
  private contacts: boolean[] = [];
  private ip: string;

  constructor(
    private readonly run: RunContext,
    readonly device: SimulatedUnit,
  ) {
    this.ip = device.address.ip;
    this.record(null);
    device.onExchange = (request, reply) => this.hear(request, reply as Record<string, unknown>);
  }

  get name(): string {
    return `unit ${this.device.number}`;
  }

  get state(): UnitState {
    return this.states.at(-1)!;
  }

  config(index: number): ChannelConfig {
    return this.state.configs[index - 1]!;
  }

  /** Oldest first. A turned knob counts, though it changes no field. */
  changesTo(index: number): ChannelChange[] {
    return this.states.flatMap((state, place) => {
      const [was, is] = [this.states[place - 1]?.configs[index - 1], state.configs[index - 1]!];
      if (!was || was === is) return [];
      return { place, state, changes: changesBetween(was, is), replaced: changesBetween(is, was) };
    });
  }

  /** Where these settings take the load, once any timeout is over. */
  headsOn(config: ChannelConfig, acPresent: boolean): boolean {
    const { time } = this.device;
    return targetOf(config, acPresent) && gateAt(config.schedule, time.wallAt(time.elapsedMs)).open;
  }

  /** Notes whatever has changed. Faults call it, since no request tells of them. */
  record(cause: Exchange | null): void {
    const { relays, address } = this.device;
    const now = this.run.now();
    if (address.ip !== this.ip) this.movedAt = now;
    this.ip = address.ip;
    const last = this.states.at(-1);
    // A channel that did not change stays the same object.
    const configs = relays.configs.map((config, at) =>
      last && isSameConfig(config, last.configs[at]!) ? last.configs[at]! : config,
    );
    const acPresent = relays.ac === "PRESENT";
    const isSame = configs.every((config, at) => config === last?.configs[at]);
    if (last && isSame && last.acPresent === acPresent) return;
    if (last) last.until = now;
    this.states.push({ from: now, until: Infinity, configs, acPresent, cause });
  }

  expect(exchange: Exchange): void {
    const oldest = exchange.sentAt - 3 * LATEST_DELIVERY_MS;
    this.inbound = this.inbound.filter((one) => isOpen(one) && one.sentAt > oldest);
    this.inbound.push(exchange);
    if (isRead(exchange.request)) return;
    // Set before the link's own timer, so this runs in the instant before the request lands.
    for (const delayMs of this.delays) {
      this.run.world.time.after(this.transitMs(exchange) + delayMs, () => {
        this.contacts = this.device.relays.contacts;
      });
    }
  }

  private transitMs({ ip }: Exchange): number {
    const { httpRequestMs, bluetoothWriteMs } = this.run.world.link;
    return ip ? httpRequestMs / 2 : bluetoothWriteMs;
  }

  private delayOf(exchange: Exchange): number {
    return this.run.now() - exchange.sentAt - this.transitMs(exchange);
  }

  /**
   * Requests carry no id, but their time of arrival gives them away. Equal reads that arrive
   * together over Wi-Fi can't be told apart, and get equal replies, so all of them are given.
   */
  private identify(request: UnitRequest): Exchange[] {
    const isTwin = (one: Exchange): boolean =>
      isDeepStrictEqual({ ...one.request, mac: null }, { ...request, mac: null });
    const open = this.inbound.filter((one) => one.request.op === request.op && isOpen(one));
    const due = open.filter((one) => this.delays.has(this.delayOf(one)));
    if (due.length === 1 && request.op !== "wifiSet") return due;
    const twins = due.filter(isTwin).sort((a, b) => this.delayOf(a) - this.delayOf(b));
    if (twins.length === 0) return open.filter(isTwin).slice(-1);
    const fresh = twins.find(({ handled }) => !handled) ?? twins[0]!;
    const isWifiRead = (one: Exchange): boolean => isRead(request) && one.ip !== null;
    return isWifiRead(fresh) ? twins.filter(isWifiRead) : [fresh];
  }

  private hear(request: UnitRequest, reply: Record<string, unknown>): void {
    const err = "err" in reply ? String(reply.err) : null;
    const [exchange, ...twins] = this.identify(request);
    if (!exchange) return this.run.report("crash", `${this.name} got a ${request.op} from nobody`);
    const isLate = this.delayOf(exchange) > 0;
    const before = this.state;
    if ("token" in reply) this.tokens.add(String(reply.token));
    if (!isRead(request)) this.record(exchange);
    exchange.handled = { at: this.run.now(), reply, state: this.state, isLate };
    this.run.trace?.(
      `${this.name} answers ${exchange.phone.name}'s ${isLate ? "late " : ""}${request.op}: ${err ?? "ok"}`,
    );
    for (const twin of twins) twin.handled = exchange.handled;
    if (isRead(request)) return;
    const contacts = before === this.state ? [] : this.device.relays.contacts;
    const moves = contacts.flatMap((closed, at) =>
      closed === this.contacts[at] ? [] : [{ ch: at + 1, closed }],
    );
    if (moves.length > 0) this.contacts = contacts;
    this.onLanding({ exchange, err, before, after: this.state, moves });
  }
}
