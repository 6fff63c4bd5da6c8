import type { UnitOwner } from "@relay-control/unit-client";
import { CONFIRM_DEADLINE_MS, isRead } from "@relay-control/unit-protocol";
import type { SimulatedUnit } from "@relay-control/unit-stand-in";

import type { Phone } from "../world/phone";
import { Suspension } from "../world/suspension";
import { ScreenJudge } from "./screen-judge";
import { PINS, type Scene } from "./scene";
import { type Ledger, type UnitJudge } from "./unit-judge";
import { wiretap, type Tap } from "./wiretap";
import type { Aim, Wish } from "./wish";

const ANY_PIN = new RegExp(`\\b(${PINS.join("|")})\\b`);
const NOTHING_CHANGED = ["cancelled", "unreachable", "busy", "refused", "needsSetup", "kept"];

/** A phone, with all that it sends, stores, shows and reports held against what the units did. */
export class PhoneJudge {
  readonly phone: Phone;
  readonly suspension: Suspension;
  readonly wishes = new Set<Wish>();
  /** An action's time runs only while it waits on neither the user nor the phone. */
  private excusedUntil = 0;
  private readonly lastEndAt = new Map<SimulatedUnit, number>();
  private readonly ofFormerLaunches = new WeakSet<Wish>();
  private readonly screens = new Map<UnitOwner, ScreenJudge>();

  constructor(
    private readonly scene: Scene,
    readonly name: string,
    private readonly judges: UnitJudge[],
    private readonly ledger: Ledger,
  ) {
    this.suspension = new Suspension(scene.world.time);
    this.phone = scene.world.newPhone((platform) =>
      wiretap(this.suspension.adapt(platform), this.tap, (key, value) => this.store(key, value)),
    );
  }

  private get now(): number {
    return this.scene.world.time.now();
  }

  excuseDelay(): void {
    this.excusedUntil = this.now;
  }

  relaunch(): void {
    this.scene.note(`${this.name} relaunches`);
    this.excuseDelay();
    for (const wish of this.wishes) this.ofFormerLaunches.add(wish);
    this.phone.relaunch();
  }

  open(unit: SimulatedUnit, aim: Aim): Wish {
    const wish = { unit, aim, words: 0, lastWordAt: 0, lastSentAt: null, taken: [], wasMet: false };
    this.wishes.add(wish);
    this.ledger.openWishes.add(wish);
    this.repeat(wish, aim);
    return wish;
  }

  repeat(wish: Wish, aim: Aim): void {
    this.scene.note(`${this.name} asks unit ${wish.unit.number} to ${aim.name}`);
    const wasMet = aim.isMet(wish.unit);
    Object.assign(wish, { aim, wasMet, words: wish.words + 1, lastWordAt: this.now });
  }

  /** A PIN was typed, or has just been judged, for whatever is waiting on this unit. */
  renew(unit: SimulatedUnit, words: number): void {
    for (const wish of this.wishes) {
      if (wish.unit !== unit) continue;
      wish.words += words;
      wish.lastWordAt = this.now;
    }
  }

  /** `done` stands for every kind of success. */
  close(wish: Wish, outcome: string): void {
    const { scene, now } = this;
    const { aim, unit, lastSentAt } = wish;
    const event = `${this.name}'s "${aim.name}" on unit ${unit.number} ended ${outcome}`;
    scene.note(event);
    this.wishes.delete(wish);
    this.ledger.openWishes.delete(wish);
    if (outcome === "done" && !wish.wasMet) scene.report("outcome", `${event}, and never took`);
    if (aim.isOneStep && NOTHING_CHANGED.includes(outcome) && wish.taken.length > 0) {
      scene.report("outcome", `${event}, and yet it took`);
    }

    const turnAt = Math.max(wish.lastWordAt, this.excusedUntil, this.lastEndAt.get(unit) ?? 0);
    const sentAt = Math.max(lastSentAt ?? now, this.excusedUntil);
    const isVerdictLate =
      aim.isOneStep && outcome === "unconfirmed" && now - sentAt > CONFIRM_DEADLINE_MS;
    if (now - turnAt > aim.deadlineMs || isVerdictLate) scene.report("deadline", `${event} late`);
    this.lastEndAt.set(unit, now);
  }

  /** Judges what is shown of these units, now and at each change from now on. */
  look(owners: UnitOwner[]): void {
    for (const owner of owners) {
      const screen = this.screens.get(owner) ?? new ScreenJudge(this.scene, owner, this.judges);
      this.screens.set(owner, screen);
      screen.look();
    }
  }

  private readonly tap: Tap = () => {
    const startedAt = this.now;
    const running = [...this.wishes].map((wish) => ({ wish, aim: wish.aim }));
    return (request) => {
      this.scene.note(`${this.name} sends ${request.op}`);
      if (isRead(request)) return;
      const wishes = running
        .filter(({ wish, aim }) => aim.covers(request) && this.isTimely(wish))
        .map(({ wish }) => wish)
        // A unit's actions run in the order asked, but not behind those of a disposed client.
        .sort(
          (a, b) => Number(this.ofFormerLaunches.has(a)) - Number(this.ofFormerLaunches.has(b)),
        );
      for (const wish of wishes) wish.lastSentAt = startedAt;
      this.ledger.dispatches.add({ request, wishes, sentAt: this.now });
    };
  };

  /** Time in the background is no excuse here: nothing may be sent late. */
  private isTimely(wish: Wish): boolean {
    return this.now - wish.lastWordAt <= wish.aim.deadlineMs;
  }

  private store(key: string, value: string): void {
    const secrets = this.judges.flatMap(({ tokens, unit }) => [
      ...tokens,
      ...unit.station.accessPoints.map(({ password }) => password).filter(Boolean),
    ]);
    // A PIN counts only as a whole word, since an id or a hash can hold any digits.
    const text = `${key} ${value}`;
    if (ANY_PIN.test(text) || secrets.some((secret) => text.includes(secret))) {
      this.scene.report("secret", `${this.name} stored a secret under ${key}`);
    }
    if (!key.startsWith("channels/")) return;
    const record = JSON.parse(this.phone.storage.read(key.replace("channels/", "unit/"))!).data;
    const { rev, channels } = JSON.parse(value).data;
    const judge = this.judges.find(({ unit }) => unit.mac === record.mac)!;
    if (!judge.hasReported(rev, channels)) {
      this.scene.report("cache", `${this.name} cached what unit ${judge.unit.number} never said`);
    }
  }
}
