import { dequal } from "dequal/lite";

import {
  CHANNEL_COUNT,
  factorySettings,
  holdsWrite,
  planSave,
  previewSave,
  requestSchema,
  type ChannelSettings,
  type ChannelWrite,
  type Clock,
  type ConfigReply,
  type SavePreview,
} from "@relay-control/unit-protocol";

import { tidyName } from "../names";
import type { ActionRunner, Intent, Outcome } from "./action-runner";
import type { Write } from "./confirmed-write";
import type { UnitLinks } from "./unit-links";
import type { UnitState } from "./unit-state";

function channelWrite(request: ChannelWrite): Write {
  return {
    request,
    isShownBy: ({ ch }) =>
      ch.some((config) => config.i === request.ch && holdsWrite(config, request)),
  };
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
        // The safe order of writes depends on what the unit holds now.
        if (!this.state.isConfigCurrent) {
          await action.promptly((deadline) => this.links.readConfig({ deadline }));
        }
        const current = this.state.config(channel);
        const requests = current ? planSave(current, wanted) : [];
        const isValid = requests.every((request) => requestSchema.safeParse(request).success);
        if (!current || !isValid) return "refused";
        for (const request of requests) {
          if ((await action.write(channelWrite(request))) !== "done") return "unconfirmed";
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
      .run(
        "change",
        async (action) => {
          for (;;) {
            const sent = state.sending.get(channel) === true;
            const result = await action.write(
              channelWrite({ op: "setManual", ch: channel, on: sent }),
            );
            if (state.sending.get(channel) === sent) return result;
          }
        },
        intent,
      )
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
}
