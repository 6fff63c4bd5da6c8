import { isRefusal, type Cancel } from "@relay-control/unit-protocol";

import { ActionEndedError } from "../actions/result";
import type { CancelScope } from "../async/cancel-scope";
import { needsNewPin } from "../errors";
import type { LinkKind } from "../transport/transport";
import { readConfig } from "../unit/read-unit";
import type { UnitParts } from "../unit/unit-parts";
import { isWifiInDoubt } from "../unit/unit-state";
import type { PinQuestion } from "./pin-prompter";

export type UnitPinQuestion = Omit<PinQuestion<unknown>, "unitName" | "session" | "check"> & {
  only?: LinkKind;
};

/** Turns the user's PIN into a token for one saved unit. */
export class UnitAuth {
  constructor(private readonly unit: UnitParts) {}

  /** Opens Bluetooth and keeps it open, so that a PIN can go out at once. */
  connectAhead(parent: CancelScope): Cancel {
    const { bluetooth, context, store } = this.unit;
    const scope = parent.child();
    scope.onCancel(bluetooth().hold());
    bluetooth()
      .prepare({ priority: "user", scope, mac: store.state.saved.record.mac })
      .catch((error: unknown) => context.report("connect", error));
    return () => scope.cancel();
  }

  /** Tries one PIN, once. False if the unit turns out to have none. */
  async check(pin: string, scope: CancelScope, only?: LinkKind): Promise<boolean> {
    const { links, store, monitor } = this.unit;
    const options = { priority: "user", scope, only } as const;
    try {
      await links.run(options, (turn) => turn.send({ op: "auth", pin }));
      store.dispatch({ type: "pinLearnt", hasPin: true });
    } catch (error) {
      if (!isRefusal(error, "INVALID")) throw error;
      const config = await links.run(options, (turn) => readConfig(turn, store));
      if (config.reply.hasPin) throw error;
      store.dispatch({ type: "pinLearnt", hasPin: false });
    }
    if (isWifiInDoubt(store.state)) monitor.pollNow();
    return store.state.hasPin;
  }

  /**
   * Asks until the unit takes a PIN, and resolves with it, or with null if the question was
   * skipped. Rejects with an `ActionEndedError` if the user cancels or the unit has no PIN.
   */
  async ask({ only, ...question }: UnitPinQuestion): Promise<string | null> {
    const { bluetooth, context, store } = this.unit;
    if (!store.state.hasPin) throw new ActionEndedError("needsSetup");
    if (only === "bluetooth" || isWifiInDoubt(store.state)) this.connectAhead(question.scope);
    const answer = await context.pinPrompter.ask({
      ...question,
      unitName: store.state.saved.record.name,
      session: bluetooth().session,
      check: async (pin, scope) => ((await this.check(pin, scope, only)) ? pin : null),
    });
    if (answer === "skipped") return null;
    if (answer === "cancelled") throw new ActionEndedError("cancelled");
    if (answer.checked === null) throw new ActionEndedError("needsSetup");
    return answer.checked;
  }
}

/** Runs a job that needs a token. Each time that the unit refuses it, only `renew` goes on. */
export async function renewingIfRefused<Result>(
  renew: () => Promise<unknown>,
  job: () => Promise<Result>,
): Promise<Result> {
  for (;;) {
    try {
      return await job();
    } catch (error) {
      if (!needsNewPin(error)) throw error;
      await renew();
    }
  }
}
