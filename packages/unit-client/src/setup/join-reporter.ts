import { MINUTE_MS } from "@relay-control/unit-protocol";

import type { ActionResult, Ending } from "../actions/result";
import type { ResultList } from "../actions/result-list";
import type { CancelScope } from "../async/cancel-scope";
import type { UnitRecord } from "../storage/unit-records";
import type { WifiFailure, WifiJoinState } from "./join-state";

/** How long an unconfirmed join is still asked after, once its screen is gone. */
const FOLLOW_UP_MS = MINUTE_MS;

export type JoinReporterOptions = {
  /** Whom a result is about. */
  unit(): Pick<UnitRecord, "id" | "name">;
  /** A change of a saved unit's network opens with a fresh PIN, and ends with the LAN check. */
  isChange: boolean;
};

function endingOfFailure(failure: WifiFailure): Ending {
  switch (failure.kind) {
    case "unconfirmed": {
      const { obstacle } = failure;
      const isTelling = obstacle !== null && obstacle.kind !== "needsPin";
      return { outcome: "unconfirmed", failure: isTelling ? obstacle : undefined };
    }
    case "noAddress":
      return { outcome: "unconfirmed", joinProblem: failure.kind };
    case "WRONG_PASSWORD":
    case "NOT_FOUND":
    case "TIMEOUT":
      return { outcome: "refused", joinProblem: failure.kind };
    case "needsSetup":
      return { outcome: failure.kind };
    default:
      return { outcome: failure.kind === "noAnswer" ? "unreachable" : failure.kind, failure };
  }
}

/** Null while the join, or the check that follows it, is under way. */
function endingOf({ phase, failure, lan }: WifiJoinState): Ending | null {
  if (phase === "joining" || lan === "checking") return null;
  if (lan === "reached") return { outcome: "done" };
  if (lan) return { outcome: "partial", joinProblem: "notReachable" };
  // With no failure, the unit wanted a PIN and nobody was there to give it.
  return endingOfFailure(failure ?? { kind: "refused" });
}

/** Lists how a join ended where no screen is left to tell it, and then ends its scope. */
export class JoinReporter {
  private result: ActionResult | null = null;
  private isDetached = false;

  constructor(
    private readonly results: ResultList,
    private readonly scope: CancelScope,
    private readonly options: JoinReporterOptions,
  ) {}

  /** The screen has gone. */
  detach({ phase, lan }: WifiJoinState): void {
    this.isDetached = phase === "joining" || (this.options.isChange && lan === "checking");
    if (!this.isDetached) this.scope.cancel();
  }

  follow(state: WifiJoinState): void {
    const ending = endingOf(state);
    const endsChange = this.options.isChange && ending?.outcome === "done";
    if (!ending || !(this.isDetached || endsChange)) return;
    if (ending.outcome !== "unconfirmed") this.scope.cancel();
    else if (!this.result) this.scope.setDeadline(FOLLOW_UP_MS);
    const { result } = this;
    if (result) {
      const fields = { failure: undefined, joinProblem: undefined, ...ending };
      return this.results.update(result, fields, ending.outcome !== result.outcome);
    }
    const ssid = (state.lan ? state.current?.ssid : state.attempt?.ssid) ?? undefined;
    this.result = this.results.add(this.options.unit(), { type: "changeWifi", ssid }, ending);
  }
}
