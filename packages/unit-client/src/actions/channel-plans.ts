// What each action on a channel writes, given the config that was read just before.
import {
  afterWrite,
  applyChanges,
  behavesAlike,
  behaviourOf,
  CHANNEL_COUNT,
  channelAt,
  factorySettings,
  isAsPreviewed,
  isEmpty,
  planSave,
  requestSchema,
  setManual,
  showsWrite,
  unmetChanges,
  type ChannelChanges,
  type ChannelConfig,
  type ChannelReading,
  type ChannelWrite,
  type ConfigReply,
  type SavePreview,
} from "@relay-control/unit-protocol";

import type { Plan, PlannedWrite } from "./pending-change";
import type { Outcome } from "./result";

function plannedWrite(before: ChannelConfig, request: ChannelWrite): PlannedWrite {
  const on = ({ channels }: ConfigReply, check: (config: ChannelConfig) => boolean): boolean => {
    const config = channelAt(channels, before.index);
    return config !== undefined && check(config);
  };
  return {
    request,
    isUnseen: request.op === "setManual" && before.mode !== "MANUAL",
    // The toggle counts in any mode, since the next write may be the one that enters Manual.
    isSafeOn: (reply) =>
      on(reply, (config) => behavesAlike(config, before) && config.manualOn === before.manualOn),
    // Firmware may take a save and not its name, which the outcome then says.
    isShownBy: (reply, isAcknowledged) =>
      on(reply, (config) => {
        const unnamed = isAcknowledged && request.op === "setChannel";
        return showsWrite(config, before, unnamed ? { ...request, name: undefined } : request);
      }),
  };
}

/** The plan to send these writes to a channel that is as `current` now. */
export function planOf(current: ChannelConfig, requests: ChannelWrite[]): Plan | Outcome {
  if (!requests.every((request) => requestSchema.safeParse(request).success)) return "invalid";
  let final = current;
  const writes = requests.map((request) => {
    const before = final;
    final = afterWrite(before, request);
    return plannedWrite(before, request);
  });
  const effect = unmetChanges(current, behaviourOf(final));
  // Entering Manual stands or falls with the toggle, also if that was as wanted already.
  if (effect.mode === "MANUAL") effect.manualOn = final.manualOn;
  return {
    writes,
    outcome({ channels }) {
      const config = channelAt(channels, current.index) ?? current;
      if (!isEmpty(unmetChanges(config, effect))) return "partial";
      return final.name === current.name || config.name === final.name ? "done" : "nameNotKept";
    },
  };
}

/** `shown` is the preview that the user agreed to. */
export function planChanges(
  current: ChannelConfig,
  changes: ChannelChanges,
  shown: SavePreview | null,
  reading: ChannelReading | null,
): Plan | Outcome {
  const wanted = applyChanges(current, changes);
  const plan = planOf(current, planSave(current, wanted));
  return plan === "invalid" || isAsPreviewed(shown, current, wanted, reading)
    ? plan
    : "previewChanged";
}

/** Sent even if the unit shows it already, since an earlier tap may be on its way there. */
export function planSwitch(current: ChannelConfig, on: boolean): Plan | Outcome {
  if (current.mode !== "MANUAL") return "notManual";
  return planOf(current, [setManual(current, on)]);
}

/** Only what the spec says of a reset: the rest is the firmware's own choice. */
function isReset(config: ChannelConfig): boolean {
  const factory = factorySettings(config.index);
  return behavesAlike(config, factory) && config.name === factory.name;
}

export const RESET_PLAN: Plan = {
  writes: [
    {
      request: { op: "resetChannels" },
      isSafeOn: () => false,
      isShownBy: ({ channels }) => channels.length === CHANNEL_COUNT && channels.every(isReset),
    },
  ],
  outcome: () => "done",
};
