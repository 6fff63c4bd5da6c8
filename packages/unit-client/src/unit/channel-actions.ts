import { dequal } from "dequal/lite";

import {
  CHANNEL_COUNT,
  factorySettings,
  holdsWrite,
  planSave,
  previewSave,
  requestSchema,
  type ChannelConfig,
  type ChannelSettings,
  type ChannelWrite,
  type Clock,
  type ConfigReply,
  type SavePreview,
} from "@relay-control/unit-protocol";

import { Unreached } from "../access/unreached";
import { tidyName } from "../names";
import type { Action, ActionRunner, Intent, Outcome } from "./action-runner";
import type { Write } from "./confirmed-write";
import type { UnitLinks } from "./unit-links";
import type { UnitState } from "./unit-state";

/** The check that a config holds each of the writes that `writesFor` names for the channel. */
function holding(
  channel: number,
  writesFor: (config: ChannelConfig) => ChannelWrite[],
): Write["isShownBy"] {
  return ({ ch }) =>
    ch.some(
      (config) =>
        config.i === channel && writesFor(config).every((write) => holdsWrite(config, write)),
    );
}

function isAtFactorySettings({ ch }: ConfigReply): boolean {
  return (
    ch.length === CHANNEL_COUNT &&
    ch.every((config) => dequal(config, { ...config, ...factorySettings(config.i) }))
  );
}

/** What a user can do to a unit's channels. */
export class ChannelActions {
  private readonly switching = new Map<number, { intent: Intent; outcome: Promise<Outcome> }>();

  constructor(
    private readonly clock: Clock,
    private readonly state: UnitState,
    private readonly links: UnitLinks,
    private readonly runner: ActionRunner,
  ) {}

  /** Null unless the unit's present state is known well enough to say. */
  preview(channel: number, wanted: ChannelSettings): SavePreview | null {
    const config = this.state.config(channel);
    const seen = this.state.status?.sighting(channel);
    return this.state.isConfigCurrent && config && seen ? previewSave(config, wanted, seen) : null;
  }

  save(channel: number, settings: ChannelSettings): Promise<Outcome> {
    const wanted = { ...settings, name: tidyName(settings.name) };
    const intent = { at: this.clock.now() };
    return this.runner.run(
      "change",
      async (action) => {
        // Which writes a Manual save needs, and their safe order, depend on what the unit holds
        // now. Another phone may have changed that since the last poll.
        if (wanted.mode === "MANUAL" || !this.state.config(channel)) {
          await action.promptly((deadline) => this.links.readConfig({ deadline }));
        }
        const current = this.state.config(channel);
        const requests = current ? planSave(current, wanted) : [];
        const isValid = requests.every((request) => requestSchema.safeParse(request).success);
        if (!current || !isValid) return "refused";
        for (const request of requests) {
          // The last read-back must show the whole save, not just its last write.
          const isShownBy = holding(channel, (config) =>
            request === requests.at(-1) ? planSave(config, wanted) : [request],
          );
          if ((await action.write({ request, isShownBy })) !== "done") return "unconfirmed";
          intent.at = this.clock.now();
        }
        return "done";
      },
      intent,
    );
  }

  /** Taps that come while one is on its way share its outcome, and the last of them is sent. */
  switchManual(channel: number, on: boolean): Promise<Outcome> {
    const { state, switching } = this;
    state.sending.set(channel, on);
    state.publish();
    const running = switching.get(channel);
    if (running) {
      running.intent.at = this.clock.now();
      return running.outcome;
    }

    const intent = { at: this.clock.now() };
    const outcome = this.runner
      .run("change", (action) => this.sendLastTap(action, channel), intent)
      .finally(() => {
        switching.delete(channel);
        state.sending.delete(channel);
        state.publish();
      });
    switching.set(channel, { intent, outcome });
    return outcome;
  }

  resetAll(): Promise<Outcome> {
    return this.runner.run("reset", (action) =>
      action.write({ request: { op: "resetChannels" }, isShownBy: isAtFactorySettings }),
    );
  }

  private async sendLastTap(action: Action, channel: number): Promise<Outcome> {
    for (;;) {
      const on = this.state.sending.get(channel) === true;
      const request = { op: "setManual", ch: channel, on } as const;
      const isWanted = (): boolean => this.state.sending.get(channel) === on;
      const isShownBy = holding(channel, () => [request]);
      try {
        const outcome = await action.write({ request, isShownBy, isWanted });
        if (isWanted()) return outcome;
      } catch (error) {
        if (isWanted() || !(error instanceof Unreached)) throw error;
      }
    }
  }
}
