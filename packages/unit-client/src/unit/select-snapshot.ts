import {
  applyChanges,
  CHANNEL_INDEXES,
  channelAt,
  explainState,
  isContactClosed,
  type ChannelConfig,
  type ChannelReading,
} from "@relay-control/unit-protocol";

import { keepIfEqual } from "../async/store";
import type { UnreadableField } from "../errors";
import { isHeld } from "./holds";
import type { Liveness } from "./liveness";
import type {
  BluetoothStatus,
  ChannelView,
  ClockWarning,
  ConnectionStatus,
  Remedy,
  UnitSnapshot,
  UnitStatus,
} from "./snapshot";
import { addressOf, channelsOf, type TrackedStatus, type UnitState } from "./unit-state";

const CLOCK_WARNING_MINUTES = 3;

const BLUETOOTH_REMEDIES: Partial<Record<BluetoothStatus, Remedy>> = {
  needsPin: "enterPin",
  denied: "allowBluetooth",
  off: "turnOnBluetooth",
  pairingRefused: "retryPairing",
  pairingStale: "retryPairing",
};

/** The last status of one channel, unless its settings have changed since. */
export function readingOf(state: UnitState, index: number): ChannelReading | null {
  const reply = state.status?.reply;
  const report = reply && channelAt(reply.channels, index);
  if (!report || state.outdatedChannels.includes(index)) return null;
  const { ac, time, synced } = reply;
  return { state: report.state, remainingSec: report.remainingSec, ac, time, synced };
}

function verdictOf({ watchLevel, liveness }: UnitState): Liveness["verdict"] {
  return watchLevel === "none" ? "checking" : liveness.verdict;
}

/** While the unit is live, only the link in use counts. */
function unreadableOf(state: UnitState): UnreadableField | null {
  const { unreadable, status } = state;
  const isLive = status && verdictOf(state) === "live";
  const found = isLive ? unreadable[status.link] : (unreadable.bluetooth ?? unreadable.wifi);
  return found && { operation: found.operation, field: found.field };
}

function connectionOf(state: UnitState): ConnectionStatus {
  if (unreadableOf(state)) return "notUnderstood";
  const verdict = verdictOf(state);
  return state.hasPin || verdict === "offline" ? verdict : "needsSetup";
}

function remedyOf(
  { bluetooth, wifiProblem }: UnitState,
  connection: ConnectionStatus,
): Remedy | null {
  if (connection === "needsSetup") return "setUpAgain";
  if (connection === "notUnderstood") return "tryAgain";
  // Someone beside the unit need not wait for three misses, but one slow reply is no cause.
  if (bluetooth === "needsPin" && wifiProblem !== "late") return "enterPin";
  if (connection !== "offline") return null;
  return (bluetooth && BLUETOOTH_REMEDIES[bluetooth]) ?? "tryAgain";
}

function wifiHintOf({ wifiProblem, hasWifiWorked, status }: UnitState): UnitSnapshot["wifiHint"] {
  if (status?.link !== "bluetooth") return null;
  if (wifiProblem === "notLocal") return "notLocal";
  // A router that dies with the mains, or after it has worked, is not a matter of settings.
  const { isOnNetwork, ac } = status.reply;
  const isBlocked = wifiProblem === "noAnswer" && isOnNetwork && ac === "PRESENT" && !hasWifiWorked;
  return isBlocked ? "lanBlocked" : null;
}

function clockWarningOf(status: TrackedStatus, isBluetoothOnly: boolean): ClockWarning | null {
  if (!status.reply.synced) return { kind: isBluetoothOnly ? "mayNeverSync" : "unsynced" };
  const aheadMinutes = status.clockAheadMinutes ?? 0;
  return Math.abs(aheadMinutes) >= CLOCK_WARNING_MINUTES ? { kind: "differs", aheadMinutes } : null;
}

function statusOf({ reply, receivedAt }: TrackedStatus): UnitStatus {
  const { ac, rssi, isOnNetwork, time, synced } = reply;
  return { ac, rssi, isOnNetwork, time, synced, fetchedAt: receivedAt };
}

function shortcutOf(
  config: ChannelConfig,
  isOn: boolean | null,
  isOnHold: boolean,
): ChannelView["shortcut"] {
  if (config.mode !== "MANUAL" || isOnHold) return isOn === false ? "run" : "stop";
  // The switch does the job, unless a timeout or the schedule keeps the load from following it.
  if (isOn === config.manualOn) return null;
  return config.manualOn ? "run" : "stop";
}

function channelOf(state: UnitState, index: number, isUnitLive: boolean): ChannelView {
  const config = channelAt(channelsOf(state), index) ?? null;
  const report = state.status && channelAt(state.status.reply.channels, index);
  const reading = readingOf(state, index);
  const isLive = isUnitLive && reading !== null;
  const stored = channelAt(state.saved.holds, index);
  const hold =
    config && stored && isHeld(stored, config)
      ? { on: config.manualOn, normal: applyChanges(config, stored.restore) }
      : null;
  const lastIsOn = report && report.state !== "PENDING" ? report.state === "ON" : null;
  const isOn = reading ? isContactClosed(config, reading) : lastIsOn;
  const shortcut = isLive && config ? shortcutOf(config, isOn, hold !== null) : null;
  return {
    index,
    config,
    isLive,
    state: report?.state ?? null,
    remainingSec: report?.remainingSec ?? 0,
    isOn,
    switchesAt: (isLive && state.status?.countdowns[index]?.shownEnd) || null,
    reason: isLive && config ? explainState(config, reading) : null,
    hold,
    shortcut,
    canPreventStart: shortcut === "run" && report?.state === "PENDING" && config?.mode !== "MANUAL",
    activity: state.activities[index] ?? null,
  };
}

export function selectSnapshot(state: UnitState, shown?: UnitSnapshot): UnitSnapshot {
  const { status, wifiProblem, bluetooth } = state;
  const connection = connectionOf(state);
  const live = connection === "live" ? status : null;
  const isBluetoothOnly = addressOf(state) === null;
  const isNearby = !live && (bluetooth === "needsPin" || bluetooth === "nearby");
  const isLinkInDoubt = live?.link === "wifi" ? wifiProblem !== null : bluetooth !== "connected";
  return {
    record: state.saved.record,
    connection,
    link: live?.link ?? null,
    isOverdue: live !== null && (isLinkInDoubt || state.liveness.misses > 0),
    isNearby,
    isReachable: live !== null || (isNearby && state.hasPin && connection !== "notUnderstood"),
    isBluetoothOnly,
    isFault: connection === "offline" && !isBluetoothOnly,
    wifiProblem,
    bluetooth,
    unreadable: unreadableOf(state),
    remedy: remedyOf(state, connection),
    wifiHint: live && wifiHintOf(state),
    clockWarning: live && clockWarningOf(live, isBluetoothOnly),
    wouldKeepPin: (connection === "offline" && !isNearby) || connection === "notUnderstood",
    isConfigCurrent: live !== null && !state.isReloadDue,
    ssid: state.ssid,
    status: status && keepIfEqual(shown?.status ?? undefined, statusOf(status)),
    channels: CHANNEL_INDEXES.map((index) =>
      keepIfEqual(shown?.channels[index - 1], channelOf(state, index, live !== null)),
    ),
  };
}
