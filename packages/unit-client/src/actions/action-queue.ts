import { limitInBackground } from "../async/background-limit";
import { CancelledError, type CancelScope } from "../async/cancel-scope";
import { renewingIfRefused, type UnitAuth } from "../auth/unit-auth";
import type { UnitParts } from "../unit/unit-parts";
import { ActionEndedError, endingOf, type ActionLabel, type Ending } from "./result";

/** What has not gone out when the app has been away this long never will. */
const BACKGROUND_LIMIT_MS = 10_000;

/** A token that ended between two writes would leave a change half done behind a PIN sheet. */
const TOKEN_MARGIN_MS = 3000;

/** The key of the actions on a unit's PIN. A channel's key is its index. */
export const PIN_KEY = 0;

export type ActionRequest = {
  label: ActionLabel;
  /** Actions that share a key run in the order asked. Others run side by side. */
  keys: readonly number[];
  /** `token` asks for the PIN only without a live token. `none` leaves it to the job. */
  needs: "token" | "freshPin" | "none";
  /** Ending it cancels the action. */
  scope?: CancelScope;
  onPrompt?(): void;
};

export type Action = {
  scope: CancelScope;
  /** The PIN that the user last typed for it. */
  pin: string | null;
  /** Waits on the user, for which the background limit is longer. */
  prompting<Result>(ask: () => Promise<Result>): Promise<Result>;
  askPin(): Promise<void>;
  /** Runs `job`, and again after a new PIN each time that the unit refuses the token. */
  withToken<Result>(job: () => Promise<Result>): Promise<Result>;
};

/**
 * Runs what the user asks of one unit, under the PIN rules. No time limit covers the wait for a
 * turn: an action fails only by a link's own deadline, or by the app being away.
 */
export class ActionQueue {
  private readonly lastByKey = new Map<number, Promise<unknown>>();

  constructor(
    private readonly unit: UnitParts,
    private readonly auth: UnitAuth,
  ) {}

  /** Never rejects: an error becomes the ending. */
  run(request: ActionRequest, job: (action: Action) => Promise<Ending>): Promise<Ending> {
    const { context, monitor, bluetooth } = this.unit;
    const parent = request.scope ?? this.unit.scope;
    const earlier = Promise.all(request.keys.map((key) => this.lastByKey.get(key)));
    const ending = parent
      .run(async (scope) => {
        const action = this.begin(request, scope);
        scope.onCancel(monitor.watch("open"));
        scope.onCancel(bluetooth().hold());
        await scope.race(earlier);
        const hasToken = bluetooth().session.tokenLeftMs > TOKEN_MARGIN_MS;
        if (request.needs === "freshPin") await action.askPin();
        if (request.needs === "token" && !hasToken) await this.renew(action, request.label, false);
        return job(action);
      })
      .catch((error: unknown): Ending => {
        if (error instanceof CancelledError && parent.isCancelled) return { outcome: "cancelled" };
        context.report(request.label.type, error);
        return endingOf(error);
      });
    const ended = Promise.all([earlier, ending]).then(() => {});
    for (const key of request.keys) this.lastByKey.set(key, ended);
    return ending;
  }

  private begin({ label, onPrompt }: ActionRequest, scope: CancelScope): Action {
    const { foreground } = this.unit.context;
    let stopLimit = limitInBackground(scope, foreground, BACKGROUND_LIMIT_MS);
    const action: Action = {
      scope,
      pin: null,
      prompting(ask) {
        onPrompt?.();
        stopLimit();
        return ask().finally(() => {
          stopLimit = limitInBackground(scope, foreground, BACKGROUND_LIMIT_MS);
        });
      },
      askPin: async () => {
        action.pin = await action.prompting(() => this.auth.ask({ purpose: label, scope }));
      },
      withToken: (job) => renewingIfRefused(() => this.renew(action, label, true), job),
    };
    return action;
  }

  private async renew(action: Action, purpose: ActionLabel, isRenewal: boolean): Promise<void> {
    // Nobody has asked for this one, so no prompt may open for it.
    if (purpose.type === "repeatOff") throw new ActionEndedError("refused");
    const { session } = this.unit.bluetooth();
    const refused = session.token;
    // Another action's prompt may have brought a token while this one waited.
    const isNeeded = (): boolean => session.token === undefined || session.token === refused;
    const question = { purpose, scope: action.scope, isRenewal, isNeeded };
    action.pin = (await action.prompting(() => this.auth.ask(question))) ?? action.pin;
  }
}
