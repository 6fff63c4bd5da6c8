// What a write does to a channel, and how to tell from two configs that it has landed.
import {
  afterWrite,
  applyChanges,
  behavesAlike,
  CHANNEL_INDEXES,
  changesBetween,
  factorySettings,
  isEmpty,
  unmetChanges,
  type ChannelChanges,
  type ChannelConfig,
  type UnitRequest,
} from "@relay-control/unit-protocol";

export function effectOf(request: UnitRequest, config: ChannelConfig): ChannelConfig {
  if (request.op === "setChannel" || request.op === "setManual") return afterWrite(config, request);
  return request.op === "resetChannels" ? { ...config, ...factorySettings(config.index) } : config;
}

export function indexesOf(request: UnitRequest): readonly number[] {
  if ("ch" in request) return [request.ch];
  return request.op === "resetChannels" ? CHANNEL_INDEXES : [];
}

/** What a write asks for. Entering Manual, or using its switch, asks for the mode and the toggle. */
export function askedBy(request: UnitRequest, config: ChannelConfig): ChannelChanges {
  const after = effectOf(request, config);
  const changes = changesBetween(config, after);
  const setsLoad = after.mode === "MANUAL" && (request.op === "setManual" || "mode" in changes);
  return setsLoad ? { ...changes, mode: after.mode, manualOn: after.manualOn } : changes;
}

/** Whether the write, on a channel that has these changes, takes any of them back. */
export function undoes(
  request: UnitRequest,
  config: ChannelConfig,
  changes: ChannelChanges,
): boolean {
  return !isEmpty(unmetChanges(effectOf(request, applyChanges(config, changes)), changes));
}

/** The weakest sign, which another write with the same name also gives. */
export const NAME_ONLY = 1;

/**
 * How surely the channels went from not showing the write to showing it: 0 if they did not. Firmware
 * may drop a name or blank a schedule, and a later write can hide all but the name.
 */
export function signOfLanding(
  request: UnitRequest,
  before: ChannelConfig[],
  now: ChannelConfig[],
): number {
  const byName = ({ name }: ChannelConfig): boolean => "name" in request && name === request.name;
  const inEffect = (config: ChannelConfig): boolean =>
    request.op !== "setManual" && behavesAlike(config, effectOf(request, config));
  const inFull = (config: ChannelConfig): boolean =>
    isEmpty(changesBetween(config, { ...effectOf(request, config), name: config.name }));
  const withName = (config: ChannelConfig): boolean => inFull(config) && byName(config);
  const signs = [byName, withName, inEffect, inFull].map(
    (shows) => now.every(shows) && !before.every(shows),
  );
  return signs.lastIndexOf(true) + 1;
}
