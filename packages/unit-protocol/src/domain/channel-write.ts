import { behaviourOf, changesBetween, isEmpty, unmetChanges } from "./channel-changes";
import type { ChannelConfig, ChannelSettings } from "./channel-config";

export type SetChannel = { op: "setChannel"; ch: number; name?: string } & Omit<
  ChannelSettings,
  "name" | "manualOn"
>;
export type SetManual = { op: "setManual"; ch: number; on: boolean };
export type ChannelWrite = SetChannel | SetManual;

/** An unchanged name is left out: the unit's own may be one that can't be sent back. */
export function setChannel(current: ChannelConfig, wanted: ChannelSettings): SetChannel {
  const { name, mode, timeoutSource, timeoutSec, schedule } = wanted;
  const renaming = name !== current.name && { name };
  const ch = current.index;
  return { op: "setChannel", ch, ...renaming, mode, timeoutSource, timeoutSec, schedule };
}

export function setManual({ index }: ChannelConfig, on: boolean): SetManual {
  return { op: "setManual", ch: index, on };
}

export function afterWrite(config: ChannelConfig, write: ChannelWrite): ChannelConfig {
  if (write.op === "setManual") return { ...config, manualOn: write.on };
  const { name = config.name, mode, timeoutSource, timeoutSec, schedule } = write;
  return { ...config, name, mode, timeoutSource, timeoutSec, schedule };
}

/** Whether the write would change nothing. */
export function holdsWrite(config: ChannelConfig, write: ChannelWrite): boolean {
  return isEmpty(changesBetween(config, afterWrite(config, write)));
}

/**
 * Whether a config that was read later shows what the write changed in `before`. Other fields may
 * have changed meanwhile. Firmware may also drop or cut a name, and blank a disabled schedule, so
 * those count only in a write that has nothing else to show.
 */
export function showsWrite(
  config: ChannelConfig,
  before: ChannelConfig,
  write: ChannelWrite,
): boolean {
  if (write.op === "setManual") return holdsWrite(config, write);
  const after = afterWrite(before, write);
  const { manualOn: _manualOn, ...behaviour } = unmetChanges(before, behaviourOf(after));
  const { name, ...rest } = changesBetween(before, after);
  const evidence = [behaviour, rest].find((changes) => !isEmpty(changes));
  return evidence ? isEmpty(unmetChanges(config, evidence)) : config.name === (name ?? config.name);
}
