import { POLL_INTERVAL_MS, type Clock } from "@relay-control/unit-protocol";

import type { Route } from "../access/route";
import type { UnitState } from "./unit-state";

/** A status with no `mac` or `rev` is checked against the config this often. */
const BARE_STATUS_CHECK_POLLS = 5;

/** One poll over one route: the status, and the config whenever there is reason to read it. */
export class StatusReader {
  private pollsSinceConfig = Infinity;
  private rechecks = 0;

  constructor(
    private readonly route: Route,
    private readonly state: UnitState,
    private readonly clock: Clock,
    private readonly isWanted: () => boolean,
  ) {}

  /** The next poll also reads the config, as it must on first contact and after any failure. */
  recheck(): void {
    this.pollsSinceConfig = Infinity;
    this.rechecks += 1;
  }

  /** `configEvery` is the most polls that may pass without reading the config. */
  async poll(configEvery = Infinity): Promise<void> {
    const { state, route, rechecks } = this;
    const options = { priority: "routine", isWanted: this.isWanted } as const;
    const status = await route.send({ op: "status" }, options);
    const { mac, rev } = status.reply;
    this.pollsSinceConfig += 1;
    const limit = mac && rev ? configEvery : Math.min(configEvery, BARE_STATUS_CHECK_POLLS);
    const isConfigDue =
      this.pollsSinceConfig >= limit || state.awaitsRefetch || state.isFactoryFresh;
    const show = (): void => state.takeStatus(status, route.kind);
    const readConfig = async (): Promise<void> => {
      await route.send({ op: "getConfig" }, options);
      if (rechecks === this.rechecks) this.pollsSinceConfig = 0;
    };

    if (mac === undefined) {
      // Any unit could have sent this, so nothing new in it is shown before the config names ours.
      if (isConfigDue || !state.status?.isContinuedBy(status)) await readConfig();
      // A config from another address is no proof, and every change of address is a recheck.
      if (rechecks === this.rechecks) show();
    } else if (rev !== undefined && rev !== state.stored.cache.rev) {
      // Shown together, so that no tile pairs the new state with the old mode.
      await readConfig().finally(show);
    } else {
      show();
      if (isConfigDue) await readConfig();
    }
  }

  restAfter(startedAt: number): number {
    const dueAt = this.state.status?.nextPollAt(startedAt) ?? startedAt + POLL_INTERVAL_MS;
    // The phone's clock may have been set back meanwhile.
    return Math.min(dueAt - this.clock.now(), POLL_INTERVAL_MS);
  }
}
