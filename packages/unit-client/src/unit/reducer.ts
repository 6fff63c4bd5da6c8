// The one place where a unit's state changes. It is pure: `UnitStore` supplies the time.
import {
  behavesAlike,
  CHANNEL_INDEXES,
  channelAt,
  localWallTime,
  MINUTE_MS,
  type ChannelConfig,
} from "@relay-control/unit-protocol";

import { keepIfEqual } from "../async/store";
import type { SavedUnit, UnitRecord } from "../storage/unit-records";
import type { WifiProblem } from "../errors";
import type { Exchange } from "../transport/transport";
import { trackCountdown } from "./countdown";
import { holdsAfterConfig, settleHold, withoutFields } from "./holds";
import { afterAnswer, afterExpiry, afterMiss, afterWaking, NOT_YET_HEARD } from "./liveness";
import type { BluetoothStatus } from "./snapshot";
import {
  addressOf,
  channelsOf,
  isRevisionCurrent,
  isWifiInDoubt,
  type EventTime,
  type UnitEvent,
  type UnitRead,
  type UnitState,
} from "./unit-state";

const ALL_READABLE = { wifi: null, bluetooth: null };

export function initialState(saved: SavedUnit): UnitState {
  return {
    saved,
    watchLevel: "none",
    liveness: NOT_YET_HEARD,
    status: null,
    config: null,
    isReloadDue: false,
    outdatedChannels: [],
    hasPin: true,
    ssid: null,
    wifiProblem: null,
    hasWifiWorked: false,
    bluetooth: null,
    unreadable: ALL_READABLE,
    activities: {},
  };
}

export function reduce(state: UnitState, event: UnitEvent, time: EventTime): UnitState {
  const { liveness, saved } = state;
  switch (event.type) {
    case "read":
      return withConfig(withStatus(state, event, time), event);
    case "reloadAsked":
      return { ...state, isReloadDue: true };
    case "statusExpired":
      return { ...state, liveness: afterExpiry(liveness) };
    case "watchChanged": {
      const isWaking = state.watchLevel === "none";
      const woken = isWaking ? afterWaking(liveness, time.now) : liveness;
      return { ...state, watchLevel: event.level, liveness: woken };
    }
    case "wifiAnswered":
      if (state.wifiProblem === null && state.hasWifiWorked) return state;
      return { ...state, wifiProblem: null, hasWifiWorked: true };
    case "wifiFailed":
      return withWifiProblem(state, event.problem, time);
    case "bluetoothPollMissed":
      if (state.status?.link !== "bluetooth") return state;
      return { ...state, liveness: afterMiss(liveness, time.now) };
    case "bluetoothChanged":
      return withBluetooth(state, event.status, time);
    case "replyUnreadable": {
      const { operation, field, link } = event;
      const timesInARow = (state.unreadable[link]?.timesInARow ?? 0) + 1;
      return {
        ...state,
        unreadable: { ...state.unreadable, [link]: { operation, field, timesInARow } },
      };
    }
    case "pinLearnt":
      return { ...state, hasPin: event.hasPin };
    case "networkJoined":
      return { ...state, ssid: event.ssid };
    case "addressChanged":
      return withRecord(state, event.address);
    case "recordEdited": {
      const edited = withRecord(state, event.fields);
      return addressOf(edited) ? edited : { ...edited, wifiProblem: null };
    }
    case "activityChanged":
      return { ...state, activities: { ...state.activities, [event.index]: event.activity } };
    case "holdWritten": {
      const { index, restore } = event;
      const others = saved.holds.filter((hold) => hold.index !== index);
      return withSaved(state, { holds: [...others, { index, restore, writtenAt: time.wallNow }] });
    }
    case "holdsLoaded": {
      const unknown = event.holds.filter(({ index }) => !channelAt(saved.holds, index));
      return withSaved(state, { holds: [...saved.holds, ...unknown] });
    }
    case "holdEdited":
      return withSaved(state, {
        holds: saved.holds.map((hold) =>
          hold.index === event.index ? withoutFields(hold, event.fields) : hold,
        ),
      });
    case "holdSettled":
      return withSaved(state, {
        holds: saved.holds.flatMap((hold) =>
          hold.index === event.index ? settleHold(hold, channelsOf(state)) : [hold],
        ),
      });
    case "holdDropped":
      return withSaved(state, { holds: saved.holds.filter(({ index }) => index !== event.index) });
  }
}

/** A part that did not change stays the same object, and so is not written to storage again. */
function withSaved(state: UnitState, parts: Partial<SavedUnit>): UnitState {
  const { record, cache, holds } = state.saved;
  const saved = {
    record: keepIfEqual(record, parts.record ?? record),
    cache: keepIfEqual(cache, parts.cache ?? cache),
    holds: keepIfEqual(holds, parts.holds ?? holds),
  };
  return { ...state, saved: keepIfEqual(state.saved, saved) };
}

