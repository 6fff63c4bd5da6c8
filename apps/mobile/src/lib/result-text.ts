import type { TFunction } from "i18next";

import {
  needsAttention,
  type ActionLabel,
  type ActionResult,
  type ChannelView,
  type Outcome,
} from "@relay-control/unit-client";

import { channelName } from "./channel-name";
import { failureText } from "./failure-text";
import { joinResultText } from "./join-text";

export type ResultTone = "good" | "warning" | "danger";
export type LoadState = "on" | "off" | "turningOn" | "turningOff" | "unknown";

/** `title` names the outcome, the channel and the unit. `detail` may be empty. */
export type ResultMessage = { tone: ResultTone; title: string; detail: string };

type ActionKey =
  | Exclude<ActionLabel["type"], "switch" | "hold" | "lateWrite" | "repeatOff">
  | `${"switch" | "hold"}${"On" | "Off"}`;

/** After these the load may be otherwise than the user expects, so the message says how it is. */
const OUTCOMES_WITH_LOAD: Outcome[] = ["partial", "overwritten", "holdEnded", "notManual"];
/** The unit has what was asked, or nearly. */
const MILD_OUTCOMES: Outcome[] = ["done", "nameNotKept", "holdEnded", "pinKept", "pinMaybeKept"];

/** One that a tile's own switch or button starts. */
export function isTileAction({ type }: ActionLabel): boolean {
  return type === "switch" || type === "hold" || type === "release";
}

export function actionKeyOf(action: ActionLabel): ActionKey {
  switch (action.type) {
    case "switch":
    case "hold":
      return `${action.type}${action.on ? "On" : "Off"}`;
    case "repeatOff":
      return "switchOff";
    case "lateWrite":
      return "save";
    default:
      return action.type;
  }
}

export function loadStateOf({ isLive, isOn, state }: ChannelView): LoadState {
  if (!isLive || isOn === null) return "unknown";
  if (state === "PENDING") return isOn ? "turningOff" : "turningOn";
  return isOn ? "on" : "off";
}

export function resultTone(result: ActionResult): ResultTone {
  if (!needsAttention(result)) return "good";
  return MILD_OUTCOMES.includes(result.outcome) ? "warning" : "danger";
}

export function worstTone(tones: ResultTone[]): ResultTone {
  return (["danger", "warning"] as const).find((tone) => tones.includes(tone)) ?? "good";
}

/** A few words, for the mark on a tile or a row. */
export function resultMark(t: TFunction, { action, outcome, mayBeUndone }: ActionResult): string {
  const key = actionKeyOf(action);
  if (action.type === "repeatOff") {
    return t(outcome === "done" ? "result.repeatOff.done" : "result.repeatOff.failed");
  }
  if (mayBeUndone) return t("result.mark.mayBeUndone");
  switch (outcome) {
    case "done":
    case "pinKept":
    case "pinMaybeKept":
      return t(`result.action.${key}.done`);
    case "partial":
      if (action.type === "changeWifi") return t("setup.lan.failed");
      return action.type === "delete" ? t("result.action.delete.failed") : t("result.mark.partial");
    case "nameNotKept":
    case "unconfirmed":
    case "missing":
    case "overwritten":
    case "holdEnded":
    case "notManual":
      return t(`result.mark.${outcome}`);
    default:
      return t(`result.action.${key}.failed`);
  }
}

function reasonOf(t: TFunction, result: ActionResult): string {
  const { action, outcome, failure } = result;
  const joinText = joinResultText(t, result);
  if (joinText !== null) return joinText;
  if (action.type === "changePin" && outcome === "unconfirmed") return t("result.pinLeftOpen");
  if (action.type === "delete" && outcome === "partial") return t("result.delete.partial");
  if (action.type === "delete" && outcome === "done") {
    return t(action.keepsPin ? "result.delete.keptAsAsked" : "result.delete.forgotten");
  }
  switch (outcome) {
    case "done":
    case "cancelled":
      return "";
    case "pinKept":
    case "pinMaybeKept":
      return t(`result.delete.${outcome}`);
    case "unreachable":
    case "busy":
    case "refused":
    case "appError":
    case "notUnderstood": {
      const known = outcome === "notUnderstood" ? "noAnswer" : outcome;
      const cause = failure ? failureText(t, failure) : t(`failure.${known}`);
      if (action.type === "connect") return cause;
      return `${cause} ${t(action.type === "changePin" ? "result.oldPin" : "result.unchanged")}`;
    }
    case "notStored":
      return t("common.notStored");
    default:
      return t(`result.reason.${outcome}`, {
        what: t(`result.action.${actionKeyOf(action)}.what`),
      });
  }
}

function nameOf(t: TFunction, { action: { channel } }: ActionResult): string | undefined {
  return channel ? channelName(t, channel.index, channel.name) : undefined;
}

/** Why it ended so and, where that matters, what the load does now. */
export function resultDetail(t: TFunction, result: ActionResult, load: LoadState): string {
  const { action, outcome, mayBeUndone } = result;
  const name = nameOf(t, result);
  const isRepeat = action.type === "repeatOff";
  const isInDoubt = isTileAction(action) && (outcome === "unconfirmed" || outcome === "missing");
  const tellsLoad =
    name !== undefined && (isRepeat || isInDoubt || OUTCOMES_WITH_LOAD.includes(outcome));
  const sentences = [
    isRepeat && t(outcome === "done" ? "result.repeatOff.sent" : "result.repeatOff.notSent"),
    outcome === "done" && mayBeUndone && !isRepeat
      ? `${t(`result.action.${actionKeyOf(action)}.done`)}.`
      : reasonOf(t, result),
    mayBeUndone && t("result.mayBeUndone"),
  ];
  // First, so that it is what a shortened message keeps.
  if (tellsLoad) sentences.unshift(t(`result.load.${load}`, { name }));
  return sentences.filter(Boolean).join(" ");
}

/** The results of one action, with the present state of each one's load. */
export function resultMessage(
  t: TFunction,
  group: ActionResult[],
  loads: LoadState[],
): ResultMessage {
  const first = group[0]!;
  const detailOf = (result: ActionResult): string =>
    resultDetail(t, result, loads[group.indexOf(result)]!);
  if (group.length === 1) {
    const title = [resultMark(t, first), nameOf(t, first), first.unitName].filter(Boolean);
    return { tone: resultTone(first), title: title.join(" · "), detail: detailOf(first) };
  }

  const open = group.filter(needsAttention);
  const tones = group.map(resultTone);
  const copied = group.filter((_, position) => tones[position] !== "danger").length;
  const source = first.action.type === "copy" ? first.action.sourceName : "";
  // Channels that ended alike share a line.
  const lines = new Map<string, string[]>();
  for (const result of open) {
    const text = `${resultMark(t, result)}. ${detailOf(result)}`;
    lines.set(text, [...(lines.get(text) ?? []), nameOf(t, result) ?? ""]);
  }
  return {
    tone: worstTone(tones),
    title: `${t("result.copied", { copied, total: group.length, source })} · ${first.unitName}`,
    detail: Array.from(lines, ([text, names]) => `${names.join(", ")}: ${text}`).join("\n"),
  };
}
