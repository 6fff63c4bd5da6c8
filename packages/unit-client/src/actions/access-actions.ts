import {
  CHANNEL_INDEXES,
  isRefusal,
  type Operation,
  type RequestOf,
} from "@relay-control/unit-protocol";

import type { UnitAuth } from "../auth/unit-auth";
import { hadNoEffect, isUnexpected, NotDeliveredError } from "../errors";
import type { OnSend } from "../transport/transport";
import { readConfig } from "../unit/read-unit";
import type { UnitParts } from "../unit/unit-parts";
import { isWifiInDoubt } from "../unit/unit-state";
import { PIN_KEY, type Action, type ActionQueue } from "./action-queue";
import { writeAndConfirm } from "./confirmed-write";
import { ChangeProgress, type Plan } from "./change-progress";
import { ActionEndedError, type ActionResult, type Ending, type Outcome } from "./result";
import type { WriteLog } from "./write-log";

const FORGET_PLAN: Plan = {
  writes: [
    {
      request: { op: "factoryForget" },
      isSafeOn: () => false,
      isShownBy: ({ hasPin }) => hasPin === false,
      // Forgetting ends every token, so a second request that is refused shows the first.
      probe: async (turn, { hasPin }) =>
        hasPin === null &&
        turn.send({ op: "factoryForget" }).then(
          () => false,
          (error: unknown) => isRefusal(error, "BAD_TOKEN") || Promise.reject(error),
        ),
    },
  ],
  outcome: () => "done",
};

/** How each way that `factoryForget` can end leaves a delete. With the rest, the record stays. */
const DELETE_OUTCOMES: Partial<Record<Outcome, Outcome>> = {
  needsSetup: "done",
  unconfirmed: "pinMaybeKept",
  unreachable: "pinKept",
  notUnderstood: "pinKept",
};

/** Connecting with a unit's PIN, changing it, and having the unit forget it. */
export class AccessActions {
  constructor(
    private readonly unit: UnitParts,
    private readonly queue: ActionQueue,
    private readonly auth: UnitAuth,
    private readonly writeLog: WriteLog,
  ) {}

  /** A right PIN is all that Bluetooth lacks. The prompt closes by itself if Wi-Fi returns. */
  async connect(): Promise<void> {
    const { store } = this.unit;
    const scope = this.unit.scope.child();
    const closeIfNeedless = (): void => {
      if (!isWifiInDoubt(store.state) && store.state.liveness.verdict === "live") scope.cancel();
    };
    scope.onCancel(store.subscribe(closeIfNeedless));
    const request = {
      label: { type: "connect" },
      keys: [PIN_KEY],
      needs: "freshPin",
      scope,
    } as const;
    await this.queue.run(request, async () => ({ outcome: "done" }));
    scope.cancel();
  }

  /** Asks for the present PIN, then for the new one. `unconfirmed` means that either may apply. */
  async change(): Promise<ActionResult> {
    const { context, store } = this.unit;
    const label = { type: "changePin" } as const;
    const progress = { mayHaveChanged: false };
    const request = { label, keys: [PIN_KEY], needs: "freshPin" } as const;
    const ending = await this.queue.run(request, async (action) => {
      const newPin = await this.askNewPin(action);
      return { outcome: await action.withToken(() => this.setPin(action, newPin, progress)) };
    });
    const isOpen = progress.mayHaveChanged && ending.outcome !== "done";
    return context.results.add(
      store.state.saved.record,
      label,
      isOpen ? { outcome: "unconfirmed" } : ending,
    );
  }

  /** The unit's side of a delete. With `keepsPin` it only checks the PIN. */
  async forget(keepsPin: boolean): Promise<Ending> {
    const { unit, writeLog } = this;
    const label = { type: "delete", keepsPin } as const;
    const change = new ChangeProgress({ plan: () => FORGET_PLAN });
    const request = { label, keys: [PIN_KEY, ...CHANNEL_INDEXES], needs: "none" } as const;
    const stopped = await this.queue.run(request, async (action) => {
      const verdict = await this.findOutIfPinIsSet(action);
      if (verdict) return { outcome: verdict };
      await action.askPin();
      if (keepsPin) return { outcome: "done" };
      await writeAndConfirm({ unit, writeLog, action }, [change]);
      return { outcome: "unreachable" };
    });
    const ending = change.stop(stopped);
    const outcome = DELETE_OUTCOMES[ending.outcome] ?? ending.outcome;
    const isAsWanted = keepsPin && (outcome === "pinKept" || outcome === "pinMaybeKept");
    return isAsWanted ? { outcome: "done" } : { ...ending, outcome };
  }

  /** Null if the unit is there and has a PIN to ask for. Otherwise how the delete ends. */
  private async findOutIfPinIsSet({ scope }: Action): Promise<Outcome | null> {
    const { links, store } = this.unit;
    try {
      const config = await links.run({ priority: "user", scope }, (turn) =>
        readConfig(turn, store),
      );
      if (store.state.hasPin) return null;
      return config.reply.hasPin === false ? "done" : "pinMaybeKept";
    } catch (error) {
      if (isRefusal(error, "BAD_TOKEN")) return null;
      // Someone may have given it a PIN since it was last seen without one.
      if (error instanceof NotDeliveredError && !store.state.hasPin) return "pinMaybeKept";
      throw error;
    }
  }

  private async askNewPin(action: Action): Promise<string> {
    const { context, store } = this.unit;
    const answer = await action.prompting(() =>
      context.pinPrompter.ask({
        purpose: { type: "newPin" },
        unitName: store.state.saved.record.name,
        scope: action.scope,
        validate: (pin) => (pin === action.pin ? { kind: "samePin" } : null),
        check: async (pin) => pin,
      }),
    );
    if (typeof answer === "string") throw new ActionEndedError("cancelled");
    return answer.checked;
  }

  private async setPin(
    action: Action,
    newPin: string,
    progress: { mayHaveChanged: boolean },
  ): Promise<Outcome> {
    const request = { op: "setPin", old: action.pin, new: newPin } as const;
    const onSend = (): void => void (progress.mayHaveChanged = true);
    const isAcknowledged = await this.send(action, request, onSend).then(
      () => true,
      (error: unknown) => {
        if (hadNoEffect(error)) progress.mayHaveChanged = false;
        if (!progress.mayHaveChanged || isUnexpected(error)) throw error;
        return false;
      },
    );
    this.unit.bluetooth().session.clear();
    // A PIN can't be read back. Using the new one is the proof, and renews the session.
    const isProven =
      isAcknowledged &&
      (await this.send(action, { op: "auth", pin: newPin }).then(
        () => true,
        (error: unknown) => isUnexpected(error) && Promise.reject(error),
      ));
    if (isProven) return "done";
    const question = { purpose: { type: "whichPin" }, scope: action.scope } as const;
    if ((await action.prompting(() => this.auth.ask(question))) === newPin) return "done";
    // The old PIN works for now, but a request that got no answer may yet arrive.
    progress.mayHaveChanged = !isAcknowledged;
    return "refused";
  }

  private send<Op extends Operation>(
    { scope }: Action,
    request: RequestOf<Op>,
    onSend?: OnSend,
  ): Promise<unknown> {
    return this.unit.links.run({ priority: "user", scope }, (turn) => turn.send(request, onSend));
  }
}
