import { isDeepStrictEqual } from "node:util";

import {
  holdsPin,
  isRead,
  type ChannelConfig,
  type ConfigReply,
  type StatusReply,
  type UnitRequest,
} from "@relay-control/unit-protocol";
import type { SimulatedUnit } from "@relay-control/unit-stand-in";

import { RelayJudge } from "./relay-judge";
import type { Scene } from "./scene";
import type { Wish } from "./wish";

export const LATEST_DELIVERY_MS = 12_000;

/** A PIN or a change on its way, with the wishes of its phone that asked for such a request. */
type Dispatch = { request: UnitRequest; wishes: Wish[]; sentAt: number };

/** What every phone has asked for and sent, for each unit's judge to hold its requests against. */
export type Ledger = { openWishes: Set<Wish>; dispatches: Set<Dispatch> };

export function storyOf(ac: string, states: (string | null)[]): string {
  return [ac, ...states].join();
}

/** Sits inside one unit: it judges each request that the unit handles, and keeps each reply. */
export class UnitJudge {
  readonly tokens: string[] = [];
  /** When the unit last gave each combination of AC and channel states. */
  readonly storiesTold = new Map<string, number>();
  /** Each reading of its clock that it gave, which tells one unit's status from another's. */
  readonly timesTold = new Set<string>();
  /** When the router last gave it another address. */
  movedAt = -Infinity;
  private ip: string;
  private readonly relays: RelayJudge;
  private readonly configsTold = new Map<string, ChannelConfig[]>();

  constructor(
    private readonly scene: Scene,
    readonly unit: SimulatedUnit,
    private readonly ledger: Ledger,
  ) {
    this.relays = new RelayJudge(scene, unit);
    this.ip = unit.address.ip;
    unit.onExchange = (request, reply) => this.hear(request, reply);
  }

  look(): void {
    this.relays.look();
    if (this.unit.address.ip !== this.ip) this.movedAt = this.scene.world.time.now();
    this.ip = this.unit.address.ip;
  }

  hasReported(rev: string, channels: unknown): boolean {
    return this.configsTold.has(rev) && isDeepStrictEqual(this.configsTold.get(rev), channels);
  }

  private hear(request: UnitRequest, reply: object): void {
    const { unit, scene } = this;
    const err = "err" in reply ? String(reply.err) : null;
    scene.note(`unit ${unit.number} answers ${request.op}: ${err ?? "ok"}`);
    if ("token" in reply) this.tokens.push(String(reply.token));
    if (!err && request.op === "status") this.keepStatus(reply as StatusReply);
    if (!err && request.op === "getConfig") {
      const { rev, ch } = reply as ConfigReply;
      this.configsTold.set(rev, ch);
    }
    const hadEffect = holdsPin(request) ? err !== "BAD_TOKEN" : err === null;
    if (hadEffect && !isRead(request) && request.op !== "wifiScan") this.account(request);
    this.relays.look();
    for (const wish of this.ledger.openWishes) {
      if (wish.unit === unit) wish.wasMet ||= wish.aim.isMet(unit);
    }
  }

  private keepStatus({ ac, ch, time }: StatusReply): void {
    const states = ch.map(({ s }) => s);
    this.storiesTold.set(storyOf(ac, states), this.scene.world.time.now());
    this.timesTold.add(time);
  }

  /** Each PIN and each change that the unit takes must use up one word of a user's, meant for it. */
  private account(request: UnitRequest): void {
    const { unit, scene, ledger } = this;
    const ageOf = ({ sentAt }: Dispatch): number => scene.world.time.now() - sentAt;
    const isPrompt = (one: Dispatch): boolean => ageOf(one) <= scene.world.link.bluetoothWriteMs;
    // Requests can be identical. This is the one just sent, or else the oldest that is still out.
    const candidates = [...ledger.dispatches]
      .filter((one) => ageOf(one) <= LATEST_DELIVERY_MS + 1000)
      .filter((one) => isDeepStrictEqual(one.request, request))
      .sort((a, b) => Number(isPrompt(b)) - Number(isPrompt(a)))
      .flatMap((dispatch) => dispatch.wishes.map((wish) => ({ dispatch, wish })));
    const own = candidates.filter(({ wish }) => wish.unit === unit);
    const match = own.find(
      ({ wish }) => wish.taken.filter((op) => op === request.op).length < wish.words,
    );
    const event = `unit ${unit.number} took ${request.op}`;
    if (match) {
      ledger.dispatches.delete(match.dispatch);
      match.wish.taken.push(request.op);
      this.relays.takeWrite(request, match.wish);
    } else if (own.length > 0) {
      scene.report(holdsPin(request) ? "tries" : "unasked", `${event} twice`);
    } else if (candidates.length > 0) {
      scene.report("identity", `${event}, meant for unit ${candidates[0]!.wish.unit.number}`);
    } else {
      scene.report("unasked", `${event}, which no running action asked for`);
    }
  }
}
