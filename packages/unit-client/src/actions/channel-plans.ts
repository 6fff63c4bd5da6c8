// What each action on a channel writes, given the config that was read just before.
import {
  afterWrite,
  applyChanges,
  behavesAlike,
  CHANNEL_COUNT,
  channelAt,
  factorySettings,
  fieldsOf,
  isAsPreviewed,
  isBlankSchedule,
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

import type { Plan, PlannedWrite } from "./change-progress";
import type { Outcome } from "./result";

/** What a config lacks. Firmware that has taken our settings may blank a disabled schedule. */
function unmetOn(
  config: ChannelConfig,
  changes: ChannelChanges,
  hasTakenSettings: boolean,
): ChannelChanges {
  const unmet = unmetChanges(config, changes);
  const { days: _days, start: _start, end: _end, ...rest } = unmet;
  return hasTakenSettings && isBlankSchedule(config.schedule) ? rest : unmet;
}

/** `before` is the channel as the plan expects it. With `followsSettings`, after a `setChannel`. */
function plannedWrite(
  before: ChannelConfig,
  request: ChannelWrite,
  followsSettings: boolean,
): PlannedWrite {
  const on = ({ channels }: ConfigReply, check: (config: ChannelConfig) => boolean): boolean => {
    const config = channelAt(channels, before.index);
    return config !== undefined && check(config);
  };
  return {
    request,
    isUnseen: request.op === "setManual" && before.mode !== "MANUAL",
    // Also what does not bear on the load: the write would put it back, or may enter Manual with it.
    isSafeOn: (reply) =>
      on(reply, (config) => {
        const { name: _name, ...expected } = fieldsOf(before);
        return isEmpty(unmetOn(config, expected, followsSettings));
      }),
    // Firmware may take a save and not its name, which the outcome then says.
    isShownBy: (reply, isAcknowledged) =>
      on(reply, (config) => {
        const unnamed = isAcknowledged && request.op === "setChannel";
        return showsWrite(config, before, unnamed ? { ...request, name: undefined } : request);
      }),
  };
}

/** Done only if the unit has all that was asked, also what needed no write when it was planned. */
function outcomeOf({ name, ...unmet }: ChannelChanges): Outcome {
  if (!isEmpty(unmet)) return "partial";
  return name === undefined ? "done" : "nameNotKept";
}

/** The plan to get `asked` by sending these writes to a channel that is as `current` now. */
export function planOf(
  current: ChannelConfig,
  requests: ChannelWrite[],
  asked: ChannelChanges,
): Plan | Outcome {
  if (!requests.every((request) => requestSchema.safeParse(request).success)) return "invalid";
  let final = current;
  const writes = requests.map((request, position) => {
    const before = final;
    final = afterWrite(before, request);
    return plannedWrite(before, request, requests[position - 1]?.op === "setChannel");
  });
  // Manual and its toggle stand or fall together, whichever of them was asked for.
  const setsLoad = final.mode === "MANUAL" && ("mode" in asked || "manualOn" in asked);
  const whole = setsLoad ? { ...asked, mode: final.mode, manualOn: final.manualOn } : asked;
  return {
    writes,
    outcome: ({ channels }, isAcknowledged) =>
      outcomeOf(unmetOn(channelAt(channels, current.index) ?? current, whole, isAcknowledged)),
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
  const plan = planOf(current, planSave(current, wanted), changes);
  return plan === "invalid" || isAsPreviewed(shown, current, wanted, reading)
    ? plan
    : "previewChanged";
}

/** Sent even if the unit shows it already, since an earlier tap may be on its way there. */
export function planSwitch(current: ChannelConfig, on: boolean): Plan | Outcome {
  if (current.mode !== "MANUAL") return "notManual";
  return planOf(current, [setManual(current, on)], { manualOn: on });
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