function withRecord(state: UnitState, fields: Partial<UnitRecord>): UnitState {
  return withSaved(state, { record: { ...state.saved.record, ...fields } });
}

function withStatus(state: UnitState, { status }: UnitRead, time: EventTime): UnitState {
  if (!status || status.order < (state.status?.order ?? 0)) return state;
  const { reply, link } = status;
  const pending = reply.channels.filter((channel) => channel.state === "PENDING");
  const countdowns = pending.map(({ index, remainingSec }) => [
    index,
    trackCountdown(state.status?.countdowns[index], remainingSec, status),
  ]);
  const aheadMs = reply.synced && reply.time !== null && reply.time - localWallTime(time.wallNow);
  // Kept to the minute, which is all that is shown, so that polls don't wear the storage.
  const lastSeen = new Date(Math.floor(time.wallNow / MINUTE_MS) * MINUTE_MS).toISOString();
  return {
    ...withRecord(state, { lastSeen, lastAc: reply.ac }),
    status: {
      ...status,
      // Both links poll for a moment after Wi-Fi returns.
      link: isWifiInDoubt(state) ? link : "wifi",
      countdowns: Object.fromEntries(countdowns),
      clockAheadMinutes: aheadMs === false ? null : Math.round(aheadMs / MINUTE_MS),
    },
    liveness: afterAnswer(state.liveness, status.sentAt, time.now),
    outdatedChannels: status.order > (state.config?.order ?? 0) ? [] : state.outdatedChannels,
    unreadable: link === "wifi" ? ALL_READABLE : { ...state.unreadable, bluetooth: null },
  };
}

/** A knob is left out: its reading can waver from one reply to the next. */
function changedChannels(before: ChannelConfig[], { reply }: Exchange<"getConfig">): number[] {
  const hasChanged = (config: ChannelConfig): boolean => {
    const former = channelAt(before, config.index);
    return former !== undefined && !behavesAlike(former, config);
  };
  return reply.channels.filter(hasChanged).map(({ index }) => index);
}

function withConfig(state: UnitState, read: UnitRead): UnitState {
  const { config, written = [] } = read;
  if (!config || config.order < (state.config?.order ?? 0)) return state;
  const { rev, channels, firmware, hasPin, ssid } = config.reply;
  const { record, holds } = state.saved;
  const before = channelsOf(state);
  const next = withSaved(state, {
    record: { ...record, firmware: firmware ?? record.firmware },
    cache: { rev, channels },
    holds: holdsAfterConfig(holds, before, channels),
  });
  const { status } = state;
  const doesStatusFit = !status || isRevisionCurrent(next, status.reply);
  // Between two writes, a channel can be as neither the last config nor this one has it.
  const isBetween = read.status?.reply.rev && !isRevisionCurrent(state, read.status.reply);
  const busy = isBetween
    ? CHANNEL_INDEXES.filter((index) => state.activities[index]?.isSending)
    : [];
  const suspects = doesStatusFit ? [] : [...changedChannels(before, config), ...busy];
  const changed = suspects.filter((index) => !written.includes(index));
  return {
    ...next,
    config,
    isReloadDue: false,
    outdatedChannels: [...new Set([...state.outdatedChannels, ...changed])],
    hasPin: hasPin ?? state.hasPin,
    ssid: ssid ?? (config.reply.address ? state.ssid : null),
  };
}

function withWifiProblem(state: UnitState, problem: WifiProblem, { now }: EventTime): UnitState {
  if (problem === "late") return state.wifiProblem ? state : { ...state, wifiProblem: problem };
  const { bluetooth, liveness, status, hasPin } = state;
  const isInBluetoothReach = bluetooth === "connected" || bluetooth === "nearby";
  const isLiveOverBluetooth = liveness.verdict === "live" && status?.link === "bluetooth";
  const isCovered = isInBluetoothReach && (isLiveOverBluetooth || !hasPin);
  return {
    ...state,
    wifiProblem: problem,
    liveness: isCovered ? liveness : afterMiss(liveness, now),
    unreadable:
      problem === "notUnderstood" ? state.unreadable : { ...state.unreadable, wifi: null },
  };
}

function withBluetooth(
  state: UnitState,
  bluetooth: BluetoothStatus | null,
  { now }: EventTime,
): UnitState {
  if (bluetooth === state.bluetooth) return state;
  const mayAnswer = [null, "searching", "nearby", "connected"].includes(bluetooth);
  if (mayAnswer) return { ...state, bluetooth };
  // With no Wi-Fi to fail, there is no further poll to wait for.
  const offline = { ...state.liveness, verdict: "offline", missedAt: now } as const;
  const liveness = addressOf(state) ? state.liveness : offline;
  return { ...state, bluetooth, liveness, unreadable: { ...state.unreadable, bluetooth: null } };
}
