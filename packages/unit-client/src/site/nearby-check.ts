import type { Cancel } from "@relay-control/unit-protocol";

import { ActionEndedError, endingOf } from "../actions/result";
import { limitInBackground } from "../async/background-limit";
import type { CancelScope } from "../async/cancel-scope";
import { pinProblemOf, PROMPT_BACKGROUND_LIMIT_MS, type PinProblem } from "../auth/pin-prompter";
import type { ClientContext } from "../context";
import { MAX_CONNECTIONS } from "../transport/bluetooth-pool";
import { NotDeliveredError } from "../errors";
import type { UnitSnapshot } from "../unit/snapshot";
import type { UnitController } from "../unit/unit-controller";

/** With `passedOver` the PIN was not judged: the unit is out of reach, or has none. */
type Attempt = "accepted" | "passedOver" | { problem: PinProblem | null };

/** A unit is still called live for its first missed polls. */
export function isAnswering({ connection, isOverdue }: UnitSnapshot): boolean {
  return connection === "live" && !isOverdue;
}

function needsPin({ snapshot }: UnitController): boolean {
  return !isAnswering(snapshot.get()) && snapshot.get().bluetooth !== null;
}

/** One round of "Check nearby units". The PIN lives in this object, and goes with it. */
class NearbyCheck {
  private pin: string | null = null;
  /** Until a unit has taken the PIN it may be mistyped, so no second unit is to pay for it. */
  private isPinProven = false;
  private readonly connecting = new Map<UnitController, Cancel>();

  constructor(
    private readonly context: ClientContext,
    private readonly scope: CancelScope,
    private waiting: UnitController[],
  ) {}

  async run(): Promise<void> {
    for (const { snapshot } of this.waiting) {
      this.scope.onCancel(snapshot.subscribe(() => this.endIfNeedless()));
    }
    for (;;) {
      this.connectAhead();
      const [unit] = this.waiting;
      if (!unit) return;
      const attempt =
        this.pin === null ? await this.askForAll(unit) : await this.tryOn(unit, this.pin);
      if (attempt === "accepted") this.isPinProven = true;
      else if (attempt !== "passedOver") await this.askForOne(unit, attempt.problem);
      this.waiting = this.waiting.filter((other) => other !== unit && needsPin(other));
    }
  }

  /** As when Wi-Fi returns. */
  private endIfNeedless(): void {
    const isOnWifi = ({ snapshot }: UnitController): boolean =>
      snapshot.get().link === "wifi" && isAnswering(snapshot.get());
    if (this.waiting.every(isOnWifi)) this.scope.cancel();
  }

  private connectAhead(): void {
    const next = this.waiting.slice(0, MAX_CONNECTIONS);
    for (const [unit, release] of this.connecting) if (!next.includes(unit)) release();
    for (const unit of next.filter((one) => !this.connecting.has(one))) {
      this.connecting.set(unit, unit.auth.connectAhead(this.scope));
    }
  }

  private async askForAll(first: UnitController): Promise<Attempt> {
    const answer = await this.context.pinPrompter.ask({
      purpose: { type: "checkNearby", unitNames: this.waiting.map(({ record }) => record.name) },
      unitName: first.record.name,
      scope: this.scope,
      check: (pin, scope) => this.tryOn(first, (this.pin = pin), scope),
    });
    if (typeof answer === "string") throw new ActionEndedError("cancelled");
    return answer.checked;
  }

  private async askForOne(unit: UnitController, problem: PinProblem | null): Promise<void> {
    if (!this.isPinProven) this.pin = null;
    const question = { purpose: { type: "checkUnit" }, only: "bluetooth", canSkip: true } as const;
    const pin = await unit.auth
      .ask({ ...question, problem, scope: this.scope })
      .catch((error: unknown) => {
        if (endingOf(error).outcome !== "needsSetup") throw error;
        return null;
      });
    this.pin ??= pin;
    this.isPinProven = this.pin !== null;
  }

  private async tryOn(unit: UnitController, pin: string, scope = this.scope): Promise<Attempt> {
    if (unit.parts.bluetooth().session.lockedUntil !== null) return { problem: null };
    try {
      return (await unit.auth.check(pin, scope, "bluetooth")) ? "accepted" : "passedOver";
    } catch (error) {
      this.context.report("checkNearby", error);
      scope.throwIfCancelled();
      if (!(error instanceof NotDeliveredError)) return { problem: pinProblemOf(error) };
      this.context.results.add(unit.record, { type: "connect" }, endingOf(error));
      return "passedOver";
    }
  }
}

/** Asks for one PIN, and tries it on one unit at a time, once each. */
export async function checkNearbyUnits(
  context: ClientContext,
  units: UnitController[],
): Promise<void> {
  try {
    await context.scope.run((scope) => {
      limitInBackground(scope, context.foreground, PROMPT_BACKGROUND_LIMIT_MS);
      return new NearbyCheck(context, scope, units).run();
    });
  } catch (error) {
    context.report("checkNearby", error);
  }
}
