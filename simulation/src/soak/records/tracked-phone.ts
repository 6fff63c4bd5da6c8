import type { UnitSnapshot } from "@relay-control/unit-client";

import type { Phone } from "../../world/phone";
import type { RunContext } from "../run-context";
import type { Goal } from "../users/goals";
import { isGranted, wentWell, type Answered, type Exchange } from "./exchange";
import { describe, updateProgress, type Outcome, type TrackedAction } from "./tracked-action";
import type { TrackedHold } from "./tracked-hold";
import type { TrackedUnit } from "./tracked-unit";

export type Interruption = {
  kind:
    | "background"
    | "offWifi"
    | "noRouter"
    | "radioOff"
    | "relaunch"
    | "storage"
    | "clock"
    | "pinSheet";
  from: number;
  until: number;
};

/** A warning about a channel that the app showed without being asked. */
export type Notice = { at: number; unit: TrackedUnit; index: number };

/** A phone, with a record of all that its user asked for, and all that it sent and heard. */
export class TrackedPhone {
  readonly actions: TrackedAction[] = [];
  readonly running = new Set<TrackedAction>();
  readonly exchanges: Exchange[] = [];
  readonly interruptions: Interruption[] = [];
  readonly notices: Notice[] = [];
  /** The latest on each channel is the one that counts. */
  readonly holds: TrackedHold[] = [];
  /** How far its clock is ahead of true time. */
  clockOffsetMs = 0;
  /** The chance, in percent, that each kind of call to its storage throws. */
  storageFailures = { read: 0, write: 0, remove: 0 };
  /** What the screens show of a unit. */
  view: (unit: TrackedUnit) => UnitSnapshot | undefined = () => undefined;
  onOutcome: (action: TrackedAction, isFirst: boolean) => void = () => {};

  constructor(
    readonly run: RunContext,
    readonly name: string,
    readonly device: Phone,
  ) {}

  begin(unit: TrackedUnit, goal: Goal): TrackedAction {
    const now = this.run.now();
    const action: TrackedAction = {
      phone: this,
      unit,
      goal,
      order: this.actions.length,
      askedAt: now,
      confirmedAt: [now],
      requests: [],
      unmet: goal.unmet(unit),
      metAt: null,
      endedAt: null,
      toldAt: Infinity,
      outcome: null,
    };
    this.run.trace?.(`${describe(action)} begins`);
    updateProgress(action);
    this.actions.push(action);
    this.running.add(action);
    return action;
  }

  /** Ends the action, or gives it a new outcome. */
  tell(action: TrackedAction, outcome: Outcome): void {
    if (action.outcome === outcome) return;
    const isFirst = this.running.delete(action);
    this.run.trace?.(`${describe(action)} ${isFirst ? "ends" : "is now"} ${outcome}`);
    action.outcome = outcome;
    action.toldAt = this.run.now();
    action.endedAt ??= this.run.now();
    this.onOutcome(action, isFirst);
  }

  holdOn(unit: TrackedUnit, index: number): TrackedHold | undefined {
    return this.holds.filter((hold) => hold.unit === unit && hold.index === index).at(-1);
  }

  /** The unit is gone from the app, and its holds with it. */
  forgetHolds(unit: TrackedUnit): void {
    for (const hold of this.holds) if (hold.unit === unit) hold.overAt ??= this.run.now();
  }

  /** Returns the function that ends it. */
  interrupt(kind: Interruption["kind"]): () => void {
    const interruption = { kind, from: this.run.now(), until: Infinity };
    this.interruptions.push(interruption);
    return () => void (interruption.until = Math.min(interruption.until, this.run.now()));
  }

  interruptionsIn(from: number, until: number, kinds: Interruption["kind"][]): Interruption[] {
    return this.interruptions.filter(
      (one) => kinds.includes(one.kind) && one.from <= until && one.until >= from,
    );
  }

  lastExchange(isWanted: (exchange: Exchange) => boolean): Exchange | undefined {
    for (let at = this.exchanges.length - 1; at >= 0; at -= 1) {
      if (isWanted(this.exchanges[at]!)) return this.exchanges[at];
    }
    return undefined;
  }

  /** The last such read of this unit that had reached the phone by `time`. */
  lastRead(unit: TrackedUnit, op: "status" | "getConfig", time: number): Answered | undefined {
    return this.lastExchange(
      (one) =>
        one.unit === unit && one.request.op === op && isGranted(one) && one.answer.at <= time,
    ) as Answered | undefined;
  }

  /** Whether the app was in front, and had the unit on flawless Wi-Fi, all that while. */
  hadGoodWifi(unit: TrackedUnit, from: number, until: number): boolean {
    const last = this.lastExchange((one) => one.unit === unit && one.sentAt < from);
    if (!last?.ip || unit.movedAt >= last.sentAt) return false;
    const since = last.sentAt - 10_000;
    const trouble = this.lastExchange(
      (one) =>
        one.unit === unit && one.sentAt >= since && one.sentAt <= until && !wentWell(one, until),
    );
    const kinds: Interruption["kind"][] = ["background", "offWifi", "noRouter", "relaunch"];
    return !trouble && this.interruptionsIn(from, until, kinds).length === 0;
  }
}
